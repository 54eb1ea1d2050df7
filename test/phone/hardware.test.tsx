import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { Camera } from 'react-native-vision-camera';
import { formatLabelCode } from '@/domain/codes/labels';
import { lockPreference } from '@/store/lockPreference';
import { createIso15693Tag, createNtag } from '../../dev/standIns/hardware/simulatedTag';
import { item, order } from '../support/records';
import { encodeImage } from '../support/spoolTags';
import { launchApp, openUrl, resetStore, services } from './support/phoneApp';

const { NfcManager, ReactNativeBiometrics } = NativeModules;
const changes = [item('pla', { name: 'Black PLA' }), order('first', 7)];

const findHeading = name => screen.findByRole('heading', { name });

/** Connects the mocked iOS NFC module to the simulated chip `tag`. */
function presentTag(technology, tag) {
  NfcManager.requestTechnology.mockImplementation((_technologies, _options, callback) =>
    callback(null, technology),
  );
  NfcManager.sendMifareCommand.mockImplementation(async (command, callback) =>
    callback(null, await tag.transceive(command)),
  );
  NfcManager.iso15693_sendRequest.mockImplementation(async (request, callback) => {
    const [flags, ...data] = await tag.transceive([
      request.flags,
      request.commandCode,
      ...request.data,
    ]);
    callback(null, flags, data);
  });
}

test.each([
  [{ kind: 'item', id: 'pla' }, 'Black PLA'],
  [{ kind: 'order', id: 'first' }, /#7/],
])("the label of %j opens its page from the phone's own camera app", async (target, title) => {
  await launchApp({ changes, initialUrl: formatLabelCode(target) });
  expect(await findHeading(title)).toBeVisible();
});

test('a label in front of the camera opens its item', async () => {
  await launchApp({ changes, initialUrl: 'layerworth://scanner' });
  const { onCodeScanned } = screen.UNSAFE_getByType(Camera).props.codeScanner;

  await act(async () => onCodeScanned([{ type: 'qr', value: 'layerworth://items/pla' }]));

  expect(await findHeading('Black PLA')).toBeVisible();
});

test.each([
  ['mifare', createNtag({ image: encodeImage('tigertag') }), /^TigerTag/],
  ['iso15693', createIso15693Tag({ image: encodeImage('openprinttag') }), /^OpenPrintTag/],
])('a tag of technology %s is read through the NFC library', async (technology, tag, format) => {
  presentTag(technology, tag);
  await launchApp({ initialUrl: 'layerworth://spool-tag' });

  fireEvent.press(await screen.findByRole('button', { name: 'Read a tag' }));

  expect(await screen.findByText(format)).toBeVisible();
});

test('closing the iOS reader sheet resolves to no connection', async () => {
  NfcManager.requestTechnology.mockImplementation((_technologies, _options, callback) =>
    callback('NFCError:200'),
  );
  expect(await services.nfc.connect('prompt')).toBeNull();
});

test('a quick action opens its page', async () => {
  await launchApp();
  await act(async () => DeviceEventEmitter.emit('quickActionShortcut', { type: 'scan' }));
  expect(await findHeading('Scanner')).toBeVisible();
});

test('Android 10 cannot offer the passcode fallback', async () => {
  const platformName = jest.replaceProperty(Platform, 'OS', 'android');
  const platformVersion = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(29);
  const support = await services.biometrics.getLockSupport();
  platformName.restore();
  platformVersion.mockRestore();

  expect(support).toBe('noPasscodeFallback');
});

test('a deep link to Finance stays locked when the system prompt is cancelled', async () => {
  ReactNativeBiometrics.simplePrompt.mockResolvedValueOnce({ success: false });
  const { preferences } = await resetStore();
  await preferences.set(lockPreference, true);
  await launchApp();

  await openUrl('layerworth://finance');

  expect(ReactNativeBiometrics.simplePrompt).toHaveBeenCalledWith(
    expect.objectContaining({ allowDeviceCredentials: true }),
  );
  expect(await findHeading('This page is locked')).toBeVisible();
});

import { Buffer } from 'node:buffer';
import { writeFile } from '@dr.pogodin/react-native-fs';
import { keepLocalCopy } from '@react-native-documents/picker';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { postMessage } from 'react-native-webview';
import { buildBinaryStl, createCylinder } from '../../dev/slicerFiles/meshFiles';
import { WORKSHOP_CHANGES } from '../support/calculator';
import { PRUSA_GCODE } from '../support/slicerFiles';
import { launchApp, openUrl } from './support/phoneApp';

jest.mock('@react-native-documents/picker', () => ({ keepLocalCopy: jest.fn() }));

const WAIT_OPTIONS = { timeout: 30_000 };
const SHARED_FILES = [
  { uri: 'content://downloads/document/42', fragment: '#Wall%20hook.gcode' },
  { uri: 'file:///Documents/Inbox/Wall%20hook.gcode', fragment: '' },
];

/** Makes the native copy succeed for `sourceUri` alone. */
async function provideFile(sourceUri, content) {
  await writeFile('/caches/local copy', Buffer.from(content).toString('base64'), 'base64');
  keepLocalCopy.mockImplementation(async ({ files }) => {
    if (files[0].uri !== sourceUri) {
      return [{ status: 'error', copyError: 'Permission denied' }];
    }
    return [{ status: 'success', localUri: 'file:///caches/local%20copy' }];
  });
}

async function confirmAndReadCalculator() {
  await screen.findByText('Wall hook.gcode', {}, WAIT_OPTIONS);
  fireEvent.press(screen.getByText('Confirm'));
  const price = await screen.findByTestId('price-total', {}, WAIT_OPTIONS);
  await waitFor(() => expect(price).toHaveTextContent('$1.85'), WAIT_OPTIONS);
  return ['Weight', 'Print time'].map(label => screen.getByLabelText(label).props.value);
}

describe.each(SHARED_FILES)('a G-code shared as $uri', ({ uri, fragment }) => {
  beforeEach(() => provideFile(uri, PRUSA_GCODE));

  test('acceptance 2: fills the calculator when it launches the app', async () => {
    await launchApp({ initialUrl: uri + fragment, changes: WORKSHOP_CHANGES });
    expect(await confirmAndReadCalculator()).toEqual(['42.5', '1h 30m']);
  });

  test('acceptance 2: fills the calculator of the running app', async () => {
    await launchApp({ changes: WORKSHOP_CHANGES });
    await openUrl(uri + fragment);
    expect(await confirmAndReadCalculator()).toEqual(['42.5', '1h 30m']);
  });
});

test('a shared file that cannot be copied shows an error', async () => {
  await provideFile('content://granted/1', PRUSA_GCODE);
  await launchApp({ initialUrl: 'content://revoked/1' });
  expect(await screen.findByText(/^It could not be opened/, {}, WAIT_OPTIONS)).toBeTruthy();
});

test('a deep link is not treated as a file', async () => {
  keepLocalCopy.mockClear();
  await launchApp();
  await openUrl('layerworth://orders');
  expect(keepLocalCopy).not.toHaveBeenCalled();
});

describe('the viewer of a shared STL', () => {
  function sendPageMessage(data) {
    fireEvent(screen.getByTestId('web-view'), 'message', { nativeEvent: { data } });
  }

  function listSentMessages() {
    return postMessage.mock.calls.map(([json]) => JSON.parse(json));
  }

  beforeEach(async () => {
    postMessage.mockClear();
    await provideFile('content://models/1', buildBinaryStl(createCylinder(10, 10, 6000)));
    await launchApp({ initialUrl: 'content://models/1' });
    fireEvent.press(await screen.findByText('View in 3D', {}, WAIT_OPTIONS));
    await screen.findByTestId('web-view', {}, WAIT_OPTIONS);
    sendPageMessage('ready');
  });

  test('sends one chunk for each request until the mesh is complete', () => {
    expect(listSentMessages().map(message => message.type)).toEqual(['options', 'chunk']);
    sendPageMessage('chunkReceived');
    sendPageMessage('chunkReceived');
    expect(listSentMessages().map(message => message.type)).toEqual(['options', 'chunk', 'chunk']);
  });

  test('forwards the zoom button to the page', () => {
    fireEvent.press(screen.getByLabelText('Zoom in'));
    expect(listSentMessages().pop()).toMatchObject({ options: { zoom: 1.4 } });
  });

  test('reports a crashed WebView process', () => {
    fireEvent(screen.getByTestId('web-view'), 'renderProcessGone');
    expect(screen.getByText('The model cannot be drawn here')).toBeTruthy();
  });
});

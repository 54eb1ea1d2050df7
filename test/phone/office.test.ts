import { PermissionsAndroid, Platform } from 'react-native';
import NativeContacts from 'react-native-contacts';
import { launchImageLibrary } from 'react-native-image-picker';
import { createPhoneOfficeServices } from '@/services/phone/office';

const { addressBook, logoPicker } = createPhoneOfficeServices();

describe('the address book', () => {
  afterEach(() => jest.restoreAllMocks());

  test.each([
    ['authorized', true],
    ['limited', true],
    ['denied', false],
  ])('reports the iOS permission %s as %s', async (permission, expected) => {
    NativeContacts.requestPermission.mockResolvedValue(permission);
    expect(await addressBook.requestPermission()).toBe(expected);
  });

  test.each([
    ['granted', true],
    ['denied', false],
    ['never_ask_again', false],
  ])('reports the Android permission %s as %s', async (permission, expected) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(permission);
    expect(await addressBook.requestPermission()).toBe(expected);
  });

  test.each([
    [{ displayName: 'Display Name', givenName: 'Given' }, 'Display Name'],
    [{ givenName: 'Given', middleName: '', familyName: 'Family' }, 'Given Family'],
    [{ givenName: '', familyName: '', company: 'Drone Shop' }, 'Drone Shop'],
  ])('names the contact %j "%s"', async (nameFields, expectedName) => {
    NativeContacts.getAllWithoutPhotos.mockResolvedValue([
      { recordID: '1', phoneNumbers: [{ number: '555 0132' }], emailAddresses: [], ...nameFields },
    ]);
    expect(await addressBook.listContacts()).toEqual([
      { id: '1', name: expectedName, phones: ['555 0132'], emails: [] },
    ]);
  });
});

describe('the logo picker', () => {
  test('resolves to the base64 of the selected image', async () => {
    launchImageLibrary.mockResolvedValue({ assets: [{ base64: '/9j/4AAQ' }] });
    expect(await logoPicker.pickImage()).toBe('/9j/4AAQ');
  });

  test('resolves to null when cancelled', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });
    expect(await logoPicker.pickImage()).toBeNull();
  });

  test('rejects when the library reports an error', async () => {
    launchImageLibrary.mockResolvedValue({ errorCode: 'permission' });
    await expect(logoPicker.pickImage()).rejects.toThrow('permission');
  });
});

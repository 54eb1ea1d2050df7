import { PermissionsAndroid, Platform } from 'react-native';
import NativeContacts from 'react-native-contacts';
import { launchImageLibrary } from 'react-native-image-picker';
import { phoneAddressBook } from '@/services/phone/addressBook';
import { phoneLogoPicker } from '@/services/phone/logoPicker';

describe('the address book', () => {
  afterEach(() => jest.restoreAllMocks());

  test.each([
    ['authorized', true],
    ['limited', true],
    ['denied', false],
  ])('reports the iOS permission %s as %s', async (permission, expected) => {
    NativeContacts.requestPermission.mockResolvedValue(permission);
    expect(await phoneAddressBook.requestPermission()).toBe(expected);
  });

  test.each([
    ['granted', true],
    ['denied', false],
    ['never_ask_again', false],
  ])('reports the Android permission %s as %s', async (permission, expected) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(permission);
    expect(await phoneAddressBook.requestPermission()).toBe(expected);
  });

  test.each([
    [{ displayName: 'Display Name', givenName: 'Given' }, 'Display Name'],
    [{ givenName: 'Given', middleName: '', familyName: 'Family' }, 'Given Family'],
    [{ givenName: '', familyName: '', company: 'Drone Shop' }, 'Drone Shop'],
  ])('names the contact %j "%s"', async (nameFields, expectedName) => {
    NativeContacts.getAllWithoutPhotos.mockResolvedValue([
      { recordID: '1', phoneNumbers: [{ number: '555 0132' }], emailAddresses: [], ...nameFields },
    ]);
    expect(await phoneAddressBook.listContacts()).toEqual([
      { id: '1', name: expectedName, phones: ['555 0132'], emails: [] },
    ]);
  });
});

describe('the logo picker', () => {
  test('resolves to the base64 of the selected image', async () => {
    launchImageLibrary.mockResolvedValue({ assets: [{ base64: '/9j/4AAQ' }] });
    expect(await phoneLogoPicker.pickImage()).toBe('/9j/4AAQ');
  });

  test('resolves to null when cancelled', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });
    expect(await phoneLogoPicker.pickImage()).toBeNull();
  });

  test('rejects when the library reports an error', async () => {
    launchImageLibrary.mockResolvedValue({ errorCode: 'permission' });
    await expect(phoneLogoPicker.pickImage()).rejects.toThrow('permission');
  });
});

/* eslint-env jest */
jest.mock('react-native-keychain', () => {
  const entries = new Map();
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
    STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
    getGenericPassword: async ({ service }) => entries.get(service) ?? false,
    getAllGenericPasswordServices: async () => [...entries.keys()],
    setGenericPassword: async (username, password, { service, storage }) => {
      entries.set(service, { username, password, service, storage });
      return { service, storage };
    },
    resetGenericPassword: async ({ service }) => entries.delete(service),
  };
});

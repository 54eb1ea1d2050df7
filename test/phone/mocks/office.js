/* eslint-env jest */
jest.mock('react-native-contacts', () => ({
  __esModule: true,
  default: { requestPermission: jest.fn(), getAllWithoutPhotos: jest.fn() },
}));

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

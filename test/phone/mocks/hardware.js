/* eslint-env jest */
const { NativeModules } = require('react-native');

// The native modules are mocked and the libraries' JavaScript runs, so its argument checks apply.

/** The NFC module reports through a callback, which is the last argument of each method. */
const mockCallbackMethod = result => jest.fn((...args) => args.at(-1)(null, result));
const eventEmitterMethods = { addListener() {}, removeListeners() {} };

const BACK_CAMERA = {
  id: 'back',
  position: 'back',
  physicalDevices: ['wide-angle-camera'],
  hasTorch: true,
  formats: [],
};

Object.assign(NativeModules, {
  ReactNativeBiometrics: {
    isSensorAvailable: jest.fn(async () => ({ available: true })),
    simplePrompt: jest.fn(async () => ({ success: true })),
  },
  NfcManager: {
    ...eventEmitterMethods,
    start: mockCallbackMethod(),
    isSupported: mockCallbackMethod(true),
    requestTechnology: jest.fn(),
    cancelTechnologyRequest: mockCallbackMethod(),
    invalidateSessionWithError: mockCallbackMethod(),
    sendMifareCommand: jest.fn(),
    iso15693_sendRequest: jest.fn(),
  },
  CameraView: {
    getCameraPermissionStatus: jest.fn(() => 'granted'),
    requestCameraPermission: jest.fn(async () => 'granted'),
  },
  CameraDevices: {
    ...eventEmitterMethods,
    getConstants: () => ({ availableCameraDevices: [BACK_CAMERA] }),
  },
  RNQuickActionManager: {
    initialAction: null,
    setShortcutItems: jest.fn(),
    clearShortcutItems: jest.fn(),
  },
});

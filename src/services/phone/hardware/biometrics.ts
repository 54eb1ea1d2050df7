import { Platform } from 'react-native';
import ReactNativeBiometrics from 'react-native-biometrics';
import type { Biometrics } from '../../hardware';

/** Below API level 30 (Android 11) the library ignores `allowDeviceCredentials`. */
const MIN_API_LEVEL_WITH_PASSCODE = 30;

const nativeBiometrics = new ReactNativeBiometrics({ allowDeviceCredentials: true });

export const phoneBiometrics: Biometrics = {
  async getLockSupport() {
    if (Platform.OS === 'android' && Platform.Version < MIN_API_LEVEL_WITH_PASSCODE) {
      return 'noPasscodeFallback';
    }
    const { available } = await nativeBiometrics.isSensorAvailable();
    return available ? 'supported' : 'noPasscode';
  },

  async authenticate({ message, cancelLabel, passcodeLabel }) {
    const { success } = await nativeBiometrics.simplePrompt({
      promptMessage: message,
      cancelButtonText: cancelLabel,
      fallbackPromptMessage: passcodeLabel,
    });
    return success;
  },
};

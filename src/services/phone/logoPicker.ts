import { launchImageLibrary } from 'react-native-image-picker';
import { LOGO_BOUNDS } from '@/domain/branding/logo';
import type { LogoPicker } from '../office';

export const phoneLogoPicker: LogoPicker = {
  async pickImage() {
    const response = await launchImageLibrary({
      mediaType: 'photo',
      maxWidth: LOGO_BOUNDS.width,
      maxHeight: LOGO_BOUNDS.height,
      quality: 0.9,
      includeBase64: true,
    });
    if (response.didCancel) {
      return null;
    }
    const base64 = response.assets?.[0]?.base64;
    if (!base64) {
      throw new Error(`launchImageLibrary failed: ${response.errorCode} ${response.errorMessage}`);
    }
    return base64;
  },
};

import Clipboard from '@react-native-clipboard/clipboard';
import Share from 'react-native-share';
import type { TextSharing } from '../core';

export const phoneTextSharing: TextSharing = {
  async share(message) {
    const { success } = await Share.open({ message, failOnCancel: false });
    return success ? 'shared' : 'cancelled';
  },
  copy: async text => Clipboard.setString(text),
};

import { Platform } from 'react-native';
import NfcManager, { NfcAdapter, NfcError, NfcTech } from 'react-native-nfc-manager';
import type { TagConnection } from '@/domain/tags/chips/chip';
import type { Nfc } from '../../hardware';

// Android connects to the first match, and a MIFARE Classic tag also matches NfcA.
const TECHNOLOGIES = [NfcTech.MifareClassic, NfcTech.NfcA, NfcTech.NfcV];

const CHIP_TYPES: Partial<Record<NfcTech, TagConnection['chipType']>> = {
  [NfcTech.MifareClassic]: 'mifareClassic',
  [NfcTech.NfcA]: 'ntag',
  [NfcTech.MifareIOS]: 'ntag',
  [NfcTech.NfcV]: 'iso15693',
  [NfcTech.Iso15693IOS]: 'iso15693',
};

function createConnection(technology: NfcTech | null): TagConnection {
  const chipType = technology === null ? undefined : CHIP_TYPES[technology];
  const handler = chipType === 'iso15693' ? NfcManager.nfcVHandler : NfcManager.nfcAHandler;
  return {
    chipType: chipType ?? 'unsupported',
    transceive: command => handler.transceive(command),
  };
}

export const phoneNfc: Nfc = {
  async getStatus() {
    if (!(await NfcManager.isSupported())) {
      return 'unsupported';
    }
    return (await NfcManager.isEnabled()) ? 'enabled' : 'disabled';
  },

  async openSettings() {
    await NfcManager.goToNfcSetting();
  },

  async connect(prompt) {
    await NfcManager.start();
    try {
      // Reader mode stops Android from opening the web link that many spool tags also hold.
      const technology = await NfcManager.requestTechnology(TECHNOLOGIES, {
        alertMessage: prompt,
        isReaderModeEnabled: true,
        readerModeFlags: NfcAdapter.FLAG_READER_NFC_A | NfcAdapter.FLAG_READER_NFC_V,
      });
      return createConnection(technology);
    } catch (error) {
      if (error instanceof NfcError.UserCancel || error instanceof NfcError.Timeout) {
        return null;
      }
      throw error;
    }
  },

  async disconnect(errorMessage) {
    if (Platform.OS === 'ios' && errorMessage !== undefined) {
      // Rejects if the system has already ended the session, which leaves nothing to release.
      await NfcManager.invalidateSessionWithErrorIOS(errorMessage).catch(() => undefined);
      return;
    }
    await NfcManager.cancelTechnologyRequest();
  },
};

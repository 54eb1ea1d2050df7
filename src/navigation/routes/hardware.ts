import ScannerScreen from '@/screens/scanner/ScannerScreen';
import SpoolTagScreen from '@/screens/tags/SpoolTagScreen';
import type { Routes } from '../route';

export type HardwareParams = {
  Scanner: { itemId?: string; orderId?: string } | undefined;
  SpoolTag: { itemId?: string } | undefined;
};

export const hardwareRoutes: Routes<HardwareParams> = {
  Scanner: {
    screen: ScannerScreen,
    path: 'scanner',
    title: 'navigation:Scanner.title',
    sections: ['stock', 'orders'],
    needs: 'camera',
  },
  SpoolTag: {
    screen: SpoolTagScreen,
    path: 'spool-tag',
    title: 'tags:title',
    sections: ['stock'],
    needs: 'nfc',
  },
};

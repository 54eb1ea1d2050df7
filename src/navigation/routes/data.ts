import BackupScreen from '@/screens/backup/BackupScreen';
import StockImportScreen from '@/screens/stockImport/StockImportScreen';
import type { Routes } from '../route';

export type DataParams = {
  StockImport: undefined;
  Backup: undefined;
};

export const dataRoutes: Routes<DataParams> = {
  StockImport: {
    screen: StockImportScreen,
    path: 'import-spools',
    title: 'stockImport:title',
    sections: ['stock'],
  },
  Backup: { screen: BackupScreen, path: 'backup', title: 'backup:title', locked: true },
};

import BackupScreen from '@/screens/backup/BackupScreen';
import type { Routes } from '../route';

export type DataParams = {
  StockImport: undefined;
  Backup: undefined;
};

export const dataRoutes: Partial<Routes<DataParams>> = {
  Backup: { screen: BackupScreen, path: 'backup', title: 'backup:title', locked: true },
};

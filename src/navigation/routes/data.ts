import type { Routes } from '../route';

export type DataParams = {
  StockImport: undefined;
  Backup: undefined;
};

export const dataRoutes: Partial<Routes<DataParams>> = {};

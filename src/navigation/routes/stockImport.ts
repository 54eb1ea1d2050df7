import type { Routes } from '../route';

export type StockImportParams = {
  StockImport: undefined;
};

export const stockImportRoutes: Partial<Routes<StockImportParams>> = {};

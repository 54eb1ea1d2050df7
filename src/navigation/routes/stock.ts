import type { Routes } from '../route';

export type StockParams = {
  Item: { id: string };
  ShoppingList: undefined;
  Catalog: undefined;
};

export const stockRoutes: Partial<Routes<StockParams>> = {};

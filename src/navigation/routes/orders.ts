import type { Routes } from '../route';

export type OrdersParams = {
  Order: { id: string };
  NewOrder: { clientId?: string } | undefined;
};

export const ordersRoutes: Partial<Routes<OrdersParams>> = {};

import NewOrderScreen from '@/screens/orders/NewOrderScreen';
import OrderScreen from '@/screens/orders/OrderScreen';
import type { Routes } from '../route';

export type OrdersParams = {
  Order: { id: string };
  NewOrder: { clientId?: string } | undefined;
};

export const ordersRoutes: Routes<OrdersParams> = {
  NewOrder: {
    screen: NewOrderScreen,
    path: 'orders/new',
    title: 'orders:new.title',
    sections: ['orders'],
  },
  Order: { screen: OrderScreen, path: 'orders/:id', title: 'orders:title', sections: ['orders'] },
};

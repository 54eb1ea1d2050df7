import CatalogScreen from '@/screens/stock/CatalogScreen';
import ItemScreen from '@/screens/stock/ItemScreen';
import ShoppingListScreen from '@/screens/stock/ShoppingListScreen';
import type { Routes } from '../route';

export type StockParams = {
  Item: { id: string };
  ShoppingList: undefined;
  Catalog: undefined;
};

export const stockRoutes: Routes<StockParams> = {
  Item: { screen: ItemScreen, path: 'items/:id', title: 'stock:item.title', sections: ['stock'] },
  ShoppingList: {
    screen: ShoppingListScreen,
    path: 'shopping-list',
    title: 'navigation:ShoppingList.title',
    sections: ['stock'],
  },
  Catalog: {
    screen: CatalogScreen,
    path: 'catalog',
    title: 'navigation:Catalog.title',
    sections: ['stock'],
  },
};

import { calculatorRoutes, type CalculatorParams } from './calculator';
import { modelsRoutes, type ModelsParams } from './models';
import { stockRoutes, type StockParams } from './stock';
import { dataRoutes, type DataParams } from './data';
import { ordersRoutes, type OrdersParams } from './orders';
import { officeRoutes, type OfficeParams } from './office';
import { cloudRoutes, type CloudParams } from './cloud';
import { teamRoutes, type TeamParams } from './team';
import { hardwareRoutes, type HardwareParams } from './hardware';

export type PageParams = CalculatorParams &
  ModelsParams &
  StockParams &
  DataParams &
  OrdersParams &
  OfficeParams &
  CloudParams &
  TeamParams &
  HardwareParams;

export const ROUTES = {
  ...calculatorRoutes,
  ...modelsRoutes,
  ...stockRoutes,
  ...dataRoutes,
  ...ordersRoutes,
  ...officeRoutes,
  ...cloudRoutes,
  ...teamRoutes,
  ...hardwareRoutes,
};

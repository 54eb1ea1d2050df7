import type { Routes } from '../route';

export type HardwareParams = {
  Scanner: { itemId?: string; orderId?: string } | undefined;
  SpoolTag: { itemId?: string } | undefined;
};

export const hardwareRoutes: Partial<Routes<HardwareParams>> = {};

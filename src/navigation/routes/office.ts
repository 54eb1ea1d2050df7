import type { Routes } from '../route';

export type OfficeParams = {
  Clients: undefined;
  Client: { id: string };
  Equipment: undefined;
  Machine: { id: string };
  Finance: undefined;
  Settings: undefined;
  Branding: undefined;
};

export const officeRoutes: Partial<Routes<OfficeParams>> = {};

import type { Routes } from '../route';

export type CloudParams = {
  Account: undefined;
  SignIn: undefined;
  Sync: undefined;
};

export const cloudRoutes: Partial<Routes<CloudParams>> = {};

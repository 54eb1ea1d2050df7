import type { Routes } from '../route';

export type TeamParams = {
  Team: undefined;
  Plan: undefined;
  Notifications: undefined;
};

export const teamRoutes: Partial<Routes<TeamParams>> = {};

import type { Routes } from '../route';

export type CalculatorParams = {
  Calculations: { show?: 'drafts' | 'templates' } | undefined;
  PricingSettings: undefined;
};

export const calculatorRoutes: Partial<Routes<CalculatorParams>> = {};

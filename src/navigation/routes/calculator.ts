import CalculationsScreen from '@/screens/calculator/CalculationsScreen';
import PricingSettingsScreen from '@/screens/calculator/PricingSettingsScreen';
import type { Routes } from '../route';

export type CalculatorParams = {
  Calculations: { show?: 'drafts' | 'templates' } | undefined;
  PricingSettings: undefined;
};

export const calculatorRoutes: Routes<CalculatorParams> = {
  Calculations: {
    screen: CalculationsScreen,
    path: 'calculations',
    title: 'calculator:list.title',
    sections: ['calculator'],
  },
  PricingSettings: {
    screen: PricingSettingsScreen,
    path: 'settings/pricing',
    title: 'calculator:settings.title',
    sections: ['settings'],
    money: true,
  },
};

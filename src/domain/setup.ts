import type { Records } from './records/records';
import { settingsOf } from './records/settings';
import { listLowStockItems } from './stock/lowStock';
import { isMaterial } from './stock/items';

export const SETUP_STEPS = ['printer', 'material', 'rates'] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

/** Returns the inputs of a complete cost that the workshop already has. */
export function listCompletedSetupSteps(records: Records): SetupStep[] {
  const isCompleted: Record<SetupStep, boolean> = {
    printer: records.all('machine').some(machine => machine.type === 'printer'),
    material: records.all('item').some(({ category }) => isMaterial(category)),
    rates: settingsOf(records).kwhPrice != null,
  };
  return SETUP_STEPS.filter(step => isCompleted[step]);
}

function hasActivity(records: Records): boolean {
  return (
    records.all('order').length > 0 ||
    records.all('printJob').length > 0 ||
    records.all('entry').some(entry => entry.type !== 'receipt') ||
    listLowStockItems(records).length > 0
  );
}

/** True until the workshop has activity to report, or is set up and has a calculation. */
export function isNewWorkshop(records: Records): boolean {
  if (hasActivity(records)) {
    return false;
  }
  const isSetUp = listCompletedSetupSteps(records).length === SETUP_STEPS.length;
  const hasCalculation = records.all('draft').length > 0 || records.all('template').length > 0;
  return !(isSetUp && hasCalculation);
}

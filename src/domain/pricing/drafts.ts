import { create, type Action } from '../records/change';
import type { Calculation } from './calculation';
import { buildNewCalculation } from './defaults';

/** Creates a draft from `fields`. The printer and the material default to the last used. */
export function createDraft(id: string, fields: Partial<Calculation> = {}): Action {
  return ({ records }) => [create('draft', id, buildNewCalculation(records, fields))];
}

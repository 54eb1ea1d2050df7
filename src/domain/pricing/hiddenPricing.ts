import type { Records } from '../records/records';
import { jobOf, type Calculation } from './calculation';
import type { CalculationPatch } from './edits';
import { UNSET_PRICING } from './freeze';

/** Serializes what is made, without the quantity, the choice of machines and the material's color. */
function serializeProduct(records: Records, calculation: Calculation): string {
  const job = jobOf(records, calculation);
  return JSON.stringify([
    job.tech,
    job.piecesPerPlate,
    job.materials.map(({ itemId, qty }) => [records.get('item', itemId)?.type, qty]),
    job.machines.map(({ seconds }) => seconds),
    job.labor,
    job.extras,
  ]);
}

/**
 * For a `patch` by an author without "See money": unsets the manual price or target profit of
 * `draft` if the product changes, since that amount was chosen for the previous one.
 */
export function buildHiddenPricingPatch(
  records: Records,
  draft: Calculation,
  patch: CalculationPatch,
): CalculationPatch {
  if (!draft.pricing || draft.pricing.mode === 'markup') {
    return {};
  }
  const isSameProduct =
    serializeProduct(records, draft) === serializeProduct(records, { ...draft, ...patch });
  return isSameProduct ? {} : { pricing: UNSET_PRICING };
}

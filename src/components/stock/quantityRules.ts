import { RULES } from '@/domain/numbers/rules';
import type { NumberRule } from '@/domain/numbers/typedNumber';
import type { Unit } from '@/domain/records/calculationFields';

export function getPositiveQtyRule(unit: Unit): NumberRule {
  return { ...RULES[unit], positive: true };
}

import type { Decimal } from '@/domain/numbers/exact';
import { getTypicalTemperatures } from '@/domain/tags/materialTypes';
import type { SpoolData, TemperatureRange } from '@/domain/tags/spoolData';

export interface WriteValues {
  netAmount: Decimal | null;
  diameterMm: Decimal;
  nozzleMin: Decimal | null;
  nozzleMax: Decimal | null;
  bedMin: Decimal | null;
  bedMax: Decimal | null;
}

export function buildWriteDefaults(materialType: string, netAmount: Decimal): WriteValues {
  const { nozzleTemperature, bedTemperature } = getTypicalTemperatures(materialType);
  return {
    netAmount,
    diameterMm: '1.75',
    nozzleMin: nozzleTemperature?.min.toString() ?? null,
    nozzleMax: nozzleTemperature?.max.toString() ?? null,
    bedMin: bedTemperature?.min.toString() ?? null,
    bedMax: bedTemperature?.max.toString() ?? null,
  };
}

/** If only one bound is given, it is used for both. */
function buildRange(min: Decimal | null, max: Decimal | null): TemperatureRange | null {
  if (min === null && max === null) {
    return null;
  }
  return { min: Number(min ?? max), max: Number(max ?? min) };
}

export function applyWriteValues(spool: SpoolData, values: WriteValues): SpoolData {
  const netAmount = Number(values.netAmount);
  const fullSpool = { ...spool, netAmount, remainingAmount: netAmount };
  if (spool.category === 'resin') {
    return fullSpool;
  }
  return {
    ...fullSpool,
    diameterMm: Number(values.diameterMm),
    nozzleTemperature: buildRange(values.nozzleMin, values.nozzleMax),
    bedTemperature: buildRange(values.bedMin, values.bedMax),
  };
}

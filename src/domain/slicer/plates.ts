import { sumIfKnown } from '../numbers/exact';
import type { Filament, Plate, PrintSummary } from './slicerFile';

function sumValues(values: readonly (number | null)[]): number | null {
  return sumIfKnown(values)?.toNumber() ?? null;
}

/** Sums `filaments` by slot, and sorts them by slot. */
export function mergeFilaments(filaments: readonly Filament[]): Filament[] {
  const filamentsBySlot = new Map<number, Filament>();
  for (const filament of filaments) {
    const merged = filamentsBySlot.get(filament.slot);
    if (merged) {
      merged.grams = sumValues([merged.grams, filament.grams]);
      merged.lengthMm = sumValues([merged.lengthMm, filament.lengthMm]);
      merged.volumeCm3 = sumValues([merged.volumeCm3, filament.volumeCm3]);
      merged.meshes.push(...filament.meshes);
    } else {
      filamentsBySlot.set(filament.slot, { ...filament, meshes: [...filament.meshes] });
    }
  }
  return Array.from(filamentsBySlot.values()).sort((a, b) => a.slot - b.slot);
}

/** Totals `plates`. A total is null if any plate lacks its value. */
export function mergePlates(plates: readonly Plate[]): PrintSummary {
  return {
    seconds: sumValues(plates.map(plate => plate.seconds)),
    filaments: mergeFilaments(plates.flatMap(plate => plate.filaments)),
    thumbnailUri: plates[0]?.thumbnailUri ?? null,
  };
}

/** Returns the plate at `plateIndex`, or the total of all plates if it is null. */
export function selectPlate(plates: readonly Plate[], plateIndex: number | null): PrintSummary {
  const plate = plateIndex === null ? undefined : plates[plateIndex];
  return plate ?? mergePlates(plates);
}

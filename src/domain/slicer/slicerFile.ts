import type { Mesh } from '../mesh/mesh';
import type { Tech } from '../records/calculationFields';

/** What a file says about the material in a slot. Null means unstated, here and below. */
export interface FilamentProperties {
  type: string | null;
  profileName: string | null;
  /** Lowercase `#rrggbb`. */
  color: string | null;
  diameterMm: number | null;
  /** In g/cm³. */
  density: number | null;
}

export interface FilamentUsage {
  /** The extruder or AMS slot, numbered from 1. */
  slot: number;
  grams: number | null;
  lengthMm: number | null;
  volumeCm3: number | null;
}

/** A used slot. Resin counts as a filament that has only a volume. */
export interface Filament extends FilamentProperties, FilamentUsage {
  /** The unsliced geometry assigned to the slot. Empty for a sliced file. */
  meshes: Mesh[];
}

export interface PrintSummary {
  seconds: number | null;
  filaments: Filament[];
  /** A PNG or JPEG data URI. */
  thumbnailUri: string | null;
}

export interface Plate extends PrintSummary {
  /** As shown in the slicer. The first plate of a file may have any number. */
  number: number;
}

export interface SlicerFile {
  /** Null for a mesh that can be printed either way. */
  tech: Tech | null;
  printerName: string | null;
  infillPct: number | null;
  plates: Plate[];
}

export function createFilament(fields: Partial<Filament> = {}): Filament {
  return {
    slot: 1,
    type: null,
    profileName: null,
    color: null,
    diameterMm: null,
    density: null,
    grams: null,
    lengthMm: null,
    volumeCm3: null,
    meshes: [],
    ...fields,
  };
}

export function hasAmount({ grams, lengthMm, volumeCm3 }: Partial<FilamentUsage>): boolean {
  return grams != null || lengthMm != null || volumeCm3 != null;
}

export function listMeshes(summary: PrintSummary): Mesh[] {
  return summary.filaments.flatMap(filament => filament.meshes);
}

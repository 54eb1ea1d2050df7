import type { Mesh } from './mesh';

export const DEFAULT_INFILL_PCT = 15;

// The usual slicer profile for a 0.4 mm nozzle.
const LAYER_HEIGHT_MM = 0.2;
const LINE_WIDTH_MM = 0.45;
const PERIMETER_COUNT = 2;
const SOLID_LAYER_COUNT = 4;

/** An extruded line has semicircular sides, so it fills less than its width. */
const LINE_SPACING_MM = LINE_WIDTH_MM - LAYER_HEIGHT_MM * (1 - Math.PI / 4);
/** Infill lines are joined along the inner perimeter at every second gap: half a line more. */
const INFILL_ANCHOR_LINE_COUNT = 0.5;

const WALL_THICKNESS_MM = (PERIMETER_COUNT + INFILL_ANCHOR_LINE_COUNT) * LINE_SPACING_MM;
const SKIN_THICKNESS_MM = SOLID_LAYER_COUNT * LAYER_HEIGHT_MM;

/**
 * The volume of filament in `mesh`: a solid shell around a core filled to `infillPct`.
 * Supports, brim and purge are not included.
 */
export function estimatePrintedVolumeMm3(mesh: Mesh, infillPct: number): number {
  if (mesh.volumeMm3 === 0) {
    return 0;
  }
  const wallFraction = Math.min(1, (mesh.verticalAreaMm2 * WALL_THICKNESS_MM) / mesh.volumeMm3);
  const skinFraction = Math.min(1, (mesh.horizontalAreaMm2 * SKIN_THICKNESS_MM) / mesh.volumeMm3);
  // Multiplying the remainders counts the edges, where wall and skin overlap, only once.
  const coreFraction = (1 - wallFraction) * (1 - skinFraction);
  const emptyFraction = coreFraction * (1 - infillPct / 100);
  return mesh.volumeMm3 * (1 - emptyFraction);
}

import type { OpenedFile } from '@/domain/files';
import { sumVolumeMm3 } from '@/domain/mesh/mesh';
import { mergePlates } from '@/domain/slicer/plates';
import { readSlicerFile } from '@/domain/slicer/readSlicerFile';
import { listMeshes } from '@/domain/slicer/slicerFile';

export async function inspect(file: OpenedFile) {
  const { plates, printerName } = await readSlicerFile(file);
  const summary = mergePlates(plates);
  const meshes = listMeshes(summary);
  return {
    seconds: summary.seconds,
    filaments: summary.filaments.map(filament => ({
      slot: filament.slot,
      type: filament.type,
      color: filament.color,
      grams: filament.grams,
      mm: filament.lengthMm,
      cm3: filament.volumeCm3,
      diameterMm: filament.diameterMm,
      density: filament.density,
    })),
    plates: plates.length,
    meshVolumeMm3: meshes.length > 0 ? sumVolumeMm3(meshes) : null,
    printer: printerName,
    hasThumbnail: summary.thumbnailUri !== null,
  };
}

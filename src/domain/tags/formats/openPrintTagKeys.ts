// Keys and enumerations of the OpenPrintTag specification (Prusa Research, MIT).

export const META_KEYS = { mainOffset: 0, auxiliaryOffset: 2 };

export const MAIN_KEYS = {
  materialClass: 8,
  materialType: 9,
  name: 10,
  brand: 11,
  nominalGrams: 16,
  actualGrams: 17,
  emptySpoolGrams: 18,
  color: 19,
  density: 29,
  diameter: 30,
  minNozzleTemperature: 34,
  maxNozzleTemperature: 35,
  minBedTemperature: 37,
  maxBedTemperature: 38,
  containerVolumeMl: 50,
  abbreviation: 52,
};

export const AUXILIARY_KEYS = { consumedGrams: 0 };

export const CLASS_IDS = { filament: 0, resin: 1 };

/** Indexed by the value of `MAIN_KEYS.materialType`, ten to a line. */
// prettier-ignore
export const MATERIAL_TYPES = [
  'PLA', 'PETG', 'TPU', 'ABS', 'ASA', 'PC', 'PCTG', 'PP', 'PA6', 'PA11',
  'PA12', 'PA66', 'CPE', 'TPE', 'HIPS', 'PHA', 'PET', 'PEI', 'PBT', 'PVB',
  'PVA', 'PEKK', 'PEEK', 'BVOH', 'TPC', 'PPS', 'PPSU', 'PVC', 'PEBA', 'PVDF',
  'PPA', 'PCL', 'PES', 'PMMA', 'POM', 'PPE', 'PS', 'PSU', 'TPI', 'SBS',
  'OBC', 'EVA',
];

import type { Metadata } from '../metadata';
import { parseSeconds } from '../values';
import { hasCuraPlaceholders } from './curaUsage';

/** In order of precedence. */
const TIME_KEYS = [
  'total estimated time', // Bambu Studio
  'estimated printing time (normal mode)', // PrusaSlicer, OrcaSlicer and their forks
  'estimated printing time', // Early Slic3r Prusa Edition
  'estimated_time(s)', // Luban
  'print.time', // Cura, Griffin flavor
  'calculated-during-export build time', // KISSlicer 2
  'estimated build time', // KISSlicer 1
  'build time', // Simplify3D
  'estimated_print_time_s', // IceSL
];

/** Users' start scripts also write these, so they rank below Cura's own header. */
const FALLBACK_TIME_KEYS = [
  'print time', // ideaMaker, Kiri:Moto, Cura 15
  'estimated print time', // Luban for Snapmaker J1
];

function findCuraTime(metadata: Metadata): string | undefined {
  if (hasCuraPlaceholders(metadata)) {
    return metadata.getLastValue('time_elapsed');
  }
  // Other generators use the same key for the time of day.
  return metadata.getValues('time').find(value => /^[\d.,]+$/.test(value));
}

export function readPrintSeconds(metadata: Metadata): number | null {
  const candidates = [
    ...TIME_KEYS.map(key => metadata.getValue(key)),
    findCuraTime(metadata),
    ...FALLBACK_TIME_KEYS.map(key => metadata.getValue(key)),
  ];
  return candidates.map(parseSeconds).find(seconds => seconds !== null) ?? null;
}

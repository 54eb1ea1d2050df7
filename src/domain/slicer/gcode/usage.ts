import { READ_LIMITS } from '../../formats/limits';
import type { FilamentUsage } from '../slicerFile';

/** One slot's amounts. `slot` is absent if the slicer lists used slots without numbering them. */
export type UsageEntry = Partial<FilamentUsage>;

export const ALL_SLOTS = Array.from({ length: READ_LIMITS.filamentCount }, (_, index) => index + 1);

import type { CoreServices } from './core';
import type { ModelServices } from './models';
import type { DocumentServices } from './documents';
import type { OfficeServices } from './office';
import type { CloudServices } from './cloud';
import type { TeamServices } from './team';
import type { HardwareServices } from './hardware';

/**
 * Everything the app needs from outside. Each entry builds its own and hands it
 * to `App`. Where an optional one is absent, its controls are hidden or say so.
 */
export type Services = CoreServices &
  ModelServices &
  DocumentServices &
  OfficeServices &
  CloudServices &
  TeamServices &
  HardwareServices;

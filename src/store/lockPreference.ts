import { z } from 'zod';
import type { Preference } from './preferences';

export const lockPreference: Preference<boolean> = {
  key: 'lock',
  schema: z.boolean(),
  fallback: false,
};

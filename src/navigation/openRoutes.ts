import { createContext, useContext } from 'react';
import type { PageParams } from './routes';
import type { TabParams } from './types';

export type PlaceName = keyof PageParams | keyof TabParams;

export const OpenRoutesContext = createContext<readonly PlaceName[]>([]);

/** The tabs and pages that this member may open in this build. Link to no others. */
export function useOpenRoutes(): readonly PlaceName[] {
  return useContext(OpenRoutesContext);
}

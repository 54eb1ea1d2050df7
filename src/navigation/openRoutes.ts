import { createContext, useContext } from 'react';
import type { RouteName } from './types';

export const OpenRoutesContext = createContext<readonly RouteName[]>([]);

/** The tabs and pages that this member may open in this build. Link to no others. */
export function useOpenRoutes(): readonly RouteName[] {
  return useContext(OpenRoutesContext);
}

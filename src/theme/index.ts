import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { palettes, size, type Palette } from './tokens';

export * from './tokens';

export const SchemeContext = createContext<keyof typeof palettes>('dark');

export function usePalette(): Palette {
  return palettes[useContext(SchemeContext)];
}

export function useIsWide(): boolean {
  return useWindowDimensions().width >= size.wideFrom;
}

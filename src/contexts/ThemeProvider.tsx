import { useMemo, type PropsWithChildren } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { z } from 'zod';
import type { Preference } from '@/store/preferences';
import { SchemeContext } from '@/theme';
import { paperTheme } from '@/theme/libraryThemes';

export const THEME_MODES = ['system', 'dark', 'light'] as const;
type ThemeMode = (typeof THEME_MODES)[number];

export const themePreference: Preference<ThemeMode> = {
  key: 'theme',
  schema: z.enum(THEME_MODES),
  fallback: 'system',
};

export function ThemeProvider({ mode, children }: PropsWithChildren<{ mode: ThemeMode }>) {
  const system = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = mode === 'system' ? system : mode;
  const theme = useMemo(() => paperTheme(scheme), [scheme]);
  return (
    <SchemeContext value={scheme}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <PaperProvider theme={theme}>{children}</PaperProvider>
    </SchemeContext>
  );
}

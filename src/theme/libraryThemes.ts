import { DefaultTheme, type Theme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { palettes } from './tokens';

export type Scheme = keyof typeof palettes;

export function paperTheme(scheme: Scheme): MD3Theme {
  const base = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const { page, card, raised, border, fieldBorder, text, accent, onAccent, scrim, tones } =
    palettes[scheme];
  return {
    ...base,
    fonts: configureFonts({ config: { fontFamily: 'System', letterSpacing: 0 } }),
    colors: {
      ...base.colors,
      primary: accent,
      onPrimary: onAccent,
      primaryContainer: tones.accent.tint,
      onPrimaryContainer: tones.accent.ink,
      secondary: tones.quiet.ink,
      secondaryContainer: raised,
      onSecondaryContainer: text,
      background: page,
      onBackground: text,
      surface: card,
      onSurface: text,
      surfaceVariant: raised,
      onSurfaceVariant: tones.quiet.ink,
      surfaceDisabled: raised,
      onSurfaceDisabled: tones.quiet.ink,
      outline: fieldBorder,
      outlineVariant: border,
      error: tones.danger.ink,
      backdrop: scrim,
      elevation: {
        level0: 'transparent',
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  };
}

export function navigationTheme(scheme: Scheme): Theme {
  const { page, card, border, text, tones } = palettes[scheme];
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {
      primary: tones.accent.ink,
      background: page,
      card,
      text,
      border,
      notification: tones.danger.ink,
    },
  };
}

import { createContext, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { useSettings } from '@/state/settings';
import { type Palette, PALETTES, type Scheme } from '@/theme';

export const SchemeContext = createContext<Scheme>('light');

/** The scheme that the setting and the device ask for. The root provides it to everything else. */
export function useChosenScheme(): Scheme {
  const appearance = useSettings((settings) => settings.appearance);
  const device = useColorScheme() === 'dark' ? 'dark' : 'light';
  return appearance === 'auto' ? device : appearance;
}

export function usePalette(): Palette {
  return PALETTES[use(SchemeContext)];
}

/** Makes a hook for a style sheet that is built once for each scheme. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (palette: Palette) => T) {
  const sheets: Partial<Record<Scheme, T>> = {};
  const sheetFor = (scheme: Scheme) =>
    (sheets[scheme] ??= StyleSheet.create(build(PALETTES[scheme])));
  return function useStyles(): T {
    return sheetFor(use(SchemeContext));
  };
}

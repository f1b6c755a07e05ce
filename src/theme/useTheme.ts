import {createContext, use} from 'react';
import {StyleSheet, useColorScheme} from 'react-native';
import type {ThemeChoice} from '../domain/settings';
import {PALETTES, type Colors, type Scheme} from './colors';

export const ThemeContext = createContext<ThemeChoice>('system');

export function useScheme(): Scheme {
  const choice = use(ThemeContext);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return choice === 'system' ? systemScheme : choice;
}

export function useColors(): Colors {
  return PALETTES[useScheme()];
}

/** `StyleSheet.create` for styles that use colours. It gives a hook that picks the current theme's sheet. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (colors: Colors) => Styles,
): () => Styles {
  const sheets = {
    dark: StyleSheet.create(describe(PALETTES.dark)),
    light: StyleSheet.create(describe(PALETTES.light)),
  };
  return function useStyles() {
    return sheets[useScheme()];
  };
}

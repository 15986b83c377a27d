import { createContext, useContext } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { PALETTES, type Palette, type Scheme } from './palettes';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const corner = { sm: 8, md: 12, lg: 16, pill: 999 } as const;
export const TARGET = 48;
export const FLOATING_SHADOW = '0 4px 12px rgba(0, 0, 0, 0.25)';

/** Font size and line height, before the user's text scale. */
export const TYPE = {
  display: [40, 48],
  heading: [18, 24],
  body: [16, 20],
  detail: [14, 18],
  caption: [13, 16],
  fine: [12, 16],
} as const;

export const SchemeContext = createContext<Scheme>('light');

export function usePalette(): Palette {
  return PALETTES[useContext(SchemeContext)];
}

/** Makes a hook that gives a style sheet for the current scheme, built once for each. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (palette: Palette) => T,
): () => T {
  const sheets: Partial<Record<Scheme, T>> = {};
  const sheetFor = (scheme: Scheme): T =>
    (sheets[scheme] ??= StyleSheet.create(build(PALETTES[scheme])));
  return function useStyles() {
    return sheetFor(useContext(SchemeContext));
  };
}

/** A bordered card, the ground of rows, fields and groups. */
export function cardStyle(
  palette: Palette,
  borderRadius: number = corner.lg,
): { backgroundColor: string; borderColor: string; borderWidth: number; borderRadius: number } {
  return {
    backgroundColor: palette.card,
    borderColor: palette.border,
    borderWidth: 1,
    borderRadius,
  };
}

const ROW_GAP = 6;

/** A card in a list, at rest and in the air. */
export function rowCardStyles(palette: Palette): Record<'card' | 'lifted', ViewStyle> {
  return {
    card: { ...cardStyle(palette), marginHorizontal: space.md, marginBottom: ROW_GAP },
    lifted: { borderColor: palette.action, boxShadow: FLOATING_SHADOW },
  };
}

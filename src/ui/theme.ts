import { createContext, useContext } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

const light = {
  page: '#F6F7F9',
  card: '#FFFFFF',
  inset: '#EEF1F5',
  border: '#DDE2E9',
  text: '#12161C',
  secondary: '#5A6675',
  action: '#2F6FED',
  onAction: '#FFFFFF',
  // The action blue and the gain green are too light for small text on grey.
  link: '#245CCF',
  gain: '#18753F',
  danger: '#C7351B',
  dangerTint: '#FDECE8',
  warning: '#8A5A00',
  warningTint: '#FFF6E0',
  scrim: 'rgba(0, 0, 0, 0.5)',
};

export type Palette = typeof light;

const dark: Palette = {
  page: '#0F1115',
  card: '#181C23',
  inset: '#222831',
  border: '#2C333D',
  text: '#F2F4F7',
  secondary: '#9AA6B5',
  action: '#6699FF',
  onAction: '#0B1220',
  link: '#6699FF',
  gain: '#5BD08A',
  danger: '#FF7A66',
  dangerTint: '#3A1D18',
  warning: '#E8B44A',
  warningTint: '#3A2E14',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export const PALETTES = { light, dark };
export type Scheme = keyof typeof PALETTES;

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
  caption: [13, 17],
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

export const ROW_GAP = space.sm;

/** A card in a list, at rest, in the air, and where it was lifted from. */
export function rowCardStyles(palette: Palette): Record<'card' | 'lifted' | 'vacated', ViewStyle> {
  return {
    card: { ...cardStyle(palette), marginHorizontal: space.md, marginBottom: ROW_GAP },
    lifted: { borderColor: palette.action, boxShadow: FLOATING_SHADOW },
    vacated: { opacity: 0 },
  };
}

const light = {
  page: '#F6F7F9',
  card: '#FFFFFF',
  inset: '#EEF1F5',
  border: '#DDE2E9',
  text: '#12161C',
  secondary: '#5A6675',
  action: '#2F6FED',
  onAction: '#FFFFFF',
  actionTint: '#E3ECFD',
  // The action blue and the gain green are too light for small text on grey.
  link: '#245CCF',
  gain: '#18753F',
  danger: '#C7351B',
  dangerTint: '#FDECE8',
  warning: '#8A5A00',
  warningTint: '#FFF6E0',
  inverse: '#222831',
  onInverse: '#F2F4F7',
  linkOnInverse: '#8FB4FF',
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
  actionTint: '#1A2843',
  link: '#6699FF',
  gain: '#5BD08A',
  danger: '#FF7A66',
  dangerTint: '#3A1D18',
  warning: '#E8B44A',
  warningTint: '#3A2E14',
  inverse: '#DDE2E9',
  onInverse: '#12161C',
  linkOnInverse: '#1C4DB3',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export const PALETTES = { light, dark };
export type Scheme = keyof typeof PALETTES;

export type ColorScheme = 'light' | 'dark';

/** Background of every drawing, in both schemes. Content on it uses DARK_COLORS. */
export const PANEL_COLOR = '#1B1F22';

export const LIGHT_COLORS = {
  background: '#F6F3EC',
  surface: '#FFFFFF',
  fill: '#EAE5DA',
  border: '#DDD7CA',
  text: '#1B1F22',
  textMuted: '#5C6266',
  accent: '#A8321A',
  onAccent: '#FFFFFF',
  selectedFill: '#FFFFFF',
  onSelectedFill: '#1B1F22',
  success: '#2B6647',
  successFill: '#DFEDE3',
  warning: '#855A00',
  warningFill: '#F7EBCB',
  danger: '#B0202B',
  dangerFill: '#FAE3E1',
  toast: PANEL_COLOR,
  scrim: 'rgba(12, 14, 16, 0.55)',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

export const DARK_COLORS: Colors = {
  background: '#121517',
  surface: '#282D31',
  fill: '#343A3F',
  border: '#3A4146',
  text: '#F3F0E8',
  textMuted: '#A9B0B5',
  accent: '#F08A6C',
  onAccent: '#1B1F22',
  selectedFill: '#F3F0E8',
  onSelectedFill: '#1B1F22',
  success: '#86CFA3',
  successFill: '#1E3A2B',
  warning: '#EBC262',
  warningFill: '#3D3216',
  danger: '#FF9B96',
  dangerFill: '#48201F',
  toast: '#343A3F',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

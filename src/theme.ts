import { Platform, type TextStyle } from 'react-native';

const light = {
  background: '#FFFFFF',
  card: '#F7F9FC',
  cardAlternate: '#EEF2F7',
  groupedBackground: '#F2F2F7',
  groupedCard: '#FFFFFF',
  sheet: '#FFFFFF',
  tabBar: '#F2F2F7',
  border: '#E5E7EB',
  indicator: '#DADCE3',
  /** 3:1 against the page, so that an empty field can be found. */
  fieldBorder: '#868E9C',
  scrim: 'rgba(17, 24, 39, 0.45)',
  text: '#111827',
  /** Dark enough for 4.5:1 on every fill here, the selected segment included. */
  secondary: '#5B6472',
  inverse: '#FFFFFF',
  primary: '#0069B4',
  success: '#047857',
  warning: '#92400E',
  error: '#B91C1C',
  neutralFill: '#EBEEF3',
  primaryFill: '#E6F1FA',
  successFill: '#E3F6EE',
  warningFill: '#FEF3DC',
  errorFill: '#FDE8E8',
};
export type Palette = typeof light;

const dark: Palette = {
  background: '#000000',
  card: '#1C1C1E',
  cardAlternate: '#2C2C2E',
  groupedBackground: '#000000',
  groupedCard: '#1C1C1E',
  sheet: '#111111',
  tabBar: '#1C1C1E',
  border: '#2D3748',
  indicator: '#3A3A3C',
  fieldBorder: '#6B7280',
  scrim: 'rgba(0, 0, 0, 0.7)',
  text: '#F9FAFB',
  secondary: '#9CA3AF',
  inverse: '#111827',
  primary: '#93C5FD',
  success: '#10B981',
  warning: '#F59E0B',
  error: '#F87171',
  neutralFill: '#2C2C2E',
  primaryFill: '#14263D',
  successFill: '#0B2B21',
  warningFill: '#33230A',
  errorFill: '#3A1517',
};

export const palettes = { light, dark };
export type Scheme = keyof typeof palettes;

/** The same in both schemes: the seal, and paper with its ink. */
export const brand = { seal: '#C8102E', paper: '#FFFFFF', ink: '#111827' } as const;

/** Colour means status, so navigation and buttons have no tone. */
export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'error';
export type Ink = Tone | 'text' | 'secondary' | 'inverse';

export function inkOf(palette: Palette, ink: Ink): string {
  return palette[ink === 'neutral' ? 'secondary' : ink];
}

export function fillOf(palette: Palette, tone: Tone): string {
  return palette[`${tone}Fill`];
}

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { image: 8, row: 12, group: 16, card: 20, pill: 23 } as const;

export const layout = {
  gutter: 16,
  touchTarget: 44,
  control: 48,
  narrow: 440,
  dialog: 520,
  column: 760,
  wide: 1280,
  /** The window width from which there is room for two panes. */
  desk: 900,
} as const;

export const opacity = { pressed: 0.6, hovered: 0.85, disabled: 0.4 } as const;

const monospace = Platform.select({
  ios: 'Menlo',
  android: 'monospace',
  default: 'ui-monospace, Menlo, Consolas, monospace',
});

/** Lines are at least 1.3 high, because Vietnamese stacks marks above and below its letters. */
export const typography = {
  largeTitle: { fontSize: Platform.OS === 'ios' ? 34 : 28, lineHeight: 45, fontWeight: '700' },
  verdict: { fontSize: 28, lineHeight: 38, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 28, fontWeight: '600' },
  section: { fontSize: 18, lineHeight: 26, fontWeight: '600' },
  subject: { fontSize: 17, lineHeight: 24, fontWeight: '600' },
  listTitle: { fontSize: 16, lineHeight: 23, fontWeight: '700' },
  value: { fontSize: 16, lineHeight: 23, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 24, fontWeight: '400' },
  segment: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  note: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  small: { fontSize: 12, lineHeight: 18, fontWeight: '400' },
  badge: { fontSize: 12, lineHeight: 18, fontWeight: '600' },
  caption: {
    fontSize: 12,
    lineHeight: 18,
    fontWeight: '600',
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  mono: { fontSize: 14, lineHeight: 22, fontFamily: monospace },
} as const satisfies Record<string, TextStyle>;

export const LIGHT_COLORS = {
  background: '#F6F7FD',
  card: '#FFFFFF',
  mutedFill: '#EAEDFA',
  divider: '#DDE1F0',
  inputBorder: '#7C839C',
  text: '#121A33',
  secondaryText: '#545B74',
  primary: '#4349C9',
  textOnPrimary: '#FFFFFF',
  primaryFill: '#E4E6FF',
  success: '#146C43',
  successFill: '#DDF4E6',
  warning: '#8A4B00',
  warningFill: '#FFEFD6',
  error: '#B3261E',
  errorFill: '#FDE4E1',
  transport: '#0B7285',
  transportFill: '#DCF1F5',
  plum: '#8A2BA0',
  plumFill: '#F6E3FA',
  brandStart: '#3238B0',
  brandEnd: '#6A45D6',
  textOnBrand: '#FFFFFF',
  fillOnBrand: '#FFFFFF2E',
  mediaBackground: '#0D1120',
  scrim: '#0D1120A6',
};

export type ColorRole = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorRole, string>;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#0D1120',
  card: '#181D31',
  mutedFill: '#242A44',
  divider: '#2E3552',
  text: '#E8EBF8',
  secondaryText: '#A9B0CA',
  primary: '#B7BCFF',
  textOnPrimary: '#1A1E78',
  primaryFill: '#2B3070',
  success: '#7FD9A4',
  successFill: '#143726',
  warning: '#FFC57A',
  warningFill: '#432B08',
  error: '#FFB3AC',
  errorFill: '#4F1713',
  transport: '#72D2E3',
  transportFill: '#0F3840',
  plum: '#E9B3F5',
  plumFill: '#431A4D',
};

/** Pairs of a content colour and the fill that it is readable on. */
export const TONES = {
  neutral: { content: 'secondaryText', fill: 'mutedFill' },
  primary: { content: 'primary', fill: 'primaryFill' },
  success: { content: 'success', fill: 'successFill' },
  warning: { content: 'warning', fill: 'warningFill' },
  error: { content: 'error', fill: 'errorFill' },
  transport: { content: 'transport', fill: 'transportFill' },
  plum: { content: 'plum', fill: 'plumFill' },
} satisfies Record<string, { content: ColorRole; fill: ColorRole }>;

export type Tone = keyof typeof TONES;

export type ThemePreference = 'system' | 'light' | 'dark';

/** Colours that sit on the gradients, which are dark in both themes. */
const ON_GRADIENT_COLORS = {
  onGradient: '#FFFFFF',
  gradientOverlay: 'rgba(29, 26, 73, 0.4)',
  onGradientText: '#1D1A49',
  onGradientIcon: '#7A3FD8',
  transparent: 'transparent',
};

export const LIGHT_COLORS = {
  ...ON_GRADIENT_COLORS,
  background: '#F7F6FB',
  card: '#FFFFFF',
  field: '#F1F0F9',
  track: '#E8E7F2',
  /** Control outlines and neutral chart marks: 3:1 against a card. */
  outline: '#8B88AE',
  text: '#1D1A49',
  textSecondary: '#625F89',
  accent: '#116AB8',
  accentTint: '#E3F0FC',
  onAccent: '#FFFFFF',
  seizure: '#7A3FD8',
  seizureTint: '#F0E9FC',
  success: '#446B00',
  successTint: '#EDF6DD',
  warning: '#9C4F00',
  warningTint: '#FFF0DF',
  error: '#C40909',
  errorTint: '#FDE8E8',
  toast: '#1D1A49',
  toastAction: '#9CCEFF',
  backdrop: 'rgba(16, 14, 38, 0.55)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...ON_GRADIENT_COLORS,
  background: '#100E26',
  card: '#1C1A3A',
  field: '#282650',
  track: '#33305E',
  outline: '#7F7CAB',
  text: '#F1F0F9',
  textSecondary: '#B4B2D0',
  accent: '#6DB8FF',
  accentTint: '#1E3157',
  onAccent: '#100E26',
  seizure: '#BFA0FF',
  seizureTint: '#32275E',
  success: '#9AD63A',
  successTint: '#26352F',
  warning: '#FFA94D',
  warningTint: '#3D2D35',
  error: '#FF8A8A',
  errorTint: '#3F2545',
  toast: '#433F7A',
  toastAction: '#B5DAFF',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

export const LIGHT_HEADER_GRADIENT = ['#7A3FD8', '#0070D4', '#3D63E0'];
export const DARK_HEADER_GRADIENT = ['#4B2A94', '#14558F', '#3A2F73'];
export const BUTTON_GRADIENT = ['#8C5CDA', '#2079C7', '#8C5CDA'];

export type Tone = 'accent' | 'seizure' | 'success' | 'warning' | 'error' | 'neutral';

export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  accent: { foreground: 'accent', background: 'accentTint' },
  seizure: { foreground: 'seizure', background: 'seizureTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  error: { foreground: 'error', background: 'errorTint' },
  neutral: { foreground: 'textSecondary', background: 'field' },
};

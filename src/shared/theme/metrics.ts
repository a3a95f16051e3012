import type { TextStyle } from 'react-native';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;
export const RADIUS = { badge: 16, control: 24, card: 28 } as const;

export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 48;
export const TRANSITION_MS = 180;

export const TYPOGRAPHY = {
  display: { fontSize: 34, lineHeight: 42, fontWeight: '700', letterSpacing: -0.6 },
  title: { fontSize: 26, lineHeight: 32, fontWeight: '700', letterSpacing: -0.4 },
  header: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  row: { fontSize: 16, lineHeight: 22, fontWeight: '500' },
  strong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  control: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

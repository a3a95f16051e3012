import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { createRequiredContext } from '../lib/createRequiredContext';
import {
  type Colors,
  DARK_COLORS,
  DARK_HEADER_GRADIENT,
  LIGHT_COLORS,
  LIGHT_HEADER_GRADIENT,
  type ThemePreference,
} from './colors';

type Theme = { isDark: boolean; colors: Colors; headerGradient: string[] };

const LIGHT_THEME: Theme = {
  isDark: false,
  colors: LIGHT_COLORS,
  headerGradient: LIGHT_HEADER_GRADIENT,
};
const DARK_THEME: Theme = {
  isDark: true,
  colors: DARK_COLORS,
  headerGradient: DARK_HEADER_GRADIENT,
};

const [Provider, useTheme] = createRequiredContext<Theme>('theme');

export { useTheme };

type ThemeProviderProps = { preference: ThemePreference; children: ReactNode };

export const ThemeProvider = ({ preference, children }: ThemeProviderProps) => {
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  return <Provider value={scheme === 'dark' ? DARK_THEME : LIGHT_THEME}>{children}</Provider>;
};

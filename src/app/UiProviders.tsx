import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StatusBar } from 'react-native';

import type { ThemePreference } from '../shared/theme/colors';
import { ThemeProvider, useTheme } from '../shared/theme/ThemeProvider';
import { ConfirmProvider } from '../shared/ui/ConfirmProvider';
import { ToastProvider } from '../shared/ui/ToastProvider';

const ThemedNavigation = ({ children }: { children: ReactNode }) => {
  const { colors, isDark } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </NavigationContainer>
  );
};

type UiProvidersProps = { themePreference: ThemePreference; children: ReactNode };

/** The theme, navigation, toasts, dialogs and sheets that every screen can use. */
export const UiProviders = ({ themePreference, children }: UiProvidersProps) => (
  <ThemeProvider preference={themePreference}>
    <ThemedNavigation>
      <ToastProvider>
        <ConfirmProvider>
          <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
        </ConfirmProvider>
      </ToastProvider>
    </ThemedNavigation>
  </ThemeProvider>
);

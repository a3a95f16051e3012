import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { SessionRoot } from './src/app/SessionRoot';
import type { PlatformComponents } from './src/shared/services/PlatformComponents';
import type { Services } from './src/shared/services/Services';
import {
  PlatformComponentsProvider,
  ServicesProvider,
} from './src/shared/services/servicesContext';
import { ThemeProvider } from './src/shared/theme/ThemeProvider';

type AppProps = { services: Services; components: PlatformComponents };

export const App = ({ services, components }: AppProps) => (
  <GestureHandlerRootView style={styles.root}>
    <SafeAreaProvider>
      <KeyboardProvider>
        <ServicesProvider value={services}>
          <PlatformComponentsProvider value={components}>
            <ThemeProvider preference="system">
              <SessionRoot />
            </ThemeProvider>
          </PlatformComponentsProvider>
        </ServicesProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

const styles = StyleSheet.create({
  root: { flex: 1 },
});

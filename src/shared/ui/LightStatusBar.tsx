import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'react-native';

/** For a screen whose top is a gradient. It yields to the theme's style when the screen is left. */
export const LightStatusBar = () =>
  useIsFocused() ? <StatusBar barStyle="light-content" /> : null;

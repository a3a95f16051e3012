import { Platform, TextInput } from 'react-native';

// Two members of React Native that libraries use and react-native-web lacks.

// gifted-charts reads the version when it is imported.
Object.assign(Platform, { constants: { reactNativeVersion: { major: 0, minor: 87, patch: 0 } } });

// The bottom sheet's text input asks for the focused input.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

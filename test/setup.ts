import 'react-native-gesture-handler/jestSetup';

import { initializeLocalization } from '../src/shared/localization/initializeLocalization';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

beforeEach(() => initializeLocalization({ countryCode: 'GB', uses24HourClock: true }));

import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';

import { deviceInfo } from './deviceInfo';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-device-info', () => ({ getModel: jest.fn(), getVersion: jest.fn() }));
jest.mock('react-native-localize', () => ({
  getCountry: () => 'US',
  uses24HourClock: () => false,
}));

test('reads the region and the clock format from the system', () => {
  expect(deviceInfo.getRegionSettings()).toEqual({ countryCode: 'US', uses24HourClock: false });
});

test.each([
  [true, activateKeepAwake],
  [false, deactivateKeepAwake],
])('sets keep-awake to %s', (isEnabled, expectedFunction) => {
  deviceInfo.setKeepAwake(isEnabled);

  expect(expectedFunction).toHaveBeenCalledTimes(1);
});

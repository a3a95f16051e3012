import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { getModel, getVersion } from 'react-native-device-info';
import { getCountry, uses24HourClock } from 'react-native-localize';

import type { DeviceInfo } from '../shared/services/DeviceInfo';

export const deviceInfo: DeviceInfo = {
  getModelName: getModel,
  getAppVersion: getVersion,
  getRegionSettings: () => ({ countryCode: getCountry(), uses24HourClock: uses24HourClock() }),
  setKeepAwake: isEnabled => (isEnabled ? activateKeepAwake() : deactivateKeepAwake()),
};

import { AppState } from 'react-native';
import { getTimeZone } from 'react-native-localize';

import { MINUTE_MS } from '../domain/dates';
import { findTimezoneByOffset, isValidTimezone } from '../domain/timezones';
import type { Clock } from '../shared/services/Clock';

export const clock: Clock = {
  getTime: () => Date.now(),

  // Hermes caches the zone at launch, so Intl would miss a flight.
  getTimezone: () => {
    const timezone = getTimeZone();
    // A phone can report a custom offset such as "GMT+05:30", or a zone newer than the app.
    return isValidTimezone(timezone)
      ? timezone
      : findTimezoneByOffset(Date.now(), new Date().getTimezoneOffset());
  },

  onTick: listener => {
    let timer: ReturnType<typeof setTimeout>;
    const scheduleTick = (): void => {
      timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
    };
    const tick = (): void => {
      clearTimeout(timer);
      scheduleTick();
      listener();
    };
    const subscription = AppState.addEventListener('change', state => state === 'active' && tick());
    scheduleTick();
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  },
};

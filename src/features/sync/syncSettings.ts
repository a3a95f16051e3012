import type { Setting } from '../../shared/database/settings';

/** Whether another device was signed in to the account at the last contact with the server. */
export const HAS_OTHER_DEVICE: Setting<boolean> = { key: 'hasOtherDevice', defaultValue: false };

/** The clock offset whose notice the user dismissed. */
export const DISMISSED_CLOCK_OFFSET_MS: Setting<number> = {
  key: 'dismissedClockOffsetMs',
  defaultValue: 0,
};

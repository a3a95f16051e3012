import { SECOND_MS } from '../../domain/dates';
import { createRandomId } from '../../domain/recordIds';
import type { Setting } from '../../shared/database/settings';
import type { Clock } from '../../shared/services/Clock';

/** `eventId` is the id that the event gets when the timer stops. */
export type SeizureTimer = { eventId: string; startTime: number; timezone: string };

export const RUNNING_TIMER: Setting<SeizureTimer | null> = {
  key: 'seizureTimer',
  defaultValue: null,
};

/** Applies while the profile cannot be read. */
export const DEFAULT_ALERT_THRESHOLD_SEC = 300;

/** How long after its alert a timer is more likely forgotten than still timing a seizure. */
const LEFT_RUNNING_AFTER_ALERT_SEC = 10 * 60;

export const createTimer = (clock: Clock): SeizureTimer => ({
  eventId: createRandomId(),
  startTime: clock.getTime(),
  timezone: clock.getTimezone(),
});

/** Negative when the phone's clock was set back after `startTime`. */
export const getElapsedSec = (startTime: number, now: number): number =>
  Math.floor((now - startTime) / SECOND_MS);

/** Whether `elapsedSec` can be saved as the duration without asking the user. */
export const isElapsedTimeReliable = (elapsedSec: number, thresholdSec: number): boolean =>
  elapsedSec >= 0 && elapsedSec < thresholdSec + LEFT_RUNNING_AFTER_ALERT_SEC;

const padDigits = (value: number): string => String(value).padStart(2, '0');

/** "1:42" or "2:01:42". */
export const formatStopwatch = (elapsedSec: number): string => {
  const totalSeconds = Math.max(0, elapsedSec);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
};

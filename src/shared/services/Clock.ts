import type { Unsubscribe } from './Unsubscribe';

export type Clock = {
  /** Milliseconds since the epoch. */
  getTime(): number;
  /** The phone's current IANA time zone. */
  getTimezone(): string;
  /** Calls `listener` at the start of each minute and when the app resumes. */
  onTick(listener: () => void): Unsubscribe;
};

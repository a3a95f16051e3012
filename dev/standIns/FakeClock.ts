import type { Clock } from '../../src/shared/services/Clock';
import { createPersistedStore, type StandInStorage } from './createPersistedStore';

export type SystemClock = { getSystemTime(): number; getSystemTimezone(): string };

export type FakeClock = Clock & {
  setTime(time: number): void;
  advanceTime(durationMs: number): void;
  setTimezone(timezone: string): void;
  /** Follows the system clock and zone again. */
  reset(): void;
  tick(): void;
};

type Override = { offsetMs: number; timezone: string | null };

const NO_OVERRIDE: Override = { offsetMs: 0, timezone: null };

export const createFakeClock = (system: SystemClock, storage?: StandInStorage): FakeClock => {
  const override = createPersistedStore(storage, 'clock', NO_OVERRIDE);
  const updateOverride = (fields: Partial<Override>): void =>
    override.setValue({ ...override.getValue(), ...fields });

  return {
    getTime: () => system.getSystemTime() + override.getValue().offsetMs,
    getTimezone: () => override.getValue().timezone ?? system.getSystemTimezone(),
    onTick: override.subscribe,
    setTime: time => updateOverride({ offsetMs: time - system.getSystemTime() }),
    advanceTime: durationMs =>
      updateOverride({ offsetMs: override.getValue().offsetMs + durationMs }),
    setTimezone: timezone => updateOverride({ timezone }),
    reset: () => updateOverride(NO_OVERRIDE),
    tick: () => updateOverride({}),
  };
};

import { createPersistedStore, type StandInStorage } from '../dev/standIns/createPersistedStore';
import type { Store } from '../src/shared/lib/createStore';
import type {
  HealthAccess,
  HealthStore,
  SeizureSample,
  SleepInterval,
} from '../src/shared/services/HealthStore';

type FakeHealthState = {
  /** The answer to `requestAccess`. Changing it also revokes or restores access. */
  access: HealthAccess;
  supportsSeizures: boolean;
  samples: SeizureSample[];
  sleepIntervals: SleepInterval[];
};

export type FakeHealthStore = HealthStore & {
  state: Store<FakeHealthState>;
  updateState(fields: Partial<FakeHealthState>): void;
};

const INITIAL_STATE: FakeHealthState = {
  access: 'granted',
  supportsSeizures: true,
  samples: [],
  sleepIntervals: [],
};

export const createFakeHealthStore = (storage?: StandInStorage): FakeHealthStore => {
  const state = createPersistedStore(storage, 'healthStore', INITIAL_STATE);
  const updateState = (fields: Partial<FakeHealthState>): void =>
    state.setValue({ ...state.getValue(), ...fields });
  const listOtherSamples = (eventId: string): SeizureSample[] =>
    state.getValue().samples.filter(sample => sample.eventId !== eventId);

  return {
    state,
    updateState,
    requestAccess: async () => state.getValue().access,
    writeSeizure: async sample => {
      const { access, supportsSeizures } = state.getValue();
      const status = supportsSeizures ? access : 'unsupported';
      if (status !== 'granted') {
        return { status };
      }
      updateState({ samples: [...listOtherSamples(sample.eventId), sample] });
      return { status: 'written', sampleId: sample.eventId };
    },
    deleteSeizure: async sampleId => updateState({ samples: listOtherSamples(sampleId) }),
    readSleep: async (startTime, endTime) => {
      const { access, sleepIntervals } = state.getValue();
      return (access === 'granted' ? sleepIntervals : [])
        .filter(interval => interval.endTime > startTime && interval.startTime < endTime)
        .map(interval => ({
          startTime: Math.max(startTime, interval.startTime),
          endTime: Math.min(endTime, interval.endTime),
        }));
    },
  };
};

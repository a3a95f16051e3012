import { SECOND_MS, toInstant, toTime } from '../../src/domain/dates';
import {
  DEVICE_FORMAT_VERSION,
  type DeviceSnapshot,
  type QueueEntry,
  type SnapshotDose,
} from '../../src/domain/deviceFormats';
import { createEventDraft } from '../../src/domain/eventDrafts';
import { LIMITS } from '../../src/domain/limits';
import { createRandomId } from '../../src/domain/recordIds';
import type { DoseLog, Draft } from '../../src/domain/records';
import { createStore, type Store } from '../../src/shared/lib/createStore';
import type { Clock } from '../../src/shared/services/Clock';
import type { DeviceBridge, QueueFile, WatchStatus } from '../../src/shared/services/DeviceBridge';
import type { Notifier } from '../../src/shared/services/Notifier';
import { createPersistedStore, type StandInStorage } from './createPersistedStore';
import { isDoubleTap, isMarkable, type MergedSnapshot, mergeQueue } from './widgetRules';

type EventEntry = Extract<QueueEntry, { table: 'events' }>;

type FakeDeviceState = {
  snapshot: DeviceSnapshot | null;
  queueFiles: QueueFile[];
  quarantinedFiles: QueueFile[];
  watchStatus: WatchStatus;
  /** The seizure that the watch is timing. */
  runningSeizure: EventEntry | null;
};

export type FakeDeviceBridge = DeviceBridge & {
  state: Store<FakeDeviceState>;
  updateState(fields: Partial<FakeDeviceState>): void;
  /** The snapshot with the pending records. Null while signed out. */
  getMergedSnapshot(): MergedSnapshot | null;
  logWidgetSeizure(): void;
  markDoseTaken(doseKey: string): void;
  startWatchTimer(): void;
  stopWatchTimer(): void;
};

const INITIAL_STATE: FakeDeviceState = {
  snapshot: null,
  queueFiles: [],
  quarantinedFiles: [],
  watchStatus: 'ready',
  runningSeizure: null,
};

const createSeizureEntry = (
  clock: Clock,
  accountId: string,
  source: 'widget' | 'watch',
): EventEntry => ({
  version: DEVICE_FORMAT_VERSION,
  accountId,
  table: 'events',
  record: createEventDraft({
    id: createRandomId(),
    startedAt: toInstant(clock.getTime()),
    timezone: clock.getTimezone(),
    source,
  }),
});

const createTakenLog = (clock: Clock, dose: SnapshotDose): Draft<DoseLog> => ({
  id: createRandomId(),
  medicationId: dose.medicationId,
  slotId: dose.slotId,
  seriesId: dose.seriesId,
  localDate: dose.localDate,
  timezone: clock.getTimezone(),
  scheduledAt: dose.scheduledAt,
  actedAt: toInstant(clock.getTime()),
  status: 'taken',
  amount: dose.amount,
  feeling: null,
  sideEffects: [],
  eventId: null,
  deviceLabel: null,
});

/** The shared storage, with a widget and a watch that write to it as the native ones do. */
export const createFakeDeviceBridge = (
  clock: Clock,
  notifier: Notifier,
  storage?: StandInStorage,
): FakeDeviceBridge => {
  const state = createPersistedStore(storage, 'deviceBridge', INITIAL_STATE);
  const lastEntry = createStore<QueueEntry | null>(null);

  const updateState = (fields: Partial<FakeDeviceState>): void =>
    state.setValue({ ...state.getValue(), ...fields });

  const getMergedSnapshot = (): MergedSnapshot | null => {
    const { snapshot, queueFiles } = state.getValue();
    return snapshot && mergeQueue(snapshot, queueFiles);
  };

  const cancelObsoleteReminders = (): void =>
    getMergedSnapshot()?.obsoleteReminderIds.forEach(id => notifier.cancel(id));

  const enqueueEntry = (entry: QueueEntry): void => {
    const file = { name: `${entry.record.id}.json`, contents: JSON.stringify(entry) };
    updateState({ queueFiles: [...state.getValue().queueFiles, file] });
    cancelObsoleteReminders();
    lastEntry.setValue(entry);
  };

  const deleteQueueFile = async (name: string): Promise<void> =>
    updateState({ queueFiles: state.getValue().queueFiles.filter(file => file.name !== name) });

  return {
    state,
    updateState,
    getMergedSnapshot,
    deleteQueueFile,
    readQueueFiles: async () => state.getValue().queueFiles,
    quarantineQueueFile: async name => {
      const { queueFiles, quarantinedFiles } = state.getValue();
      const movedFiles = queueFiles.filter(file => file.name === name);
      updateState({ quarantinedFiles: [...quarantinedFiles, ...movedFiles] });
      await deleteQueueFile(name);
    },
    writeSnapshot: async contents => {
      updateState({ snapshot: JSON.parse(contents) });
      cancelObsoleteReminders();
    },
    clearSnapshot: async () => updateState({ snapshot: null, quarantinedFiles: [] }),
    getWatchStatus: async () => state.getValue().watchStatus,
    onQueueChange: lastEntry.subscribe,

    logWidgetSeizure: () => {
      const snapshot = getMergedSnapshot();
      const startInstants = snapshot?.seizures.map(seizure => seizure.startedAt) ?? [];
      if (snapshot && !isDoubleTap(startInstants, clock.getTime())) {
        enqueueEntry(createSeizureEntry(clock, snapshot.accountId, 'widget'));
      }
    },
    markDoseTaken: doseKey => {
      const snapshot = getMergedSnapshot();
      if (!snapshot) {
        return;
      }
      const now = clock.getTime();
      const dose = snapshot.doses.find(item => item.key === doseKey && isMarkable(item, now));
      const logInstants = snapshot.doses.flatMap(item => item.loggedAt ?? []);
      if (dose && !isDoubleTap(logInstants, now)) {
        const { version, accountId } = snapshot;
        enqueueEntry({
          version,
          accountId,
          table: 'dose_logs',
          record: createTakenLog(clock, dose),
        });
      }
    },
    startWatchTimer: () => {
      const { snapshot, runningSeizure } = state.getValue();
      if (snapshot && !runningSeizure) {
        updateState({ runningSeizure: createSeizureEntry(clock, snapshot.accountId, 'watch') });
      }
    },
    stopWatchTimer: () => {
      const entry = state.getValue().runningSeizure;
      if (entry) {
        const elapsedSec = Math.floor(
          (clock.getTime() - toTime(entry.record.startedAt)) / SECOND_MS,
        );
        const durationSec = elapsedSec >= 0 && elapsedSec <= LIMITS.durationSec ? elapsedSec : null;
        updateState({ runningSeizure: null });
        enqueueEntry({ ...entry, record: { ...entry.record, durationSec } });
      }
    },
  };
};

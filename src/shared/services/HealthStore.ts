export type HealthAccess = 'granted' | 'denied' | 'unsupported';

export type SeizureSample = {
  eventId: string;
  /** Milliseconds since the epoch. */
  startedAt: number;
  durationSec: number | null;
  description: string;
};

export type SeizureWriteResult =
  { status: 'written'; sampleId: string } | { status: 'denied' | 'unsupported' };

/** A period asleep, in milliseconds since the epoch. Periods may overlap. */
export type SleepInterval = { startTime: number; endTime: number };

export type HealthStore = {
  requestAccess(): Promise<HealthAccess>;
  /** Replaces the earlier sample of the same event. */
  writeSeizure(sample: SeizureSample): Promise<SeizureWriteResult>;
  deleteSeizure(sampleId: string): Promise<void>;
  readSleep(startTime: number, endTime: number): Promise<SleepInterval[]>;
};

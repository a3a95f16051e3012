import { toInstant } from '../../src/domain/dates';
import { LIMITS } from '../../src/domain/limits';
import { type DiaryOptions, generateDiary } from './generateDiary';
import type { DiaryRecords } from './storeDiary';

export type DiaryOwner = Pick<DiaryOptions, 'userId' | 'email' | 'now' | 'timezone'>;

const LONG_NAME_SUFFIX = ' prolonged-release film-coated tablets from the hospital pharmacy';
const LONG_NOTE = 'Началось за ужином, "внезапно". Łukasz stayed with me until it passed.\n'
  .repeat(40)
  .slice(0, LIMITS.notesLength)
  .trim();

const generateTypicalDiary = (owner: DiaryOwner): DiaryRecords =>
  generateDiary({ ...owner, dayCount: 184 });

const generateEmptyDiary = (owner: DiaryOwner): DiaryRecords => ({
  profiles: generateDiary({ ...owner, dayCount: 1 }).profiles.map(profile => ({
    ...profile,
    createdAt: toInstant(owner.now),
    diagnosis: null,
    dateOfBirth: null,
    emergencyContactName: null,
    emergencyContactPhone: null,
    actionPlan: null,
  })),
  medications: [],
  schedule_slots: [],
  schedule_stops: [],
  dose_logs: [],
  events: [],
  check_ins: [],
  bookmarks: [],
});

const generateLongTextDiary = (owner: DiaryOwner): DiaryRecords => {
  const diary = generateTypicalDiary(owner);
  return {
    ...diary,
    profiles: diary.profiles.map(profile => ({
      ...profile,
      displayName: 'Maximiliana-Konstantina Erdős-Featherstonehaugh Example',
      actionPlan: LONG_NOTE,
    })),
    medications: diary.medications.map(medication => ({
      ...medication,
      name: medication.name + LONG_NAME_SUFFIX,
    })),
    events: diary.events.map(event => ({
      ...event,
      notes: LONG_NOTE,
      triggers: [
        'poor sleep',
        'stress',
        'flashing lights',
        'a very long journey on the night train',
      ],
    })),
  };
};

export const SAMPLE_DIARIES = {
  empty: generateEmptyDiary,
  typical: generateTypicalDiary,
  long: generateLongTextDiary,
  heavy: (owner: DiaryOwner) => generateDiary({ ...owner, dayCount: 365, seizuresPerDay: 30 }),
  decade: (owner: DiaryOwner) => generateDiary({ ...owner, dayCount: 3653, dosesPerDay: 6 }),
};

export type SampleName = keyof typeof SAMPLE_DIARIES;

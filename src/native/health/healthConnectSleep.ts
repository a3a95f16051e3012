import {
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  readRecords,
  SdkAvailabilityStatus,
  SleepStageType,
} from 'react-native-health-connect';

import type { SleepInterval } from '../../shared/services/HealthStore';

// Health Connect filters sessions by their start, so the query begins this much earlier.
const MAX_SESSION_DURATION_MS = 24 * 3_600_000;

// Within a sleep session, an unknown stage is sleep.
const ASLEEP_STAGES: number[] = [
  SleepStageType.UNKNOWN,
  SleepStageType.SLEEPING,
  SleepStageType.LIGHT,
  SleepStageType.DEEP,
  SleepStageType.REM,
];

const canReadSleep = async (): Promise<boolean> => {
  if ((await getSdkStatus()) !== SdkAvailabilityStatus.SDK_AVAILABLE) {
    return false;
  }
  await initialize();
  const permissions = await getGrantedPermissions();
  return permissions.some(
    ({ accessType, recordType }) => accessType === 'read' && recordType === 'SleepSession',
  );
};

export const readHealthConnectSleep = async (
  startTime: number,
  endTime: number,
): Promise<SleepInterval[]> => {
  if (!(await canReadSleep())) {
    return [];
  }
  const { records: sessions } = await readRecords('SleepSession', {
    timeRangeFilter: {
      operator: 'between',
      startTime: new Date(startTime - MAX_SESSION_DURATION_MS).toISOString(),
      endTime: new Date(endTime).toISOString(),
    },
  });
  return sessions
    .flatMap<{ startTime: string; endTime: string }>(session =>
      session.stages?.length
        ? session.stages.filter(({ stage }) => ASLEEP_STAGES.includes(stage))
        : [session],
    )
    .map(period => ({
      startTime: Date.parse(period.startTime),
      endTime: Date.parse(period.endTime),
    }));
};

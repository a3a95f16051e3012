import {
  CategoryValueSleepAnalysis,
  queryCategorySamples,
} from '@kingstinct/react-native-healthkit';

import type { SleepInterval } from '../../shared/services/HealthStore';

const NO_LIMIT = 0;

const ASLEEP_VALUES = [
  CategoryValueSleepAnalysis.asleepUnspecified,
  CategoryValueSleepAnalysis.asleepCore,
  CategoryValueSleepAnalysis.asleepDeep,
  CategoryValueSleepAnalysis.asleepREM,
];

/** HealthKit returns no samples, and no error, when read access is denied. */
export const readHealthKitSleep = async (
  startTime: number,
  endTime: number,
): Promise<SleepInterval[]> => {
  const samples = await queryCategorySamples('HKCategoryTypeIdentifierSleepAnalysis', {
    filter: { date: { startDate: new Date(startTime), endDate: new Date(endTime) } },
    limit: NO_LIMIT,
  });
  return samples
    .filter(sample => ASLEEP_VALUES.includes(sample.value))
    .map(sample => ({ startTime: sample.startDate.getTime(), endTime: sample.endDate.getTime() }));
};

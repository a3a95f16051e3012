import { Platform } from 'react-native';

import type { HealthStore } from '../shared/services/HealthStore';
import { readHealthConnectSleep } from './health/healthConnectSleep';
import { readHealthKitSleep } from './health/healthKitSleep';
import { buildCdaDocument, buildFhirCondition, getEndTime } from './health/seizureDocuments';
import NativeSeizureStore from './specs/NativeSeizureStore';

export const healthStore: HealthStore = {
  requestAccess: () => NativeSeizureStore.requestAccess(),

  writeSeizure: async sample => {
    const document = Platform.OS === 'ios' ? buildCdaDocument(sample) : buildFhirCondition(sample);
    const status = await NativeSeizureStore.writeDocument(
      sample.eventId,
      document,
      sample.startedAt,
      getEndTime(sample),
    );
    return status === 'written' ? { status, sampleId: sample.eventId } : { status };
  },

  deleteSeizure: sampleId => NativeSeizureStore.deleteDocument(sampleId),

  readSleep: async (startTime, endTime) => {
    const readIntervals = Platform.OS === 'ios' ? readHealthKitSleep : readHealthConnectSleep;
    const intervals = await readIntervals(startTime, endTime);
    return intervals
      .map(interval => ({
        startTime: Math.max(interval.startTime, startTime),
        endTime: Math.min(interval.endTime, endTime),
      }))
      .filter(interval => interval.startTime < interval.endTime);
  },
};

import { Platform } from 'react-native';

import { healthStore } from './healthStore';

jest.mock('./specs/NativeSeizureStore', () => ({ writeDocument: jest.fn() }));
jest.mock('@kingstinct/react-native-healthkit', () => ({
  CategoryValueSleepAnalysis: { asleepUnspecified: 1, asleepCore: 3, asleepDeep: 4, asleepREM: 5 },
  queryCategorySamples: jest.fn(),
}));
jest.mock('react-native-health-connect', () => ({
  ...jest.requireActual('react-native-health-connect'),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  getGrantedPermissions: jest.fn(),
  readRecords: jest.fn(),
}));

const seizureStore = jest.requireMock('./specs/NativeSeizureStore');
const healthKit = jest.requireMock('@kingstinct/react-native-healthkit');
const healthConnect = jest.requireMock('react-native-health-connect');

const getTime = (hour: number) => Date.UTC(2027, 2, 10, hour);
const buildInterval = (startHour: number, endHour: number) => ({
  startTime: getTime(startHour),
  endTime: getTime(endHour),
});
const readNight = () => healthStore.readSleep(getTime(0), getTime(12));

afterEach(() => jest.restoreAllMocks());

describe('writeSeizure', () => {
  const sample = { eventId: 'event-1', startedAt: 1000, durationSec: 60, description: 'Absence' };

  test.each([
    ['ios', '<ClinicalDocument'],
    ['android', '"resourceType":"Condition"'],
  ] as const)('writes the document format of %s', async (platform, expectedText) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await healthStore.writeSeizure(sample);

    expect(seizureStore.writeDocument).toHaveBeenLastCalledWith(
      'event-1',
      expect.stringContaining(expectedText),
      1000,
      61_000,
    );
  });

  test.each([
    { status: 'written', sampleId: 'event-1' },
    { status: 'denied' },
    { status: 'unsupported' },
  ])('reports the status $status', async expected => {
    seizureStore.writeDocument.mockResolvedValue(expected.status);

    expect(await healthStore.writeSeizure(sample)).toEqual(expected);
  });
});

describe('readSleep on iOS', () => {
  const buildSample = (value: number, startHour: number, endHour: number) => ({
    value,
    startDate: new Date(getTime(startHour)),
    endDate: new Date(getTime(endHour)),
  });

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  test('omits in-bed and awake samples', async () => {
    const [inBed, awake, asleepCore] = [0, 2, 3];
    healthKit.queryCategorySamples.mockResolvedValue([
      buildSample(inBed, 0, 8),
      buildSample(asleepCore, 1, 4),
      buildSample(awake, 4, 5),
    ]);

    expect(await readNight()).toEqual([buildInterval(1, 4)]);
  });

  test('clips a sample to the requested range', async () => {
    healthKit.queryCategorySamples.mockResolvedValue([buildSample(1, -2, 14)]);

    expect(await readNight()).toEqual([buildInterval(0, 12)]);
  });
});

describe('readSleep on Android', () => {
  const { SdkAvailabilityStatus, SleepStageType } = healthConnect;
  const buildPeriod = (startHour: number, endHour: number) => ({
    startTime: new Date(getTime(startHour)).toISOString(),
    endTime: new Date(getTime(endHour)).toISOString(),
  });

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    healthConnect.getSdkStatus.mockResolvedValue(SdkAvailabilityStatus.SDK_AVAILABLE);
    healthConnect.getGrantedPermissions.mockResolvedValue([
      { accessType: 'read', recordType: 'SleepSession' },
    ]);
    healthConnect.readRecords.mockResolvedValue({
      records: [{ ...buildPeriod(1, 7), stages: [] }],
    });
  });

  test('counts a whole session that has no stages', async () => {
    expect(await readNight()).toEqual([buildInterval(1, 7)]);
  });

  test('omits awake stages', async () => {
    const stages = [
      { ...buildPeriod(1, 3), stage: SleepStageType.DEEP },
      { ...buildPeriod(3, 7), stage: SleepStageType.AWAKE },
    ];
    healthConnect.readRecords.mockResolvedValue({ records: [{ ...buildPeriod(1, 7), stages }] });

    expect(await readNight()).toEqual([buildInterval(1, 3)]);
  });

  test('omits a session that ends before the requested range', async () => {
    healthConnect.readRecords.mockResolvedValue({ records: [buildPeriod(-10, -8)] });

    expect(await readNight()).toEqual([]);
  });

  test('returns no sleep without the permission', async () => {
    healthConnect.getGrantedPermissions.mockResolvedValue([]);

    expect(await readNight()).toEqual([]);
  });

  test('returns no sleep without Health Connect', async () => {
    healthConnect.getSdkStatus.mockResolvedValue(SdkAvailabilityStatus.SDK_UNAVAILABLE);

    expect(await readNight()).toEqual([]);
  });
});

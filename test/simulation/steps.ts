import fc from 'fast-check';

import { DAY_MS, MINUTE_MS } from '../../src/domain/dates';
import { SYNCED_TABLES } from '../../src/domain/records';

export const DEVICE_COUNT = 3;
export const DOSE_DATES = ['2027-01-09', '2027-01-10'];

const deviceIndex = fc.nat(DEVICE_COUNT - 1);
/** A small range makes devices edit the same records. */
const recordIndex = fc.nat(1);
const table = fc.constantFrom(...SYNCED_TABLES);

const createStep = <Type extends string, Fields extends object>(
  type: Type,
  fields: { [Key in keyof Fields]: fc.Arbitrary<Fields[Key]> },
) => fc.record(fields, { noNullPrototype: true }).map(values => ({ type, ...values }));

/** What happens to one request. With `restart` the app dies before it commits the response. */
const requestFault = fc.oneof(
  { weight: 6, arbitrary: fc.constant('none' as const) },
  {
    weight: 4,
    arbitrary: fc.constantFrom('dropRequest', 'loseResponse', 'restart', 'editInFlight'),
  },
);

const step = fc.oneof(
  { weight: 8, arbitrary: createStep('save', { deviceIndex, table, recordIndex }) },
  { weight: 3, arbitrary: createStep('delete', { deviceIndex, table, recordIndex }) },
  {
    weight: 3,
    arbitrary: createStep('answerDose', {
      deviceIndex,
      localDate: fc.constantFrom(...DOSE_DATES),
      answer: fc.constantFrom('taken', 'skipped', 'snoozed'),
    }),
  },
  {
    weight: 7,
    arbitrary: createStep('sync', {
      deviceIndexes: fc.uniqueArray(deviceIndex, { minLength: 1, maxLength: DEVICE_COUNT }),
      faults: fc.array(requestFault, { maxLength: 6 }),
    }),
  },
  { weight: 2, arbitrary: createStep('setOnline', { deviceIndex, isOnline: fc.boolean() }) },
  {
    weight: 2,
    arbitrary: createStep('setClockError', {
      deviceIndex,
      errorMs: fc.integer({ min: -DAY_MS, max: DAY_MS }),
    }),
  },
  // Time stands still between these steps, which makes ties common.
  { weight: 2, arbitrary: createStep('advanceTime', { durationMs: fc.nat(20 * MINUTE_MS) }) },
  { weight: 1, arbitrary: createStep('revokeToken', { deviceIndex }) },
  { weight: 1, arbitrary: createStep('signIn', { deviceIndex }) },
);

export const stepsArbitrary = fc.array(step, { maxLength: 80, size: 'max' });

type ValueOf<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;

export type Step = ValueOf<typeof step>;
export type RequestFault = ValueOf<typeof requestFault>;

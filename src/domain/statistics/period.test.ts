import { buildCheckIn, buildDoseLog, buildMedication, buildPlan } from '../../../test/builders';
import { buildPeriod, buildProfileCreatedOn, buildSeizure } from '../../../test/buildPeriod';

const profile = buildProfileCreatedOn('2027-01-20');

test.each([
  ['the creation of the account', {}, '2027-01-20'],
  ['the first imported entry', { firstImportDate: '2025-03-01' }, '2025-03-01'],
  ['an earlier event in the range', { events: [buildSeizure('2027-01-05 10:00')] }, '2027-01-05'],
  ['an earlier check-in in the range', { checkIns: [buildCheckIn('2027-01-07')] }, '2027-01-07'],
])('starts the diary at %s', (_name, records, expectedDate) => {
  expect(buildPeriod({ profile, ...records }).diaryStartDate).toBe(expectedDate);
});

test('starts a restored diary at its first medication', () => {
  const medications = [buildMedication({ createdAt: '2026-02-01T12:00:00.000Z' })];

  const period = buildPeriod({ profile, plan: { medications, slots: [], stops: [] } });

  expect(period.diaryStartDate).toBe('2026-02-01');
});

test('does not start the diary at a check-in before the range', () => {
  const period = buildPeriod({ profile, checkIns: [buildCheckIn('2026-12-31')] });

  expect(period.coveredRange).toEqual({ from: '2027-01-20', to: '2027-01-28' });
});

test.each([
  ['2026-12-04', { from: '2026-12-04', to: '2026-12-31' }],
  ['2026-12-05', null],
])('has a previous range only if the diary that began on %s covers it', (date, expectedRange) => {
  expect(buildPeriod({ profile: buildProfileCreatedOn(date) }).previousRange).toEqual(
    expectedRange,
  );
});

test('counts each date with an entry once', () => {
  const plan = buildPlan({});

  const period = buildPeriod({
    plan,
    events: [buildSeizure('2027-01-02 10:00'), buildSeizure('2027-01-03 10:00', { kind: 'aura' })],
    doseLogs: [buildDoseLog(plan.slots[0], '2027-01-04')],
    checkIns: ['2026-12-31', '2027-01-02', '2027-01-05'].map(date => buildCheckIn(date)),
  });

  expect(period.entryDayCount).toBe(4);
});

import { buildDoseLog, buildEvent, buildPlan } from '../../../test/builders';
import { buildPeriod } from '../../../test/buildPeriod';
import type { PeriodRecords } from './period';
import { summarizeSideEffects } from './sideEffects';

const [slot] = buildPlan({}).slots;

const summarize = (records: Partial<PeriodRecords>) =>
  summarizeSideEffects(buildPeriod(records), 1);
const buildLog = (date: string, ...sideEffects: string[]) =>
  buildDoseLog(slot, date, { sideEffects });

test('adds dose feelings and side-effect events, ignoring letter case', () => {
  const summary = summarize({
    doseLogs: [buildLog('2027-01-02', 'nausea', 'dizziness')],
    events: [buildEvent({ kind: 'side_effect', sideEffects: ['Nausea'] })],
  });

  expect(summary.tagCounts).toEqual([
    { tag: 'nausea', count: 2 },
    { tag: 'dizziness', count: 1 },
  ]);
});

test('counts a dose once when two phones logged the same side effect', () => {
  const doseLogs = [buildLog('2027-01-02', 'nausea'), buildLog('2027-01-02', 'nausea')];

  expect(summarize({ doseLogs }).totalCount).toBe(1);
});

test('counts a side-effect event that names no side effect', () => {
  expect(summarize({ events: [buildEvent({ kind: 'side_effect' })] })).toMatchObject({
    totalCount: 1,
    unnamedCount: 1,
    tagCounts: [],
  });
});

test('compares the two halves of the period', () => {
  const doseLogs = ['2027-01-01', '2027-01-14', '2027-01-15'].map(date => buildLog(date, 'rash'));

  expect(summarize({ doseLogs }).trend).toEqual({ dayCount: 14, earlierCount: 2, recentCount: 1 });
});

test('counts each week', () => {
  const doseLogs = [buildLog('2027-01-05', 'rash', 'nausea')];

  expect(summarize({ doseLogs }).weeks.map(week => week.count)).toEqual([0, 2, 0, 0, 0]);
});

import { buildPlan, buildStop, parseLocalTime } from '../../test/builders';
import { toInstant } from './dates';
import { listDoseChanges } from './doseChanges';
import { createRandomId } from './recordIds';
import { getRegimen } from './regimens';

const morning = { seriesId: createRandomId(), timeOfDay: '08:00' };
const evening = { seriesId: createRandomId(), timeOfDay: '20:00' };

const summarizeChanges = plan =>
  listDoseChanges(plan).map(({ kind, date, after }) => [
    kind,
    date,
    after.map(slot => slot.doseAmount),
  ]);

const START = ['start', '2027-01-01', [100, 100]];

describe('listDoseChanges', () => {
  test.each([
    ['on one date', '2027-01-15'],
    ['from one evening to the next morning', '2027-01-16'],
  ])('lists a change of two series %s once', (_name, morningDate) => {
    const plan = buildPlan(
      morning,
      evening,
      { ...evening, startDate: '2027-01-15', doseAmount: 150 },
      { ...morning, startDate: morningDate, doseAmount: 150 },
    );

    expect(summarizeChanges(plan)).toEqual([START, ['change', '2027-01-15', [150, 150]]]);
  });

  test('lists steps on consecutive dates apart', () => {
    const plan = buildPlan(
      morning,
      evening,
      { ...morning, startDate: '2027-01-15', doseAmount: 150 },
      { ...evening, startDate: '2027-01-16', doseAmount: 150 },
    );

    expect(summarizeChanges(plan)).toEqual([
      START,
      ['change', '2027-01-15', [150, 100]],
      ['change', '2027-01-16', [150, 150]],
    ]);
  });

  test.each([{ timeOfDay: '09:00' }, { timezone: 'Asia/Tokyo' }])('ignores the edit %j', fields => {
    const plan = buildPlan(morning, evening, { ...morning, startDate: '2027-01-15', ...fields });

    expect(summarizeChanges(plan)).toEqual([START]);
  });

  test('lists a change of frequency', () => {
    const plan = buildPlan(morning, { ...morning, startDate: '2027-01-15', intervalDays: 2 });

    expect(summarizeChanges(plan).at(-1)).toEqual(['change', '2027-01-15', [100]]);
  });

  test('lists a midday stop and a midday resume once each', () => {
    const plan = buildPlan(morning, evening);
    plan.stops.push(
      buildStop(plan.medications[0], {
        stoppedAt: toInstant(parseLocalTime('2027-01-10 12:00')),
        resumedAt: toInstant(parseLocalTime('2027-01-20 12:00')),
      }),
    );

    expect(summarizeChanges(plan)).toEqual([
      START,
      ['stop', '2027-01-10', []],
      ['resume', '2027-01-20', [100, 100]],
    ]);
  });
});

describe('getRegimen', () => {
  test('includes the morning dose on the first day of a medication added at midday', () => {
    const plan = buildPlan({ ...morning, startDate: '2027-01-02' }, evening);

    const regimen = getRegimen(plan, plan.medications[0].id, '2027-01-01');

    expect(regimen.map(slot => slot.timeOfDay)).toEqual(['08:00', '20:00']);
  });
});

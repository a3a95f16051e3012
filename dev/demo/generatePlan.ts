import { addDays, ALL_WEEKDAYS, countDates, DAY_MS, toInstant } from '../../src/domain/dates';
import { deriveSlotId } from '../../src/domain/recordIds';
import type { DateRange, Medication, Plan, ScheduleSlot } from '../../src/domain/records';
import { resolveWallClock } from '../../src/domain/timezones';
import type { Random } from './random';

/** The date on which the lamotrigine dose rises and the seizures become less frequent. */
export const getDoseChangeDate = (range: DateRange): string =>
  addDays(range.to, -Math.min(48, Math.floor(countDates(range) / 2)));

/** Two or three daily medications, one as needed and one for emergencies. */
export const generatePlan = (
  random: Random,
  range: DateRange,
  timezone: string,
  dosesPerDay: 4 | 6,
): Plan => {
  const createdAt = toInstant(resolveWallClock(range.from, '07:00', timezone));
  const countedAt = toInstant(resolveWallClock(range.to, '00:00', timezone) - 2 * DAY_MS);

  const createMedication = (name: string, fields: Partial<Medication>): Medication => ({
    id: random.createId(),
    updatedAt: createdAt,
    createdAt,
    name,
    strength: null,
    unit: 'mg',
    category: 'scheduled',
    archived: false,
    startDate: range.from,
    endDate: null,
    articleUrl: null,
    concentrationMgPerMl: null,
    supplyAmount: null,
    supplyCountedAt: null,
    expiryDate: null,
    ...fields,
  });

  const createSeries = (
    medication: Medication,
    timeOfDay: string,
    amountsByDate: Record<string, number>,
  ): ScheduleSlot[] => {
    const seriesId = random.createId();
    return Object.entries(amountsByDate).map(([startDate, doseAmount]) => ({
      id: deriveSlotId(seriesId, startDate),
      updatedAt: createdAt,
      medicationId: medication.id,
      seriesId,
      startDate,
      timeOfDay,
      timezone,
      weekdays: ALL_WEEKDAYS,
      intervalDays: 1,
      anchorDate: null,
      doseAmount,
    }));
  };

  const levetiracetam = createMedication('Levetiracetam', {
    strength: 250,
    supplyAmount: 11_000,
    supplyCountedAt: countedAt,
  });
  const lamotrigine = createMedication('Lamotrigine', { strength: 25 });
  const lacosamide = dosesPerDay === 6 ? [createMedication('Lacosamide', { strength: 50 })] : [];
  const lamotrigineSteps = {
    [range.from]: 75,
    [getDoseChangeDate(range)]: 100,
    [addDays(range.to, 8)]: 125,
  };

  return {
    medications: [
      levetiracetam,
      lamotrigine,
      ...lacosamide,
      createMedication('Clobazam', { strength: 10, category: 'as_needed' }),
      createMedication('Midazolam', {
        strength: 2,
        unit: 'mL',
        concentrationMgPerMl: 5,
        category: 'emergency',
        expiryDate: addDays(range.to, 200),
      }),
    ],
    slots: [
      ...createSeries(levetiracetam, '08:00', { [range.from]: 500 }),
      ...createSeries(levetiracetam, '20:00', { [range.from]: 750 }),
      ...createSeries(lamotrigine, '08:00', lamotrigineSteps),
      ...createSeries(lamotrigine, '22:00', lamotrigineSteps),
      ...lacosamide.flatMap(medication =>
        ['08:00', '20:00'].flatMap(time => createSeries(medication, time, { [range.from]: 100 })),
      ),
    ],
    stops: [],
  };
};

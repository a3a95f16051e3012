import { createFakeClock } from '../../../dev/standIns/FakeClock';
import { buildEvent, parseLocalTime, TIMEZONE } from '../../../test/builders';
import { MIDAZOLAM } from '../../../test/emergencyDiary';
import { HOUR_MS, MINUTE_MS } from '../../domain/dates';
import {
  applyEventForm,
  createEventSchema,
  createNewEvent,
  type EventFormValues,
  getEventFormValues,
} from './eventForm';

const NOW = parseLocalTime('2027-01-10 12:00');
const clock = createFakeClock({ getSystemTime: () => NOW, getSystemTimezone: () => TIMEZONE });

const detailedSeizure = buildEvent({
  startedAt: '2027-01-10T09:00:42.500Z',
  timezone: 'Asia/Tokyo',
  durationSec: 102,
  seizureType: 'tonic_clonic',
  seizureCount: 3,
  deviceSwipe: true,
  emergencyMedId: MIDAZOLAM.id,
  emergencyDose: 1.125,
  triggers: ['stress'],
  notes: 'At dinner',
  isDuringSleep: false,
  hasInjury: true,
  source: 'watch',
  deviceLabel: 'Pixel 9',
});

const validateForm = (changes: Partial<EventFormValues>) =>
  createEventSchema(clock).validate({ ...getEventFormValues(detailedSeizure), ...changes });

const editSeizure = async (changes: Partial<EventFormValues>) =>
  applyEventForm(detailedSeizure, await validateForm(changes));

describe('a new event', () => {
  test('has no clinical detail selected', () => {
    expect(createNewEvent(clock)).toMatchObject({
      startedAt: '2027-01-10T12:00:00.000Z',
      seizureType: null,
      durationSec: null,
      emergencyMedId: null,
      triggers: [],
      isDuringSleep: null,
    });
  });

  test('starts at the current time of day on an earlier date', () => {
    expect(createNewEvent(clock, { date: '2026-07-01' }).startedAt).toBe(
      '2026-07-01T11:00:00.000Z',
    );
  });
});

describe('validation', () => {
  test.each<[string, Partial<EventFormValues>, RegExp]>([
    ['a start one hour ahead', { startTime: NOW + HOUR_MS }, /in the future/],
    ['a start just past the tolerance', { startTime: NOW + 5 * MINUTE_MS + 1 }, /in the future/],
    ['a start before 1900', { startTime: Date.UTC(1899, 5) }, /1900 or later/],
    ['a duration over 24 hours', { duration: { minutes: '1440', seconds: '1' } }, /0 s to 24 h/],
    ['a fractional duration', { duration: { minutes: '1.5', seconds: '' } }, /whole minutes/],
    ['a negative duration', { duration: { minutes: '', seconds: '-5' } }, /whole minutes/],
    ['a count of 0', { seizureCount: '0' }, /1 to 999/],
    ['an emergency medication without an amount', { emergencyDose: '' }, /Enter an amount/],
    ['an ambiguous amount', { emergencyDose: '1,000' }, /two ways/],
    ['notes of 2,001 characters', { notes: 'a'.repeat(2001) }, /2000 characters/],
  ])('rejects %s', async (_name, changes, expectedMessage) => {
    await expect(validateForm(changes)).rejects.toThrow(expectedMessage);
  });

  test.each<[string, Partial<EventFormValues>]>([
    ['a start 5 minutes ahead', { startTime: NOW + 5 * MINUTE_MS }],
    ['an invalid count that the kind hides', { kind: 'aura', seizureCount: 'x' }],
    ['an invalid amount that the kind hides', { kind: 'other', emergencyDose: 'x' }],
    ['no amount without a medication', { emergencyMedId: null, emergencyDose: '' }],
  ])('accepts %s', async (_name, changes) => {
    await expect(validateForm(changes)).resolves.toMatchObject(changes);
  });
});

describe('applyEventForm', () => {
  test('keeps every field that was not edited', async () => {
    expect({ ...detailedSeizure, notes: 'Edited', updatedAt: undefined }).toEqual(
      await editSeizure({ notes: 'Edited' }),
    );
  });

  test('keeps the seconds when the same minute is picked again', async () => {
    const event = await editSeizure({ startTime: Date.parse('2027-01-10T09:00:00Z') });

    expect(event.startedAt).toBe('2027-01-10T09:00:42.500Z');
  });

  test.each([
    ['', '', null],
    ['', '0', 0],
    ['', '90', 90],
    [' 2 ', '', 120],
    ['1440', '0', 86_400],
  ])('reads "%s" minutes and "%s" seconds as %s', async (minutes, seconds, expectedSec) => {
    expect((await editSeizure({ duration: { minutes, seconds } })).durationSec).toBe(expectedSec);
  });

  test('drops the seizure fields from a side effect', async () => {
    expect(await editSeizure({ kind: 'side_effect', sideEffects: ['nausea'] })).toMatchObject({
      seizureType: null,
      seizureCount: 1,
      deviceSwipe: false,
      emergencyMedId: null,
      emergencyDose: null,
      triggers: [],
      isDuringSleep: null,
      hasInjury: null,
      sideEffects: ['nausea'],
    });
  });

  test('keeps the emergency dose but not the seizure type for an aura', async () => {
    expect(await editSeizure({ kind: 'aura' })).toMatchObject({
      seizureType: null,
      emergencyDose: 1.125,
    });
  });

  test('drops side effects from a seizure', async () => {
    expect((await editSeizure({ sideEffects: ['nausea'] })).sideEffects).toEqual([]);
  });
});

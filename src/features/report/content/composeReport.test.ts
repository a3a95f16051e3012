import { buildCheckIn, buildDoseLog, buildMedication, buildSlot } from '../../../../test/builders';
import { buildSeizure } from '../../../../test/buildPeriod';
import { readTestReportData } from '../../../../test/reportDiary';
import { REPORT_SECTIONS } from '../reportOptions';
import { composeReport } from './composeReport';

const composeContent = async (records, options = {}) =>
  composeReport(await readTestReportData(records, options));

const composeText = async (records, options = {}) =>
  JSON.stringify(await composeContent(records, options));

const buildFullDiary = () => {
  const medication = buildMedication();
  const emergencyMedication = buildMedication({ name: 'Midazolam', category: 'emergency' });
  const slot = buildSlot(medication);
  const laterSlot = buildSlot(medication, {
    seriesId: slot.seriesId,
    startDate: '2027-01-06',
    doseAmount: 150,
  });
  const seizure = buildSeizure('2027-01-05 09:00', {
    seizureType: 'tonic_clonic',
    durationSec: 320,
    deviceSwipe: true,
    hasInjury: true,
    triggers: ['missed dose', 'alcohol'],
    notes: 'In the kitchen',
  });
  const emergencyLog = buildDoseLog(buildSlot(emergencyMedication), '2027-01-05', {
    seriesId: null,
    slotId: null,
    scheduledAt: null,
    eventId: seizure.id,
  });
  return {
    medications: [medication, emergencyMedication],
    schedule_slots: [slot, laterSlot],
    dose_logs: [buildDoseLog(slot, '2027-01-02', { sideEffects: ['nausea'] }), emergencyLog],
    events: [
      seizure,
      buildSeizure('2027-01-03 09:00', { kind: 'aura' }),
      buildSeizure('2027-01-04 09:00', {
        kind: 'side_effect',
        sideEffects: ['rash'],
        notes: 'Itchy',
      }),
    ],
    check_ins: [buildCheckIn('2027-01-05', { tags: ['caffeine'] })],
  };
};

const PATTERNS_BY_SECTION = {
  seizures: [/seizure/i, /tonic/i, /aura/i, /5 min 20 s/, /injury/i, /kitchen/],
  medications: [/lamotrigine/i, /adherence/i, /missed/i, /150 mg/],
  emergency: [/midazolam/i, /emergency/i, /swipe/i],
  sideEffects: [/side effect/i, /nausea/i, /rash/i, /itchy/i],
  triggers: [/trigger/i, /alcohol/i, /caffeine/i],
  timeline: [/timeline/i, /kitchen/],
  notes: [/kitchen/, /itchy/i],
};

describe.each(REPORT_SECTIONS)('section %s', section => {
  const findMatches = text => PATTERNS_BY_SECTION[section].filter(pattern => pattern.test(text));

  test('appears when selected', async () => {
    const text = await composeText(buildFullDiary());

    expect(findMatches(text)).toEqual(PATTERNS_BY_SECTION[section]);
  });

  test('appears nowhere when turned off', async () => {
    const text = await composeText(buildFullDiary(), { sections: { [section]: false } });

    expect(findMatches(text)).toEqual([]);
  });
});

test('draws no change marker without the medication section', async () => {
  const { summary } = await composeContent(buildFullDiary(), { sections: { medications: false } });

  expect(summary).toContainEqual(expect.objectContaining({ kind: 'chart', markers: [] }));
});

test('marks the count, cluster, sleep and injury of a timeline entry', async () => {
  const fields = { seizureCount: 3, isDuringSleep: true, hasInjury: true };

  const { details } = await composeContent({ events: [buildSeizure('2027-01-05 03:00', fields)] });

  expect(details.at(-1)).toMatchObject({
    rows: [{ cells: ['5 Jan', '03:00', '3 seizures', '', 'Cluster · From sleep · Injury'] }],
  });
});

test('marks a cluster that began before the range', async () => {
  const events = [
    buildSeizure('2027-01-04 23:00', { seizureCount: 2 }),
    buildSeizure('2027-01-05 01:00'),
  ];

  const { details } = await composeContent(
    { events },
    { range: { from: '2027-01-05', to: '2027-01-10' } },
  );

  expect(details.at(-1)).toMatchObject({
    rows: [{ cells: ['5 Jan', '01:00', 'Seizure', '', 'Cluster'] }],
  });
});

test('lists a rare urgent side effect on page one', async () => {
  const commonFields = {
    kind: 'side_effect' as const,
    sideEffects: ['nausea', 'headache', 'dizziness'],
  };
  const events = [
    buildSeizure('2027-01-03 09:00', commonFields),
    buildSeizure('2027-01-04 09:00', commonFields),
    buildSeizure('2027-01-05 09:00', { kind: 'side_effect', sideEffects: ['rash'] }),
  ];

  const { summary } = await composeContent({ events });

  expect(JSON.stringify(summary)).toContain('Rash');
});

test('gives no seizure count for a range before the diary began', async () => {
  const text = await composeText({}, { range: { from: '2026-06-01', to: '2026-06-30' } });

  expect(text).toContain('The diary began on 1 January 2027, after this period');
  expect(text).toContain('"value":"–","label":"seizures"');
});

test('gives the amount of an emergency medication in the plan', async () => {
  const medication = buildMedication({ category: 'emergency', strength: 10 });

  expect(await composeText({ medications: [medication] })).toContain('Emergency · 10 mg');
});

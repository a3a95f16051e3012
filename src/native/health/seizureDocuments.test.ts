import { buildCdaDocument, buildFhirCondition } from './seizureDocuments';

const sample = {
  eventId: 'eeeeeeee-0000-4000-8000-000000000004',
  startedAt: Date.parse('2027-03-10T13:00:00Z'),
  durationSec: 102,
  description: 'Tonic-clonic',
};

describe('buildCdaDocument', () => {
  test('records the start and end of a timed seizure', () => {
    expect(buildCdaDocument(sample)).toContain(
      '<low value="20270310130000+0000"/><high value="20270310130142+0000"/>',
    );
  });

  test('omits the end when the duration is unknown', () => {
    expect(buildCdaDocument({ ...sample, durationSec: null })).not.toContain('<high');
  });

  test('escapes markup and replaces control characters in the description', () => {
    const document = buildCdaDocument({ ...sample, description: '<b>\u0000&' });

    expect(document).toContain('<text>&#60;b&#62; &#38;</text>');
  });
});

describe('buildFhirCondition', () => {
  test('records a timed seizure under the event id', () => {
    expect(JSON.parse(buildFhirCondition(sample))).toMatchObject({
      id: sample.eventId,
      code: { coding: [{ system: 'http://snomed.info/sct', code: '91175000' }] },
      onsetDateTime: '2027-03-10T13:00:00.000Z',
      abatementDateTime: '2027-03-10T13:01:42.000Z',
      note: [{ text: 'Tonic-clonic' }],
    });
  });

  test('omits the end when the duration is unknown', () => {
    expect(buildFhirCondition({ ...sample, durationSec: null })).not.toContain('abatement');
  });

  test('omits an empty description', () => {
    expect(buildFhirCondition({ ...sample, description: '' })).not.toContain('"note"');
  });
});

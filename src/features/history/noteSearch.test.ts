import { buildCheckIn, buildEvent } from '../../../test/builders';
import { createTestDevice } from '../../../test/testDevice';
import { createEventEntry } from './historyEntries';
import { readSearchableNotes } from './historyQueries';
import { createSearchableNote, getExcerpt, searchNotes } from './noteSearch';

const searchNote = (notes: string, searchText: string) =>
  searchNotes([createSearchableNote(createEventEntry(buildEvent({ notes })))], searchText);

describe('searchNotes', () => {
  test.each([
    ['At the Station', 'sTATION'],
    ['Началось за ужином', 'НАЧАЛОСЬ'],
    ['ΠΟΝΟΣ στο κεφάλι', 'πονος'],
    ['Auf der Straße', 'strasse'],
    ['In the cafe\u0301', 'café'],
    ['Couldn’t speak', "couldn't"],
    ['Felt\nodd', 'felt odd'],
    ['About 50% better', '50%'],
  ])('finds %j with %j', (note, searchText) => {
    expect(searchNote(note, searchText)).toHaveLength(1);
  });

  test.each(['%', '_', 'a_l', '.*', '['])('treats %j as plain text', searchText => {
    expect(searchNote('A fall', searchText)).toEqual([]);
  });

  test('searches events and check-ins of the whole diary, newest first', async () => {
    const { database } = await createTestDevice({
      events: [
        buildEvent({ startedAt: '2017-03-01T09:00:00.000Z', notes: 'After coffee' }),
        buildEvent({ notes: 'At work' }),
      ],
      check_ins: [buildCheckIn('2024-05-05', { diet: 'Coffee, no lunch' })],
    });

    const entries = searchNotes(await database.read(readSearchableNotes), 'coffee');

    expect(entries.map(entry => entry.date)).toEqual(['2024-05-05', '2017-03-01']);
  });
});

describe('getExcerpt', () => {
  test('keeps a short note whole', () => {
    const note = 'It began at dinner and passed in about a minute';

    expect(getExcerpt(note, 'minute')).toBe(note);
  });

  test('shows a match in the middle of a long note', () => {
    const note = `${'a'.repeat(900)} Station ${'b'.repeat(900)}`;

    expect(getExcerpt(note, 'station')).toMatch(/^…a+ Station b+…$/);
  });

  test('does not split a surrogate pair', () => {
    expect(getExcerpt(`a${'😀'.repeat(200)}`)).toBe(`a${'😀'.repeat(109)}…`);
  });
});

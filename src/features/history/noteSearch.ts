import type { CheckInEntry, EventEntry } from './historyEntries';

const EXCERPT_LEAD_LENGTH = 24;
const EXCERPT_LENGTH = 110;

export type NoteEntry = EventEntry | CheckInEntry;
export type SearchableNote = { entry: NoteEntry; foldedText: string };

const getNoteText = (entry: NoteEntry): string =>
  entry.type === 'event' ? entry.event.notes : entry.checkIn.diet;

const normalizeText = (text: string): string => text.normalize('NFC').replace(/\s+/g, ' ').trim();

/**
 * SQLite's LIKE ignores case for ASCII only, so notes are compared here. Upper case makes "ς" equal
 * "σ" and "ß" equal "ss". A phone's keyboard may type either apostrophe.
 */
const foldText = (text: string): string => normalizeText(text).toUpperCase().replace(/’/g, "'");

export const createSearchableNote = (entry: NoteEntry): SearchableNote => ({
  entry,
  foldedText: foldText(getNoteText(entry)),
});

/** The entries whose note contains `searchText`. Every character of it is literal. */
export const searchNotes = (notes: SearchableNote[], searchText: string): NoteEntry[] => {
  const foldedSearchText = foldText(searchText);
  return notes.filter(note => note.foldedText.includes(foldedSearchText)).map(note => note.entry);
};

/** The part of `note` around the first match of `searchText`, or its start without one. */
export const getExcerpt = (note: string, searchText = ''): string => {
  const foldedNote = foldText(note);
  const matchIndex = Math.max(0, foldedNote.indexOf(foldText(searchText)));
  const characters = [...normalizeText(note)];
  const leadIndex = [...foldedNote.slice(0, matchIndex)].length - EXCERPT_LEAD_LENGTH;
  const startIndex = Math.max(0, Math.min(leadIndex, characters.length - EXCERPT_LENGTH));
  const endIndex = startIndex + EXCERPT_LENGTH;
  return [
    startIndex > 0 ? '…' : '',
    ...characters.slice(startIndex, endIndex),
    endIndex < characters.length ? '…' : '',
  ].join('');
};

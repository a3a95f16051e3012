import { v4, v5 } from 'uuid';

import type { LocalDate } from './records';

export const createRandomId = (): string => v4();

// The derived ids below make two devices that work offline agree on one record.

export const deriveSlotId = (seriesId: string, startDate: LocalDate): string =>
  v5(`slot:${startDate}`, seriesId);

export const deriveEmergencyDoseId = (eventId: string): string => v5('emergency-dose', eventId);

export const deriveCheckInId = (userId: string, date: LocalDate): string =>
  v5(`check-in:${date}`, userId);

export const deriveBookmarkId = (userId: string, articleId: string): string =>
  v5(`bookmark:${articleId}`, userId);

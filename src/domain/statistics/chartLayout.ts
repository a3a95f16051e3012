import type { DoseChange } from '../doseChanges';
import { findWeekPosition, type WeekCount } from './weeks';

/** The share of the chart's width that a numbered marker needs on the narrowest phone. */
const MARKER_WIDTH_FRACTION = 0.09;

export type ChangeMarker = {
  /** The position of each change along the chart, from 0 to 1. The number sits on the first. */
  fractions: number[];
  changes: DoseChange[];
};

/** Changes too close for a number each share one marker. `changes` are oldest first. */
export const listChangeMarkers = (weeks: WeekCount[], changes: DoseChange[]): ChangeMarker[] => {
  const markers: ChangeMarker[] = [];
  for (const change of changes) {
    const position = findWeekPosition(weeks, change.date);
    if (position === null) {
      continue;
    }
    const fraction = position / weeks.length;
    const lastMarker = markers.at(-1);
    if (lastMarker && fraction - lastMarker.fractions[0] < MARKER_WIDTH_FRACTION) {
      lastMarker.fractions.push(fraction);
      lastMarker.changes.push(change);
    } else {
      markers.push({ fractions: [fraction], changes: [change] });
    }
  }
  return markers;
};

export const AXIS_SECTION_COUNT = 2;

/** The smallest round whole step at which the axis reaches `maxCount`. */
export const getAxisStep = (maxCount: number): number => {
  const minStep = Math.max(1, maxCount / AXIS_SECTION_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const increment = Math.max(1, magnitude / 2);
  return Math.ceil(minStep / increment) * increment;
};

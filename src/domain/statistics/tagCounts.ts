import { groupBy, sortBy, sumBy } from '../collections';
import { getTagKey } from '../tags';

export type TagCount = { tag: string; count: number };

/** Adds up the counts of equal tags under their first spelling. Highest first, then by tag. */
export const mergeTagCounts = (tagCounts: TagCount[]): TagCount[] => {
  const groups = [...groupBy(tagCounts, ({ tag }) => getTagKey(tag))];
  const totals = sortBy(groups, ([key]) => key).map(([, group]) => ({
    tag: group[0].tag,
    count: sumBy(group, ({ count }) => count),
  }));
  return sortBy(totals, ({ count }) => -count);
};

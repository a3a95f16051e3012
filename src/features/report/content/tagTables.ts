import { sortBy } from '../../../domain/collections';
import { summarizeSideEffects } from '../../../domain/statistics/sideEffects';
import type { TagCount } from '../../../domain/statistics/tagCounts';
import {
  countNotedTriggers,
  type DayGroup,
  rankTriggers,
} from '../../../domain/statistics/triggers';
import { hasUrgentSideEffect } from '../../../domain/tags';
import { getFirstWeekday } from '../../../shared/localization/formatDates';
import { getTagLabel } from '../../../shared/localization/formatValues';
import type { ReportData } from '../readReportData';
import type { TableBlock, TableRow } from './blocks';
import { isTriggerIncluded, t } from './reportText';

const createCountRow = ({ tag, count }: TagCount): TableRow => ({
  cells: [getTagLabel(tag), String(count)],
});

/** Urgent side effects come first, so that page one lists them however rare they are. */
export const createSideEffectTable = ({ period }: ReportData): TableBlock => {
  const { tagCounts, unnamedCount } = summarizeSideEffects(period, getFirstWeekday());
  const rows = tagCounts.map(tagCount => ({
    ...createCountRow(tagCount),
    isEmphasized: hasUrgentSideEffect([tagCount.tag]),
  }));
  return {
    kind: 'table',
    title: t('sideEffects.title'),
    columns: t('sideEffects.columns', { returnObjects: true }),
    rows: [
      ...sortBy(rows, row => Number(!row.isEmphasized)),
      ...(unnamedCount > 0 ? [{ cells: [t('sideEffects.unnamed'), String(unnamedCount)] }] : []),
    ],
    emptyText: t('empty'),
  };
};

const formatDayGroup = (group: DayGroup): string => t('triggers.days', group);

export const createTriggerTable = (data: ReportData): TableBlock => ({
  kind: 'table',
  title: t('triggers.title'),
  columns: t('triggers.columns', { returnObjects: true }),
  rows: rankTriggers(data.period, data.doses, data.now)
    .filter(({ tag }) => isTriggerIncluded(tag, data))
    .map(({ tag, withTrigger, withoutTrigger }) => ({
      cells: [getTagLabel(tag), formatDayGroup(withTrigger), formatDayGroup(withoutTrigger)],
    })),
  emptyText: t('triggers.empty'),
  footnote: t('triggers.footnote'),
});

export const createNotedTriggerTable = (data: ReportData): TableBlock => ({
  kind: 'table',
  title: t('notedTriggers.title'),
  columns: t('notedTriggers.columns', { returnObjects: true }),
  rows: countNotedTriggers(data.period)
    .filter(({ tag }) => isTriggerIncluded(tag, data))
    .map(createCountRow),
});

import { joinDetails } from '../../../shared/localization/formatValues';
import type { ReportData } from '../readReportData';
import type { ReportSection } from '../reportOptions';
import type { Block, ReportContent, TableBlock } from './blocks';
import { createEmergencyTable } from './emergencyTable';
import { createChangeTable, createPlanTable, createTakenDoseTable } from './medicationTables';
import {
  createChart,
  createFigures,
  createHeader,
  formatFullRange,
  formatPatient,
} from './overview';
import { t } from './reportText';
import {
  createDayPartTable,
  createSeizureDetailTable,
  createSeizureTypeTable,
} from './seizureTables';
import { createNotedTriggerTable, createSideEffectTable, createTriggerTable } from './tagTables';
import { createTimelineTables } from './timeline';

/** The rows that page one shows of an open-ended table. A longer one follows in full. */
const SUMMARY_ROW_COUNT = 3;

const isTruncated = (table: TableBlock): boolean => table.rows.length > SUMMARY_ROW_COUNT;

const truncateTable = (table: TableBlock): TableBlock =>
  isTruncated(table)
    ? {
        ...table,
        rows: table.rows.slice(0, SUMMARY_ROW_COUNT),
        footnote: t('moreRows', { rowCount: table.rows.length - SUMMARY_ROW_COUNT }),
      }
    : table;

export const composeReport = (data: ReportData): ReportContent => {
  const createIfIncluded = <Item extends Block>(
    section: ReportSection,
    ...creators: ((data: ReportData) => Item)[]
  ): Item[] => (data.sections.has(section) ? creators.map(create => create(data)) : []);

  const header = createHeader(data);
  const emergencyTables = createIfIncluded('emergency', createEmergencyTable);
  const tagTables = [
    ...createIfIncluded('sideEffects', createSideEffectTable),
    ...createIfIncluded('triggers', createTriggerTable),
  ];
  const timelineTables = data.sections.has('timeline') ? createTimelineTables(data) : [];
  return {
    title: header.title,
    pageHeader: joinDetails([formatPatient(data), formatFullRange(data)]),
    summary: [
      header,
      createFigures(data),
      ...createIfIncluded<Block>('seizures', createChart, createSeizureTypeTable),
      ...createIfIncluded('medications', createPlanTable),
      ...emergencyTables.map(truncateTable),
      { kind: 'tableGroup', tables: tagTables.map(truncateTable) },
      // The message of an empty timeline needs no page of its own.
      ...timelineTables.filter(table => table.rows.length === 0),
    ],
    details: [
      {
        kind: 'tableGroup',
        tables: createIfIncluded('seizures', createSeizureDetailTable, createDayPartTable),
      },
      ...createIfIncluded('medications', createChangeTable, createTakenDoseTable),
      ...[...emergencyTables, ...tagTables].filter(isTruncated),
      ...createIfIncluded('triggers', createNotedTriggerTable),
      ...timelineTables.filter(table => table.rows.length > 0),
    ],
  };
};

import i18next from 'i18next';

import { groupBy, indexById, sortBy } from '../../../domain/collections';
import { type DoseChange, listMedicationChanges } from '../../../domain/doseChanges';
import type { DoseLog, Medication } from '../../../domain/records';
import { getRegimen } from '../../../domain/regimens';
import { measureAdherence } from '../../../domain/statistics/adherence';
import {
  compareDoseChanges,
  type DoseChangeComparison,
  listPeriodChanges,
} from '../../../domain/statistics/doseChangeComparison';
import type { Frequency } from '../../../domain/statistics/frequency';
import { formatDosage, formatDoseChange } from '../../../shared/localization/formatPlan';
import {
  formatChangePercent,
  formatPercent,
  NO_VALUE,
} from '../../../shared/localization/formatStatistics';
import { formatAmount, joinDetails } from '../../../shared/localization/formatValues';
import type { ReportData } from '../readReportData';
import type { TableBlock, TableRow } from './blocks';
import { formatFrequency, formatReportDate, t } from './reportText';

type LoggedDose = { log: DoseLog; medication: Medication };

/** The taken doses that were neither scheduled nor emergency doses. */
export const listExtraDoses = ({ period, emergencyDoses }: ReportData): LoggedDose[] => {
  const emergencyLogs = new Set(emergencyDoses.map(dose => dose.log));
  const medicationsById = indexById(period.plan.medications);
  return period.doseLogs
    .filter(log => log.seriesId === null && log.status === 'taken' && !emergencyLogs.has(log))
    .flatMap(log => {
      const medication = medicationsById.get(log.medicationId);
      return medication ? [{ log, medication }] : [];
    });
};

const formatLastChange = (change: DoseChange | undefined, data: ReportData): string => {
  if (!change) {
    return NO_VALUE;
  }
  // A schedule also starts when the user enters a medication that they were already taking.
  const isUnconfirmedStart =
    change.kind === 'start' &&
    !listPeriodChanges(data.period).some(
      ({ kind, medication }) => kind === 'start' && medication.id === change.medication.id,
    );
  return t(`plan.changes.${isUnconfirmedStart ? 'none' : change.kind}`, {
    date: formatReportDate(change.date, data),
    dosage: formatDosage(change.before, change.medication),
  });
};

/** No row when the medication had no dose in the period and was not in use on its last date. */
const listPlanRows = (medication: Medication, data: ReportData): TableRow[] => {
  const { plan, range, doseLogs } = data.period;
  const doses = data.doses.filter(dose => dose.medication.id === medication.id);
  const regimen = getRegimen(plan, medication.id, range.to);
  const changes = listMedicationChanges(plan, medication);
  const nextChange = range.to === data.today && changes.find(change => change.date > range.to);
  const isAvailable =
    medication.category !== 'scheduled' &&
    !medication.archived &&
    medication.startDate <= range.to &&
    (medication.endDate === null || medication.endDate >= range.to);
  const takenLogs = doseLogs.filter(
    log => log.medicationId === medication.id && log.status === 'taken',
  );
  const hasDoses = doses.length + takenLogs.length > 0;
  if (!hasDoses && regimen.length === 0 && !isAvailable && !nextChange) {
    return [];
  }

  const { takenCount, skippedCount, missedCount, doseCount, percent } = measureAdherence(doses);
  const unscheduledText = isAvailable
    ? joinDetails([
        i18next.t(`medicationCategories.${medication.category}`),
        medication.strength !== null && formatAmount(medication.strength, medication),
      ])
    : t('plan.notInUse');
  const cells = [
    medication.name,
    regimen.length > 0 ? formatDosage(regimen, medication) : unscheduledText,
    formatLastChange(
      changes.findLast(change => change.date <= range.to),
      data,
    ),
    ...(doseCount === 0
      ? [String(takenLogs.length), NO_VALUE, NO_VALUE]
      : [takenCount, skippedCount, missedCount].map(String)),
    formatPercent(percent),
  ];
  const note = nextChange
    ? t('plan.nextChange', {
        date: formatReportDate(nextChange.date, data),
        change: formatDoseChange(nextChange),
      })
    : undefined;
  return [{ cells, note }];
};

const CATEGORY_ORDER = { scheduled: 0, as_needed: 1, emergency: 2 };

export const createPlanTable = (data: ReportData): TableBlock => {
  const medications = data.period.plan.medications.filter(
    ({ category }) => category !== 'emergency' || data.sections.has('emergency'),
  );
  return {
    kind: 'table',
    title: t('plan.title'),
    columns: t('plan.columns', {
      returnObjects: true,
      date: formatReportDate(data.period.range.to, data),
    }),
    rows: sortBy(
      medications,
      ({ category, name }) => CATEGORY_ORDER[category] + name.toLowerCase(),
    ).flatMap(medication => listPlanRows(medication, data)),
    emptyText: t('plan.empty'),
  };
};

/** Uses the amount on each log, which a later edit of the plan does not change. */
export const createTakenDoseTable = (data: ReportData): TableBlock => {
  const scheduledDoses = data.doses.flatMap(({ status, decidingLog, medication }) =>
    status === 'taken' && decidingLog ? [{ log: decidingLog, medication }] : [],
  );
  const takenDoses = sortBy(
    [...scheduledDoses, ...listExtraDoses(data)],
    ({ log, medication }) => `${medication.name.toLowerCase()} ${log.localDate}`,
  );
  const groups = groupBy(
    takenDoses,
    ({ log }) => `${log.medicationId} ${log.amount} ${log.seriesId === null}`,
  );
  return {
    kind: 'table',
    title: t('taken.title'),
    columns: t('taken.columns', { returnObjects: true }),
    rows: [...groups.values()].map(doses => {
      const [{ log, medication }] = doses;
      return {
        cells: [
          medication.name,
          `${doses.length} × ${formatAmount(log.amount, medication)}`,
          t(log.seriesId === null ? 'taken.unscheduled' : 'taken.scheduled'),
          formatReportDate(log.localDate, data),
          formatReportDate(doses[doses.length - 1].log.localDate, data),
        ],
      };
    }),
  };
};

const listComparisonCells = (comparison: DoseChangeComparison): string[] => {
  const { before, after, coverage, changePercent, otherChanges } = comparison;
  const formatSide = (frequency: Frequency): string => {
    const counts = t('changes.counts', {
      seizureCount: frequency.seizureCount,
      count: frequency.dayCount,
    });
    return coverage === 'insufficient' ? counts : `${formatFrequency(frequency)} (${counts})`;
  };
  const result = joinDetails([
    changePercent !== null && formatChangePercent(changePercent),
    coverage !== 'full' && t(`changes.${coverage}`),
    otherChanges.length > 0 && t('changes.overlap'),
  ]);
  return [formatSide(before), formatSide(after), result || NO_VALUE];
};

export const createChangeTable = (data: ReportData): TableBlock => {
  const hasSeizures = data.sections.has('seizures');
  return {
    kind: 'table',
    title: t('changes.title'),
    columns: [
      ...t('changes.columns', { returnObjects: true }),
      ...(hasSeizures ? t('changes.seizureColumns', { returnObjects: true }) : []),
    ],
    rows: compareDoseChanges(data.period).map(comparison => ({
      cells: [
        formatReportDate(comparison.change.date, data),
        formatDoseChange(comparison.change),
        ...(hasSeizures ? listComparisonCells(comparison) : []),
      ],
    })),
    footnote: hasSeizures ? t('changes.footnote') : undefined,
  };
};

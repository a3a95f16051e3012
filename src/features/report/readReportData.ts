import { addDays, getRangeEndingOn, isInRange } from '../../domain/dates';
import type { Dose } from '../../domain/doses';
import type { LocalDate } from '../../domain/records';
import { type Cluster, findClusters } from '../../domain/statistics/clusters';
import { type EmergencyDose, listEmergencyDoses } from '../../domain/statistics/emergencyDoses';
import { listPeriodDoses, type Period } from '../../domain/statistics/period';
import { getEventDate } from '../../domain/timezones';
import type { Reader } from '../../shared/database/accountDatabase';
import { readEvents } from '../../shared/database/diaryQueries';
import { readPeriod } from '../../shared/database/statisticsQueries';
import type { ClockReading } from '../../shared/services/useNow';
import { getIncludedSections, type ReportOptions, type ReportSection } from './reportOptions';

/** The dates on each side of the range from which a cluster can reach into it. */
const CLUSTER_MARGIN_DAY_COUNT = 2;

export type ReportData = {
  sections: ReadonlySet<ReportSection>;
  now: number;
  today: LocalDate;
  period: Period;
  doses: Dose[];
  emergencyDoses: EmergencyDose[];
  /** The clusters that have a seizure in the period. */
  clusters: Cluster[];
};

export const readReportData = async (
  reader: Reader,
  { range, sections }: ReportOptions,
  { now, today }: ClockReading,
): Promise<ReportData> => {
  const period = await readPeriod(reader, range);
  const readMarginEvents = (lastDate: LocalDate): ReturnType<typeof readEvents> =>
    readEvents(reader, getRangeEndingOn(lastDate, CLUSTER_MARGIN_DAY_COUNT));
  const clusters = findClusters([
    ...(await readMarginEvents(addDays(range.from, -1))),
    ...period.events,
    ...(await readMarginEvents(addDays(range.to, CLUSTER_MARGIN_DAY_COUNT))),
  ]);
  return {
    sections: getIncludedSections(sections),
    now,
    today,
    period,
    doses: listPeriodDoses(period, now),
    emergencyDoses: listEmergencyDoses(period),
    clusters: clusters.filter(({ events }) =>
      events.some(event => isInRange(getEventDate(event), range)),
    ),
  };
};

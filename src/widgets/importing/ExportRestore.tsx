import { useTranslation } from 'react-i18next';

import { sumBy } from '../../domain/collections';
import { toTime } from '../../domain/dates';
import { SYNCED_TABLES } from '../../domain/records';
import { getLocalDate } from '../../domain/timezones';
import type { DiaryExport } from '../../features/importing/diaryExport/parseDiaryExport';
import { planRestore, type RestorePlan } from '../../features/importing/diaryExport/planRestore';
import { restoreExport } from '../../features/importing/diaryExport/restoreExport';
import { useDatabaseAction, useDatabaseQuery } from '../../shared/database/databaseHooks';
import { formatDate } from '../../shared/localization/formatDates';
import { formatList } from '../../shared/localization/formatValues';
import { useServices } from '../../shared/services/servicesContext';
import { Button } from '../../shared/ui/Button';
import { Notice } from '../../shared/ui/Notice';
import { QueryView } from '../../shared/ui/QueryView';
import { Screen } from '../../shared/ui/Screen';
import { CountList } from './CountList';

const countRecords = ({ records }: RestorePlan): number =>
  sumBy(SYNCED_TABLES, table => records[table].length);

const Preview = ({ plan, date }: { plan: RestorePlan; date: string }) => {
  const { t } = useTranslation('importing');
  const { records, archivedNames } = plan;
  const counts: [string, number][] = [
    [t('preview.medications'), records.medications.length],
    [t('preview.doses'), records.dose_logs.length],
    [t('preview.events'), records.events.length],
    [t('preview.checkIns'), records.check_ins.length],
  ];
  const otherCount = countRecords(plan) - sumBy(counts, ([, count]) => count);

  return (
    <>
      <CountList
        detail={t('preview.exportedOn', { date })}
        isEmpty={countRecords(plan) === 0}
        counts={[...counts, [t('preview.otherRecords'), otherCount]]}
      />
      {records.medications.some(medication => !medication.archived) && (
        <Notice
          tone="warning"
          icon="pill"
          title={t('preview.checkPlanTitle')}
          message={t('preview.checkPlan', { date })}
        />
      )}
      {archivedNames.length > 0 && (
        <Notice
          tone="accent"
          icon="archive"
          message={t('preview.archived', { names: formatList(archivedNames) })}
        />
      )}
    </>
  );
};

type ExportRestoreProps = { diaryExport: DiaryExport; onRestore: () => void; onCancel: () => void };

export const ExportRestore = ({ diaryExport, onRestore, onCancel }: ExportRestoreProps) => {
  const { t } = useTranslation('importing');
  const { clock } = useServices();
  const restoring = useDatabaseAction(restoreExport);
  const planQuery = useDatabaseQuery({
    key: ['restorePlan'],
    tables: SYNCED_TABLES,
    read: reader => planRestore(reader, diaryExport),
  });
  const date = formatDate(
    getLocalDate(toTime(diaryExport.exportedAt), clock.getTimezone()),
    'medium',
  );

  return (
    <Screen
      title={t('title')}
      footer={
        planQuery.data && countRecords(planQuery.data) > 0 ? (
          <Button
            label={t('preview.restore')}
            isBusy={restoring.isPending}
            onPress={() => restoring.mutate(diaryExport, { onSuccess: onRestore })}
          />
        ) : (
          <Button variant="tint" label={t('preview.chooseAnother')} onPress={onCancel} />
        )
      }
    >
      <QueryView query={planQuery}>{plan => <Preview plan={plan} date={date} />}</QueryView>
    </Screen>
  );
};

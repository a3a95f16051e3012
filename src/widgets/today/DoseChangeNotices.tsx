import { useTranslation } from 'react-i18next';

import type { DoseChange } from '../../domain/doseChanges';
import type { Plan } from '../../domain/records';
import { getExactRegimen } from '../../domain/regimens';
import { listChangesOfDay } from '../../features/medications/medicationSummary';
import { usePlan } from '../../features/medications/planQueries';
import { formatRegimen } from '../../shared/localization/formatPlan';
import { useToday } from '../../shared/services/useNow';
import { Notice } from '../../shared/ui/Notice';

const ChangeNotice = ({ plan, change }: { plan: Plan; change: DoseChange }) => {
  const { t } = useTranslation('medications');
  const { medication, kind, date, before } = change;
  const regimen = getExactRegimen(plan, medication.id, date);
  return (
    <Notice
      tone="accent"
      icon="calendar-days"
      title={t(`notices.${kind}`, { name: medication.name })}
      message={[
        regimen.length > 0 &&
          t('notices.todayRegimen', { regimen: formatRegimen(regimen, medication) }),
        before.length > 0 &&
          t('notices.previousRegimen', { regimen: formatRegimen(before, medication) }),
      ]
        .filter(Boolean)
        .join('\n')}
    />
  );
};

export const DoseChangeNotices = () => {
  const today = useToday();
  const plan = usePlan().data;
  return plan
    ? listChangesOfDay(plan, today).map(change => (
        <ChangeNotice key={change.medication.id} plan={plan} change={change} />
      ))
    : null;
};

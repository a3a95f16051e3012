import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { DoseChange } from '../../domain/doseChanges';
import type { Medication, Plan } from '../../domain/records';
import { getExactRegimen } from '../../domain/regimens';
import { isExpiryNear, isSupplyLow, listSupplies } from '../../domain/supply';
import {
  formatExpiry,
  formatInlineDate,
  formatSupply,
} from '../../features/medications/formatSchedule';
import { hasEnded, listChangesOfDay } from '../../features/medications/medicationSummary';
import { useOverviewRecords } from '../../features/medications/planQueries';
import { useSetting } from '../../shared/database/databaseHooks';
import { IS_RESTORING } from '../../shared/database/sharedSettings';
import { formatRegimen } from '../../shared/localization/formatPlan';
import { joinDetails } from '../../shared/localization/formatValues';
import { useNow } from '../../shared/services/useNow';
import { Badge } from '../../shared/ui/Badge';
import { ListCard } from '../../shared/ui/Card';
import type { IconName } from '../../shared/ui/icons';
import { ListRow } from '../../shared/ui/ListRow';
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

type SupplyRowProps = { medication: Medication; icon: IconName; title: string; subtitle: string };

const SupplyRow = ({ medication, icon, ...text }: SupplyRowProps) => {
  const navigation = useNavigation();
  return (
    <ListRow
      {...text}
      leading={<Badge tone="warning" icon={icon} />}
      onPress={() =>
        navigation.navigate('MedicationEdit', { medicationId: medication.id, showsSupply: true })
      }
    />
  );
};

export const PlanNotices = () => {
  const { t } = useTranslation('medications');
  const { now, today } = useNow();
  const records = useOverviewRecords().data;
  const isRestoring = useSetting(IS_RESTORING);
  if (!records || isRestoring !== false) {
    return null;
  }
  const { plan } = records;

  const supplyRows = listSupplies(records, now, today)
    .filter(supply => isSupplyLow(supply) && !hasEnded(supply.medication, today))
    .map(supply => (
      <SupplyRow
        key={`supply:${supply.medication.id}`}
        medication={supply.medication}
        icon="package"
        title={t('notices.refill', { name: supply.medication.name })}
        subtitle={joinDetails([
          formatSupply(supply),
          Boolean(supply.daysLeft) &&
            supply.runOutDate &&
            t('notices.runsOut', { date: formatInlineDate(supply.runOutDate, today) }),
        ])}
      />
    ));
  const expiryRows = plan.medications.flatMap(medication =>
    medication.category === 'emergency' &&
    medication.expiryDate &&
    isExpiryNear(medication, today) ? (
      <SupplyRow
        key={`expiry:${medication.id}`}
        medication={medication}
        icon="triangle-alert"
        title={t('notices.replace', { name: medication.name })}
        subtitle={formatExpiry(medication.expiryDate, today)}
      />
    ) : (
      []
    ),
  );
  const rows = [...expiryRows, ...supplyRows];

  return (
    <>
      {listChangesOfDay(plan, today).map(change => (
        <ChangeNotice key={change.medication.id} plan={plan} change={change} />
      ))}
      {rows.length > 0 && <ListCard>{rows}</ListCard>}
    </>
  );
};

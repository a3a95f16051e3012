import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Medication } from '../../domain/records';
import { isExpiryNear, isSupplyLow, listSupplies } from '../../domain/supply';
import {
  formatExpiry,
  formatInlineDate,
  formatSupply,
} from '../../features/medications/formatSchedule';
import { hasEnded } from '../../features/medications/medicationSummary';
import { useOverviewRecords } from '../../features/medications/planQueries';
import { useSetting } from '../../shared/database/databaseHooks';
import { IS_RESTORING } from '../../shared/database/sharedSettings';
import { joinDetails } from '../../shared/localization/formatValues';
import { useNow } from '../../shared/services/useNow';
import { Badge } from '../../shared/ui/Badge';
import { ListCard } from '../../shared/ui/Card';
import type { IconName } from '../../shared/ui/icons';
import { ListRow } from '../../shared/ui/ListRow';
import { useIsBadgeVisible } from '../medications/useIsBadgeVisible';

type SupplyRowProps = { medication: Medication; icon: IconName; title: string; subtitle: string };

const SupplyRow = ({ medication, icon, ...text }: SupplyRowProps) => {
  const navigation = useNavigation();
  const isBadgeVisible = useIsBadgeVisible();
  return (
    <ListRow
      {...text}
      leading={isBadgeVisible && <Badge tone="warning" icon={icon} />}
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
  const expiryRows = records.plan.medications.flatMap(medication =>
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

  return rows.length === 0 ? null : <ListCard>{rows}</ListCard>;
};

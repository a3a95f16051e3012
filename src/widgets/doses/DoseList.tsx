import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Dose } from '../../domain/doses';
import type { Medication } from '../../domain/records';
import { splitDoseSections } from '../../domain/todayDoses';
import { usePinnedDoseKeys } from '../../features/doses/usePinnedDoseKeys';
import type { ClockReading } from '../../shared/services/useNow';
import { Badge } from '../../shared/ui/Badge';
import { ListCard } from '../../shared/ui/Card';
import { ListRow } from '../../shared/ui/ListRow';
import { ActiveDose } from './ActiveDose';
import { DoseRow } from './DoseRow';
import { FinishedDoseGroup } from './FinishedDoseGroup';
import { UnscheduledDoseRow } from './UnscheduledDoseRow';

type DoseListProps = { doses: Dose[]; medications: Medication[]; clock: ClockReading };

export const DoseList = ({ doses, medications, clock }: DoseListProps) => {
  const { t } = useTranslation('doses');
  const navigation = useNavigation();
  const pinnedKeys = usePinnedDoseKeys(doses, clock.now);
  const { active, flagged, finished } = splitDoseSections(doses, pinnedKeys, clock);
  const unscheduledMedications = medications.filter(({ category }) => category !== 'scheduled');

  const openDose = ({ seriesId, localDate }: Dose): void =>
    navigation.navigate('ScheduledDose', { seriesId, localDate });

  return (
    <ListCard>
      {doses.length === 0 && (
        <ListRow
          title={t('today.noDoses')}
          leading={<Badge tone="accent" icon="calendar-days" />}
        />
      )}
      {flagged.map(dose => (
        <DoseRow key={dose.key} dose={dose} clock={clock} onPress={() => openDose(dose)} />
      ))}
      {active.map(dose => (
        <ActiveDose key={dose.key} dose={dose} clock={clock} onOpenDetails={() => openDose(dose)} />
      ))}
      {finished.map(group => (
        <FinishedDoseGroup
          key={group.partOfDay}
          group={group}
          clock={clock}
          onOpenDose={openDose}
        />
      ))}
      {unscheduledMedications.length > 0 && (
        <UnscheduledDoseRow medications={unscheduledMedications} />
      )}
    </ListCard>
  );
};

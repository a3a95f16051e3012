import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { toTime } from '../../domain/dates';
import type { DiaryEvent, Draft } from '../../domain/records';
import type { EventFormValues } from '../../features/events/eventForm';
import { useEventTreatment } from '../../features/events/eventQueries';
import { formatTime } from '../../shared/localization/formatDates';
import { formatAmount, joinDetails } from '../../shared/localization/formatValues';
import { ListCard } from '../../shared/ui/Card';
import { ListRow } from '../../shared/ui/ListRow';
import { QueryView } from '../../shared/ui/QueryView';
import { EmergencyDoseField } from './EmergencyDoseField';
import { FormSwitchRow } from './FormSwitchRow';

type TreatmentCardProps = { control: Control<EventFormValues>; event: Draft<DiaryEvent> };

export const TreatmentCard = memo(({ control, event }: TreatmentCardProps) => {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const treatment = useEventTreatment(event);

  return (
    <ListCard>
      <FormSwitchRow control={control} name="deviceSwipe" title={t('form.deviceSwipe')} />
      <QueryView query={treatment}>
        {({ medications }) => <EmergencyDoseField control={control} medications={medications} />}
      </QueryView>
      {treatment.data?.furtherDoses.map(({ log, medication }) => (
        <ListRow
          key={log.id}
          title={t('emergency.furtherDose', {
            time: formatTime(toTime(log.actedAt), log.timezone),
          })}
          subtitle={joinDetails([medication.name, formatAmount(log.amount, medication)])}
          onPress={() =>
            navigation.navigate('UnscheduledDose', { medicationId: medication.id, logId: log.id })
          }
        />
      ))}
    </ListCard>
  );
});

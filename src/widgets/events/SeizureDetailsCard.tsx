import { memo, useState } from 'react';
import { type Control, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { DiaryEvent, Draft } from '../../domain/records';
import type { EventFormValues } from '../../features/events/eventForm';
import { SPACING } from '../../shared/theme/metrics';
import { ListCard } from '../../shared/ui/Card';
import { FormTextField } from '../../shared/ui/fields/FormTextField';
import { ListRow } from '../../shared/ui/ListRow';
import { FormSwitchRow } from './FormSwitchRow';

type SeizureDetailsCardProps = { control: Control<EventFormValues>; event: Draft<DiaryEvent> };

/** The optional seizure fields, collapsed unless the event already uses one. */
export const SeizureDetailsCard = memo(({ control, event }: SeizureDetailsCardProps) => {
  const { t } = useTranslation('events');
  const { errors } = useFormState({ control, name: 'seizureCount' });
  const [isOpen, setIsOpen] = useState(
    Boolean(event.seizureCount > 1 || event.isDuringSleep || event.hasInjury),
  );
  const isExpanded = isOpen || errors.seizureCount !== undefined;

  return (
    <ListCard>
      <ListRow
        title={t('form.moreDetails')}
        subtitle={t('form.moreDetailsHint')}
        isExpanded={isExpanded}
        endIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
        onPress={() => setIsOpen(!isExpanded)}
      />
      {isExpanded && (
        <FormTextField
          control={control}
          name="seizureCount"
          label={t('form.seizureCount')}
          hint={t('form.seizureCountHint')}
          inputMode="numeric"
          selectTextOnFocus
          onFocus={() => setIsOpen(true)}
          style={styles.count}
        />
      )}
      {isExpanded && (
        <FormSwitchRow control={control} name="isDuringSleep" title={t('form.duringSleep')} />
      )}
      {isExpanded && <FormSwitchRow control={control} name="hasInjury" title={t('form.injury')} />}
    </ListCard>
  );
});

const styles = StyleSheet.create({
  count: { paddingVertical: SPACING.md },
});

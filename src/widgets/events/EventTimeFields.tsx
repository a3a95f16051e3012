import { memo } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { EventFormValues } from '../../features/events/eventForm';
import { useNow } from '../../shared/services/useNow';
import { DateTimeField } from '../../shared/ui/fields/DateTimeFields';
import { FormDurationField } from '../../shared/ui/fields/FormDurationField';
import { useFontScale } from '../../shared/ui/useFontScale';
import { WrapRow } from '../../shared/ui/WrapRow';

/** Gives the minutes and the seconds a full touch target each, at the default text size. */
const DURATION_WIDTH = 152;

type EventTimeFieldsProps = { control: Control<EventFormValues>; timezone: string };

/** The start and the duration, in one row while they fit. */
export const EventTimeFields = memo(({ control, timezone }: EventTimeFieldsProps) => {
  const { t } = useTranslation('events');
  const fontScale = useFontScale();
  const phoneTimezone = useNow().timezone;
  const { field, fieldState } = useController({ control, name: 'startTime' });

  return (
    <WrapRow style={styles.row}>
      <DateTimeField
        label={t('form.started')}
        hint={
          timezone === phoneTimezone
            ? undefined
            : t('form.otherTimezone', { timezone: timezone.replaceAll('_', ' ') })
        }
        error={fieldState.error?.message}
        timezone={timezone}
        value={field.value}
        onChange={field.onChange}
        style={styles.field}
      />
      <FormDurationField
        control={control}
        name="duration"
        label={t('form.duration')}
        style={[styles.field, { flexBasis: DURATION_WIDTH * fontScale }]}
      />
    </WrapRow>
  );
});

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  field: { flexGrow: 1 },
});

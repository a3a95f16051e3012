import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { object } from 'yup';

import { LIMITS } from '../../domain/limits';
import type { SeizureTimer } from '../../features/seizureTimer/seizureTimer';
import {
  createDurationSchema,
  readDuration,
  writeDuration,
} from '../../shared/forms/durationSchema';
import { formatDateTime } from '../../shared/localization/formatDates';
import { formatDuration } from '../../shared/localization/formatValues';
import { useToday } from '../../shared/services/useNow';
import { SPACING } from '../../shared/theme/metrics';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { FormDurationField } from '../../shared/ui/fields/FormDurationField';
import { Sheet } from '../../shared/ui/Sheet';

const durationSchema = object({
  duration: createDurationSchema({ minSec: 0, maxSec: LIMITS.durationSec }),
});

type DurationSheetProps = {
  timer: SeizureTimer;
  /** The timer's reading when the user stopped it. */
  elapsedSec: number;
  onSubmit: (durationSec: number | null) => void;
  onClose: () => void;
};

/** Asks for the real duration of a seizure whose timer was left running. */
export const DurationSheet = ({ timer, elapsedSec, onSubmit, onClose }: DurationSheetProps) => {
  const { t } = useTranslation(['timer', 'events']);
  const today = useToday();
  const { control, handleSubmit } = useForm({
    defaultValues: { duration: writeDuration(null) },
    resolver: yupResolver(durationSchema),
  });

  return (
    <Sheet isOpen title={t('leftRunning.title')} onClose={onClose}>
      <AppText color="textSecondary">
        {t('leftRunning.message', { time: formatDateTime(timer.startTime, timer.timezone, today) })}
      </AppText>
      <FormDurationField control={control} name="duration" label={t('events:form.duration')} />
      <View style={styles.buttons}>
        <Button
          label={t('leftRunning.save')}
          onPress={handleSubmit(({ duration }) => onSubmit(readDuration(duration)))}
        />
        {elapsedSec >= 0 && elapsedSec <= LIMITS.durationSec && (
          <Button
            variant="secondary"
            label={t('leftRunning.useElapsed', { duration: formatDuration(elapsedSec) })}
            onPress={() => onSubmit(elapsedSec)}
          />
        )}
        <Button variant="plain" label={t('leftRunning.unknown')} onPress={() => onSubmit(null)} />
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  buttons: { gap: SPACING.sm },
});

import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { writeAmount } from '../../domain/amounts';
import type { LocalDate } from '../../domain/records';
import type { CheckInFormValues } from '../../features/checkIns/checkInForm';
import { Card } from '../../shared/ui/Card';
import { FormTextField } from '../../shared/ui/fields/FormTextField';
import { ScaleField } from '../../shared/ui/fields/ScaleField';
import { TagField } from '../../shared/ui/fields/TagField';
import { SleepSuggestion } from '../devices/SleepSuggestion';

type CheckInFieldsProps = {
  control: Control<CheckInFormValues>;
  date: LocalDate;
  tagSuggestions: string[];
};

export const CheckInFields = ({ control, date, tagSuggestions }: CheckInFieldsProps) => {
  const { t } = useTranslation('checkIns');
  const { field: mood } = useController({ control, name: 'mood' });
  const { field: stress } = useController({ control, name: 'stress' });
  const { field: sleepHours } = useController({ control, name: 'sleepHours' });
  const { field: sleepQuality } = useController({ control, name: 'sleepQuality' });
  const { field: tags } = useController({ control, name: 'tags' });

  return (
    <>
      <Card>
        <ScaleField label={t('form.mood')} value={mood.value} onChange={mood.onChange} />
        <ScaleField
          label={t('form.stress')}
          hint={t('form.stressHint')}
          getValueLabel={value => t(`stressLevels.${value}`)}
          value={stress.value}
          onChange={stress.onChange}
        />
      </Card>
      <Card>
        <FormTextField
          control={control}
          name="sleepHours"
          label={t('form.sleepHours')}
          hint={t('form.sleepHoursHint')}
          icon="moon"
          suffix={t('form.sleepHoursUnit')}
          inputMode="decimal"
        />
        <SleepSuggestion date={date} onAccept={hours => sleepHours.onChange(writeAmount(hours))} />
        <ScaleField
          label={t('form.sleepQuality')}
          hint={t('form.sleepQualityHint')}
          getValueLabel={value => t(`sleepQualities.${value}`)}
          value={sleepQuality.value}
          onChange={sleepQuality.onChange}
        />
      </Card>
      <Card>
        <TagField
          label={t('form.tags')}
          suggestions={tagSuggestions}
          value={tags.value}
          onChange={tags.onChange}
        />
        <FormTextField
          multiline
          control={control}
          name="diet"
          label={t('form.diet')}
          placeholder={t('form.dietPlaceholder')}
        />
      </Card>
    </>
  );
};

import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getRangeEndingOn } from '../../domain/dates';
import { PRESET_DAY_COUNTS, type ReportValues } from '../../features/report/reportForm';
import { formatDateRange } from '../../shared/localization/formatStatistics';
import { useToday } from '../../shared/services/useNow';
import { Card } from '../../shared/ui/Card';
import { Chip } from '../../shared/ui/Chip';
import { DateField } from '../../shared/ui/fields/DateTimeFields';
import { Section } from '../../shared/ui/Section';
import { useFontScale } from '../../shared/ui/useFontScale';
import { WrapRow } from '../../shared/ui/WrapRow';

const MIN_FIELD_WIDTH = 160;

type RangeFieldsProps = { control: Control<ReportValues> };
type RangeDateFieldProps = RangeFieldsProps & { name: 'from' | 'to' };

const RangeDateField = ({ control, name }: RangeDateFieldProps) => {
  const { t } = useTranslation('report');
  const fontScale = useFontScale();
  const { field, fieldState } = useController({ control, name, rules: { deps: ['from', 'to'] } });
  return (
    <DateField
      label={t(`form.${name}`)}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      style={[styles.field, { flexBasis: MIN_FIELD_WIDTH * fontScale }]}
    />
  );
};

export const RangeFields = ({ control }: RangeFieldsProps) => {
  const { t } = useTranslation('report');
  const today = useToday();
  const { field } = useController({ control, name: 'dayCount' });
  const presetRange = field.value === null ? null : getRangeEndingOn(today, field.value);

  return (
    <Section
      title={t('form.range')}
      detail={presetRange ? formatDateRange(presetRange, today) : undefined}
    >
      <Card>
        <WrapRow role="radiogroup" aria-label={t('form.range')}>
          {[...PRESET_DAY_COUNTS, null].map(dayCount => (
            <Chip
              key={dayCount ?? 'custom'}
              role="radio"
              label={dayCount === null ? t('form.custom') : t('form.preset', { dayCount })}
              isSelected={dayCount === field.value}
              onPress={() => field.onChange(dayCount)}
            />
          ))}
        </WrapRow>
        {presetRange === null && (
          <WrapRow>
            <RangeDateField control={control} name="from" />
            <RangeDateField control={control} name="to" />
          </WrapRow>
        )}
      </Card>
    </Section>
  );
};

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexShrink: 1, alignSelf: 'flex-start' },
});

import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SEIZURE_TYPES, type SeizureType } from '../../domain/records';
import type { EventFormValues } from '../../features/events/eventForm';
import { getSeizureTypeLabel } from '../../shared/localization/formatValues';
import { MIN_TOUCH_SIZE } from '../../shared/theme/metrics';
import { AppText } from '../../shared/ui/AppText';
import { Chip } from '../../shared/ui/Chip';
import { Field, useFieldBoxStyle } from '../../shared/ui/fields/Field';
import { NativeSelect } from '../../shared/ui/fields/NativeSelect';
import { Icon } from '../../shared/ui/Icon';
import type { Option } from '../../shared/ui/Option';
import { WrapRow } from '../../shared/ui/WrapRow';

const NO_TYPE = 'none';

type SeizureTypeFieldProps = { control: Control<EventFormValues>; recentTypes: SeizureType[] };

export const SeizureTypeField = ({ control, recentTypes }: SeizureTypeFieldProps) => {
  const { t } = useTranslation('events');
  const boxStyle = useFieldBoxStyle(false);
  const { value, onChange } = useController({ control, name: 'seizureType' }).field;
  const chipTypes = value && !recentTypes.includes(value) ? [...recentTypes, value] : recentTypes;
  const options: Option<SeizureType | typeof NO_TYPE>[] = [
    { value: NO_TYPE, label: getSeizureTypeLabel(null) },
    ...SEIZURE_TYPES.map(type => ({
      value: type,
      label: t('form.typeOption', {
        type: getSeizureTypeLabel(type),
        summary: t(`seizureTypes.${type}.summary`),
      }),
    })),
  ];

  return (
    <Field
      label={t('form.seizureType')}
      hint={value ? t(`seizureTypes.${value}.description`) : undefined}
    >
      <WrapRow>
        {chipTypes.map(type => (
          <Chip
            key={type}
            label={getSeizureTypeLabel(type)}
            isSelected={type === value}
            onPress={() => onChange(type === value ? null : type)}
          />
        ))}
        <NativeSelect
          label={t('form.seizureType')}
          options={options}
          value={value ?? NO_TYPE}
          onChange={type => onChange(type === NO_TYPE ? null : type)}
        >
          <View style={[boxStyle, styles.selectChip]}>
            <AppText variant="control" color="accent">
              {t(chipTypes.length > 0 ? 'form.allTypes' : 'form.chooseType')}
            </AppText>
            <Icon name="chevron-down" size={16} color="accent" />
          </View>
        </NativeSelect>
      </WrapRow>
    </Field>
  );
};

const styles = StyleSheet.create({
  selectChip: { minHeight: MIN_TOUCH_SIZE, gap: 6 },
});

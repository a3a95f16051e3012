import { useNavigation } from '@react-navigation/native';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { MedicationValues } from '../../features/medications/medicationForm';
import { findUrlError } from '../../features/medications/medicationSchema';
import { Button } from '../../shared/ui/Button';
import { FormTextField } from '../../shared/ui/fields/FormTextField';

export const LinkFields = () => {
  const { t } = useTranslation('medications');
  const navigation = useNavigation();
  const { control, watch, getValues } = useFormContext<MedicationValues>();
  const url = watch('articleUrl').trim();

  return (
    <>
      <FormTextField
        control={control}
        name="articleUrl"
        label={t('form.url')}
        hint={t('form.urlHint')}
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {url !== '' && findUrlError(url) === null && (
        <Button
          variant="tint"
          icon="external-link"
          label={t('form.openLink')}
          onPress={() =>
            navigation.navigate('WebPage', {
              url,
              title: getValues('name') || t('form.linkSection'),
            })
          }
        />
      )}
    </>
  );
};

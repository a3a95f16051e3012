import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { publishDeviceLabel } from '../../features/auth/deviceSessions';
import { DEVICE_LABEL_SCHEMA } from '../../features/profile/profileForms';
import { useDatabase, useWriteSetting } from '../../shared/database/databaseHooks';
import { DEVICE_LABEL } from '../../shared/database/sharedSettings';
import { useServices } from '../../shared/services/servicesContext';
import { Button } from '../../shared/ui/Button';
import { FormTextField } from '../../shared/ui/fields/FormTextField';

type DeviceLabelFormProps = { initialLabel: string; onSaved: () => void };

export const DeviceLabelForm = ({ initialLabel, onSaved }: DeviceLabelFormProps) => {
  const { t } = useTranslation(['profile', 'common']);
  const services = useServices();
  const { userId } = useDatabase();
  const labelSetting = useWriteSetting(DEVICE_LABEL);
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(DEVICE_LABEL_SCHEMA),
    defaultValues: { label: initialLabel },
  });
  const submitForm = handleSubmit(({ label }) =>
    labelSetting.mutate(label, {
      onSuccess: () => {
        onSaved();
        publishDeviceLabel(services, userId, label);
      },
    }),
  );

  return (
    <>
      <FormTextField
        control={control}
        name="label"
        label={t('deviceLabel.field')}
        hint={t('deviceLabel.hint')}
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
      <Button
        label={t('common:actions.save')}
        isBusy={labelSetting.isPending}
        onPress={submitForm}
      />
    </>
  );
};

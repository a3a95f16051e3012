import { yupResolver } from '@hookform/resolvers/yup';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FEEDBACK_SCHEMA, queueFeedback } from '../../features/profile/feedback';
import { useDatabaseAction } from '../../shared/database/databaseHooks';
import { useDiscardGuard } from '../../shared/forms/useDiscardGuard';
import { useServices } from '../../shared/services/servicesContext';
import { FormTextField } from '../../shared/ui/fields/FormTextField';
import { ScaleField } from '../../shared/ui/fields/ScaleField';
import { RequestForm } from '../auth/RequestForm';

type FeedbackFormProps = { onQueued: (feedbackId: string) => void };

export const FeedbackForm = ({ onQueued }: FeedbackFormProps) => {
  const { t } = useTranslation('profile', { keyPrefix: 'feedback' });
  const { deviceInfo } = useServices();
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(FEEDBACK_SCHEMA),
    defaultValues: { message: '', rating: null },
  });
  useDiscardGuard(formState.isDirty);
  const queue = useDatabaseAction(queueFeedback);
  const submitForm = handleSubmit(values =>
    queue.mutate({ ...values, appVersion: deviceInfo.getAppVersion() }, { onSuccess: onQueued }),
  );

  return (
    <RequestForm
      title={t('title')}
      introduction={{ icon: 'message-square', title: t('heading'), message: t('introduction') }}
      submitLabel={t('send')}
      onSubmit={submitForm}
      isBusy={queue.isPending}
    >
      <FormTextField
        multiline
        control={control}
        name="message"
        label={t('message')}
        placeholder={t('messagePlaceholder')}
        hint={t('messageHint')}
      />
      <Controller
        control={control}
        name="rating"
        render={({ field }) => (
          <ScaleField label={t('rating')} value={field.value} onChange={field.onChange} />
        )}
      />
    </RequestForm>
  );
};

import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '../../domain/records';
import { EMPTY_ANSWERS, saveCheckIn } from '../../features/checkIns/checkInActions';
import {
  type CheckInFormValues,
  createCheckInSchema,
  getChangedAnswers,
  getCheckInFormValues,
  hasAnswer,
} from '../../features/checkIns/checkInForm';
import type { CheckInToEdit } from '../../features/checkIns/checkInQueries';
import { useDatabaseAction } from '../../shared/database/databaseHooks';
import { useDiscardGuard } from '../../shared/forms/useDiscardGuard';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { FieldError } from '../../shared/ui/fields/Field';
import { Inset, Screen } from '../../shared/ui/Screen';
import { useToast } from '../../shared/ui/ToastProvider';
import { CheckInDateField } from './CheckInDateField';
import { CheckInFields } from './CheckInFields';
import { DeleteCheckInButton } from './DeleteCheckInButton';

type CheckInFormProps = CheckInToEdit & {
  date: LocalDate;
  onChangeDate: (date: LocalDate) => void;
};

export const CheckInForm = ({ date, checkIn, tagSuggestions, onChangeDate }: CheckInFormProps) => {
  const { t } = useTranslation(['checkIns', 'common']);
  const showToast = useToast();
  const initialAnswers = checkIn ?? EMPTY_ANSWERS;
  const { control, handleSubmit, setError, formState } = useForm<CheckInFormValues>({
    defaultValues: getCheckInFormValues(initialAnswers),
    resolver: yupResolver(createCheckInSchema()),
  });
  const closeForm = useDiscardGuard(formState.isDirty);
  const saving = useDatabaseAction(saveCheckIn);
  const { root: formError, ...fieldErrors } = formState.errors;
  const hasFieldErrors = Object.keys(fieldErrors).length > 0;

  const submitForm = handleSubmit(values => {
    if (!hasAnswer(values)) {
      setError('root', { message: t('form.isEmpty') });
      return;
    }
    saving.mutate(
      { date, ...getChangedAnswers(initialAnswers, values) },
      {
        onSuccess: () => {
          closeForm();
          showToast({ message: t('saved') });
        },
      },
    );
  });

  return (
    <Screen
      kind="modal"
      title={t('title')}
      footer={
        <>
          <FieldError message={hasFieldErrors ? t('form.hasErrors') : formError?.message} />
          <Button
            label={t('common:actions.save')}
            isBusy={saving.isPending || saving.isSuccess}
            onPress={submitForm}
          />
        </>
      }
    >
      <Card>
        <CheckInDateField date={date} hasChanges={formState.isDirty} onChange={onChangeDate} />
      </Card>
      <CheckInFields control={control} date={date} tagSuggestions={tagSuggestions} />
      {checkIn && (
        <Inset>
          <DeleteCheckInButton date={date} onDeleted={closeForm} />
        </Inset>
      )}
    </Screen>
  );
};

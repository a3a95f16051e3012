import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { DiaryEvent, Draft } from '../../domain/records';
import { deleteEvent, restoreEvent, saveEvent } from '../../features/events/eventActions';
import {
  applyEventForm,
  createEventSchema,
  type EventFormValues,
  getEventFormValues,
} from '../../features/events/eventForm';
import { useDatabaseAction } from '../../shared/database/databaseHooks';
import { useDiscardGuard } from '../../shared/forms/useDiscardGuard';
import { getEventTitle } from '../../shared/localization/formatValues';
import { useServices } from '../../shared/services/servicesContext';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { FieldError } from '../../shared/ui/fields/Field';
import { Inset, Screen } from '../../shared/ui/Screen';
import { useToast } from '../../shared/ui/ToastProvider';
import { EventFields } from './EventFields';

type EventFormProps = { event: Draft<DiaryEvent>; isNew: boolean };

export const EventForm = ({ event, isNew }: EventFormProps) => {
  const { t } = useTranslation(['events', 'common']);
  const { clock } = useServices();
  const showToast = useToast();
  const { control, handleSubmit, formState } = useForm<EventFormValues>({
    mode: 'onChange',
    defaultValues: getEventFormValues(event),
    resolver: yupResolver(createEventSchema(clock)),
  });
  const closeForm = useDiscardGuard(formState.isDirty);
  const saving = useDatabaseAction(saveEvent);
  const deletion = useDatabaseAction(deleteEvent);
  const restoration = useDatabaseAction(restoreEvent);
  const hasErrors = formState.isSubmitted && Object.keys(formState.errors).length > 0;

  const submitForm = handleSubmit(values => {
    const editedEvent = applyEventForm(event, values);
    saving.mutate(
      { initialEvent: event, editedEvent },
      {
        onSuccess: () => {
          closeForm();
          showToast({
            message: isNew ? t('logged', { title: getEventTitle(editedEvent) }) : t('changesSaved'),
          });
        },
      },
    );
  });

  const deleteWithUndo = (): void =>
    deletion.mutate(event.id, {
      onSuccess: records => {
        closeForm();
        showToast({
          message: t('deleted', { count: records.doseLogs.length }),
          action: { label: t('common:actions.undo'), onPress: () => restoration.mutate(records) },
        });
      },
    });

  return (
    <Screen
      kind="modal"
      title={t(isNew ? 'newTitle' : 'editTitle')}
      footer={
        <>
          <FieldError message={hasErrors ? t('form.hasErrors') : undefined} />
          <Button
            label={t('common:actions.save')}
            isBusy={saving.isPending || saving.isSuccess}
            onPress={isNew || formState.isDirty ? submitForm : closeForm}
          />
        </>
      }
    >
      <EventFields control={control} event={event} />
      {!isNew && (
        <Inset>
          <AppText variant="caption" isCentered>
            {event.source === 'phone' && event.deviceLabel
              ? t('sources.namedPhone', { deviceLabel: event.deviceLabel })
              : t(`sources.${event.source}`)}
          </AppText>
          <Button
            variant="danger"
            icon="trash"
            label={t('delete')}
            isBusy={deletion.isPending || deletion.isSuccess}
            onPress={deleteWithUndo}
          />
        </Inset>
      )}
    </Screen>
  );
};

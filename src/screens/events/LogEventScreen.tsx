import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { EventKind, LocalDate } from '../../domain/records';
import { createNewEvent } from '../../features/events/eventForm';
import { useEventToEdit } from '../../features/events/eventQueries';
import type { AppScreenProps } from '../../shared/navigation/routes';
import { useServices } from '../../shared/services/servicesContext';
import { Button } from '../../shared/ui/Button';
import { EmptyState } from '../../shared/ui/EmptyState';
import { QueryView } from '../../shared/ui/QueryView';
import { Screen } from '../../shared/ui/Screen';
import { EventForm } from '../../widgets/events/EventForm';

type NewEventProps = { kind?: EventKind; date?: LocalDate };

const NewEvent = (defaults: NewEventProps) => {
  const { clock } = useServices();
  const [event] = useState(() => createNewEvent(clock, defaults));
  return <EventForm isNew event={event} />;
};

const ExistingEvent = ({ eventId }: { eventId: string }) => {
  const { t } = useTranslation(['events', 'common']);
  const navigation = useNavigation();
  const query = useEventToEdit(eventId);

  if (query.data) {
    return <EventForm isNew={false} event={query.data} />;
  }
  return (
    <Screen kind="modal" title={t('editTitle')}>
      <QueryView query={query}>
        {() => (
          <EmptyState icon="search" message={t('notFound')}>
            <Button variant="tint" label={t('common:actions.back')} onPress={navigation.goBack} />
          </EmptyState>
        )}
      </QueryView>
    </Screen>
  );
};

export const LogEventScreen = ({ route: { params } }: AppScreenProps<'LogEvent'>) =>
  params?.eventId ? (
    <ExistingEvent key={params.eventId} eventId={params.eventId} />
  ) : (
    <NewEvent kind={params?.kind} date={params?.date} />
  );

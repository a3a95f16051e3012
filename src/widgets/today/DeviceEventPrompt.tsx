import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { toTime } from '../../domain/dates';
import {
  dismissIncompleteEvents,
  useEventsToComplete,
} from '../../features/deviceBridge/incompleteEvents';
import { useDatabaseAction } from '../../shared/database/databaseHooks';
import { formatDateTime } from '../../shared/localization/formatDates';
import { formatDuration, joinDetails } from '../../shared/localization/formatValues';
import { useToday } from '../../shared/services/useNow';
import { Button } from '../../shared/ui/Button';
import { Notice } from '../../shared/ui/Notice';

/** Offers the newest widget or watch seizure that has no details. The others follow in turn. */
export const DeviceEventPrompt = () => {
  const { t } = useTranslation('devices', { keyPrefix: 'prompt' });
  const navigation = useNavigation();
  const today = useToday();
  const events = useEventsToComplete(today).data ?? [];
  const dismissal = useDatabaseAction(dismissIncompleteEvents);

  if (events.length === 0) {
    return null;
  }
  const [event, ...earlierEvents] = events;
  const isFromWatch = event.source === 'watch';
  return (
    <Notice
      tone="seizure"
      icon={isFromWatch ? 'watch' : 'smartphone'}
      title={t(isFromWatch ? 'watchTitle' : 'widgetTitle')}
      message={joinDetails([
        formatDateTime(toTime(event.startedAt), event.timezone, today),
        event.durationSec !== null && formatDuration(event.durationSec),
        earlierEvents.length > 0 && t('earlierCount', { count: earlierEvents.length }),
      ])}
      onDismiss={() => dismissal.mutate()}
    >
      <Button
        variant="onGradient"
        size="small"
        icon="pencil"
        label={t('addDetails')}
        onPress={() => navigation.navigate('LogEvent', { eventId: event.id })}
      />
    </Notice>
  );
};

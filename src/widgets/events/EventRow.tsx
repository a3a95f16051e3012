import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { toTime } from '../../domain/dates';
import type { DiaryEvent, EventKind, LocalDate } from '../../domain/records';
import { formatDateTime, formatTime } from '../../shared/localization/formatDates';
import {
  formatDuration,
  getEventTitle,
  getTagLabel,
  joinDetails,
} from '../../shared/localization/formatValues';
import type { Tone } from '../../shared/theme/colors';
import { SPACING } from '../../shared/theme/metrics';
import { Badge } from '../../shared/ui/Badge';
import type { IconName } from '../../shared/ui/icons';
import { ListRow } from '../../shared/ui/ListRow';
import { StatusPill } from '../../shared/ui/StatusPill';
import { WrapRow } from '../../shared/ui/WrapRow';

const EVENT_KIND_APPEARANCE: Record<EventKind, { tone: Tone; icon: IconName }> = {
  seizure: { tone: 'seizure', icon: 'activity' },
  aura: { tone: 'accent', icon: 'waves' },
  side_effect: { tone: 'warning', icon: 'pill' },
  other: { tone: 'neutral', icon: 'pencil' },
};

type EventRowProps = {
  event: DiaryEvent;
  /** Adds the event's date, relative to this one. Omit it under a heading that names the date. */
  today?: LocalDate;
  isClustered?: boolean;
  /** Shown below the details. */
  children?: ReactNode;
};

/** A row that opens the event for editing. */
export const EventRow = ({ event, today, isClustered = false, children }: EventRowProps) => {
  const { t } = useTranslation(['events', 'common']);
  const navigation = useNavigation();
  const startTime = toTime(event.startedAt);
  const hasEmergencyDose = event.emergencyMedId !== null;

  return (
    <ListRow
      leading={<Badge {...EVENT_KIND_APPEARANCE[event.kind]} />}
      title={getEventTitle(event)}
      subtitle={joinDetails([
        today
          ? formatDateTime(startTime, event.timezone, today)
          : formatTime(startTime, event.timezone),
        event.durationSec !== null && formatDuration(event.durationSec),
        event.sideEffects.map(getTagLabel).join(', '),
        event.isDuringSleep && t('row.duringSleep'),
        event.source !== 'phone' && t(`common:eventSources.${event.source}`),
      ])}
      onPress={() => navigation.navigate('LogEvent', { eventId: event.id })}
    >
      {(hasEmergencyDose || event.hasInjury || isClustered) && (
        <WrapRow style={styles.pills}>
          {hasEmergencyDose && (
            <StatusPill tone="warning" icon="syringe" label={t('row.emergencyDose')} />
          )}
          {event.hasInjury && <StatusPill tone="error" label={t('row.injury')} />}
          {isClustered && <StatusPill tone="seizure" icon="layers" label={t('row.cluster')} />}
        </WrapRow>
      )}
      {children}
    </ListRow>
  );
};

const styles = StyleSheet.create({
  pills: { gap: SPACING.xs, marginTop: SPACING.xs },
});

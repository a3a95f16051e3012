import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useEventSummary } from '../../features/events/eventQueries';
import { useSetting } from '../../shared/database/databaseHooks';
import { IS_RESTORING } from '../../shared/database/sharedSettings';
import { useToday } from '../../shared/services/useNow';
import { Button } from '../../shared/ui/Button';
import { Card, ListCard } from '../../shared/ui/Card';
import { EmptyState } from '../../shared/ui/EmptyState';
import { QueryView } from '../../shared/ui/QueryView';
import { Section } from '../../shared/ui/Section';
import { EventRow } from '../events/EventRow';

const NoEvents = () => {
  const { t } = useTranslation('today');
  const navigation = useNavigation();
  const isRestoring = useSetting(IS_RESTORING);
  return (
    <Card>
      <EmptyState
        icon="activity"
        tone="seizure"
        message={t(isRestoring ? 'recent.restoring' : 'recent.empty')}
      >
        <Button
          variant="tint"
          label={t('recent.logEvent')}
          onPress={() => navigation.navigate('LogEvent')}
        />
      </EmptyState>
    </Card>
  );
};

export const RecentEvents = () => {
  const { t } = useTranslation('today');
  const today = useToday();
  const query = useEventSummary();

  return (
    <Section title={t('recent.title')}>
      <QueryView query={query}>
        {({ recentEvents }) =>
          recentEvents.length === 0 ? (
            <NoEvents />
          ) : (
            <ListCard>
              {recentEvents.map(event => (
                <EventRow key={event.id} event={event} today={today} />
              ))}
            </ListCard>
          )
        }
      </QueryView>
    </Section>
  );
};

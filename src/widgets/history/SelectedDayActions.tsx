import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EVENT_KINDS } from '../../domain/records';
import type { HistoryDay } from '../../features/history/historyDays';
import type { HistoryFilter } from '../../features/history/historyFilters';
import { SPACING } from '../../shared/theme/metrics';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { WrapRow } from '../../shared/ui/WrapRow';

type SelectedDayActionsProps = { day: HistoryDay; filter: HistoryFilter; hasCheckIn: boolean };

export const SelectedDayActions = ({ day, filter, hasCheckIn }: SelectedDayActionsProps) => {
  const { t } = useTranslation('history');
  const navigation = useNavigation();
  const { date } = day;
  const kind = EVENT_KINDS.find(eventKind => eventKind === filter);

  return (
    <View style={styles.container}>
      {day.entries.length === 0 && (
        <AppText color="textSecondary" style={styles.message}>
          {t(filter === 'all' ? 'day.empty' : 'day.emptyFiltered')}
        </AppText>
      )}
      <WrapRow>
        <Button
          variant="tint"
          size="small"
          icon="plus"
          label={t('day.addEvent')}
          onPress={() => navigation.navigate('LogEvent', { date, kind })}
        />
        {!hasCheckIn && (
          <Button
            variant="tint"
            size="small"
            icon="plus"
            label={t('day.addCheckIn')}
            onPress={() => navigation.navigate('CheckIn', { date })}
          />
        )}
      </WrapRow>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  message: { paddingHorizontal: SPACING.xs },
});

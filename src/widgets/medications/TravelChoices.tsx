import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listNextDoses, type NextDoses } from '../../domain/planEdits/nextDoses';
import { switchTimezone } from '../../domain/planEdits/travel';
import { formatNextDoses } from '../../features/medications/formatNextDoses';
import { formatZoneName } from '../../features/medications/formatSchedule';
import { switchToPhoneTimezone } from '../../features/medications/planActions';
import type { PlanRecords } from '../../features/medications/planQueries';
import { useGapConfirmation } from '../../features/medications/useGapConfirmation';
import { useDatabaseAction } from '../../shared/database/databaseHooks';
import { useNow } from '../../shared/services/useNow';
import { SPACING } from '../../shared/theme/metrics';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { Notice } from '../../shared/ui/Notice';
import { useToast } from '../../shared/ui/ToastProvider';

type ChoiceProps = { title: string; label: string; nextDoses: NextDoses[]; onPress: () => void };

const Choice = ({ title, label, nextDoses, onPress }: ChoiceProps) => {
  const clock = useNow();
  return (
    <Card style={styles.choice}>
      <AppText variant="strong" role="heading">
        {title}
      </AppText>
      {formatNextDoses(nextDoses, clock).map(({ names, doses, omissions }) => (
        <View key={names}>
          <AppText variant="control">{names}</AppText>
          <AppText variant="caption">{doses}</AppText>
          {omissions ? (
            <AppText variant="label" color="warning">
              {omissions}
            </AppText>
          ) : null}
        </View>
      ))}
      <Button variant="tint" label={label} onPress={onPress} />
    </Card>
  );
};

type TravelChoicesProps = { records: PlanRecords; homeTimezone: string; onKeep: () => void };

export const TravelChoices = ({ records, homeTimezone, onKeep }: TravelChoicesProps) => {
  const { t } = useTranslation('medications');
  const { now, timezone } = useNow();
  const showToast = useToast();
  const confirmGaps = useGapConfirmation(records);
  const context = { now, timezone, logs: records.logs };
  const zones = { local: formatZoneName(timezone), home: formatZoneName(homeTimezone) };
  const switchZone = useDatabaseAction(async (database, clock) => {
    await switchToPhoneTimezone(database, clock);
    showToast({ message: t('travel.switched', zones) });
  });

  const confirmSwitch = async (): Promise<void> => {
    if (await confirmGaps((plan, editContext) => switchTimezone(plan, timezone, editContext))) {
      switchZone.mutate();
    }
  };

  return (
    <Notice
      tone="accent"
      icon="plane"
      title={t('travel.title')}
      message={t('travel.message', zones)}
    >
      <Choice
        title={t('travel.switchTitle')}
        label={t('travel.switch', zones)}
        nextDoses={listNextDoses(switchTimezone(records.plan, timezone, context), context)}
        onPress={confirmSwitch}
      />
      <Choice
        title={t('travel.keepTitle')}
        label={t('travel.keep', zones)}
        nextDoses={listNextDoses(records.plan, context)}
        onPress={onKeep}
      />
      <AppText variant="caption">{t('travel.advice')}</AppText>
    </Notice>
  );
};

const styles = StyleSheet.create({
  choice: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Insights } from '../../domain/statistics/insights';
import type { DayGroup } from '../../domain/statistics/triggers';
import { describeTriggers, getSeizureDayShare } from '../../features/insights/summaries';
import { getTagLabel } from '../../shared/localization/formatValues';
import type { ColorName } from '../../shared/theme/colors';
import { SPACING } from '../../shared/theme/metrics';
import { AppText } from '../../shared/ui/AppText';
import { Divider } from '../../shared/ui/Card';
import { ProgressBar } from '../../shared/ui/ProgressBar';
import { useFontScale } from '../../shared/ui/useFontScale';
import { WrapRow } from '../../shared/ui/WrapRow';
import { ExpandableList } from './ExpandableList';
import { InsightCard } from './InsightCard';
import { ValueRow } from './ValueRow';

const COLLAPSED_TRIGGER_COUNT = 3;
const LABEL_WIDTH = 52;
const VALUE_WIDTH = 104;

type DayGroupRowProps = { label: string; group: DayGroup; color: ColorName };

const DayGroupRow = ({ label, group, color }: DayGroupRowProps) => {
  const { t } = useTranslation('insights');
  const fontScale = useFontScale();
  return (
    <WrapRow style={styles.groupRow}>
      <View style={{ minWidth: LABEL_WIDTH * fontScale }}>
        <AppText variant="caption">{label}</AppText>
      </View>
      <View style={styles.bar}>
        <ProgressBar fraction={getSeizureDayShare(group)} color={color} />
      </View>
      <View style={[styles.value, { minWidth: VALUE_WIDTH * fontScale }]}>
        <AppText variant="caption">
          {t('triggers.days', { seizureDayCount: group.seizureDayCount, count: group.dayCount })}
        </AppText>
      </View>
    </WrapRow>
  );
};

type TriggersCardProps = { insights: Insights };

export const TriggersCard = ({
  insights: { triggers, notedTriggers, trend },
}: TriggersCardProps) => {
  const { t } = useTranslation('insights');

  return (
    <InsightCard
      title={t('triggers.title')}
      summary={describeTriggers(triggers, trend.current.seizureCount)}
    >
      {triggers.length > 0 && (
        <>
          <AppText variant="label">{t('triggers.subtitle')}</AppText>
          <ExpandableList title={t('triggers.title')} collapsedCount={COLLAPSED_TRIGGER_COUNT}>
            {triggers.map(({ tag, withTrigger, withoutTrigger }) => (
              <View key={tag} accessible style={styles.trigger}>
                <AppText variant="strong">{getTagLabel(tag)}</AppText>
                <DayGroupRow label={t('triggers.with')} group={withTrigger} color="seizure" />
                <DayGroupRow label={t('triggers.without')} group={withoutTrigger} color="outline" />
              </View>
            ))}
          </ExpandableList>
          <AppText variant="caption">{t('triggers.method')}</AppText>
        </>
      )}
      {notedTriggers.length > 0 && (
        <>
          <Divider />
          <View>
            <AppText variant="strong" role="heading">
              {t('triggers.notedTitle')}
            </AppText>
            <AppText variant="caption">{t('triggers.notedSubtitle')}</AppText>
          </View>
          <ExpandableList title={t('triggers.notedTitle')} collapsedCount={COLLAPSED_TRIGGER_COUNT}>
            {notedTriggers.map(({ tag, count }) => (
              <ValueRow key={tag} label={getTagLabel(tag)} value={t('times', { count })} />
            ))}
          </ExpandableList>
        </>
      )}
    </InsightCard>
  );
};

const styles = StyleSheet.create({
  trigger: { gap: SPACING.xs },
  groupRow: { rowGap: 0 },
  bar: { flexGrow: 1, flexBasis: 64 },
  value: { marginLeft: 'auto', alignItems: 'flex-end' },
});

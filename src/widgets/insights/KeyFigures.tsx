import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { Insights } from '../../domain/statistics/insights';
import type { LastSeizure } from '../../features/insights/readInsights';
import { formatNearDate } from '../../shared/localization/formatDates';
import { formatPercent, NO_VALUE } from '../../shared/localization/formatStatistics';
import { formatDuration } from '../../shared/localization/formatValues';
import { SPACING } from '../../shared/theme/metrics';
import { useTheme } from '../../shared/theme/ThemeProvider';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { useFontScale } from '../../shared/ui/useFontScale';

const RING_SIZE = 44;
const RING_WIDTH = 6;
const RING_RADIUS = (RING_SIZE - RING_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const MIN_TILE_WIDTH = 150;

const PercentRing = ({ percent }: { percent: number | null }) => {
  const { colors } = useTheme();
  const circle = {
    cx: RING_SIZE / 2,
    cy: RING_SIZE / 2,
    r: RING_RADIUS,
    fill: 'none',
    strokeWidth: RING_WIDTH,
  };
  return (
    <View style={styles.ring}>
      <Svg width={RING_SIZE} height={RING_SIZE}>
        <Circle {...circle} stroke={colors.track} />
        <Circle
          {...circle}
          stroke={colors.success}
          strokeDasharray={[(RING_LENGTH * (percent ?? 0)) / 100, RING_LENGTH]}
        />
      </Svg>
    </View>
  );
};

type TileProps = { label: string; value: string; leading?: ReactNode };

const Tile = ({ label, value, leading }: TileProps) => {
  const { t } = useTranslation('insights');
  const fontScale = useFontScale();
  return (
    <View
      accessible
      role="group"
      aria-label={t('figures.label', {
        label,
        value: value === NO_VALUE ? t('figures.noValue') : value,
      })}
      style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
    >
      <Card style={styles.card}>
        {leading}
        <View style={styles.text}>
          <AppText variant="title" style={styles.value}>
            {value}
          </AppText>
          <AppText variant="caption">{label}</AppText>
        </View>
      </Card>
    </View>
  );
};

type KeyFiguresProps = { insights: Insights; lastSeizure: LastSeizure | null };

export const KeyFigures = ({
  insights: { adherence, durations, range },
  lastSeizure,
}: KeyFiguresProps) => {
  const { t } = useTranslation(['insights', 'common']);

  const getLastSeizureTile = (): TileProps => {
    if (lastSeizure === null) {
      return { label: t('figures.noSeizure'), value: NO_VALUE };
    }
    return lastSeizure.elapsedDayCount === 0
      ? { label: t('figures.lastSeizure'), value: t('common:dates.today') }
      : {
          label: t('figures.sinceLastSeizure', {
            date: formatNearDate(lastSeizure.date, range.to),
          }),
          value: t('days', { count: lastSeizure.elapsedDayCount }),
        };
  };

  return (
    <View style={styles.tiles}>
      <Tile
        label={t('figures.adherence')}
        value={formatPercent(adherence.percent)}
        leading={<PercentRing percent={adherence.percent} />}
      />
      <Tile
        label={t('figures.averageDuration')}
        value={durations ? formatDuration(durations.meanSec) : NO_VALUE}
      />
      <Tile {...getLastSeizureTile()} />
      <Tile
        label={t('figures.longestDuration')}
        value={durations ? formatDuration(durations.longestSec) : NO_VALUE}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  tile: { flexGrow: 1, flexShrink: 1 },
  card: { flexGrow: 1, flexDirection: 'row', gap: SPACING.sm, paddingRight: SPACING.sm },
  text: { flex: 1 },
  value: { fontSize: 22, lineHeight: 28 },
  // The stroke then starts at the top.
  ring: { alignSelf: 'center', transform: [{ rotate: '-90deg' }] },
});

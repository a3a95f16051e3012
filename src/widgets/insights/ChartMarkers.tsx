import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import type { LocalDate } from '../../domain/records';
import type { ChangeMarker } from '../../domain/statistics/chartLayout';
import { formatDatedChange } from '../../features/insights/summaries';
import { type Tone, TONE_COLORS } from '../../shared/theme/colors';
import { SPACING } from '../../shared/theme/metrics';
import { useTheme } from '../../shared/theme/ThemeProvider';
import { AppText } from '../../shared/ui/AppText';

export const MARKER_SIZE = 18;

const MarkerNumber = ({ index }: { index: number }) => {
  const { colors } = useTheme();
  return (
    <View style={[styles.number, { backgroundColor: colors.accent }]}>
      <AppText color="onAccent" maxFontSizeMultiplier={1} style={styles.numberText}>
        {index + 1}
      </AppText>
    </View>
  );
};

type ChangeLinesProps = { markers: ChangeMarker[]; width: number; height: number };

/** Overlays a plot of `width` by `height`. The numbers sit above it. */
export const ChangeLines = ({ markers, width, height }: ChangeLinesProps) => {
  const { colors } = useTheme();
  const positions = new Set(
    markers.flatMap(marker => marker.fractions.map(fraction => fraction * width)),
  );
  return (
    <View style={styles.overlay}>
      <Svg width={width} height={height}>
        {[...positions].map(x => (
          <Line
            key={x}
            x1={x}
            x2={x}
            y1={0}
            y2={height}
            stroke={colors.accent}
            strokeWidth={1.5}
            strokeDasharray="3 3"
          />
        ))}
      </Svg>
      {markers.map(({ fractions: [fraction] }, index) => (
        <View key={fraction} style={[styles.pin, { left: fraction * width - MARKER_SIZE / 2 }]}>
          <MarkerNumber index={index} />
        </View>
      ))}
    </View>
  );
};

const LegendItem = ({ symbol, lines }: { symbol: ReactNode; lines: string[] }) => (
  <View style={styles.legendItem}>
    <View aria-hidden style={styles.symbol}>
      {symbol}
    </View>
    <AppText variant="caption">{lines.join('\n')}</AppText>
  </View>
);

type ChartLegendProps = {
  markers: ChangeMarker[];
  today: LocalDate;
  /** Null when the chart shows no bar for a partial week. */
  partialWeekTone: Tone | null;
};

export const ChartLegend = ({ markers, today, partialWeekTone }: ChartLegendProps) => {
  const { t } = useTranslation('insights');
  const { colors } = useTheme();
  const toneColors = partialWeekTone && TONE_COLORS[partialWeekTone];

  return (
    <View style={styles.legend}>
      {markers.map(({ fractions, changes }, index) => (
        <LegendItem
          key={fractions[0]}
          symbol={<MarkerNumber index={index} />}
          lines={changes.map(change => formatDatedChange(change, today))}
        />
      ))}
      {toneColors && (
        <LegendItem
          symbol={
            <View
              style={[
                styles.swatch,
                {
                  backgroundColor: colors[toneColors.background],
                  borderColor: colors[toneColors.foreground],
                },
              ]}
            />
          }
          lines={[t('chart.partialWeek')]}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
  pin: { position: 'absolute', top: -MARKER_SIZE },
  number: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: MARKER_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  numberText: { fontSize: 11, lineHeight: 14, fontWeight: '700' },
  legend: { gap: SPACING.xs },
  legendItem: { flexDirection: 'row', gap: SPACING.sm },
  symbol: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  swatch: { width: 12, height: 14, borderRadius: 3, borderWidth: 1.5 },
});

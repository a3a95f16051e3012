import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import type { LocalDate } from '../../domain/records';
import {
  AXIS_SECTION_COUNT,
  type ChangeMarker,
  getAxisStep,
} from '../../domain/statistics/chartLayout';
import type { WeekCount } from '../../domain/statistics/weeks';
import { describeWeeks } from '../../features/insights/summaries';
import { formatNearDate } from '../../shared/localization/formatDates';
import { type Tone, TONE_COLORS } from '../../shared/theme/colors';
import { SPACING } from '../../shared/theme/metrics';
import { useTheme } from '../../shared/theme/ThemeProvider';
import { AppText } from '../../shared/ui/AppText';
import { ChangeLines, ChartLegend, MARKER_SIZE } from './ChartMarkers';

const AXIS_FONT_SIZE = 12;
const MAX_BAR_WIDTH = 36;
const BAR_WIDTH_FRACTION = 0.68;
/** The space above the top rule, and half the height of a count label. */
const TOP_PADDING = 10;

// The chart has a text alternative, so its axes keep their size under large text.
const AxisText = ({ text }: { text: string }) => (
  <AppText variant="caption" maxFontSizeMultiplier={1} style={styles.axisText}>
    {text}
  </AppText>
);

type WeeklyChartProps = {
  title: string;
  /** At least one. */
  weeks: WeekCount[];
  today: LocalDate;
  tone: Tone;
  height: number;
  markers?: ChangeMarker[];
};

export const WeeklyChart = ({
  title,
  weeks,
  today,
  tone,
  height,
  markers = [],
}: WeeklyChartProps) => {
  const { colors } = useTheme();
  const [plotWidth, setPlotWidth] = useState(0);
  const barColor = colors[TONE_COLORS[tone].foreground];
  const partialBarStyle = {
    frontColor: colors[TONE_COLORS[tone].background],
    barBorderWidth: 1.5,
    barBorderColor: barColor,
  };
  const step = getAxisStep(Math.max(...weeks.map(week => week.count)));
  const maxValue = step * AXIS_SECTION_COUNT;
  const axisCounts = [maxValue, step, 0];
  const weekWidth = plotWidth / weeks.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, weekWidth * BAR_WIDTH_FRACTION);
  const spacing = weekWidth - barWidth;
  const middleWeek = weeks[Math.floor(weeks.length / 2)];

  return (
    <View style={styles.chart}>
      <View accessible role="img" aria-label={describeWeeks(title, weeks, today)}>
        <View aria-hidden style={[styles.axes, markers.length > 0 && styles.markerSpace]}>
          <View style={[styles.countAxis, { height: height + 2 * TOP_PADDING }]}>
            {axisCounts.map(count => (
              <View key={count} style={styles.countLabel}>
                <AxisText text={String(count)} />
              </View>
            ))}
          </View>
          <View
            style={styles.plot}
            onLayout={event => setPlotWidth(event.nativeEvent.layout.width)}
          >
            {axisCounts.map(count => (
              <View
                key={count}
                style={[
                  styles.rule,
                  {
                    top: TOP_PADDING + height * (1 - count / maxValue),
                    backgroundColor: colors.track,
                  },
                ]}
              />
            ))}
            <View
              style={[
                styles.bars,
                { height: height + TOP_PADDING + SPACING.xs, marginLeft: spacing / 2 },
              ]}
            >
              {plotWidth > 0 && (
                <BarChart
                  data={weeks.map(({ count, isPartial }) => ({
                    value: count,
                    ...(isPartial && count > 0 && partialBarStyle),
                  }))}
                  width={plotWidth}
                  height={height}
                  maxValue={maxValue}
                  noOfSections={AXIS_SECTION_COUNT}
                  barWidth={barWidth}
                  spacing={spacing}
                  // The margin insets the bars, since `initialSpacing` can be applied twice.
                  initialSpacing={0}
                  endSpacing={0}
                  barBorderRadius={Math.min(6, barWidth / 3)}
                  frontColor={barColor}
                  yAxisThickness={0}
                  yAxisLabelWidth={0}
                  yAxisExtraHeight={TOP_PADDING}
                  hideAxesAndRules
                  // Without this the bars sit in a pressable, which takes the keyboard focus.
                  pointerConfig={{}}
                  disableScroll
                />
              )}
            </View>
            <ChangeLines markers={markers} width={plotWidth} height={height + TOP_PADDING} />
            <View style={styles.dateAxis}>
              <View style={styles.firstDate}>
                <AxisText text={formatNearDate(weeks[0].range.from, today)} />
              </View>
              {weeks.length > 2 && <AxisText text={formatNearDate(middleWeek.range.from, today)} />}
              <View style={styles.lastDate}>
                <AxisText text={formatNearDate(today, today)} />
              </View>
            </View>
          </View>
        </View>
      </View>
      <ChartLegend
        markers={markers}
        today={today}
        partialWeekTone={weeks.some(week => week.isPartial && week.count > 0) ? tone : null}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  chart: { gap: SPACING.sm },
  axes: { flexDirection: 'row', gap: SPACING.sm },
  markerSpace: { paddingTop: MARKER_SIZE },
  countAxis: { justifyContent: 'space-between' },
  countLabel: { alignItems: 'flex-end', justifyContent: 'center', height: 2 * TOP_PADDING },
  plot: { flex: 1 },
  rule: { position: 'absolute', left: 0, right: 0, height: 1 },
  bars: { overflow: 'hidden', pointerEvents: 'none' },
  dateAxis: { flexDirection: 'row' },
  firstDate: { flex: 1 },
  lastDate: { flex: 1, alignItems: 'flex-end' },
  axisText: { fontSize: AXIS_FONT_SIZE },
});

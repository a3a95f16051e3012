import { AXIS_SECTION_COUNT, getAxisStep } from '../../../domain/statistics/chartLayout';
import type { ChartBlock } from '../content/blocks';
import {
  type Band,
  createRoundedPath,
  createRule,
  createSpacer,
  moveShapes,
  type Shape,
  stackBands,
  TEXT_STYLES,
} from './shapes';
import { type Frame, layOutHeading } from './text';

const AXIS_WIDTH = 24;
const PLOT_HEIGHT = 64;
const BAR_WIDTH_FRACTION = 0.68;
const MAX_BAR_WIDTH = 44;
const MAX_DATE_LABEL_COUNT = 7;
const LABEL_GAP = 4;
const { caption, marker: markerStyle } = TEXT_STYLES;

const getPitch = ({ bars }: ChartBlock, frame: Frame): number =>
  (frame.width - AXIS_WIDTH) / bars.length;

const layOutPlot = (chart: ChartBlock, frame: Frame): Band => {
  const { bars } = chart;
  const pitch = getPitch(chart, frame);
  const barWidth = Math.min(MAX_BAR_WIDTH, pitch * BAR_WIDTH_FRACTION);
  const maxCount = Math.max(...bars.map(bar => bar.count));
  const step = getAxisStep(maxCount);
  const bottom = caption.lineHeight + PLOT_HEIGHT;
  const getY = (count: number): number =>
    bottom - (count / (step * AXIS_SECTION_COUNT)) * PLOT_HEIGHT;
  const hasValueLabels = frame.measureText(String(maxCount), caption) + LABEL_GAP < pitch;
  const dateInterval = Math.ceil(bars.length / MAX_DATE_LABEL_COUNT);
  const createLabel = (text: string, centerX: number, y: number): Shape => {
    const width = frame.measureText(text, caption);
    const x = Math.max(0, Math.min(centerX - width / 2, frame.width - width));
    return { kind: 'text', x, y, text, style: caption };
  };

  const axis = Array.from({ length: AXIS_SECTION_COUNT + 1 }, (_, index) => [
    createRule(getY(index * step), frame.width - AXIS_WIDTH, AXIS_WIDTH),
    createLabel(String(index * step), 0, getY(index * step) - caption.lineHeight / 2),
  ]);
  const columns = bars.map(({ label, count, isPartial }, index) => {
    const centerX = AXIS_WIDTH + (index + 0.5) * pitch;
    const y = getY(count);
    const shapes: Shape[] = [];
    if (count > 0) {
      shapes.push({
        kind: 'path',
        x: centerX - barWidth / 2,
        y,
        path: createRoundedPath(barWidth, bottom - y, 3),
        fill: isPartial ? 'seizureTint' : 'seizure',
        stroke: isPartial ? { color: 'seizure', thickness: 0.7 } : undefined,
      });
    }
    if (hasValueLabels) {
      shapes.push(createLabel(String(count), centerX, y - caption.lineHeight));
    }
    if (index % dateInterval === 0) {
      shapes.push(createLabel(label, centerX, bottom + LABEL_GAP));
    }
    return shapes;
  });
  return { height: bottom, shapes: [...axis, ...columns].flat() };
};

/** Puts the label on the side of the marker at `x` where it fits, or else on the wider side. */
const layOutMarkerLabel = (label: string, x: number, frame: Frame): Band => {
  const rightWidth = frame.width - x - LABEL_GAP;
  const fullWidth = frame.measureText(label, markerStyle);
  const isOnRight = fullWidth <= rightWidth || rightWidth >= x;
  const width = Math.min(Math.ceil(fullWidth), isOnRight ? rightWidth : x - LABEL_GAP);
  const { height, shapes } = frame.layOutText(label, markerStyle, width);
  // The background hides the line of an earlier marker that would cross the text.
  const path = createRoundedPath(width, height, 1);
  const background: Shape = { kind: 'path', x: 0, y: 0, path, fill: 'card' };
  const left = isOnRight ? x + LABEL_GAP : x - LABEL_GAP - width;
  return { height, shapes: moveShapes([background, ...shapes], left, 0) };
};

export const layOutChart = (chart: ChartBlock, frame: Frame): Band[] => {
  if (chart.bars.every(bar => bar.count === 0)) {
    return [];
  }
  const positions = chart.markers.map(
    ({ position }) => AXIS_WIDTH + position * getPitch(chart, frame),
  );
  const labels = chart.markers.map(({ label }, index) =>
    label === null ? createSpacer(0) : layOutMarkerLabel(label, positions[index], frame),
  );
  const labelStack = stackBands(labels);
  const plot = stackBands([createSpacer(labelStack.height), layOutPlot(chart, frame)]);
  const lines = positions.map((x, index): Shape => ({
    kind: 'line',
    x,
    y: stackBands(labels.slice(0, index)).height,
    endX: x,
    endY: plot.height,
    color: 'accent',
    thickness: 1,
    isDashed: true,
  }));
  return [
    layOutHeading(chart.title, frame),
    stackBands([
      { height: plot.height, shapes: [...plot.shapes, ...lines, ...labelStack.shapes] },
      createSpacer(2 * LABEL_GAP + caption.lineHeight),
      frame.layOutText(chart.footnote, caption, frame.width),
    ]),
  ];
};

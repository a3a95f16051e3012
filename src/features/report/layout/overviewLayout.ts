import i18next from 'i18next';

import { LOGO } from '../../../shared/theme/logo';
import type { FiguresBlock, HeaderBlock } from '../content/blocks';
import {
  alignBands,
  type Band,
  createRoundedPath,
  createRule,
  createSpacer,
  moveShapes,
  type Shape,
  stackBands,
  TEXT_STYLES,
} from './shapes';
import type { Frame } from './text';

const BRAND_WIDTH = 96;
const LOGO_SIZE = 22;
const HEADER_PADDING = 8;
const TILE_COUNT = 4;
const TILE_GAP = 8;
const TILE_PADDING = 8;

const layOutBrand = (frame: Frame): Shape[] => {
  const text = i18next.t('appName');
  const style = TEXT_STYLES.heading;
  const textX = frame.width - frame.measureText(text, style);
  const x = textX - LOGO_SIZE - 6;
  const scale = LOGO_SIZE / LOGO.size;
  const diameter = LOGO.circleRadius * 2;
  const inset = ((LOGO.size - diameter) / 2) * scale;
  const outline = {
    kind: 'path',
    scale,
    stroke: { color: 'seizure', thickness: LOGO.strokeWidth },
  } as const;
  const circle = createRoundedPath(diameter, diameter, LOGO.circleRadius);
  return [
    { ...outline, x: x + inset, y: inset, path: circle },
    { ...outline, x, y: 0, path: LOGO.wavePath },
    { kind: 'text', x: textX, y: (LOGO_SIZE - style.lineHeight) / 2, text, style },
  ];
};

export const layOutHeader = ({ title, patient, details }: HeaderBlock, frame: Frame): Band[] => {
  const rule: Shape = { ...createRule(0, frame.width), color: 'seizure', thickness: 1.5 };
  return [
    stackBands([
      { height: 0, shapes: layOutBrand(frame) },
      frame.layOutText(title, TEXT_STYLES.title, frame.width - BRAND_WIDTH),
      frame.layOutText(patient, TEXT_STYLES.patient, frame.width),
      ...details.map(text => frame.layOutText(text, TEXT_STYLES.subtitle, frame.width)),
      createSpacer(HEADER_PADDING),
      { height: 0, shapes: [rule] },
    ]),
  ];
};

export const layOutFigures = ({ figures }: FiguresBlock, frame: Frame): Band[] => {
  if (figures.length === 0) {
    return [];
  }
  const pitch = (frame.width + TILE_GAP) / TILE_COUNT;
  const tileWidth = pitch - TILE_GAP;
  const textWidth = tileWidth - 2 * TILE_PADDING;
  const texts = alignBands(
    figures.map(({ value, label, detail }) =>
      stackBands([
        frame.layOutText(value, TEXT_STYLES.title, textWidth),
        frame.layOutText(label, TEXT_STYLES.heading, textWidth),
        frame.layOutText(detail, TEXT_STYLES.caption, textWidth),
      ]),
    ),
    pitch,
  );
  const height = texts.height + 1.5 * TILE_PADDING;
  const path = createRoundedPath(tileWidth, height, 9);
  const tiles = figures.map((_, index): Shape => ({
    kind: 'path',
    x: index * pitch,
    y: 0,
    path,
    fill: 'background',
  }));
  const shapes = [...tiles, ...moveShapes(texts.shapes, TILE_PADDING, TILE_PADDING / 2)];
  return [createSpacer(12), { height, shapes }];
};

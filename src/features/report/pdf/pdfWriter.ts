import fontkit from '@cantoo/fontkit';
import {
  beginText,
  type Color,
  degrees,
  drawSvgPath,
  endText,
  LineCapStyle,
  lineTo,
  moveText,
  moveTo,
  PDFDocument,
  PDFName,
  type PDFOperator,
  popGraphicsState,
  pushGraphicsState,
  rgb,
  setDashPattern,
  setFillingColor,
  setFontAndSize,
  setLineWidth,
  setStrokingColor,
  showText,
  stroke,
} from '@cantoo/pdf-lib';

import { type ColorName, LIGHT_COLORS } from '../../../shared/theme/colors';
import { PAGE_MARGIN, type PaperSize } from '../layout/pageLayout';
import type { FontWeight, LineShape, PathShape, Shape, TextShape } from '../layout/shapes';
import type { GetAdvance } from '../layout/text';
import { embedFont } from './embeddedFont';

/** Half of Inter's cap height, by which the baseline lies below the centre of a line box. */
const BASELINE_OFFSET_EM = 0.36;
const DASH_PATTERN = [2.5, 2];

export type FontFiles = Record<FontWeight, Uint8Array>;
export type PdfMetadata = { title: string; creator: string; creationTime: number };

export type PdfWriter = {
  getAdvance: GetAdvance;
  addPage(shapes: Shape[]): void;
  save(metadata: PdfMetadata): Promise<Uint8Array>;
};

const getColor = (name: ColorName): Color => {
  const [red, green, blue] = [1, 3, 5].map(
    index => parseInt(LIGHT_COLORS[name].slice(index, index + 2), 16) / 255,
  );
  return rgb(red, green, blue);
};

const roundLength = (length: number): number => Math.round(length * 100) / 100;

export const createPdfWriter = async (files: FontFiles, paper: PaperSize): Promise<PdfWriter> => {
  const document = await PDFDocument.create({ updateMetadata: false });
  document.registerFontkit(fontkit);
  const fonts = {
    regular: await embedFont(document, files.regular),
    semiBold: await embedFont(document, files.semiBold),
  };
  const toPageX = (x: number): number => roundLength(PAGE_MARGIN + x);
  const toPageY = (y: number): number => roundLength(paper.height - PAGE_MARGIN - y);

  const drawText = ({ x, y, text, style }: TextShape): PDFOperator[] => [
    beginText(),
    moveText(toPageX(x), toPageY(y + style.lineHeight / 2 + style.size * BASELINE_OFFSET_EM)),
    showText(fonts[style.weight].encodeText(text)),
    endText(),
  ];

  const drawLine = (line: LineShape): PDFOperator[] => [
    setStrokingColor(getColor(line.color)),
    setLineWidth(line.thickness),
    ...(line.isDashed ? [setDashPattern(DASH_PATTERN, 0)] : []),
    moveTo(toPageX(line.x), toPageY(line.y)),
    lineTo(toPageX(line.endX), toPageY(line.endY)),
    stroke(),
  ];

  const drawPath = (shape: PathShape): PDFOperator[] =>
    drawSvgPath(shape.path, {
      x: toPageX(shape.x),
      y: toPageY(shape.y),
      rotate: degrees(0),
      scale: shape.scale ?? 1,
      color: shape.fill && getColor(shape.fill),
      borderColor: shape.stroke && getColor(shape.stroke.color),
      borderWidth: shape.stroke?.thickness ?? 0,
      borderLineCap: LineCapStyle.Round,
    });

  const drawShapes = (shapes: Shape[]): PDFOperator[] => {
    const operators: PDFOperator[] = [];
    // The text style is graphics state, which lasts until the next text changes it.
    let currentStyle: TextShape['style'] | null = null;
    for (const shape of shapes) {
      if (shape.kind !== 'text') {
        const drawing = shape.kind === 'line' ? drawLine(shape) : drawPath(shape);
        operators.push(pushGraphicsState(), ...drawing, popGraphicsState());
        continue;
      }
      if (shape.style !== currentStyle) {
        currentStyle = shape.style;
        const { weight, size, color } = currentStyle;
        operators.push(setFontAndSize(weight, size), setFillingColor(getColor(color)));
      }
      operators.push(...drawText(shape));
    }
    return operators;
  };

  return {
    getAdvance: (character, weight) => fonts[weight].getAdvance(character),

    addPage: shapes => {
      const { node } = document.addPage([paper.width, paper.height]);
      for (const [weight, font] of Object.entries(fonts)) {
        node.setFontDictionary(PDFName.of(weight), font.ref);
      }
      // Uncompressed, because without a JIT deflate takes as long as the rest of the report.
      const stream = document.context.stream(drawShapes(shapes).join('\n'));
      node.addContentStream(document.context.register(stream));
    },

    save: ({ title, creator, creationTime }) => {
      document.setTitle(title);
      document.setCreator(creator);
      document.setLanguage('en');
      document.setCreationDate(new Date(creationTime));
      return document.save();
    },
  };
};

import { type CSSProperties, useEffect, useRef, useState } from 'react';
import type { getDocumentProxy } from 'unpdf';

import type { PdfPreviewProps } from '../../src/shared/services/PlatformComponents';

type PdfDocument = Awaited<ReturnType<typeof getDocumentProxy>>;
type PdfPageProps = { pdf: PdfDocument; pageNumber: number; onError: () => void };

const openPdf = async (uri: string): Promise<PdfDocument> => {
  const unpdf = await import('unpdf');
  // PDF.js detaches the buffer that it receives, so it gets a copy.
  return unpdf.getDocumentProxy((await window.preview.fileStore.readFile(uri)).slice());
};

const drawPage = async (pdf: PdfDocument, pageNumber: number, canvas: HTMLCanvasElement) => {
  const page = await pdf.getPage(pageNumber);
  const scale = (canvas.clientWidth * devicePixelRatio) / page.getViewport({ scale: 1 }).width;
  const viewport = page.getViewport({ scale });
  Object.assign(canvas, { width: viewport.width, height: viewport.height });
  await page.render({ canvas, viewport }).promise;
};

/** Draws the page when it first scrolls into view. */
const PdfPage = ({ pdf, pageNumber, onError }: PdfPageProps) => {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [isDrawn, setIsDrawn] = useState(false);
  useEffect(() => {
    const canvas = canvasRef.current;
    if (!canvas) {
      return undefined;
    }
    const observer = new IntersectionObserver(entries => {
      if (entries.some(entry => entry.isIntersecting)) {
        observer.disconnect();
        drawPage(pdf, pageNumber, canvas).then(() => setIsDrawn(true), onError);
      }
    });
    observer.observe(canvas);
    return () => observer.disconnect();
  }, [pdf, pageNumber, onError]);

  return (
    <canvas
      ref={canvasRef}
      role="img"
      aria-label={`Page ${pageNumber}`}
      aria-busy={!isDrawn}
      width={210}
      height={297}
      style={STYLES.page}
    />
  );
};

export const FakePdfPreview = ({ uri, onError }: PdfPreviewProps) => {
  const [pdf, setPdf] = useState<PdfDocument | null>(null);
  useEffect(() => {
    openPdf(uri).then(setPdf, onError);
  }, [uri, onError]);

  return (
    <div role="group" aria-label="PDF pages" tabIndex={0} style={STYLES.pages}>
      {pdf &&
        Array.from({ length: pdf.numPages }, (_, index) => (
          <PdfPage key={index} pdf={pdf} pageNumber={index + 1} onError={onError} />
        ))}
    </div>
  );
};

const STYLES = {
  pages: { flex: '1 1 0', overflowY: 'auto', padding: '0 8px' },
  page: { display: 'block', width: '100%', marginBottom: 8, background: 'white' },
} satisfies Record<string, CSSProperties>;

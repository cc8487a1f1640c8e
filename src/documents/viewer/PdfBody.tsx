import { openPdf } from '@giaplai/client/pdf/open-pdf';
import type { PDFDocumentProxy } from 'pdfjs-dist';
import { useRef, type ReactNode } from 'react';
import { viewer } from '@/lang/viewer';
import { preparePdfjs } from '../dom/assets';
import { Glyph } from '../dom/Glyph';
import { useWords } from '../dom/Surface';
import { PdfPage, shapeOf } from './PdfPage';
import { pagePlace, type Marks } from './types';
import { usePagesWithin, useSettledWidth } from './use-page-layout';
import { maxZoom, useZoom } from './use-zoom';

const ZOOM_STEP = 1.5;

export interface OpenedPdf {
  format: 'pdf';
  pdf: PDFDocumentProxy;
  firstShape: number;
}

/** Reads the first page only, so that a long file opens as fast as a short one. */
export async function openForViewing(bytes: Uint8Array): Promise<OpenedPdf> {
  const pdf = await openPdf(bytes, (await preparePdfjs()).options);
  return { format: 'pdf', pdf, firstShape: shapeOf(await pdf.getPage(1)) };
}

export function PdfBody({
  pdf,
  firstShape,
  comments,
  selected,
  onPick,
}: OpenedPdf & Marks & { onPick?(place: string): void }): ReactNode {
  const word = useWords(viewer);
  const scroller = useRef<HTMLDivElement>(null);
  const column = useRef<HTMLDivElement>(null);
  const { zoom, zoomBy, pinching } = useZoom(scroller);
  const width = useSettledWidth(column);
  const near = usePagesWithin(scroller, '75% 0px');
  const current = Math.min(...usePagesWithin(scroller, '-25% 0px -70%'));
  const numbers = Array.from({ length: pdf.numPages }, (_, index) => index + 1);
  const goTo = (page: number): void => column.current?.children[page - 1]?.scrollIntoView();
  return (
    <>
      <div
        ref={scroller}
        className="scroller pdf"
        role="document"
        aria-label={word('document')}
        tabIndex={0}
        {...pinching}
      >
        <div ref={column} className="pages" style={{ width: `calc(min(100%, 860px) * ${zoom})` }}>
          {numbers.map((number) => (
            <PdfPage
              key={number}
              pdf={pdf}
              number={number}
              width={near.includes(number) ? width : 0}
              likelyShape={firstShape}
              comments={comments?.[pagePlace(number)]}
              selected={selected === pagePlace(number)}
              onPick={onPick}
            />
          ))}
        </div>
      </div>
      <div className="pdfTools">
        <label>
          {word('page')}
          <input
            aria-label={word('goToPage')}
            inputMode="numeric"
            placeholder={String(current)}
            onChange={({ target }) => goTo(Number(target.value))}
            onBlur={({ target }) => (target.value = '')}
          />
          / {pdf.numPages}
        </label>
        <button
          className="tool"
          aria-label={word('zoomOut')}
          disabled={zoom === 1}
          onClick={() => zoomBy(1 / ZOOM_STEP)}
        >
          <Glyph name="zoomOut" />
        </button>
        <output>{Math.round(zoom * 100)}%</output>
        <button
          className="tool"
          aria-label={word('zoomIn')}
          disabled={zoom === maxZoom}
          onClick={() => zoomBy(ZOOM_STEP)}
        >
          <Glyph name="zoomIn" />
        </button>
      </div>
    </>
  );
}

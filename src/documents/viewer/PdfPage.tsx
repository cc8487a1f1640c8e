import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist';
import { memo, useEffect, useRef, useState, type ReactNode } from 'react';
import { viewer } from '@/lang/viewer';
import { Glyph } from '../dom/Glyph';
import { useWords } from '../dom/Surface';
import { drawPage } from './draw-page';
import { pagePlace } from './types';

export function shapeOf(page: PDFPageProxy): number {
  const { width, height } = page.getViewport({ scale: 1 });
  return width / height;
}

interface DrawingProps {
  pdf: PDFDocumentProxy;
  number: number;
  width: number;
  onShape(shape: number): void;
}

function Drawing({ pdf, number, width, onShape }: DrawingProps): ReactNode {
  const word = useWords(viewer);
  const target = useRef<HTMLDivElement>(null);
  const [failed, setFailed] = useState(false);
  useEffect(() => {
    const leaving = new AbortController();
    pdf
      .getPage(number)
      .then(async (page) => {
        onShape(shapeOf(page));
        if (target.current)
          await drawPage(page, width, target.current, leaving.signal).finally(() => page.cleanup());
      })
      .catch(() => setFailed(!leaving.signal.aborted));
    return () => leaving.abort();
  }, [pdf, number, width, onShape]);
  return failed ? <p role="alert">{word('pageFailed')}</p> : <div ref={target} />;
}

interface PdfPageProps extends Pick<DrawingProps, 'pdf' | 'number'> {
  /** Zero while the page is far from view. */
  width: number;
  /** Width over height, assumed until the page itself has been read. */
  likelyShape: number;
  comments?: number;
  selected: boolean;
  onPick?(place: string): void;
}

export const PdfPage = memo(function PdfPage({
  likelyShape,
  comments,
  selected,
  onPick,
  ...drawing
}: PdfPageProps) {
  const word = useWords(viewer);
  const [shape, setShape] = useState(likelyShape);
  const place = pagePlace(drawing.number);
  const name = `${word('page')} ${drawing.number}`;
  return (
    <div
      className="page"
      role="group"
      aria-label={name}
      data-page={drawing.number}
      data-place={place}
      data-selected={selected || undefined}
    >
      <div className="sheet" style={{ aspectRatio: shape }}>
        {drawing.width > 0 && <Drawing {...drawing} onShape={setShape} />}
      </div>
      <div className="pageFoot">
        {name}
        {onPick && (
          <button
            className="tool"
            aria-label={`${word('commentOn')} ${name.toLowerCase()}`}
            onClick={() => onPick(place)}
          >
            {comments ? (
              <span className="count">{comments}</span>
            ) : (
              <Glyph name="comment" size={18} />
            )}
            {word('comment')}
          </button>
        )}
      </div>
    </div>
  );
});

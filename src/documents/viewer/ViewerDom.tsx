'use dom';

import type { ErrorCode } from '@giaplai/core/errors/catalogue';
import { isRefusal } from '@giaplai/core/errors/refusal';
import type { DOMProps } from 'expo/dom';
import {
  useCallback,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { viewer } from '@/lang/viewer';
import { unpack, type Parcel } from '../dom/parcel';
import { Surface, type Look } from '../dom/Surface';
import { ImagesContext } from './Leaf';
import { openForViewing, PdfBody, type OpenedPdf } from './PdfBody';
import { RedlineBody } from './RedlineBody';
import type { Marks, Shown } from './types';
import { WrittenBody } from './WrittenBody';
import './pdf.css';
import './viewer.css';

export interface ViewerDomProps {
  dom: DOMProps;
  look: Look;
  marks: Marks;
  load(): Promise<Parcel<Shown>>;
  onPick?(place: string): void;
  onFailure(code: ErrorCode): void;
}

type Opened = Exclude<Shown, { format: 'pdf' }> | OpenedPdf;

/** Enough one-line blocks to fill a tall screen. */
const firstScreenBlocks = 60;

/** Leaves a place that can already be seen where it is. */
function reveal(root: HTMLElement, place: string): void {
  const target = root.querySelector(`[data-place="${CSS.escape(place)}"]`);
  const frame = root.querySelector('.scroller')?.getBoundingClientRect();
  if (!target || !frame) return;
  const { top, bottom, height } = target.getBoundingClientRect();
  const seen = Math.min(bottom, frame.bottom) - Math.max(top, frame.top);
  if (seen < Math.min(height - 1, frame.height / 3))
    target.scrollIntoView({ block: height > frame.height ? 'start' : 'center' });
}

export default function ViewerDom({
  look,
  marks,
  load,
  onPick,
  onFailure,
}: ViewerDomProps): ReactNode {
  const root = useRef<HTMLDivElement>(null);
  const [opened, setOpened] = useState<Opened>();
  // A long text is painted as far as the first screen, and the rest follows in the background.
  const blockCount = useDeferredValue(opened) ? Infinity : firstScreenBlocks;

  const open = useEffectEvent(async (): Promise<Opened | undefined> => {
    try {
      const shown = unpack(await load());
      return shown.format === 'pdf' ? await openForViewing(shown.bytes) : shown;
    } catch (error) {
      onFailure(isRefusal(error) ? error.code : 'server_error');
      return undefined;
    }
  });
  useEffect(() => {
    const opening = open();
    void opening.then(setOpened);
    return () =>
      void opening.then((content) =>
        content?.format === 'pdf' ? content.pdf.destroy() : undefined,
      );
  }, []);

  useEffect(() => {
    if (root.current && marks.selected) reveal(root.current, marks.selected);
  }, [marks.selected, opened, blockCount]);

  // One function for good, or every clause would be drawn again whenever a prop arrives.
  const latestPick = useRef(onPick);
  useLayoutEffect(() => {
    latestPick.current = onPick;
  });
  const pick = useCallback((place: string) => latestPick.current?.(place), []);

  return (
    <Surface look={look}>
      <div ref={root} className="viewer" aria-busy={!opened}>
        {!opened && (
          <p className="opening" role="progressbar" aria-label={viewer.opening[look.language]}>
            {viewer.opening[look.language]}
          </p>
        )}
        {opened?.format === 'pdf' && <PdfBody {...opened} {...marks} onPick={onPick && pick} />}
        {opened && opened.format !== 'pdf' && (
          <div
            className="scroller"
            role="document"
            aria-label={viewer.document[look.language]}
            tabIndex={0}
          >
            <ImagesContext value={opened.images}>
              {opened.format === 'written' ? (
                <WrittenBody
                  document={opened.document}
                  blockCount={blockCount}
                  {...marks}
                  onPick={onPick && pick}
                />
              ) : (
                <RedlineBody redline={opened.redline} blockCount={blockCount} {...marks} />
              )}
            </ImagesContext>
          </div>
        )}
      </div>
    </Surface>
  );
}

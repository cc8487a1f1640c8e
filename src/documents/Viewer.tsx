import type { ErrorCode } from '@giaplai/core/errors/catalogue';
import { useState, type ReactNode } from 'react';
import { ErrorState } from '@/components/ErrorState';
import { pack } from './dom/parcel';
import { useLook, usesWebView, webView } from './dom/web-view';
import { onDemand } from './on-demand';
import type { Marks, Shown } from './viewer/types';

const ViewerDom = onDemand(() => import('./viewer/ViewerDom'));

export interface ViewerProps extends Marks {
  /** Read once: to show something else, give the viewer another key. */
  shown: Shown;
  /** Makes each clause or page something to tap. */
  onPick?(place: string): void;
}

/** Places come from other parties' comments, and may end up among the web view's first props. */
const isPlace = (text: string): boolean => /^[\w:-]+$/.test(text);

export function Viewer({ shown, comments = {}, selected, onPick }: ViewerProps): ReactNode {
  const look = useLook();
  const [failure, setFailure] = useState<ErrorCode | null>(null);
  if (failure) return <ErrorState error={failure} onRetry={() => setFailure(null)} />;
  const marks = {
    comments: Object.fromEntries(Object.entries(comments).filter(([place]) => isPlace(place))),
    selected: selected && isPlace(selected) ? selected : null,
  };
  return (
    <ViewerDom
      dom={webView}
      look={look}
      marks={marks}
      load={async () => pack(shown, usesWebView)}
      onPick={onPick}
      onFailure={setFailure}
    />
  );
}

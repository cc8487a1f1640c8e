import {
  useLayoutEffect,
  useRef,
  useState,
  type DOMAttributes,
  type RefObject,
  type TouchEvent,
} from 'react';

export const maxZoom = 4;

interface Zoom {
  zoom: number;
  zoomBy(factor: number): void;
  pinching: DOMAttributes<HTMLElement>;
}

function spreadOf({ touches }: TouchEvent): number {
  const [one, other] = Array.from(touches);
  return one && other ? Math.hypot(one.clientX - other.clientX, one.clientY - other.clientY) : 0;
}

/** Zooms by button or pinch, and keeps what is in the middle of the scroller there. */
export function useZoom(scroller: RefObject<HTMLElement | null>): Zoom {
  const [zoom, setZoom] = useState(1);
  const middle = useRef<{ x: number; y: number }>(null);
  const spread = useRef(0);

  const zoomBy = (factor: number): void => {
    const view = scroller.current;
    middle.current = view && {
      x: (view.scrollLeft + view.clientWidth / 2) / view.scrollWidth,
      y: (view.scrollTop + view.clientHeight / 2) / view.scrollHeight,
    };
    setZoom((now) => Math.min(maxZoom, Math.max(1, now * factor)));
  };
  useLayoutEffect(() => {
    const view = scroller.current;
    if (!view || !middle.current) return;
    view.scrollTo(
      middle.current.x * view.scrollWidth - view.clientWidth / 2,
      middle.current.y * view.scrollHeight - view.clientHeight / 2,
    );
  }, [scroller, zoom]);

  const onTouchStart = (event: TouchEvent): void => {
    spread.current = spreadOf(event);
  };
  const onTouchMove = (event: TouchEvent): void => {
    if (spread.current && spreadOf(event)) zoomBy(spreadOf(event) / spread.current);
    onTouchStart(event);
  };
  return { zoom, zoomBy, pinching: { onTouchStart, onTouchMove } };
}

import { useEffect, useLayoutEffect, useState, type RefObject } from 'react';

const SETTLING_MS = 150;

/** The numbers of the pages that lie within a margin around the scroller. */
export function usePagesWithin(
  scroller: RefObject<HTMLElement | null>,
  rootMargin: string,
): number[] {
  const [pages, setPages] = useState([1]);
  useEffect(() => {
    const within = new Set<number>();
    const observer = new IntersectionObserver(
      (entries) => {
        for (const { target, isIntersecting } of entries)
          within[isIntersecting ? 'add' : 'delete'](Number(target.getAttribute('data-page')));
        if (within.size > 0) setPages([...within]);
      },
      { root: scroller.current, rootMargin },
    );
    scroller.current?.querySelectorAll('[data-page]').forEach((page) => observer.observe(page));
    return () => observer.disconnect();
  }, [scroller, rootMargin]);
  return pages;
}

/** Follows a resize or a pinch once it pauses. Until then the old picture is stretched. */
export function useSettledWidth(element: RefObject<HTMLElement | null>): number {
  const [width, setWidth] = useState(0);
  useLayoutEffect(() => {
    const measured = element.current;
    if (!measured) return undefined;
    const measure = (): void => setWidth((known) => measured.clientWidth || known);
    let timer: ReturnType<typeof setTimeout>;
    const observer = new ResizeObserver(() => {
      clearTimeout(timer);
      timer = setTimeout(measure, SETTLING_MS);
    });
    measure();
    observer.observe(measured);
    return () => observer.disconnect();
  }, [element]);
  return width;
}

import type { LoadedBody } from '@giaplai/client/device';
import type { Redline } from '@giaplai/client/redline/types';

export type Shown =
  LoadedBody | { format: 'redline'; redline: Redline; images: Record<string, Uint8Array> };

/** A place is a block's id, a page of a PDF, or a change in a redline. */
export const pagePlace = (page: number): string => `page:${page}`;
export const changePlace = (change: number): string => `change:${change}`;

export function pageAt(place: string): number | null {
  return Number(/^page:(\d+)$/.exec(place)?.[1]) || null;
}

export interface Marks {
  /** How many open comments each place has. */
  comments?: Record<string, number>;
  /** Highlighted, and scrolled into view. */
  selected?: string | null;
}

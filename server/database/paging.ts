import type { Page } from '@giaplai/core/api/page';
import { refuseUnless } from '@giaplai/core/errors/refusal';

/** Rows that are read newest first come below this position. */
export function positionBefore(cursor: string | undefined): number {
  if (cursor === undefined) return Number.MAX_SAFE_INTEGER;
  refuseUnless(/^\d{1,15}$/.test(cursor), 'invalid_input');
  return Number(cursor);
}

/** Takes one row more than the limit, which shows that another page follows. */
export function pageByPosition<Row extends { position: number }>(
  rows: Row[],
  limit: number,
): Page<Omit<Row, 'position'>> {
  return {
    items: rows.slice(0, limit).map(({ position, ...item }) => item),
    next: rows.length > limit ? String(rows[limit - 1]?.position) : null,
  };
}

import { dateInVietnam } from '@giaplai/core/calendar';
import type { Slot } from '@giaplai/core/identity/video';

export function byDay<Item extends Slot>(slots: Item[]): { date: string; slots: Item[] }[] {
  const days: Record<string, Item[]> = {};
  for (const slot of slots) (days[dateInVietnam(slot.startsAt)] ??= []).push(slot);
  return Object.entries(days).map(([date, ofDay]) => ({ date, slots: ofDay }));
}

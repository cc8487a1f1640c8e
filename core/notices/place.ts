import type { HappeningKind } from '../contracts/happenings';
import type { Notice } from './notice';

const screens: Partial<Record<HappeningKind, string>> = {
  version_proposed: '/negotiate',
  commented: '/negotiate',
  approved: '/negotiate',
  court_read: '/court',
};

/** The path in the app to which a notice leads, from the inbox and from its mail. */
export function placeOf({
  contractId,
  kind,
  detail,
}: Pick<Notice, 'contractId' | 'kind' | 'detail'>): string {
  const contract = `/contracts/${contractId}`;
  if (kind === 'anchor_failed') return `${contract}/proof`;
  return contract + (detail.eventId ? `/events/${detail.eventId}` : (screens[kind] ?? ''));
}

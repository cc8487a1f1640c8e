import type { HappeningDetail } from '../contracts/happenings';
import type { Statement } from '../contracts/statements';

/** How the history names a version or an event. */
export function detailOf(statement: Statement): HappeningDetail {
  const sha256 = statement.bodySha256;
  return statement.subject === 'version'
    ? { sha256, versionNumber: statement.versionNumber }
    : {
        sha256,
        eventId: statement.eventId,
        eventType: statement.terms.type,
        date: statement.effectiveDate,
      };
}

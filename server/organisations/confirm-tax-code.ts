import { byId } from '@giaplai/core/contracts/lookups';
import type { ContractState } from '@giaplai/core/contracts/state';
import type { Database } from '../database/connect';

/** A tax code stops being self-declared once a member signs with a certificate that carries it. */
export async function confirmTaxCodes(
  trx: Database,
  before: ContractState | null,
  after: ContractState,
): Promise<void> {
  for (const signature of after.signatures) {
    const taxCode = signature.certificate?.taxCode;
    if (!taxCode) continue;
    const seat = byId(after.parties, signature.partyId);
    const { organisationId, userId } = seat;
    const isOldNews = before?.signatures.includes(signature) && before.parties.includes(seat);
    if (!organisationId || !userId || isOldNews) continue;
    await trx
      .updateTable('organisations')
      .from('members')
      .set({ taxCodeConfirmedAt: signature.signedAt })
      .where((where) => where.and({ id: organisationId, taxCode, taxCodeConfirmedAt: null }))
      .where((where) => where.and({ organisationId, userId, leftAt: null }))
      .execute();
  }
}

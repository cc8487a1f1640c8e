import { checkThat, type Check, type Findings } from '@giaplai/core/identity/findings';
import { queueLetter } from '../mail/send';
import { encryptHolder } from './captures';
import { lockNumber, type NumberHistory } from './id-numbers';
import { queueOpenedLetter } from './letters';
import { rejectSession, verifySession } from './outcomes';
import { updateSession, type Locked } from './sessions';

/** One person may have a work account and a private one, so a second use is for an operator. */
function historyChecks({ isSameAsBefore, otherAccounts }: NumberHistory): Check[] {
  const duplicate: Check = { name: 'duplicate', outcome: otherAccounts[0] ? 'unsure' : 'passed' };
  if (isSameAsBefore === null) return [duplicate];
  if (!isSameAsBefore) return [checkThat('same_person', false, 'different_person'), duplicate];
  // Whoever has taken over a mailbox can print its owner's number on a card with their own face.
  return [{ name: 'same_person', outcome: 'unsure' }, duplicate];
}

async function handToOperators(locked: Locked): Promise<void> {
  const { services, trx } = locked;
  const earlier = await trx
    .selectFrom('kycSessions')
    .select('id')
    .where('stage', '=', 'operator')
    .limit(1)
    .executeTakeFirst();
  await updateSession(locked, { stage: 'operator' });
  if (earlier) return;
  const operators = await trx
    .selectFrom('users')
    .select(['email', 'language'])
    .where('role', '=', 'operator')
    .execute();
  for (const operator of operators) await queueLetter(trx, queueOpenedLetter(services, operator));
}

/** A failed check rejects at once. Only a clean pass can go without an operator, and only if set to. */
export async function applyFindings(locked: Locked, findings: Findings): Promise<void> {
  const { services, session } = locked;
  const { holder } = findings;
  const history = holder ? historyChecks(await lockNumber(locked, holder.idNumber)) : [];
  const checks = [...findings.checks, ...history];
  await updateSession(locked, {
    checks: JSON.stringify(checks),
    holder: holder && encryptHolder(services, session.id, holder),
  });

  const failure = checks.find(({ outcome }) => outcome === 'failed');
  if (failure || !holder) return rejectSession(locked, failure?.reason ?? 'check_failed');
  const isClean = checks.every(({ outcome }) => outcome === 'passed');
  return isClean && services.identity.autoApprove
    ? verifySession(locked, holder)
    : handToOperators(locked);
}

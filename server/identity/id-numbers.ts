import { takeTurn } from '../database/take-turn';
import { keyedHash } from '../secrets';
import type { Services } from '../services';
import type { Locked } from './sessions';

type Store = Pick<Services, 'db' | 'secret'>;

export interface DocumentNumbers {
  /** Of an ID card or a passport. */
  idNumber: string;
  formerNumber?: string | null;
}

function hashNumber(secret: string, number: string): Buffer {
  return keyedHash(secret, 'id-number', number.replace(/[\s.-]/g, '').toUpperCase());
}

/** Whether this is the ID or passport number, present or former, that the user was verified with. */
export async function isVerifiedNumber(
  { db, secret }: Store,
  userId: string,
  number: string,
): Promise<boolean> {
  const hash = hashNumber(secret, number);
  const found = await db
    .selectFrom('verifiedNumbers')
    .select('userId')
    .where('userId', '=', userId)
    .where(({ or }) => or({ numberHash: hash, formerNumberHash: hash }))
    .executeTakeFirst();
  return found !== undefined;
}

export interface NumberHistory {
  /** Null for an account that was never verified. */
  isSameAsBefore: boolean | null;
  /** The addresses of other open accounts that this number verifies. */
  otherAccounts: string[];
}

export async function historyOfNumber(
  { db, secret }: Store,
  userId: string,
  idNumber: string,
): Promise<NumberHistory> {
  const numberHash = hashNumber(secret, idNumber);
  const rows = await db
    .selectFrom('verifiedNumbers')
    .innerJoin('users', 'users.id', 'userId')
    .select(['userId', 'email', 'numberHash'])
    .where('userId', 'in', db.selectFrom('credentials').select('userId'))
    .where(({ or }) => or({ userId, numberHash }))
    .execute();
  return {
    isSameAsBefore:
      rows.find((row) => row.userId === userId)?.numberHash.equals(numberHash) ?? null,
    otherAccounts: rows.filter((row) => row.userId !== userId).map(({ email }) => email),
  };
}

/** Holds the number until the transaction ends, so that two accounts cannot both be its first. */
export async function lockNumber(
  { services: { secret }, trx, user }: Locked,
  idNumber: string,
): Promise<NumberHistory> {
  await takeTurn(trx, hashNumber(secret, idNumber).toString('hex'));
  return historyOfNumber({ db: trx, secret }, user.id, idNumber);
}

export async function rememberNumbers(
  { db, secret }: Store,
  userId: string,
  { idNumber, formerNumber }: DocumentNumbers,
): Promise<void> {
  const hashes = {
    numberHash: hashNumber(secret, idNumber),
    formerNumberHash: formerNumber ? hashNumber(secret, formerNumber) : undefined,
  };
  await db
    .insertInto('verifiedNumbers')
    .values({ userId, ...hashes })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(hashes))
    .execute();
}

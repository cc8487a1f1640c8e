import { taxCodeSchema } from '@giaplai/core/contracts/terms';
import type { Database } from '@giaplai/server/database/connect';
import { madeUpIdNumber } from '../identity/made-up-holder';
import { testAuthority, type Applicant, type TestCertificate } from './authority';

/** The certificates that a provider holds for an account. None, if it has no such account. */
export type Wallets = (account: string) => Promise<TestCertificate[]>;

async function holderOf(db: Database, account: string): Promise<Applicant | null> {
  const people = await db.selectFrom('users').select(['email', 'fullName']).execute();
  const person = people.find(({ email }) => [email, madeUpIdNumber(email)].includes(account));
  if (person) return { name: person.fullName, idNumber: madeUpIdNumber(person.email) };
  if (/^(\d{9}|\d{12})$/.test(account)) return { name: 'Nguyễn Thị Ánh', idNumber: account };

  const { data: taxCode } = taxCodeSchema.safeParse(account);
  const name = `CÔNG TY THỬ NGHIỆM ${taxCode}`;
  return taxCode ? { name, organisation: name, taxCode } : null;
}

/** Every ID number, tax code and user's address has a good, an expired and a revoked certificate. */
export function devWallets(db: Database): Wallets {
  return async (account) => {
    const holder = await holderOf(db, account.toLowerCase());
    const standings = ['good', 'expired', 'revoked'] as const;
    return holder ? standings.map((standing) => testAuthority.issue({ ...holder, standing })) : [];
  };
}

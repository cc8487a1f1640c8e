import { randomUUID } from 'node:crypto';
import type { NewKeysSession, Session, Visitor } from '@giaplai/client/accounts/session';
import { signUp } from '@giaplai/client/accounts/sign-up';
import type { Device } from '@giaplai/client/device';
import { keysFromSeed } from '@giaplai/client/keys/account-keys';
import type { KycMethod } from '@giaplai/core/accounts/user';
import { emailSchema } from '@giaplai/core/fields';
import type { Language } from '@giaplai/core/language';
import { issueTicket } from '@giaplai/server/accounts/sign-up';
import { instant } from '@giaplai/server/clock';
import { rememberNumbers } from '@giaplai/server/identity/id-numbers';
import type { Services } from '@giaplai/server/services';
import { nodeBasePdfs } from './documents/base-pdfs';
import { madeUpIdNumber } from './identity/made-up-holder';

export const testPassword = 'giap lai demo';

export interface PersonSketch {
  /** A new address, when left out. */
  email?: string;
  fullName?: string;
  language?: Language;
  password?: string;
  role?: 'party' | 'court' | 'operator';
  courtName?: string;
  /** A party is verified by eKYC unless this says otherwise. */
  verified?: KycMethod | false;
}

export type SignedInDevice = Device & Session;
export type TestPerson = SignedInDevice & NewKeysSession & { password: string };

export function deviceFor({ api, crypto }: Visitor, session: Session): SignedInDevice {
  const keys = keysFromSeed(session.seed);
  return { ...session, api: api.withToken(session.token), crypto, keys, knownKeys: new Map() };
}

/** Signs up through the real client, skipping only the mailed code and the identity check. */
export async function signUpPerson(
  server: Visitor & { services: Pick<Services, 'db' | 'clock' | 'secret' | 'publicUrl'> },
  sketch: PersonSketch = {},
): Promise<TestPerson> {
  const {
    fullName = 'Nguyễn Văn An',
    language = 'en',
    password = testPassword,
    role = 'party',
  } = sketch;
  const { verified = role === 'party' && 'ekyc', courtName = 'Tòa án nhân dân thành phố Hà Nội' } =
    sketch;
  const email = emailSchema.parse(sketch.email ?? `${randomUUID().slice(0, 8)}@example.test`);
  const { services } = server;
  const { db } = services;
  const now = instant(services.clock);

  if (role !== 'party') {
    await db
      .insertInto('staffInvitations')
      .values({ email, role, courtName: role === 'court' ? courtName : null, createdAt: now })
      .execute();
  }
  const session = await signUp(server, await issueTicket(services, email), {
    fullName,
    password,
    language,
  });
  if (verified) {
    await rememberNumbers(services, session.user.id, { idNumber: madeUpIdNumber(email) });
    session.user = await db
      .updateTable('users')
      .set({ kycStatus: 'verified', kycMethod: verified, kycVerifiedAt: now })
      .where('id', '=', session.user.id)
      .returningAll()
      .executeTakeFirstOrThrow();
  }
  const basePdfs = nodeBasePdfs(services.publicUrl);
  return { ...session, ...deviceFor(server, session), basePdfs, password };
}

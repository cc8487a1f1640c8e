import { signIn } from '@giaplai/client/accounts/sign-in';
import { fetchContract } from '@giaplai/client/contracts/sharing';
import { addViewer } from '@giaplai/client/contracts/viewers';
import { closeAccount } from '@giaplai/client/privacy/close-account';
import { collectPersonalData } from '@giaplai/client/privacy/personal-data';
import { organisationEndpoints } from '@giaplai/core/organisations/endpoints';
import { privacyEndpoints } from '@giaplai/core/privacy/endpoints';
import { storeCapture } from '@giaplai/server/identity/captures';
import { expect, test } from 'vitest';
import { addIntegration, foundOrganisation } from '../../../dev/sample/organisation-steps';
import { concludeContract, draftContract, recordEvent } from '../../../dev/sample/steps';
import { serverForTests } from '../../support/api-server';
import { listedIds, outcomeOf } from '../contracts/helpers';
import { expectIntact } from './helpers';

const server = await serverForTests();
const binh = await server.signUp();
const picture = Buffer.from('the front of a card');
const close = (person: typeof binh, password = person.password) =>
  outcomeOf(closeAccount(server, person, password));

async function withCapture(sketch = {}) {
  const person = await server.signUp(sketch);
  const { id: userId, fullName, createdAt } = person.user;
  const id = crypto.randomUUID();
  await server.db
    .insertInto('kycSessions')
    .values({
      id,
      userId,
      fullName,
      createdAt,
      method: 'ekyc',
      stage: 'verified',
      consentVersion: 1,
      consentLanguage: 'en',
      providerRef: id,
    })
    .execute();
  await storeCapture(server.services, server.db, { sessionId: id, kind: 'front' }, picture);
  return person;
}

test('the download holds the account, consents, pictures, contracts and notices', async () => {
  const an = await withCapture();
  const { contract } = await concludeContract([an, binh]);
  const files = Object.fromEntries(
    (await collectPersonalData(an, 'en')).map(([path, bytes]) => [
      path,
      Buffer.from(bytes).toString(),
    ]),
  );
  const data = privacyEndpoints.data.output.parse(JSON.parse(files['account.json']));
  expect(data).toMatchObject({
    account: an.user,
    identityChecks: [{ consentVersion: 1 }],
    seats: [{ contractId: contract.id, role: 'signer' }],
    signatures: [{ method: 'electronic' }],
  });
  expect(files['identity/1-front.jpg']).toBe(picture.toString());
  expect(files['contracts.csv']).toContain(contract.title);
  expect(files['notices.json']).toContain('concluded');

  const named = { captureId: data.identityChecks[0].pictures[0].id };
  expect(await outcomeOf(binh.api.call(privacyEndpoints.picture, named))).toBe('not_found');
  expect((await an.api.call(privacyEndpoints.data, {})).identityChecks[0].views).toHaveLength(1);
});

test('closing waits for open contracts, then leaves the other side’s whole', async () => {
  const an = await withCapture();
  const { email } = an.user;
  const live = await concludeContract([an, binh]);
  await draftContract([an, binh], { terms: { title: 'Bản nháp riêng' } });
  expect(await close(an, 'not the password')).toBe('password_wrong');
  expect(await close(an)).toBe('contracts_still_open');
  expect((await an.api.call(privacyEndpoints.looseEnds, {})).contracts).toMatchObject([
    { id: live.contract.id },
  ]);
  await recordEvent([an, binh], live, { terms: { type: 'termination' } });
  expect(await close(an)).toBe('ok');

  expect((await server.inbox.waitFor(email, /is closed/)).text).toMatch(/are kept/);
  await server.runDueJobs();
  const mails = server.inbox.to(email).length;
  expect(await outcomeOf(listedIds(an))).toBe('unauthenticated');
  expect(await outcomeOf(signIn(server, { email, password: an.password }))).toBe(
    'credentials_wrong',
  );
  expect(await server.dump()).not.toContain('Bản nháp riêng');
  const captures = server.db
    .selectFrom('kycCaptures')
    .innerJoin('kycSessions', 'kycSessions.id', 'sessionId')
    .select('kind');
  expect(await captures.where('userId', '=', an.user.id).execute()).toEqual([]);

  const { id } = live.contract;
  await recordEvent([binh], await fetchContract(binh, id), { terms: { type: 'breach_claim' } });
  await addViewer(binh, id, { email: 'lawyer@example.test', side: 'B' });
  await expectIntact(binh, id);
  await server.runDueJobs();
  expect(server.inbox.to(email)).toHaveLength(mails);
  expect(await listedIds(await server.signUp({ email }))).toEqual([]);
});

test('of someone who took part in no contract, neither name nor address stays', async () => {
  const chi = await withCapture({ fullName: 'Lê Thị Chi Duy Nhất' });
  expect(await close(chi)).toBe('ok');
  await server.runDueJobs();
  expect(await server.dump()).not.toMatch(new RegExp(`${chi.user.email}|Duy Nhất`));
});

test('the last administrator closes only an organisation that nobody depends on', async () => {
  const [boss, an] = [await server.signUp(), await server.signUp()];
  const organisationId = await foundOrganisation(boss, [an]);
  const erp = await addIntegration(boss, organisationId, ['send']);
  expect(await close(boss)).toBe('last_administrator');
  await an.api.call(organisationEndpoints.removeMember, { organisationId, userId: an.user.id });
  expect(await close(boss)).toBe('ok');
  expect(await outcomeOf(listedIds(erp))).toBe('unauthenticated');
});

import { verifyCode } from '@giaplai/client/accounts/sign-in';
import { replaceKeys } from '@giaplai/client/accounts/sign-up';
import { signElectronically } from '@giaplai/client/signing/electronic';
import { prepareSignable } from '@giaplai/client/signing/signable';
import type { LockedSession } from '@giaplai/core/accounts/endpoints';
import { phoneEndpoints as endpoints, phoneSchema } from '@giaplai/core/identity/phone';
import { signingEndpoints } from '@giaplai/core/signing/endpoints';
import { MINUTE } from '@giaplai/server/clock';
import { smppGateway } from '@giaplai/server/sms/smpp-gateway';
import { afterAll, expect, test } from 'vitest';
import { drawingFor } from '../../../dev/sample/drawing';
import { agreeContract } from '../../../dev/sample/steps';
import { serverForTests } from '../../support/api-server';
import { outcomeOf } from '../../support/sign-in';
import { startSmsCentre } from '../../support/sms-centre';

const centre = await startSmsCentre();
afterAll(centre.stop);
const server = await serverForTests({
  services: { sms: smppGateway({ url: centre.url, from: 'GIAPLAI' }) },
});

async function withPhone(phone: string) {
  const person = await server.signUp();
  await person.api.call(endpoints.sendCode, { phone });
  return {
    ...person,
    user: await person.api.call(endpoints.confirm, { phone, code: centre.lastCode() }),
  };
}

test('a mobile number is read in every usual spelling, and nothing else is', () => {
  const read = (typed: string) => phoneSchema.safeParse(typed).data;
  for (const typed of [
    '0912 345 678',
    '0912.345.678',
    '+84 912 345 678',
    '84912345678',
    '(+84) 0912345678',
    '912345678',
    '0084-912-345-678',
    '\u202a0912345678\u202c',
  ]) {
    expect(read(typed), typed).toBe('+84912345678');
  }
  for (const typed of ['0843456789', '843456789', '84843456789'])
    expect(read(typed)).toBe('+84843456789');
  for (const typed of ['024 3825 1234', '01234567890', '091234567', '+1 202 555 0100', ''])
    expect(read(typed)).toBeUndefined();
});

test('a code sent over SMPP verifies the number', async () => {
  const { user } = await withPhone('0912.345.678');
  expect(user.phone).toBe('+84912345678');
  expect(centre.messages.at(-1)).toMatchObject({
    source_addr: 'GIAPLAI',
    source_addr_ton: 5,
    destination_addr: '84912345678',
    dest_addr_ton: 1,
  });
  await server.inbox.waitFor(user.email, /0912 345 678/);
});

test('a code proves only its own number, expires, and cannot be guessed at', async () => {
  const { api } = await server.signUp();
  const phone = '0900000001';
  const confirm = (changes = {}) =>
    outcomeOf(api.call(endpoints.confirm, { phone, code: centre.lastCode(), ...changes }));
  await api.call(endpoints.sendCode, { phone });
  expect(await confirm({ phone: '0900000002' })).toBe('sms_code_wrong');
  await server.advance(6 * MINUTE);
  for (let tries = 1; tries < 5; tries++) expect(await confirm()).toBe('sms_code_wrong');
  await api.call(endpoints.sendCode, { phone });
  expect(await confirm()).toBe('rate_limited');
});

test('Field report: The code never arrives (SMS)', async () => {
  const { api } = await server.signUp();
  const phone = '0900000003';
  for (const fault of ['refuse', 'hang up', null] as const) {
    centre.fault = fault;
    expect(await outcomeOf(api.call(endpoints.sendCode, { phone }))).toBe(
      fault ? 'code_not_sent' : 'done',
    );
  }
  expect(await outcomeOf(api.call(endpoints.confirm, { phone, code: centre.lastCode() }))).toBe(
    'done',
  );

  const stranger = smppGateway({ url: centre.url.replace('giaplai', 'other'), from: 'GIAPLAI' });
  await expect(stranger.send({ to: '+84900000003', text: 'x' })).rejects.toThrow(
    'refused bind_transmitter',
  );
});

test('a signing code goes by SMS to a signer with a verified number', async () => {
  const [an, binh] = [await withPhone('0900000004'), await server.signUp()];
  const state = await agreeContract([an, binh]);
  const target = { versionId: state.contract.currentVersionId };
  const { statement } = await prepareSignable(an, state, target);
  const request = { contractId: state.contract.id, statement, channel: 'sms' } as const;
  expect(await outcomeOf(binh.api.call(signingEndpoints.sendCode, request))).toBe('phone_required');
  expect((await an.api.call(signingEndpoints.sendCode, request)).sentTo).toBe('0900 000 004');
  const signed = await signElectronically(an, state, target, {
    drawing: drawingFor('An'),
    code: centre.lastCode(),
  });
  expect(signed.signatures).toHaveLength(1);
});

test('a sign-in code by SMS tells nothing of accounts, and cannot replace keys', async () => {
  const { email } = (await withPhone('0900000005')).user;
  const sentBefore = centre.messages.length;
  for (const address of ['nobody@example.test', (await server.signUp()).user.email, email]) {
    expect(await server.api.call(endpoints.sendSignInCode, { email: address })).toEqual({});
  }
  await server.runDueJobs();
  expect(centre.messages).toHaveLength(sentBefore + 1);

  const session = (await verifyCode(server, { email, code: centre.lastCode() })) as LockedSession;
  expect(session.kind).toBe('locked');
  expect(await outcomeOf(verifyCode(server, { email, code: centre.lastCode() }))).toBe(
    'mailed_code_wrong',
  );
  expect(await outcomeOf(replaceKeys(server, session, 'another long password'))).toBe(
    'address_not_proved',
  );
});

test('without a gateway nothing is offered', async () => {
  const plain = await server.startAnother({ services: { sms: undefined } });
  expect(await plain.api.call(endpoints.offer, {})).toEqual({ isOffered: false });
  const { token } = await server.signUp();
  expect(
    await outcomeOf(plain.api.withToken(token).call(endpoints.sendCode, { phone: '0900000006' })),
  ).toBe('sms_not_offered');
});

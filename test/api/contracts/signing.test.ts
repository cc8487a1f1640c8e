import { composeEvent } from '@giaplai/client/contracts/events';
import { fetchContract } from '@giaplai/client/contracts/sharing';
import type { Device } from '@giaplai/client/device';
import { signElectronically } from '@giaplai/client/signing/electronic';
import { currentVersion } from '@giaplai/core/contracts/lookups';
import type { ContractState } from '@giaplai/core/contracts/state';
import { signingEndpoints } from '@giaplai/core/signing/endpoints';
import { MINUTE } from '@giaplai/server/clock';
import { beforeEach, expect, test } from 'vitest';
import { fixedSigningCode } from '../../../dev/fixed-signing-code';
import { deviceFor, type TestPerson } from '../../../dev/people';
import { drawingFor } from '../../../dev/sample/drawing';
import { agreeContract, reviseContract, sendContract, signAll } from '../../../dev/sample/steps';
import { serverForTests } from '../../support/api-server';
import { historyOf, intercepting, losingReplies, noticesOf, outcomeOf } from './helpers';

const nextCodes: string[] = [];
const server = await serverForTests({
  services: { codes: { signingCode: () => nextCodes.shift() ?? fixedSigningCode } },
});
const otherServer = await server.startAnother();
const binh = await server.signUp({ language: 'vi' });
const drawing = drawingFor('an');
const wrong = '999000';

let an: TestPerson;
let state: ContractState;
beforeEach(async () => {
  an = await server.signUp();
  state = await agreeContract([an, binh]);
});

const askCode = ({ api }: Device, on = state) =>
  api.call(signingEndpoints.sendCode, {
    contractId: on.contract.id,
    statement: currentVersion(on).statement,
  });
const sign = (device: Device, code = fixedSigningCode, on = state) =>
  signElectronically(device, on, { versionId: currentVersion(on).id }, { drawing, code });
const attemptsLeftAfter = (attempt: Promise<unknown>) =>
  attempt.catch(({ details }) => details.attemptsLeft);

test('the mail says what the code signs, in the signer’s language', async () => {
  expect(await askCode(binh)).toMatchObject({ sentTo: binh.user.email });
  const { text, code } = await server.inbox.waitFor(binh.user.email, /Mã OTP/);
  expect(text).toContain('ký phiên bản 1 của “Hợp đồng mua bán cà phê”');
  expect(text).toContain(state.versions[0].sha256);
  expect((await sign(binh, code)).contract.status).toBe('signing');
});

test('no code is sent for what cannot be signed', async () => {
  expect(await outcomeOf(askCode(an, await sendContract([an, binh])))).toBe('wrong_status');
  await reviseContract(binh, state, {});
  expect(await outcomeOf(askCode(an))).toBe('stale_version');
  expect(server.inbox.to(an.user.email).filter(({ code }) => code)).toEqual([]);
});

test('a code signs only its own statement, for its own signer, for five minutes', async () => {
  const other = await agreeContract([an, binh]);
  await askCode(an);
  expect(await outcomeOf(sign(an, fixedSigningCode, other))).toBe('signing_code_expired');
  expect(await outcomeOf(sign(binh))).toBe('signing_code_expired');
  server.clock.offsetMs += MINUTE;
  await askCode(binh);
  server.clock.offsetMs += 4 * MINUTE;
  expect(await outcomeOf(sign(an))).toBe('signing_code_expired');
  expect(await outcomeOf(sign(binh))).toBe('ok');
});

test('three wrong codes, across resends, contracts and servers, lock signing for 15 minutes', async () => {
  const other = await agreeContract([an, binh]);
  nextCodes.push('111222');
  await askCode(an);
  expect(await attemptsLeftAfter(sign(an, wrong))).toBe(2);
  await askCode(an);
  expect(await attemptsLeftAfter(sign(an, '111222'))).toBe(1);
  await askCode(an, other);
  await expect(sign(deviceFor(otherServer, an), wrong, other)).rejects.toMatchObject({
    code: 'signing_locked',
    details: { secondsLeft: 900 },
  });
  expect(await outcomeOf(sign(an))).toBe('signing_locked');

  server.clock.offsetMs += 14 * MINUTE;
  expect(await outcomeOf(askCode(an))).toBe('signing_locked');
  expect((await an.api.call(signingEndpoints.lock, {})).secondsLeft).toSatisfy(
    (left) => left > 0 && left <= 60,
  );
  server.clock.offsetMs += MINUTE;
  expect(await an.api.call(signingEndpoints.lock, {})).toEqual({
    lockedUntil: null,
    secondsLeft: 0,
  });
  await askCode(an);
  expect(await attemptsLeftAfter(sign(an, wrong))).toBe(2);
  expect(await outcomeOf(sign(an))).toBe('ok');
});

test('twenty parallel wrong codes get three attempts', async () => {
  await askCode(an);
  const devices = [an, deviceFor(otherServer, an)];
  const outcomes = await Promise.all(
    Array.from({ length: 20 }, (_, index) =>
      outcomeOf(sign(devices[index % 2], String(900_000 + index))),
    ),
  );
  expect(outcomes.sort()).toEqual([
    ...Array(2).fill('signing_code_wrong'),
    ...Array(18).fill('signing_locked'),
  ]);
  expect((await fetchContract(an, state.contract.id)).signatures).toEqual([]);
});

test('a refusal for another reason spends neither the code nor an attempt', async () => {
  await askCode(an);
  const withChange = (change: object) =>
    intercepting(an, 'signElectronically', (send) => send(change));
  expect(await outcomeOf(sign(withChange({ act: state.approvals[0].act })))).toBe(
    'signature_invalid',
  );
  expect(await outcomeOf(sign(withChange({ drawingRef: crypto.randomUUID() })))).toBe(
    'file_incomplete',
  );
  expect(await attemptsLeftAfter(sign(an, wrong))).toBe(2);
  expect(await outcomeOf(sign(an, fixedSigningCode.replace(/^.../, ' $& ')))).toBe('ok');
});

test('Field report: The code never arrives', async () => {
  await server.runDueJobs();
  server.inbox.refusing = true;
  const refused = await outcomeOf(askCode(an)).finally(() => (server.inbox.refusing = false));
  expect(refused).toBe('code_not_sent');
  expect(await outcomeOf(sign(an))).toBe('signing_code_expired');
  await askCode(an);
  expect(await attemptsLeftAfter(sign(an, wrong))).toBe(2);
  expect(await outcomeOf(sign(an))).toBe('ok');
});

async function expectConcludedOnce(): Promise<void> {
  const { contract, signatures, anchors } = await fetchContract(an, state.contract.id);
  expect([contract.status, signatures.length, anchors.length]).toEqual(['in_force', 2, 1]);
  expect(await historyOf(an, contract.id, 'concluded')).toHaveLength(1);
}

test('Field report: Two people sign at the same moment', async () => {
  await Promise.all([askCode(an), askCode(binh)]);
  await Promise.all([sign(an), sign(deviceFor(otherServer, binh))]);
  await expectConcludedOnce();
});

test('Field report: Two people sign at the same moment, against a new version', async () => {
  await askCode(an);
  let signed = Promise.resolve('not tried');
  const racing = intercepting(binh, 'propose', async (propose) => {
    const ready = new Promise<void>((resolve) => {
      signed = outcomeOf(
        sign(intercepting(an, 'signElectronically', (send) => (resolve(), send()))),
      );
    });
    return ready.then(() => propose());
  });
  await reviseContract(racing, state, { terms: { valueVnd: 1 } });
  const { contract, signatures } = await fetchContract(an, state.contract.id);
  expect(await signed).toBe(signatures.length > 0 ? 'ok' : 'stale_version');
  expect(signatures.filter(({ replacedAt }) => !replacedAt)).toEqual([]);
  expect(contract.status).toBe('negotiating');
});

test('Field report: One person signs twice', async () => {
  await Promise.all([askCode(an), askCode(binh)]);
  await Promise.all([sign(binh), sign(binh)]);
  expect(await outcomeOf(sign(losingReplies(an, 'signElectronically')))).toBe('timed_out');
  for (const code of [fixedSigningCode, wrong, wrong, wrong]) await sign(an, code);
  await expectConcludedOnce();
  expect(await noticesOf(binh, state.contract.id, 'concluded')).toHaveLength(1);

  const next = await agreeContract([an, binh]);
  await askCode(an, next);
  expect(await attemptsLeftAfter(sign(an, wrong, next))).toBe(2);
});

test('Field report: One person signs twice, for an event', async () => {
  const live = await signAll([an, binh], state);
  const { startDate: effectiveDate, id: contractId } = live.contract;
  const newEvent = composeEvent(an, live, {
    terms: { type: 'breach_claim' },
    effectiveDate,
    reason: 'Trễ.',
  });
  await outcomeOf(signAll([losingReplies(an, 'signElectronically')], live, { newEvent }));
  const after = await signElectronically(
    an,
    live,
    { newEvent },
    { drawing, code: fixedSigningCode },
  );
  expect([after.events.length, after.anchors.length]).toEqual([1, 2]);
  expect(await noticesOf(binh, contractId, 'event_effective')).toHaveLength(1);
});

test('Field report: Everyone has signed and it stays pending, as nothing is written by halves', async () => {
  const { pool } = server.services;
  await signAll([binh], state);
  await askCode(an);
  await pool.query('alter table anchors add constraint out_of_order check (false) not valid');
  const outcome = await outcomeOf(sign(an));
  await pool.query('alter table anchors drop constraint out_of_order');
  expect(outcome).toBe('server_error');
  expect((await fetchContract(an, state.contract.id)).signatures).toHaveLength(1);
  await sign(an);
  await expectConcludedOnce();
});

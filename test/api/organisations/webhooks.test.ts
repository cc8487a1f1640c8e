import { webhookEndpoints } from '@giaplai/core/webhooks/endpoints';
import { HOUR, MINUTE } from '@giaplai/server/clock';
import { Webhook } from 'standardwebhooks';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { foundOrganisation, sendForOrganisation } from '../../../dev/sample/organisation-steps';
import { approveAll, sendContract, signAll } from '../../../dev/sample/steps';
import { localReach } from '../../../dev/webhook-reach';
import { serverForTests } from '../../support/api-server';
import { startReceiver } from '../../support/webhook-receiver';
import { outcomeOf } from '../contracts/helpers';

const reach = { ...localReach };
beforeEach(() => void Object.assign(reach, localReach));
const server = await serverForTests({ services: { webhooks: reach } });
const binh = await server.signUp();

async function company() {
  const an = await server.signUp();
  const organisationId = await foundOrganisation(an);
  async function hook(status: number | null, { host = '127.0.0.1', headers = {} } = {}) {
    const receiver = await startReceiver(status, headers);
    const { id, secret } = await an.api.call(webhookEndpoints.create, {
      organisationId,
      url: `http://${host}:${receiver.port}/`,
    });
    const named = { organisationId, webhookId: id };
    onTestFinished(async () => {
      await an.api.call(webhookEndpoints.delete, named);
      receiver.stop();
    });
    const log = async () => (await an.api.call(webhookEndpoints.deliveries, named)).items;
    return Object.assign(receiver, { named, secret, log });
  }
  async function send() {
    const state = await sendForOrganisation(organisationId, [an, binh]);
    await server.runDueJobs();
    return state;
  }
  return { an, organisationId, hook, send };
}

test('deliveries verify as Standard Webhooks, once each, and hold no content', async () => {
  const { an, organisationId, hook, send } = await company();
  const receiver = await hook(200);
  await sendContract([an, binh]);
  const { contract } = await signAll([an, binh], await approveAll([an, binh], await send()));
  await server.runDueJobs();

  const messages = receiver.requests.map(({ body, headers }) =>
    new Webhook(receiver.secret).verify(body, headers),
  );
  expect(messages.map(({ type }) => type)).toEqual(
    ['version_proposed', 'agreed', 'signed', 'signed', 'concluded'].map(
      (kind) => `contract.${kind}`,
    ),
  );
  expect(messages.at(-1)).toEqual({
    type: 'contract.concluded',
    timestamp: contract.concludedAt,
    data: {
      organisationId,
      contractId: contract.id,
      externalRef: null,
      status: 'in_force',
      revision: contract.revision,
      eventId: null,
      eventType: null,
    },
  });
  expect(await server.dump()).not.toContain(receiver.secret.slice(6));

  const [last] = await receiver.log();
  await an.api.call(webhookEndpoints.resend, { ...receiver.named, deliveryId: last.id });
  await server.runDueJobs();
  expect(receiver.requests.slice(-2).map(({ headers }) => headers['webhook-id'])).toEqual([
    last.id,
    last.id,
  ]);
  expect((await receiver.log())[0]).toMatchObject({
    state: 'delivered',
    attempts: 2,
    responseStatus: 200,
  });
});

test('each attempt resolves the host once, checks the answer, and connects only to it', async () => {
  const { hook, send } = await company();
  let lookUps = 0;
  reach.resolve = async () => (lookUps++, ['127.0.0.1']);
  const receiver = await hook(200, { host: 'localhost' });
  await send();
  expect([lookUps, receiver.requests.length]).toEqual([2, 1]);

  reach.allowedNetworks = [];
  await send();
  expect(receiver.requests).toHaveLength(1);
  expect((await receiver.log())[0]).toMatchObject({ state: 'pending', failure: 'address_refused' });
});

test('a redirect is not followed, and a 410 turns the webhook off', async () => {
  const { an, organisationId, hook, send } = await company();
  const elsewhere = await startReceiver();
  const moved = await hook(307, { headers: { location: elsewhere.url } });
  await hook(410);
  await send();
  elsewhere.stop();
  expect(elsewhere.requests).toEqual([]);
  expect(await moved.log()).toMatchObject([{ state: 'pending', responseStatus: 307 }]);
  expect((await an.api.call(webhookEndpoints.list, { organisationId })).items).toMatchObject([
    { state: 'on' },
    { state: 'failing' },
  ]);
});

test('signing and mail go on while a receiver stays silent', async () => {
  const { an, organisationId, hook } = await company();
  reach.timeoutMs = 10 * MINUTE;
  const silent = await hook(null);
  const sent = await sendForOrganisation(organisationId, [an, binh], {
    terms: { title: 'Không chờ ai' },
  });
  await expect.poll(() => silent.requests, { timeout: MINUTE }).toHaveLength(1);
  expect((await signAll([an, binh], await approveAll([an, binh], sent))).contract.status).toBe(
    'in_force',
  );
  await server.inbox.waitFor(binh.user.email, /Không chờ ai/);
  expect(silent.requests).toHaveLength(1);
});

test('Field report: Endless retries fill the disk', async () => {
  const { an, hook, send } = await company();
  reach.timeoutMs = 500;
  const [refusing, silent, disabled] = [await hook(400), await hook(null), await hook(400)];
  await send();
  await server.advance(2 * MINUTE);
  await an.api.call(webhookEndpoints.switch, { ...disabled.named, on: false });
  await server.advance(MINUTE);
  expect(await refusing.log()).toMatchObject([{ state: 'pending', attempts: 2 }]);
  for (let step = 0; step < 8; step++) await server.advance(11 * HOUR);
  await send();

  expect(await refusing.log()).toMatchObject([
    { state: 'failed', attempts: 8, nextAttemptAt: null },
  ]);
  expect(await silent.log()).toMatchObject([
    { state: 'failed', attempts: 8, failure: 'timed_out' },
  ]);
  const [stopped] = await disabled.log();
  expect(stopped).toMatchObject({ state: 'failed', attempts: 2 });
  expect(
    await outcomeOf(
      an.api.call(webhookEndpoints.resend, { ...disabled.named, deliveryId: stopped.id }),
    ),
  ).toBe('webhook_off');
  expect(
    server.inbox.to(an.user.email).filter(({ subject }) => /turned off/.test(subject)),
  ).toHaveLength(2);
});

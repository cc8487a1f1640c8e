import { constants, verify, X509Certificate } from 'node:crypto';
import { createProvider } from '@giaplai/server/certificates/providers/create-provider';
import { RSASSAPSSParams } from 'pkijs';
import { afterEach, describe, expect, test } from 'vitest';
import { testAuthority } from '../../../dev/certificates/authority';
import { localProviderSettings, providerServers } from '../../../dev/providers/local-providers';
import { partner, signerSecrets } from '../../../dev/providers/logins';
import { twoFactorSuffix } from '../../../dev/providers/misa';
import { signerApp } from '../../../dev/providers/signer-app';
import { account, documents, endingOf, login, orderFor, serve, signal } from './local-server';

const holder = { name: 'Nguyễn Thị Ánh', idNumber: account };
const held = [
  testAuthority.issue(holder),
  testAuthority.issue({ ...holder, standing: 'revoked' }),
  testAuthority.issue({ ...holder, key: 'ec' }),
];
const url = await serve(providerServers(async (name) => (name === account ? held : [])).fetch);
const providersWith = (secret?: string) =>
  Object.fromEntries(
    localProviderSettings(url, secret).map((entry) => [entry.id, createProvider(entry)]),
  );
const providers = providersWith();
const lastCaption = () => [...signerApp.requests.values()].at(-1)!.caption;

const verified = ({ signatures }, certificate = held[0]!, options = {}) =>
  signatures.map((signature, index) =>
    verify(
      'sha256',
      documents[index],
      { key: new X509Certificate(certificate.der).publicKey, ...options },
      signature,
    ),
  );

afterEach(() => signerApp.answers.clear());

const noCredit = 'Chứng thư số đã hết lượt ký';
const like769 = {
  refuse: ['refused', 'User rejected the request'],
  time_out: ['timed_out', 'Transaction timeout'],
  fail: ['rejected', noCredit],
};
const likeCsc = {
  refuse: ['refused', 'Người dùng từ chối ký'],
  time_out: ['rejected', 'Hết thời gian xác nhận'],
  fail: ['rejected', noCredit],
};
const endings = {
  vnpt: {
    refuse: ['refused', 'REJECTED'],
    time_out: ['timed_out', 'EXPIRED'],
    fail: ['rejected', noCredit],
  },
  viettel: {
    refuse: ['refused', null],
    time_out: ['timed_out', null],
    fail: ['failed', expect.stringMatching(/^4005: .*hết lượt ký/)],
  },
  misa: {
    refuse: likeCsc.refuse,
    time_out: ['failed', 'Hết thời gian xác nhận'],
    fail: ['failed', noCredit],
  },
  'decision-769': like769,
  'national-gateway': like769,
  csc: likeCsc,
  'csc-pin': likeCsc,
};

describe.each(Object.keys(providers))('%s', (id) => {
  const provider = providers[id]!;

  test('lists the certificates, and signs two digests in order under one confirmation', async () => {
    const { certificates } = await provider.listCertificates(login, signal);
    expect(certificates.map(({ certificate }) => Buffer.from(certificate))).toEqual(
      held.map(({ der }) => Buffer.from(der)),
    );
    expect(certificates[0]!.objection).toBeNull();

    const asked = signerApp.requests.size;
    const order = await orderFor(provider);
    const padding =
      order.scheme === 'rsa-pss'
        ? { padding: constants.RSA_PKCS1_PSS_PADDING, saltLength: 32 }
        : {};
    expect(verified(await endingOf(provider, order), held[0], padding)).toEqual([true, true]);
    expect(signerApp.requests.size).toBe(asked + 1);
  });

  test('shows the check code in the provider’s app, whatever the title', async () => {
    const title = `Hợp đồng <b>"số 1"</b> 合同 ${'🙂'.repeat(87)}`;
    expect(await endingOf(provider, await orderFor(provider, 0, { title }))).toMatchObject({
      state: 'signed',
    });
    expect(lastCaption()).toMatch(/^4821 - H/);
    expect(lastCaption().isWellFormed()).toBe(true);
  });

  test.each(Object.entries(endings[id]))(
    'passes on the ending "%s" in the provider’s words',
    async (answer, [state, message]) => {
      signerApp.answers.set(account, answer);
      expect(await endingOf(provider, await orderFor(provider))).toEqual({ state, message });
    },
  );

  test('says why a revoked certificate does not sign', async () => {
    expect((await endingOf(provider, await orderFor(provider, 1))).message).toContain('bị thu hồi');
  });

  test('finds nothing for an unknown signer', async () => {
    const listing = provider.listCertificates({ ...login, account: '999' }, signal);
    if (id === 'csc') expect((await listing).certificates).toEqual([]);
    else
      await expect(listing).rejects.toMatchObject({
        kind: 'login_refused',
        providerMessage: 'Không tìm thấy thuê bao',
      });
  });

  test('reports wrong secrets', async () => {
    await expect(
      providersWith('mistyped')[id]!.listCertificates({ account, password: 'mistyped' }, signal),
    ).rejects.toMatchObject({
      kind: id === 'csc' ? 'rejected' : 'login_refused',
      providerMessage: expect.any(String),
    });
  });

  test('hands back no password, PIN or code to be kept', async () => {
    const order = await orderFor(provider);
    const kept = JSON.stringify([order.session, order.keyId, await provider.start(order, signal)]);
    for (const secret of [partner.secret, ...Object.values(signerSecrets)])
      expect(kept).not.toContain(secret);
  });
});

test.each(['vnpt', 'viettel', 'misa', 'csc'])(
  '%s waits for the signer, and another process can go on',
  async (id) => {
    signerApp.answers.set(account, 'wait');
    const started = await providers[id]!.start(await orderFor(providers[id]!), signal);
    const waiting = await providers[id]!.poll(started.transaction, signal);
    expect(waiting.state).toBe('waiting');

    signerApp.answers.clear();
    expect(verified(await providersWith()[id]!.poll(waiting.transaction, signal))).toEqual([
      true,
      true,
    ]);
  },
);

test.each([
  ['vnpt', 'Chứng thư số đã bị thu hồi', 1],
  ['viettel', 'revoked', 2],
  ['misa', 'INACTIVE', 2],
  ['csc', 'revoked', 2],
  ['decision-769', null, 2],
  ['national-gateway', null, 0],
])('%s gives its objection and the issuers that it has', async (id, objection, issuers) => {
  const [, revoked] = (await providers[id]!.listCertificates(login, signal)).certificates;
  expect(revoked).toMatchObject({
    objection,
    chain: held[1]!.chain.slice(0, issuers).map((der) => new Uint8Array(der)),
  });
});

test('an ID number may be typed in groups', async () => {
  const { certificates } = await providers.vnpt!.listCertificates(
    { account: '001 190.012 345' },
    signal,
  );
  expect(certificates).toHaveLength(3);
});

test('Viettel logs in again when its token has run out, and spells the title in ASCII', async () => {
  const session = JSON.stringify({ account, token: 'run-out' });
  const order = await orderFor(providers.viettel!, 0, { session, title: 'Hợp đồng 12/2027/HĐMB' });
  expect(verified(await endingOf(providers.viettel!, order))).toEqual([true, true]);
  expect(lastCaption()).toBe('4821 - Hop dong 12 2027 HDMB');
});

test('MISA asks for a second factor, and gets the title as text', async () => {
  const list = (more: object) =>
    providers.misa!.listCertificates(
      { ...login, account: account + twoFactorSuffix, ...more },
      signal,
    );
  await expect(list({ password: 'wrong' })).rejects.toMatchObject({
    kind: 'login_refused',
    providerMessage: 'Mật khẩu không đúng',
  });
  await expect(list({})).rejects.toMatchObject({ kind: 'code_needed' });
  await expect(list({ code: '000000' })).rejects.toMatchObject({ kind: 'login_refused' });
  expect((await list({ code: signerSecrets.otp })).certificates).toHaveLength(3);

  await endingOf(providers.misa!, await orderFor(providers.misa!, 0, { title: '<b>A & B</b>' }));
  expect(lastCaption()).toBe('4821 - &lt;b&gt;A &amp; B&lt;/b&gt;');
});

test('CSC signs with ECDSA, and with PSS where a key offers nothing else', async () => {
  const ecdsa = await orderFor(providers.csc!, 2);
  expect(ecdsa.scheme).toBe('ecdsa');
  expect(verified(await endingOf(providers.csc!, ecdsa), held[2])).toEqual([true, true]);

  const pss = await orderFor(providers['csc-pin']!);
  expect(pss.scheme).toBe('rsa-pss');
  expect(
    RSASSAPSSParams.fromBER(Buffer.from(JSON.parse(pss.keyId).algorithm.signAlgoParams, 'base64')),
  ).toMatchObject({
    hashAlgorithm: { algorithmId: '2.16.840.1.101.3.4.2.1' },
    saltLength: 32,
  });
});

test('CSC asks for a PIN and a code where the key needs them', async () => {
  const provider = providers['csc-pin']!;
  expect((await provider.listCertificates(login, signal)).certificates[0]!.secrets).toEqual([
    'pin',
    'otp',
  ]);
  const order = await orderFor(provider, 0, { pin: '0000' });
  await provider.sendOtp!(order, signal);
  expect(await endingOf(provider, order)).toEqual({
    state: 'rejected',
    message: 'Mã PIN hoặc OTP không đúng',
  });
});

test('a CSC key that asks for nothing is offered only under its owner’s own login', async () => {
  const counts = [];
  for (const settings of localProviderSettings(url).filter(({ type }) => type === 'csc')) {
    const provider = createProvider(settings, async (address, init) => {
      const reply = await fetch(address, init);
      if (!address.endsWith('credentials/info')) return reply;
      return Response.json({ ...(await reply.json()), auth: { mode: 'explicit' } });
    });
    const { certificates } = await provider.listCertificates(login, signal);
    counts.push([provider.needsPassword, certificates.length]);
  }
  expect(counts).toEqual([
    [false, 0],
    [true, held.length],
  ]);
});

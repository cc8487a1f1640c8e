import { openDraft } from '@giaplai/client/contracts/drafts';
import { fetchContract } from '@giaplai/client/contracts/sharing';
import { certificateEndpoints as endpoints } from '@giaplai/core/certificates/endpoints';
import { fileEndpoints } from '@giaplai/core/files/endpoints';
import { Refusal } from '@giaplai/core/errors/refusal';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { agreeContract, draftContract } from '../../dev/sample/steps';
import { openApp, press, type } from './support/app';
import { MemoryApi } from './support/memory-api';
import { expectHeading, expectText } from './support/signing';

const described = {
  serial: '5401',
  subject: 'Nguyễn Thị Ánh',
  organisation: null,
  taxCode: null,
  issuer: 'Sông Hàn CA',
  notBefore: '2026-01-01T00:00:00.000Z',
  notAfter: '2029-01-01T00:00:00.000Z',
};
const certificate = { ...described, sha256: 'a'.repeat(64), status: 'valid', isOwn: true };
const misa = { id: 'misa', name: 'MISA eSign', accountKind: 'name', needsPassword: true };

let api, an, binh, state, latest;
beforeEach(async () => {
  api = new MemoryApi();
  [an, binh] = [await api.signUp(), await api.signUp()];
  state = await agreeContract([an, binh]);
  latest = null;
  api.on(endpoints.methods, () => ({ providers: [misa], usbToken: true }));
  api.on(endpoints.latestRequest, () => ({ request: latest }));
  api.on(endpoints.cancel, () => requestAt('cancelled'));
});

const openSign = () => openApp(api, an, `/contracts/${state.contract.id}/sign`);
const consent = () => press(/I have read this/, 'checkbox');
const requestAt = (stage, more = {}) =>
  (latest = {
    id: state.contract.id,
    subjectId: state.versions[0].id,
    mode: 'token',
    provider: 'USB Token',
    stage,
    secondsLeft: 120,
    code: null,
    checkCode: '4821',
    certificate: null,
    failure: null,
    providerMessage: null,
    ...more,
  });

test('remote signing asks for what the provider needs, and shows its words under our verdict', async () => {
  const remote = { mode: 'remote', provider: misa.name };
  api.on(endpoints.find, ({ code }) => {
    if (!code) throw new Refusal('provider_code_needed');
    return {
      certificates: [
        {
          ...certificate,
          keyHandle: 'old',
          secrets: [],
          status: 'revoked',
          providerMessage: 'CTS bị thu hồi',
        },
        { ...certificate, keyHandle: 'good', secrets: [], providerMessage: null },
      ],
    };
  });
  const started = jest.fn(() => requestAt('awaiting_signature', remote));
  api.on(endpoints.signRemotely, started);

  await openSign();
  await press('Sign with a certificate');
  await expectText('Tick the consent box before you sign.');
  await consent();
  await press('Sign with a certificate');
  await expectText(/can see what it holds, including your ID number/);
  await press('MISA eSign');
  await type('User name', ' anh ');
  await type('MISA eSign password', 'secret');
  await press('Find my certificates');
  await type('Code from the provider', '123456');
  await press('Find my certificates');
  expect(await screen.findByRole('radio', { name: /CTS bị thu hồi/ })).toBeDisabled();
  await press('Sign with this certificate');
  await expectHeading('Confirm in MISA eSign');
  expect(started.mock.calls[0][0]).toMatchObject({ keyHandle: 'good' });

  requestAt('failed', {
    ...remote,
    failure: 'provider_rejected',
    providerMessage: '<b>Hết lượt ký</b>',
  });
  await expectHeading('Signing failed');
  await expectText('<b>Hết lượt ký</b>');
  await press('Try again');
  expect(await screen.findByLabelText('User name')).toHaveDisplayValue('anh');
  expect(screen.getByLabelText('MISA eSign password')).toHaveDisplayValue('');
});

test('a hand-off begun on this screen shows its code, and is confirmed without another tap', async () => {
  api.on(endpoints.handOff, () => requestAt('awaiting_companion', { code: '01ABCDEFGH' }));
  api.on(endpoints.confirm, () => requestAt('awaiting_signature', { certificate }));
  await openSign();
  await consent();
  await press('Sign with a certificate');
  await press(/Sign with a USB token/);
  await expectText('01ABC-DEFGH');
  requestAt('awaiting_act', { certificate });
  await expectHeading('Enter the PIN on your computer');
  await expectText('4821');
});

test('a request that the server brings up needs consent and a tap, and its evidence is not taken on trust', async () => {
  const details = {
    ...described,
    provider: 'USB Token',
    scheme: 'ecdsa',
    timestampedAt: null,
    evidenceSha256: 'b'.repeat(64),
    evidenceSize: 1,
  };
  const confirmed = jest.fn(({ contractId, signature }, { user }) => {
    api.apply(
      contractId,
      { ...signature, type: 'sign', signatureBlobRef: contractId, certificate: details },
      user,
    );
    api.on(fileEndpoints.downloadPart, () => Uint8Array.of(0));
    return requestAt('signed');
  });
  api.on(endpoints.confirm, confirmed);
  api.on(endpoints.trustedRoots, () => ({ signing: [], timestamps: [] }));
  requestAt('awaiting_act', { certificate });

  await openSign();
  await press('Sign with this certificate');
  await expectText('Tick the consent box before you sign.');
  expect(confirmed).not.toHaveBeenCalled();

  await consent();
  await press('Continue signing');
  await press('Sign with this certificate');
  await expectHeading('Invalid signature');
  for (const text of ['Sông Hàn CA', '1 Jan 2026 – 1 Jan 2029', /^None. The signing time/])
    await expectText(text);
});

test('a party that must use a certificate is told when the server offers none', async () => {
  const parties = [an, binh].map(({ user }, at) => ({
    email: user.email,
    role: 'signer',
    side: 'AB'[at],
    requireCertificate: true,
  }));
  state = await agreeContract([an, binh], { parties });
  api.on(endpoints.methods, () => ({ providers: [], usbToken: false }));
  await openSign();
  await expectText(/Certificate signing is not set up/);
  expect(screen.queryByRole('button', { name: /^Sign / })).toBeNull();
});

test('a drafter can require a certificate of a signer', async () => {
  const { contract } = await draftContract([an]);
  await openApp(api, an, `/contracts/${contract.id}/edit`);
  await press('Add party');
  await type('E-mail', binh.user.email);
  fireEvent(screen.getByLabelText('Must sign with a certificate'), 'valueChange', true);
  await press('Add');
  await waitFor(async () => {
    const { parties } = await openDraft(an, await fetchContract(an, contract.id));
    expect(parties.map(({ requireCertificate }) => requireCertificate)).toEqual([false, true]);
  });
});

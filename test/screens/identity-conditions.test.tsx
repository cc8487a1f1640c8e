import { openDraft } from '@giaplai/client/contracts/drafts';
import { fetchContract } from '@giaplai/client/contracts/sharing';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { draftContract, sendContract } from '../../dev/sample/steps';
import { expectRoute, openApp, press } from './support/app';
import { MemoryApi } from './support/memory-api';
import { expectText } from './support/signing';

let api, an, binh;
beforeEach(async () => {
  api = new MemoryApi();
  an = await api.signUp({ kycMethod: 'video', kycVerifiedAt: '2026-05-04T03:00:00.000Z' });
  binh = await api.signUp({ fullName: 'Trần Thị Bình' });
});

test('an owner requires Video KYC of signers and verification of viewers', async () => {
  const { contract } = await draftContract([an]);
  await openApp(api, an, `/contracts/${contract.id}/edit`);
  await press('More options');
  for (const label of ['Require Video KYC', 'Require verified viewers'])
    fireEvent(screen.getByLabelText(label), 'valueChange', true);
  await waitFor(async () => {
    const { terms } = await openDraft(an, await fetchContract(an, contract.id));
    expect(terms).toMatchObject({ requireVideoKyc: true, requireVerifiedViewers: true });
  });
});

test('a signer with only eKYC is led to Video KYC where the contract requires it', async () => {
  const { contract } = await sendContract([an, binh], { terms: { requireVideoKyc: true } });
  await openApp(api, binh, `/contracts/${contract.id}`);
  await expectText('This contract requires signers to be verified by Video KYC.');
  await press('Go to Identity');
  await expectText('Book Video KYC');
});

test('an unverified viewer is led to Identity where the contract requires it', async () => {
  const viewer = await api.signUp({ kycStatus: 'none', fullName: 'Lê Văn Cường' });
  const { contract } = await sendContract([an, binh], {
    viewers: [viewer],
    terms: { requireVerifiedViewers: true },
  });
  await openApp(api, viewer, `/contracts/${contract.id}`);
  await expectText('Must verify to read');
  await press('Go to Identity');
  await expectRoute('/identity');
});

test('a counterparty sees how and when a signer was verified', async () => {
  const { contract } = await sendContract([an, binh]);
  await openApp(api, binh, `/contracts/${contract.id}`);
  await press(/^Nguyễn Văn An/);
  await expectText('Checked by Giáp Lai through Video KYC on 4 May 2026');
});

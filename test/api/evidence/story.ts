import { fetchContract } from '@giaplai/client/contracts/sharing';
import { uploadFile } from '@giaplai/client/files/upload';
import { DAY } from '@giaplai/server/clock';
import { afterAll, vi } from 'vitest';
import { testAuthority } from '../../../dev/certificates/authority';
import { startLocalChain } from '../../../dev/chain/local-chain';
import { madeUpIdNumber } from '../../../dev/identity/made-up-holder';
import { signWithCertificate } from '../../../dev/sample/certificate-steps';
import { agreeContract, recordEvent, signAll } from '../../../dev/sample/steps';
import { serverForTests } from '../../support/api-server';

const note = (name) => ({ name, mediaType: 'text/plain', bytes: new TextEncoder().encode(name) });

/** A contract signed with a certificate that expires tomorrow and by OTP, then an appendix and a claim. */
export async function story() {
  const node = await startLocalChain({ blockMs: 100 });
  afterAll(() => node.stop());
  const server = await serverForTests({ basePdfs: true, services: { chain: node.chain } });
  const anh = await server.signUp({ fullName: 'Nguyễn Thị Ánh' });
  const duc = await server.signUp({ fullName: 'Trần Văn Đức' });
  const anchored = (reader, { contract }) =>
    vi.waitUntil(
      async () => {
        const state = await fetchContract(reader, contract.id);
        return state.anchors.every(({ status }) => status === 'confirmed') && state;
      },
      { timeout: 90_000, interval: 250 },
    );

  const certificate = testAuthority.issue({
    name: anh.user.fullName,
    idNumber: madeUpIdNumber(anh.user.email),
    notAfter: new Date(Date.now() + DAY),
  });
  let state = await agreeContract([anh, duc], {
    terms: { number: '12/HĐMB', valueVnd: 1_500_000_000 },
    attachments: [note('Báo giá: đợt 1.txt')],
  });
  state = await signAll([duc], await signWithCertificate(anh, state, { certificate }));
  state = await recordEvent([duc, anh], state, {
    terms: { type: 'appendix', newValueVnd: 1_800_000_000 },
    attachments: [await uploadFile(duc, state.contract.id, note('../../附录.txt'))],
  });
  state = await recordEvent([duc], state, {
    terms: { type: 'breach_claim' },
    reason: 'Giao hàng chậm 12 ngày.',
  });
  return { node, server, anh, duc, anchored, state: await anchored(anh, state) };
}

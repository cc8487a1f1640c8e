import { MINUTE } from '@giaplai/server/clock';
import { expect, test } from 'vitest';
import { readyToken, signWithCertificate } from '../../../dev/sample/certificate-steps';
import { agreeContract } from '../../../dev/sample/steps';
import { serverForTests } from '../../support/api-server';

const server = await serverForTests({ basePdfs: true });
const an = await server.signUp({ fullName: 'Nguyễn Thị Ánh' });
const binh = await server.signUp({ fullName: 'Trần Thị Bình' });

test('Field report: Two people sign at the same moment, with certificates', async () => {
  const agreed = await agreeContract([an, binh]);
  const tries = await Promise.allSettled([an, binh].map((signer) => readyToken(signer, agreed)));
  const first = tries.findIndex(({ status }) => status === 'fulfilled');
  const [quicker, slower] = first === 0 ? [an, binh] : [binh, an];
  expect(tries[1 - first].reason).toMatchObject({
    code: 'signing_turn_taken',
    details: { name: quicker.user.fullName },
  });

  const signedOnce = await tries[first].value();
  await expect(readyToken(slower, agreed)).rejects.toMatchObject({ code: 'signed_pdf_changed' });
  const { contract, signatures, anchors } = await signWithCertificate(slower, signedOnce);
  expect([contract.status, signatures.length, anchors.length]).toEqual(['in_force', 2, 1]);
});

test('a signer who walks away loses the turn', async () => {
  const agreed = await agreeContract([an, binh]);
  const enterPin = await readyToken(an, agreed);
  await server.advance(3 * MINUTE);
  expect((await signWithCertificate(binh, agreed)).signatures).toHaveLength(1);
  await expect(enterPin()).rejects.toMatchObject({ code: 'signing_request_over' });
});

test('an update that alters the page is refused by the next signer’s device', async () => {
  const basePdfs = {
    ...an.basePdfs,
    async prepareSignature(turn) {
      const { update, digest } = await an.basePdfs.prepareSignature(turn);
      const altered = Buffer.from(update).toString('latin1').replace('(PAdES)', '(VOID!)');
      return { update: Buffer.from(altered, 'latin1'), digest };
    },
  };
  const state = await signWithCertificate({ ...an, basePdfs }, await agreeContract([an, binh]));
  await expect(readyToken(binh, state)).rejects.toMatchObject({ code: 'pdf_update_invalid' });
});

import { fetchContract } from '@giaplai/client/contracts/sharing';
import { verifyContract } from '@giaplai/client/verification/verify-contract';
import { handOffEndpoints } from '@giaplai/core/certificates/hand-off';
import { digestsToSign } from '@giaplai/core/certificates/to-sign';
import { MINUTE } from '@giaplai/server/clock';
import type { Page } from '@playwright/test';
import { base64 } from '@scure/base';
import { signerSecrets } from '../../dev/providers/logins';
import { signerApp } from '../../dev/providers/signer-app';
import { signWithCertificate } from '../../dev/sample/certificate-steps';
import { agreeContract, signAll } from '../../dev/sample/steps';
import { accessibilityFaults } from '../support/accessibility';
import { expect, test } from '../support/browser';
import { button, heading, shown } from '../support/locators';
import { certificateOf } from '../support/scripted-provider';

async function chooseWay(page: Page, way: RegExp) {
  await page.getByRole('checkbox', { name: /I have read this/ }).check();
  await button(page, 'Sign with a certificate').click();
  await button(page, way).click();
}

test('remote signing is declined once, then outlives a reload and puts the contract in force', async ({
  server,
  open,
}) => {
  const anh = await server.signUp({ fullName: 'Nguyễn Thị Ánh' });
  const binh = await server.signUp({ fullName: 'Trần Thị Bình' });
  const { contract } = await signWithCertificate(binh, await agreeContract([anh, binh]));
  const page = await open(anh, { path: `/contracts/${contract.id}/sign` });

  await button(page, 'Signature of Trần Thị Bình').click();
  await expect(heading(page, 'Valid signature')).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  const sign = async () => {
    await button(page, 'Find my certificates').click();
    await expect(page.getByRole('radio', { name: /Valid/ })).toBeChecked();
    for (const name of [/Expired/, /Revoked/])
      await expect(page.getByRole('radio', { name })).toBeDisabled();
    await button(page, 'Sign with this certificate').click();
  };
  signerApp.answers.set(anh.user.email, 'refuse');
  await chooseWay(page, /Viettel MySign/);
  await page.getByRole('textbox', { name: 'User name' }).fill(anh.user.email);
  await sign();
  await expect(heading(page, 'Signing declined')).toBeVisible();

  signerApp.answers.set(anh.user.email, 'wait');
  await button(page, 'Try again').click();
  await sign();
  await expect(heading(page, /^Confirm in Viettel MySign/)).toBeVisible();
  await page.reload();
  await expect(heading(page, /^Confirm in Viettel MySign/)).toBeVisible();
  expect(await accessibilityFaults(page)).toEqual([]);

  signerApp.answers.set(anh.user.email, 'approve');
  await expect(heading(page, 'Valid signature')).toBeVisible();
  await expect(shown(page, 'In force')).toBeVisible();
  const { signatures } = await verifyContract(binh, await fetchContract(binh, contract.id));
  expect(signatures.verdict).toBe('valid');
});

test('a provider’s own words stand under ours when it refuses the password or the PIN', async ({
  server,
  open,
}) => {
  const anh = await server.signUp({ fullName: 'Nguyễn Thị Ánh' });
  const { contract } = await agreeContract([anh, await server.signUp()]);
  const page = await open(anh, { path: `/contracts/${contract.id}/sign` });
  const logIn = async (password: string) => {
    await page.getByLabel(/ password$/).fill(password);
    await button(page, 'Find my certificates').click();
  };
  const signWith = async (pin: string) => {
    await logIn(signerSecrets.password);
    await button(page, 'Send the code').click();
    await page.getByLabel('Signing PIN').fill(pin);
    await page.getByLabel('Code from the provider').fill(signerSecrets.otp);
    await button(page, 'Sign with this certificate').click();
  };

  await chooseWay(page, /CSC PIN/);
  await page.getByRole('textbox', { name: 'User name' }).fill(anh.user.email);
  await logIn('not the password');
  await expect(page.getByRole('alert')).toHaveText(
    /did not accept these account details.*CSC PIN.*: \S/,
  );
  await signWith('0000');
  await expect(heading(page, 'Signing failed')).toBeVisible();
  await expect(shown(page, /^Message from CSC PIN/)).toBeVisible();
  await button(page, 'Try again').click();
  await signWith(signerSecrets.pin);
  await expect(shown(page, /RSA-PSS/)).toBeVisible();
});

test('a party that must use a certificate hands off to the companion, after a code has run out', async ({
  server,
  open,
}) => {
  const anh = await server.signUp({ fullName: 'Nguyễn Thị Ánh' });
  const binh = await server.signUp();
  const parties = [
    { email: anh.user.email, role: 'signer', side: 'A', requireCertificate: true },
    { email: binh.user.email, role: 'signer', side: 'B' },
  ];
  const { contract } = await signAll([binh], await agreeContract([anh, binh], { parties }));
  const page = await open(anh, { path: `/contracts/${contract.id}/sign` });
  await expect(shown(page, 'This contract requires you to sign with a certificate.')).toBeVisible();
  await expect(button(page, 'Sign electronically')).toHaveCount(0);

  const typedCode = shown(page, /^\w{5}-\w{5}$/);
  await chooseWay(page, /Sign with a USB token/);
  await expect(typedCode).toBeVisible();
  await server.advance(5 * MINUTE);
  await expect(heading(page, 'Time ran out')).toBeVisible();
  await button(page, 'Try again').click();
  await button(page, /Sign with a USB token/).click();

  const { ticket, checkCode, bodySha256 } = await server.api.call(handOffEndpoints.open, {
    code: await typedCode.innerText(),
  });
  await expect(page.getByRole('group', { name: 'Matching code' })).toContainText(checkCode);
  const { der, signDigest } = certificateOf(anh);
  await server.api.call(handOffEndpoints.choose, {
    ticket,
    certificate: base64.encode(der),
    chain: [],
    scheme: 'rsa-pkcs1',
  });
  await expect(heading(page, 'Enter the PIN on your computer')).toBeVisible();
  const { toSign } = await server.api.call(handOffEndpoints.progress, { ticket });
  const digests = digestsToSign({ ...toSign, bodySha256, certificate: der });
  expect(digests).toHaveLength(2);
  await server.api.call(handOffEndpoints.submit, {
    ticket,
    signatures: digests.map((digest) => base64.encode(signDigest(digest))),
  });
  await expect(heading(page, 'Valid signature')).toBeVisible();
  await expect(shown(page, 'In force')).toBeVisible();
});

import { signingPage } from '@giaplai/companion/page/signing-page';
import { createView } from '@giaplai/companion/page/view';
import { Refusal } from '@giaplai/core/errors/refusal';
import { expect, test } from 'vitest';

const view = createView({ preferences: {}, language: 'en', turn: '1' });
const request = {
  title: 'Lease',
  eventType: 'termination',
  signerName: 'An',
  bodySha256: 'ab',
  checkCode: '4821',
};
const summary = {
  subject: '<i>An</i>',
  issuer: 'CA',
  serial: '01',
  notAfter: '2028-12-31T17:00:00.000Z',
  status: 'valid',
  isOwn: true,
};
const pinPage = (token: object) =>
  String(
    signingPage(view, {
      request,
      stage: 'awaiting_signature',
      chosen: { summary, held: { token } },
    }),
  );

test('the PIN page names the event, and shows the certificate as text with its date in Vietnam', () => {
  const page = pinPage({});
  for (const text of [
    'Termination by agreement',
    '&lt;i&gt;An',
    'Until 1 January 2029',
    'type="password"',
  ])
    expect(page).toContain(text);
  expect(page).not.toContain('One try is left');
});

test('the PIN page passes on what the token reports', () => {
  expect(pinPage({ isLastTry: true })).toContain('One try is left');
  expect(pinPage({ isLocked: true })).toContain('The token is locked');
  expect(pinPage({ hasKeypad: true })).not.toContain('type="password"');
});

test('a broken driver is mentioned only when no certificate can be used', () => {
  const driverFaults = [new Refusal('driver_failed', { driver: 'fpt-ca.dll', reason: 'SIGSEGV' })];
  const pageWith = (status: string) =>
    String(
      signingPage(view, {
        request,
        stage: 'awaiting_certificate',
        driverFaults,
        offers: [{ summary: { ...summary, status }, held: { token: {} } }],
      }),
    );
  expect(pageWith('valid')).not.toContain('fpt-ca.dll');
  expect(pageWith('expired')).toMatch(
    /None of these can be used[^]*has expired[^]*fpt-ca\.dll failed \(SIGSEGV\)/,
  );
});

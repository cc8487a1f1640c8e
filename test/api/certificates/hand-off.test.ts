import { prepareCertificateAct } from '@giaplai/client/certificates/act';
import { startHandOff } from '@giaplai/client/certificates/signing';
import { composeEvent } from '@giaplai/client/contracts/events';
import { verifyContract } from '@giaplai/client/verification/verify-contract';
import { dateInVietnam } from '@giaplai/core/calendar';
import { certificateEndpoints } from '@giaplai/core/certificates/endpoints';
import { handOffEndpoints } from '@giaplai/core/certificates/hand-off';
import { MINUTE } from '@giaplai/server/clock';
import { base64 } from '@scure/base';
import { expect, onTestFinished, test, vi } from 'vitest';
import { makeCertificate } from '../../../dev/certificates/make-certificate';
import { madeUpIdNumber } from '../../../dev/identity/made-up-holder';
import { readyToken, signWithCertificate } from '../../../dev/sample/certificate-steps';
import { agreeContract, signAll } from '../../../dev/sample/steps';
import { serverForTests } from '../../support/api-server';
import { certificateOf } from '../../support/scripted-provider';

const server = await serverForTests();
const an = await server.signUp({ fullName: 'Nguyễn Thị Ánh' });
const binh = await server.signUp();
const [ownNumber, otherNumber] = [an, binh].map(({ user }) => madeUpIdNumber(user.email));

const agreed = (capacity = {}) =>
  agreeContract([an, binh], {
    parties: [
      { email: an.user.email, role: 'signer', side: 'A', ...capacity },
      { email: binh.user.email, role: 'signer', side: 'B' },
    ],
  });
const versionOf = (state) => ({ versionId: state.versions[0].id });
const handOff = (state, signer = an) => startHandOff(signer, state, versionOf(state));
const open = ({ code }) => server.api.call(handOffEndpoints.open, { code });
const outcomeOf = (promise) =>
  promise.then(
    () => 'done',
    ({ code }) => code,
  );
const offered = ({ der }) => ({ certificate: base64.encode(der), chain: [], scheme: 'rsa-pkcs1' });

test.each([
  ['rsa-pkcs1', 'rsa'],
  ['rsa-pss', 'rsa'],
  ['ecdsa', 'ec'],
])(
  'a token signs a contract into force with %s, and the other party verifies it',
  async (scheme, key) => {
    const certificate = certificateOf(an, { key });
    const state = await signAll(
      [binh],
      await signWithCertificate(an, await agreed(), { certificate, scheme }),
    );
    expect(state.contract.status).toBe('in_force');
    expect(state.signatures[0]).toMatchObject({
      provider: 'USB Token',
      certificate: {
        subject: 'Nguyễn Thị Ánh',
        issuer: 'Giáp Lai CA (thử nghiệm)',
        scheme,
        timestampedAt: expect.any(String),
      },
    });
    expect((await verifyContract(binh, state)).signatures).toEqual({
      verdict: 'valid',
      findings: [],
    });
  },
);

test('a party that must use a certificate signs the contract and its appendix with one', async () => {
  let state = await agreed({ requireCertificate: true });
  expect(await outcomeOf(signAll([an], state))).toBe('certificate_required');
  state = await signAll([binh], await signWithCertificate(an, state));

  const form = {
    terms: { type: 'appendix', newValueVnd: 5 },
    effectiveDate: dateInVietnam(server.clock.now()),
    reason: 'Đổi giá',
  };
  const newEvent = composeEvent(an, state, form);
  state = await signWithCertificate(an, state, { target: { newEvent } });
  state = await signWithCertificate(binh, state, {
    target: { eventId: newEvent.statement.eventId },
  });
  expect(state.events).toMatchObject([{ state: 'effective' }]);
  const { records } = await verifyContract(binh, state);
  expect(records.map(({ signatures }) => signatures.verdict)).toEqual(['valid', 'valid']);
});

test('a code works once, for five minutes, until another is asked for', async () => {
  const state = await agreed();
  const [replaced, request] = [await handOff(state), await handOff(state)];
  expect(await outcomeOf(open(replaced))).toBe('hand_off_code_wrong');
  expect(await server.dump()).not.toContain(request.code);
  expect(
    await outcomeOf(server.api.call(handOffEndpoints.progress, { ticket: request.code })),
  ).toBe('signing_request_over');

  const opened = await Promise.allSettled([open(request), open(request)]);
  expect(opened.flatMap(({ value }) => value ?? [])).toMatchObject([
    {
      title: state.contract.title,
      signerName: 'Nguyễn Thị Ánh',
      bodySha256: state.versions[0].sha256,
      checkCode: request.checkCode,
    },
  ]);

  const late = await handOff(state);
  await server.advance(5 * MINUTE);
  expect(await outcomeOf(open(late))).toBe('hand_off_code_wrong');
});

test('a code is bound to its signer and its statement, and the act to the chosen certificate', async () => {
  const [state, elsewhere] = [await agreed(), await agreed()];
  const request = await handOff(state);
  const { ticket } = await open(request);
  const selfMade = makeCertificate({ name: 'Nguyễn Thị Ánh', userIds: [`CCCD:${ownNumber}`] });
  const onToken = [certificateOf(binh), selfMade, { der: Uint8Array.of(1) }, certificateOf(an)].map(
    offered,
  );
  const { certificates } = await server.api.call(handOffEndpoints.check, {
    ticket,
    certificates: onToken,
  });
  expect(certificates).toMatchObject([
    { status: 'valid', isOwn: false },
    { status: 'untrusted' },
    null,
    { status: 'valid', isOwn: true },
  ]);
  const chosen = [];
  for (const one of onToken)
    chosen.push(await outcomeOf(server.api.call(handOffEndpoints.choose, { ticket, ...one })));
  expect(chosen).toEqual([
    'certificate_not_yours',
    'certificate_untrusted',
    'certificate_unreadable',
    'done',
  ]);

  const confirm = async (signer, signed, { sha256 }) => {
    const act = await prepareCertificateAct(signer, signed, versionOf(signed), sha256);
    return outcomeOf(
      signer.api.call(certificateEndpoints.confirm, {
        ...act,
        contractId: state.contract.id,
        requestId: request.id,
      }),
    );
  };
  expect(await confirm(binh, state, certificates[3])).toBe('signing_request_over');
  expect(await confirm(an, elsewhere, certificates[3])).toBe('stale_version');
  expect(await confirm(an, state, certificates[0])).toBe('invalid_input');
  expect(
    await outcomeOf(server.api.call(handOffEndpoints.submit, { ticket, signatures: ['AAAA'] })),
  ).toBe('signing_request_over');
  expect(await server.api.call(handOffEndpoints.refuse, { ticket })).toEqual({
    stage: 'refused',
    toSign: null,
  });
});

const company = {
  organisation: 'Công ty Sông Hàn',
  taxCode: '0100109106',
  authority: { basis: 'legal_representative' },
};

test.each([
  ['the party’s company', company, { taxCode: '0100109106' }, 'done'],
  ['the signer, as its officer', company, { taxCode: '0100109106', idNumber: ownNumber }, 'done'],
  ['the signer’s number as a tax code', {}, { taxCode: ownNumber }, 'done'],
  [
    'a colleague',
    company,
    { taxCode: '0100109106', idNumber: otherNumber },
    'certificate_not_yours',
  ],
  [
    'the signer, as another company’s officer',
    company,
    { taxCode: '0101248141', idNumber: ownNumber },
    'certificate_not_yours',
  ],
  [
    'the signer as an officer, for a company that gives no tax code',
    { ...company, taxCode: null },
    { taxCode: '0101248141', idNumber: ownNumber },
    'certificate_not_yours',
  ],
  [
    'the signer as an officer, in a private contract',
    {},
    { organisation: 'Công ty Sông Hàn', taxCode: '0100109106', idNumber: ownNumber },
    'certificate_not_yours',
  ],
  [
    'the signer, with their former tax code',
    {},
    { taxCode: '8000000002', idNumber: ownNumber },
    'done',
  ],
  [
    'someone whose number was typed as the party’s tax code',
    { ...company, taxCode: otherNumber },
    { taxCode: otherNumber },
    'certificate_not_yours',
  ],
  ['a branch of the company', company, { taxCode: '0100109106-001' }, 'certificate_not_yours'],
  [
    'a company, when the signer signs for themself',
    {},
    { taxCode: '0100109106' },
    'certificate_not_yours',
  ],
  ['a namesake with no number', {}, {}, 'certificate_not_yours'],
])('a valid certificate of %s', async (_, capacity, holder, expected) => {
  const certificate = certificateOf(an, { idNumber: undefined, ...holder });
  expect(await outcomeOf(readyToken(an, await agreed(capacity), { certificate }))).toBe(expected);
});

test('Field report: One person signs twice, with a token', async () => {
  const enterPin = await readyToken(an, await signAll([binh], await agreed()));
  await enterPin();
  const { signatures, anchors } = await enterPin();
  expect([signatures.length, anchors.length]).toEqual([2, 1]);
});

test.each([
  ['/ocsp', 'done'],
  ['/root.crl', 'certificate_unknown'],
  ['/tsa', 'timestamp_failed'],
])('while %s does not answer, signing is %s', async (path, expected) => {
  await server.advance(6 * MINUTE);
  const { pki } = server.services;
  const { fetch } = pki;
  const outage = vi
    .spyOn(pki, 'fetch')
    .mockImplementation((request) =>
      request.url.endsWith(path) ? Promise.reject(new Error('down')) : fetch(request),
    );
  onTestFinished(() => outage.mockRestore());
  expect(await outcomeOf(signWithCertificate(an, await agreed()))).toBe(expected);
});

import { signingConsent } from '@giaplai/core/contracts/acts';
import { wordFinding } from '@giaplai/core/verification/findings';
import { aspects } from '@giaplai/core/verification/verify';
import { describe, expect, test } from 'vitest';
import { anchored, hashOf, ourChain, signatureBy, signedContract, verified } from './evidence';

const stranger = `0x${'b'.repeat(40)}`;
const quotation = 'báo giá $&.pdf';

/** The aspects that are not valid, each as "verdict: finding, finding". */
async function faultsIn(contract) {
  const result = await verified(contract);
  const faulty = aspects.filter((aspect) => result[aspect].verdict !== 'valid');
  return Object.fromEntries(
    faulty.map((aspect) => {
      const { verdict, findings } = result[aspect];
      const named = findings.map(({ code, about = '' }) => `${code} ${about.split('@')[0]}`.trim());
      return [aspect, `${verdict}: ${[...new Set(named)].join(', ')}`];
    }),
  );
}

test('untouched evidence is valid in every record and aspect', async () => {
  const result = await verified(anchored(signedContract()));
  const valid = { verdict: 'valid', findings: [] };
  const allValid = { verdict: 'valid', document: valid, signatures: valid, chain: valid };
  expect(result).toEqual({ ...allValid, records: [allValid, allValid, allValid] });
});

describe('a change after anchoring', () => {
  test.each([
    [
      'the body',
      (it) => (it.files['body.json'][60] ^= 1),
      { document: 'differs: file_differs body.json' },
    ],
    [
      'a picture in the body',
      (it) => (it.files['logo.png'] = 'loge'),
      { document: 'differs: file_differs logo.png' },
    ],
    [
      'the base PDF',
      (it) => (it.files['base.pdf'] = ''),
      { document: 'differs: file_differs base.pdf' },
    ],
    [
      'an event’s reason',
      (it) => (it.files['claim.json'] += '.'),
      { document: 'differs: file_differs claim.json' },
    ],
    [
      'an attachment left out',
      (it) => (it.files[quotation] = { fault: 'missing' }),
      { document: `differs: file_missing ${quotation}` },
    ],
    [
      'a drawing',
      (it) => (it.files['an.json'] = 'another'),
      { signatures: 'differs: file_differs an.json' },
    ],
    [
      'the value',
      (it) => (it.records[0].statement.terms.valueVnd = 1),
      {
        signatures: 'differs: signature_differs an, signature_differs binh',
        chain: 'differs: record_differs',
      },
    ],
    [
      'a signing time',
      (it) => (it.records[0].signatures[0].signedAt = '2026-01-01T00:00:00.000Z'),
      { chain: 'differs: record_differs' },
    ],
    [
      'a signature taken from another record',
      (it) => (it.records[1].signatures[1] = it.records[0].signatures[0]),
      { signatures: 'differs: signature_differs an', chain: 'differs: record_differs' },
    ],
    [
      'an event dropped from the middle',
      (it) => [it.records, it.anchors].map((list) => list.splice(1, 1)),
      { chain: 'differs: link_broken' },
    ],
    [
      'an event dropped, and the next anchor pointed past it',
      (it) => {
        for (const list of [it.records, it.anchors]) list.splice(1, 1);
        it.anchors[1].previousHash = it.anchors[0].subjectHash;
      },
      { chain: 'differs: link_broken' },
    ],
    [
      'the first record dropped',
      (it) => [it.records, it.anchors].map((list) => list.shift()),
      { chain: 'differs: link_broken' },
    ],
    [
      'a Merkle path',
      (it) => it.anchors[0].inclusion.path.reverse(),
      { chain: 'differs: path_differs' },
    ],
    [
      'the block time',
      (it) => (it.anchors[0].blockTime = '2026-01-01T00:00:00.000Z'),
      { chain: 'differs: block_differs' },
    ],
    [
      'a transaction with another root',
      (it) => (it.reading.data = hashOf('')),
      { chain: 'differs: root_differs' },
    ],
    [
      'a transaction that only claims our address',
      (it) => (it.reading.sender = stranger),
      { chain: `differs: other_sender ${stranger}` },
    ],
    [
      'a transaction that its block lacks',
      (it) => (it.reading.state = 'absent'),
      { chain: 'differs: transaction_absent' },
    ],
  ])('%s', async (_, change, faults) => {
    const contract = anchored(signedContract());
    change(contract);
    expect(await faultsIn(contract)).toEqual(faults);
  });
});

describe('a false record that the server itself anchored', () => {
  test.each([
    [
      'a signer missing',
      ([version]) => version.signatures.pop(),
      { signatures: 'differs: signer_missing binh' },
    ],
    [
      'a counter-signature missing',
      ([, appendix]) => appendix.signatures.pop(),
      { signatures: 'differs: signer_missing an' },
    ],
    [
      'a notice that nobody signed',
      ([, , claim]) => claim.signatures.pop(),
      { signatures: 'differs: unsigned' },
    ],
    [
      'a notice from a viewer',
      ([, , claim]) => (claim.signatures = [signatureBy('chi', claim.statement)]),
      { signatures: 'differs: signer_unexpected chi' },
    ],
    [
      'two signatures swapped',
      ([
        {
          signatures: [a, b],
        },
      ]) => ([a.signer, b.signer] = [b.signer, a.signer]),
      { signatures: 'differs: signature_swapped binh, signature_swapped an' },
    ],
    [
      'one signature used twice',
      ([
        {
          signatures: [a, b],
        },
      ]) => Object.assign(b, a, { signer: b.signer }),
      { signatures: 'differs: signature_repeated binh, signature_swapped binh' },
    ],
    [
      'a drawing where a certificate was required',
      ([version]) => {
        version.statement.signers[1].requireCertificate = true;
        version.signatures = ['an', 'binh'].map((name) => signatureBy(name, version.statement));
      },
      { signatures: 'differs: certificate_required binh' },
    ],
    [
      'a notice given under another contract',
      ([, , claim]) => {
        claim.statement.contractId = 'another';
        claim.signatures = [signatureBy('binh', claim.statement)];
      },
      { document: 'differs: other_contract' },
    ],
  ])('%s', async (_, change, faults) => {
    const contract = signedContract();
    change(contract.records);
    expect(await faultsIn(anchored(contract))).toEqual(faults);
  });
});

describe('consistent evidence from elsewhere', () => {
  test('another sender differs, unless it is one of our former addresses', async () => {
    const contract = anchored(signedContract(), { ...ourChain, sender: stranger });
    expect(await faultsIn(contract)).toEqual({ chain: `differs: other_sender ${stranger}` });
    const chain = { ...ourChain, formerSenders: [`0x${'B'.repeat(40)}`] };
    expect(await faultsIn({ ...contract, chain })).toEqual({});
  });

  test('another chain differs', async () => {
    const contract = anchored(signedContract(), { ...ourChain, chainId: 31337 });
    expect(await faultsIn(contract)).toEqual({ chain: 'differs: other_chain 31337' });
  });
});

describe('what cannot be checked is neither valid nor different', () => {
  test.each([
    [
      'a file out of reach',
      (it) => (it.files['base.pdf'] = { fault: 'unavailable' }),
      { document: 'unchecked: file_unavailable base.pdf' },
    ],
    [
      'a key that no party confirmed',
      (it) => it.signerKeys.shift(),
      { signatures: 'unchecked: key_unconfirmed an' },
    ],
    [
      'a pending anchor',
      (it) => (it.anchors[2].inclusion = null),
      { chain: 'unchecked: not_recorded' },
    ],
    ['a node that is down', (it) => (it.reading = null), { chain: 'unchecked: chain_unread' }],
    [
      'a node that is behind',
      (it) => (it.reading.state = 'unknown'),
      { chain: 'unchecked: chain_unread' },
    ],
    [
      'the wrong node',
      (it) => (it.reading = { state: 'absent', chainId: 1 }),
      { chain: 'unchecked: node_on_other_chain 1' },
    ],
    [
      'one confirmation too few',
      (it) => (it.reading.confirmations = 11),
      { chain: 'unchecked: too_few_confirmations' },
    ],
    [
      'a verifier with no chain of its own',
      (it) => (it.chain = null),
      { chain: 'unchecked: chain_unread' },
    ],
    [
      'no records',
      (it) => (it.records = []),
      Object.fromEntries(aspects.map((aspect) => [aspect, 'unchecked: no_records'])),
    ],
  ])('%s', async (_, change, faults) => {
    const contract = anchored(signedContract());
    change(contract);
    expect(await faultsIn(contract)).toEqual(faults);
  });

  test('a certificate signature', async () => {
    const contract = signedContract();
    const claim = contract.records[2];
    const signing = {
      method: 'certificate',
      consent: signingConsent,
      certificateSha256: hashOf('certificate'),
      pdf: null,
    };
    claim.signatures = [
      {
        ...signatureBy('binh', claim.statement, signing),
        certificate: { evidenceSha256: hashOf('cms') },
      },
    ];
    expect(await faultsIn(anchored(contract))).toEqual({
      signatures: 'unchecked: certificate_unchecked binh',
    });
  });
});

test('a difference outweighs what is unchecked, stays with its record, and is put in words', async () => {
  const contract = { ...anchored(signedContract()), reading: null };
  contract.files[quotation] = 'cheaper';
  const result = await verified(contract);
  expect(result.verdict).toBe('differs');
  expect(result.records.map(({ verdict }) => verdict)).toEqual([
    'differs',
    'unchecked',
    'unchecked',
  ]);
  expect(wordFinding(result.document.findings[0], 'vi')).toBe(
    'Tệp “báo giá $&.pdf” không khớp với mã băm đã ký.',
  );
});

import { randomBytes } from 'node:crypto';
import { resolve } from 'node:path';
import { PDFDict, PDFName, PDFString } from '@cantoo/pdf-lib';
import { importFile } from '@giaplai/client/import/import-file';
import type { ImportedPdf } from '@giaplai/client/import/import-pdf';
import { bodyOf } from '@giaplai/core/body/builders';
import { limits } from '@giaplai/core/limits';
import { describe, expect, test } from 'vitest';
import { nodeResources } from '../../dev/documents/resources';
import { trialSignedPdf, trialSource } from '../../dev/documents/trial-signing';
import { pdfOf, png } from '../client/documents/files';
import { originalIn, pictureOfPage, qpdfComplaints, runOn, validSigners } from './pdf-tools';

const importBytes = (bytes: Uint8Array, password?: string) =>
  importFile({ bytes }, { ...nodeResources(), password }) as Promise<ImportedPdf>;

async function signSoundly(bytes: Uint8Array, password?: string) {
  const signed = await trialSignedPdf(trialSource(await importBytes(bytes, password)));
  expect(validSigners(signed)).toEqual(['Nguyễn Thị Ánh', 'Trần Văn Đức']);
  expect(qpdfComplaints(signed)).toEqual([]);
  return signed;
}

const written = { format: 'written', document: bodyOf(['Giá']), images: {} } as const;

test('Field report: Rotated pages', async () => {
  const turns = ['--rotate=90:2', '--rotate=180:3', '--rotate=270:4'];
  const rotated = runOn('qpdf', await pdfOf(['1', '2', '3', '4']), ...turns, '-').bytes;
  const signed = await signSoundly(rotated);
  for (const page of [1, 2, 3, 4])
    expect(Buffer.compare(pictureOfPage(signed, page), pictureOfPage(rotated, page))).toBe(0);

  const allTurned = await pdfOf(['1'], {
    change: ({ catalog, context }) => catalog.Pages().set(PDFName.Rotate, context.obj(90)),
  });
  const rotations = (pdf: Uint8Array) =>
    runOn('pdfinfo', '-l', '9', pdf).text.match(/(?<=rot: +)\d+/g);
  expect(rotations(signed)).toEqual(['0', '90', '180', '270', '0']);
  expect(rotations(await signSoundly(allTurned))).toEqual(['90', '0']);
});

describe('Field report: Encrypted PDF accepted, then cannot be finished', async () => {
  const plain = await pdfOf(['Price 100'], {
    change(document) {
      document.setTitle('');
      const { context } = document;
      context
        .lookup(context.trailerInfo.Info, PDFDict)
        .set(PDFName.Title, PDFString.of('Point a\\)'));
    },
  });

  test.each([
    ['AES-256', 'secret', ['256', '--']],
    ['AES-256, compressed', 'mật khẩu', ['256', '--', '--object-streams=generate']],
    ['AES-128', 'secret', ['128', '--use-aes=y', '--cleartext-metadata', '--']],
    ['RC4', 'secret', ['40', '--', '--allow-weak-crypto']],
    ['restrictions only', '', ['256', '--modify=none', '--']],
  ])('%s', async (_, password, options) => {
    const locked = runOn('qpdf', '--encrypt', password, 'owner', ...options, plain, '-').bytes;
    if (password) {
      await expect(importBytes(locked)).rejects.toMatchObject({ code: 'pdf_password_needed' });
      await expect(importBytes(locked, 'guess')).rejects.toMatchObject({
        code: 'pdf_password_wrong',
      });
    }
    const signed = await signSoundly(locked, password.normalize('NFD'));
    expect(runOn('pdftotext', signed, '-').text).toContain('Price 100');
  });
});

test('Field report: A later signature breaks or removes an earlier one', async () => {
  const signedBefore = await signSoundly(await pdfOf(['Price 100']));
  const original = originalIn(await signSoundly(signedBefore), signedBefore.length);
  expect(Buffer.compare(original, signedBefore)).toBe(0);
});

test('Field report: Non-Latin names break the evidence PDF (signed PDF)', async () => {
  const names = ['Nguyễn Thị Ánh', 'Trần Văn Đức', '김민준', '张伟'];
  const signers = [...names, 'สมชาย 🙂'].map((name, at) => ({
    name,
    email: `${at}@example.test`,
    side: 'AB'[at % 2]!,
  }));
  const { text } = runOn('pdftotext', await trialSignedPdf(trialSource(written, signers)), '-');
  // Once above the signer's field, and once in it.
  for (const name of names) expect(text.split(name)).toHaveLength(3);
});

test('Field report: Accents in the certificate corrupt the signature', async () => {
  const { text } = runOn('pdfsig', '-nocert', await trialSignedPdf(trialSource(written)));
  expect(text).toMatch(
    /CN=Nguyễn Thị Ánh,ST=Đà Nẵng,C=VN[^#]*ETSI.CAdES.detached[^#]*Signature is Valid/,
  );
});

test('the largest PDF still fits the store once it has a cover and signatures', async () => {
  const large = await pdfOf(['Scan'], {
    change({ catalog, context }) {
      const scan = context.register(context.stream(randomBytes(limits.fileBytes - 4096)));
      catalog.set(PDFName.of('Perms'), context.obj({ Scan: scan }));
    },
  });
  expect((await signSoundly(large)).length).toBeLessThan(limits.storedFileBytes);
});

test('check:import prints one line of JSON, and its exit code says whether the file was taken', async () => {
  const [tsx, script] = ['node_modules/.bin/tsx', 'scripts/check-import.ts'].map((path) =>
    resolve(path),
  );
  const check = (bytes: Uint8Array) => runOn('env', '-u', 'INIT_CWD', tsx!, script!, bytes);
  expect(check(await pdfOf(['Price 100']))).toMatchObject({
    status: 0,
    text: '{"ok":true,"reason":null,"pages":1,"text":"Price 100","notes":[]}\n',
  });
  const misindexed = Buffer.from(await pdfOf(['One', 'Two', 'Three']))
    .toString('latin1')
    .replace('1 0 obj', `${' '.repeat(17)}$&`)
    .replace(/(?<=startxref\n)\d+/, (offset) => String(Number(offset) + 17));
  expect(check(Buffer.from(misindexed, 'latin1'))).toMatchObject({
    status: 0,
    text: expect.stringContaining('"pages":3'),
  });
  expect(check(png)).toMatchObject({ status: 1, text: expect.stringContaining('PNG picture') });
});

import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { exportDocx } from '@giaplai/client/export/docx';
import { importFile } from '@giaplai/client/import/import-file';
import type { ImportedPdf } from '@giaplai/client/import/import-pdf';
import { importWord } from '@giaplai/client/import/import-word';
import { redline } from '@giaplai/client/redline/redline';
import { plainText } from '@giaplai/core/body/plain-text';
import { describe, expect, test } from 'vitest';
import { nodeResources } from '../../dev/documents/resources';
import { trialSignedPdf, trialSource } from '../../dev/documents/trial-signing';
import { marked } from '../client/documents/marked';
import { originalIn, pictureOfPage, qpdfComplaints, validSigners } from './pdf-tools';

const corpus = process.env.CORPUS_DIR;
const read = (...path: string[]) => readFileSync(join(corpus!, ...path));
const newSigners = ['Nguyễn Thị Ánh', 'Trần Văn Đức'];

function manifest(folder: string): Record<'file' | 'phrase' | 'pages' | 'password', string>[] {
  if (!corpus) return [];
  const [columns, ...rows] = String(read(folder, 'manifest.tsv'))
    .trim()
    .split('\n')
    .map((line) => line.split('\t'));
  return rows.map(
    (row) =>
      Object.fromEntries(
        columns!.map((name, at) => [name, row[at] === 'none' ? '' : row[at]]),
      ) as never,
  );
}

describe.skipIf(!corpus)('the corpus', () => {
  test.each(manifest('pdf'))(
    '$file imports and is signed unharmed',
    async ({ file, phrase, pages, password }) => {
      const bytes = read('pdf', file);
      const body = (await importFile({ bytes }, { ...nodeResources(), password })) as ImportedPdf;
      expect(body.pages).toHaveLength(Number(pages));
      expect(body.pages.join('\n')).toContain(phrase);
      expect(bytes.equals(body.bytes)).toBe(password === '-');

      const signed = await trialSignedPdf(trialSource(body));
      expect(validSigners(signed)).toEqual(newSigners);
      expect(qpdfComplaints(body.bytes)).toEqual(expect.arrayContaining(qpdfComplaints(signed)));
      const original = originalIn(signed, body.bytes.length);
      expect(Buffer.compare(original, body.bytes)).toBe(0);
      expect(validSigners(original)).toEqual(validSigners(bytes));
      // This form leaves its values for the reader to draw, so its cover holds no reading copy.
      if (file !== 'acroform-libreoffice.pdf')
        for (const page of new Set([1, Number(pages)]))
          expect(Buffer.compare(pictureOfPage(signed, page), pictureOfPage(body.bytes, page))).toBe(
            0,
          );
    },
  );

  test.each(manifest('docx'))(
    '$file imports, survives Word and is signed',
    async ({ file, phrase }) => {
      const body = importWord(read('docx', file));
      expect(plainText(body.document)).toContain(phrase);
      const returned = importWord(await exportDocx(body.document, body.images));
      expect(redline(body.document, returned.document).verdict).toBe('same');

      const signed = await trialSignedPdf(trialSource(body));
      expect(validSigners(signed)).toEqual(newSigners);
      expect(qpdfComplaints(signed)).toEqual([]);
    },
  );

  test('a counterparty’s untracked edit shows exactly its differences', () => {
    const [sent, returned] = ['v1', 'v2'].map(
      (version) => importWord(read('docx', `vi-distribution-${version}.docx`)).document,
    );
    const result = redline(sent!, returned!);
    expect(result.changeCount).toBe(5);
    expect(
      marked(result).map((clause) => clause.match(/\[-.*?-\]|\{\+.*?\+\}/g)!.join('')),
    ).toEqual([
      '{+không +}[-quyền -]{+ trong thời hạn hợp đồng+}',
      '[-30-]{+60+}',
      '[-đia-]{+địa+}',
      '[-8-]{+12+}',
      '[-một bên có quyền khởi kiện-]{+giải quyết bằng Trọng tài thương mại+}' +
        '[-Tòa án nhân dân có thẩm quyền nơi Bên A đặt trụ sở-]{+thành phố Cần Thơ+}',
    ]);
  });
});

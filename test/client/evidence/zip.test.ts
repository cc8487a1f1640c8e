import { openPackage } from '@giaplai/client/evidence/open-package';
import { unzip } from '@giaplai/client/evidence/zip';
import { isRefusal } from '@giaplai/core/errors/refusal';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import { expect, test } from 'vitest';

const content = Buffer.from('nội dung '.repeat(50));
const zipOf = (...paths) =>
  Buffer.from(zipSync(Object.fromEntries(paths.map((path) => [path, content]))));
const open = (file) => openPackage(file, { unzip });
const renamed = (zip, from, to) => Buffer.from(zip.toString('latin1').replace(from, to), 'latin1');

function declaring(size) {
  const zip = zipOf('manifest.json');
  zip.writeUInt32LE(size, zip.indexOf('PK\x01\x02') + 24);
  return zip;
}

test('a package that was unzipped and zipped again on a Mac has the same files', async () => {
  const members = await open(
    zipOf(
      'Hồ sơ/manifest.json',
      'Hồ sơ/records/0001/body.pdf',
      'Hồ sơ/.DS_Store',
      '__MACOSX/Hồ sơ/._manifest.json',
    ),
  );
  expect([...members.keys()]).toEqual(['manifest.json', 'records/0001/body.pdf']);
  expect(content.equals(members.get('manifest.json'))).toBe(true);
});

test.each([
  ['an empty file', () => new Uint8Array(), 'not_a_package'],
  ['a PDF', () => Buffer.from('%PDF-1.7'), 'not_a_package'],
  ['another zip', () => zipOf('word/document.xml'), 'not_a_package'],
  ['a bulk export', () => zipOf('register.csv', '0001-a.zip'), 'several_packages'],
  ['a zip cut short', () => zipOf('manifest.json').subarray(0, -30), 'package_damaged'],
  [
    'two files of one name',
    () => renamed(zipOf('manifest.json', 'a.pdf', 'b.pdf'), /b\.pdf/g, 'a.pdf'),
    'package_damaged',
  ],
  [
    'a file with two names',
    () => renamed(zipOf('manifest.json', 'a.pdf'), 'a.pdf', 'b.pdf'),
    'package_damaged',
  ],
  ['a file longer than it declares', () => declaring(content.length - 1), 'package_damaged'],
  ['a file that declares 2 GB', () => declaring(2 ** 31), 'package_too_large'],
  [
    '10,001 files',
    () => zipSync({ ...Array(10_001).fill(new Uint8Array()) }, { level: 0 }),
    'package_too_large',
  ],
])('%s is refused', async (_, make, code) => {
  await expect(open(make())).rejects.toMatchObject({ code });
});

test('whichever byte of a zip is changed, it opens or is refused in words', async () => {
  const whole = zipOf('manifest.json', 'SHA256SUMS');
  const change = fc.tuple(fc.nat(whole.length - 1), fc.integer({ min: 1, max: 255 }));
  await fc.assert(
    fc.asyncProperty(change, ([at, bits]) =>
      open(whole.map((byte, index) => (index === at ? byte ^ bits : byte))).then(
        () => true,
        isRefusal,
      ),
    ),
    { seed: 1, numRuns: 300 },
  );
});

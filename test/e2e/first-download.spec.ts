import { gzipSync } from 'node:zlib';
import { expect, test } from '../support/browser';

test.skip(Boolean(process.env.WEB_APP_URL), 'Only the exported app is minified and split.');

test('at most 700 KB of gzipped JavaScript comes before sign-in, with no heavy library', async ({
  open,
}) => {
  const page = await open();
  await page.getByRole('button', { name: 'Sign in', exact: true }).waitFor();
  const fetched = await page.evaluate(() =>
    performance.getEntriesByType('resource').map(({ name }) => name),
  );
  const scripts = await Promise.all(
    fetched
      .filter((url) => url.endsWith('.js'))
      .map(async (url) => (await page.request.get(url)).body()),
  );
  const bytes = scripts.reduce((sum, script) => sum + gzipSync(script).length, 0);
  expect(bytes).toBeGreaterThan(0);
  expect(bytes).toBeLessThanOrEqual(700_000);

  const traces = {
    editor: 'ProseMirror-focused',
    'pdf.js': 'pdfjsLib',
    pkijs: 'TBSCertificate',
    hpke: 'HPKE-v1',
  };
  const loaded = Object.entries(traces).filter(([, trace]) =>
    scripts.some((script) => new RegExp(trace, 'i').test(script.toString())),
  );
  expect(loaded).toEqual([]);
});

import { join } from 'node:path';
import envPaths from 'env-paths';
import open from 'open';
import { driverFolders } from './drivers/discover';
import { startCompanion } from './start';

const { url } = await startCompanion({
  preferencesFile: join(envPaths('giaplai', { suffix: '' }).config, 'companion.json'),
  driverFolders: driverFolders(),
});

console.log(`Giáp Lai: ${url}`);
console.log('Giữ cửa sổ này mở trong khi ký. Nhấn Ctrl+C để thoát.');
console.log('Keep this window open while you sign. Press Ctrl+C to quit.');

// Where no browser opens, the address above does as well.
if (!process.argv.includes('--no-open')) await open(url).catch(() => undefined);

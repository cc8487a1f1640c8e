import { join } from 'node:path';
import { changePreferences } from '@giaplai/companion/preferences';
import { startCompanion } from '@giaplai/companion/start';
import { exitOnError } from '@giaplai/server/setup-error';
import { testAuthority, type Applicant } from '../certificates/authority';
import { madeUpIdNumber } from '../identity/made-up-holder';
import { cast } from '../sample/cast';
import { createSoftToken, softTokenDriver, tokenPin } from './soft-token';

function applicant(who: keyof typeof cast): Applicant {
  return { name: cast[who].fullName, idNumber: madeUpIdNumber(cast[who].email) };
}

/** The real companion, with a software token that holds certificates of the test logins. */
async function main(): Promise<void> {
  const token = createSoftToken([
    testAuthority.issue(applicant('an')),
    testAuthority.issue({ ...applicant('an'), standing: 'expired' }),
    testAuthority.issue({ ...applicant('an'), standing: 'revoked' }),
    testAuthority.issue({ ...applicant('binh'), key: 'ec' }),
  ]);
  process.on('exit', token.destroy);
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());

  const preferencesFile = join(token.folder, 'companion.json');
  await changePreferences(preferencesFile, {
    server: `http://127.0.0.1:${process.env.PORT || 3000}`,
    driver: softTokenDriver,
  });
  const { url } = await startCompanion({ preferencesFile, driverFolders: [] });
  console.log(`The token signs for ${cast.an.email} and ${cast.binh.email}. PIN: ${tokenPin}`);
  console.log(`Ready: ${url}`);
}

main().catch(exitOnError);

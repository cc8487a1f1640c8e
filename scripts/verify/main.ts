import { verifyPackage } from '@giaplai/client/evidence/verify-package';
import { describeCheck } from './describe';
import { readGivenFile, readOptions } from './options';
import { ownVerifier } from './own-verifier';

const exitCodes = { valid: 0, differs: 1, unchecked: 2, refused: 3 };

try {
  const options = readOptions(process.argv.slice(2));
  const file = await readGivenFile(options.file);
  const checked = await verifyPackage(file, await ownVerifier(options));
  console.log(options.json ? JSON.stringify(checked) : describeCheck(checked, options));
  process.exitCode = exitCodes[checked.verification.verdict];
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = exitCodes.refused;
}

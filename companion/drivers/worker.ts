import { findCertificates } from '../pkcs11/certificates';
import { faultOf, type Fault } from '../pkcs11/faults';
import { loadLibrary, tolerating, type Library } from '../pkcs11/library';
import { signDigests, type TokenOrder } from '../pkcs11/sign';

export interface Job {
  driver: string;
  /** Without one, the job is to list certificates. */
  order?: TokenOrder;
}

export type JobResult = { value: unknown } | { fault: Fault };

let library: Library | undefined;

function run({ driver, order }: Job): JobResult {
  try {
    library = loadLibrary(driver);
    library('C_Initialize', null);
    return {
      value: order
        ? signDigests(library, order)
        : findCertificates(library).map(({ held }) => held),
    };
  } catch (error) {
    return { fault: library ? faultOf(error) : { code: 'driver_unloadable', reason: '' } };
  }
}

process.once('message', (job: Job) => {
  // The result leaves first, so that a driver which crashes as it closes does not lose a signature.
  process.send?.(run(job), () => {
    tolerating([], () => library?.('C_Finalize', null));
    process.exit();
  });
});

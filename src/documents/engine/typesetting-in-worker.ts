import { Refusal } from '@giaplai/core/errors/refusal';
import { resultOf, type Outcome } from './outcome';
import type { Typesetting } from './types';

let running: Worker | undefined;

function start(): Worker {
  const worker = new Worker(new URL('./typesetting-worker', window.location.href));
  worker.addEventListener('error', () => {
    worker.terminate();
    running = undefined;
  });
  return worker;
}

function inWorker(name: keyof Typesetting): (...args: unknown[]) => Promise<Uint8Array> {
  return (...args) =>
    new Promise<Outcome>((resolve, reject) => {
      const worker = (running ??= start());
      // Its tasks catch their own errors, so this one means that its code could not be loaded.
      const fail = (): void => reject(new Refusal('unreachable'));
      worker.addEventListener('error', fail);
      const { port1, port2 } = new MessageChannel();
      port1.onmessage = ({ data }) => {
        worker.removeEventListener('error', fail);
        port1.close();
        resolve(data);
      };
      worker.postMessage([name, args], [port2]);
    }).then(resultOf<Uint8Array>);
}

export const typesettingInWorker: Typesetting = {
  typesetSheets: inWorker('typesetSheets'),
  typesetReport: inWorker('typesetReport'),
  exportPdf: inWorker('exportPdf'),
};

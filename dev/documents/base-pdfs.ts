import type { BasePdfs } from '@giaplai/client/device';
import { nodeResources } from './resources';

/** Loads the PDF libraries on first use, as the app does. */
export function nodeBasePdfs(appUrl: string): BasePdfs {
  const load = async (): Promise<BasePdfs> =>
    (await import('@giaplai/client/pdf/base-pdfs')).createBasePdfs(nodeResources(appUrl));
  return {
    make: async (source) => (await load()).make(source),
    check: async (source, pdf) => (await load()).check(source, pdf),
    prepareSignature: async (turn) => (await load()).prepareSignature(turn),
  };
}

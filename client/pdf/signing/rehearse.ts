import { PDFContext } from '@cantoo/pdf-lib';
import type { DocumentResources } from '../resources';
import { appearanceOf } from './appearance';
import { createLettering } from './lettering';

/** Draws a record and throws it away, so that the fonts are open when the last signer taps. */
export async function rehearseRecord(
  fullName: string,
  resources: Pick<DocumentResources, 'loadFont'>,
): Promise<void> {
  const lettering = createLettering(resources);
  const signedAt = new Date().toISOString();
  await appearanceOf({ signer: { fullName }, signedAt, certificate: null }, lettering);
  lettering.embed(PDFContext.create());
}

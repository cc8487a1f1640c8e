import type { BasePdfSource } from '../../device';
import { layOutBody, type WrittenBody } from '../../export/layout/body';
import { pageFooter } from '../../export/layout/footer';
import { createTypesetter } from '../../export/layout/typesetter';
import type { DocumentResources } from '../resources';
import { attachmentNotice, groupedCode, signaturePage } from './signature-page';

export interface SheetsSource {
  statement: BasePdfSource['statement'];
  written: WrittenBody | null;
  /** The name under which an imported PDF is attached, when it is. */
  attachedAs: string | null;
  appUrl: string;
}

/** The pages that the app lays out: a written body, if there is one, and the signature page. */
export function typesetSheets(
  { statement, written, attachedAs, appUrl }: SheetsSource,
  resources: Pick<DocumentResources, 'loadFont'>,
): Promise<Uint8Array> {
  const typesetter = createTypesetter(resources);
  const body = written && layOutBody(written, typesetter);
  const notice = attachedAs ? attachmentNotice(attachedAs, typesetter) : [];
  const stack = signaturePage(statement, notice, appUrl, typesetter);
  return typesetter.render({
    ...body,
    content: body ? [body.content, { stack, pageBreak: 'before' }] : stack,
    footer: pageFooter(`Mã tra cứu / Look-up code: ${groupedCode(statement)}`, body !== null),
  });
}

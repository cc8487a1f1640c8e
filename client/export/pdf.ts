import type { DocumentResources } from '../pdf/resources';
import { layOutBody, type WrittenBody } from './layout/body';
import { pageFooter } from './layout/footer';
import { createTypesetter } from './layout/typesetter';

export async function exportPdf(
  body: WrittenBody,
  title: string,
  resources: Pick<DocumentResources, 'loadFont'>,
): Promise<Uint8Array> {
  const typesetter = createTypesetter(resources);
  return typesetter.render({
    ...layOutBody(body, typesetter),
    info: { title, creator: 'Giáp Lai' },
    footer: pageFooter(),
  });
}

import { bodyDocumentSchema } from '@giaplai/core/body/schema';
import { canonicalBytes, canonicalHash } from '@giaplai/core/crypto/canonical';
import { uuidFromHex } from '@giaplai/core/crypto/ids';
import { parseOrRefuse, refuseUnless } from '@giaplai/core/errors/refusal';
import { hashSchema, lineSchema } from '@giaplai/core/fields';
import { templateEndpoints, templateLimits } from '@giaplai/core/templates/endpoints';
import { base64, hex } from '@scure/base';
import { z } from 'zod';
import type { Device, LoadedBody } from '../device';
import type { Place } from '../sealing/envelope';
import { openJson, sealJson } from '../sealing/sealed-json';

type WrittenBody = Extract<LoadedBody, { format: 'written' }>;

export const templateNameSchema = z.object({ name: lineSchema(1, 200) });
// Pictures are kept inside, since a stored file belongs to one contract.
const contentSchema = z.object({
  document: bodyDocumentSchema,
  images: z.array(z.tuple([hashSchema, z.base64()])),
});

export interface OwnTemplate {
  id: string;
  name: string;
  createdAt: string;
}

const placeOf = (id: string, part: 'name' | 'content'): Place => ({
  contractId: null,
  recordId: `${id}/${part}`,
  purpose: 'template',
});

/** Replaces the template of the same name, if there is one. */
export async function saveOwnTemplate(
  { api, crypto, keys: { personalKey } }: Device,
  name: string,
  { document, images }: WrittenBody,
): Promise<void> {
  const named = parseOrRefuse(templateNameSchema, { name });
  const templateId = uuidFromHex(
    canonicalHash({ secret: hex.encode(personalKey), template: named.name }),
  );
  const content = {
    document,
    images: Object.entries(images).map(([sha256, bytes]) => [sha256, base64.encode(bytes)]),
  };
  refuseUnless(canonicalBytes(content).length <= templateLimits.bytes, 'template_too_large');
  await api.call(templateEndpoints.save, {
    templateId,
    sealedName: await sealJson(crypto, personalKey, placeOf(templateId, 'name'), named),
    sealedContent: await sealJson(crypto, personalKey, placeOf(templateId, 'content'), content),
  });
}

export async function listOwnTemplates({ api, crypto, keys }: Device): Promise<OwnTemplate[]> {
  const { items } = await api.call(templateEndpoints.list, {});
  return Promise.all(
    items.map(async ({ sealedName, ...template }) => ({
      ...template,
      ...(await openJson(
        crypto,
        keys.personalKey,
        placeOf(template.id, 'name'),
        sealedName,
        templateNameSchema,
      )),
    })),
  );
}

export async function openOwnTemplate(
  { api, crypto, keys }: Device,
  templateId: string,
): Promise<WrittenBody> {
  const { sealedContent } = await api.call(templateEndpoints.get, { templateId });
  const { document, images } = await openJson(
    crypto,
    keys.personalKey,
    placeOf(templateId, 'content'),
    sealedContent,
    contentSchema,
  );
  return {
    format: 'written',
    document,
    images: Object.fromEntries(images.map(([sha256, text]) => [sha256, base64.decode(text)])),
  };
}

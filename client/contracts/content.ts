import { imageHashesOf } from '@giaplai/core/body/images';
import { bodyDocumentSchema } from '@giaplai/core/body/schema';
import type { InviteeInput, TermsInput } from '@giaplai/core/contracts/terms';
import { refuseUnless } from '@giaplai/core/errors/refusal';
import pMap from 'p-map';
import { z } from 'zod';
import type { Device, LoadedBody } from '../device';
import { downloadFile } from '../files/download';
import { storedFileSchema, type StoredFile, type TransferOptions } from '../files/stored-file';
import { uploadFile } from '../files/upload';

export const bodySchema = z.discriminatedUnion('format', [
  z.object({
    format: z.literal('written'),
    document: bodyDocumentSchema,
    images: z.array(storedFileSchema),
  }),
  z.object({ format: z.literal('pdf'), file: storedFileSchema }),
]);
export type Body = z.output<typeof bodySchema>;

/** What a draft or a revision says. It is plain JSON: its files are uploaded as they are picked. */
export interface ContractContent {
  terms: TermsInput;
  /** Signers in signing order, and viewers. The owner is among them. */
  parties: InviteeInput[];
  body: Body;
  attachments: StoredFile[];
}

/** Only the pictures still in the text, so that one deleted while drafting is never shared. */
export function imagesShownIn(body: Body): StoredFile[] {
  if (body.format === 'pdf') return [];
  return [...new Set(imageHashesOf(body.document))].map((hash) => {
    const image = body.images.find(({ sha256 }) => sha256 === hash);
    refuseUnless(image, 'file_incomplete');
    return image;
  });
}

export async function loadBody(
  device: Device,
  contractId: string,
  body: Body,
  options?: TransferOptions,
): Promise<LoadedBody> {
  if (body.format === 'pdf')
    return { format: 'pdf', bytes: await downloadFile(device, contractId, body.file, options) };
  const images = await pMap(
    imagesShownIn(body),
    async (image) => [image.sha256, await downloadFile(device, contractId, image)] as const,
    { concurrency: 3 },
  );
  return { format: 'written', document: body.document, images: Object.fromEntries(images) };
}

/** Seals every file again for another contract, since an envelope opens only where it was made. */
export async function moveFiles<Content extends Pick<ContractContent, 'body' | 'attachments'>>(
  device: Device,
  content: Content,
  fromId: string,
  toId: string,
  options: TransferOptions = {},
): Promise<Content> {
  const { body, attachments } = content;
  const files = [...(body.format === 'pdf' ? [body.file] : imagesShownIn(body)), ...attachments];
  let transfersDone = 0;
  // Each file comes down and then goes up.
  const nextTransfer = (): TransferOptions => {
    const before = transfersDone++;
    return {
      ...options,
      onProgress: (fraction) => options.onProgress?.((before + fraction) / (2 * files.length)),
    };
  };
  const move = async (file: StoredFile): Promise<StoredFile> => {
    const bytes = await downloadFile(device, fromId, file, nextTransfer());
    return uploadFile(device, toId, { ...file, bytes }, nextTransfer());
  };
  const moveAll = (files: StoredFile[]): Promise<StoredFile[]> =>
    pMap(files, move, { concurrency: 1 });
  return {
    ...content,
    body:
      body.format === 'pdf'
        ? { ...body, file: await move(body.file) }
        : { ...body, images: await moveAll(imagesShownIn(body)) },
    attachments: await moveAll(attachments),
  };
}

import { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';
import { readerRoles, writerRoles } from '../contracts/endpoints';
import { failsAs, idSchema } from '../fields';
import { limits, partCount } from '../limits';

const mostParts = partCount(limits.storedFileBytes);
const path = '/contracts/{contractId}/files/{fileId}/parts/{part}';
const onePart = z.object({
  contractId: idSchema,
  fileId: idSchema,
  part: z.coerce.number<number>().int().min(0).lt(mostParts),
});

export const fileEndpoints = {
  /** Files may come before their draft's first save. They are kept once a command names them. */
  uploadPart: defineEndpoint({
    name: 'uploadFilePart',
    method: 'put',
    path,
    summary: 'Upload one sealed part of a file',
    access: writerRoles,
    binary: 'request',
    input: onePart.extend({
      parts: z.coerce.number<number>().int().min(1).max(mostParts, failsAs('file_too_large')),
    }),
    output: z.object({}),
  }),
  downloadPart: defineEndpoint({
    name: 'downloadFilePart',
    method: 'get',
    path,
    summary: 'Download one sealed part of a file',
    access: readerRoles,
    binary: 'response',
    input: onePart,
    output: z.custom<Uint8Array>(),
  }),
};

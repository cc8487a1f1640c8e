import { z } from 'zod';
import { attestationSchema } from '../../crypto/attestation';
import { hashSchema, idSchema, instantSchema } from '../../fields';
import { versionStatementSchema } from '../statements';
import { recordFields, subjectFields } from './contract';

export const versionSchema = z.object({
  ...recordFields,
  number: z.int(),
  authorId: idSchema,
  encryptedBodyRef: idSchema,
  sha256: hashSchema,
  statement: versionStatementSchema,
  proposal: attestationSchema,
  /** The names and keys of its files, under the content key. */
  sealedManifest: z.string(),
  createdAt: instantSchema,
});
export type Version = z.output<typeof versionSchema>;

export const approvalSchema = z.object({
  ...recordFields,
  versionId: idSchema,
  partyId: idSchema,
  act: attestationSchema,
  createdAt: instantSchema,
});

export const commentSchema = z.object({
  ...recordFields,
  ...subjectFields,
  /** A block's id, or `page:3` in a PDF. */
  clauseAnchor: z.string().nullable(),
  parentId: idSchema.nullable(),
  authorId: idSchema,
  /** Sealed under the content key of its version or event. */
  text: z.string(),
  resolvedAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type Comment = z.output<typeof commentSchema>;

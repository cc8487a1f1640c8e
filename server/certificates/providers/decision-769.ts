import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import type { ProviderCertificate, SigningProgress } from '../provider';
import type { Adapter } from './adapter';
import {
  bytesField,
  captionOf,
  cut,
  documentIdOf,
  encodeDigest,
  maxCertificates,
  messageField,
  wordField,
} from './fields';
import type { SettingsOf } from './settings';
import { failure, read, type Reply, type Wire } from './wire';

const envelopeSchema = z.object({
  status_code: wordField,
  message: messageField,
  data: z.unknown().optional(),
});

const certificateSchema = z.object({
  serial_number: z.string(),
  cert_data: bytesField,
  chain_data: z
    .union([
      z.array(bytesField),
      z
        .object({ ca_cert: bytesField, root_cert: bytesField.nullish().catch(null) })
        .transform(({ ca_cert, root_cert }) => (root_cert ? [ca_cert, root_cert] : [ca_cert])),
    ])
    .nullish()
    .catch(null),
  cert_status: messageField,
  cert_status_code: wordField,
});

const certificatesSchema = z
  .union([
    z.array(certificateSchema),
    z
      .object({ user_certificates: z.array(certificateSchema).nullish() })
      .transform((data) => data.user_certificates),
  ])
  .nullish();

const signedFiles = z
  .array(z.object({ doc_id: z.string(), signature_value: bytesField.nullish().catch(null) }))
  .nullish();

const transactionSchema = z
  .object({
    transaction_id: z.string().nullish(),
    expired_in: wordField,
    signatures: signedFiles,
    signed_files: signedFiles,
  })
  .nullish();

interface Envelope {
  status: number;
  message: string | null;
  data: unknown;
}

interface Transaction {
  id: string;
  documentIds: string[];
}

/** A failure shows in the HTTP status with some CAs, and only inside the body with others. */
function open({ status, body }: Reply): Envelope {
  if (status >= 300)
    return { status, message: envelopeSchema.safeParse(body).data?.message ?? null, data: null };
  const { status_code, message, data } = read(envelopeSchema, body);
  return { status: Number(status_code) || 200, message, data };
}

function offer(entry: z.output<typeof certificateSchema>): ProviderCertificate {
  // The status in words has no documented list of values, so only the code decides.
  const isUsable = ['', 'VALID'].includes(entry.cert_status_code);
  return {
    keyId: entry.serial_number,
    certificate: entry.cert_data,
    chain: entry.chain_data ?? [],
    scheme: 'rsa-pkcs1',
    objection: isUsable ? null : (entry.cert_status ?? entry.cert_status_code),
    secrets: [],
  };
}

function progressOf(
  { status, message, data }: Envelope,
  { id, documentIds }: Transaction,
): SigningProgress {
  // No code is documented for either ending. Under other statuses, "expired" is not about the request.
  if (status === 200 || status === 400) {
    if (/reject|cancel/i.test(message ?? '')) return { state: 'refused', message };
    if (/expired|time.?out/i.test(message ?? '')) return { state: 'timed_out', message };
  }
  if (status !== 200) throw failure(status, message);

  const found = read(transactionSchema, data);
  const files = found?.signatures ?? found?.signed_files ?? [];
  const signatures = documentIds.flatMap(
    (documentId) => files.find((file) => file.doc_id === documentId)?.signature_value ?? [],
  );
  if (signatures.length === documentIds.length) return { state: 'signed', signatures };
  if (found?.expired_in === '0') return { state: 'timed_out', message: null };
  return {
    state: 'waiting',
    transaction: JSON.stringify({ id: found?.transaction_id || id, documentIds }),
  };
}

export function decision769Adapter(settings: SettingsOf<'decision-769'>, wire: Wire): Adapter {
  const { url, statusPath } = settings;
  const caller = {
    sp_id: settings.spId,
    sp_password: settings.spPassword,
    ca_name: settings.caName,
  };
  const options = { file_type: 'pdf', sign_type: 'hash' };

  return {
    accountKind: 'number',
    needsPassword: false,

    async listCertificates({ account }, signal) {
      const userId = account.replace(/[\s.]/g, '');
      const body = { ...caller, user_id: userId, transaction_id: randomUUID() };
      const { status, message, data } = open(
        await wire({ url: url + settings.certificatesPath, body, signal }),
      );
      if (status !== 200)
        throw failure(status, message, status === 401 ? 'login_refused' : 'rejected');
      const entries = read(certificatesSchema, data) ?? [];
      return { session: userId, certificates: entries.slice(0, maxCertificates).map(offer) };
    },

    async start(order, signal) {
      const files = order.digests.map((digest, index) => ({
        doc_id: documentIdOf(order, index),
        data_to_be_signed: encodeDigest(digest, settings.digestEncoding),
        ...(settings.fileOptions === 'flat' ? options : { file_options: options }),
      }));
      const body = {
        ...caller,
        user_id: order.session,
        serial_number: order.keyId,
        transaction_id: order.id,
        transaction_desc: cut(captionOf(order), 100),
        time_stamp: new Date().toISOString().replace(/[-:T]|\.\d+/g, ''),
        sign_files: files,
      };
      const reply = await wire({
        url: url + settings.signPath,
        body,
        waitsForSigner: !statusPath,
        signal,
      });
      const progress = progressOf(open(reply), {
        id: order.id,
        documentIds: files.map((file) => file.doc_id),
      });
      // With nothing to poll, a signature that was not in the reply can never arrive.
      return progress.state === 'waiting' && !statusPath
        ? { state: 'failed', message: null }
        : progress;
    },

    async poll(kept, signal) {
      if (!statusPath) return { state: 'failed', message: null };
      const transaction: Transaction = JSON.parse(kept);
      const path = statusPath.replace('{id}', encodeURIComponent(transaction.id));
      return progressOf(open(await wire({ url: url + path, body: {}, signal })), transaction);
    },
  };
}

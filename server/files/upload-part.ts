import { hash } from 'node:crypto';
import { obstacleTo } from '@giaplai/core/contracts/obstacles';
import { refuseIf, refuseUnless } from '@giaplai/core/errors/refusal';
import type { fileEndpoints } from '@giaplai/core/files/endpoints';
import { limits, partCount } from '@giaplai/core/limits';
import { instant } from '../clock';
import type { Database } from '../database/connect';
import { prepared } from '../database/prepared';
import { takeTurn } from '../database/take-turn';
import type { Call } from '../http/route';
import { unusedFileLifeMs } from './keep-files';
import { partKey } from './part-key';

type Upload = Call<typeof fileEndpoints.uploadPart>;

const findStanding = prepared<{ isSaved: boolean; isParty: boolean; isBegun: boolean }>(`
  select exists(select from contracts where id = $1) as "isSaved",
    exists(select from list_rows where contract_id = $1 and user_id = $2) as "isParty",
    exists(select from files where contract_id = $1 and id = $3) as "isBegun"`);

// The first bytes offered for a part are the only ones that it ever takes.
const claimPart = prepared<{ stored: boolean }>(`
  insert into file_parts (contract_id, file_id, part, sha256, stored)
  select contract_id, id, $3, $4, false from files
  where contract_id = $1 and id = $2 and uploader_id = $5 and parts = $6
  on conflict (contract_id, file_id, part) do update set sha256 = excluded.sha256
  where file_parts.sha256 = excluded.sha256
  returning stored`);

const markStored = prepared(`
  update file_parts set stored = true where contract_id = $1 and file_id = $2 and part = $3`);

const addFile = prepared(`
  insert into files (contract_id, id, uploader_id, parts, expires_at) values ($1, $2, $3, $4, $5)
  on conflict do nothing`);

const findExcess = prepared(`
  select from files where uploader_id = $1 and expires_at is not null having sum(parts) > $2`);

async function beginFile({ services, user, input }: Upload, trx: Database): Promise<void> {
  const expiresAt = instant(services.clock, unusedFileLifeMs);
  await takeTurn(trx, `uploads ${user.id}`);
  await addFile(trx, [input.contractId, input.fileId, user.id, input.parts, expiresAt]);
  const excess = await findExcess(trx, [user.id, partCount(limits.unusedUploadBytes)]);
  refuseUnless(excess.length === 0, 'upload_quota_reached');
}

export async function uploadPart(upload: Upload): Promise<Record<string, never>> {
  const { services, user, input, bytes } = upload;
  const { db, pool, files } = services;
  const { contractId, fileId, part, parts } = input;
  const [standing] = await findStanding(pool, [contractId, user.id, fileId]);
  if (standing?.isSaved) refuseUnless(standing.isParty, 'not_found');
  else refuseIf(obstacleTo.draft(user));
  refuseUnless(part < parts && bytes.length > 0, 'invalid_input');

  const digest = hash('sha256', bytes, 'buffer');
  const offer = [contractId, fileId, part, digest, user.id, parts];
  // A file's first part shares its commit, which saves a small file one wait for the disk.
  const [claim] = standing?.isBegun
    ? await claimPart(pool, offer)
    : await db
        .transaction()
        .execute((trx) => beginFile(upload, trx).then(() => claimPart(trx, offer)));
  refuseUnless(claim, 'id_taken');
  if (claim.stored) return {};
  await files.put(partKey(input), bytes);
  await markStored(pool, [contractId, fileId, part]);
  return {};
}

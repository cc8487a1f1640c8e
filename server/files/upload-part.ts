import { hash } from 'node:crypto';
import { obstacleTo } from '@giaplai/core/contracts/obstacles';
import { refuseIf, refuseUnless } from '@giaplai/core/errors/refusal';
import type { fileEndpoints } from '@giaplai/core/files/endpoints';
import { limits, partCount } from '@giaplai/core/limits';
import { instant } from '../clock';
import { takeTurn } from '../contracts/locks';
import { prepared } from '../database/prepared';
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

function beginFile({ services, user, input }: Upload): Promise<void> {
  const { contractId, fileId: id, parts } = input;
  const expiresAt = instant(services.clock, unusedFileLifeMs);
  return services.db.transaction().execute(async (trx) => {
    await takeTurn(trx, `uploads ${user.id}`);
    await trx
      .insertInto('files')
      .values({ contractId, id, uploaderId: user.id, parts, expiresAt })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    const { unused } = await trx
      .selectFrom('files')
      .select(({ fn }) => fn.sum<number>('parts').as('unused'))
      .where('uploaderId', '=', user.id)
      .where('expiresAt', 'is not', null)
      .executeTakeFirstOrThrow();
    refuseUnless(unused <= partCount(limits.unusedUploadBytes), 'upload_quota_reached');
  });
}

export async function uploadPart(upload: Upload): Promise<Record<string, never>> {
  const { services, user, input, bytes } = upload;
  const { pool, files } = services;
  const { contractId, fileId, part, parts } = input;
  const [standing] = await findStanding(pool, [contractId, user.id, fileId]);
  if (standing?.isSaved) refuseUnless(standing.isParty, 'not_found');
  else refuseIf(obstacleTo.draft(user));
  refuseUnless(part < parts && bytes.length > 0, 'invalid_input');
  if (!standing?.isBegun) await beginFile(upload);

  const digest = hash('sha256', bytes, 'buffer');
  const [claim] = await claimPart(pool, [contractId, fileId, part, digest, user.id, parts]);
  refuseUnless(claim, 'id_taken');
  if (claim.stored) return {};
  await files.put(partKey(input), bytes);
  await markStored(pool, [contractId, fileId, part]);
  return {};
}

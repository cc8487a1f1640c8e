import { refuseUnless } from '@giaplai/core/errors/refusal';
import type { fileEndpoints } from '@giaplai/core/files/endpoints';
import { demandReader } from '../contracts/read';
import { prepared } from '../database/prepared';
import type { Call } from '../http/route';
import { partKey } from './part-key';
import type { FileTables } from './tables';

const findFile = prepared<Pick<FileTables['files'], 'uploaderId' | 'heldBy'>>(`
  select uploader_id as "uploaderId", held_by as "heldBy"
  from files join file_parts using (contract_id)
  where contract_id = $1 and id = $2 and file_id = $2 and part = $3 and stored`);

/** Until a record names it, a file is its uploader's alone. */
export async function downloadPart({
  services,
  user,
  input,
}: Call<typeof fileEndpoints.downloadPart>): Promise<Uint8Array> {
  const [file] = await findFile(services.pool, [input.contractId, input.fileId, input.part]);
  if (file?.heldBy === 'record') await demandReader(services, user, input.contractId, 'files');
  else refuseUnless(file?.uploaderId === user.id, 'not_found');
  return services.files.get(partKey(input));
}

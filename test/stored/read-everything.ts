import { openComments } from '@giaplai/client/contracts/comments';
import { openDraft } from '@giaplai/client/contracts/drafts';
import { openEvent } from '@giaplai/client/contracts/events';
import { openVersion } from '@giaplai/client/contracts/open-version';
import { fetchContract } from '@giaplai/client/contracts/sharing';
import type { Device } from '@giaplai/client/device';
import { downloadFile } from '@giaplai/client/files/download';
import { listOwnTemplates } from '@giaplai/client/templates/own-templates';
import pMap from 'p-map';
import { listedIds } from '../api/contracts/helpers';

const textsIn = (node) => (node.text ? [node.text] : (node.content ?? []).flatMap(textsIn));

/** All that someone can read, as plain words that no change of format should alter. */
export async function readEverything(device: Device) {
  async function readContract(id: string) {
    const state = await fetchContract(device, id);
    const readFile = async (file) =>
      `${file.name}: ${Buffer.from(await downloadFile(device, id, file))}`;
    const contents = await Promise.all([
      ...state.drafts.map(() => openDraft(device, state)),
      ...state.versions.map((version) => openVersion(device, state, version.id)),
    ]);
    return {
      id,
      status: state.contract.status,
      texts: contents.map(({ body }) => textsIn(body.document).join('|')),
      attachments: await pMap(
        contents.flatMap(({ attachments }) => attachments),
        readFile,
      ),
      comments: (await openComments(device, state)).map(({ text }) => text),
      reasons: await pMap(
        state.events,
        async (event) => (await openEvent(device, state, event.id)).body.reason,
      ),
    };
  }
  return {
    contracts: await pMap((await listedIds(device)).sort(), readContract),
    templates: (await listOwnTemplates(device)).map(({ name }) => name),
  };
}

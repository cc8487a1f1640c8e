import { downloadBodyBytes, openVersion } from '@giaplai/client/contracts/open-version';
import type { Device } from '@giaplai/client/device';
import { pageFollower } from '@giaplai/client/redline/follow-page';
import type { ContractState } from '@giaplai/core/contracts/state';
import { documentEngine } from '@/documents/engine/document-engine';
import { serverApi } from './server-api';

interface Search {
  state: ContractState;
  toId: string;
  /** Comments on the pages of other PDFs. */
  comments: { id: string; versionId: string; page: number }[];
}

/** By the comment's id. Null where its page is not recognised. */
type FollowedPages = Record<string, number | null>;

async function followPages(
  device: Device,
  { state, toId, comments }: Search,
): Promise<FollowedPages> {
  const textsOf = async (versionId: string): Promise<string[]> => {
    const version = await openVersion(device, state, versionId);
    return documentEngine.run('pageTexts', await downloadBodyBytes(device, version));
  };
  const after = await textsOf(toId);
  const pages: FollowedPages = {};
  for (const fromId of new Set(comments.map(({ versionId }) => versionId))) {
    const follow = pageFollower(await textsOf(fromId), after);
    for (const { id, versionId, page } of comments)
      if (versionId === fromId) pages[id] = follow(page);
  }
  return pages;
}

export const { useFollowedPagesQuery } = serverApi.injectEndpoints({
  endpoints: (build) => ({
    followedPages: build.query<FollowedPages, Search>({
      query: (search) => (device) => followPages(device, search),
      serializeQueryArgs: ({ queryArgs: { toId, comments } }) => ({ toId, comments }),
    }),
  }),
});

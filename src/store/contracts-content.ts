import { openComments, type OpenedComment } from '@giaplai/client/contracts/comments';
import { openEvent, type OpenedEvent } from '@giaplai/client/contracts/events';
import { openVersion, type OpenedVersion } from '@giaplai/client/contracts/open-version';
import type { Device } from '@giaplai/client/device';
import { openDrawing } from '@giaplai/client/signing/electronic';
import { activeParties, byId, subjectIdOf } from '@giaplai/core/contracts/lookups';
import type { Signature } from '@giaplai/core/contracts/records/signature';
import type { ContractState } from '@giaplai/core/contracts/state';
import { refuseUnless } from '@giaplai/core/errors/refusal';
import type { Drawing } from '@giaplai/core/signing/drawing';
import { skipToken } from '@reduxjs/toolkit/query';
import type { Failure } from '@/lang/failure';
import { cachedContract } from './contracts';
import { serverApi } from './server-api';
import type { RootState } from './store';

interface Sealed {
  contractId: string;
  id: string;
  /** Differs whenever opening it again could give something else. */
  edition: string;
}

export interface Opened<Content> {
  data: Content | undefined;
  error: unknown;
  isLoading: boolean;
  refetch(): unknown;
}

const contentApi = serverApi.injectEndpoints({
  endpoints(build) {
    const opener = <Content>(
      open: (device: Device, state: ContractState, id: string) => Promise<Content>,
    ) =>
      build.query<Content, Sealed>({
        keepUnusedDataFor: 0,
        queryFn: ({ contractId, id }, { getState }, _, onDevice) =>
          onDevice((device) => {
            const state = cachedContract(getState() as RootState, contractId);
            refuseUnless(state, 'not_found');
            return open(device, state, id);
          }) as Promise<{ data: Content } | { error: Failure }>,
      });
    return {
      openedVersion: opener(openVersion),
      openedEvent: opener(openEvent),
      openedComments: opener((device, state) => openComments(device, state)),
      openedDrawing: opener((device, state, id) =>
        openDrawing(device, state, byId(state.signatures, id)),
      ),
    };
  },
});

const once = { refetchOnMountOrArgChange: false };

function sealed(state: ContractState, id: string, subjectId = id): Sealed {
  const wraps = state.wrappedKeys.filter((key) => subjectIdOf(key) === subjectId);
  return { contractId: state.contract.id, id, edition: String(wraps.length) };
}

/** What was opened last stays in view while a new edition of the same record opens. */
function opened<Content>(
  query: { data?: Content; error?: unknown; isFetching: boolean; refetch(): unknown },
  isWanted: (content: Content) => boolean,
): Opened<Content> {
  const data = query.data && isWanted(query.data) ? query.data : undefined;
  const error = query.isFetching ? undefined : query.error;
  return { data, error, isLoading: !data && query.isFetching, refetch: query.refetch };
}

export function useOpenedVersion(
  state: ContractState,
  versionId: string | null | undefined,
): Opened<OpenedVersion> {
  const version = versionId ? sealed(state, versionId) : null;
  // An opened version lists the viewers too, who come and go without a new one.
  const people = activeParties(state).map(({ id }) => id);
  const query = contentApi.useOpenedVersionQuery(
    version ? { ...version, edition: [version.edition, ...people].join() } : skipToken,
    once,
  );
  return opened(query, ({ statement }) => statement.versionId === versionId);
}

export function useOpenedEvent(
  state: ContractState,
  eventId: string | null | undefined,
): Opened<OpenedEvent> {
  const query = contentApi.useOpenedEventQuery(eventId ? sealed(state, eventId) : skipToken, once);
  return opened(query, ({ statement }) => statement.eventId === eventId);
}

/** Those on versions and those on events. */
export function useOpenedComments({
  contract: { id, revision },
}: ContractState): Opened<OpenedComment[]> {
  const query = contentApi.useOpenedCommentsQuery(
    { contractId: id, id, edition: String(revision) },
    once,
  );
  return opened(query, (comments) => comments.every(({ contractId }) => contractId === id));
}

export function useOpenedDrawing(state: ContractState, signature: Signature): Opened<Drawing> {
  const query = contentApi.useOpenedDrawingQuery(
    sealed(state, signature.id, subjectIdOf(signature)),
    once,
  );
  return opened(query, (drawing) => drawing === query.currentData);
}

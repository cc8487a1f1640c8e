import { anchorEndpoints } from '@giaplai/core/anchors/endpoints';
import type { Network } from '@giaplai/core/anchors/network';
import { serverApi } from '@/store/server-api';

const { useNetworkQuery } = serverApi.injectEndpoints({
  endpoints: (build) => ({
    network: build.query<Network, undefined>({
      query: () => (device) => device.api.call(anchorEndpoints.network, {}),
    }),
  }),
});

/** Null for a chain that is not the server's present one. */
export function useNetworkName(chainId: number | undefined): string | null {
  const { data } = useNetworkQuery(undefined);
  return data && data.chainId === chainId ? data.name : null;
}

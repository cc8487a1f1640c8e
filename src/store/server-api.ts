import type { Device } from '@giaplai/client/device';
import { isRefusal } from '@giaplai/core/errors/refusal';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { failureOf, type Failure } from '@/lang/failure';

export type DeviceTask<Result = unknown> = (device: Device, signal: AbortSignal) => Promise<Result>;

const onDevice: BaseQueryFn<DeviceTask, unknown, Failure> = async (task, { extra, signal }) => {
  try {
    return { data: (await task(extra as Device, signal)) ?? null };
  } catch (error) {
    if (!isRefusal(error) && !signal.aborted) console.warn(error);
    return { error: failureOf(error) };
  }
};

/**
 * Each subject injects its own queries. An answer stays for offline reading and is fetched again
 * whenever a screen asks for it. Queries for files or searches set their own `keepUnusedDataFor`.
 */
export const serverApi = createApi({
  reducerPath: 'server',
  baseQuery: onDevice,
  keepUnusedDataFor: Infinity,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

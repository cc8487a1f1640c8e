import { anchorEndpoints, type PublicAnchor } from '@giaplai/core/anchors/endpoints';
import type { ChainReading } from '@giaplai/core/anchors/network';
import pMap from 'p-map';
import type { Api } from '../api/api';
import { nullIfRefused } from '../contracts/content-keys';

/** Null when the chain cannot be read. */
export type ChainReader = (txId: string, blockNumber: number) => Promise<ChainReading | null>;

export function chainAsReportedBy(api: Api): ChainReader {
  return (txId, blockNumber) =>
    api.call(anchorEndpoints.readTransaction, { txId, blockNumber }).catch(nullIfRefused);
}

/** One reading for each anchor. A transaction that several share is read once. */
export function readAnchors(
  anchors: readonly PublicAnchor[],
  read: ChainReader,
): Promise<(ChainReading | null)[]> {
  const readings = new Map<string, ReturnType<ChainReader>>();
  let isDown = false;
  return pMap(
    anchors,
    async ({ txId, inclusion }) => {
      // A node that times out would otherwise do so once for each record.
      if (!txId || !inclusion || isDown) return null;
      const place = `${inclusion.blockNumber} ${txId}`;
      const reading = readings.get(place) ?? read(txId, inclusion.blockNumber);
      readings.set(place, reading);
      if ((await reading) === null) isDown = true;
      return reading;
    },
    { concurrency: 4 },
  );
}

import { allPages } from '@giaplai/client/api/all-pages';
import { bulkExport, type BulkProgress } from '@giaplai/client/evidence/bulk-export';
import { registerCsv } from '@giaplai/client/export/register';
import { dateInVietnam } from '@giaplai/core/calendar';
import { contractEndpoints, type ContractFilter } from '@giaplai/core/contracts/endpoints';
import type { ContractSummary } from '@giaplai/core/contracts/summary';
import { useEffect, useRef, useState } from 'react';
import { usePreferences } from '@/contexts/PreferencesContext';
import { useDevice } from '@/contexts/SessionContext';
import { evidenceTools } from '@/documents/engine/evidence-tools';
import { useAction, type Action } from '@/hooks/use-action';
import { saveFile } from '@/platform/files';

interface BulkExporting {
  register: Action;
  /** Saves the next part. Each waits for a tap, as browsers and share sheets take one file at a time. */
  packages: Action;
  progress: BulkProgress | undefined;
}

export function useBulkExport(filter: ContractFilter): BulkExporting {
  const device = useDevice();
  const { language } = usePreferences();
  const [progress, setProgress] = useState<BulkProgress>();
  const saveNextPart = useRef<ReturnType<typeof bulkExport>>(null);
  const leaving = useRef<AbortSignal>(undefined);
  useEffect(() => {
    const controller = new AbortController();
    leaving.current = controller.signal;
    return () => controller.abort();
  }, []);

  const list = (): Promise<ContractSummary[]> =>
    allPages((page) => device.api.call(contractEndpoints.list, { ...filter, ...page }));
  const register = useAction(async () =>
    saveFile({
      name: `giaplai-${dateInVietnam(new Date())}.csv`,
      mediaType: 'text/csv',
      bytes: registerCsv(await list(), language),
    }),
  );
  const packages = useAction(async () => {
    saveNextPart.current ??= bulkExport(device, await list(), {
      tools: evidenceTools,
      language,
      save: saveFile,
      onProgress: setProgress,
    });
    await saveNextPart.current(leaving.current);
  });
  return { register, packages, progress };
}

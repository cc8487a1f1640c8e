import type { PlainFile, StoredFile, TransferOptions } from '@giaplai/client/files/stored-file';
import { sealFile, sendUpload, type SealedUpload } from '@giaplai/client/files/upload';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Question } from '@/components/ConfirmDialog.types';
import { useConfirm } from '@/contexts/ConfirmContext';
import { useDevice } from '@/contexts/SessionContext';
import { useToast } from '@/contexts/ToastContext';
import { useLeavingQuestion } from '@/hooks/use-leaving-question';
import { Upload } from './upload';

export interface Uploader {
  underWay: Upload[];
  /** Null once stopped. Given the same bytes again, it sends only the parts still missing. */
  upload(file: PlainFile): Promise<StoredFile | null>;
  /** For work that uploads a file of its own making. Null once stopped. */
  follow<Result>(
    name: string,
    work: (options: TransferOptions) => Promise<Result>,
  ): Promise<Result | null>;
  stop(): void;
}

function useUploadQuestion(): Question {
  const { t } = useTranslation();
  return {
    title: t('documents.leaveTitle'),
    message: t('documents.leaveMessage'),
    confirmLabel: t('documents.leave'),
    cancelLabel: t('documents.stay'),
    destructive: true,
  };
}

/** For a step within a screen that takes away a field, and so its upload. It asks first. */
export function useStepAway(isUploading: boolean, step?: () => void): () => Promise<void> {
  const confirm = useConfirm();
  const question = useUploadQuestion();
  return async () => {
    if (!isUploading || (await confirm(question))) step?.();
  };
}

/** A file is held in memory only, so its screen asks before it is left. */
export function useUploader(contractId: string, onBusyChange?: (busy: boolean) => void): Uploader {
  const { t } = useTranslation();
  const device = useDevice();
  const toast = useToast();
  const [begun] = useState(() => new WeakMap<Uint8Array, SealedUpload>());
  const [underWay, setUnderWay] = useState<Upload[]>([]);

  const isBusy = underWay.length > 0;
  useEffect(() => {
    if (!isBusy) return undefined;
    onBusyChange?.(true);
    return () => onBusyChange?.(false);
  }, [isBusy, onBusyChange]);
  useLeavingQuestion(isBusy, useUploadQuestion());
  const stop = (): void => {
    if (isBusy) toast.show(t('documents.uploadStopped'));
    underWay.forEach((upload) => upload.stop());
  };
  // A field can also go while its screen stays.
  const abandon = useEffectEvent(stop);
  useEffect(() => () => abandon(), []);

  const follow: Uploader['follow'] = (name, work) => {
    const upload = new Upload(name);
    const end = (): void => setUnderWay((all) => all.filter((other) => other !== upload));
    setUnderWay((others) => [...others, upload]);
    // What the work does after the last part can no longer be stopped.
    upload.subscribe(() => upload.getProgress().fraction === 1 && end());
    // Stopping does not wait for the work, which may be stuck in a step that cannot be stopped.
    return Promise.race([upload.stopped, work(upload)]).finally(end);
  };
  const upload: Uploader['upload'] = (file) =>
    follow(file.name, async (options) => {
      const sealed = begun.get(file.bytes) ?? (await sealFile(device.crypto, contractId, file));
      begun.set(file.bytes, sealed);
      return sendUpload(device, sealed, options);
    });
  return { underWay, upload, follow, stop };
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BodyEditor, type WrittenBody } from '@/documents/BodyEditor';
import { BodyView } from '@/documents/BodyView';
import type { Desk } from './use-desk';

export function BodyPane({
  desk,
  onBusyChange,
}: {
  desk: Desk;
  onBusyChange(busy: boolean): void;
}): ReactNode {
  const { t } = useTranslation();
  const { contractId, body, merge } = desk.work;
  if (body.format === 'pdf') return <BodyView contractId={contractId} body={body} />;

  const edit = (changes: (now: WrittenBody) => Partial<WrittenBody>): void => {
    const now = desk.current().body;
    if (now.format === 'written') desk.change({ body: { ...now, ...changes(now) } });
  };
  const flags: [string, string][] = [];
  for (const { mineId, theirsId } of merge?.conflicts ?? []) {
    if (mineId) flags.push([mineId, t(theirsId ? 'compose.yourWording' : 'compose.deletedThere')]);
    if (theirsId)
      flags.push([theirsId, t(mineId ? 'compose.otherWording' : 'compose.deletedHere')]);
  }
  return (
    <BodyEditor
      key={desk.edition}
      contractId={contractId}
      body={body}
      flags={flags}
      onChange={(document) => edit(() => ({ document }))}
      onBusyChange={onBusyChange}
      onPictureStored={(picture) => edit(({ images }) => ({ images: [...images, picture] }))}
    />
  );
}

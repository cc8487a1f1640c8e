import type { Body } from '@giaplai/client/contracts/content';
import { downloadFile } from '@giaplai/client/files/download';
import type { StoredFile } from '@giaplai/client/files/stored-file';
import { refuseUnless } from '@giaplai/core/errors/refusal';
import { limits } from '@giaplai/core/limits';
import { use, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Banner } from '@/components/Banner';
import { FrozenContext } from '@/components/Freezable';
import { Column } from '@/components/Stack';
import { useDevice } from '@/contexts/SessionContext';
import { useToast } from '@/contexts/ToastContext';
import { pickFile } from '@/platform/files';
import { DocumentFrame } from './DocumentFrame';
import { pack, unpack } from './dom/parcel';
import { useLook, usesWebView, webView } from './dom/web-view';
import type { EditorHost, EditorNotice, EditorStart } from './editor/types';
import { onDemand } from './on-demand';
import { UploadStatus } from './UploadStatus';
import { useUploader } from './use-uploader';

const EditorDom = onDemand(() => import('./editor/EditorDom'));

export type WrittenBody = Extract<Body, { format: 'written' }>;

interface BodyEditorProps extends Pick<EditorHost, 'onChange'>, Pick<EditorStart, 'flags'> {
  contractId: string;
  /** Its text is read once: to replace it, give the editor another key. */
  body: WrittenBody;
  onPictureStored(picture: StoredFile): void;
  onBusyChange(busy: boolean): void;
}

export function BodyEditor({
  contractId,
  body: { document, images },
  flags,
  onChange,
  onPictureStored,
  onBusyChange,
}: BodyEditorProps): ReactNode {
  const { t } = useTranslation();
  const look = useLook();
  const frozen = use(FrozenContext);
  const device = useDevice();
  const toast = useToast();
  const uploader = useUploader(contractId, onBusyChange);
  const [notice, setNotice] = useState<EditorNotice | null>(null);

  const loadPicture: EditorHost['loadPicture'] = async (sha256) => {
    const picture = images.find((image) => image.sha256 === sha256);
    refuseUnless(picture, 'not_found');
    return pack(await downloadFile(device, contractId, picture), usesWebView);
  };
  // Expo's web view on Android has no file chooser.
  const pickPicture: EditorHost['pickPicture'] = async () => {
    try {
      const picked = await pickFile(['image/*']);
      if (!picked) return pack(null, usesWebView);
      const { name, mediaType, size } = picked;
      refuseUnless(size <= limits.fileBytes, 'file_too_large');
      return pack({ name, mediaType, bytes: await picked.read() }, usesWebView);
    } catch (error) {
      toast.error(error);
      return pack(null, usesWebView);
    }
  };
  const storePicture: EditorHost['storePicture'] = async (picture) => {
    try {
      refuseUnless(images.length < limits.images, 'too_many_images');
      const stored = await uploader.upload({ ...unpack(picture), name: t('documents.picture') });
      if (stored) onPictureStored(stored);
      return stored?.sha256;
    } catch (error) {
      toast.error(error);
      return undefined;
    }
  };

  return (
    <Column grow gap="sm">
      {notice && (
        <Banner
          tone="warning"
          message={t(`documents.${notice}`)}
          action={{ label: t('common.close'), onPress: () => setNotice(null) }}
        />
      )}
      <UploadStatus uploader={uploader} />
      <DocumentFrame>
        <EditorDom
          dom={{ ...webView, keyboardDisplayRequiresUserAction: false }}
          look={look}
          readOnly={frozen}
          load={async () => ({ document, flags, pictures: images.map(({ sha256 }) => sha256) })}
          onChange={onChange}
          onNotice={setNotice}
          loadPicture={loadPicture}
          pickPicture={Platform.OS === 'android' ? pickPicture : undefined}
          storePicture={storePicture}
        />
      </DocumentFrame>
    </Column>
  );
}

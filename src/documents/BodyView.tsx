import type { Body } from '@giaplai/client/contracts/content';
import { isSameJson } from '@giaplai/core/crypto/canonical';
import { useId, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '@/components/ErrorState';
import { LoadingState } from '@/components/LoadingState';
import { useLoadedBodyQuery } from '@/store/documents';
import { DocumentFrame } from './DocumentFrame';
import { Viewer, type ViewerProps } from './Viewer';

interface BodyViewProps extends Omit<ViewerProps, 'shown'> {
  contractId: string;
  body: Body;
}

function FetchedBody({ contractId, body, ...marks }: BodyViewProps): ReactNode {
  const { t } = useTranslation();
  const [progress, onProgress] = useState(0);
  const { data, error, isFetching, refetch } = useLoadedBodyQuery(
    { contractId, body, name: useId(), onProgress },
    { refetchOnReconnect: false },
  );
  if (data) return <Viewer shown={data} {...marks} />;
  if (error && !isFetching) return <ErrorState error={error} onRetry={refetch} />;
  return (
    <LoadingState
      label={progress ? t('documents.opening', { percent: Math.round(progress * 100) }) : undefined}
    />
  );
}

/** A written body or a stored PDF. It fills its parent and scrolls by itself. */
export function BodyView({ body, ...rest }: BodyViewProps): ReactNode {
  // An equal body, as after a refresh, leaves the reader where they were.
  const [shown, setShown] = useState({ given: body, body, key: 0 });
  if (shown.given !== body)
    setShown(
      isSameJson(shown.body, body)
        ? { ...shown, given: body }
        : { given: body, body, key: shown.key + 1 },
    );
  return (
    <DocumentFrame>
      <FetchedBody key={shown.key} body={shown.body} {...rest} />
    </DocumentFrame>
  );
}

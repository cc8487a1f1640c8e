import { videoEndpoints } from '@giaplai/core/identity/video-endpoints';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import { ErrorState } from '@/components/ErrorState';
import { LoadingState } from '@/components/LoadingState';
import { useDevice } from '@/contexts/SessionContext';
import { useAction } from '@/hooks/use-action';
import { serverUrl } from '@/platform/server-url';
import { radius } from '@/theme';
import { CallFrame } from './CallFrame';

export function CallRoom({ sessionId, style }: { sessionId: string; style: ViewStyle }): ReactNode {
  const { t } = useTranslation();
  const { api } = useDevice();
  const [path, setPath] = useState<string | null>(null);
  const { run, error } = useAction(async () =>
    setPath((await api.call(videoEndpoints.join, { sessionId })).path),
  );
  useEffect(() => void run(), [run]);
  if (!path) return error ? <ErrorState error={error} onRetry={run} /> : <LoadingState />;
  return (
    <View style={[{ borderRadius: radius.group, overflow: 'hidden' }, style]}>
      <CallFrame url={serverUrl() + path} title={t('video.title')} />
    </View>
  );
}

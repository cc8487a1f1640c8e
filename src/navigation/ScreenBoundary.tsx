import { reloadAppAsync } from 'expo';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '@/components/ErrorState';
import { Screen } from '@/components/Screen';
import { useOnline } from '@/hooks/use-online';

/** The router's own boundary does not see a screen whose code could not be fetched. */
export class ScreenBoundary extends Component<PropsWithChildren, { failed: boolean }> {
  state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  render(): ReactNode {
    return this.state.failed ? <FailedScreen /> : this.props.children;
  }
}

function FailedScreen(): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  return (
    <Screen title={t('common.appName')}>
      <ErrorState error={online ? 'server_error' : 'unreachable'} onRetry={reloadAppAsync} />
    </Screen>
  );
}

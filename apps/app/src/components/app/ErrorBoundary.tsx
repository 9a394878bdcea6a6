import { Component, type ReactNode } from 'react';
import { EmptyState, Screen } from '@/components/ui';
import { i18n } from '@/i18n/i18n';
import { clearQueryCache } from '@/stores/account/account-lifecycle';
import { trackRenderError } from '@/stores/settings/tracking';

type ErrorBoundaryProps = { children: ReactNode };

type ErrorBoundaryState = { hasError: boolean };

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: Error): void {
    trackRenderError(error);
    // A cached response that caused the error would cause it again on every retry and launch.
    void clearQueryCache();
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen hasGlow>
        <EmptyState
          icon="alert-circle-outline"
          tone="error"
          title={i18n.t('common.crashTitle')}
          message={i18n.t('common.crashBody')}
          action={{ label: i18n.t('common.retry'), onPress: () => this.setState({ hasError: false }) }}
        />
      </Screen>
    );
  }
}

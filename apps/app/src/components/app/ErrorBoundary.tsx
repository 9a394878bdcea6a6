import { Component, type ReactNode } from 'react';
import { EmptyState, Screen } from '@/components/ui';
import { i18n } from '@/i18n/i18n';
import { trackRenderError } from '@/stores/tracking';

type ErrorBoundaryProps = { children: ReactNode };

type ErrorBoundaryState = { hasError: boolean };

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: Error): void {
    trackRenderError(error);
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

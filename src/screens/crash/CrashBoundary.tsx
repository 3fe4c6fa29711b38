import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { useAdapters } from '../../platform/environment';
import { scrubError, sendReport } from '../../services/crashReports/reports';
import { RecoveryScreen } from './RecoveryScreen';

interface ErrorBoundaryProps extends PropsWithChildren {
  onError: (error: unknown) => void;
}

class ErrorBoundary extends Component<ErrorBoundaryProps, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    return this.state.hasFailed ? (
      <RecoveryScreen onRestart={() => this.setState({ hasFailed: false })} />
    ) : (
      this.props.children
    );
  }
}

/** Reports an error thrown while rendering, and offers to mount the app again on the same store. */
export function CrashBoundary({ children }: PropsWithChildren) {
  const { crashReporter } = useAdapters();
  return (
    <ErrorBoundary onError={(error) => sendReport(crashReporter, scrubError(error), 'render')}>
      {children}
    </ErrorBoundary>
  );
}

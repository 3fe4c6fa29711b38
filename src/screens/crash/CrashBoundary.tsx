import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { useAdapters } from '../../platform/environment';
import { baseApi } from '../../services/api/baseApi';
import { scrubError, sendReport } from '../../services/crashReports/reports';
import { useAppDispatch, useIsOnline } from '../../store/hooks';
import { RecoveryScreen } from './RecoveryScreen';

interface ErrorBoundaryProps extends PropsWithChildren {
  onError: (error: unknown) => void;
  onRestart: () => void;
}

class ErrorBoundary extends Component<ErrorBoundaryProps, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  restartApp = (): void => {
    this.props.onRestart();
    this.setState({ hasFailed: false });
  };

  override render(): ReactNode {
    return this.state.hasFailed ? (
      <RecoveryScreen onRestart={this.restartApp} />
    ) : (
      this.props.children
    );
  }
}

/** Reports an error thrown while rendering, and offers to mount the app again. */
export function CrashBoundary({ children }: PropsWithChildren) {
  const { crashReporter } = useAdapters();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();

  // A cached response may be what failed to render. Offline, the cache could not be replaced.
  const discardCache = () => {
    if (isOnline) dispatch(baseApi.util.resetApiState());
  };

  return (
    <ErrorBoundary
      onError={(error) => sendReport(crashReporter, scrubError(error), 'render')}
      onRestart={discardCache}
    >
      {children}
    </ErrorBoundary>
  );
}

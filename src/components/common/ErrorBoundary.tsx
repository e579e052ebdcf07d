import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { FatalErrorScreen } from './FatalErrorScreen';

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <FatalErrorScreen reason="crash" onRetry={() => this.setState({ hasError: false })} />;
  }
}

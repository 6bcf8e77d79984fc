import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { RenderErrorScreen } from '../screens/RenderErrorScreen';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces `children` after one of them throws during rendering. Retry mounts them again. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <RenderErrorScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}

import { Component, type ReactNode } from 'react';

import { CrashView } from '@/components/shell/crash-view';

interface CrashBoundaryProps {
  onError: (error: Error) => void;
  children: ReactNode;
}

interface CrashBoundaryState {
  hasCrashed: boolean;
}

/** Reports a rendering error, and offers to mount the screens again. */
export class CrashBoundary extends Component<CrashBoundaryProps, CrashBoundaryState> {
  state = { hasCrashed: false };

  static getDerivedStateFromError(): CrashBoundaryState {
    return { hasCrashed: true };
  }

  componentDidCatch(error: Error): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) {
      return this.props.children;
    }
    return <CrashView onRestart={() => this.setState({ hasCrashed: false })} />;
  }
}

import { Component, type ReactNode } from 'react';

interface CanvasErrorBoundaryProps {
  onError: (error: unknown) => void;
  children: ReactNode;
}

/** Reports a failure to create the GL context to `onError`, and leaves the rest of the screen mounted. */
export class CanvasErrorBoundary extends Component<CanvasErrorBoundaryProps> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    return this.state.hasFailed ? null : this.props.children;
  }
}

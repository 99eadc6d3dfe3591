import { Component, type ReactNode } from "react";

type ErrorBoundaryProps = {
  onError(error: unknown): void;
  /** Takes the place of children that have failed. Without it, they leave a gap. */
  fallback?(retry: () => void): ReactNode;
  children: ReactNode;
};

/** A class, since React has no hook that catches an error of rendering. */
export class ErrorBoundary extends Component<ErrorBoundaryProps> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return this.props.fallback?.(() => this.setState({ hasFailed: false }));
  }
}

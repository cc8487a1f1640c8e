import { Component, type PropsWithChildren, type ReactNode } from 'react';

interface BoundaryProps extends PropsWithChildren {
  fallback(drawAgain: () => void): ReactNode;
  /** What the children show. When it changes, they are drawn again. */
  shown?: unknown;
}

/** Keeps a failure to draw its children from taking what lies around them too. */
export class Boundary extends Component<BoundaryProps, { failed: boolean }> {
  state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  componentDidUpdate({ shown }: BoundaryProps): void {
    if (this.state.failed && shown !== this.props.shown) this.setState({ failed: false });
  }

  render(): ReactNode {
    const { fallback, children } = this.props;
    return this.state.failed ? fallback(() => this.setState({ failed: false })) : children;
  }
}

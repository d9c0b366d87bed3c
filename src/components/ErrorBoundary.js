import { Component } from 'react';

/** Renders `FallbackComponent` with an `onRetry` prop after a descendant throws during render. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    const { FallbackComponent, children } = this.props;

    if (this.state.hasError) {
      return <FallbackComponent onRetry={() => this.setState({ hasError: false })} />;
    }
    return children;
  }
}

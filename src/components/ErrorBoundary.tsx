import {Component, type ComponentType, type ReactNode} from 'react';

interface ErrorBoundaryProps {
  onError(error: unknown): void;
  /** Replaces `children` after a render error. `onReset` mounts them again. */
  Fallback: ComponentType<{onReset(): void}>;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, {hasError: boolean}> {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  render() {
    const {Fallback, children} = this.props;
    return this.state.hasError ? <Fallback onReset={() => this.setState({hasError: false})} /> : children;
  }
}

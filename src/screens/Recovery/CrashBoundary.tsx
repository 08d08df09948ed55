import { Component, type PropsWithChildren } from 'react';
import { Recovery } from './Recovery';

type Props = PropsWithChildren<{ onCrash(): void }>;

export class CrashBoundary extends Component<Props, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  componentDidCatch() {
    this.props.onCrash();
  }

  render() {
    return this.state.crashed ? (
      <Recovery
        problem="crashed"
        onRecover={() => this.setState({ crashed: false })}
      />
    ) : (
      this.props.children
    );
  }
}

import { Component, type ReactNode } from 'react';
import CrashPage from './CrashPage';

type Props = { onCrash(error: unknown): void; children: ReactNode };

type State = { hasCrashed: boolean };

/** The store lives outside React, so drawing the screens again loses nothing. */
export default class CrashBoundary extends Component<Props, State> {
  override state: State = { hasCrashed: false };

  static getDerivedStateFromError(): State {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onCrash(error);
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashPage onReopen={() => this.setState({ hasCrashed: false })} />;
  }
}

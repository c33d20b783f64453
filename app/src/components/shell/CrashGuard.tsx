import { Component, type ReactNode } from 'react';
import { View } from 'react-native';

import { LoadFailure } from '~/components/kit/Failure';
import { logError } from '~/utils/log';

interface CrashGuardProps {
  children: ReactNode;
}

/** The error boundary: a fault in one screen leaves the others, and the person's data, alone. */
export class CrashGuard extends Component<CrashGuardProps, { error: unknown }> {
  override state = { error: null };

  static getDerivedStateFromError(error: unknown): { error: unknown } {
    return { error };
  }

  override componentDidCatch(error: unknown): void {
    logError('show a screen', error);
  }

  private readonly retry = (): void => {
    this.setState({ error: null });
  };

  override render(): ReactNode {
    if (!this.state.error) return this.props.children;
    return (
      <View className="grow justify-center bg-surface">
        <LoadFailure error={this.state.error} onRetry={this.retry} />
      </View>
    );
  }
}

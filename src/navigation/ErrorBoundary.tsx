import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Wrench from 'lucide-react-native/icons/wrench';
import { Component, type ReactNode } from 'react';
import { View } from 'react-native';

import { translateMessage } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { EmptyState, IconTiles } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';

export function FailureScreen({ onRetry }: { onRetry: () => void }) {
  return (
    <Screen title={translateMessage('common.appName')}>
      <View testID="failure-screen">
        <EmptyState
          tint="surface"
          illustration={<IconTiles icons={[Smartphone, Wrench, RefreshCw]} />}
          title={translateMessage('common.failure.title')}
          message={translateMessage('common.failure.message')}
          action={<Button label={translateMessage('common.retry')} onPress={onRetry} />}
        />
      </View>
    </Screen>
  );
}

/** Replaces its children after a render error, which would otherwise close the app. */
export class ErrorBoundary extends Component<{ children: ReactNode }> {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return <FailureScreen onRetry={() => this.setState({ hasFailed: false })} />;
  }
}

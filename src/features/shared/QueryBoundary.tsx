import Cloud from 'lucide-react-native/icons/cloud';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { hasErrorCode } from '@/api/errors';
import { translateMessage } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { EmptyState, IconTiles } from '@/ui/EmptyState';
import { Skeleton } from '@/ui/Skeleton';

import { translateError } from './ErrorNotice';

interface Query<Data> {
  data: Data | undefined;
  error: Error | null;
  isPaused: boolean;
  isFetching: boolean;
  refetch: () => unknown;
}

interface QueryBoundaryProps<Data> {
  query: Query<Data>;
  fallback?: ReactNode;
  /** Pads the loading and error states, inside a Screen that does not scroll. */
  hasGutter?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders the data, even if stale, or else the loading, offline or error state. */
export function QueryBoundary<Data>({
  query,
  fallback = <Skeleton />,
  hasGutter,
  children,
}: QueryBoundaryProps<Data>) {
  if (query.data !== undefined && !hasErrorCode(query.error, 'not_found'))
    return children(query.data);
  const hasFailed = query.isPaused || query.error !== null;
  return (
    <View className={hasGutter ? 'px-5' : ''}>
      {hasFailed ? <QueryFailure query={query} /> : fallback}
    </View>
  );
}

function QueryFailure({ query }: { query: Query<unknown> }) {
  if (query.isPaused) {
    return (
      <EmptyState
        tint="surface"
        illustration={<IconTiles icons={[Cloud, WifiOff, RefreshCw]} />}
        title={translateMessage('common.offlineTitle')}
        message={translateMessage('common.offlineMessage')}
      />
    );
  }
  return (
    <EmptyState
      tint="surface"
      illustration={<IconTiles icons={[Cloud, CloudOff, RefreshCw]} />}
      title={translateMessage('common.loadFailed')}
      message={translateError(query.error)}
      action={
        <Button
          label={translateMessage('common.retry')}
          isLoading={query.isFetching}
          onPress={() => void query.refetch()}
        />
      }
    />
  );
}

import { useChildName } from '@/features/shared/children';
import type { ScreenProps } from '@/features/shared/featureDefinition';
import { QueryBoundary } from '@/features/shared/QueryBoundary';
import { translateMessage } from '@/i18n/translate';
import { Screen } from '@/ui/Screen';
import { Skeleton } from '@/ui/Skeleton';

import { PaydayExtrasForm } from './PaydayExtrasForm';
import { usePaydayExtras } from './queries';

export function PaydayExtrasScreen({ route }: ScreenProps<'PaydayExtras'>) {
  const { childId } = route.params;
  const extrasQuery = usePaydayExtras(childId);
  const headerProps = {
    title: translateMessage('paydayExtras.title'),
    overline: useChildName(childId),
  };
  if (extrasQuery.data)
    return <PaydayExtrasForm childId={childId} extras={extrasQuery.data} {...headerProps} />;
  return (
    <Screen {...headerProps}>
      <QueryBoundary query={extrasQuery} fallback={<Skeleton heights={[110, 110]} />}>
        {() => null}
      </QueryBoundary>
    </Screen>
  );
}

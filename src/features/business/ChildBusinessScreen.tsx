import IdCard from 'lucide-react-native/icons/id-card';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Store from 'lucide-react-native/icons/store';
import { View } from 'react-native';

import { useChild } from '@/features/shared/children';
import type { ScreenProps } from '@/features/shared/featureDefinition';
import { NotFoundScreen } from '@/features/shared/NotFoundScreen';
import { QueryBoundary } from '@/features/shared/QueryBoundary';
import { translateMessage } from '@/i18n/translate';
import { EmptyState, IconTiles } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';

import { BusinessOverview, BusinessSkeleton } from './BusinessOverview';
import { useBusiness } from './queries';

export function ChildBusinessScreen({ route }: ScreenProps<'ChildBusiness'>) {
  const child = useChild(route.params.childId);
  const businessQuery = useBusiness(route.params.childId);
  const business = businessQuery.data?.pages[0]?.business;
  if (!child) return <NotFoundScreen />;
  return (
    <Screen title={translateMessage('business.parentTitle', child)} isScrollable={false}>
      <QueryBoundary query={businessQuery} fallback={<BusinessSkeleton />} hasGutter>
        {() =>
          business ? (
            <BusinessOverview child={child} business={business} businessQuery={businessQuery} />
          ) : (
            <View className="px-5">
              <EmptyState
                illustration={<IconTiles icons={[IdCard, Store, ReceiptText]} />}
                title={translateMessage('business.none.title')}
                message={translateMessage('business.none.message', child)}
              />
            </View>
          )
        }
      </QueryBoundary>
    </Screen>
  );
}

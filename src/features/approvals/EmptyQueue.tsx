import Camera from 'lucide-react-native/icons/camera';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Store from 'lucide-react-native/icons/store';
import { View } from 'react-native';

import { useFamily, useToday } from '@/auth/session';
import { useParentHome } from '@/features/home/queries';
import { advanceFamilyStatus } from '@/features/payday/cachedStatus';
import { FamilyPaydayCard } from '@/features/payday/FamilyPaydayCard';
import { translateMessage } from '@/i18n/translate';
import { EmptyState, IconTiles } from '@/ui/EmptyState';

/** Offers a due Payday, since its preview sends the parent here to approve the last chores. */
export function EmptyQueue() {
  const family = useFamily();
  const today = useToday();
  const home = useParentHome().data;
  const paydayStatus = home && advanceFamilyStatus(home.payday, family, today);
  return (
    <View className="gap-3">
      <EmptyState
        tint="surface"
        illustration={<IconTiles icons={[Camera, CheckCheck, Store]} />}
        title={translateMessage('approvals.emptyTitle')}
        message={translateMessage('approvals.emptyMessage')}
      />
      {paydayStatus?.isDue && paydayStatus.total > 0 && <FamilyPaydayCard status={paydayStatus} />}
    </View>
  );
}

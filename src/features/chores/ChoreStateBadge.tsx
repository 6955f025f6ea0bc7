import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { View } from 'react-native';

import { useIsOnline } from '@/api/network';
import { translateMessage } from '@/i18n/translate';
import { Badge } from '@/ui/Badge';
import { IconCircle } from '@/ui/Icon';

import type { ChoreItem } from './choreItems';

export function ChoreStateBadge({ state }: { state: Exclude<ChoreItem['state'], 'open'> }) {
  const isOnline = useIsOnline();
  switch (state) {
    case 'approved':
      return (
        <View accessible role="img" aria-label={translateMessage('chores.state.approved')}>
          <IconCircle icon={Check} tint="green" color="success" size={36} />
        </View>
      );
    case 'pending':
      return <Badge icon={Clock} label={translateMessage('common.waiting')} />;
    case 'queued':
      return (
        <Badge
          icon={CloudUpload}
          tint="blue"
          label={translateMessage(isOnline ? 'chores.state.sending' : 'chores.state.queued')}
        />
      );
    case 'taken':
      return <Badge tint="purple" label={translateMessage('chores.state.taken')} />;
    case 'rejected':
    case 'refused':
      return <Badge tint="orange" label={translateMessage(`chores.state.${state}`)} />;
  }
}

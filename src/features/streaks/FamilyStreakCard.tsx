import Users from 'lucide-react-native/icons/users';

import { translateMessage } from '@/i18n/translate';
import { Card } from '@/ui/Card';
import { IconCircle } from '@/ui/Icon';
import { Row } from '@/ui/Row';

import { StreakBadge } from './StreakBadge';

export function FamilyStreakCard({ length }: { length: number }) {
  return (
    <Card testID="family-streak">
      <Row
        leading={<IconCircle icon={Users} tint="green" />}
        title={translateMessage('streaks.family.title')}
        subtitle={translateMessage('streaks.family.explanation')}
        trailing={<StreakBadge length={length} />}
      />
    </Card>
  );
}

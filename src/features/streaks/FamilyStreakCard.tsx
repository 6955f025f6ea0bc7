import Users from 'lucide-react-native/icons/users';

import { translateMessage } from '@/i18n/translate';
import { Card } from '@/ui/Card';
import { IconCircle } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';

import { StreakBadge } from './StreakBadge';

export function FamilyStreakCard({ length }: { length: number }) {
  return (
    <Card testID="family-streak">
      <Row
        leading={<IconCircle icon={Users} tint="green" />}
        title={translateMessage('streaks.family.title')}
        trailing={<StreakBadge length={length} />}
      />
      <Text variant="secondary">{translateMessage('streaks.family.explanation')}</Text>
    </Card>
  );
}

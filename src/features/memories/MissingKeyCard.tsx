import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';

import { translateMessage } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { IconCircle } from '@/ui/Icon';
import { Row } from '@/ui/Row';

/** Shown in Private Mode on a device that lacks the family key. */
export function MissingKeyCard() {
  const navigation = useNavigation();
  return (
    <Card>
      <Row
        leading={<IconCircle icon={KeyRound} tint="purple" />}
        title={translateMessage('memories.locked.title')}
        subtitle={translateMessage('memories.locked.message')}
      />
      <Button
        size="medium"
        label={translateMessage('memories.locked.action')}
        onPress={() => navigation.navigate('FamilyKey')}
      />
    </Card>
  );
}

import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import { View } from 'react-native';

import { translateMessage } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';

import type { Alert } from './queries';
import { useAlertText } from './useAlertText';

export function AlertDetails({ alert, maxLineCount }: { alert: Alert; maxLineCount?: number }) {
  const navigation = useNavigation();
  const { text, isLocked } = useAlertText(alert);
  return (
    <View className="gap-1 rounded-field bg-tint-orange px-4 py-3">
      <Text numberOfLines={maxLineCount}>{text}</Text>
      {isLocked && (
        <>
          <Text variant="secondary">{translateMessage('alerts.locked')}</Text>
          <Button
            variant="link"
            size="medium"
            className="self-start"
            icon={KeyRound}
            label={translateMessage('alerts.addKey')}
            onPress={() => navigation.navigate('FamilyKey')}
          />
        </>
      )}
    </View>
  );
}

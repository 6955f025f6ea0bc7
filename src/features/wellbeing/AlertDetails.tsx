import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import { View } from 'react-native';

import { useFamilyCipher } from '@/auth/familyCipher';
import { translateMessage } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';

import { type Alert, useFamilyChild } from './queries';

function describeAlert({ kind, category }: Alert, name: string): string {
  if (kind === 'talk_request') return translateMessage('alerts.talkRequest', { name });
  if (category === null || category === 'abuse')
    return translateMessage('alerts.noExcerpt', { name });
  return translateMessage(`alerts.danger.${category}`, { name });
}

/** The excerpt, or else fixed text that never says why there is none. */
export function AlertDetails({ alert, maxLineCount }: { alert: Alert; maxLineCount?: number }) {
  const navigation = useNavigation();
  const name = useFamilyChild(alert.childId)?.name ?? '';
  const stored = { text: alert.excerpt, sealedText: alert.sealedExcerpt };
  const excerpt = useFamilyCipher().decodeText(alert.messageId ?? '', stored);
  return (
    <View className="gap-1 rounded-field bg-tint-orange px-4 py-3">
      <Text numberOfLines={maxLineCount}>
        {excerpt
          ? translateMessage('alerts.excerpt', { text: excerpt })
          : describeAlert(alert, name)}
      </Text>
      {!excerpt && alert.sealedExcerpt && (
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

import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import { Linking } from 'react-native';

import { translateMessage } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { IconCircle } from '@/ui/Icon';
import { Row, RowGroup } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { showToast } from '@/ui/Toast';

import { getHelpContacts } from './helplines';

function openPhoneApp(scheme: 'tel' | 'sms', number: string): void {
  Linking.openURL(`${scheme}:${number.replace(/\D/g, '')}`).catch(() =>
    showToast(translateMessage('help.cannotCall', { number })),
  );
}

export function EmergencyCard({ title, country }: { title: string; country: string }) {
  const { emergencyNumbers } = getHelpContacts(country);
  return (
    <Card tint="orange">
      <Text variant="heading" role="heading">
        {title}
      </Text>
      {emergencyNumbers.length === 0 && <Text>{translateMessage('help.emergencyFallback')}</Text>}
      {emergencyNumbers.map((number) => (
        <Button
          key={number}
          variant="danger"
          icon={Phone}
          label={translateMessage('help.call', { number })}
          onPress={() => openPhoneApp('tel', number)}
        />
      ))}
    </Card>
  );
}

export function HelplineRows({ country }: { country: string }) {
  const { helplines } = getHelpContacts(country);
  if (helplines.length === 0) return null;
  return (
    <RowGroup>
      {helplines.flatMap(({ name, number, acceptsText }) => [
        <Row
          key={`tel:${number}`}
          leading={<IconCircle icon={Phone} tint="green" />}
          title={translateMessage('help.callHelpline', { name })}
          subtitle={translateMessage('help.helplineHint', { number })}
          onPress={() => openPhoneApp('tel', number)}
        />,
        acceptsText && (
          <Row
            key={`sms:${number}`}
            leading={<IconCircle icon={MessageCircle} tint="green" />}
            title={translateMessage('help.text', { number })}
            onPress={() => openPhoneApp('sms', number)}
          />
        ),
      ])}
    </RowGroup>
  );
}

import BellRing from 'lucide-react-native/icons/bell-ring';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { use, useState } from 'react';

import { ActiveProfileContext } from '@/auth/profileHooks';
import type { ScreenProps } from '@/features/shared/featureDefinition';
import { translateMessage } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { IconCircle } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

import { EmergencyCard, HelplineRows } from './ContactCards';
import { TalkRequestSheet } from './TalkRequestSheet';

export function HelpScreen({ route }: ScreenProps<'Help'>) {
  const { country } = route.params;
  const profileId = use(ActiveProfileContext)?.id ?? route.params.profileId;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Screen
      title={translateMessage('help.title')}
      footer={
        profileId && (
          <Button
            icon={BellRing}
            label={translateMessage('help.tell')}
            onPress={() => setIsSheetOpen(true)}
          />
        )
      }
    >
      <Text tone="secondary">{translateMessage('help.intro')}</Text>
      <EmergencyCard title={translateMessage('help.emergency')} country={country} />
      <HelplineRows country={country} />
      <Card tint="blue">
        <Row
          leading={<IconCircle icon={HeartHandshake} tint="surface" />}
          title={translateMessage('help.trustedTitle')}
        />
        <Text>{translateMessage('help.trustedMessage')}</Text>
      </Card>
      {isSheetOpen && profileId && (
        <TalkRequestSheet profileId={profileId} onClose={() => setIsSheetOpen(false)} />
      )}
    </Screen>
  );
}

import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import Hand from 'lucide-react-native/icons/hand';
import Heart from 'lucide-react-native/icons/heart';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';

import type { ScreenProps } from '@/features/shared/featureDefinition';
import { translateMessage } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { SectionHeader } from '@/ui/SectionHeader';
import { Text } from '@/ui/Text';

import { ChoiceList } from './ChoiceList';

const SITUATIONS = [
  { name: 'join', icon: Users },
  { name: 'argument', icon: CloudLightning },
  { name: 'apology', icon: HeartHandshake },
  { name: 'boundary', icon: Hand },
  { name: 'comfort', icon: Heart },
] as const;
const LINE_TINTS = ['purple', 'green', 'orange'] as const;

export function FriendScriptScreen({ navigation }: ScreenProps<'FriendScript'>) {
  const [situation, setSituation] = useState<(typeof SITUATIONS)[number]['name']>();
  const title = translateMessage('activities.friend_script');

  if (!situation) {
    return (
      <Screen title={title}>
        <ChoiceList
          question={translateMessage('friendScript.question')}
          choices={SITUATIONS.map(({ name, icon }) => ({
            icon,
            label: translateMessage(`friendScript.${name}`),
          }))}
          onChoose={(index) => setSituation(SITUATIONS[index]?.name)}
        />
      </Screen>
    );
  }
  const lines = translateMessage(`friendScript.${situation}.lines`).split('\n');
  return (
    <Screen
      title={title}
      subtitle={translateMessage(`friendScript.${situation}`)}
      onBack={() => setSituation(undefined)}
      footer={<Button label={translateMessage('common.done')} onPress={navigation.goBack} />}
    >
      <SectionHeader title={translateMessage('friendScript.result')} />
      {lines.map((line, index) => (
        <Card key={line} tint={LINE_TINTS[index]}>
          <Text variant="heading" className="py-2">
            “{line}”
          </Text>
        </Card>
      ))}
      <Notice icon={Lightbulb} message={translateMessage(`friendScript.${situation}.tip`)} />
    </Screen>
  );
}

import Archive from 'lucide-react-native/icons/archive';
import Clock from 'lucide-react-native/icons/clock';
import Compass from 'lucide-react-native/icons/compass';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Hand from 'lucide-react-native/icons/hand';
import Lightbulb from 'lucide-react-native/icons/lightbulb';

import type { ScreenProps } from '@/features/shared/featureDefinition';
import { translateMessage } from '@/i18n/translate';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { IconCircle } from '@/ui/Icon';
import { ShieldIllustration } from '@/ui/illustrations/ShieldIllustration';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

const SECTIONS = [
  { name: 'stored', icon: Archive, tint: 'blue' },
  { name: 'purpose', icon: Lightbulb, tint: 'yellow' },
  { name: 'access', icon: Eye, tint: 'green' },
  { name: 'compass', icon: Compass, tint: 'purple' },
  { name: 'never', icon: EyeOff, tint: 'orange' },
  { name: 'retention', icon: Clock, tint: 'blue' },
  { name: 'rights', icon: Hand, tint: 'green' },
] as const;

export function PrivacyNoticeScreen({ route }: ScreenProps<'PrivacyNotice'>) {
  const { audience } = route.params;
  return (
    <Screen title={translateMessage(`privacy.${audience}.title`)}>
      <EmptyState
        tint="blue"
        illustration={<ShieldIllustration size={72} />}
        title={translateMessage(`privacy.${audience}.heading`)}
        message={translateMessage(`privacy.${audience}.summary`)}
      />
      {SECTIONS.map(({ name, icon, tint }) => (
        <Card key={name}>
          <Row
            leading={<IconCircle icon={icon} tint={tint} />}
            title={translateMessage(`privacy.${audience}.${name}`)}
          />
          {translateMessage(`privacy.${audience}.${name}Text`)
            .split('\n')
            .map((paragraph) => (
              <Text key={paragraph}>{paragraph}</Text>
            ))}
        </Card>
      ))}
    </Screen>
  );
}

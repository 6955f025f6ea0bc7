import CakeSlice from 'lucide-react-native/icons/cake-slice';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import Hand from 'lucide-react-native/icons/hand';
import Lock from 'lucide-react-native/icons/lock';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Store from 'lucide-react-native/icons/store';
import Users from 'lucide-react-native/icons/users';
import { ScrollView, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { useToday } from '@/auth/session';
import { translateMessage } from '@/i18n/translate';
import { Card } from '@/ui/Card';
import { EmptyState, IconTiles } from '@/ui/EmptyState';
import { Icon, IconCircle } from '@/ui/Icon';
import { SectionHeader } from '@/ui/SectionHeader';
import { Text } from '@/ui/Text';
import { useIsTextLarge } from '@/ui/useIsTextLarge';

import { listBusinessIdeas } from './businessIdeas';
import { CARD_ICONS, type CardDesign } from './cardDesign';

const IDEA_TINTS = ['blue', 'green', 'orange', 'purple', 'yellow'] as const;
const SAFETY_TIPS = [
  { key: 'known', icon: Users },
  { key: 'together', icon: DoorClosed },
  { key: 'private', icon: Lock },
  { key: 'stop', icon: Hand },
] as const;

interface StartBusinessProps {
  child: Schemas['ChildProfile'];
  onSelect: (design: CardDesign) => void;
}

export function StartBusiness({ child, onSelect }: StartBusinessProps) {
  const isTextLarge = useIsTextLarge();
  const age = Number(useToday().slice(0, 4)) - child.birthYear;
  return (
    <ScrollView contentContainerClassName="gap-3 px-5 pb-5">
      <EmptyState
        illustration={<IconTiles icons={[CakeSlice, Store, PawPrint]} />}
        title={translateMessage('business.start.title')}
        message={translateMessage('business.start.message')}
      />
      <SectionHeader title={translateMessage('business.start.ideas')} />
      <View className="flex-row flex-wrap gap-3">
        {listBusinessIdeas(age, child.name).map(({ title, design }, index) => (
          <Card
            key={title}
            tint={IDEA_TINTS[index % IDEA_TINTS.length]}
            className={isTextLarge ? 'w-full' : 'grow basis-2/5'}
            onPress={() => onSelect(design)}
          >
            <IconCircle icon={CARD_ICONS[design.icon]} tint="surface" />
            <Text variant="rowTitle">{title}</Text>
          </Card>
        ))}
      </View>
      <SectionHeader title={translateMessage('business.start.safety')} />
      <Card>
        {SAFETY_TIPS.map(({ key, icon }) => (
          <View key={key} className="flex-row items-center gap-3">
            <Icon icon={icon} color="primary" />
            <Text className="flex-1">{translateMessage(`business.safety.${key}`)}</Text>
          </View>
        ))}
      </Card>
    </ScrollView>
  );
}

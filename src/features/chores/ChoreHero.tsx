import { View } from 'react-native';

import { useFamily } from '@/auth/session';
import { translateMessage } from '@/i18n/translate';
import { Badge } from '@/ui/Badge';
import { Card } from '@/ui/Card';
import { IconCircle } from '@/ui/Icon';
import { Sunburst } from '@/ui/illustrations/Sunburst';
import { TokenIllustration } from '@/ui/illustrations/TokenIllustration';
import { Text } from '@/ui/Text';
import { useIsLayoutCompact } from '@/ui/useIsLayoutCompact';

import { CHORE_ICONS } from './ChoreIcon';
import type { ChoreItem } from './choreItems';
import { describeTokenValue } from './choreText';

/** At this aspect ratio, the rays meet at the centre of the Sunburst's parent. */
const SUNBURST_STYLE = { position: 'absolute', width: 780, height: 920 } as const;

export function ChoreHero({ chore }: { chore: ChoreItem['chore'] }) {
  const isCompact = useIsLayoutCompact();
  const regularIconSize = chore.isPhotoRequired ? 80 : 120;
  const family = useFamily();
  const { icon, tint } = CHORE_ICONS[chore.icon];
  return (
    <Card tint={tint} className="max-h-[640px] grow items-center justify-center overflow-hidden">
      <View className="items-center justify-center">
        <View className="pointer-events-none" style={SUNBURST_STYLE}>
          <Sunburst />
        </View>
        <View>
          <IconCircle icon={icon} tint="surface" size={isCompact ? 56 : regularIconSize} />
        </View>
      </View>
      <Text variant={isCompact ? 'heading' : 'title'} role="heading" className="text-center">
        {chore.title}
      </Text>
      <View className="flex-row flex-wrap justify-center gap-2">
        {chore.tokens > 0 && (
          <Badge
            tint="surface"
            leading={<TokenIllustration size={18} />}
            label={translateMessage('common.tokens', { count: chore.tokens })}
          />
        )}
        {chore.timeOfDay !== 'any_time' && (
          <Badge tint="surface" label={translateMessage(`chores.time.${chore.timeOfDay}`)} />
        )}
        {chore.sharing !== 'everyone' && (
          <Badge tint="surface" label={translateMessage(`chores.sharingTag.${chore.sharing}`)} />
        )}
      </View>
      {chore.tokens > 0 && (
        <Text variant="secondary" className="text-center">
          {describeTokenValue(chore.tokens, family)}
        </Text>
      )}
    </Card>
  );
}

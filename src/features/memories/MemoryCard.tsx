import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';

import { useFamilyCipher } from '@/auth/familyCipher';
import { useToday } from '@/auth/session';
import { RemotePhoto } from '@/features/media/RemotePhoto';
import { formatRelativeDate } from '@/i18n/dates';
import { translateMessage } from '@/i18n/translate';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';

import { KIND_ICONS, type Memory } from './memory';

const MAX_HEADING_LENGTH = { tile: 48, detail: 160 };
const MAX_TILE_LINE_COUNT = 6;

interface MemoryCardProps {
  memory: Memory;
  /** With it the card is a tile of the grid; without it the card shows the whole entry. */
  onPress?: () => void;
}

export function MemoryCard({ memory, onPress }: MemoryCardProps) {
  const { kind, photo, queuedItem } = memory;
  const today = useToday();
  const text = useFamilyCipher().decodeText(memory.id, memory);
  const isTile = onPress !== undefined;
  const maxHeadingLength = MAX_HEADING_LENGTH[isTile ? 'tile' : 'detail'];

  return (
    <Card tint={memory.tint} onPress={onPress}>
      <View className="gap-2">
        <IconLabel icon={KIND_ICONS[kind]} label={translateMessage(`memories.kind.${kind}`)} />
        {photo && !(isTile && photo.state === 'rejected') && (
          <RemotePhoto
            photo={photo}
            label={translateMessage('memories.photoLabel')}
            height={isTile ? 128 : 260}
            isFullSize={!isTile}
            canExpand={!isTile}
          />
        )}
        {text === null ? (
          <View className="flex-row items-center gap-2 py-1">
            <Icon icon={Lock} size={20} />
            <Text variant="heading" className="shrink">
              {translateMessage('memories.locked.label')}
            </Text>
          </View>
        ) : (
          <Text
            variant={text.length > maxHeadingLength ? 'body' : 'heading'}
            numberOfLines={isTile ? MAX_TILE_LINE_COUNT : undefined}
          >
            {text}
          </Text>
        )}
        <Text variant="secondary">{formatRelativeDate(memory.date, today)}</Text>
        {queuedItem && (
          <IconLabel
            icon={queuedItem.refusal ? CircleAlert : CloudUpload}
            color={queuedItem.refusal ? 'danger' : 'text'}
            label={translateMessage(queuedItem.refusal ? 'memories.refused' : 'memories.queued')}
          />
        )}
      </View>
    </Card>
  );
}

function IconLabel({
  icon,
  label,
  color,
}: {
  icon: LucideIcon;
  label: string;
  color?: 'text' | 'danger';
}) {
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon icon={icon} size={16} color={color ?? 'textSecondary'} />
      <Text
        variant="secondaryStrong"
        tone={color === 'text' ? 'default' : (color ?? 'secondary')}
        className="shrink"
      >
        {label}
      </Text>
    </View>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { addDays, formatDate } from '@/i18n/dates';
import { translateMessage } from '@/i18n/translate';
import { Avatar } from '@/ui/Avatar';
import { Badge } from '@/ui/Badge';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';

import { ConversationStarter } from './ConversationStarter';
import { MoodTrend } from './MoodTrend';
import type { Snapshot } from './queries';

const MIN_TREND_MOOD_COUNT = 2;
const MOOD_TINTS = { good: 'green', mixed: 'yellow', low: 'orange' } as const;

interface SnapshotCardProps {
  snapshot: Snapshot;
  /** Heads the card, on a screen that lists several children. */
  child?: Schemas['ChildProfile'];
  moodTrend?: Snapshot['mood'][];
  children?: ReactNode;
}

export function SnapshotCard({ snapshot, child, moodTrend = [], children }: SnapshotCardProps) {
  const { weekOf, mood, summary, conversationStarter } = snapshot;
  const week = translateMessage('snapshots.week', {
    start: formatDate(weekOf, 'dayMonthShort'),
    end: formatDate(addDays(weekOf, 6), 'dayMonthShort'),
  });
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        {child ? (
          <View className="min-w-44 grow basis-1/2">
            <Row leading={<Avatar name={child.avatar} />} title={child.name} subtitle={week} />
          </View>
        ) : (
          <Text variant="rowTitle">{week}</Text>
        )}
        {mood && (
          <Badge tint={MOOD_TINTS[mood]} label={translateMessage(`snapshots.mood.${mood}`)} />
        )}
      </View>
      <Text>{summary}</Text>
      {moodTrend.filter(Boolean).length >= MIN_TREND_MOOD_COUNT && <MoodTrend moods={moodTrend} />}
      <ConversationStarter
        label={translateMessage('snapshots.tryAsking')}
        text={conversationStarter}
      />
      {children}
    </Card>
  );
}

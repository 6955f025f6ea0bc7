import type { ReactNode } from 'react';
import { View } from 'react-native';

import { addDays, formatDate } from '@/i18n/dates';
import { translateMessage } from '@/i18n/translate';
import { Avatar } from '@/ui/Avatar';
import { Badge } from '@/ui/Badge';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';

import { MoodTrend } from './MoodTrend';
import { Prompt } from './Prompt';
import { type Snapshot, useFamilyChild } from './queries';

const MOOD_TINTS = { good: 'green', mixed: 'yellow', low: 'orange' } as const;

interface SnapshotCardProps {
  snapshot: Snapshot;
  moodTrend?: Snapshot['mood'][];
  action?: ReactNode;
}

export function SnapshotCard({ snapshot, moodTrend, action }: SnapshotCardProps) {
  const { childId, weekOf, mood, summary, conversationStarter } = snapshot;
  const child = useFamilyChild(childId);
  if (!child) return null;
  return (
    <Card>
      <View className="flex-row flex-wrap items-center gap-2">
        <View className="min-w-44 flex-1">
          <Row
            leading={<Avatar name={child.avatar} />}
            title={child.name}
            subtitle={translateMessage('snapshots.week', {
              start: formatDate(weekOf, 'dayMonthShort'),
              end: formatDate(addDays(weekOf, 6), 'dayMonthShort'),
            })}
          />
        </View>
        {mood && (
          <Badge tint={MOOD_TINTS[mood]} label={translateMessage(`snapshots.mood.${mood}`)} />
        )}
      </View>
      <Text>{summary}</Text>
      {moodTrend?.some(Boolean) && <MoodTrend moods={moodTrend} />}
      <Prompt label={translateMessage('snapshots.tryAsking')} text={conversationStarter} />
      <Text variant="secondary">{translateMessage('snapshots.disclaimer')}</Text>
      {action}
    </Card>
  );
}

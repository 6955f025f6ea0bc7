import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { useToday } from '@/auth/session';
import { useChildName } from '@/features/shared/children';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import type { ScreenProps } from '@/features/shared/featureDefinition';
import { QueryBoundary } from '@/features/shared/QueryBoundary';
import { useWriteRestriction } from '@/features/shared/WriteButton';
import { addDays, formatRelativeDate, type IsoDate } from '@/i18n/dates';
import { translateMessage } from '@/i18n/translate';
import { TokenCount } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { EmptyState } from '@/ui/EmptyState';
import { Notice } from '@/ui/Notice';
import { Row, RowGroup } from '@/ui/Row';
import { RowSkeleton } from '@/ui/RowSkeleton';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

import { ChoreRowIcon, ChoresIllustration } from './ChoreIcon';
import { ChoreStateBadge } from './ChoreStateBadge';
import { useMarkableOccurrences, useMarkChoreDone } from './queries';

const PAST_DAY_COUNT = 7;

export function MarkDoneScreen({ route }: ScreenProps<'MarkDone'>) {
  const { childId } = route.params;
  const name = useChildName(childId);
  const [date, setDate] = useState(useToday());
  const occurrencesQuery = useMarkableOccurrences(childId);
  const restriction = useWriteRestriction();
  const occurrences = occurrencesQuery.data?.occurrences.filter((item) => item.date === date) ?? [];

  return (
    <Screen title={translateMessage('chores.markDone.title')}>
      <Text tone="secondary">{translateMessage('chores.markDone.intro', { name })}</Text>
      <DayPicker date={date} onChange={setDate} />
      {restriction && <Notice message={restriction} />}
      <QueryBoundary query={occurrencesQuery} fallback={<RowSkeleton rowCount={3} />}>
        {() =>
          occurrences.length > 0 ? (
            <RowGroup>
              {occurrences.map((occurrence) => (
                <OccurrenceRow
                  key={occurrence.chore.id + date}
                  childId={childId}
                  occurrence={occurrence}
                />
              ))}
            </RowGroup>
          ) : (
            <EmptyState
              tint="surface"
              illustration={<ChoresIllustration />}
              title={translateMessage('chores.markDone.emptyTitle')}
              message={translateMessage('chores.markDone.emptyMessage', { name })}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}

function DayPicker({ date, onChange }: { date: IsoDate; onChange: (date: IsoDate) => void }) {
  const today = useToday();
  const days = Array.from({ length: PAST_DAY_COUNT + 1 }, (_, offset) => addDays(today, -offset));
  return (
    <View role="radiogroup" aria-label={translateMessage('chores.markDone.day')} className="-mx-5">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-5"
      >
        {days.map((day) => (
          <Chip
            key={day}
            label={formatRelativeDate(day, today)}
            isSelected={day === date}
            onPress={() => onChange(day)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

interface OccurrenceRowProps {
  childId: string;
  occurrence: Schemas['ChoreOccurrence'];
}

function OccurrenceRow({ childId, occurrence }: OccurrenceRowProps) {
  const { chore, date, state, photoId } = occurrence;
  // A photo is approved only in the Approval Queue, where the parent sees it.
  const isApprovable = state === 'pending' && photoId === null;
  const marking = useMarkChoreDone(childId);
  const isRestricted = useWriteRestriction() !== null;
  return (
    <View className="gap-2" testID="occurrence-row">
      <Row
        title={chore.title}
        subtitle={<TokenCount count={chore.tokens} tone="secondary" />}
        leading={<ChoreRowIcon name={chore.icon} />}
        trailing={
          state === 'open' || state === 'rejected' || isApprovable ? (
            <Button
              size="medium"
              label={translateMessage(isApprovable ? 'approvals.approve' : 'common.done')}
              accessibilityLabel={translateMessage(
                isApprovable ? 'approvals.approveItem' : 'chores.doneItem',
                { title: chore.title },
              )}
              disabled={isRestricted}
              isLoading={marking.isPending}
              onPress={() => marking.mutate({ id: randomUUID(), choreId: chore.id, date })}
            />
          ) : (
            <ChoreStateBadge state={state} />
          )
        }
      />
      <ErrorNotice error={marking.error} />
    </View>
  );
}

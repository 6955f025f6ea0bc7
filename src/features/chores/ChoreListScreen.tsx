import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { useFamily, useToday } from '@/auth/session';
import { QueryBoundary } from '@/features/shared/QueryBoundary';
import { WriteButton } from '@/features/shared/WriteButton';
import type { IsoDate } from '@/i18n/dates';
import { translateMessage } from '@/i18n/translate';
import { Avatar } from '@/ui/Avatar';
import { TokenCount } from '@/ui/Badge';
import { Chip } from '@/ui/Chip';
import { EmptyState } from '@/ui/EmptyState';
import { Row, RowSlot } from '@/ui/Row';
import { RowSkeleton } from '@/ui/RowSkeleton';
import { LIST_CONTENT_STYLE, Screen } from '@/ui/Screen';
import { SectionHeader } from '@/ui/SectionHeader';
import { Text } from '@/ui/Text';
import { useIsLayoutCompact } from '@/ui/useIsLayoutCompact';

import { ChoreRowIcon, ChoresIllustration } from './ChoreIcon';
import { formatAssignees, formatSchedule } from './choreText';
import { useChores } from './queries';

type Chore = Schemas['ChoreResponse'];

interface ListItem {
  chore: Chore;
  section: 'today' | 'later';
  isFirst: boolean;
  isLast: boolean;
}

export function ChoreListScreen() {
  const navigation = useNavigation();
  const today = useToday();
  const choresQuery = useChores();
  const [selectedChildId, setSelectedChildId] = useState<string>();
  const child = useFamily().children.find(({ id }) => id === selectedChildId);
  const allChores = choresQuery.data?.chores ?? [];
  const chores = allChores.filter(({ childIds }) => !child || childIds.includes(child.id));

  const addButton = (
    <WriteButton
      icon={Plus}
      label={translateMessage('chores.add')}
      onPress={() => navigation.navigate('ChoreEditor', { childId: child?.id })}
    />
  );

  const emptyState = (
    <EmptyState
      illustration={<ChoresIllustration />}
      title={
        child
          ? translateMessage('chores.list.emptyChildTitle', { name: child.name })
          : translateMessage('chores.list.emptyTitle')
      }
      message={translateMessage('chores.list.emptyMessage')}
      action={addButton}
    />
  );

  return (
    <Screen
      title={translateMessage('tabs.chores')}
      isScrollable={false}
      footer={chores.length > 0 && addButton}
    >
      <QueryBoundary query={choresQuery} hasGutter fallback={<RowSkeleton rowCount={5} />}>
        {() => (
          <FlashList
            data={buildListItems(chores, today)}
            keyExtractor={({ chore }) => chore.id}
            contentContainerStyle={LIST_CONTENT_STYLE}
            maintainVisibleContentPosition={{ disabled: true }}
            renderItem={renderListItem}
            ListHeaderComponent={
              allChores.length > 0 || child ? (
                <ChildFilter childId={child?.id} onChange={setSelectedChildId} />
              ) : null
            }
            ListEmptyComponent={emptyState}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}

interface ChildFilterProps {
  childId: string | undefined;
  onChange: (childId: string | undefined) => void;
}

function ChildFilter({ childId, onChange }: ChildFilterProps) {
  const { children } = useFamily();
  const isCompact = useIsLayoutCompact();
  if (children.length < 2) return null;
  return (
    <View
      role="radiogroup"
      aria-label={translateMessage('chores.list.filter')}
      className="flex-row flex-wrap gap-2 pb-3"
    >
      <Chip
        label={translateMessage('chores.list.all')}
        isSelected={childId === undefined}
        onPress={() => onChange(undefined)}
      />
      {children.map(({ id, name, avatar }) => (
        <Chip
          key={id}
          label={name}
          leading={!isCompact && <Avatar name={avatar} size={26} />}
          isSelected={id === childId}
          onPress={() => onChange(id)}
        />
      ))}
    </View>
  );
}

function buildListItems(chores: Chore[], today: IsoDate): ListItem[] {
  const sections = [
    { section: 'today', sectionChores: chores.filter(({ nextDueDate }) => nextDueDate <= today) },
    { section: 'later', sectionChores: chores.filter(({ nextDueDate }) => nextDueDate > today) },
  ] as const;
  return sections.flatMap(({ section, sectionChores }) =>
    sectionChores.map((chore, index) => ({
      chore,
      section,
      isFirst: index === 0,
      isLast: index === sectionChores.length - 1,
    })),
  );
}

function renderListItem({ item: { chore, section, isFirst, isLast } }: { item: ListItem }) {
  return (
    <View className={isLast ? 'gap-3 pb-3' : 'gap-3'}>
      {isFirst && <SectionHeader title={translateMessage(`chores.list.${section}`)} />}
      <RowSlot isFirst={isFirst} isLast={isLast}>
        <ChoreListRow chore={chore} />
      </RowSlot>
    </View>
  );
}

function ChoreListRow({ chore }: { chore: Chore }) {
  const navigation = useNavigation();
  const family = useFamily();
  const details = [
    formatSchedule(chore),
    chore.timeOfDay !== 'any_time' && translateMessage(`chores.time.${chore.timeOfDay}`),
    chore.isPhotoRequired && translateMessage('chores.list.photo'),
  ];
  return (
    <Row
      testID="chore-list-row"
      title={chore.title}
      leading={<ChoreRowIcon name={chore.icon} />}
      subtitle={
        <>
          <Text variant="secondary">{details.filter(Boolean).join(' · ')}</Text>
          <Text variant="secondary" tone={chore.childIds.length === 0 ? 'danger' : undefined}>
            {formatAssignees(chore, family)}
          </Text>
        </>
      }
      trailing={<TokenCount count={chore.tokens} />}
      onPress={() => navigation.navigate('ChoreEditor', { choreId: chore.id })}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment, useState } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { useFamily, useToday } from '@/auth/session';
import { QueryBoundary } from '@/features/shared/QueryBoundary';
import { WriteButton } from '@/features/shared/WriteButton';
import { translateMessage } from '@/i18n/translate';
import { Avatar } from '@/ui/Avatar';
import { TokenCount } from '@/ui/Badge';
import { Chip } from '@/ui/Chip';
import { EmptyState } from '@/ui/EmptyState';
import { Row, RowGroup } from '@/ui/Row';
import { RowSkeleton } from '@/ui/RowSkeleton';
import { Screen } from '@/ui/Screen';
import { SectionHeader } from '@/ui/SectionHeader';
import { Text } from '@/ui/Text';

import { ChoreRowIcon, ChoresIllustration } from './ChoreIcon';
import { formatAssignees, formatSchedule } from './choreText';
import { useChores } from './queries';

type Chore = Schemas['ChoreResponse'];

export function ChoreListScreen() {
  const navigation = useNavigation();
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

  return (
    <Screen title={translateMessage('tabs.chores')} footer={chores.length > 0 && addButton}>
      {(allChores.length > 0 || child) && (
        <ChildFilter childId={child?.id} onChange={setSelectedChildId} />
      )}
      <QueryBoundary query={choresQuery} fallback={<RowSkeleton rowCount={5} />}>
        {() =>
          chores.length > 0 ? (
            <ChoreSections chores={chores} />
          ) : (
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
          )
        }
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
  if (children.length < 2) return null;
  return (
    <View
      role="radiogroup"
      aria-label={translateMessage('chores.list.filter')}
      className="flex-row flex-wrap gap-2"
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
          leading={<Avatar name={avatar} size={26} />}
          isSelected={id === childId}
          onPress={() => onChange(id)}
        />
      ))}
    </View>
  );
}

function ChoreSections({ chores }: { chores: Chore[] }) {
  const today = useToday();
  const sections = [
    { name: 'today', sectionChores: chores.filter(({ nextDueDate }) => nextDueDate <= today) },
    { name: 'later', sectionChores: chores.filter(({ nextDueDate }) => nextDueDate > today) },
  ] as const;
  return sections
    .filter(({ sectionChores }) => sectionChores.length > 0)
    .map(({ name, sectionChores }) => (
      <Fragment key={name}>
        <SectionHeader title={translateMessage(`chores.list.${name}`)} />
        <RowGroup>
          {sectionChores.map((chore) => (
            <ChoreListRow key={chore.id} chore={chore} />
          ))}
        </RowGroup>
      </Fragment>
    ));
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

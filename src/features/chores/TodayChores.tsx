import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Clock from 'lucide-react-native/icons/clock';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useState } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { useToday } from '@/auth/session';
import { WriteButton } from '@/features/shared/WriteButton';
import { translateMessage } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Icon } from '@/ui/Icon';
import { RowGroup } from '@/ui/Row';
import { SectionHeader } from '@/ui/SectionHeader';
import { Text } from '@/ui/Text';

import { ChoresIllustration } from './ChoreIcon';
import { canSubmit, type ChoreItem, isDone } from './choreItems';
import { ChoreRow } from './ChoreRow';
import { TIMES_OF_DAY } from './choreText';
import { useSeedChoreAgenda } from './queries';
import { useChoreItems } from './useChoreItems';

const TIME_ICONS = { morning: Sunrise, afternoon: Sun, evening: Moon, any_time: Clock };

/** The chores section of Child Home, with its heading. */
export function TodayChores({ agenda }: { agenda: Schemas['ChoreAgenda'] }) {
  const navigation = useNavigation();
  const seedAgenda = useSeedChoreAgenda();
  const today = useToday();
  const items = useChoreItems(agenda);
  const todayItems = items.filter(({ date }) => date === today);
  const hasTimes = todayItems.some(({ chore }) => chore.timeOfDay !== 'any_time');

  function openItem({ chore, date }: ChoreItem): void {
    seedAgenda(agenda);
    navigation.navigate('ChoreDetail', { choreId: chore.id, date });
  }

  return (
    <View className="gap-3">
      <SectionHeader
        title={translateMessage('chores.today.title')}
        trailing={<ChoreProgress items={todayItems} />}
      />
      {todayItems.length === 0 && !items.some(canSubmit) && <NoChoresState />}
      {TIMES_OF_DAY.map((time) => (
        <ChoreGroup
          key={time}
          title={hasTimes ? translateMessage(`chores.time.${time}`) : undefined}
          icon={TIME_ICONS[time]}
          items={todayItems.filter(({ chore }) => chore.timeOfDay === time)}
          onOpen={openItem}
        />
      ))}
      <EarlierChores items={items.filter(({ date }) => date !== today)} onOpen={openItem} />
    </View>
  );
}

/** Without a recurring chore there are no rest days, so only a memory keeps the streak. */
function NoChoresState() {
  const navigation = useNavigation();
  return (
    <EmptyState
      tint="surface"
      illustration={<ChoresIllustration />}
      title={translateMessage('chores.today.emptyTitle')}
      message={translateMessage('chores.today.emptyMessage')}
      action={
        <WriteButton
          worksOffline
          variant="outline"
          size="medium"
          label={translateMessage('memories.addLabel')}
          onPress={() => navigation.navigate('NewMemory')}
        />
      }
    />
  );
}

function ChoreProgress({ items }: { items: ChoreItem[] }) {
  const totalCount = items.filter(({ state }) => state !== 'taken').length;
  if (totalCount === 0) return null;
  const doneCount = items.filter(isDone).length;
  return doneCount === totalCount ? (
    <Text variant="secondaryStrong" tone="success">
      {translateMessage('chores.today.allDone')}
    </Text>
  ) : (
    <Text variant="secondary">
      {translateMessage('chores.today.progress', { doneCount, totalCount })}
    </Text>
  );
}

interface ItemListProps {
  items: ChoreItem[];
  onOpen: (item: ChoreItem) => void;
}

/** Pending items are collapsed, since they accumulate until a parent decides them. */
function EarlierChores({ items, onOpen }: ItemListProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleItems = items.filter(({ state }) => isExpanded || state !== 'pending');
  const hiddenCount = items.length - visibleItems.length;
  return (
    <>
      <ChoreGroup
        title={translateMessage('chores.today.earlier')}
        icon={CalendarCheck}
        items={visibleItems}
        onOpen={onOpen}
      />
      {hiddenCount > 0 && (
        <Button
          variant="link"
          size="medium"
          icon={Clock}
          label={translateMessage('chores.today.earlierPending', { count: hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}

function ChoreGroup({
  title,
  icon,
  items,
  onOpen,
}: ItemListProps & { title?: string; icon: LucideIcon }) {
  if (items.length === 0) return null;
  return (
    <View className="gap-2" testID="chore-group">
      {title && (
        <View className="flex-row items-center gap-2 px-1">
          <Icon icon={icon} size={18} color="textSecondary" />
          <Text variant="label" tone="secondary" role="heading">
            {title}
          </Text>
        </View>
      )}
      <RowGroup>
        {items.map((item) => (
          <ChoreRow key={item.chore.id + item.date} item={item} onOpen={() => onOpen(item)} />
        ))}
      </RowGroup>
    </View>
  );
}

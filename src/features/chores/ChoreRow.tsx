import Camera from 'lucide-react-native/icons/camera';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { View } from 'react-native';

import { useFamily, useToday } from '@/auth/session';
import { getChildName } from '@/features/shared/children';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import { useWriteRestriction } from '@/features/shared/WriteButton';
import { formatRelativeDate } from '@/i18n/dates';
import { translateMessage } from '@/i18n/translate';
import { TokenCount } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';

import { ChoreRowIcon } from './ChoreIcon';
import { canSubmit, type ChoreItem } from './choreItems';
import { ChoreStateBadge } from './ChoreStateBadge';
import { ParentNote } from './ParentNote';
import { RefusalNotice } from './RefusalNotice';
import { useSubmitCompletion } from './useSubmitCompletion';

export function ChoreRow({ item, onOpen }: { item: ChoreItem; onOpen: () => void }) {
  const { title, icon, isPhotoRequired } = item.chore;
  const submission = useSubmitCompletion(item);
  const isRestricted = useWriteRestriction({ worksOffline: true }) !== null;
  const buttonProps = {
    size: 'medium',
    disabled: isRestricted || submission.isPending,
    onPress: isPhotoRequired ? onOpen : () => submission.mutate(null),
  } as const;

  return (
    <View className="gap-2" testID="chore-row">
      <Row
        title={title}
        subtitle={<ChoreRowDetails item={item} />}
        leading={<ChoreRowIcon name={icon} />}
        trailing={
          item.state === 'open' ? (
            <Button
              label={translateMessage('common.done')}
              accessibilityLabel={translateMessage('chores.doneItem', { title })}
              {...buttonProps}
            />
          ) : (
            <ChoreStateBadge state={item.state} />
          )
        }
        onPress={onOpen}
      />
      {item.state === 'rejected' && item.note && <ParentNote note={item.note} tint="orange" />}
      {item.state === 'rejected' && canSubmit(item) && (
        <Button
          variant="outline"
          icon={RotateCcw}
          label={translateMessage('chores.retry')}
          accessibilityLabel={translateMessage('chores.retryItem', { title })}
          {...buttonProps}
        />
      )}
      {item.queuedCompletion && <RefusalNotice completion={item.queuedCompletion} />}
      <ErrorNotice error={submission.error} />
    </View>
  );
}

function ChoreRowDetails({ item }: { item: ChoreItem }) {
  const { chore, date, state } = item;
  const family = useFamily();
  const today = useToday();
  if (state === 'taken') {
    const name = getChildName(family, item.takenByChildId);
    return <Text variant="secondary">{translateMessage('chores.takenBy', { name })}</Text>;
  }
  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      {state !== 'refused' && chore.tokens > 0 && (
        <TokenCount count={chore.tokens} tone="secondary" />
      )}
      {state === 'open' && chore.isPhotoRequired && (
        <View accessible role="img" aria-label={translateMessage('chores.needsPhoto')}>
          <Icon icon={Camera} size={16} color="textSecondary" />
        </View>
      )}
      {state === 'open' && chore.sharing !== 'everyone' && (
        <Text variant="secondary">{translateMessage(`chores.sharingTag.${chore.sharing}`)}</Text>
      )}
      {date !== today && <Text variant="secondary">{formatRelativeDate(date, today)}</Text>}
    </View>
  );
}

import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { useFamily, useToday } from '@/auth/session';
import { PhotoCapture } from '@/features/media/PhotoCapture';
import { RemotePhoto } from '@/features/media/RemotePhoto';
import { DiscardGuard } from '@/features/shared/DiscardGuard';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import type { ScreenProps } from '@/features/shared/featureDefinition';
import { QueryBoundary } from '@/features/shared/QueryBoundary';
import { WriteButton } from '@/features/shared/WriteButton';
import { formatRelativeDate } from '@/i18n/dates';
import { translateMessage } from '@/i18n/translate';
import { Badge } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { IconCircle } from '@/ui/Icon';
import { Sunburst } from '@/ui/illustrations/Sunburst';
import { TokenIllustration } from '@/ui/illustrations/TokenIllustration';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

import { CHORE_ICONS, ChoresIllustration } from './ChoreIcon';
import { canSubmit, type ChoreItem, findChoreItem } from './choreItems';
import { ChoreStatusCard } from './ChoreStatusCard';
import { describeTokenValue } from './choreText';
import { useChoreAgenda } from './queries';
import { useChoreItems, useSubmitCompletion } from './useChoreItems';
import { WithdrawButton } from './WithdrawButton';

type DetailProps = ScreenProps<'ChoreDetail'>;

export function ChoreDetailScreen(props: DetailProps) {
  const agendaQuery = useChoreAgenda();
  if (agendaQuery.data) return <AgendaItemDetail agenda={agendaQuery.data} {...props} />;
  return (
    <Screen>
      <QueryBoundary query={agendaQuery}>{() => null}</QueryBoundary>
    </Screen>
  );
}

function AgendaItemDetail({
  agenda,
  route: { params },
  navigation,
}: DetailProps & { agenda: Schemas['ChoreAgenda'] }) {
  const item = findChoreItem(useChoreItems(agenda), params.choreId, params.date);
  if (item) return <ChoreDetail item={item} />;
  return (
    <Screen>
      <EmptyState
        illustration={<ChoresIllustration />}
        title={translateMessage('chores.detail.goneTitle')}
        message={translateMessage('chores.detail.goneMessage')}
        action={
          <Button label={translateMessage('chores.detail.goBack')} onPress={navigation.goBack} />
        }
      />
    </Screen>
  );
}

function ChoreDetail({ item }: { item: ChoreItem }) {
  const { chore, state, photoId } = item;
  const [photoUri, setPhotoUri] = useState<string | null>(null);
  const submission = useSubmitCompletion(item);
  const isRetry = state === 'rejected';

  const footer = canSubmit(item) ? (
    <>
      <ErrorNotice error={submission.error} />
      <WriteButton
        worksOffline
        label={translateMessage(isRetry ? 'chores.retry' : 'common.done')}
        icon={isRetry ? RotateCcw : Check}
        disabled={chore.isPhotoRequired && photoUri === null}
        isLoading={submission.isPending}
        onPress={() => submission.mutate(photoUri, { onSuccess: () => setPhotoUri(null) })}
      />
    </>
  ) : (
    <WithdrawButton item={item} />
  );

  return (
    <Screen title={formatRelativeDate(item.date, useToday())} footer={footer}>
      <ChoreHero chore={chore} />
      <ChoreStatusCard item={item} />
      {canSubmit(item) && chore.isPhotoRequired && (
        <PhotoCapture photoUri={photoUri} onChange={setPhotoUri} />
      )}
      {photoId && (state === 'pending' || state === 'approved') && (
        <RemotePhoto
          photo={{ id: photoId, state }}
          label={translateMessage('approvals.photoLabel', { title: chore.title })}
          height={220}
        />
      )}
      <DiscardGuard hasUnsavedChanges={photoUri !== null && canSubmit(item)} />
    </Screen>
  );
}

function ChoreHero({ chore }: { chore: ChoreItem['chore'] }) {
  const family = useFamily();
  const { icon, tint } = CHORE_ICONS[chore.icon];
  return (
    <Card tint={tint} className="grow items-center justify-center overflow-hidden py-6">
      <Sunburst />
      <IconCircle icon={icon} tint="surface" size={120} />
      <Text variant="title" role="heading" className="text-center">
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

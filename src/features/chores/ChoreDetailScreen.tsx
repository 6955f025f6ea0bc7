import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';

import type { Schemas } from '@/api/types';
import { useToday } from '@/auth/session';
import { PhotoCapture } from '@/features/media/PhotoCapture';
import { RemotePhoto } from '@/features/media/RemotePhoto';
import { DiscardGuard } from '@/features/shared/DiscardGuard';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import type { ScreenProps } from '@/features/shared/featureDefinition';
import { QueryBoundary } from '@/features/shared/QueryBoundary';
import { WriteButton } from '@/features/shared/WriteButton';
import { formatRelativeDate } from '@/i18n/dates';
import { translateMessage } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';

import { ChoreHero } from './ChoreHero';
import { ChoresIllustration } from './ChoreIcon';
import { canSubmit, type ChoreItem, findChoreItem } from './choreItems';
import { ChoreStatusCard } from './ChoreStatusCard';
import { useChoreAgenda } from './queries';
import { useChoreItems } from './useChoreItems';
import { useSubmitCompletion } from './useSubmitCompletion';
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
  const isAwaitingPhoto = state === 'open' && chore.isPhotoRequired;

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
      {!isAwaitingPhoto && <ChoreStatusCard item={item} />}
      {canSubmit(item) && chore.isPhotoRequired && (
        <PhotoCapture photoUri={photoUri} onChange={setPhotoUri} />
      )}
      {isAwaitingPhoto && photoUri === null && <ChoreStatusCard item={item} />}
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

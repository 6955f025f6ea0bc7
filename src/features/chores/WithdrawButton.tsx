import Undo2 from 'lucide-react-native/icons/undo-2';

import type { ChoreItem } from './choreItems';
import { useWithdrawCompletion } from './queries';

import { useIsOnline } from '@/api/network';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import { WriteButton } from '@/features/shared/WriteButton';
import { translateMessage } from '@/i18n/translate';
import { useOfflineQueue } from '@/offline/OfflineQueueProvider';
import { Button } from '@/ui/Button';

/** Takes back a completion that no parent has decided. Renders nothing for other items. */
export function WithdrawButton({ item }: { item: ChoreItem }) {
  const { state, completionId, queuedCompletion } = item;
  const withdrawal = useWithdrawCompletion();
  const { discardItem } = useOfflineQueue();
  const isOnline = useIsOnline();
  const buttonProps = {
    variant: 'outline',
    icon: Undo2,
    label: translateMessage('chores.withdraw'),
  } as const;

  // Online, a queued completion may already be on its way, so only the server can withdraw it.
  if (state === 'queued' && queuedCompletion && !isOnline) {
    return <Button {...buttonProps} onPress={() => void discardItem(queuedCompletion.id)} />;
  }
  if (state !== 'pending' || !completionId) return null;
  return (
    <>
      <ErrorNotice error={withdrawal.error} />
      <WriteButton
        {...buttonProps}
        isLoading={withdrawal.isPending}
        onPress={() => withdrawal.mutate(completionId)}
      />
    </>
  );
}

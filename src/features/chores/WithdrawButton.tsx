import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';

import { useIsOnline } from '@/api/network';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import { WriteButton } from '@/features/shared/WriteButton';
import { translateMessage } from '@/i18n/translate';
import { useQueuedDeletion } from '@/offline/useQueuedDeletion';
import { ConfirmSheet } from '@/ui/Sheet';

import type { ChoreItem } from './choreItems';
import { useWithdrawCompletion } from './queries';

/** Takes back a completion that no parent has decided. Renders nothing for other items. */
export function WithdrawButton({ item }: { item: ChoreItem }) {
  const { state, completionId, queuedCompletion } = item;
  const serverWithdrawal = useWithdrawCompletion();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = () => setIsConfirming(false);
  const queueWithdrawal = useQueuedDeletion('completionDeletion', closeSheet);

  // Online, a queued completion is about to become pending, and the server then withdraws it.
  const isQueued = state === 'queued' && !isOnline;
  const id = isQueued ? queuedCompletion?.id : state === 'pending' && completionId;
  if (!id) return null;
  const withdrawal = isQueued ? queueWithdrawal : serverWithdrawal;

  return (
    <>
      <WriteButton
        variant="outline"
        icon={Undo2}
        label={translateMessage('chores.withdraw')}
        worksOffline={isQueued}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          variant="primary"
          title={translateMessage('chores.withdraw.title')}
          message={translateMessage(
            (item.photoId ?? queuedCompletion?.photoId)
              ? 'chores.withdraw.photoMessage'
              : 'chores.withdraw.message',
          )}
          confirmLabel={translateMessage('chores.withdraw.confirm')}
          isLoading={withdrawal.isPending}
          onConfirm={() => withdrawal.mutate(id, { onSuccess: closeSheet })}
          onClose={closeSheet}
        >
          <ErrorNotice error={withdrawal.error} />
        </ConfirmSheet>
      )}
    </>
  );
}

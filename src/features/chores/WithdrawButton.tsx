import { useMutation } from '@tanstack/react-query';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';

import { useIsOnline } from '@/api/network';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import { WriteButton } from '@/features/shared/WriteButton';
import { translateMessage } from '@/i18n/translate';
import { useOfflineQueue } from '@/offline/OfflineQueueProvider';
import { ConfirmSheet } from '@/ui/Sheet';

import type { ChoreItem } from './choreItems';
import { useWithdrawCompletion } from './queries';

/** Takes back a completion that no parent has decided. Renders nothing for other items. */
export function WithdrawButton({ item }: { item: ChoreItem }) {
  const { state, completionId, queuedCompletion } = item;
  const serverWithdrawal = useWithdrawCompletion();
  const { discardItem } = useOfflineQueue();
  const queueWithdrawal = useMutation({ networkMode: 'always', mutationFn: discardItem });
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);

  // Online, a queued completion may already be on its way, so only the server can withdraw it.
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
          onConfirm={() => withdrawal.mutate(id, { onSuccess: () => setIsConfirming(false) })}
          onClose={() => setIsConfirming(false)}
        >
          <ErrorNotice error={withdrawal.error} />
        </ConfirmSheet>
      )}
    </>
  );
}

import { useIsOnline } from '@/api/network';
import { useFamilyCipher } from '@/auth/familyCipher';
import { useFamily, useToday } from '@/auth/session';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import { WriteButton } from '@/features/shared/WriteButton';
import { translateMessage } from '@/i18n/translate';
import { useOfflineQueue } from '@/offline/OfflineQueueProvider';
import { getRefusalError, hasPlaintext, type QueuedMemory } from '@/offline/queuedItems';
import { Notice } from '@/ui/Notice';

/** Returns the retry that can succeed after a refusal with `code`. */
function chooseRetry(code: string, today: string) {
  if (['invalid_image', 'image_too_large', 'request_too_large', 'photo_unavailable'].includes(code))
    return { label: translateMessage('memories.retry.withoutPhoto'), changes: { photoId: null } };
  if (['date_too_old', 'date_in_future'].includes(code))
    return { label: translateMessage('memories.retry.today'), changes: { date: today } };
  return { label: translateMessage('memories.retry.send') };
}

/** Says why an entry has not reached the server, and offers a way to keep a refused one. */
export function QueuedMemoryStatus({ item }: { item: QueuedMemory }) {
  const { retryItem, syncError } = useOfflineQueue();
  const { isLocked } = useFamilyCipher();
  const { isLapsed } = useFamily();
  const isOnline = useIsOnline();
  const today = useToday();

  if (item.refusal && isLapsed)
    return <Notice variant="warning" message={translateMessage('memories.status.lapsed')} />;
  if (item.refusal) {
    const { label, changes } = chooseRetry(item.refusal.code, today);
    return (
      <>
        {/* A lapse that has ended is no longer a reason. */}
        {item.refusal.code !== 'subscription_lapsed' && (
          <ErrorNotice error={getRefusalError(item)} />
        )}
        <WriteButton worksOffline label={label} onPress={() => void retryItem(item.id, changes)} />
      </>
    );
  }
  if (isLocked && hasPlaintext(item))
    return <Notice message={translateMessage('memories.status.needsKey')} />;
  const status = !isOnline ? 'offline' : syncError ? 'retrying' : 'sending';
  return <Notice message={translateMessage(`memories.status.${status}`)} />;
}

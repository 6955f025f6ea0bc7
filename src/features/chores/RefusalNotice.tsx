import { translateError } from '@/features/shared/ErrorNotice';
import { translateMessage } from '@/i18n/translate';
import { useOfflineQueue } from '@/offline/OfflineQueueProvider';
import { getRefusalError, type QueuedCompletion } from '@/offline/queuedItems';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

/** Why the server refused a queued completion, until the child dismisses it. */
export function RefusalNotice({ completion }: { completion: QueuedCompletion }) {
  const { discardItem } = useOfflineQueue();
  const error = getRefusalError(completion);
  if (!error) return null;
  return (
    <>
      <Notice variant="warning" message={translateError(error)} />
      <Button
        variant="outline"
        size="medium"
        label={translateMessage('chores.dismiss')}
        accessibilityLabel={translateMessage('chores.dismissItem', { title: completion.title })}
        onPress={() => void discardItem(completion.id)}
      />
    </>
  );
}

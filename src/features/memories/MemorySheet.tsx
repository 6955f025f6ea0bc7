import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { useFamilyCipher } from '@/auth/familyCipher';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import { translateMessage } from '@/i18n/translate';
import { useQueuedDeletion } from '@/offline/useQueuedDeletion';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

import type { Memory } from './memory';
import { MemoryCard } from './MemoryCard';
import { QueuedMemoryStatus } from './QueuedMemoryStatus';

interface MemorySheetProps {
  memory: Memory;
  /** Present for an entry that was picked at random, if there is another to pick. */
  onPickAnother?: () => void;
  isPicking: boolean;
  onClose: () => void;
}

export function MemorySheet({ memory, onPickAnother, isPicking, onClose }: MemorySheetProps) {
  const isUnreadable = useFamilyCipher().decodeText(memory.id, memory) === null;
  const [isConfirming, setIsConfirming] = useState(false);
  const title = translateMessage(onPickAnother ? 'memories.picked' : 'memories.detail');

  // The same Sheet stays mounted, since iOS drops a modal presented while another is closing.
  if (isConfirming) {
    return (
      <Sheet title={translateMessage('memories.delete.title')} onClose={onClose}>
        <DeleteConfirmation
          memory={memory}
          onDeleted={onClose}
          onCancel={() => setIsConfirming(false)}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <MemoryCard memory={memory} />
      {memory.photoNote !== null && (
        <Notice message={translateMessage('memories.photoNote', { note: memory.photoNote })} />
      )}
      {isUnreadable && <Notice message={translateMessage('memories.locked.detail')} />}
      {memory.queuedItem && <QueuedMemoryStatus item={memory.queuedItem} />}
      {onPickAnother && (
        <Button
          icon={Sparkles}
          label={translateMessage('memories.pickAnother')}
          isLoading={isPicking}
          onPress={onPickAnother}
        />
      )}
      <Button
        variant="dangerLink"
        size="medium"
        icon={Trash}
        label={translateMessage('memories.delete.action')}
        onPress={() => setIsConfirming(true)}
      />
    </Sheet>
  );
}

function DeleteConfirmation({
  memory,
  onDeleted,
  onCancel,
}: {
  memory: Memory;
  onDeleted: () => void;
  onCancel: () => void;
}) {
  const deleteMutation = useQueuedDeletion('memoryDeletion', onDeleted);
  return (
    <>
      <Text tone="secondary">
        {translateMessage(`memories.delete.${memory.photo ? 'withPhoto' : 'message'}`)}
      </Text>
      <ErrorNotice error={deleteMutation.error} />
      <Button
        variant="danger"
        label={translateMessage('common.delete')}
        isLoading={deleteMutation.isPending}
        onPress={() => deleteMutation.mutate(memory.id)}
      />
      <Button
        variant="outline"
        label={translateMessage('memories.delete.cancel')}
        onPress={onCancel}
      />
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { ErrorNotice } from '@/features/shared/ErrorNotice';
import { useWriteRestriction } from '@/features/shared/WriteButton';
import { translateMessage } from '@/i18n/translate';
import { IconButton } from '@/ui/Button';
import { ConfirmSheet } from '@/ui/Sheet';

import { useArchiveChore } from '../queries';

interface DeleteChoreButtonProps {
  choreId: string;
  title: string;
  /** Lets the form lift its discard guard, since deleting leaves the screen. */
  onDeletingChange: (isDeleting: boolean) => void;
}

export function DeleteChoreButton({ choreId, title, onDeletingChange }: DeleteChoreButtonProps) {
  const navigation = useNavigation();
  const archiving = useArchiveChore();
  const isRestricted = useWriteRestriction() !== null;
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteChore(): void {
    onDeletingChange(true);
    archiving.mutate(choreId, {
      onSuccess: () => navigation.goBack(),
      onError: () => onDeletingChange(false),
    });
  }

  return (
    <>
      <IconButton
        icon={Trash}
        label={translateMessage('chores.editor.delete')}
        disabled={isRestricted}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={translateMessage('chores.editor.deleteTitle', { title })}
          message={translateMessage('chores.editor.deleteMessage')}
          confirmLabel={translateMessage('common.delete')}
          isLoading={archiving.isPending}
          onConfirm={deleteChore}
          onClose={() => setIsConfirming(false)}
        >
          <ErrorNotice error={archiving.error} />
        </ConfirmSheet>
      )}
    </>
  );
}

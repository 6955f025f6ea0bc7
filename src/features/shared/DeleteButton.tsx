import { useNavigation } from '@react-navigation/native';
import type { UseMutationResult } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { translateMessage } from '@/i18n/translate';
import { IconButton } from '@/ui/Button';
import { ConfirmSheet } from '@/ui/Sheet';

import { ErrorNotice } from './ErrorNotice';
import { useWriteRestriction } from './WriteButton';

interface DeleteButtonProps {
  label: string;
  confirmationTitle: string;
  confirmationMessage: string;
  recordId: string;
  /** The editor must disable its DiscardGuard while this is pending or has succeeded. */
  deletion: UseMutationResult<unknown, Error, string>;
}

/** An editor's header action: confirms, deletes the record and leaves the screen. */
export function DeleteButton({ label, recordId, deletion, ...props }: DeleteButtonProps) {
  const navigation = useNavigation();
  const isRestricted = useWriteRestriction() !== null;
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon={Trash}
        label={label}
        disabled={isRestricted}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={props.confirmationTitle}
          message={props.confirmationMessage}
          confirmLabel={translateMessage('common.delete')}
          isLoading={deletion.isPending}
          onConfirm={() => deletion.mutate(recordId, { onSuccess: () => navigation.goBack() })}
          onClose={() => setIsConfirming(false)}
        >
          <ErrorNotice error={deletion.error} />
        </ConfirmSheet>
      )}
    </>
  );
}

import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { translateMessage } from '@/i18n/translate';
import { ConfirmSheet } from '@/ui/Sheet';

/** Asks before the back button or gesture leaves a screen with unsaved input. */
export function DiscardGuard({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      title={translateMessage('common.discard.title')}
      message={translateMessage('common.discard.message')}
      confirmLabel={translateMessage('common.discard.confirm')}
      cancelLabel={translateMessage('common.discard.cancel')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useFamilyCipher } from '@/auth/familyCipher';
import { translateMessage } from '@/i18n/translate';
import { ConfirmSheet } from '@/ui/Sheet';

/** Offers to add the key when a profile opens without it, as it does right after pairing. */
export function MissingKeyPrompt() {
  const navigation = useNavigation();
  const { isLocked } = useFamilyCipher();
  const [isOpen, setIsOpen] = useState(isLocked);
  if (!isOpen) return null;
  return (
    <ConfirmSheet
      variant="primary"
      title={translateMessage('privateMode.promptTitle')}
      message={translateMessage('privateMode.promptMessage')}
      confirmLabel={translateMessage('privateMode.addKey')}
      cancelLabel={translateMessage('privateMode.later')}
      onClose={() => setIsOpen(false)}
      onConfirm={() => {
        setIsOpen(false);
        navigation.navigate('FamilyKey');
      }}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useFamilyCipher } from '@/auth/familyCipher';
import { useFamily } from '@/auth/session';
import { translateMessage } from '@/i18n/translate';
import { ConfirmSheet } from '@/ui/Sheet';

import { useRecoveryCodes } from './FamilyKeysProvider';
import { usePrivateModeProgress, useSealPlaintextBatch } from './queries';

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

/** Encrypts earlier rows whenever any are left. */
export function ParentPrivateModeOverlay() {
  const { privateMode, isLapsed } = useFamily();
  const { currentCode } = useRecoveryCodes();
  const { data, dataUpdatedAt } = usePrivateModeProgress();
  const sealBatch = useSealPlaintextBatch();
  const canSeal = privateMode && currentCode !== undefined && !isLapsed;
  const hasPlaintext = Boolean(data?.plaintextCount);

  // Each stored batch refetches the count, which starts the next batch.
  useEffect(() => {
    if (canSeal && hasPlaintext) sealBatch();
  }, [canSeal, hasPlaintext, dataUpdatedAt, sealBatch]);

  return <MissingKeyPrompt />;
}

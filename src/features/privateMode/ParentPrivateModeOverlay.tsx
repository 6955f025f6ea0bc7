import { useEffect } from 'react';

import { useFamily } from '@/auth/session';

import { useRecoveryCodes } from './FamilyKeysProvider';
import { MissingKeyPrompt } from './MissingKeyPrompt';
import { usePrivateModeProgress, useSealPlaintextBatch } from './queries';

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

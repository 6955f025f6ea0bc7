import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useForm } from 'react-hook-form';

import { useProfile } from '@/auth/profileHooks';
import { useFamily } from '@/auth/session';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import type { ScreenProps } from '@/features/shared/featureDefinition';
import { useFormSubmission } from '@/features/shared/useFormSubmission';
import { translateMessage } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { EmptyState, IconTiles } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';
import { showToast } from '@/ui/Toast';

import { useRecoveryCodes } from './FamilyKeysProvider';
import { deriveFamilyKey, parseRecoveryCode } from './recoveryCode';
import { RecoveryCodeField } from './RecoveryCodeField';
import { ScanKeyButton } from './ScanKeyButton';

/** Adds the family's key to this device, by QR code or by typing. */
export function FamilyKeyScreen({ navigation }: ScreenProps<'FamilyKey'>) {
  const { role } = useProfile();
  const { privateKeyId } = useFamily();
  const { currentCode, saveCode } = useRecoveryCodes();
  const form = useForm({ defaultValues: { code: '', password: '' } });
  const { submitForm, isSubmitting, error } = useFormSubmission(form, async ({ code }) => {
    await saveCode(parseRecoveryCode(code) ?? code);
    showToast(translateMessage('privateMode.keyAdded'));
    navigation.goBack();
  });

  // A device that has the current key may add an older one, whose id the server no longer knows.
  function validateCode(code: string): string | undefined {
    const isAccepted = currentCode !== undefined || deriveFamilyKey(code).id === privateKeyId;
    return isAccepted ? undefined : translateMessage('privateMode.codeNotCurrent');
  }

  function submitScannedText(text: string): void {
    form.setValue('code', text);
    submitForm();
  }

  return (
    <Screen
      title={translateMessage('privateMode.keyTitle')}
      footer={
        <Button
          label={translateMessage('privateMode.useCode')}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <EmptyState
        tint="purple"
        illustration={<IconTiles icons={[QrCode, KeyRound, LockKeyhole]} />}
        title={translateMessage('privateMode.keyHeading')}
        message={translateMessage(`privateMode.keySteps.${role}`)}
        action={<ScanKeyButton onScan={submitScannedText} />}
      />
      <RecoveryCodeField control={form.control} validateCode={validateCode} />
      <ErrorNotice error={error} />
    </Screen>
  );
}

import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useFamily } from '@/auth/session';
import { PasswordField } from '@/features/accounts/AccountFields';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import type { ScreenProps } from '@/features/shared/featureDefinition';
import { useFormSubmission } from '@/features/shared/useFormSubmission';
import { WriteButton } from '@/features/shared/WriteButton';
import { translateMessage } from '@/i18n/translate';
import { useServices } from '@/services/appServices';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

import { useRecoveryCodes } from './FamilyKeysProvider';
import { useEnablePrivateMode, useReplaceFamilyKey } from './queries';
import { deriveFamilyKey, generateRecoveryCode } from './recoveryCode';
import { RecoveryCodeCard } from './RecoveryCodeCard';
import { RecoveryCodeField } from './RecoveryCodeField';

/** Turns Private Mode on, or replaces a lost key, once the parent has typed the code back. */
export function NewFamilyKeyScreen({ navigation }: ScreenProps<'NewFamilyKey'>) {
  const { sharing } = useServices();
  const family = useFamily();
  const { currentCode, saveCode } = useRecoveryCodes();
  const enablePrivateMode = useEnablePrivateMode();
  const replaceFamilyKey = useReplaceFamilyKey();
  const [code] = useState(() => currentCode ?? generateRecoveryCode());
  const [isReplacing] = useState(family.privateMode);
  const [lacksEarlierKey] = useState(family.privateKeyId !== null && currentCode === undefined);
  const [isConfirming, setIsConfirming] = useState(false);
  const form = useForm({ defaultValues: { code: '', password: '' } });
  const { submitForm, isSubmitting, error } = useFormSubmission(form, async ({ password }) => {
    // Stored first: if the response is lost, the family must not be left with a key nobody holds.
    await saveCode(code);
    const keyId = deriveFamilyKey(code).id;
    await (isReplacing
      ? replaceFamilyKey.mutateAsync({ keyId, password })
      : enablePrivateMode.mutateAsync(keyId));
    navigation.goBack();
  });

  const shareCode = useMutation({
    mutationFn: () =>
      sharing.shareFile({
        name: 'pennyglow-recovery-code.txt',
        mimeType: 'text/plain',
        content: new TextEncoder().encode(translateMessage('privateMode.codeFile', { code })),
      }),
  });

  if (!isConfirming) {
    return (
      <Screen
        title={translateMessage('privateMode.code')}
        footer={
          <Button
            label={translateMessage('privateMode.codeSaved')}
            onPress={() => setIsConfirming(true)}
          />
        }
      >
        <Text tone="secondary">{translateMessage('privateMode.saveCode')}</Text>
        <RecoveryCodeCard code={code} />
        <Button
          variant="outline"
          icon={Share}
          label={translateMessage('privateMode.saveCopy')}
          onPress={() => shareCode.mutate()}
        />
        <ErrorNotice error={shareCode.error} />
        <Notice
          variant="warning"
          message={translateMessage(
            lacksEarlierKey ? 'privateMode.replaceWarning' : 'privateMode.lossWarning',
          )}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={translateMessage('privateMode.confirmTitle')}
      onBack={() => setIsConfirming(false)}
      footer={
        <WriteButton
          label={translateMessage(
            isReplacing ? 'privateMode.replaceConfirm' : 'privateMode.enable',
          )}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <Text tone="secondary">{translateMessage('privateMode.confirmCode')}</Text>
      <RecoveryCodeField
        control={form.control}
        validateCode={(typedCode) =>
          typedCode === code ? undefined : translateMessage('privateMode.codeDifferent')
        }
      />
      {isReplacing && <PasswordField control={form.control} name="password" />}
      <ErrorNotice error={error} />
    </Screen>
  );
}

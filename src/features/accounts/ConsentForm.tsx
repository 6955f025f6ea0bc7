import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';

import { useSession } from '@/auth/session';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import { WriteButton } from '@/features/shared/WriteButton';
import { translateMessage } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { IconCircle } from '@/ui/Icon';
import { Row, RowGroup } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { SectionHeader } from '@/ui/SectionHeader';

import { EmailCodeForm } from './EmailCodeForm';
import { useGiveConsent, useRequestConsentCode } from './queries';

const SUMMARY_POINTS = [
  { name: 'stored', icon: Archive, tint: 'blue' },
  { name: 'never', icon: EyeOff, tint: 'orange' },
  { name: 'control', icon: ShieldCheck, tint: 'green' },
] as const;

export function ConsentForm({ childName }: { childName: string }) {
  const navigation = useNavigation();
  const { email } = useSession();
  const requestCode = useRequestConsentCode();
  const giveConsent = useGiveConsent();
  const [isCodeSent, setIsCodeSent] = useState(false);

  if (isCodeSent) {
    return (
      <EmailCodeForm
        title={translateMessage('consent.title')}
        email={email ?? ''}
        submitLabel={translateMessage('consent.submit')}
        onSubmit={giveConsent.mutateAsync}
        onResend={requestCode.mutateAsync}
        onBack={() => setIsCodeSent(false)}
      />
    );
  }
  return (
    <Screen
      title={translateMessage('consent.title')}
      footer={
        <WriteButton
          worksWhenLapsed
          label={translateMessage('consent.sendCode')}
          isLoading={requestCode.isPending}
          onPress={() => requestCode.mutate(undefined, { onSuccess: () => setIsCodeSent(true) })}
        />
      }
    >
      <SectionHeader title={translateMessage('consent.heading', { name: childName })} />
      <RowGroup>
        {SUMMARY_POINTS.map(({ name, icon, tint }) => (
          <Row
            key={name}
            leading={<IconCircle icon={icon} tint={tint} />}
            title={translateMessage(`consent.${name}`)}
            subtitle={translateMessage(`consent.${name}Detail`)}
          />
        ))}
      </RowGroup>
      <Button
        variant="outline"
        label={translateMessage('account.privacyNotice')}
        onPress={() => navigation.navigate('PrivacyNotice', { audience: 'parent' })}
      />
      <ErrorNotice error={requestCode.error} />
    </Screen>
  );
}

import Archive from 'lucide-react-native/icons/archive';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';

import { useSession } from '@/auth/session';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import { WriteButton } from '@/features/shared/WriteButton';
import { translateMessage } from '@/i18n/translate';
import { IconList } from '@/ui/IconList';
import { Screen } from '@/ui/Screen';
import { SectionHeader } from '@/ui/SectionHeader';

import { EmailCodeForm } from './EmailCodeForm';
import { PrivacyNoticeLink } from './PrivacyNoticeLink';
import { useGiveConsent, useRequestConsentCode } from './queries';

const SUMMARY_POINTS = [
  { name: 'stored', icon: Archive, tint: 'blue' },
  { name: 'never', icon: EyeOff, tint: 'orange' },
  { name: 'control', icon: ShieldCheck, tint: 'green' },
] as const;

export function ConsentForm({ childName }: { childName: string }) {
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
        <>
          <ErrorNotice isPinned error={requestCode.error} />
          <WriteButton
            worksWhenLapsed
            label={translateMessage('consent.sendCode')}
            isLoading={requestCode.isPending}
            onPress={() => requestCode.mutate(undefined, { onSuccess: () => setIsCodeSent(true) })}
          />
        </>
      }
    >
      <SectionHeader title={translateMessage('consent.heading', { name: childName })} />
      <IconList
        items={SUMMARY_POINTS.map(({ name, ...point }) => ({
          ...point,
          title: translateMessage(`consent.${name}`),
          text: translateMessage(`consent.${name}Detail`),
        }))}
      />
      <PrivacyNoticeLink />
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import { useState } from 'react';

import { useFamily } from '@/auth/session';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import { WriteButton } from '@/features/shared/WriteButton';
import { formatLocalDate } from '@/i18n/dates';
import { translateMessage } from '@/i18n/translate';
import { Card } from '@/ui/Card';
import { IconCircle } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { ConfirmSheet } from '@/ui/Sheet';

import { useWithdrawConsent } from './queries';

export function ConsentCard() {
  const navigation = useNavigation();
  const { consentedAt, timeZone, children } = useFamily();
  const withdrawConsent = useWithdrawConsent();
  const [isWithdrawing, setIsWithdrawing] = useState(false);
  const closeSheet = () => setIsWithdrawing(false);

  if (!consentedAt) {
    const [firstChild] = children;
    return (
      <Card>
        <Row
          leading={<IconCircle icon={ShieldOff} tint="orange" />}
          title={translateMessage('privacy.consent.missing')}
          subtitle={translateMessage('privacy.consent.missingDetail')}
        />
        {firstChild && (
          <WriteButton
            worksWhenLapsed
            size="medium"
            label={translateMessage('privacy.consent.give')}
            onPress={() => navigation.navigate('PairDevice', { childId: firstChild.id })}
          />
        )}
      </Card>
    );
  }
  return (
    <Card>
      <Row
        leading={<IconCircle icon={ShieldCheck} tint="green" />}
        title={translateMessage('privacy.consent.given')}
        subtitle={formatLocalDate(consentedAt, timeZone, 'withYear')}
      />
      <WriteButton
        worksWhenLapsed
        variant="outline"
        size="medium"
        label={translateMessage('privacy.consent.withdraw')}
        onPress={() => setIsWithdrawing(true)}
      />
      {isWithdrawing && (
        <ConfirmSheet
          title={translateMessage('privacy.consent.withdrawTitle')}
          message={translateMessage('privacy.consent.withdrawMessage')}
          confirmLabel={translateMessage('privacy.consent.withdrawConfirm')}
          isLoading={withdrawConsent.isPending}
          onConfirm={() => withdrawConsent.mutate(undefined, { onSuccess: closeSheet })}
          onClose={closeSheet}
        >
          <ErrorNotice error={withdrawConsent.error} />
        </ConfirmSheet>
      )}
    </Card>
  );
}

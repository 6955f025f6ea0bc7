import Mail from 'lucide-react-native/icons/mail';
import { View } from 'react-native';

import { useIsOnline } from '@/api/network';
import type { Schemas } from '@/api/types';
import { useFamily } from '@/auth/session';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import { useWriteRestriction } from '@/features/shared/WriteButton';
import { formatLocalDate } from '@/i18n/dates';
import { formatEmailAddress } from '@/i18n/emailAddresses';
import { translateMessage } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { IconCircle } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { showToast } from '@/ui/Toast';

import { useCancelInvitation, useInviteCoparent } from './queries';

interface InvitationCardProps {
  invitation: Schemas['InvitationSummary'];
  isEditable: boolean;
}

export function InvitationCard({ invitation, isEditable }: InvitationCardProps) {
  const { timeZone } = useFamily();
  const restriction = useWriteRestriction();
  const isOnline = useIsOnline();
  const inviteCoparent = useInviteCoparent();
  const cancelInvitation = useCancelInvitation();
  const date = formatLocalDate(invitation.expiresAt, timeZone, 'dayMonth');
  const resendInvitation = () =>
    inviteCoparent.mutate(invitation.email, {
      onSuccess: () => showToast(translateMessage('parents.inviteSent')),
    });
  return (
    <Card>
      <Row
        leading={<IconCircle icon={Mail} tint="yellow" />}
        title={formatEmailAddress(invitation.email)}
        subtitle={translateMessage('parents.invitationExpiry', { date })}
      />
      <ErrorNotice error={inviteCoparent.error ?? cancelInvitation.error} />
      {isEditable && (
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Button
            variant="link"
            size="medium"
            label={translateMessage('parents.resend')}
            disabled={restriction !== null}
            isLoading={inviteCoparent.isPending}
            onPress={resendInvitation}
          />
          <Button
            variant="dangerLink"
            size="medium"
            label={translateMessage('parents.cancelInvitation')}
            disabled={!isOnline}
            isLoading={cancelInvitation.isPending}
            onPress={() => cancelInvitation.mutate(invitation.id)}
          />
        </View>
      )}
    </Card>
  );
}

import { useState } from 'react';

import { PasswordConfirmSheet } from '@/features/accounts/PasswordConfirmSheet';
import { WriteButton } from '@/features/shared/WriteButton';
import { translateMessage } from '@/i18n/translate';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';

import { useDeleteAccount, useDeleteFamily } from './queries';

export function FamilyDeletion() {
  return <DeletionCard scope="family" onConfirm={useDeleteFamily().mutateAsync} />;
}

export function AccountDeletion() {
  return <DeletionCard scope="account" onConfirm={useDeleteAccount().mutateAsync} />;
}

interface DeletionCardProps {
  scope: 'family' | 'account';
  onConfirm: (password: string) => Promise<unknown>;
}

function DeletionCard({ scope, onConfirm }: DeletionCardProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Card>
      <Text tone="secondary">{translateMessage(`privacy.${scope}.explanation`)}</Text>
      <WriteButton
        worksWhenLapsed
        variant="dangerLink"
        size="medium"
        label={translateMessage(`privacy.${scope}.action`)}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <PasswordConfirmSheet
          title={translateMessage(`privacy.${scope}.title`)}
          message={translateMessage(`privacy.${scope}.message`)}
          confirmLabel={translateMessage('privacy.deletion.confirm')}
          onConfirm={onConfirm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}

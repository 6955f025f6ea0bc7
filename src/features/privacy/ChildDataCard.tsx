import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { PasswordConfirmSheet } from '@/features/accounts/PasswordConfirmSheet';
import { useWriteRestriction } from '@/features/shared/WriteButton';
import { translateMessage } from '@/i18n/translate';
import { Avatar } from '@/ui/Avatar';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/Row';

import { useDeleteChild, useExportChild } from './queries';

interface ChildDataCardProps {
  child: Schemas['ChildSummary'];
  isDeletable: boolean;
}

export function ChildDataCard({ child: { id, name, avatar }, isDeletable }: ChildDataCardProps) {
  const exportChild = useExportChild(id);
  const deleteChild = useDeleteChild(id);
  const restriction = useWriteRestriction({ worksWhenLapsed: true });
  const [openSheet, setOpenSheet] = useState<'export' | 'deletion' | null>(null);
  const buttonProps = {
    size: 'medium',
    className: 'grow',
    disabled: restriction !== null,
  } as const;
  return (
    <Card>
      <Row leading={<Avatar name={avatar} />} title={name} subtitle={restriction} />
      <View className="flex-row flex-wrap gap-3">
        <Button
          {...buttonProps}
          variant="outline"
          icon={Download}
          label={translateMessage('privacy.export.action')}
          accessibilityLabel={translateMessage('privacy.export.title', { name })}
          onPress={() => setOpenSheet('export')}
        />
        {isDeletable && (
          <Button
            {...buttonProps}
            variant="dangerLink"
            label={translateMessage('common.delete')}
            accessibilityLabel={translateMessage('privacy.deletion.label', { name })}
            onPress={() => setOpenSheet('deletion')}
          />
        )}
      </View>
      {openSheet && (
        <PasswordConfirmSheet
          title={translateMessage(`privacy.${openSheet}.title`, { name })}
          message={translateMessage(`privacy.${openSheet}.message`, { name })}
          confirmLabel={translateMessage(`privacy.${openSheet}.confirm`)}
          variant={openSheet === 'export' ? 'primary' : 'danger'}
          onConfirm={(openSheet === 'export' ? exportChild : deleteChild).mutateAsync}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Card>
  );
}

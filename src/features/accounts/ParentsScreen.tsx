import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';

import type { Schemas } from '@/api/types';
import { QueryBoundary } from '@/features/shared/QueryBoundary';
import { WriteButton } from '@/features/shared/WriteButton';
import { formatEmailAddress } from '@/i18n/emailAddresses';
import { translateMessage } from '@/i18n/translate';
import { IconButton } from '@/ui/Button';
import { EmptyState, IconTiles } from '@/ui/EmptyState';
import { IconCircle } from '@/ui/Icon';
import { Notice } from '@/ui/Notice';
import { Row, RowGroup } from '@/ui/Row';
import { RowSkeleton } from '@/ui/RowSkeleton';
import { Screen } from '@/ui/Screen';
import { SectionHeader } from '@/ui/SectionHeader';

import { InvitationCard } from './InvitationCard';
import { InviteCoparentSheet } from './InviteCoparentSheet';
import { PasswordConfirmSheet } from './PasswordConfirmSheet';
import { useParents, useRemoveCoparent } from './queries';
import { useIsOwner } from './useIsOwner';

export function ParentsScreen() {
  const parentsQuery = useParents();
  const isOwner = useIsOwner();
  const [isInviting, setIsInviting] = useState(false);
  return (
    <Screen
      title={translateMessage('parents.title')}
      footer={
        isOwner && (
          <WriteButton
            label={translateMessage('parents.invite')}
            onPress={() => setIsInviting(true)}
          />
        )
      }
    >
      <QueryBoundary query={parentsQuery} fallback={<RowSkeleton rowCount={2} />}>
        {({ parents, invitations }) => (
          <>
            <RowGroup>
              {parents.map((parent) => (
                <ParentRow
                  key={parent.id}
                  parent={parent}
                  isRemovable={isOwner && parent.role === 'coparent'}
                />
              ))}
            </RowGroup>
            {parents.length + invitations.length === 1 && (
              <EmptyState
                illustration={<IconTiles icons={[CircleCheck, Users, BellRing]} />}
                title={translateMessage('parents.emptyTitle')}
                message={translateMessage('parents.emptyMessage')}
              />
            )}
            {invitations.length > 0 && (
              <SectionHeader title={translateMessage('parents.invitations')} />
            )}
            {invitations.map((invitation) => (
              <InvitationCard key={invitation.id} invitation={invitation} isEditable={isOwner} />
            ))}
            {!isOwner && <Notice message={translateMessage('parents.ownerOnly')} />}
          </>
        )}
      </QueryBoundary>
      {isInviting && <InviteCoparentSheet onClose={() => setIsInviting(false)} />}
    </Screen>
  );
}

function ParentRow({
  parent,
  isRemovable,
}: {
  parent: Schemas['ParentDetail'];
  isRemovable: boolean;
}) {
  const removeCoparent = useRemoveCoparent(parent.id);
  const [isRemoving, setIsRemoving] = useState(false);
  const { displayName: name, email, role } = parent;
  return (
    <>
      <Row
        leading={<IconCircle icon={User} tint={role === 'owner' ? 'orange' : 'blue'} />}
        title={name}
        subtitle={translateMessage('parents.detail', {
          role: translateMessage(`parents.${role}`),
          email: formatEmailAddress(email),
        })}
        trailing={
          isRemovable && (
            <IconButton
              variant="plain"
              icon={Trash}
              label={translateMessage('parents.removeLabel', { name })}
              onPress={() => setIsRemoving(true)}
            />
          )
        }
      />
      {isRemoving && (
        <PasswordConfirmSheet
          title={translateMessage('parents.removeTitle', { name })}
          message={translateMessage('parents.removeMessage', { name })}
          confirmLabel={translateMessage('parents.removeConfirm')}
          onConfirm={removeCoparent.mutateAsync}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </>
  );
}

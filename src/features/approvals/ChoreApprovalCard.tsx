import { memo } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { useFamily, useToday } from '@/auth/session';
import { RemotePhoto } from '@/features/media/RemotePhoto';
import { ApprovalCard } from '@/features/shared/ApprovalCard';
import { formatRelativeDate, formatTime } from '@/i18n/dates';
import { translateMessage } from '@/i18n/translate';
import { TokenCount } from '@/ui/Badge';
import { useIsLayoutCompact } from '@/ui/useIsLayoutCompact';

import { useDecideCompletion } from './queries';

export const ChoreApprovalCard = memo(function ChoreApprovalCard({
  completion,
}: {
  completion: Schemas['CompletionResponse'];
}) {
  const { id, title, date, tokens, photoId } = completion;
  const { timeZone } = useFamily();
  const today = useToday();
  const approval = useDecideCompletion(id, 'approve');
  const rejection = useDecideCompletion(id, 'reject');
  const isCompact = useIsLayoutCompact();
  const detail =
    date === today
      ? translateMessage('approvals.todayAt', { time: formatTime(completion.createdAt, timeZone) })
      : formatRelativeDate(date, today);
  return (
    <ApprovalCard
      childId={completion.childId}
      title={title}
      detail={
        isCompact ? translateMessage('approvals.tokenDetail', { detail, count: tokens }) : detail
      }
      trailing={
        !isCompact && (
          <View className="rounded-full bg-tint-yellow px-3 py-1.5">
            <TokenCount count={tokens} />
          </View>
        )
      }
      rejectionHint={translateMessage(
        photoId ? 'approvals.photoRejectionHint' : 'approvals.rejectionHint',
      )}
      allowsApprovalNote
      onApprove={approval.mutateAsync}
      onReject={rejection.mutateAsync}
    >
      {photoId && (
        <RemotePhoto
          photo={{ id: photoId, state: 'pending' }}
          label={translateMessage('approvals.photoLabel', { title })}
        />
      )}
    </ApprovalCard>
  );
});

import type { Schemas } from '@/api/types';
import { useToday } from '@/auth/session';
import { RemotePhoto } from '@/features/media/RemotePhoto';
import { ApprovalCard } from '@/features/shared/ApprovalCard';
import { formatRelativeDate } from '@/i18n/dates';
import { translateMessage } from '@/i18n/translate';

import { useDecidePhoto } from './queries';

export function PhotoApprovalCard({ approval }: { approval: Schemas['PhotoApproval'] }) {
  const today = useToday();
  const { mutateAsync: decidePhoto } = useDecidePhoto(approval.id);
  const title = translateMessage('memories.approval.title');
  return (
    <ApprovalCard
      childId={approval.childId}
      title={title}
      detail={formatRelativeDate(approval.date, today)}
      rejectionHint={translateMessage('memories.approval.rejectionHint')}
      onApprove={(note) => decidePhoto({ action: 'approve', note })}
      onReject={(note) => decidePhoto({ action: 'reject', note })}
    >
      <RemotePhoto photo={approval.photo} label={title} height={240} />
    </ApprovalCard>
  );
}

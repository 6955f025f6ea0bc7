import Check from 'lucide-react-native/icons/check';
import MessageSquareHeart from 'lucide-react-native/icons/message-square-heart';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { hasErrorCode } from '@/api/errors';
import { translateMessage } from '@/i18n/translate';
import { Avatar } from '@/ui/Avatar';
import { Button, IconButton } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/Row';
import { showToast } from '@/ui/Toast';
import { useIsLayoutCompact } from '@/ui/useIsLayoutCompact';

import { useChild } from './children';
import { DecisionNoteSheet } from './DecisionNoteSheet';
import { ErrorNotice, translateError } from './ErrorNotice';
import { useWriteRestriction } from './WriteButton';

type DecisionHandler = (note: string | undefined) => Promise<unknown>;

interface ApprovalCardProps {
  childId: string;
  title: string;
  /** Follows the child's name on the second line. */
  detail: string;
  trailing?: ReactNode;
  /** The photo or text that the parent decides on. */
  children?: ReactNode;
  /** Says in the rejection sheet what rejecting does. */
  rejectionHint: string;
  allowsApprovalNote?: boolean;
  onApprove: DecisionHandler;
  onReject: DecisionHandler;
}

/** An item of the Approval Queue, with its buttons, note sheet and errors. */
export function ApprovalCard({ childId, title, children, ...props }: ApprovalCardProps) {
  const child = useChild(childId);
  const isCompact = useIsLayoutCompact();
  const isRestricted = useWriteRestriction() !== null;
  const [noteDecision, setNoteDecision] = useState<'approve' | 'reject' | null>(null);
  const [draftNotes, setDraftNotes] = useState({ approve: '', reject: '' });
  const [isApproving, setIsApproving] = useState(false);
  const [error, setError] = useState<unknown>(null);

  async function submitDecision(decision: 'approve' | 'reject', note?: string): Promise<void> {
    try {
      await (decision === 'approve' ? props.onApprove(note) : props.onReject(note));
    } catch (decisionError) {
      if (!hasErrorCode(decisionError, 'already_decided', 'not_found')) throw decisionError;
      // The card is about to leave the queue, and an inline notice would leave with it.
      showToast(translateError(decisionError));
    }
    setNoteDecision(null);
  }

  function approveWithoutNote(): void {
    setError(null);
    setIsApproving(true);
    submitDecision('approve')
      .catch(setError)
      .finally(() => setIsApproving(false));
  }

  return (
    <Card testID="approval-card">
      <Row
        title={title}
        subtitle={child ? `${child.name} · ${props.detail}` : props.detail}
        leading={child && <Avatar name={child.avatar} />}
        trailing={props.trailing}
      />
      {children}
      <ErrorNotice error={error} />
      <View className="flex-row flex-wrap items-center gap-2">
        <Button
          label={translateMessage('approvals.reject')}
          accessibilityLabel={translateMessage('approvals.rejectItem', { title })}
          variant="outline"
          size={isCompact ? 'small' : 'medium'}
          className="grow"
          disabled={isRestricted || isApproving}
          onPress={() => setNoteDecision('reject')}
        />
        {props.allowsApprovalNote && (
          <IconButton
            icon={MessageSquareHeart}
            label={translateMessage('approvals.addNote', { title })}
            disabled={isRestricted || isApproving}
            onPress={() => setNoteDecision('approve')}
          />
        )}
        <Button
          label={translateMessage('approvals.approve')}
          accessibilityLabel={translateMessage('approvals.approveItem', { title })}
          icon={isCompact ? undefined : Check}
          size={isCompact ? 'small' : 'medium'}
          className="grow"
          disabled={isRestricted}
          isLoading={isApproving}
          onPress={approveWithoutNote}
        />
      </View>
      {noteDecision && (
        <DecisionNoteSheet
          decision={noteDecision}
          title={title}
          hint={noteDecision === 'reject' ? props.rejectionHint : undefined}
          onSubmit={(note) => submitDecision(noteDecision, note)}
          defaultNote={draftNotes[noteDecision]}
          onClose={(draftNote) => {
            setDraftNotes({ ...draftNotes, [noteDecision]: draftNote });
            setNoteDecision(null);
          }}
        />
      )}
    </Card>
  );
}

import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { useSession, useToday } from '@/auth/session';
import { getChildName } from '@/features/shared/children';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import { PagedList } from '@/features/shared/PagedList';
import { QueryBoundary } from '@/features/shared/QueryBoundary';
import { useWriteRestriction } from '@/features/shared/WriteButton';
import { formatRelativeDate } from '@/i18n/dates';
import { translateMessage } from '@/i18n/translate';
import { Badge } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { EmptyState, IconTiles } from '@/ui/EmptyState';
import { IconCircle } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { RowSkeleton } from '@/ui/RowSkeleton';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { showToast } from '@/ui/Toast';
import { useIsLayoutCompact } from '@/ui/useIsLayoutCompact';

import { useRecentDecisions, useUndoDecision } from './queries';

type Decision = Schemas['CompletionResponse'];

export function RecentDecisionsScreen() {
  const decisionsQuery = useRecentDecisions();
  return (
    <Screen title={translateMessage('approvals.recentTitle')} isScrollable={false}>
      <QueryBoundary query={decisionsQuery} hasGutter fallback={<RowSkeleton rowCount={5} />}>
        {({ pages }) => (
          <PagedList
            query={decisionsQuery}
            items={pages.flatMap((page) => page.decisions)}
            renderItem={(decision) => <DecisionRow key={decision.id} decision={decision} />}
            emptyState={
              <EmptyState
                tint="surface"
                illustration={<IconTiles icons={[X, Check, Undo2]} />}
                title={translateMessage('approvals.recentEmptyTitle')}
                message={translateMessage('approvals.recentEmptyMessage')}
              />
            }
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}

function DecisionRow({ decision }: { decision: Decision }) {
  const undo = useUndoDecision();
  const isRestricted = useWriteRestriction() !== null;
  const isCompact = useIsLayoutCompact();
  const undoButton = (
    <Button
      variant="link"
      size="medium"
      label={translateMessage('approvals.undo')}
      accessibilityLabel={translateMessage('approvals.undoItem', { title: decision.title })}
      disabled={isRestricted || undo.isPending}
      onPress={() =>
        undo.mutate(decision.id, {
          onSuccess: () => showToast(translateMessage('approvals.undone')),
        })
      }
    />
  );
  return (
    <View className="gap-2" testID="decision-row">
      <Row
        title={decision.title}
        subtitle={<DecisionDetails decision={decision} />}
        leading={
          !isCompact &&
          (decision.state === 'approved' ? (
            <IconCircle icon={Check} tint="green" color="success" size={36} />
          ) : (
            <IconCircle icon={X} tint="orange" color="danger" size={36} />
          ))
        }
        trailing={
          decision.canUndo
            ? undoButton
            : decision.isPaid && <Badge label={translateMessage('approvals.paid')} />
        }
      />
      <ErrorNotice error={undo.error} />
    </View>
  );
}

function DecisionDetails({ decision }: { decision: Decision }) {
  const { family, parents } = useSession();
  const { note, tokens } = decision;
  const name =
    parents.find(({ id }) => id === decision.decidedBy)?.displayName ??
    translateMessage('approvals.formerParent');
  const date = formatRelativeDate(decision.date, useToday());
  return (
    <>
      <Text variant="secondary">{`${getChildName(family, decision.childId)} · ${date}`}</Text>
      <Text variant="secondary">
        {decision.state === 'approved'
          ? translateMessage('approvals.decision.approved', { name, count: tokens })
          : translateMessage('approvals.decision.rejected', { name })}
      </Text>
      {note && (
        <Text variant="secondary" tone="default">
          {translateMessage('chores.quotedNote', { note })}
        </Text>
      )}
    </>
  );
}

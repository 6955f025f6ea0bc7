import CheckCheck from 'lucide-react-native/icons/check-check';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import { translateMessage } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { showToast } from '@/ui/Toast';

import { useApproveCompletions } from './queries';

/** Approves the listed completions that have no photo. It appears from two of them. */
export function ApproveAllButton({
  completions,
}: {
  completions: Schemas['CompletionResponse'][];
}) {
  const approval = useApproveCompletions();
  const completionIds = completions.filter(({ photoId }) => !photoId).map(({ id }) => id);
  if (completionIds.length < 2) return null;

  function approveCompletions(): void {
    approval.mutate(completionIds, {
      onSuccess: ({ approvedCount: count }) =>
        showToast(translateMessage('approvals.approvedAll', { count })),
    });
  }

  return (
    <View className="gap-1.5 pb-3">
      <Button
        variant="outline"
        size="medium"
        icon={CheckCheck}
        label={getButtonLabel(completionIds.length, completions.length)}
        isLoading={approval.isPending}
        onPress={approveCompletions}
      />
      <ErrorNotice error={approval.error} />
    </View>
  );
}

function getButtonLabel(count: number, totalCount: number): string {
  if (count < totalCount) return translateMessage('approvals.approveWithoutPhoto', { count });
  return count === 2
    ? translateMessage('approvals.approveBoth')
    : translateMessage('approvals.approveAll', { count });
}

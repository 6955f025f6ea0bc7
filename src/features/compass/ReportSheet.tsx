import { ErrorNotice } from '@/features/shared/ErrorNotice';
import { translateMessage } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { showToast } from '@/ui/Toast';

import { useReportReply } from './queries';

const REASONS = ['upsetting', 'wrong', 'confusing'] as const;

export function ReportSheet({ replyId, onClose }: { replyId: string; onClose: () => void }) {
  const mutation = useReportReply(replyId, () => {
    showToast(translateMessage('compass.report.thanks'));
    onClose();
  });
  return (
    <Sheet title={translateMessage('compass.report.title')} onClose={onClose}>
      <Text tone="secondary">{translateMessage('compass.report.message')}</Text>
      <ErrorNotice error={mutation.error} />
      {REASONS.map((reason) => (
        <Button
          key={reason}
          variant="outline"
          label={translateMessage(`compass.report.${reason}`)}
          isLoading={mutation.isPending && mutation.variables === reason}
          disabled={mutation.isPending}
          onPress={() => mutation.mutate(reason)}
        />
      ))}
    </Sheet>
  );
}

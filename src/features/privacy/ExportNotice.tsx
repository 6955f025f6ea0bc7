import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { View } from 'react-native';

import { useFamily } from '@/auth/session';
import { formatLocalDate } from '@/i18n/dates';
import { translateMessage } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { IconTiles } from '@/ui/EmptyState';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

import { useMarkExportsSeen, useUnseenExport } from './queries';

/** Tells the child that a parent exported their data. */
export function ExportNotice() {
  const { timeZone } = useFamily();
  const unseenExport = useUnseenExport().data?.export;
  const markSeen = useMarkExportsSeen();
  // Offline, the notice closes anyway and returns at the next unlock.
  if (!unseenExport || markSeen.isError) return null;

  const name = unseenExport.parentName ?? translateMessage('privacy.notice.unknownParent');
  const date = formatLocalDate(unseenExport.createdAt, timeZone, 'dayMonth');
  const closeNotice = () => markSeen.mutate();
  return (
    <Sheet title={translateMessage('privacy.notice.title', { name })} onClose={closeNotice}>
      <View className="items-center">
        <IconTiles icons={[FileText, Download, ShieldCheck]} />
      </View>
      <Text>{translateMessage('privacy.notice.message', { date })}</Text>
      <Button
        label={translateMessage('privacy.notice.confirm')}
        isLoading={markSeen.isPending}
        onPress={closeNotice}
      />
    </Sheet>
  );
}

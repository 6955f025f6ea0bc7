import Download from 'lucide-react-native/icons/download';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFamily } from '@/auth/session';
import { convertToLocalDate, formatDate } from '@/i18n/dates';
import { translateMessage } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { IconCircle } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';

import { useMarkExportsSeen, useUnseenExport } from './queries';

/** Tells the child about an export. It is not a Modal, since iOS cannot open one over another. */
export function ExportNotice() {
  const { timeZone } = useFamily();
  const { bottom } = useSafeAreaInsets();
  const unseenExport = useUnseenExport().data?.export;
  const markSeen = useMarkExportsSeen();

  // Offline, the notice closes anyway and returns at the next unlock.
  if (!unseenExport || markSeen.isError) return null;
  const name = unseenExport.parentName ?? translateMessage('privacy.notice.unknownParent');
  const date = formatDate(convertToLocalDate(unseenExport.createdAt, timeZone), 'dayMonth');
  return (
    <View
      role="alert"
      className="absolute inset-0 items-center justify-end bg-scrim p-5"
      style={{ paddingBottom: bottom + 20 }}
    >
      <Card className="w-full max-w-content">
        <Row
          leading={<IconCircle icon={Download} />}
          title={translateMessage('privacy.notice.title', { name })}
        />
        <Text>{translateMessage('privacy.notice.message', { date })}</Text>
        <Button
          label={translateMessage('privacy.notice.confirm')}
          isLoading={markSeen.isPending}
          onPress={() => markSeen.mutate()}
        />
      </Card>
    </View>
  );
}

import Bell from 'lucide-react-native/icons/bell';
import Bot from 'lucide-react-native/icons/bot';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import FileText from 'lucide-react-native/icons/file-text';
import { View } from 'react-native';

import { ErrorNotice } from '@/features/shared/ErrorNotice';
import { WriteButton } from '@/features/shared/WriteButton';
import { translateMessage } from '@/i18n/translate';
import { IconList } from '@/ui/IconList';
import { SectionHeader } from '@/ui/SectionHeader';

import { useAgreeToNotice } from './queries';

const POINTS = [
  { name: 'computer', icon: Bot, tint: 'blue' },
  { name: 'alerts', icon: Bell, tint: 'orange' },
  { name: 'summary', icon: CalendarHeart, tint: 'green' },
  { name: 'copy', icon: FileText, tint: 'purple' },
] as const;

export function NoticePoints() {
  const items = POINTS.map(({ name, ...appearance }) => ({
    ...appearance,
    title: translateMessage(`compass.notice.${name}.title`),
    text: translateMessage(`compass.notice.${name}.text`),
  }));
  return <IconList items={items} />;
}

/** The button follows the points, so that a small phone must scroll through them to agree. */
export function FirstUseNotice() {
  return (
    <View className="gap-2 pt-2">
      <SectionHeader title={translateMessage('compass.notice.welcome')} />
      <NoticePoints />
      <AgreeButton />
    </View>
  );
}

function AgreeButton() {
  const mutation = useAgreeToNotice();
  return (
    <>
      <ErrorNotice error={mutation.error} />
      <WriteButton
        label={translateMessage('compass.notice.agree')}
        isLoading={mutation.isPending}
        onPress={() => mutation.mutate()}
      />
    </>
  );
}

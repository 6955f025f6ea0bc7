import { ScrollView, View } from 'react-native';

import { useProfile } from '@/auth/profileHooks';
import { translateMessage } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { CompassIllustration } from '@/ui/illustrations/CompassIllustration';
import { useIsLayoutCompact } from '@/ui/useIsLayoutCompact';

interface SendProps {
  canSend: boolean;
  onSend: (text: string) => void;
}

export function QuickReplies({ texts, canSend, onSend }: SendProps & { texts: string[] }) {
  return texts.map((text) => (
    <Button
      key={text}
      variant="outline"
      size="medium"
      className="max-w-full"
      label={text}
      disabled={!canSend}
      onPress={() => onSend(text)}
    />
  ));
}

/** A greeting and first messages to choose from, in place of an empty transcript. */
export function ConversationStart(sendProps: SendProps) {
  const { name } = useProfile();
  const isCompact = useIsLayoutCompact();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 px-5 pb-2">
      <EmptyState
        illustration={<CompassIllustration size={isCompact ? 44 : 72} />}
        title={translateMessage('compass.emptyTitle', { name })}
        message={translateMessage('compass.emptyMessage')}
      />
      <View className="flex-row flex-wrap justify-center gap-2">
        <QuickReplies texts={translateMessage('compass.starters').split('\n')} {...sendProps} />
      </View>
    </ScrollView>
  );
}

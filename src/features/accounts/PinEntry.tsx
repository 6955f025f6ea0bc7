import { useMutation } from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { ErrorNotice } from '@/features/shared/ErrorNotice';
import { translateMessage } from '@/i18n/translate';
import { PIN_LENGTH, PinPad } from '@/ui/PinPad';
import { Text } from '@/ui/Text';
import { useIsTextLarge } from '@/ui/useIsTextLarge';

const MIN_REGULAR_HEIGHT = 740;

interface PinEntryProps {
  title: string;
  illustration: ReactNode;
  onSubmit: (pin: string) => Promise<unknown>;
}

/** Submits as soon as the fourth digit is typed, and clears itself after a refusal. */
export function PinEntry({ title, illustration, onSubmit }: PinEntryProps) {
  const isCompact = useWindowDimensions().height < MIN_REGULAR_HEIGHT;
  const isTextLarge = useIsTextLarge();
  const [pin, setPin] = useState('');
  const submission = useMutation({
    mutationFn: (completePin: string) => onSubmit(completePin),
    onError: () => {
      void notificationAsync(NotificationFeedbackType.Error);
      setPin('');
    },
  });

  function changePin(nextPin: string): void {
    setPin(nextPin);
    if (nextPin.length === PIN_LENGTH) submission.mutate(nextPin);
  }

  return (
    <View className="grow justify-center gap-2">
      <View className="items-center gap-1">
        {!isCompact && !isTextLarge && illustration}
        <Text variant="title" role="heading" maxFontSizeMultiplier={1.2} className="text-center">
          {title}
        </Text>
      </View>
      <View className="min-h-12 justify-center">
        {submission.error ? (
          <ErrorNotice isPinned error={submission.error} />
        ) : (
          <Text tone="secondary" maxFontSizeMultiplier={1.4} className="text-center">
            {translateMessage('pin.prompt')}
          </Text>
        )}
      </View>
      <PinPad
        value={pin}
        onChange={changePin}
        disabled={submission.isPending}
        isCompact={isCompact}
      />
    </View>
  );
}

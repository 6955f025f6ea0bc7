import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { Text } from './Text';

const DURATION_MILLISECONDS = 4000;

const useToast = create<{ message: string | null }>(() => ({ message: null }));

/** Confirms an action whose result is not otherwise visible. Errors belong inline instead. */
export function showToast(message: string): void {
  useToast.setState({ message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost() {
  const { message } = useToast();
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    if (message === null) return;
    const timer = setTimeout(() => useToast.setState({ message: null }), DURATION_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [message]);

  if (message === null) return null;
  return (
    <View className="pointer-events-none absolute inset-x-4" style={{ top: top + 8 }}>
      <Animated.View key={message} entering={FadeInUp}>
        <View
          role="status"
          className="min-h-14 w-full max-w-content justify-center self-center rounded-field bg-text px-5 py-3"
        >
          <Text variant="label" tone="onPrimary" className="text-center">
            {message}
          </Text>
        </View>
      </Animated.View>
    </View>
  );
}

import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { translateMessage } from '@/i18n/translate';
import { ThemeScope } from '@/theme/ThemeScope';
import { IconButton } from '@/ui/Button';
import { ModalLayer } from '@/ui/ModalLayer';
import { Text } from '@/ui/Text';

interface FullScreenModalProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A dark frame for the camera and for one photo. It is open while it is mounted. */
export function FullScreenModal({ title, onClose, children }: FullScreenModalProps) {
  const insets = useSafeAreaInsets();
  return (
    <ModalLayer label={title} onClose={onClose}>
      <StatusBar style="light" />
      {/* On Android a Modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={{ flex: 1 }}>
        <ThemeScope name="dark">
          <View
            className="flex-1 bg-background"
            style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
          >
            <View className="flex-row items-center gap-3 px-5 py-3">
              <Text variant="heading" role="heading" numberOfLines={2} className="flex-1">
                {title}
              </Text>
              <IconButton icon={X} label={translateMessage('common.close')} onPress={onClose} />
            </View>
            {children}
          </View>
        </ThemeScope>
      </GestureHandlerRootView>
    </ModalLayer>
  );
}

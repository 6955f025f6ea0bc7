import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect } from 'react';
import {
  AccessibilityInfo,
  Modal,
  Platform,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import type { Schemas } from '@/api/types';
import { translateMessage } from '@/i18n/translate';
import { ThemeScope, useThemeName } from '@/theme/ThemeScope';
import { Button, IconButton } from '@/ui/Button';
import { Sunburst } from '@/ui/illustrations/Sunburst';
import { KeyframeView } from '@/ui/KeyframeView';
import { Text } from '@/ui/Text';

import { FADE_UP } from './animations';
import { SCENES } from './scenes';
import { useCelebrationFeedback } from './useCelebrationFeedback';

const SHORT_WINDOW_HEIGHT = 700;
const LONG_CONTENT_HEIGHT = 300;
const SCENE_HEIGHT = 290;
/** The Sunburst's centre lies this fraction of the window's width below the top. */
const SUNBURST_CENTER_RATIO = 230 / 390;
const MAX_SCENE_CENTER_RATIO = 0.42;
const BACKGROUND_CLASS_NAMES: Record<Schemas['CelebrationKind'], string> = {
  approval: 'bg-tint-yellow',
  bonus: 'bg-tint-blue',
  gift: 'bg-tint-purple',
  paid_job: 'bg-tint-green',
  goal: 'bg-tint-green',
  milestone: 'bg-tint-orange',
  payday: 'bg-background',
};

interface CelebrationFrameProps {
  kind: Schemas['CelebrationKind'];
  title: string;
  actionLabel: string;
  /** Shrinks the scene on a phone, to keep `children` on screen. */
  hasLongContent?: boolean;
  /** Defaults to `onClose`. */
  onAction?: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** A full-screen celebration with the scene, sound and haptics of `kind`. It plays on mount. */
export function CelebrationFrame({
  kind,
  title,
  actionLabel,
  hasLongContent,
  onClose,
  onAction = onClose,
  children,
}: CelebrationFrameProps) {
  const insets = useSafeAreaInsets();
  const themeName = useThemeName();
  const { width, height, fontScale } = useWindowDimensions();
  const isSceneSmall =
    height / fontScale < SHORT_WINDOW_HEIGHT + (hasLongContent ? LONG_CONTENT_HEIGHT : 0);
  const sceneCenter = Math.min(width * SUNBURST_CENTER_RATIO, height * MAX_SCENE_CENTER_RATIO);
  const Scene = SCENES[kind];
  useCelebrationFeedback(kind);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <TopLayer title={title} onClose={onClose}>
      <ThemeScope name={kind === 'payday' ? 'gold' : themeName}>
        {kind === 'payday' && <StatusBar style="dark" />}
        <View
          testID="celebration"
          className={`flex-1 overflow-hidden ${BACKGROUND_CLASS_NAMES[kind]}`}
          style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
        >
          <Sunburst />
          <ScrollView contentContainerClassName="w-full max-w-content self-center px-5 pb-3">
            <View
              aria-hidden
              className="items-center justify-center"
              style={
                isSceneSmall
                  ? { height: 200, marginTop: 24, transform: [{ scale: 0.72 }] }
                  : {
                      height: SCENE_HEIGHT,
                      marginTop: Math.max(0, sceneCenter - SCENE_HEIGHT / 2 - insets.top),
                    }
              }
            >
              <Scene />
            </View>
            <KeyframeView animation={FADE_UP} delayMilliseconds={200} style={{ gap: 6 }}>
              <Text variant="title" role="heading" className="text-center">
                {title}
              </Text>
              {children}
            </KeyframeView>
          </ScrollView>
          <View className="w-full max-w-content self-center px-5 pb-5 pt-2">
            <Button label={actionLabel} onPress={onAction} />
          </View>
          <View className="absolute right-3" style={{ top: insets.top + 8 }}>
            <IconButton icon={X} label={translateMessage('celebrations.skip')} onPress={onClose} />
          </View>
        </View>
      </ThemeScope>
    </TopLayer>
  );
}

/** A celebration can arrive while a sheet is open, and iOS presents only one Modal at a time. */
function TopLayer({
  title,
  onClose,
  children,
}: Pick<CelebrationFrameProps, 'title' | 'onClose' | 'children'>) {
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}

import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { translateMessage } from '@/i18n/translate';
import { CheckSealIllustration } from '@/ui/illustrations/ReceiptIllustration';
import { KeyframeView } from '@/ui/KeyframeView';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

import { POP, SPIN_IN } from './animations';
import { ParticleBurst } from './ParticleBurst';
import { useCelebrationFeedback } from './useCelebrationFeedback';

const DURATION_MILLISECONDS = 2500;

/** A banner that leaves the chore list usable and closes by itself or on a press. */
export function ChoreDoneCelebration({ title, onClose }: { title: string; onClose: () => void }) {
  const { top } = useSafeAreaInsets();
  const message = translateMessage('celebrations.choreDone.caption', { title });
  useCelebrationFeedback('choreDone');
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(onClose, DURATION_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [message, onClose]);

  return (
    <View className="absolute w-11/12 max-w-sm self-center" style={{ top: top + 72 }}>
      <ParticleBurst count={24} radius={190} delayMilliseconds={120} />
      <KeyframeView animation={POP}>
        <Touchable
          testID="chore-done-celebration"
          className="flex-row items-center gap-4 rounded-card border-2 border-success bg-tint-green p-4"
          onPress={onClose}
        >
          <KeyframeView animation={SPIN_IN}>
            <CheckSealIllustration size={56} />
          </KeyframeView>
          <View className="flex-1">
            <Text variant="heading">{translateMessage('celebrations.choreDone.title')}</Text>
            <Text numberOfLines={2}>{message}</Text>
          </View>
        </Touchable>
      </KeyframeView>
    </View>
  );
}

import Coffee from 'lucide-react-native/icons/coffee';
import Flag from 'lucide-react-native/icons/flag';
import Lock from 'lucide-react-native/icons/lock';
import { memo } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { ErrorNotice } from '@/features/shared/ErrorNotice';
import { HelpCard } from '@/features/wellbeing/HelpCard';
import { translateMessage } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Notice } from '@/ui/Notice';
import { SkeletonFrame } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

import type { ChatMessage } from './transcript';

const BUBBLE_CLASS_NAMES = {
  child: 'max-w-[84%] self-end rounded-field rounded-br-md bg-primary px-4 py-3',
  compass: 'max-w-md shrink rounded-field rounded-bl-md border border-border bg-surface px-4 py-3',
};

const DOT_ANIMATION = {
  animationName: { from: { opacity: 0.3 }, to: { opacity: 1 } },
  animationDuration: 450,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

interface MessageBubbleProps {
  message: ChatMessage;
  /** The message is unanswered and the socket is down. */
  isDelayed: boolean;
  onRetry: (messageId: string) => void;
  onReport: (replyId: string) => void;
}

export const MessageBubble = memo(function MessageBubble({
  message,
  isDelayed,
  onRetry,
  onReport,
}: MessageBubbleProps) {
  if (message.sender === 'child') {
    return (
      <>
        <Bubble {...message} />
        {isDelayed && (
          <Text variant="secondary" className="text-right">
            {translateMessage('compass.waiting')}
          </Text>
        )}
        <ErrorNotice error={message.refusal} />
        {message.refusal && (
          <Button
            variant="outline"
            size="medium"
            className="self-end"
            label={translateMessage('common.retry')}
            onPress={() => onRetry(message.id)}
          />
        )}
      </>
    );
  }
  return (
    <>
      <View className="flex-row items-end">
        <Bubble {...message} />
        <Touchable
          aria-label={translateMessage('compass.report.open')}
          className="items-center justify-center"
          onPress={() => onReport(message.id)}
        >
          <Icon icon={Flag} size={15} color="textSecondary" />
        </Touchable>
      </View>
      {message.riskLevel === 'urgent' && <HelpCard isCompact />}
      {message.isBreakSuggested && (
        <Notice variant="success" icon={Coffee} message={translateMessage('compass.break')} />
      )}
    </>
  );
});

function Bubble({ sender, text }: Pick<ChatMessage, 'sender' | 'text'>) {
  const tone = sender === 'child' ? 'onPrimary' : 'default';
  const visibleText = text ?? translateMessage('compass.lockedMessage');
  return (
    <View
      accessible
      role="article"
      aria-label={translateMessage(`compass.spoken.${sender}`, { text: visibleText })}
      className={`flex-row items-center gap-2 ${BUBBLE_CLASS_NAMES[sender]}`}
    >
      {text === null && <Icon icon={Lock} size={16} color={tone === 'default' ? 'text' : tone} />}
      <Text tone={tone} className="shrink">
        {visibleText}
      </Text>
    </View>
  );
}

export function TypingIndicator() {
  const isMotionReduced = useReducedMotion();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={translateMessage('compass.typing')}
      className={`h-12 flex-row items-center gap-1.5 ${BUBBLE_CLASS_NAMES.compass}`}
    >
      {[0, 150, 300].map((animationDelay) => (
        <Animated.View
          key={animationDelay}
          style={isMotionReduced ? undefined : { ...DOT_ANIMATION, animationDelay }}
        >
          <View className="h-2 w-2 rounded-full bg-text-secondary" />
        </Animated.View>
      ))}
    </View>
  );
}

export function TranscriptSkeleton() {
  return (
    <SkeletonFrame>
      <View className="h-12 w-3/5 self-end rounded-field rounded-br-md bg-border" />
      <View className="h-24 w-4/5 rounded-field rounded-bl-md bg-border" />
      <View className="h-12 w-2/5 self-end rounded-field rounded-br-md bg-border" />
    </SkeletonFrame>
  );
}

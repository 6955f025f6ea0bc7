import Eye from 'lucide-react-native/icons/eye';
import Wind from 'lucide-react-native/icons/wind';
import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { useProfile } from '@/auth/profileHooks';
import { useChild } from '@/features/shared/children';
import { QueryBoundary } from '@/features/shared/QueryBoundary';
import { HelpCard } from '@/features/wellbeing/HelpCard';
import { translateMessage } from '@/i18n/translate';
import { IconButton } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Icon } from '@/ui/Icon';
import { CompassIllustration } from '@/ui/illustrations/CompassIllustration';
import { Screen } from '@/ui/Screen';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { useIsKeyboardVisible } from '@/ui/useIsKeyboardVisible';

import { ActivitySheet } from './activities/ActivityMenu';
import { Composer } from './Composer';
import { TranscriptSkeleton } from './MessageBubble';
import { MessageList } from './MessageList';
import { FirstUseNotice, NoticePoints } from './PrivacyNotice';
import { useCompassHistory } from './queries';
import { useConversation } from './useConversation';
import { useSendRestriction } from './useSendRestriction';

const MIN_HEIGHT_FOR_FULL_HEADER = 700;

export function CompassScreen() {
  const isEnabled = useChild(useProfile().id)?.isCompassEnabled;
  const historyQuery = useCompassHistory();
  const conversation = useConversation(historyQuery.data?.pages);
  const restriction = useSendRestriction(isEnabled);
  const { height, fontScale } = useWindowDimensions();
  // The full header would leave the transcript only a few lines.
  const isCompact = useIsKeyboardVisible() || height / fontScale < MIN_HEIGHT_FOR_FULL_HEADER;
  const [openSheet, setOpenSheet] = useState<'notice' | 'activities' | null>(null);
  const hasAgreed = historyQuery.data?.pages[0]?.hasAgreed;
  // An urgent message is answered even if Compass was switched off while it was on its way.
  const isTranscriptVisible = hasAgreed && (isEnabled || conversation.hasExchanges);
  const isFirstUse = isEnabled && hasAgreed === false;
  const noticeLabel = translateMessage('compass.noticeLink');
  const openNotice = () => setOpenSheet('notice');
  const closeSheet = () => setOpenSheet(null);

  return (
    <Screen
      isScrollable={false}
      title={translateMessage('tabs.compass')}
      subtitle={translateMessage('compass.subtitle')}
      headerLeading={!isCompact && <CompassIllustration size={48} />}
      headerAction={isCompact && <IconButton icon={Eye} label={noticeLabel} onPress={openNotice} />}
      footer={
        (isTranscriptVisible || (isEnabled && hasAgreed !== false)) && (
          <Composer
            restriction={restriction}
            isReady={hasAgreed === true}
            leading={
              <IconButton
                icon={Wind}
                label={translateMessage('activities.title')}
                onPress={() => setOpenSheet('activities')}
              />
            }
            onSend={conversation.sendMessage}
          />
        )
      }
    >
      <View className={isCompact ? 'px-5 pb-2' : 'px-5'}>
        <HelpCard isCompact={isCompact || isFirstUse} />
        {!isCompact && !isFirstUse && (
          <Touchable className="flex-row items-center justify-center gap-1.5" onPress={openNotice}>
            <Icon icon={Eye} size={16} color="textSecondary" />
            <Text variant="secondary" maxFontSizeMultiplier={1.4}>
              {noticeLabel}
            </Text>
          </Touchable>
        )}
      </View>
      {isTranscriptVisible ? (
        <MessageList query={historyQuery} canSend={restriction === null} {...conversation} />
      ) : (
        <ScrollView contentContainerClassName="gap-3 px-5 pb-3">
          {isEnabled ? (
            <QueryBoundary query={historyQuery} fallback={<TranscriptSkeleton />}>
              {() => <FirstUseNotice />}
            </QueryBoundary>
          ) : (
            <EmptyState
              tint="surface"
              illustration={<CompassIllustration size={88} />}
              title={translateMessage('compass.disabledTitle')}
              message={translateMessage('compass.disabledMessage')}
            />
          )}
        </ScrollView>
      )}
      {openSheet === 'activities' && <ActivitySheet onClose={closeSheet} />}
      {openSheet === 'notice' && (
        <Sheet title={noticeLabel} onClose={closeSheet}>
          <NoticePoints />
        </Sheet>
      )}
    </Screen>
  );
}

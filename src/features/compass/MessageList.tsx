import { useEffect, useRef, useState } from 'react';
import { FlatList, Keyboard, View } from 'react-native';

import { useFamily, useToday } from '@/auth/session';
import { convertToLocalDate, formatRelativeDate } from '@/i18n/dates';
import { translateMessage } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';

import { ActivityButton } from './activities/ActivityMenu';
import { MessageBubble, TypingIndicator } from './MessageBubble';
import type { useCompassHistory } from './queries';
import { ConversationStart, QuickReplies } from './QuickReplies';
import { ReportSheet } from './ReportSheet';
import type { useConversation } from './useConversation';

const LAYOUT_DELAY_MILLISECONDS = 300;
/** In viewport heights. FlatList's default of 21 keeps most of a long history mounted. */
const WINDOW_SIZE = 7;

interface MessageListProps extends ReturnType<typeof useConversation> {
  query: ReturnType<typeof useCompassHistory>;
  canSend: boolean;
}

export function MessageList({ query, canSend, ...conversation }: MessageListProps) {
  const { messages, quickReplies, isTyping, sendMessage, retryMessage } = conversation;
  const { timeZone } = useFamily();
  const today = useToday();
  const listRef = useRef<FlatList>(null);
  const [reportedReplyId, setReportedReplyId] = useState<string | null>(null);
  const newestFirst = [...messages].reverse();
  const latestMessage = newestFirst[0];
  const isLatestUrgent = latestMessage?.riskLevel === 'urgent';

  // A reply taller than the list must be read from its first line.
  useEffect(() => {
    if (isLatestUrgent) Keyboard.dismiss();
    const timer = setTimeout(
      () => listRef.current?.scrollToIndex({ index: 0, viewPosition: 1 }),
      LAYOUT_DELAY_MILLISECONDS,
    );
    return () => clearTimeout(timer);
  }, [latestMessage?.id, isLatestUrgent]);

  if (!latestMessage) return <ConversationStart canSend={canSend} onSend={sendMessage} />;
  return (
    <>
      <FlatList
        inverted
        ref={listRef}
        windowSize={WINDOW_SIZE}
        data={newestFirst}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow justify-end px-5"
        onScrollToIndexFailed={() => listRef.current?.scrollToOffset({ offset: 0 })}
        onEndReached={() => query.hasNextPage && !query.isFetching && void query.fetchNextPage()}
        renderItem={({ item, index }) => {
          const date = convertToLocalDate(item.createdAt, timeZone);
          const previous = newestFirst[index + 1];
          const previousDate = previous ? convertToLocalDate(previous.createdAt, timeZone) : today;
          return (
            <View className="gap-2 pb-3">
              {date !== previousDate && (
                <Text variant="caption" tone="secondary" className="text-center">
                  {formatRelativeDate(date, today)}
                </Text>
              )}
              <MessageBubble
                message={item}
                isDelayed={Boolean(item.isUnanswered) && !isTyping}
                onRetry={retryMessage}
                onReport={setReportedReplyId}
              />
            </View>
          );
        }}
        ListHeaderComponent={
          <View className="flex-row flex-wrap gap-2 pb-1">
            {isTyping && <TypingIndicator />}
            {latestMessage.activity && <ActivityButton activity={latestMessage.activity} />}
            <QuickReplies texts={quickReplies} canSend={canSend} onSend={sendMessage} />
          </View>
        }
        ListFooterComponent={
          query.isFetchNextPageError ? (
            <Button
              variant="link"
              size="medium"
              label={translateMessage('compass.loadEarlier')}
              onPress={() => void query.fetchNextPage()}
            />
          ) : null
        }
      />
      {reportedReplyId && (
        <ReportSheet replyId={reportedReplyId} onClose={() => setReportedReplyId(null)} />
      )}
    </>
  );
}

import { createContext, type ReactNode, useEffect, useRef, useState } from 'react';
import { type HostInstance, ScrollView, useWindowDimensions, View } from 'react-native';

/** Room for the label above a field, and for two lines of hint or error below it. */
const LABEL_HEIGHT = 36;
const MESSAGE_HEIGHT = 56;

/** A field reports its focus and blur, so that only the nearest FormScrollView scrolls for it. */
export const FieldFocusContext = createContext<((input: HostInstance | null) => void) | null>(null);

interface FormScrollViewProps {
  /** Draws a line along the bottom edge while the content overflows. */
  hasDivider?: boolean;
  children: ReactNode;
}

/**
 * The padded, scrolling content of a screen or sheet. It scrolls the focused field and its error
 * above the keyboard and the pinned footer, which iOS does not do for a multiline field.
 */
export function FormScrollView({ hasDivider, children }: FormScrollViewProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffset = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [focusedInput, setFocusedInput] = useState<HostInstance | null>(null);
  const { fontScale } = useWindowDimensions();

  // The keyboard changes viewportHeight, and an error changes contentHeight.
  useEffect(() => {
    if (!focusedInput || !contentRef.current || viewportHeight === 0) return;
    focusedInput.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const y = Math.min(
        top - LABEL_HEIGHT * fontScale,
        top + height + MESSAGE_HEIGHT * fontScale - viewportHeight,
      );
      if (y > scrollOffset.current) scrollViewRef.current?.scrollTo({ y });
    });
  }, [focusedInput, viewportHeight, contentHeight, fontScale]);

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow"
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => (scrollOffset.current = nativeEvent.contentOffset.y)}
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
      >
        <View ref={contentRef} collapsable={false} className="grow gap-3 px-5 pb-5">
          <FieldFocusContext value={setFocusedInput}>{children}</FieldFocusContext>
        </View>
      </ScrollView>
      {hasDivider && (
        <View
          className={`h-px ${contentHeight > viewportHeight + 1 ? 'bg-border' : 'bg-transparent'}`}
        />
      )}
    </>
  );
}

import { createContext, type ReactNode, useCallback, useEffect, useRef } from 'react';
import { Keyboard, ScrollView, TextInput, View } from 'react-native';

/** Leaves room for the hint or error below a field, and for its label above. */
const FIELD_MARGIN = 36;

/** A field calls it on focus, so that only the nearest FormScrollView scrolls for that field. */
export const FieldFocusContext = createContext<((input: unknown) => void) | null>(null);

/**
 * The padded, scrolling content of a screen or sheet. It scrolls the focused field above the
 * keyboard and the pinned footer, which iOS does not do for a multiline field.
 */
export function FormScrollView({ children }: { children: ReactNode }) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewport = useRef({ offset: 0, height: 0 });
  const lastFocusedInput = useRef<unknown>(null);
  const recordFocus = useCallback((input: unknown) => void (lastFocusedInput.current = input), []);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const input = TextInput.State.currentlyFocusedInput();
      if (!input || input !== lastFocusedInput.current || !contentRef.current) return;
      input.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const y = Math.min(
          top - FIELD_MARGIN,
          top + height + FIELD_MARGIN - viewport.current.height,
        );
        if (y > viewport.current.offset) scrollViewRef.current?.scrollTo({ y });
      });
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => (viewport.current.offset = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => (viewport.current.height = nativeEvent.layout.height)}
    >
      <View ref={contentRef} collapsable={false} className="grow gap-3 px-5 pb-5">
        <FieldFocusContext value={recordFocus}>{children}</FieldFocusContext>
      </View>
    </ScrollView>
  );
}

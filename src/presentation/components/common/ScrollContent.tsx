import {
  createContext,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useRef,
} from 'react';
import {
  type HostInstance,
  Keyboard,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
} from 'react-native';

import { useRefreshControl } from '../../hooks/useRefreshControl';
import { sizes, spacing } from '../../theme';
import { useContentBottomPadding } from './Screen';

// Leaves room for the label above an input and the message below it.
const SCROLL_MARGIN = spacing.xxl;

type ScrollIntoView = (
  element: Pick<HostInstance, 'measureLayout'> | null,
) => void;

const ScrollIntoViewContext = createContext<ScrollIntoView>(() => {});

/** Returns a function that scrolls the enclosing ScrollContent until an element is visible. */
export function useScrollIntoView(): ScrollIntoView {
  return useContext(ScrollIntoViewContext);
}

interface ScrollContentProps {
  onRefresh?(): Promise<unknown>;
  onScroll?(offset: number): void;
  /** Removes the screen margin and the gap between children. */
  isFullWidth?: boolean;
  children: ReactNode;
}

/** The scrolling body of a Screen. It keeps the focused input above the keyboard. */
export function ScrollContent({
  onRefresh,
  onScroll,
  isFullWidth,
  children,
}: ScrollContentProps) {
  const paddingBottom = useContentBottomPadding();
  const refreshControl = useRefreshControl(onRefresh);
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewport = useRef({ offset: 0, height: 0 });

  const scrollIntoView = useCallback<ScrollIntoView>(element => {
    if (!contentRef.current) {
      return;
    }
    // The callback does not run for an element on another screen or in a sheet.
    element?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const minOffset = top + height + SCROLL_MARGIN - viewport.current.height;
      const maxOffset = Math.max(0, top - SCROLL_MARGIN);
      scrollViewRef.current?.scrollTo({
        y: Math.min(Math.max(viewport.current.offset, minOffset), maxOffset),
      });
    });
  }, []);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollIntoView(TextInput.State.currentlyFocusedInput()),
    );
    return () => subscription.remove();
  }, [scrollIntoView]);

  return (
    <ScrollView
      ref={scrollViewRef}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={event => {
        viewport.current.offset = event.nativeEvent.contentOffset.y;
        onScroll?.(viewport.current.offset);
      }}
      onLayout={event => {
        viewport.current.height = event.nativeEvent.layout.height;
        // On Android, the viewport shrinks only after keyboardDidShow.
        if (Keyboard.isVisible()) {
          scrollIntoView(TextInput.State.currentlyFocusedInput());
        }
      }}
      contentContainerStyle={styles.content}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[
          styles.content,
          !isFullWidth && styles.padded,
          { paddingBottom },
        ]}
      >
        <ScrollIntoViewContext value={scrollIntoView}>
          {children}
        </ScrollIntoViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  padded: {
    gap: spacing.lg,
    paddingHorizontal: sizes.screenMargin,
    paddingTop: spacing.sm,
  },
});

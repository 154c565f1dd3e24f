import { useRef, type ComponentProps } from 'react';
import {
  Platform,
  ScrollView,
  TextInput,
  type HostInstance,
  type LayoutChangeEvent,
} from 'react-native';

/** Leaves room for a field's label above its input, and for its hint or error below. */
const INPUT_MARGIN = 32;

/**
 * A scroll view that keeps the focused input visible when the keyboard shortens it. Android's does
 * so by itself; on iOS the input would end up under the keyboard or the footer.
 */
export function FormScrollView(props: ComponentProps<typeof ScrollView>) {
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);

  function scrollToFocusedInput(event: LayoutChangeEvent) {
    const scrollView = scrollViewRef.current;
    const hostView = scrollView?.getNativeScrollRef();
    if (!scrollView || !hostView) return;
    const viewportHeight = event.nativeEvent.layout.height;
    // The typings omit the null that is returned while no input has the focus.
    const input = TextInput.State.currentlyFocusedInput() as HostInstance | null;
    input?.measureLayout(hostView, (_left, top, _width, height) => {
      const y = Math.min(top - INPUT_MARGIN, top + height + INPUT_MARGIN - viewportHeight);
      if (y > scrollOffsetRef.current) scrollView.scrollTo({ y });
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={event => {
        scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
      }}
      onLayout={Platform.OS === 'ios' ? scrollToFocusedInput : undefined}
      {...props}
    />
  );
}

import { createContext, useImperativeHandle, useRef, type Ref } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';

/** A field reports its container when it gains the focus, and null when it loses it. */
export const FieldFocusContext = createContext<((field: View | null) => void) | undefined>(undefined);

interface FormScrollViewProps extends Omit<ScrollViewProps, 'onContentSizeChange' | 'onLayout'> {
  ref?: Ref<ScrollView | null>;
}

/** Keeps the focused TextField, with its label and its error, in view when the keyboard shrinks the area. */
export function FormScrollView({ ref, children, ...props }: FormScrollViewProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const focusedFieldRef = useRef<View>(null);
  const contentTopRef = useRef<View>(null);
  const heightRef = useRef(0);
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scrollViewRef.current, []);

  const setFocusedField = (field: View | null) => {
    focusedFieldRef.current = field;
  };
  const revealFocusedField = (hasShrunk: boolean) => {
    const field = focusedFieldRef.current?.getBoundingClientRect();
    const viewport = scrollViewRef.current?.getNativeScrollRef()?.getBoundingClientRect();
    // The offset of the last scroll event can be older than these rectangles.
    const contentTop = contentTopRef.current?.getBoundingClientRect().top;
    if (!field || !viewport || contentTop === undefined) return;
    const isScrolledAway = field.bottom < viewport.top || (field.top > viewport.bottom && !hasShrunk);
    // The top of a field that is higher than the viewport stays visible.
    const distance = Math.min(Math.max(0, field.bottom - viewport.bottom), field.top - viewport.top);
    if (distance !== 0 && !isScrolledAway)
      scrollViewRef.current?.scrollTo({ y: viewport.top - contentTop + distance, animated: false });
  };
  const scheduleReveal = (hasShrunk: boolean) => {
    // A layout event precedes the native resize, and `scrollTo` is clamped to the native size.
    if (focusedFieldRef.current) requestAnimationFrame(() => revealFocusedField(hasShrunk));
  };

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent: { layout } }) => {
        scheduleReveal(layout.height < heightRef.current);
        heightRef.current = layout.height;
      }}
      onContentSizeChange={() => scheduleReveal(false)}
      {...props}
    >
      <View ref={contentTopRef} collapsable={false} style={styles.contentTop} />
      <FieldFocusContext value={setFocusedField}>{children}</FieldFocusContext>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ contentTop: { position: 'absolute', top: 0 } });

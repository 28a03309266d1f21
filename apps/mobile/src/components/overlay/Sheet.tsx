import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { css, useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '../../hooks/useBackButton';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useIsScreenFocused } from '../../hooks/useScreenVisibility';
import { radius, spacing, useStyles, type Theme } from '../../theme';
import { Button, ButtonRow } from '../Button';
import { DeferredContent } from '../DeferredContent';
import { FormScrollView } from '../form/FormScrollView';
import { IconButton } from '../IconButton';
import { Notice } from '../Notice';
import { Text } from '../Text';
import { Portal } from './Portal';

/** In a lower window, as above the keyboard, a sheet uses the whole height and less spacing. */
const REGULAR_MIN_WINDOW_HEIGHT = 480;
const SLIDE_ANIMATION = {
  animationName: css.keyframes({
    from: { transform: [{ translateY: spacing.xxl }] },
    to: { transform: [{ translateY: 0 }] },
  }),
  animationDuration: 140,
  animationTimingFunction: 'ease-out',
} satisfies CSSAnimationProperties;

const MAX_TITLE_LINE_COUNT = 8;

interface SheetProps {
  /** The uppercase line above the title. */
  label?: string;
  title: string;
  /** Called for the close button, the backdrop and Android's back button. Omit it to disable all three. */
  onClose?: () => void;
  /** Asks before closing, so that typed text is not lost. */
  isDirty?: boolean;
  /** `fill` gives the sheet its maximum height and leaves scrolling to a list inside it; `fullscreen` is for images. */
  layout?: 'scroll' | 'fill' | 'fullscreen';
  /** Stays visible above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** A long title gets a smaller font, because a confirmation must show the whole tag path or name. */
function getTitleVariant({ length }: string) {
  return length <= 40 ? 'sheetTitle' : length <= 100 ? 'bodyStrong' : 'captionStrong';
}

function SheetContent({ label, title, onClose, isDirty, layout = 'scroll', footer, children }: SheetProps) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isCompact = useWindowDimensions().height < REGULAR_MIN_WINDOW_HEIGHT || isKeyboardVisible;
  const isMotionReduced = useReducedMotion();
  const margin = isCompact ? spacing.xs : spacing.md;
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const requestClose = () => (isDirty ? setIsConfirmingDiscard(true) : onClose?.());
  useBackButton(requestClose);

  return (
    <View
      style={[
        styles.backdrop,
        {
          paddingTop: insets.top + margin,
          paddingBottom: Math.max(isKeyboardVisible ? 0 : insets.bottom, margin),
          paddingLeft: insets.left + spacing.md,
          paddingRight: insets.right + spacing.md,
        },
      ]}
    >
      <Pressable accessible={false} tabIndex={-1} onPress={requestClose} style={StyleSheet.absoluteFill} />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={requestClose}
        style={[
          styles.sheet,
          layout !== 'scroll' && styles.fill,
          layout === 'fullscreen' && styles.fullscreen,
          isCompact && styles.compact,
          !isMotionReduced && SLIDE_ANIMATION,
        ]}
      >
        {!isCompact && <View style={styles.handle} />}
        <View style={styles.header}>
          <View style={styles.titles}>
            {label ? <Text variant="label">{label}</Text> : null}
            <Text
              role="heading"
              variant={getTitleVariant(title)}
              color="main"
              numberOfLines={MAX_TITLE_LINE_COUNT}
            >
              {title}
            </Text>
          </View>
          {onClose && <IconButton icon="close" color="muted" label="Close" onPress={requestClose} />}
        </View>
        {layout !== 'scroll' ? (
          <View style={[styles.fill, styles.body]}>
            <DeferredContent>{children}</DeferredContent>
          </View>
        ) : null}
        {layout === 'scroll' && children ? (
          <FormScrollView style={styles.scrollView} contentContainerStyle={styles.body}>
            {children}
          </FormScrollView>
        ) : null}
        {isConfirmingDiscard ? (
          <Notice tone="warning" title="Discard what you entered?">
            <ButtonRow>
              <Button isStretched variant="danger" label="Discard" onPress={() => onClose?.()} />
              <Button isStretched label="Keep editing" onPress={() => setIsConfirmingDiscard(false)} />
            </ButtonRow>
          </Notice>
        ) : (
          footer
        )}
      </Animated.View>
    </View>
  );
}

/** A floating bottom sheet. It is open while it is mounted and its screen is focused. */
export function Sheet(props: SheetProps) {
  if (!useIsScreenFocused()) return null;
  return (
    <Portal>
      <SheetContent {...props} />
    </Portal>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    backdrop: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'flex-end',
      backgroundColor: colors.backdrop,
      overflow: 'hidden',
    },
    sheet: {
      width: '100%',
      maxWidth: 560,
      maxHeight: '82%',
      gap: spacing.md,
      padding: spacing.lg,
      paddingTop: spacing.sm,
      borderRadius: radius.sheet,
      borderCurve: 'continuous',
      borderWidth: 1,
      borderColor: colors.hairline,
      backgroundColor: colors.sheet,
    },
    fill: { flex: 1 },
    fullscreen: { maxWidth: '100%', maxHeight: '100%' },
    compact: { maxHeight: '100%', gap: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.md },
    handle: {
      alignSelf: 'center',
      width: 38,
      height: 4,
      marginBottom: -spacing.sm,
      borderRadius: radius.pill,
      backgroundColor: colors.border,
    },
    header: { minHeight: 48, flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
    titles: { flex: 1, gap: 2 },
    scrollView: { flexGrow: 0 },
    body: { gap: spacing.md },
  });

import type { Href } from 'expo-router';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { CONTENT_MAX_WIDTH, spacing, useStyles, type Theme } from '../theme';
import { navigateBack } from './actions/navigation';
import { DeferredContent } from './DeferredContent';
import { FormScrollView } from './form/FormScrollView';
import { IconButton } from './IconButton';
import { SaveErrorBanner } from './SaveErrorBanner';
import { Text } from './Text';

const MAX_LARGE_TITLE_LENGTH = 30;

export interface ScreenProps {
  title: string;
  subtitle?: string;
  /** Shows a back button. This route is its target when there is no history, as after a deep link. */
  backHref?: Href;
  /** IconButtons at the trailing edge of the header. */
  actions?: ReactNode;
  /** Fixed below the header. */
  toolbar?: ReactNode;
  /** Fixed above the tab bar: the main action, the connection strip. Hidden while the keyboard is open. */
  footer?: ReactNode;
  /**
   * `scroll`: a padded scrolling column of limited width. `fill`: a padded area for a list or chart that
   * scrolls itself. `canvas`: the same without padding.
   */
  layout?: 'scroll' | 'fill' | 'canvas';
  /** Keeps the toolbar and footer at full width in the `scroll` layout. */
  hasWideBars?: boolean;
  /** Mounted after the bars, so that the screen appears without waiting for it. */
  children: ReactNode;
}

/** A scrolling column of limited width, for use inside a padded area. */
export function ScrollColumn({ children, ref }: { children: ReactNode; ref?: Ref<ScrollView> }) {
  const styles = useStyles(createStyles);
  return (
    <FormScrollView
      ref={ref}
      showsVerticalScrollIndicator={false}
      style={styles.flex}
      contentContainerStyle={[styles.column, styles.scrollContent]}
    >
      {children}
    </FormScrollView>
  );
}

export function Screen({
  title,
  subtitle,
  backHref,
  actions,
  toolbar,
  footer,
  layout = 'scroll',
  hasWideBars,
  children,
}: ScreenProps) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const barStyle = [styles.bar, layout === 'scroll' && !hasWideBars && styles.column];
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={styles.header}>
        {backHref && <IconButton icon="chevron-back" label="Back" onPress={() => navigateBack(backHref)} />}
        <View style={[styles.titles, !backHref && styles.rootTitles, !actions && styles.trailingTitles]}>
          <Text
            role="heading"
            variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'bodyStrong' : 'header'}
            maxFontSizeMultiplier={1.15}
            numberOfLines={subtitle ? 1 : 2}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions}
      </View>
      <View style={styles.padded}>
        <SaveErrorBanner />
        {toolbar ? <View style={[barStyle, styles.toolbar]}>{toolbar}</View> : null}
      </View>
      <View style={[styles.flex, layout !== 'canvas' && [styles.padded, styles.bar]]}>
        <DeferredContent>
          {layout === 'scroll' ? <ScrollColumn>{children}</ScrollColumn> : children}
        </DeferredContent>
      </View>
      {footer ? (
        <View style={[styles.padded, isKeyboardVisible && styles.hidden]}>
          <View style={[barStyle, styles.footer]}>{footer}</View>
        </View>
      ) : null}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.screen },
    flex: { flex: 1 },
    hidden: { display: 'none' },
    padded: { paddingHorizontal: spacing.lg },
    header: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
    titles: { flex: 1, minWidth: 0, paddingVertical: spacing.xs },
    trailingTitles: { paddingRight: spacing.md },
    rootTitles: { paddingLeft: spacing.md },
    column: { width: '100%', maxWidth: CONTENT_MAX_WIDTH, alignSelf: 'center' },
    scrollContent: { flexGrow: 1, gap: spacing.md, paddingBottom: spacing.lg },
    bar: { gap: spacing.sm },
    toolbar: { paddingBottom: spacing.sm },
    footer: { paddingVertical: spacing.sm },
  });

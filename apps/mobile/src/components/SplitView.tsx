import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SIDEBAR_WIDTH, spacing } from '../theme';

const MAX_SIDEBAR_FRACTION = 0.4;

interface SplitViewProps {
  sidebar: ReactNode;
  /** The buttons that act on the list, fixed below it. */
  sidebarFooter?: ReactNode;
  /** Shows the sidebar alone at full width. It keeps its state when this changes, as on rotation. */
  isCollapsed?: boolean;
  children: ReactNode;
}

/** Grows with the font scale, so that the sidebar holds as many characters, up to `MAX_SIDEBAR_FRACTION` of the window. */
export function useSidebarWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return Math.max(SIDEBAR_WIDTH, Math.min(SIDEBAR_WIDTH * fontScale, width * MAX_SIDEBAR_FRACTION));
}

/** The tablet layout: a list in a fixed-width sidebar, and its detail beside it. Use it in a `fill` Screen. */
export function SplitView({ sidebar, sidebarFooter, isCollapsed, children }: SplitViewProps) {
  const width = useSidebarWidth();
  return (
    <View style={styles.container}>
      <View style={isCollapsed ? styles.detail : [styles.sidebar, { width }]}>
        {sidebar}
        {sidebarFooter ? <View style={styles.footer}>{sidebarFooter}</View> : null}
      </View>
      {!isCollapsed && <View style={styles.detail}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, flexDirection: 'row', gap: spacing.lg },
  sidebar: { gap: spacing.sm },
  footer: { gap: spacing.sm, paddingBottom: spacing.sm },
  detail: { flex: 1, minWidth: 0, gap: spacing.sm },
});

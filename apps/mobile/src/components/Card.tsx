import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, spacing, useStyles, type Theme } from '../theme';
import { Text } from './Text';

interface CardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A padded surface. */
export function Card({ children, style }: CardProps) {
  const styles = useStyles(createStyles);
  return <View style={[styles.surface, styles.padded, style]}>{children}</View>;
}

function Divider() {
  return <View style={useStyles(createStyles).divider} />;
}

/** A surface whose children are rows separated by hairlines. */
export function RowGroup({ children, style }: CardProps) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.surface, style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

interface RowGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualized list, drawn so that consecutive rows look like a RowGroup. */
export function RowGroupItem({ isFirst, isLast, children }: RowGroupItemProps) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.item, isFirst && styles.firstItem, isLast && styles.lastItem]}>{children}</View>
  );
}

interface SectionProps {
  title: string;
  accessory?: ReactNode;
  footnote?: string;
  children?: ReactNode;
}

/** An uppercase heading above its content. */
export function Section({ title, accessory, footnote, children }: SectionProps) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.section}>
      <View style={styles.sectionHeader}>
        <Text role="heading" variant="label" style={styles.sectionTitle}>
          {title}
        </Text>
        {accessory}
      </View>
      {children}
      {footnote ? <Text variant="caption">{footnote}</Text> : null}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    surface: {
      borderRadius: radius.md,
      borderWidth: 1,
      borderColor: colors.hairline,
      backgroundColor: colors.card,
      overflow: 'hidden',
    },
    padded: { padding: spacing.md, gap: spacing.sm },
    divider: { height: 1, backgroundColor: colors.hairline },
    item: {
      borderWidth: 1,
      borderTopWidth: 0,
      borderColor: colors.hairline,
      backgroundColor: colors.card,
      overflow: 'hidden',
    },
    firstItem: { borderTopWidth: 1, borderTopLeftRadius: radius.md, borderTopRightRadius: radius.md },
    lastItem: { borderBottomLeftRadius: radius.md, borderBottomRightRadius: radius.md },
    section: { gap: spacing.sm, paddingTop: spacing.xs },
    sectionHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    sectionTitle: { flex: 1 },
  });

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createSelectedRowStyle, radius, spacing, useStyles, type Theme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text, type TextColor } from './Text';
import { Touchable } from './Touchable';

interface RowProps {
  title: string;
  subtitle?: string;
  /** Short text at the trailing edge. */
  value?: string;
  icon?: IconName;
  color?: TextColor;
  leading?: ReactNode;
  /** Non-interactive content at the trailing edge. It moves below the text if it needs over half the width. */
  trailing?: ReactNode;
  /** A control beside the pressable area, so that interactive elements are not nested. */
  action?: ReactNode;
  hasChevron?: boolean;
  isSelected?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  onPress?: () => void;
  onLongPress?: () => void;
}

export function Row(props: RowProps) {
  const { title, subtitle, value, icon, color, leading, trailing, action, hasChevron, onPress } = props;
  const styles = useStyles(createStyles);
  const contentStyle = [styles.content, Boolean(trailing) && !hasChevron && styles.wrapping];
  const content = (
    <>
      {leading}
      {icon && (
        <View style={styles.iconFrame}>
          <Icon name={icon} size={18} color={color} />
        </View>
      )}
      <View style={styles.text}>
        <Text color={color}>{title}</Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </View>
      {value ? (
        <Text variant={onPress ? 'caption' : 'bodyStrong'} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color="muted" />}
    </>
  );
  return (
    <View style={[styles.container, props.isSelected && styles.selected]}>
      {onPress ? (
        <Touchable
          aria-label={props.accessibilityLabel}
          disabled={props.disabled}
          onPress={() => onPress()}
          onLongPress={props.onLongPress}
          style={contentStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: { flexDirection: 'row', alignItems: 'center' },
    selected: createSelectedRowStyle(colors),
    content: {
      flex: 1,
      minHeight: 50,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
    },
    wrapping: { flexWrap: 'wrap', alignContent: 'center', rowGap: 0 },
    iconFrame: {
      width: 32,
      height: 32,
      borderRadius: radius.sm,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.input,
    },
    text: { flexGrow: 1, flexShrink: 1, flexBasis: '45%', minWidth: 0 },
    value: { maxWidth: '58%', textAlign: 'right' },
    action: { paddingRight: spacing.xs },
  });

import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { radius, spacing, useStyles, useTheme, type Theme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.container}>
      <View style={styles.iconFrame}>
        <Icon name={icon} size={28} color="secondary" />
      </View>
      <Text role="heading" variant="sheetTitle" style={styles.centeredText}>
        {title}
      </Text>
      {message ? (
        <Text color="muted" style={styles.centeredText}>
          {message}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

export function LoadingState({ label }: { label: string }) {
  const { colors } = useTheme();
  return (
    <View style={useStyles(createStyles).container}>
      <ActivityIndicator aria-label={label} color={colors.accent} />
      <Text variant="caption">{label}</Text>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: {
      flexGrow: 1,
      width: '100%',
      maxWidth: 420,
      alignSelf: 'center',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingVertical: spacing.xxl,
    },
    iconFrame: {
      width: 64,
      height: 64,
      marginBottom: spacing.sm,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.lg,
      borderWidth: 1,
      borderColor: colors.hairline,
      backgroundColor: colors.card,
    },
    centeredText: { textAlign: 'center' },
    actions: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.lg },
  });

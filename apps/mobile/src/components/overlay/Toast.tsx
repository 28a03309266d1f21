import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { radius, spacing, TOUCH_TARGET, useStyles, type Theme } from '../../theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const DURATION_MS = 3000;
const DURATION_WITH_ACTION_MS = 7000;

interface ToastAction {
  label: string;
  onPress: () => void;
}

const toastStore = createStore<{ toast?: { message: string; action?: ToastAction } }>(() => ({}));

/** Confirms a completed action. Use a Notice or `showMessage` for anything that the user must not miss. */
export function showToast(message: string, action?: ToastAction): void {
  toastStore.setState({ toast: { message, action } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  toastStore.setState({ toast: undefined });
}

export function ToastHost() {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const toast = useStore(toastStore, (state) => state.toast);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  if (!toast) return null;
  const { message, action } = toast;
  return (
    <View style={[styles.container, { top: insets.top + 60 }]}>
      <View role="status" style={[styles.toast, !action && styles.transparentToTouch]}>
        <Text variant="captionStrong" color="onAccent" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          >
            <Text variant="bodyStrong" color="onAccent" style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: {
      position: 'absolute',
      left: spacing.lg,
      right: spacing.lg,
      alignItems: 'center',
      pointerEvents: 'box-none',
    },
    toast: {
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: radius.lg,
      backgroundColor: colors.accent,
      boxShadow: '0 4px 16px rgba(0, 0, 0, 0.35)',
    },
    transparentToTouch: { pointerEvents: 'none' },
    message: { flexShrink: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
    action: {
      minHeight: TOUCH_TARGET,
      justifyContent: 'center',
      paddingRight: spacing.lg,
      paddingLeft: spacing.sm,
    },
    actionLabel: { textDecorationLine: 'underline' },
  });

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, useTheme, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  title: string;
  message?: string;
  /** Buttons below the text. */
  children?: ReactNode;
}

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  error: 'alert-circle-outline',
};

export function Notice({ tone = 'neutral', icon, title, message, children }: NoticeProps) {
  const { fill, border } = useTheme().tones[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.container, { backgroundColor: fill, borderColor: border }]}
    >
      <View style={styles.header}>
        <Icon name={icon ?? DEFAULT_ICONS[tone]} color={tone} />
        <View style={styles.text}>
          <Text variant="captionStrong" color={tone}>
            {title}
          </Text>
          {message ? (
            <Text variant="caption" color="secondary">
              {message}
            </Text>
          ) : null}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md, padding: spacing.md, borderRadius: radius.md, borderWidth: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});

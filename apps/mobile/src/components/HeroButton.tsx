import { StyleSheet, View } from 'react-native';

import { radius, spacing, useStyles, type Theme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface HeroButtonProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  isPrimary?: boolean;
  onPress: () => void;
}

/** A large choice button, for the main action of an overview or an empty state. */
export function HeroButton({ icon, title, subtitle, isPrimary, onPress }: HeroButtonProps) {
  const styles = useStyles(createStyles);
  const color = isPrimary ? 'onAccent' : 'main';
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={subtitle}
      onPress={() => onPress()}
      style={[styles.button, isPrimary && styles.primary]}
    >
      <Icon name={icon} size={24} color={color} />
      <View style={styles.text}>
        <Text variant="headline" color={color}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color={isPrimary ? 'onAccent' : 'muted'}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <Icon name="arrow-forward" color={color} />
    </Touchable>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    button: {
      minHeight: 72,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderRadius: radius.sheet,
      borderWidth: 1,
      borderColor: colors.hairline,
      backgroundColor: colors.card,
    },
    primary: { backgroundColor: colors.accent, borderColor: colors.accent },
    text: { flex: 1, gap: 2 },
  });

import { StyleSheet, View } from 'react-native';

import { radius, spacing, TOUCH_TARGET, useStyles, type Theme } from '../../theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({ label, options, value, onChange }: SegmentedControlProps<Value>) {
  const styles = useStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={styles.container}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant="captionStrong"
                color={isSelected ? 'onAccent' : 'muted'}
                maxFontSizeMultiplier={1.1}
                numberOfLines={1}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      paddingHorizontal: spacing.xs,
      borderRadius: radius.md,
      borderWidth: 1,
      borderColor: colors.hairline,
      backgroundColor: colors.sheet,
    },
    target: { flexGrow: 1, minWidth: TOUCH_TARGET, height: TOUCH_TARGET, paddingVertical: spacing.xs },
    segment: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: 2,
      borderRadius: radius.sm,
    },
    selectedSegment: { backgroundColor: colors.accent },
  });

import { StyleSheet, View } from 'react-native';

import { Section } from '../../../../components/Card';
import { Icon } from '../../../../components/Icon';
import { Touchable } from '../../../../components/Touchable';
import { ensureContrast, SCHEMA_COLOURS } from '../../../../domain/schema/colours';
import { MIN_LINE_CONTRAST } from '../../../../domain/schema/drawing/shapes';
import { radius, spacing, TOUCH_TARGET, useTheme } from '../../../../theme';

interface ColourPickerProps {
  /** Undefined if the selected items differ. */
  value: string | undefined;
  onChange: (colour: string) => void;
}

export function ColourPicker({ value, onChange }: ColourPickerProps) {
  const { screen } = useTheme().colors;
  return (
    <Section title="Colour">
      <View role="radiogroup" aria-label="Colour" style={styles.grid}>
        {Object.entries(SCHEMA_COLOURS).map(([name, colour]) => {
          const isSelected = colour === value?.toUpperCase();
          return (
            <Touchable
              key={name}
              role="radio"
              aria-label={name}
              aria-checked={isSelected}
              onPress={() => onChange(colour)}
              style={[styles.swatch, { backgroundColor: ensureContrast(colour, screen, MIN_LINE_CONTRAST) }]}
            >
              {isSelected && <Icon name="checkmark" color="onAccent" />}
            </Touchable>
          );
        })}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  swatch: {
    flexGrow: 1,
    flexBasis: '20%',
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
});

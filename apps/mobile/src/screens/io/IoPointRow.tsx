import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { IoStatusIcon } from '../../components/io/IoStatusIcon';
import { getNameStyle, ReadingView } from '../../components/live/ReadingView';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { joinDetails } from '../../domain/common/format';
import { getLivePath } from '../../domain/io/livePath';
import { IO_STATUS_LABELS, type IoPoint } from '../../domain/io/types';
import { useTagReading } from '../../hooks/useTagReading';
import { createSelectedRowStyle, spacing, useStyles, type Theme } from '../../theme';

interface IoPointRowProps {
  point: IoPoint;
  isDuplicate: boolean;
  /** Makes the row a checkbox. */
  isSelecting: boolean;
  isSelected: boolean;
  onPress: (pointId: string) => void;
  onLongPress: (pointId: string) => void;
}

export const IoPointRow = memo(function IoPointRow({
  point,
  isDuplicate,
  isSelecting,
  isSelected,
  onPress,
  onLongPress,
}: IoPointRowProps) {
  const styles = useStyles(createStyles);
  const reading = useTagReading(getLivePath(point));
  const wiring = joinDetails(point.terminal, point.cable, point.address);
  return (
    <Touchable
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelecting ? isSelected : undefined}
      onPress={() => onPress(point.id)}
      onLongPress={() => onLongPress(point.id)}
      style={[styles.row, isSelected && styles.selected]}
    >
      <View style={styles.text}>
        <View style={styles.header}>
          <Text variant="bodyStrong" style={getNameStyle(point.tag)}>
            {point.tag}
          </Text>
          {'value' in reading && <ReadingView reading={reading} />}
        </View>
        {point.description ? (
          <Text variant="caption" color="secondary" numberOfLines={2}>
            {point.description}
          </Text>
        ) : null}
        {wiring ? <Text variant="caption">{wiring}</Text> : null}
        {reading.status === 'unreadable' && (
          <Text variant="captionStrong" color="error">
            {reading.isMissing ? 'Not in controller' : reading.reason}
          </Text>
        )}
        {isDuplicate && (
          <Text variant="captionStrong" color="warning">
            Address used twice
          </Text>
        )}
      </View>
      <View role="img" aria-label={`${point.kind}, ${IO_STATUS_LABELS[point.status]}`} style={styles.status}>
        <IoStatusIcon status={point.status} />
        <Text variant="label">{point.kind}</Text>
      </View>
      {isSelecting && <Icon name={isSelected ? 'checkbox' : 'square-outline'} size={22} />}
    </Touchable>
  );
});

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: {
      minHeight: 56,
      // The tag is the first child, so that a screen reader announces it before the status.
      flexDirection: 'row-reverse',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
    },
    selected: createSelectedRowStyle(colors),
    status: { alignItems: 'center' },
    header: {
      minHeight: 22,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignContent: 'center',
      alignItems: 'center',
      columnGap: spacing.sm,
    },
    text: { flex: 1, minWidth: 0 },
  });

import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { erasesStatus, type MergeConflict, type MergeSide } from '../../../domain/backup/planMerge';
import { formatDateTime, joinDetails } from '../../../domain/common/format';
import { IO_STATUS_LABELS } from '../../../domain/io/types';
import { radius, spacing, TOUCH_TARGET, useStyles, type Theme } from '../../../theme';

const SIDES = [
  { side: 'local', otherSide: 'incoming', label: 'This device' },
  { side: 'incoming', otherSide: 'local', label: 'Backup' },
] as const;

interface MergeConflictRowProps {
  conflict: MergeConflict;
  chosenSide: MergeSide;
  onChoose: (side: MergeSide) => void;
}

export function MergeConflictRow({ conflict, chosenSide, onChoose }: MergeConflictRowProps) {
  const styles = useStyles(createStyles);
  const { tag, terminal, description } = conflict.local.point;
  const details = joinDetails(terminal, description);
  return (
    <View role="radiogroup" aria-label={tag} style={styles.row}>
      <View>
        <Text variant="bodyStrong">{tag}</Text>
        {details ? <Text variant="caption">{details}</Text> : null}
      </View>
      {SIDES.map(({ side, otherSide, label }) => {
        const { point, changedAt } = conflict[side];
        const isChosen = side === chosenSide;
        return (
          <Touchable
            key={side}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChoose(side)}
            style={[styles.option, isChosen && styles.chosenOption]}
          >
            <Icon name={isChosen ? 'radio-button-on' : 'radio-button-off'} />
            <View style={styles.optionText}>
              <Text variant="captionStrong">{`${label}: ${IO_STATUS_LABELS[point.status]}`}</Text>
              <Text variant="caption">
                {joinDetails(
                  formatDateTime(changedAt),
                  point.check?.checker,
                  point.check?.source,
                  point.photoFile && 'photo',
                )}
              </Text>
              {point.note ? (
                <Text variant="caption" color="secondary">
                  {point.note}
                </Text>
              ) : null}
              {isChosen && erasesStatus(conflict[side], conflict[otherSide]) && (
                <Text variant="captionStrong" color="warning">
                  {`Drops the status ${IO_STATUS_LABELS[conflict[otherSide].point.status]}`}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: { gap: spacing.sm, padding: spacing.md },
    option: {
      minHeight: TOUCH_TARGET,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      padding: spacing.sm,
      borderRadius: radius.sm,
      borderWidth: 1,
      borderColor: colors.hairline,
    },
    chosenOption: { borderColor: colors.accent, backgroundColor: colors.input },
    optionText: { flex: 1 },
  });

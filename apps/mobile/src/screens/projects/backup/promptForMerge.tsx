import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ButtonRow } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { GroupedList } from '../../../components/list/GroupedList';
import { Notice } from '../../../components/Notice';
import { presentOverlay } from '../../../components/overlay/Portal';
import { Sheet } from '../../../components/overlay/Sheet';
import { Row } from '../../../components/Row';
import { getChosenSide, type MergeChoices } from '../../../domain/backup/createMergeTransaction';
import type { MergePlan } from '../../../domain/backup/planMerge';
import { formatCount, formatInteger } from '../../../domain/common/format';
import type { IoPoint } from '../../../domain/io/types';
import { spacing } from '../../../theme';
import { MergeConflictRow } from './MergeConflictRow';

const MAX_NAMED_POINT_COUNT = 6;

interface PointCountRowProps {
  title: string;
  points: readonly IoPoint[];
}

function PointCountRow({ title, points }: PointCountRowProps) {
  const tags = points.slice(0, MAX_NAMED_POINT_COUNT).map(({ tag }) => tag);
  const subtitle = tags.join(', ') + (points.length > tags.length ? ', …' : '');
  return <Row title={title} subtitle={subtitle} value={formatInteger(points.length)} />;
}

interface MergeSheetProps {
  plan: MergePlan;
  onClose: (choices: MergeChoices | undefined) => void;
}

function MergeSheet({ plan, onClose }: MergeSheetProps) {
  const { updatedPoints, addedPoints, conflicts, restoredPoints } = plan;
  const [choices, setChoices] = useState<MergeChoices>(new Map());
  const summary = (
    <RowGroup>
      <PointCountRow title="New results" points={updatedPoints} />
      {addedPoints.length > 0 && <PointCountRow title="New points" points={addedPoints} />}
      {restoredPoints.length > 0 && (
        <PointCountRow title="Deleted here, back with a new result" points={restoredPoints} />
      )}
    </RowGroup>
  );
  return (
    <Sheet
      title="Merge I/O results"
      layout={conflicts.length > 0 ? 'fill' : 'scroll'}
      isDirty={choices.size > 0}
      onClose={() => onClose(undefined)}
      footer={
        <ButtonRow>
          <Button isStretched label="Cancel" onPress={() => onClose(undefined)} />
          <Button isStretched variant="primary" label="Merge" onPress={() => onClose(choices)} />
        </ButtonRow>
      }
    >
      {conflicts.length === 0 ? (
        summary
      ) : (
        <GroupedList
          data={conflicts}
          keyExtractor={({ local }) => local.point.id}
          ListHeaderComponent={
            <View style={styles.header}>
              {summary}
              <Notice
                tone="warning"
                title={`${formatCount(conflicts.length, 'point')} to review`}
                message="Changed on both devices, or about to lose a status. Tap the status to keep. New notes and photos from both are kept."
              />
            </View>
          }
          renderRow={(conflict) => (
            <MergeConflictRow
              conflict={conflict}
              chosenSide={getChosenSide(conflict, choices)}
              onChoose={(side) => setChoices(new Map(choices).set(conflict.local.point.id, side))}
            />
          )}
        />
      )}
    </Sheet>
  );
}

/** Shows what a merge would do. Resolves with the user's choices, or with undefined if they cancel. */
export function promptForMerge(plan: MergePlan): Promise<MergeChoices | undefined> {
  return presentOverlay((close) => <MergeSheet plan={plan} onClose={close} />);
}

const styles = StyleSheet.create({ header: { gap: spacing.sm, paddingBottom: spacing.sm } });

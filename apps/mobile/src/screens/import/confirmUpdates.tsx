import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { presentOverlay } from '../../components/overlay/Portal';
import { Sheet } from '../../components/overlay/Sheet';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { formatCount, formatInteger } from '../../domain/common/format';
import type { ImportPreview } from '../../import-export/buildPreview';
import { countPlannedRows, RECORD_NOUNS } from '../../import-export/summarizePlan';
import { listPlanItems } from './previewItems';

const EXAMPLE_COUNT = 20;

/** Asks whether rows that duplicate a record may change it. Resolves with undefined if the user cancels. */
export function confirmUpdates({
  plan,
  tagDescriptions,
}: ImportPreview): Promise<'update' | 'addOnly' | undefined> {
  const { addedCount, updatedCount } = countPlannedRows(plan);
  const noun = RECORD_NOUNS[plan.type];
  const examples = listPlanItems(plan)
    .filter(({ action }) => action === 'update')
    .slice(0, EXAMPLE_COUNT)
    .map((item) => item.getText());
  return presentOverlay((close) => (
    <Sheet
      label="Duplicate tags"
      title={`Update ${formatCount(updatedCount, `existing ${noun}`)}?`}
      onClose={() => close(undefined)}
      footer={
        <>
          {addedCount + tagDescriptions.length > 0 ? (
            <Button label="Add only what is new" onPress={() => close('addOnly')} />
          ) : (
            <Button label="Cancel" onPress={() => close(undefined)} />
          )}
          <Button
            variant="primary"
            label={addedCount > 0 ? 'Update and add' : 'Update'}
            onPress={() => close('update')}
          />
        </>
      }
    >
      {plan.type === 'io' && plan.replacedResultCount > 0 && (
        <Notice
          tone="warning"
          title={`The file replaces the check result of ${formatCount(plan.replacedResultCount, noun)}`}
          message="To keep your results, set the Status column to “Not imported”."
        />
      )}
      {plan.type === 'io' && (
        <Text color="secondary">Photos stay, and so does every value whose cell is empty.</Text>
      )}
      <RowGroup>
        {examples.map(({ title, detail }, index) => (
          <Row key={index} title={title} subtitle={detail} />
        ))}
      </RowGroup>
      {updatedCount > EXAMPLE_COUNT && (
        <Text variant="caption">{`The preview lists ${formatInteger(updatedCount - EXAMPLE_COUNT)} more.`}</Text>
      )}
    </Sheet>
  ));
}

import { formatCount } from '../domain/common/format';
import type { ImportPlan, ImportPreview } from './buildPreview';
import type { ListType } from './listTypes';

export const RECORD_NOUNS: Record<ListType, string> = { io: 'point', faults: 'fault', schema: 'block' };

export function countPlannedRows(plan: ImportPlan) {
  if (plan.type === 'schema') return { addedCount: plan.blocks.length, updatedCount: 0, unchangedCount: 0 };
  const addedCount = plan.rows.filter(({ existingId }) => existingId === undefined).length;
  const updatedCount = plan.rows.filter(({ changeText }) => changeText !== '').length;
  return { addedCount, updatedCount, unchangedCount: plan.rows.length - addedCount - updatedCount };
}

/** Returns the preview of an import that leaves existing records as they are. */
export function omitUpdates(preview: ImportPreview): ImportPreview {
  const { plan } = preview;
  const isNew = ({ existingId }: { existingId?: string }) => existingId === undefined;
  if (plan.type === 'io') return { ...preview, plan: { ...plan, rows: plan.rows.filter(isNew) } };
  if (plan.type === 'faults') return { ...preview, plan: { ...plan, rows: plan.rows.filter(isNew) } };
  return preview;
}

/** For example "340 points added, 2 points updated, 1 row with errors left out". */
export function describeOutcome({ plan, tagDescriptions, errors }: ImportPreview): string {
  const { addedCount, updatedCount } = countPlannedRows(plan);
  const noun = RECORD_NOUNS[plan.type];
  const parts =
    plan.type === 'schema'
      ? [
          formatCount(addedCount, noun),
          formatCount(plan.links.length, 'link'),
          formatCount(plan.zones.length, 'zone'),
        ]
      : [
          addedCount > 0 && `${formatCount(addedCount, noun)} added`,
          updatedCount > 0 && `${formatCount(updatedCount, noun)} updated`,
        ];
  return [
    ...parts,
    tagDescriptions.length > 0 && formatCount(tagDescriptions.length, 'tag description'),
    errors.length > 0 && `${formatCount(errors.length, 'row')} with errors left out`,
  ]
    .filter(Boolean)
    .join(', ');
}

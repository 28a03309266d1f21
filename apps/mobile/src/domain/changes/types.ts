import { z } from 'zod';

import { getTimestamp, type EditContext } from '../common/EditContext';
import { idSchema, mediaFileSchema, timestampSchema } from '../common/fields';

export const changeEntrySchema = z.object({
  id: idSchema,
  targetType: z.enum(['io', 'schema', 'plan', 'datasheet', 'logic', 'faults']),
  /** ID of the point, schema, page or datasheet section. Absent when the edit concerns the whole list. */
  targetId: idSchema.optional(),
  /** ID of the block, link, zone, image or row inside the target. */
  itemId: idSchema.optional(),
  /** IDs of the I/O points whose result the edit changed or that it deleted. A merge compares these. */
  resultPointIds: z.array(idSchema).optional(),
  /** A photo of the target point that a merge displaced, because a point holds only one. */
  photoFile: mediaFileSchema.optional(),
  text: z.string(),
  at: timestampSchema,
});
export type ChangeEntry = z.infer<typeof changeEntrySchema>;
export type ChangeTarget = Pick<ChangeEntry, 'targetType' | 'targetId' | 'itemId'>;

export function createChangeEntry(context: EditContext, fields: Omit<ChangeEntry, 'id' | 'at'>): ChangeEntry {
  return { id: context.generateId(), at: getTimestamp(context), ...fields };
}

/** Formats one field's edit for a change entry: `Terminal: X2:1 → X2:3`. */
export function describeFieldChange(label: string, oldValue: string, newValue: string): string {
  return `${label}: ${oldValue || '(empty)'} → ${newValue || '(empty)'}`;
}

export const CHANGE_TARGET_LABELS: Record<ChangeEntry['targetType'], string> = {
  io: 'I/O',
  schema: 'Schema',
  plan: 'Distribution plan',
  datasheet: 'Datasheet',
  logic: 'Logic page',
  faults: 'Fault list',
};

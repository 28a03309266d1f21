import { z } from 'zod';

import { timestampSchema } from '../../common/fields';
import { isSameSource, type CheckSource } from '../checkRecord';
import { checkRecordSchema } from '../types';

/** An output that a loop check wrote. It copies the point's names, because the point may be deleted. */
export const changedOutputSchema = checkRecordSchema.pick({ source: true, controllerSerial: true }).extend({
  path: z.string(),
  tag: z.string(),
  terminal: z.string(),
  /** The value before the first write, in the syntax of `parseTagInput`. */
  originalValue: z.string(),
  changedAt: timestampSchema,
});
export type ChangedOutput = z.infer<typeof changedOutputSchema>;

export function findChangedOutput(
  outputs: readonly ChangedOutput[],
  source: CheckSource | undefined,
  path: string,
): ChangedOutput | undefined {
  return outputs.find(
    (output) => isSameSource(output, source) && output.path.toLowerCase() === path.toLowerCase(),
  );
}

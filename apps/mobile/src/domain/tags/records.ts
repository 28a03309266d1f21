import { z } from 'zod';

import { idSchema, timestampSchema } from '../common/fields';

/** `id` is the tag path. */
export const pinnedTagSchema = z.object({ id: idSchema });

/** `id` is the tag path in lower case, because Logix names are case-insensitive. */
export const tagDescriptionSchema = z.object({ id: idSchema, path: z.string(), description: z.string() });
export type TagDescription = z.infer<typeof tagDescriptionSchema>;

export const writeLogEntrySchema = z.object({
  id: idSchema,
  at: timestampSchema,
  path: z.string(),
  oldValue: z.string(),
  newValue: z.string(),
  outcome: z.enum(['confirmed', 'differs', 'refused', 'unknown', 'blocked']),
  detail: z.string(),
  controller: z.string(),
  isSimulated: z.boolean(),
});
export type WriteLogEntry = z.infer<typeof writeLogEntrySchema>;

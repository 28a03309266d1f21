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

export const WRITE_OUTCOMES = {
  confirmed: { title: 'Written', tone: 'success' },
  differs: { title: 'Written, but the value differs', tone: 'warning' },
  refused: { title: 'The controller refused the write', tone: 'error' },
  unknown: { title: 'The outcome is unknown', tone: 'warning' },
  blocked: { title: 'Nothing was written', tone: 'error' },
} as const;

import { z } from 'zod';

import { idSchema, timestampSchema } from '../common/fields';

export const MAX_TREND_TAG_COUNT = 8;

export const trendSessionSchema = z.object({
  id: idSchema,
  tagPaths: z.array(z.string()).max(MAX_TREND_TAG_COUNT),
  intervalMs: z.int(),
  startedAt: timestampSchema,
  stoppedAt: timestampSchema.optional(),
});
export type TrendSession = z.infer<typeof trendSessionSchema>;

/** The tags and interval of the live chart. A project has at most one such record. */
export const trendSetupSchema = trendSessionSchema.pick({ id: true, tagPaths: true, intervalMs: true });

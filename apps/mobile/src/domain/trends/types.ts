import { z } from 'zod';

import { idSchema, timestampSchema } from '../common/fields';

export const MAX_TREND_TAG_COUNT = 8;
export const TREND_INTERVALS_MS = [100, 250, 500, 1000, 2000, 5000, 10_000, 30_000, 60_000];

/** The tags and interval of the live chart. A project has at most one such record. */
export const trendSetupSchema = z.object({
  id: idSchema,
  tagPaths: z.array(z.string()).max(MAX_TREND_TAG_COUNT),
  intervalMs: z.int().min(100).max(60_000),
});
export type TrendSetup = z.infer<typeof trendSetupSchema>;

/** The shortest interval is the default, because a longer one misses short pulses without any sign. */
export const DEFAULT_TREND_SETUP: TrendSetup = { id: 'live', tagPaths: [], intervalMs: 100 };

/** One CSV log. `stoppedAt` and `stopReason` are undefined while it runs. */
export const trendSessionSchema = trendSetupSchema.extend({
  /** The first file's name inside the project's log directory. The pattern excludes path separators. */
  logFile: z.string().regex(/^[\w-]+\.csv$/),
  /** The origin of the values, as `describeDataSource` names it. */
  source: z.string(),
  isSimulated: z.boolean(),
  /** The members of `tagPaths` that were read as a BOOL or bit. */
  booleanPaths: z.array(z.string()),
  startedAt: timestampSchema,
  stoppedAt: timestampSchema.optional(),
  stopReason: z
    .enum(['user', 'setupChanged', 'sourceChanged', 'projectClosed', 'writeFailed', 'interrupted'])
    .optional(),
});
export type TrendSession = z.infer<typeof trendSessionSchema>;
export type LogStopReason = NonNullable<TrendSession['stopReason']>;

/** Both ends are inclusive, in milliseconds since the Unix epoch. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

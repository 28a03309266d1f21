import { z } from 'zod';

import { idSchema, timestampSchema } from '../common/fields';

export const ALARM_SEVERITIES = ['info', 'warning', 'fault'] as const;
export type AlarmSeverity = (typeof ALARM_SEVERITIES)[number];

export const ALARM_SEVERITY_LABELS: Record<AlarmSeverity, string> = {
  info: 'Info',
  warning: 'Warning',
  fault: 'Fault',
};

/** In ascending order of their values. */
export const LIMIT_LEVELS = ['ll', 'l', 'h', 'hh'] as const;
type LimitLevel = (typeof LIMIT_LEVELS)[number];

export const LIMIT_LABELS: Record<LimitLevel, string> = {
  ll: 'Low-low',
  l: 'Low',
  h: 'High',
  hh: 'High-high',
};

export const alarmDefinitionSchema = z.object({
  id: idSchema,
  tagPath: z.string(),
  kind: z.enum(['digital', 'analog']),
  /** The value at which a digital alarm is active; a BOOL is 0 or 1. */
  trigger: z.number().optional(),
  ll: z.number().optional(),
  l: z.number().optional(),
  h: z.number().optional(),
  hh: z.number().optional(),
  deadband: z.number(),
  text: z.string(),
  severity: z.enum(ALARM_SEVERITIES),
});
export type AlarmDefinition = z.infer<typeof alarmDefinitionSchema>;

export type AlarmDefinitionFields = Omit<AlarmDefinition, 'id'>;

/** One activation of one trigger or limit. It copies what it displays, because it outlives its definition. */
export const alarmEventSchema = alarmDefinitionSchema
  .pick({ tagPath: true, text: true, severity: true })
  .extend({
    id: idSchema,
    defId: idSchema,
    raisedAt: timestampSchema,
    level: z.enum(['digital', ...LIMIT_LEVELS]),
    /** The limit that was reached, or the trigger of a digital alarm. */
    limit: z.number(),
    /** The displayed tag value at `raisedAt`. */
    valueText: z.string(),
    isSimulated: z.boolean(),
    state: z.enum(['active', 'acknowledged', 'cleared']),
    ackAt: timestampSchema.optional(),
    clearedAt: timestampSchema.optional(),
    /** The first reading after an unmonitored period raised it, so it began at or before `raisedAt`. */
    isRaisedAfterGap: z.boolean().optional(),
    /** The first reading after an unmonitored period cleared it, so it ended at or before `clearedAt`. */
    isClearedAfterGap: z.boolean().optional(),
    /** An edit or deletion of the definition ended it, and not the tag value. */
    isWithdrawn: z.boolean().optional(),
  });
export type AlarmEvent = z.infer<typeof alarmEventSchema>;
export type AlarmLevel = AlarmEvent['level'];

export const LEVEL_LABELS: Record<AlarmLevel, string> = { digital: 'Digital', ...LIMIT_LABELS };

import { z } from 'zod';

import { idSchema, timestampSchema } from '../common/fields';

export const ALARM_SEVERITIES = ['info', 'warning', 'fault'] as const;
export type AlarmSeverity = (typeof ALARM_SEVERITIES)[number];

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

export const alarmEventSchema = z.object({
  id: idSchema,
  defId: idSchema,
  raisedAt: timestampSchema,
  level: z.enum(['digital', 'll', 'l', 'h', 'hh']),
  state: z.enum(['active', 'acknowledged', 'cleared']),
  ackAt: timestampSchema.optional(),
  clearedAt: timestampSchema.optional(),
});
export type AlarmEvent = z.infer<typeof alarmEventSchema>;

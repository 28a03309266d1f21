import type { AlarmDefinition } from '@ferrule/mobile/src/domain/alarms/types';

/** A digital fault that is active while `tagPath` is 1. Its ID and text default to `tagPath`. */
export function createAlarmDefinition(
  tagPath: string,
  fields: Partial<AlarmDefinition> = {},
): AlarmDefinition {
  return { id: tagPath, tagPath, kind: 'digital', deadband: 0, text: tagPath, severity: 'fault', ...fields };
}

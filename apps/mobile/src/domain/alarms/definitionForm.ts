import { z } from 'zod';

import { parseDecimal } from '../common/parseDecimal';
import { DEFAULT_TRIGGER } from './alarmRules';
import { alarmDefinitionSchema, LIMIT_LEVELS, type AlarmDefinitionFields } from './types';
import { validateDefinition } from './validateDefinition';

/** Parses the editor's text fields. The fields of the other kind are ignored. */
export const definitionFormSchema = alarmDefinitionSchema
  .pick({ tagPath: true, text: true, kind: true, severity: true })
  .extend({
    trigger: z.string(),
    ll: z.string(),
    l: z.string(),
    h: z.string(),
    hh: z.string(),
    deadband: z.string(),
  })
  .transform((form, context) => {
    const { kind, severity } = form;
    const fields: AlarmDefinitionFields = {
      tagPath: form.tagPath.trim(),
      text: form.text.trim(),
      kind,
      severity,
      deadband: 0,
    };
    const addError = (field: string, message: string) =>
      context.addIssue({ code: 'custom', path: [field], message });
    for (const field of kind === 'digital'
      ? (['trigger'] as const)
      : ([...LIMIT_LEVELS, 'deadband'] as const)) {
      const value = parseDecimal(form[field]);
      if (value !== undefined) fields[field] = value;
      else if (field === 'trigger' || form[field].trim() !== '') addError(field, 'Enter a number.');
    }
    for (const { field, message } of validateDefinition(fields)) addError(field, message);
    return fields;
  });

export function createDefinitionForm(
  fields: Partial<AlarmDefinitionFields>,
): z.input<typeof definitionFormSchema> {
  const { tagPath = '', text = '', kind = 'digital', severity = 'fault', trigger = DEFAULT_TRIGGER } = fields;
  return {
    tagPath,
    text,
    kind,
    severity,
    trigger: String(trigger),
    ll: String(fields.ll ?? ''),
    l: String(fields.l ?? ''),
    h: String(fields.h ?? ''),
    hh: String(fields.hh ?? ''),
    deadband: String(fields.deadband || ''),
  };
}

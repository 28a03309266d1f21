import { LIMIT_LABELS, LIMIT_LEVELS, type AlarmDefinitionFields, type LimitLevel } from './types';

interface DefinitionError {
  field: keyof AlarmDefinitionFields;
  /** For the user. */
  message: string;
}

/** Returns the limits that are set, from low-low to high-high. */
export function listLimits(definition: AlarmDefinitionFields): { level: LimitLevel; limit: number }[] {
  return LIMIT_LEVELS.flatMap((level) => {
    const limit = definition[level];
    return limit === undefined ? [] : { level, limit };
  });
}

function validateLimits(definition: AlarmDefinitionFields): DefinitionError[] {
  const errors: DefinitionError[] = [];
  const limits = listLimits(definition);
  if (limits.length === 0) errors.push({ field: 'h', message: 'Enter at least one limit.' });
  limits.forEach(({ level, limit }, index) => {
    const lower = limits[index - 1];
    if (!lower || limit > lower.limit) return;
    errors.push({
      field: level,
      message: `${LIMIT_LABELS[level]} (${limit}) must be above ${LIMIT_LABELS[lower.level].toLowerCase()} (${lower.limit}).`,
    });
  });
  if (definition.deadband < 0)
    errors.push({ field: 'deadband', message: 'The deadband cannot be negative.' });
  return errors;
}

/** The rules that the editor and the import share. Returns an empty array for a valid definition. */
export function validateDefinition(definition: AlarmDefinitionFields): DefinitionError[] {
  const errors: DefinitionError[] = [];
  if (definition.tagPath.trim() === '') errors.push({ field: 'tagPath', message: 'The tag is missing.' });
  if (definition.text.trim() === '') errors.push({ field: 'text', message: 'The fault text is missing.' });
  if (definition.kind === 'analog') errors.push(...validateLimits(definition));
  // Above 2^53, several LINT values convert to the same number.
  else if (Math.abs(definition.trigger ?? 0) > Number.MAX_SAFE_INTEGER)
    errors.push({ field: 'trigger', message: 'The trigger value is too large to compare exactly.' });
  return errors;
}

import { isHighLevel, listLimitConditions } from './alarmRules';
import { LIMIT_LABELS, type AlarmDefinitionFields } from './types';

interface DefinitionError {
  field: keyof AlarmDefinitionFields;
  /** For the user. */
  message: string;
}

function validateLimits(definition: AlarmDefinitionFields): DefinitionError[] {
  const errors: DefinitionError[] = [];
  const limits = listLimitConditions(definition);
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
  const low = limits.filter(({ level }) => !isHighLevel(level)).at(-1);
  const high = limits.find(({ level }) => isHighLevel(level));
  // Otherwise a high and a low alarm could be active at the same time.
  if (errors.length === 0 && low && high && high.clearLimit <= low.limit) {
    errors.push({
      field: 'deadband',
      message: `The deadband must be smaller than the distance from ${low.limit} to ${high.limit}.`,
    });
  }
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

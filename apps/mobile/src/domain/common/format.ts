import { lightFormat } from 'date-fns/lightFormat';

/** An ISO 8601 timestamp, or milliseconds since the Unix epoch. */
type Instant = string | number;

export function formatDate(instant: Instant): string {
  return lightFormat(instant, 'yyyy-MM-dd');
}

export function formatTime(instant: Instant): string {
  return lightFormat(instant, 'HH:mm:ss');
}

export function formatDateTime(instant: Instant): string {
  return lightFormat(instant, 'yyyy-MM-dd HH:mm:ss');
}

export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Formats a count with its noun: "1 page", "1,200 pages". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** Formats the two most significant units: "300 ms", "48 s", "2 min 04 s", "3 d 07 h". */
export function formatDuration(durationMs: number): string {
  if (durationMs < 1000) return `${Math.max(0, Math.floor(durationMs))} ms`;
  const padNumber = (value: number) => String(value).padStart(2, '0');
  const seconds = Math.floor(durationMs / 1000);
  const minutes = Math.floor(seconds / 60);
  const hours = Math.floor(minutes / 60);
  if (minutes === 0) return `${seconds} s`;
  if (hours === 0) return `${minutes} min ${padNumber(seconds % 60)} s`;
  if (hours < 24) return `${hours} h ${padNumber(minutes % 60)} min`;
  return `${Math.floor(hours / 24)} d ${padNumber(hours % 24)} h`;
}

/** Formats the most significant unit, and at least a second: "1 s", "2 min", "3 d". */
export function formatAge(ageMs: number): string {
  return formatDuration(Math.max(1000, ageMs)).split(' ', 2).join(' ');
}

export function formatByteSize(byteCount: number): string {
  if (byteCount < 1e3) return `${byteCount} B`;
  if (byteCount < 1e6) return `${Math.floor(byteCount / 1e3)} kB`;
  if (byteCount < 1e9) return `${(byteCount / 1e6).toFixed(1)} MB`;
  return `${(byteCount / 1e9).toFixed(2)} GB`;
}

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Formats "A, B and 3 more". */
export function formatNameList(names: readonly string[], maxCount: number): string {
  const suffix = names.length > maxCount ? ` and ${formatInteger(names.length - maxCount)} more` : '';
  return names.slice(0, maxCount).join(', ') + suffix;
}

/** Keeps `maxLength` characters, and appends an ellipsis if `text` has more. */
export function truncateText(text: string, maxLength: number): string {
  return text.length > maxLength ? `${text.slice(0, maxLength)}…` : text;
}

/** A shorter word, such as `PE_204` in a sentence, moves to the next line whole. */
const MIN_BREAKABLE_WORD_LENGTH = 18;
const LONG_WORD_PATTERN = new RegExp(`\\S{${MIN_BREAKABLE_WORD_LENGTH},}`, 'g');

/**
 * Inserts a zero-width space after each underscore and member separator of a long word, so that a tag path wraps
 * between its parts. A decimal point gets none. The result is for display only.
 */
export function addBreakOpportunities(text: string): string {
  if (text.length < MIN_BREAKABLE_WORD_LENGTH) return text;
  return text.replace(LONG_WORD_PATTERN, (word) => word.replace(/_(?=[^_])|\.(?=[a-z])/gi, '$&\u200b'));
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

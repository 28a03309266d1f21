import type { TagReading } from '../tags/types';
import type { HmiElement } from './types';

/** `text` is in the syntax of `parseTagInput`; `error` is for the user. */
type ButtonWrite = { text: string; error?: undefined } | { error: string };

export function describeButtonAction({ writeText }: HmiElement): string {
  if (writeText === undefined) return 'Toggle';
  return writeText.trim() === '' ? 'No value set' : `Write ${writeText}`;
}

/** Returns the value that a press asks the user to confirm. A toggle is derived from a live bit only. */
export function resolveButtonWrite({ tagPath, writeText }: HmiElement, reading: TagReading): ButtonWrite {
  if (tagPath === '') return { error: 'This button has no tag. Choose one in the editor.' };
  if (writeText?.trim() === '') return { error: 'This button has no value to write. Set one in the editor.' };
  if (writeText !== undefined) return { text: writeText };
  if (reading.status === 'unreadable') return { error: `${tagPath} cannot be read: ${reading.reason}` };
  if (reading.status !== 'live')
    return { error: `A toggle needs the live state of ${tagPath}. Check the connection and try again.` };
  if (typeof reading.value !== 'boolean')
    return {
      error: `Only a single bit can be toggled, and ${tagPath} is not one. Give the button a value to write.`,
    };
  return { text: String(!reading.value) };
}

import { EMPTY_IO_RESULT, replaceResult } from '../changes/ioResults';
import type { Collections } from '../project/collections';
import { MAX_NAME_LENGTH } from '../project/types';

const SERIAL_NUMBER_LABEL_PATTERN = /serial\s*(n|#|$)|serien-?\s*n|\bs\/n\b/i;

/** Returns "Line 3 (copy)", or "Line 3 (copy 2)" and so on if that is among `existingNames`. */
export function createCopyName(name: string, existingNames: readonly string[]): string {
  const baseName = name.replace(/ \(copy( \d+)?\)$/, '');
  for (let copyNumber = 1; ; copyNumber += 1) {
    const suffix = copyNumber === 1 ? ' (copy)' : ` (copy ${copyNumber})`;
    const copyName = baseName.slice(0, MAX_NAME_LENGTH - suffix.length) + suffix;
    if (!existingNames.includes(copyName)) return copyName;
  }
}

/** Keeps what describes the machine's design, and drops what was found on or identifies one machine. */
export function resetMachineRecords(collections: Collections, timestamp: string): Collections {
  return {
    ...collections,
    ioPoints: collections.ioPoints.map((point) => replaceResult(point, EMPTY_IO_RESULT, timestamp)),
    datasheetSections: collections.datasheetSections.map((section) => ({
      ...section,
      rows: section.rows.map((row) =>
        SERIAL_NUMBER_LABEL_PATTERN.test(row.label) ? { ...row, value: '' } : row,
      ),
    })),
    changeEntries: [],
    writeLogEntries: [],
    alarmEvents: [],
    trendSessions: [],
  };
}

import type { TagInfo } from './types';

const DATA_FILE_WORD_PATTERN = /^[a-z_]+\d*:\d+(\.\w+)?$/i;

/** The notation of a typed path. It decides whether bit 3 of `I:1` is `I:1/3`, since `I:1.3` is another word. */
export function detectNotation(path: string): TagInfo['notation'] {
  return DATA_FILE_WORD_PATTERN.test(path) ? 'dataFile' : undefined;
}

import { appendToGroup } from '../../domain/common/lists';
import { memoizeByReference } from '../../domain/common/memoizeByReference';
import type { TableDefinition } from './types';
import { normalizeTerm, splitTerms, splitWords } from './vocabulary';

export interface HeaderMatch {
  field: string;
  score: number;
  /** False for a fallback name and for a name with words added; such a match must be verified by its values. */
  isCertain: boolean;
}

interface KnownName {
  field: string;
  words: string[];
  rank: number;
}

interface NameIndex {
  exactMatchesByTerm: Map<string, HeaderMatch[]>;
  /** Keyed by the first two letters of the first word. */
  namesByPrefix: Map<string, KnownName[]>;
  /** The names that can end a German compound. */
  compoundHeads: KnownName[];
}

export const EXACT_SCORE = 100;
const ABBREVIATION_SCORE = 84;
const ADDED_FILLER_SCORE = 76;
const ADDED_WORDS_SCORE = 58;
const FALLBACK_SCORE = 40;
const MAX_HEADER_LENGTH = 60;
const MAX_ADDED_WORD_COUNT = 3;

/** Words that leave the meaning of a header unchanged. */
const FILLER_WORDS = new Set(
  splitTerms(`no, nr, num, number, nummer, id, name, text, code, ref, designation, bezeichnung, bez, plc, sps, dcs, io, i, o,
    alarm, limit, limits, setpoint, sp, grenzwert, grenze, value, wert, required, optional, en, us, gb, de, s`),
);

/** Words that turn a header into another attribute of its subject: "Cable length" is not the cable. */
const ATTRIBUTE_WORDS = new Set(
  splitTerms(`type, typ, length, laenge, size, section, querschnitt, colour, color, farbe, part, date, datum, am, by, von, durch,
    count, qty, anzahl, old, alt, previous, unit, units, range, messbereich, raw, scale, delay, time, zeit, ack,
    acknowledgement, acknowledgment, enabled, enable, list, liste, plan, total, severity, priority, port, bit, tb`),
);

const getNameIndex = memoizeByReference((definition: TableDefinition): NameIndex => {
  const index: NameIndex = { exactMatchesByTerm: new Map(), namesByPrefix: new Map(), compoundHeads: [] };
  for (const [field, { label, names = [], fallbackNames = [], isInternal }] of Object.entries(
    definition.columns,
  )) {
    [label, ...names].forEach((name, position) => {
      const knownName = { field, words: splitWords(name), rank: position / 2 };
      const term = knownName.words.join('');
      appendToGroup(index.exactMatchesByTerm, term, {
        field,
        score: EXACT_SCORE - knownName.rank,
        isCertain: true,
      });
      if (isInternal) return;
      appendToGroup(index.namesByPrefix, knownName.words[0]?.slice(0, 2) ?? '', knownName);
      if (knownName.words.length === 1 && term.length >= 5) index.compoundHeads.push(knownName);
    });
    fallbackNames.forEach((name, position) =>
      appendToGroup(index.exactMatchesByTerm, normalizeTerm(name), {
        field,
        score: FALLBACK_SCORE - position / 2,
        isCertain: false,
      }),
    );
  }
  return index;
});

/** True if `word` is `knownWord`, its plural, or an abbreviation of at least three letters. */
function matchesWord(word: string | undefined, knownWord: string): boolean {
  if (word === undefined) return false;
  if (word.length < 3 || knownWord.length < 3) return word === knownWord;
  return knownWord.startsWith(word) || word === `${knownWord}s`;
}

function scoreAddedWords(
  { field, words, rank }: KnownName,
  addedWords: string[],
  isAtEnd: boolean,
): HeaderMatch[] {
  if (addedWords.length === 0) return [{ field, score: ABBREVIATION_SCORE - rank, isCertain: true }];
  const significantWords = addedWords.filter((word) => !FILLER_WORDS.has(word));
  if (
    significantWords.length > MAX_ADDED_WORD_COUNT ||
    significantWords.some((word) => ATTRIBUTE_WORDS.has(word))
  )
    return [];
  // The last word is the subject of a header, and a longer name is more specific: "High high limit" is not "High".
  const baseScore =
    significantWords.length === 0 ? ADDED_FILLER_SCORE : ADDED_WORDS_SCORE + (isAtEnd ? 4 : 0);
  return [{ field, score: baseScore + 2 * words.length - 2 * addedWords.length - rank, isCertain: false }];
}

/** Matches the parts of a compound such as "Kabelnummer" or "Signalbeschreibung". */
function matchCompound(word: string, compoundHeads: readonly KnownName[]): HeaderMatch[] {
  return compoundHeads.flatMap((name) => {
    const [knownWord = ''] = name.words;
    if (word.length <= knownWord.length + 1) return [];
    if (word.endsWith(knownWord)) return scoreAddedWords(name, [word.slice(0, -knownWord.length)], true);
    const suffix = word.slice(knownWord.length);
    return word.startsWith(knownWord) && FILLER_WORDS.has(suffix)
      ? scoreAddedWords(name, [suffix], false)
      : [];
  });
}

/** Returns every field that `header` may name. A field can occur more than once. */
export function matchHeader(header: string, definition: TableDefinition): HeaderMatch[] {
  if (header === '' || header.length > MAX_HEADER_LENGTH) return [];
  const { exactMatchesByTerm, namesByPrefix, compoundHeads } = getNameIndex(definition);
  const words = splitWords(header.replace(/([a-z])([A-Z\d])/g, '$1 $2'));
  const exactMatches = exactMatchesByTerm.get(words.join(''));
  if (exactMatches) return exactMatches;

  const matches = words.length === 1 ? matchCompound(words[0] ?? '', compoundHeads) : [];
  words.forEach((word, start) => {
    for (const name of namesByPrefix.get(word.slice(0, 2)) ?? []) {
      if (!name.words.every((knownWord, offset) => matchesWord(words[start + offset], knownWord))) continue;
      const end = start + name.words.length;
      matches.push(
        ...scoreAddedWords(name, [...words.slice(0, start), ...words.slice(end)], end === words.length),
      );
    }
  });
  return matches;
}

/** Counts the cells that are exactly a header of one of `definitions`. */
export function countKnownHeaders(cells: readonly string[], definitions: readonly TableDefinition[]): number {
  return cells.filter((cell) => {
    if (cell === '' || cell.length > MAX_HEADER_LENGTH) return false;
    const term = normalizeTerm(cell);
    return definitions.some((definition) => getNameIndex(definition).exactMatchesByTerm.has(term));
  }).length;
}

import type { TaskMonitor } from '../../domain/common/task';
import { collapseWhitespace } from '../read/cleanCellText';
import { parseCsvRows } from '../read/readCsv';
import type { ToolExport } from '../read/types';
import type { FixedRow } from '../table/createFixedLayout';
import { quoteCell } from '../table/RowReader';
import { createTermLookup } from '../table/vocabulary';
import { derivePoints, type LogixSymbol } from './derivePoints';

const HEADER_PATTERN =
  /^(?=.*\bTYPE\b)(?=.*\bSCOPE\b)(?=.*\b(?:SPECIFIER|OWNING_ELEMENT)\b)[^,;\t|]*([,;\t|])/im;
const HEADER_SEARCH_LENGTH = 16_384;
const ESCAPE_PATTERN = /\$([\da-f]{4}|[$'QNLRTP])/gi;
const ESCAPED_CHARACTERS: Record<string, string> = {
  $: '$',
  "'": "'",
  Q: '"',
  N: '\n',
  L: '\n',
  R: '\r',
  T: '\t',
  P: '\f',
};
/** Matches `AB:1756_DO:I:0` and `AB:1756_OF8_Float:I:0`, but not a card with inputs as well. */
const OUTPUT_ECHO_TYPE_PATTERN = /^\w+:[a-z\d]+_(S?[DA]O|O[ABFGHVWX])(?!\w*([DA]I\d|XI))\w*:S?I\d?:/i;

const parseRecordType = createTermLookup({
  TAG: 'TAG',
  ALIAS: 'ALIAS',
  COMMENT: 'COMMENT',
  other: 'remark, RCOMMENT, TEXTBOX',
});

/** Returns undefined unless `text` is a Studio 5000 tag export. */
export function findTagCsvDelimiter(text: string): string | undefined {
  return HEADER_PATTERN.exec(text.slice(0, HEADER_SEARCH_LENGTH))?.[1];
}

function decodeEscapes(text: string): string {
  return text.replace(
    ESCAPE_PATTERN,
    (_, code: string) => ESCAPED_CHARACTERS[code.toUpperCase()] ?? String.fromCharCode(parseInt(code, 16)),
  );
}

export async function readTagCsv(text: string, delimiter: string, monitor: TaskMonitor): Promise<ToolExport> {
  const symbols: LogixSymbol[] = [];
  const outputEchoTags = new Set<string>();
  const invalidRows: FixedRow<'tag'>[] = [];
  let headers: string[] = [];
  // Old versions write a quotation mark as `$"`, which is not valid CSV.
  const validText = text.replace(/\$[$"]/g, (escape) => (escape === '$"' ? '$Q' : escape));

  await parseCsvRows(validText, delimiter, monitor, ({ rowNumber, cells, error }) => {
    const getCell = (header: string) => cells[headers.indexOf(header)] ?? '';
    const recordType = parseRecordType(getCell('TYPE')) ?? parseRecordType(cells[0] ?? '');
    const rejectRow = (message: string) =>
      invalidRows.push({ rowNumber, error: message, values: { tag: getCell('NAME') } });
    if (recordType === undefined) {
      const upperCaseCells = cells.map((cell) => cell.toUpperCase());
      if (upperCaseCells.includes('TYPE') && upperCaseCells.includes('SCOPE')) headers = upperCaseCells;
      else if (getCell('NAME') !== '')
        rejectRow(`The record type ${quoteCell(getCell('TYPE'))} is not TAG, ALIAS or COMMENT.`);
      return;
    }
    const programName = getCell('SCOPE');
    if (recordType === 'other' || /:AOI$/i.test(programName)) return;
    if (error || (recordType !== 'TAG' && getCell('SPECIFIER') === '')) {
      rejectRow(error ?? 'SPECIFIER is missing.');
      return;
    }
    if (OUTPUT_ECHO_TYPE_PATTERN.test(getCell('DATATYPE'))) outputEchoTags.add(getCell('NAME').toLowerCase());
    symbols.push({
      rowNumber,
      programName,
      path: getCell(recordType === 'COMMENT' ? 'SPECIFIER' : 'NAME'),
      description: collapseWhitespace(decodeEscapes(getCell('DESCRIPTION'))),
      aliasTarget: recordType === 'ALIAS' ? getCell('SPECIFIER') : undefined,
    });
  });
  const { layout, tagDescriptions } = derivePoints(symbols, outputEchoTags, invalidRows);
  return { formatName: 'Studio 5000 tag export', layouts: { io: layout }, tagDescriptions };
}

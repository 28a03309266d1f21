import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import type { TaskMonitor } from '../../domain/common/task';
import { MANIFEST_NAME } from '../../storage/backup/archiveFormat';
import { assertByteSize } from '../limits';
import { readFactoryTalkAlarms, readLogixAlarms } from '../logix/readAlarmXml';
import { readL5x } from '../logix/readL5x';
import { findTagCsvDelimiter, readTagCsv } from '../logix/readTagCsv';
import { normalizeLineBreaks } from './cleanCellText';
import { readCsv } from './readCsv';
import { readWorkbook } from './readWorkbook';
import type { FileContent, ImportFile } from './types';

const PREFIX_BYTE_COUNT = 4096;
const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
/** One stray control character does not make a file binary. */
const BINARY_PATTERN = /^(%PDF|\{\\rtf)|([\0-\x08][^\0-\x08]{0,40}){4}/;
const JSON_PATTERN = /^\s*(\[\s*)?\{\s*"/;
const XML_PROLOG_PATTERN = /<\?[^]*?\?>|<!--[^]*?-->|<!DOCTYPE[^>[]*(\[[^]*?\])?\s*>/gi;
const SUPPORTED_FORMATS =
  'Choose a CSV, XLSX or XLS list, a Studio 5000 tag CSV or L5X, or an alarm XML file.';

const XML_READERS = new Map([
  ['RSLogix5000Content', readL5x],
  ['alarms', readFactoryTalkAlarms],
  ['AlarmCollection', readLogixAlarms],
]);

async function readText(file: ImportFile): Promise<string> {
  const { decodeText } = await import('./decodeText');
  return decodeText(file.readBytes());
}

async function readMarkup(file: ImportFile, rootName: string, monitor: TaskMonitor): Promise<FileContent> {
  // Report generators save HTML tables and Excel 2003 XML under the extension XLS.
  if (/^(\w+:)?(workbook|html|table)$/i.test(rootName)) {
    assertByteSize('workbook', file.byteSize);
    return { sheets: await readWorkbook(await readText(file), false) };
  }
  assertByteSize('xml', file.byteSize);
  const readXml = XML_READERS.get(rootName);
  if (!readXml)
    throw new Error(`This XML file (${rootName}) is not one that Ferrule reads. ${SUPPORTED_FORMATS}`);
  return readXml(await readText(file), monitor);
}

/** Identifies the format by content, since extensions are unreliable. Checks the size before reading it all. */
export async function readImportFile(file: ImportFile, monitor: TaskMonitor): Promise<FileContent> {
  if (file.byteSize === 0) throw new Error('This file is empty.');
  if (/\.(acd|l5k)$/i.test(file.name))
    throw new Error(
      'Ferrule cannot read this kind of Studio 5000 project. Save it as L5X, or export its tags as CSV.',
    );

  const prefixBytes = file.readBytes(PREFIX_BYTE_COUNT);
  const hasSignature = (signature: number[]) => signature.every((byte, index) => prefixBytes[index] === byte);
  const prefix = legacyHookDecode(prefixBytes);
  if (hasSignature(ZIP_SIGNATURE) && prefix.includes(MANIFEST_NAME))
    throw new Error(
      'This is a backup of a whole project. Open it with the import button on the Projects screen.',
    );
  if (hasSignature(ZIP_SIGNATURE) || hasSignature(COMPOUND_FILE_SIGNATURE)) {
    assertByteSize('workbook', file.byteSize);
    return { sheets: await readWorkbook(file.readBytes(), hasSignature(ZIP_SIGNATURE)) };
  }

  if (BINARY_PATTERN.test(prefix) || JSON_PATTERN.test(prefix))
    throw new Error(`${file.name} is not a list that Ferrule reads. ${SUPPORTED_FORMATS}`);
  const rootName = /^\s*<([\w:.-]+)/.exec(prefix.replace(XML_PROLOG_PATTERN, ''))?.[1];
  if (rootName !== undefined) return readMarkup(file, rootName, monitor);

  assertByteSize('csv', file.byteSize);
  const text = normalizeLineBreaks(await readText(file));
  const tagCsvDelimiter = findTagCsvDelimiter(text);
  if (tagCsvDelimiter !== undefined) return readTagCsv(text, tagCsvDelimiter, monitor);
  return { sheets: [await readCsv(text, file.name, monitor)] };
}

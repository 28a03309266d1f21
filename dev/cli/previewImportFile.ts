import { closeSync, openSync, readSync, statSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { NULL_TASK_MONITOR } from '@ferrule/mobile/src/domain/common/task';
import { IO_KINDS } from '@ferrule/mobile/src/domain/io/types';
import { buildPreview, detectSettings } from '@ferrule/mobile/src/import-export/buildPreview';
import { LIST_TYPES } from '@ferrule/mobile/src/import-export/listTypes';
import { readImportFile } from '@ferrule/mobile/src/import-export/read/readImportFile';
import type { ImportFile } from '@ferrule/mobile/src/import-export/read/types';
import { assignColumn, selectHeaderRow } from '@ferrule/mobile/src/import-export/table/detectLayout';
import type { TableLayout } from '@ferrule/mobile/src/import-export/table/types';

function openImportFile(filePath: string): ImportFile {
  const byteSize = statSync(filePath).size;
  const readBytes = (length = byteSize) => {
    const bytes = new Uint8Array(length);
    const descriptor = openSync(filePath, 'r');
    try {
      return bytes.subarray(0, readSync(descriptor, bytes));
    } finally {
      closeSync(descriptor);
    }
  };
  return { name: path.basename(filePath), byteSize, readBytes };
}

function parseChoice<Choice extends string>(
  subject: string,
  value: string | undefined,
  choices: readonly Choice[],
): Choice {
  const choice = choices.find((candidate) => candidate === value);
  if (choice === undefined)
    throw new Error(`${subject} is "${value ?? ''}"; expected one of ${choices.join(', ')}`);
  return choice;
}

function applyColumnOption(layout: TableLayout, option: string): TableLayout {
  const [, fieldName, headerName] = /^(\w+)=(.*)$/.exec(option) ?? [];
  const field = parseChoice(
    'FIELD of --column FIELD=HEADER',
    fieldName,
    Object.keys(layout.definition.columns),
  );
  if (headerName === '') return assignColumn(layout, field, undefined);
  return assignColumn(
    layout,
    field,
    layout.headers.indexOf(parseChoice('HEADER of --column FIELD=HEADER', headerName, layout.headers)),
  );
}

/** Previews the import of a file into an empty project. The options stand in for the corrections on the screen. */
export async function previewImportFile(commandArguments: string[]) {
  const { values, positionals } = parseArgs({
    args: commandArguments,
    allowPositionals: true,
    options: {
      type: { type: 'string' },
      sheet: { type: 'string' },
      'header-row': { type: 'string' },
      column: { type: 'string', multiple: true, default: [] },
      'default-kind': { type: 'string', default: 'DI' },
    },
  });
  const type = parseChoice('--type', values.type, LIST_TYPES);
  const defaultKind = parseChoice('--default-kind', values['default-kind'], IO_KINDS);
  const headerRow = values['header-row'];
  if (headerRow !== undefined && !/^\d+$/.test(headerRow))
    throw new Error(`--header-row is "${headerRow}"; expected a row number`);
  const [filePath] = positionals;
  if (filePath === undefined || positionals.length > 1)
    throw new Error(`Expected 1 file path, got ${positionals.length}`);

  const file = openImportFile(filePath);
  const settings = detectSettings(file.name, await readImportFile(file, NULL_TASK_MONITOR), type);
  const sheetName =
    values.sheet &&
    parseChoice(
      '--sheet',
      values.sheet,
      settings.layouts.map(({ sheet }) => sheet.name),
    );
  const layouts = settings.layouts.map((detectedLayout) => {
    const layout = sheetName
      ? { ...detectedLayout, isIncluded: detectedLayout.sheet.name === sheetName }
      : detectedLayout;
    if (!layout.isIncluded) return layout;
    return values.column.reduce(
      applyColumnOption,
      headerRow === undefined ? layout : selectHeaderRow(layout, Number(headerRow)),
    );
  });
  const targets = { ioPoints: [], alarmDefinitions: [], tagDescriptions: [] };
  const preview = await buildPreview({ ...settings, layouts, defaultKind }, targets, NULL_TASK_MONITOR);
  return { fileName: file.name, layouts, preview };
}

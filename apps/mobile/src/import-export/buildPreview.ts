import type { TaskMonitor } from '../domain/common/task';
import type { IoKind } from '../domain/io/types';
import type { Collections } from '../domain/project/collections';
import type { TagDescription } from '../domain/tags/records';
import { planFaultImport, type FaultPlan } from './faults/planFaultImport';
import { planIoImport, type IoPlan } from './io/planIoImport';
import { LIST_LABELS, LIST_TYPES, TABLE_DEFINITIONS, type ListType } from './listTypes';
import type { FileContent } from './read/types';
import { detectSchemaLayouts } from './schema/detectSchemaLayouts';
import { planSchemaImport, type SchemaPlan } from './schema/planSchemaImport';
import { detectListLayouts, listMissingColumns } from './table/detectLayout';
import { quoteCell } from './table/RowReader';
import type { RowMessages, TableLayout } from './table/types';

/** A file and everything that the user can correct about how it is read. */
export interface ImportSettings {
  fileName: string;
  content: FileContent;
  type: ListType;
  layouts: readonly TableLayout[];
  defaultKind: IoKind;
}

export type ImportPlan = IoPlan | FaultPlan | SchemaPlan;

export interface ImportPreview extends RowMessages {
  plan: ImportPlan;
  /** Those that are new or differ from the project's. */
  tagDescriptions: TagDescription[];
}

export type ImportTargets = Pick<Collections, 'ioPoints' | 'alarmDefinitions' | 'tagDescriptions'>;

function detectLayouts(content: FileContent, type: ListType): TableLayout[] {
  if ('layouts' in content) return content.layouts[type] ? [content.layouts[type]] : [];
  const sheets = content.sheets.filter(({ rows }) => rows.length > 0);
  return type === 'schema'
    ? detectSchemaLayouts(sheets)
    : detectListLayouts(sheets, TABLE_DEFINITIONS[type][0]);
}

export function detectSettings(fileName: string, content: FileContent, type: ListType): ImportSettings {
  return { fileName, content, type, layouts: detectLayouts(content, type), defaultKind: 'DI' };
}

/** Throws a message for the user if `settings` do not say where the required values are. */
function assertComplete({ content, type, layouts }: ImportSettings): void {
  if ('layouts' in content && layouts.length === 0) {
    const labels = LIST_TYPES.filter((otherType) => content.layouts[otherType]).map(
      (otherType) => LIST_LABELS[otherType],
    );
    throw new Error(`This is a ${content.formatName}. Import it as: ${labels.join(' or ')}.`);
  }
  if (layouts.length === 0) throw new Error('This file is empty.');
  const includedLayouts = layouts.filter(({ isIncluded }) => isIncluded);
  const [mandatoryTable] = TABLE_DEFINITIONS[type];
  if (!includedLayouts.some(({ definition }) => definition === mandatoryTable))
    throw new Error(`No sheet or section is read as “${mandatoryTable.label}”.`);
  for (const layout of includedLayouts) {
    const labels = listMissingColumns(layout).map(quoteCell);
    if (labels.length === 0) continue;
    const subject = labels.length === 1 ? `column ${labels[0]} is` : `columns ${labels.join(' and ')} are`;
    throw new Error(`The required ${subject} missing in ${layout.sheet.name}.`);
  }
}

/** Works out what the import would do, without changing anything. Throws if the file cannot be imported at all. */
export async function buildPreview(
  settings: ImportSettings,
  targets: ImportTargets,
  monitor: TaskMonitor,
): Promise<ImportPreview> {
  assertComplete(settings);
  const { content, type, defaultKind } = settings;
  const messages: RowMessages = { errors: [], warnings: [], skippedRows: [] };
  const layouts = settings.layouts.filter(({ isIncluded }) => isIncluded);
  const context = { layouts, messages, monitor };
  const planners = {
    io: () => planIoImport(context, targets.ioPoints, defaultKind),
    faults: () => planFaultImport(context, targets.alarmDefinitions),
    schema: () => planSchemaImport(context),
  };
  const plan = await planners[type]();

  const sheetIndexes = new Map<string | undefined, number>(
    layouts.map(({ sheet }, index) => [sheet.name, index]),
  );
  for (const list of [messages.errors, messages.warnings])
    list.sort(
      (left, right) =>
        (sheetIndexes.get(left.sheetName) ?? 0) - (sheetIndexes.get(right.sheetName) ?? 0) ||
        left.rowNumber - right.rowNumber,
    );

  const fileDescriptions = 'layouts' in content ? content.tagDescriptions : [];
  const storedDescriptions = new Map(targets.tagDescriptions.map(({ id, description }) => [id, description]));
  const tagDescriptions = fileDescriptions.filter(
    ({ id, description }) => storedDescriptions.get(id) !== description,
  );
  return { ...messages, plan, tagDescriptions };
}

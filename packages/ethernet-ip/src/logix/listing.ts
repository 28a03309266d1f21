import { createMissingError, EthernetIpError, requireStatusCode, toRequestError } from '../errors';
import type { TagInfo, TagType } from '../types';
import { BITS_PER_WORD, BOOL_ARRAY_WORD, type DataType } from './dataTypes';
import { ExternalAccess, type SymbolRecord } from './definitions/symbolObject';
import { CONTROLLER_SCOPE, type SymbolPage } from './definitions/SymbolTable';
import type { ProgramCache } from './ProgramCache';
import type { ProgramMonitor } from './ProgramMonitor';

/** Structure tags wait for their type names for this many pages, so that template requests fill their packets. */
const PAGES_PER_TEMPLATE_BATCH = 16;
const UNNAMED_STRUCTURE: TagType = { kind: 'raw', name: 'STRUCT' };

interface ScopedSymbol {
  scope: string;
  record: SymbolRecord;
}

function convertDimensions(dataType: DataType | undefined, dimensions: readonly number[]): readonly number[] {
  if (dataType !== BOOL_ARRAY_WORD) return dimensions;
  return dimensions.map((length, axis) => (axis === dimensions.length - 1 ? length * BITS_PER_WORD : length));
}

function describeSymbol(program: ProgramCache, { scope, record }: ScopedSymbol): TagInfo {
  const path = scope === CONTROLLER_SCOPE ? record.name : `${scope}.${record.name}`;
  const elementaryType = record.isStructure ? undefined : program.findSymbolType(record);
  return {
    path,
    name: path,
    type: elementaryType?.type ?? program.templates.findTagType(record.typeId) ?? UNNAMED_STRUCTURE,
    dimensions: convertDimensions(elementaryType, record.dimensions),
    isReadOnly: record.externalAccess !== ExternalAccess.readWrite,
  };
}

/** A program that refuses to be listed is left out. */
async function loadPage(
  program: ProgramCache,
  scope: string,
  pageIndex: number,
): Promise<SymbolPage | undefined> {
  try {
    return await program.symbols.loadPage(scope, pageIndex);
  } catch (error) {
    const statusCode = requireStatusCode(error);
    if (scope !== CONTROLLER_SCOPE) return undefined;
    throw new EthernetIpError('protocol', `The controller did not list its tags (status ${statusCode})`, {
      statusCode,
    });
  }
}

export async function listTags(
  monitor: ProgramMonitor,
  onPage: (tags: readonly TagInfo[]) => void,
): Promise<void> {
  if (!monitor.program.symbols.isEmpty) {
    if (monitor.program.hasChangeDetection) await monitor.detectChange('query');
    else monitor.discardProgram();
  }
  const { program, changeCount } = monitor;
  const deferredSymbols: ScopedSymbol[] = [];
  let pageCount = 0;
  let tagCount = 0;
  const emitSymbols = (symbols: readonly ScopedSymbol[]) => {
    tagCount += symbols.length;
    onPage(symbols.map((symbol) => describeSymbol(program, symbol)));
  };
  const emitDeferredSymbols = async () => {
    const templateIds = new Set(deferredSymbols.map(({ record }) => record.typeId));
    await Promise.all(
      Array.from(templateIds, (id) => program.templates.loadTemplate(id, 'listing').catch(toRequestError)),
    );
    emitSymbols(deferredSymbols.splice(0));
  };

  const scopes = new Set([CONTROLLER_SCOPE]);
  for (const scope of scopes) {
    for (let pageIndex = 0; monitor.changeCount === changeCount; pageIndex += 1) {
      const page = await loadPage(program, scope, pageIndex);
      if (!page) break;
      if (scope === CONTROLLER_SCOPE) page.programScopes.forEach((programScope) => scopes.add(programScope));
      const describedSymbols: ScopedSymbol[] = [];
      for (const record of page.symbols) {
        const needsTemplate = record.isStructure && !program.templates.findTagType(record.typeId);
        (needsTemplate ? deferredSymbols : describedSymbols).push({ scope, record });
      }
      emitSymbols(describedSymbols);
      pageCount += 1;
      if (tagCount === 0 || pageCount % PAGES_PER_TEMPLATE_BATCH === 0) await emitDeferredSymbols();
    }
  }
  await emitDeferredSymbols();
  if (program.hasChangeDetection) await monitor.detectChange('listing');
  if (monitor.changeCount !== changeCount)
    throw new EthernetIpError('protocol', 'The program changed while its tags were being listed');
  program.revision += 1;
}

export async function listMembers(monitor: ProgramMonitor, path: string): Promise<TagInfo[]> {
  const loadDeclaration = async ({ program }: ProgramMonitor) => {
    const variable = program.variables.getTarget(path)?.variable;
    return variable && program.loadDeclaration(variable);
  };
  const { program } = monitor;
  const [firstDeclaration] = await Promise.all([
    loadDeclaration(monitor),
    program.hasChangeDetection && monitor.detectChange('query'),
  ]);
  const declaration = monitor.program === program ? firstDeclaration : await loadDeclaration(monitor);
  if (!declaration) throw createMissingError(`The controller does not list the members of ${path}`);
  return Array.from(declaration.dataType.members?.values() ?? [], ({ name, dataType, dimensions }) => ({
    path: `${path}.${name}`,
    name,
    type: dataType.type,
    dimensions: convertDimensions(dataType, dimensions),
    isReadOnly: declaration.symbol.record.externalAccess !== ExternalAccess.readWrite,
  }));
}

import type { IoKind } from '../../domain/io/types';
import type { TagDescription } from '../../domain/tags/records';
import { IO_TABLE, type IoColumn } from '../io/ioTable';
import { assertRowCount } from '../limits';
import { createFixedLayout, type FixedRow } from '../table/createFixedLayout';
import type { TableLayout } from '../table/types';
import { appendDataMember, getModuleChannelKind } from './moduleAddress';

/** A tag, an alias, or a commented operand. */
export interface LogixSymbol {
  rowNumber: number;
  /** Empty for the controller scope. */
  programName: string;
  /** Without the program prefix. */
  path: string;
  description: string;
  aliasTarget?: string;
}

interface DerivedPoint {
  rowNumber: number;
  address: string;
  kind: IoKind;
  alias?: LogixSymbol;
  aliasDescription?: string;
  comment?: LogixSymbol;
}

/** Ends the resolution of cyclic aliases. */
const MAX_ALIAS_DEPTH = 32;

export function qualifyPath({ programName, path }: Pick<LogixSymbol, 'programName' | 'path'>): string {
  return programName === '' ? path : `Program:${programName}.${path}`;
}

/** Returns a function that replaces a leading alias by its target until it reaches a module tag or a base tag. */
function createAliasResolver(symbols: readonly LogixSymbol[]) {
  const symbolsByPath = new Map(symbols.map((symbol) => [qualifyPath(symbol).toLowerCase(), symbol]));
  return (symbol: LogixSymbol): string => {
    let path = symbol.aliasTarget ?? symbol.path;
    let { programName } = symbol;
    for (let depth = 0; depth < MAX_ALIAS_DEPTH; depth += 1) {
      const rootName = /^[^.[]*/.exec(path)?.[0] ?? '';
      if (rootName.includes(':')) break;
      // A program tag hides a controller tag of the same name.
      const root =
        symbolsByPath.get(qualifyPath({ programName, path: rootName }).toLowerCase()) ??
        symbolsByPath.get(rootName.toLowerCase());
      if (root?.aliasTarget === undefined) break;
      path = root.aliasTarget + path.slice(rootName.length);
      programName = root.programName;
    }
    return path;
  };
}

/**
 * Derives one point per module channel that has an alias or a comment, and the descriptions of all symbols.
 * `outputEchoTags` holds the lower-case `:I` tags of output cards, whose members mirror the outputs.
 */
export function derivePoints(
  symbols: readonly LogixSymbol[],
  outputEchoTags: ReadonlySet<string>,
  invalidRows: readonly FixedRow<IoColumn>[] = [],
): { layout: TableLayout; tagDescriptions: TagDescription[] } {
  const resolveAliases = createAliasResolver(symbols);
  const pointsByAddress = new Map<string, DerivedPoint>();
  const descriptionsById = new Map<string, TagDescription>();
  const rows = [...invalidRows];
  const addDescription = (path: string, description: string | undefined) => {
    const id = path.toLowerCase();
    if (id && description && !descriptionsById.has(id)) descriptionsById.set(id, { id, path, description });
  };

  for (const symbol of symbols) {
    const { rowNumber, aliasTarget, description } = symbol;
    addDescription(qualifyPath(symbol), description);
    const address = appendDataMember(resolveAliases(symbol));
    if (!address.includes(':')) continue;
    const key = address.toLowerCase();
    const kind = outputEchoTags.has(key.split('.', 1)[0] ?? '') ? undefined : getModuleChannelKind(address);
    if (!kind) {
      if (aliasTarget !== undefined)
        rows.push({ rowNumber, skipReason: 'Not a wired channel.', values: { tag: symbol.path, address } });
      continue;
    }
    const point = pointsByAddress.get(key) ?? { rowNumber, address, kind };
    pointsByAddress.set(key, point);
    if (aliasTarget === undefined) {
      if (!point.comment?.description) point.comment = symbol;
      continue;
    }
    if (point.alias)
      rows.push({
        rowNumber,
        skipReason: `Another name for ${point.alias.path}.`,
        values: { tag: symbol.path, address },
      });
    else Object.assign(point, { alias: symbol, rowNumber, address });
    point.aliasDescription ||= description;
  }
  assertRowCount(descriptionsById.size);

  for (const { rowNumber, address, kind, alias, aliasDescription, comment } of pointsByAddress.values()) {
    const tag = alias ? qualifyPath(alias) : comment && appendDataMember(qualifyPath(comment));
    const description = comment?.description || aliasDescription;
    addDescription(address, description);
    rows.push({ rowNumber, values: { tag, address, kind, description } });
  }
  rows.sort((left, right) => left.rowNumber - right.rowNumber);
  return { layout: createFixedLayout(IO_TABLE, rows), tagDescriptions: [...descriptionsById.values()] };
}

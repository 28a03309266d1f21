import { REPLY_HEADER_SIZE } from '../../cip/message';
import { encodeSymbolicPath } from '../../cip/segments';
import { hasUsableData } from '../../cip/status';
import { encodeReadTag, MAX_TYPE_FIELD_SIZE } from '../../cip/tagServices';
import type { Priority } from '../../transport/RequestQueue';
import type { ProgramCache } from '../ProgramCache';
import type { DefinitionCheck } from './DefinitionCheck';
import { listScopeSegments, SymbolAttribute, type SymbolRecord } from './symbolObject';
import { SymbolTable } from './SymbolTable';

/**
 * Checks that show for many tags at once that none has become an array, on a controller without change detection.
 *
 * A Logix lists every tag. If a listing of the types alone (6 bytes per symbol) is unchanged, so is the number of
 * arrays. If each known array is also still one, no other name can be. A Micro800 omits some arrays from its listing,
 * so there the check is the page that holds the tag's name.
 */
export class ScalarCheckCache {
  /** By lower-case scope name. Undefined while loading, or if the scope has an array that cannot be read. */
  private readonly checksByScope = new Map<string, readonly DefinitionCheck[] | undefined>();

  constructor(private readonly program: ProgramCache) {}

  /** Tags that share their checks get the same object. Uses only the definitions that are already loaded. */
  findChecks(scope: string, name: string): DefinitionCheck | readonly DefinitionCheck[] | undefined {
    const { symbols, profile } = this.program;
    const symbol = symbols.findSymbol(scope, name);
    if (symbol?.record.dimensionCount !== 0) return undefined;
    return profile.family === 'logix' ? this.checksByScope.get(scope.toLowerCase()) : symbol.page.check;
  }

  /** Only the first call for a scope sends requests. */
  async loadChecks(scope: string, priority: Priority): Promise<void> {
    const { program, checksByScope } = this;
    const key = scope.toLowerCase();
    if (checksByScope.has(key)) return;
    checksByScope.set(key, undefined);
    const pages = await program.symbols.loadAllPages(scope, priority);
    if (program.profile.family === 'logix') {
      const arrays = pages.flatMap(({ symbols }) =>
        symbols.filter(({ dimensionCount }) => dimensionCount > 0),
      );
      checksByScope.set(key, await this.loadArrayChecks(scope, arrays, priority));
    }
    program.revision += 1;
  }

  private async loadArrayChecks(
    scope: string,
    arrays: readonly SymbolRecord[],
    priority: Priority,
  ): Promise<DefinitionCheck[] | undefined> {
    const { batcher } = this.program;
    const arrayChecks = arrays.map((record) => this.createArrayCheck(scope, record));
    const [typePages, ...outcomes] = await Promise.all([
      new SymbolTable(batcher.transport, [SymbolAttribute.type]).loadAllPages(scope, priority),
      ...arrayChecks.map(async (check) => check.isSatisfied(await batcher.sendQuery(check, priority))),
    ]);
    const arrayCount = typePages.reduce((count, page) => count + page.arrayCount, 0);
    if (arrayCount !== arrays.length || outcomes.includes(false)) return undefined;
    return typePages.map(({ check }) => check).concat(arrayChecks);
  }

  /** Reads the first element by its subscript, which a scalar refuses. */
  private createArrayCheck(scope: string, record: SymbolRecord): DefinitionCheck {
    const { program } = this;
    const indices = new Array<number>(record.dimensionCount).fill(0);
    const path = encodeSymbolicPath([...listScopeSegments(scope), { name: record.name, indices }]) ?? [];
    const elementSize = program.findSymbolType(record)?.byteSize ?? program.batcher.transport.maxMessageSize;
    return {
      request: encodeReadTag(path, 1),
      replySize: REPLY_HEADER_SIZE + MAX_TYPE_FIELD_SIZE + elementSize,
      isSatisfied: hasUsableData,
    };
  }
}

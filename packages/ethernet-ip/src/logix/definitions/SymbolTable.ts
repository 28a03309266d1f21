import { getReplyData } from '../../cip/message';
import { createStatusError, GeneralStatus, hasUsableData } from '../../cip/status';
import { createMalformedReplyError, EthernetIpError } from '../../errors';
import type { Priority } from '../../transport/RequestQueue';
import type { Transport } from '../../transport/Transport';
import { createReplayCheck, type DefinitionCheck } from './DefinitionCheck';
import {
  decodeSymbolPage,
  encodeSymbolPageRequest,
  ExternalAccess,
  SymbolAttribute,
  type SymbolRecord,
} from './symbolObject';

export const CONTROLLER_SCOPE = '';
export const PROGRAM_SCOPE_PATTERN = /^Program:/i;
const HIDDEN_NAME_PATTERN = /^(__|(Map|Cxn|Task|Routine|Program):|$)/;
export const REQUIRED_ATTRIBUTE_IDS = [
  SymbolAttribute.name,
  SymbolAttribute.type,
  SymbolAttribute.dimensions,
];
/** Exceeds what any controller can hold, and ends a listing that would otherwise be endless. */
const MAX_RECORD_COUNT = 500_000;

export interface SymbolPage {
  symbols: SymbolRecord[];
  programScopes: string[];
  /** Includes hidden arrays, except those of the system. */
  arrayCount: number;
  check: DefinitionCheck;
}

export interface ListedSymbol {
  record: SymbolRecord;
  page: SymbolPage;
}

interface Scope {
  name: string;
  pages: SymbolPage[];
  symbolsByName: Map<string, ListedSymbol>;
  /** Undefined once the last page is loaded. */
  nextInstanceId?: number;
  pendingPage?: Promise<void>;
}

/** The symbols of each scope, loaded page by page as far as a listing or a lookup needs them. */
export class SymbolTable {
  private readonly scopesByName = new Map<string, Scope>();
  private recordCount = 0;

  constructor(
    private readonly transport: Transport,
    /** Replaced by REQUIRED_ATTRIBUTE_IDS if the controller refuses them. */
    private attributeIds: readonly number[],
  ) {}

  get isEmpty(): boolean {
    return this.scopesByName.size === 0;
  }

  findSymbol(scopeName: string, name: string): ListedSymbol | undefined {
    return this.scopesByName.get(scopeName.toLowerCase())?.symbolsByName.get(name.toLowerCase());
  }

  /** Lists the checks which show that a symbol is still absent from a completely loaded scope. */
  listPageChecks(scopeName: string): DefinitionCheck[] {
    return this.getScope(scopeName).pages.map(({ check }) => check);
  }

  /** Loads pages until one contains the symbol. Resolves with undefined if it is not listed. */
  async loadSymbol(scopeName: string, name: string, priority: Priority): Promise<ListedSymbol | undefined> {
    const scope = this.getScope(scopeName);
    while (!this.findSymbol(scopeName, name) && scope.nextInstanceId !== undefined)
      await this.loadNextPage(scope, priority);
    return this.findSymbol(scopeName, name);
  }

  /** Resolves with undefined after the last page. */
  async loadPage(scopeName: string, pageIndex: number): Promise<SymbolPage | undefined> {
    const scope = this.getScope(scopeName);
    while (pageIndex >= scope.pages.length && scope.nextInstanceId !== undefined)
      await this.loadNextPage(scope, 'listing');
    return scope.pages[pageIndex];
  }

  async loadAllPages(scopeName: string, priority: Priority): Promise<readonly SymbolPage[]> {
    const scope = this.getScope(scopeName);
    while (scope.nextInstanceId !== undefined) await this.loadNextPage(scope, priority);
    return scope.pages;
  }

  private getScope(name: string): Scope {
    const key = name.toLowerCase();
    const scope = this.scopesByName.get(key) ?? {
      name,
      pages: [],
      symbolsByName: new Map(),
      nextInstanceId: 0,
    };
    this.scopesByName.set(key, scope);
    return scope;
  }

  private loadNextPage(scope: Scope, priority: Priority): Promise<void> {
    return (scope.pendingPage ??= this.requestPage(scope, priority, this.attributeIds).finally(() => {
      scope.pendingPage = undefined;
    }));
  }

  private async requestPage(
    scope: Scope,
    priority: Priority,
    attributeIds: readonly number[],
  ): Promise<void> {
    let nextInstanceId = scope.nextInstanceId ?? 0;
    const request = encodeSymbolPageRequest(scope.name, nextInstanceId, attributeIds);
    const reply = await this.transport.send(request, priority);
    if (!hasUsableData(reply)) {
      if (attributeIds === REQUIRED_ATTRIBUTE_IDS || reply.isFrameRejected) throw createStatusError(reply);
      return this.requestPage(scope, priority, REQUIRED_ATTRIBUTE_IDS);
    }
    const data = getReplyData(reply);
    const records = decodeSymbolPage(data, attributeIds);
    const isLastPage = reply.status === GeneralStatus.success;
    if (records.length === 0 && !isLastPage)
      throw createMalformedReplyError('a page of the tag list is empty');
    for (const { instanceId } of records) {
      if (instanceId < nextInstanceId)
        throw createMalformedReplyError(`symbol ${instanceId} is out of order`);
      nextInstanceId = instanceId + 1;
    }
    if (this.recordCount + records.length > MAX_RECORD_COUNT)
      throw new EthernetIpError('protocol', `The controller lists more than ${MAX_RECORD_COUNT} tags`);

    const page: SymbolPage = {
      symbols: records.filter(
        ({ name, isSystem, externalAccess }) =>
          !isSystem && externalAccess !== ExternalAccess.none && !HIDDEN_NAME_PATTERN.test(name),
      ),
      programScopes: records.map(({ name }) => name).filter((name) => PROGRAM_SCOPE_PATTERN.test(name)),
      arrayCount: records.filter(({ isSystem, dimensionCount }) => !isSystem && dimensionCount > 0).length,
      check: createReplayCheck({ request, replySize: this.transport.maxMessageSize }, data, isLastPage),
    };
    this.attributeIds = attributeIds;
    this.recordCount += records.length;
    scope.pages.push(page);
    scope.nextInstanceId = isLastPage ? undefined : nextInstanceId;
    for (const record of page.symbols) scope.symbolsByName.set(record.name.toLowerCase(), { record, page });
  }
}

import type { CipReply } from '../cip/message';
import type { ReadPriority, ReadResult } from '../drivers/Driver';
import { toRequestError, type EthernetIpError } from '../errors';
import { runLookup, type PendingLookup } from '../drivers/runLookup';
import { parseTagPath, type TagPath } from '../tagPath';
import type { Batcher, Packet } from '../transport/Batcher';
import { INVALID_PATH_ERROR, type DeclarationCache } from './DeclarationCache';
import {
  createSingleReader,
  selectBit,
  ValueReaderBuilder,
  type ReadItem,
  type ValueReader,
} from './valueReaders';

interface PlannedPath extends TagPath {
  reader?: ValueReader;
  lookupError?: EthernetIpError;
  /** How the next cycle obtains the declaration; undefined if it keeps the reader. */
  nextLookup: 'cached' | 'reload' | undefined;
  /** The type name of the last result; empty if that was an error. */
  lastTypeName?: string;
}

/** Reads one set of paths, cycle after cycle. Equal requests, such as those for the bits of a word, are sent once. */
export class VariableReadPlan {
  pendingLookup?: PendingLookup;
  private readonly plannedPaths: (PlannedPath | undefined)[];
  private packets?: Packet<ReadItem>[];
  private declarationRevision = 0;

  constructor(
    private readonly batcher: Batcher,
    readonly declarations: DeclarationCache,
    paths: readonly string[],
  ) {
    this.plannedPaths = paths.map(parseTagPath).map((path) => path && { ...path, nextLookup: 'cached' });
  }

  async runCycle(priority: ReadPriority, lookupTimeoutMs: number): Promise<ReadResult[]> {
    const timeoutError = await this.updateReaders(priority, lookupTimeoutMs).then(
      () => undefined,
      toRequestError,
    );
    // A lookup that outlasts its timeout replaces readers while this cycle is in progress.
    const readers = this.plannedPaths.map((path) => path?.reader);
    const getReply = await this.sendRequests(readers, priority);
    return this.plannedPaths.map((path, index) => {
      const reader = readers[index];
      if (!path || !reader)
        return { error: path?.lookupError ?? (path && timeoutError) ?? INVALID_PATH_ERROR };
      let result: ReadResult;
      try {
        result = selectBit(reader.decodeValue(getReply), path.bitIndex);
      } catch (error) {
        result = { error: toRequestError(error) };
      }
      // These controllers have no change detection, but a path that changes type, fails or recovers hints at a download.
      const typeName = result.error ? '' : result.type.name;
      if (path.lastTypeName === undefined ? result.error : typeName !== path.lastTypeName)
        path.nextLookup = 'reload';
      path.lastTypeName = typeName;
      return result;
    });
  }

  private async updateReaders(priority: ReadPriority, timeoutMs: number): Promise<void> {
    if (this.declarationRevision !== this.declarations.revision) {
      this.declarationRevision = this.declarations.revision;
      for (const path of this.plannedPaths) if (path) path.nextLookup ??= 'cached';
    }
    const paths = this.plannedPaths.filter((path): path is PlannedPath => path?.nextLookup !== undefined);
    if (paths.length === 0) return;
    await runLookup(this, timeoutMs, () =>
      Promise.all(
        paths.map((path) => this.updateReader(path, priority === 'read' || path.nextLookup === 'reload')),
      ),
    );
  }

  private async updateReader(path: PlannedPath, reloadsVariable: boolean): Promise<void> {
    const { segments } = path;
    try {
      const declaration = await this.declarations.findDeclaration(segments, reloadsVariable);
      const builder = new ValueReaderBuilder(this.declarations, this.batcher.transport.maxMessageSize);
      path.reader = declaration
        ? await builder.buildReader(segments, declaration)
        : createSingleReader(segments);
      path.nextLookup = undefined;
    } catch (error) {
      path.lookupError = toRequestError(error);
      path.reader = undefined;
    }
    this.packets = undefined;
  }

  /** Resolves with a function that returns an item's reply, or throws the failure of its packet. */
  private async sendRequests(readers: readonly (ValueReader | undefined)[], priority: ReadPriority) {
    const { batcher } = this;
    if (!this.packets) {
      const items = readers.flatMap((reader) => reader?.items ?? []);
      this.packets = batcher.createPackets([...new Map(items.map((item) => [item.key, item])).values()]);
      if (priority === 'poll') batcher.transport.expandPool(this.packets.length);
    }
    const outcomesByKey = new Map<string, CipReply | EthernetIpError>();
    await Promise.all(
      this.packets.map(async (packet) => {
        const replies = await batcher.sendPacket(packet, priority).catch(toRequestError);
        packet.items.forEach(({ key }, index) =>
          outcomesByKey.set(key, Array.isArray(replies) ? (replies[index] as CipReply) : replies),
        );
      }),
    );
    return ({ key }: ReadItem): CipReply => {
      const outcome = outcomesByKey.get(key);
      if (outcome instanceof Error) throw outcome;
      return outcome as CipReply;
    };
  }
}

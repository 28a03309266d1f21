import type { Bytes } from '../bytes';
import {
  EMPTY_PACKET_REPLY_SIZE,
  EMPTY_PACKET_REQUEST_SIZE,
  OFFSET_FIELD_SIZE,
} from '../cip/multipleService';

export interface BatchItem {
  request: Bytes;
  /** The expected size of the whole reply, including its four-byte header. */
  replySize: number;
  /** An item that is sent directly after this one, in the same packet if both fit into one. */
  successor?: this;
}

interface Bin<Item> {
  items: Item[];
  freeRequestSize: number;
  freeReplySize: number;
}

/** Bounds the cost of assigning one item when there are many packets. */
const MAX_CANDIDATE_COUNT = 16;

function getRequestSize({ request, successor }: BatchItem): number {
  return OFFSET_FIELD_SIZE + request.length + (successor ? getRequestSize(successor) : 0);
}

function getReplySize({ replySize, successor }: BatchItem): number {
  return OFFSET_FIELD_SIZE + replySize + (successor ? getReplySize(successor) : 0);
}

/** Appends `item` and its successors to `sequence`, and returns that. */
export function appendSequence<Item extends BatchItem>(sequence: Item[], item: Item): Item[] {
  sequence.push(item);
  return item.successor ? appendSequence(sequence, item.successor) : sequence;
}

/**
 * Distributes items over few Multiple Service Packets, so that neither a request nor an expected reply exceeds
 * `maxMessageSize`. Each packet keeps space for `trailer`. An oversized item gets a packet of its own.
 */
export function packRequests<Item extends BatchItem>(
  items: readonly Item[],
  maxMessageSize: number,
  trailer?: BatchItem,
): Item[][] {
  const requestCapacity =
    maxMessageSize - EMPTY_PACKET_REQUEST_SIZE - (trailer ? getRequestSize(trailer) : 0);
  const replyCapacity = maxMessageSize - EMPTY_PACKET_REPLY_SIZE - (trailer ? getReplySize(trailer) : 0);
  const createBin = (): Bin<Item> => ({
    items: [],
    freeRequestSize: requestCapacity,
    freeReplySize: replyCapacity,
  });

  const packets: Item[][] = [];
  const largeItems: Item[] = [];
  const smallItems: Item[] = [];
  let totalRequestSize = 0;
  let totalReplySize = 0;
  for (const item of items) {
    const requestSize = getRequestSize(item);
    const replySize = getReplySize(item);
    if (requestSize > requestCapacity || replySize > replyCapacity) {
      for (const part of appendSequence([], item)) packets.push([part]);
      continue;
    }
    (replySize > requestSize * 2 ? largeItems : smallItems).push(item);
    totalRequestSize += requestSize;
    totalReplySize += replySize;
  }
  const minBinCount = Math.ceil(Math.max(totalRequestSize / requestCapacity, totalReplySize / replyCapacity));
  if (minBinCount === 1 && packets.length === 0) return [items.reduce<Item[]>(appendSequence, [])];

  // Assigning the items round-robin, large replies first, lets each packet use both of its directions.
  const bins = Array.from({ length: minBinCount }, createBin);
  let binIndex = 0;
  for (const item of largeItems.sort((left, right) => right.replySize - left.replySize).concat(smallItems)) {
    const requestSize = getRequestSize(item);
    const replySize = getReplySize(item);
    const hasSpace = (bin?: Bin<Item>) =>
      bin && bin.freeRequestSize >= requestSize && bin.freeReplySize >= replySize;
    let bin: Bin<Item> | undefined;
    for (let count = Math.min(bins.length, MAX_CANDIDATE_COUNT); count > 0 && !hasSpace(bin); count -= 1)
      bin = bins[binIndex++ % bins.length];
    if (!hasSpace(bin)) bin = bins.at(-1);
    if (!bin || !hasSpace(bin)) bins.push((bin = createBin()));
    appendSequence(bin.items, item);
    bin.freeRequestSize -= requestSize;
    bin.freeReplySize -= replySize;
  }
  return bins.map((bin) => bin.items).concat(packets);
}

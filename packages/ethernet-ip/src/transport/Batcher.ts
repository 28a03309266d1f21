import type { Bytes } from '../bytes';
import { checkReplyService, type CipReply } from '../cip/message';
import {
  decodeMultipleServiceReply,
  EMPTY_PACKET_REPLY_SIZE,
  encodeMultipleServiceRequest,
  OFFSET_FIELD_SIZE,
} from '../cip/multipleService';
import { GeneralStatus, isOverflowStatus } from '../cip/status';
import { decodeOptional } from '../errors';
import { appendSequence, packRequests, type BatchItem } from './packRequests';
import type { Priority } from './RequestQueue';
import type { Transport } from './Transport';

/** An encoded message that can be sent any number of times. */
export interface Packet<Item extends BatchItem = BatchItem> {
  items: readonly Item[];
  /** The items' requests, followed by the trailer's if it fits. */
  requests: readonly Bytes[];
  message: Bytes;
}

interface CollectedItem extends BatchItem {
  resolve(reply: CipReply): void;
  reject(error: unknown): void;
}

function encodeMessage(requests: readonly Bytes[]): Bytes {
  return requests.length === 1 ? (requests[0] as Bytes) : encodeMultipleServiceRequest(requests);
}

/**
 * Sends reads and queries in Multiple Service Packets, or one by one if the device lacks that service. It may send
 * a request twice, so it must not carry writes.
 */
export class Batcher {
  private readonly collectedItems = new Map<Priority, CollectedItem[]>();

  constructor(
    readonly transport: Transport,
    public supportsBatching: boolean,
  ) {}

  /** Returns the fractional number of packets that items of these sizes in bytes fill. */
  estimatePacketCount(itemSizes: readonly number[]): number {
    if (!this.supportsBatching) return itemSizes.length;
    return itemSizes.reduce((sum, size) => sum + size, 0) / this.transport.maxMessageSize;
  }

  /** `trailer` is appended to each packet in which it fits. */
  createPackets<Item extends BatchItem>(items: readonly Item[], trailer?: BatchItem): Packet<Item>[] {
    if (!this.supportsBatching)
      return items
        .reduce<Item[]>(appendSequence, [])
        .map((item) => ({ items: [item], requests: [item.request], message: item.request }));
    const { maxMessageSize } = this.transport;
    return packRequests(items, maxMessageSize, trailer).map((packetItems) => {
      const requests = packetItems.map((item) => item.request);
      if (trailer) {
        const replySize = [...packetItems, trailer].reduce(
          (size, item) => size + OFFSET_FIELD_SIZE + item.replySize,
          EMPTY_PACKET_REPLY_SIZE,
        );
        const allRequests = [...requests, trailer.request];
        const message = encodeMessage(allRequests);
        if (Math.max(replySize, message.length) <= maxMessageSize)
          return { items: packetItems, requests: allRequests, message };
      }
      return { items: packetItems, requests, message: encodeMessage(requests) };
    });
  }

  /** Resolves with one reply per request. A packet that the device refuses for its size is split. */
  async sendPacket({ requests, message }: Omit<Packet, 'items'>, priority: Priority): Promise<CipReply[]> {
    if (requests.length === 1) return [await this.transport.send(message, priority)];
    if (!this.supportsBatching)
      return Promise.all(requests.map((request) => this.transport.send(request, priority)));

    const reply = await this.transport.send(message, priority);
    const decodeItems = () => {
      const items = decodeMultipleServiceReply(reply, requests.length);
      for (let index = 0; index < items.length; index += 1)
        checkReplyService(items[index] as CipReply, requests[index] as Bytes);
      return items;
    };
    const { status } = reply;
    if (
      status === GeneralStatus.success ||
      (status === GeneralStatus.embeddedServiceError && reply.dataLength > 0)
    )
      return decodeItems();
    const partialItems = status === GeneralStatus.partialTransfer && decodeOptional(decodeItems);
    if (partialItems) return partialItems;

    // A rejected frame may be due to one item, so it says nothing about support for batching.
    if (status === GeneralStatus.serviceNotSupported)
      this.supportsBatching &&= reply.isFrameRejected === true;
    else if (status !== GeneralStatus.embeddedServiceError && !isOverflowStatus(reply))
      return requests.map(() => ({ ...reply, dataLength: 0 }));
    const halves = [requests.slice(0, requests.length >> 1), requests.slice(requests.length >> 1)];
    const replies = halves.map((half) =>
      this.sendPacket({ requests: half, message: encodeMessage(half) }, priority),
    );
    return (await Promise.all(replies)).flat();
  }

  /** Sends `item` together with the others of its priority that are requested in the same microtask. */
  sendItem({ request, replySize }: BatchItem, priority: Priority): Promise<CipReply> {
    return new Promise((resolve, reject) => {
      const items = this.collectedItems.get(priority) ?? [];
      this.collectedItems.set(priority, items);
      if (items.push({ request, replySize, resolve, reject }) === 1)
        void Promise.resolve().then(() => this.flushItems(items, priority));
    });
  }

  /** Like `sendItem`, but repeats the request alone if its reply did not fit into the shared packet. */
  async sendQuery(item: BatchItem, priority: Priority): Promise<CipReply> {
    if (item.replySize >= this.transport.maxMessageSize) return this.transport.send(item.request, priority);
    const reply = await this.sendItem(item, priority);
    return isOverflowStatus(reply) ? this.transport.send(item.request, priority) : reply;
  }

  private flushItems(items: readonly CollectedItem[], priority: Priority): void {
    this.collectedItems.delete(priority);
    for (const packet of this.createPackets(items)) {
      this.sendPacket(packet, priority).then(
        (replies) => packet.items.forEach((item, index) => item.resolve(replies[index] as CipReply)),
        (error: unknown) => packet.items.forEach((item) => item.reject(error)),
      );
    }
  }
}

import { concatenateBytes, createDataView, getViewBytes } from '../../bytes';
import type { CipReply } from '../../cip/message';
import { createStatusError, GeneralStatus, hasUsableData, isOverflowStatus } from '../../cip/status';
import { createMalformedReplyError } from '../../errors';
import type { Batcher } from '../../transport/Batcher';
import type { Priority } from '../../transport/RequestQueue';
import { findBuiltInType } from '../dataTypes';
import { decodeTagData, encodeReadTagFragmented, type TagData } from '../../cip/tagServices';
import type { ReadOperation } from './ReadPlan';

const MAX_EMPTY_FRAGMENT_COUNT = 4;
/** Turns the space reserved for a DINT into enough for a STRING in one step. */
const REPLY_SIZE_GROWTH_FACTOR = 10;

function decodeFragment(reply: CipReply): TagData | undefined {
  if (!hasUsableData(reply)) throw createStatusError(reply);
  return reply.status === GeneralStatus.success || reply.dataLength > 0 ? decodeTagData(reply) : undefined;
}

function findReplyType({ variable: { dataType } }: ReadOperation, { typeField }: TagData) {
  return dataType?.typeField === typeField ? dataType : findBuiltInType(typeField);
}

/** The rest of the data is useless to a probe, and to a read whose structure has no template yet. */
function isSufficient(operation: ReadOperation, fragment: TagData): boolean {
  return !fragment.isPartial || operation.selections.length === 0 || !findReplyType(operation, fragment);
}

async function readFragments(
  { transport }: Batcher,
  operation: ReadOperation,
  priority: Priority,
  firstFragment?: TagData,
): Promise<TagData> {
  const deadlineMs = performance.now() + transport.endpoint.timeoutMs;
  const fragments = firstFragment ? [firstFragment] : [];
  let length = firstFragment?.length ?? 0;
  for (let emptyCount = 0; emptyCount < MAX_EMPTY_FRAGMENT_COUNT;) {
    const request = encodeReadTagFragmented(operation.path, operation.elementCount, length);
    const fragment = decodeFragment(await transport.send(request, priority));
    emptyCount = fragment?.length ? 0 : emptyCount + 1;
    if (!fragment) continue;
    if (length === 0 && isSufficient(operation, fragment)) return fragment;
    fragments.push(fragment);
    length += fragment.length;
    if (fragment.typeField !== fragments[0]?.typeField)
      throw createMalformedReplyError('fragments differ in type');
    if (!fragment.isPartial) {
      const bytes = concatenateBytes(
        fragments.map((part) => getViewBytes(part.view, part.offset, part.length)),
      );
      return { ...fragment, view: createDataView(bytes), offset: 0, length };
    }
    const elementSize = findReplyType(operation, fragment)?.byteSize;
    if (
      elementSize === undefined
        ? performance.now() > deadlineMs
        : length >= elementSize * operation.elementCount
    )
      throw createMalformedReplyError(`a fragmented read does not end after ${length} bytes`);
  }
  throw createMalformedReplyError(`${MAX_EMPTY_FRAGMENT_COUNT} consecutive fragments are empty`);
}

/** Obtains the data of a read whose first reply did not fit into its packet. */
export async function completeRead(
  batcher: Batcher,
  operation: ReadOperation,
  firstReply: CipReply,
  priority: Priority,
): Promise<TagData> {
  const { request, elementCount } = operation;
  let reply = firstReply;
  for (let { replySize } = operation; ;) {
    const lackedSpace = batcher.supportsBatching && isOverflowStatus(reply) && !hasUsableData(reply);
    const fragment = lackedSpace ? undefined : decodeFragment(reply);
    if (fragment && isSufficient(operation, fragment)) return fragment;
    replySize *= REPLY_SIZE_GROWTH_FACTOR;
    // One element that fits into a packet is read again, because fragments can come from different scans.
    const elementSize = (fragment && findReplyType(operation, fragment)?.byteSize) ?? 0;
    if (fragment?.length && (elementCount > 1 || elementSize > batcher.transport.maxMessageSize))
      return readFragments(batcher, operation, priority, fragment);
    if (replySize > batcher.transport.maxMessageSize) return readFragments(batcher, operation, priority);
    reply = await batcher.sendItem({ request, replySize }, priority);
  }
}

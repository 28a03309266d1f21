import { hasPrefix } from '../../bytes';
import { getReplyData, type CipReply } from '../../cip/message';
import { GeneralStatus, hasUsableData, isResourceShortage } from '../../cip/status';
import { encodeReadTag } from '../../cip/tagServices';
import type { BatchItem } from '../../transport/packRequests';

const ERROR_REPLY_SIZE = 6;

/**
 * A request that shows whether a cached definition is still current. On a controller without change detection, each
 * read that depends on a definition is followed by its checks.
 */
export interface DefinitionCheck extends BatchItem {
  isSatisfied(reply: CipReply): boolean;
}

/**
 * Checks that the request from which a definition was decoded still returns the same data. If `isComplete`, no
 * further data may follow.
 */
export function createReplayCheck(
  { request, replySize }: BatchItem,
  expectedData: Uint8Array,
  isComplete = false,
): DefinitionCheck {
  const hasExpectedEnd = (reply: CipReply) =>
    isComplete
      ? reply.status === GeneralStatus.success && reply.dataLength === expectedData.length
      : hasUsableData(reply);
  return {
    request,
    replySize,
    isSatisfied: (reply) => hasExpectedEnd(reply) && hasPrefix(getReplyData(reply), expectedData),
  };
}

/** Checks that the variable at `path` has no more than `length` elements. */
export function createLengthCheck(path: readonly number[], length: number): DefinitionCheck {
  return {
    request: encodeReadTag(path, length + 1),
    replySize: ERROR_REPLY_SIZE,
    isSatisfied: (reply) => !hasUsableData(reply) && !isResourceShortage(reply),
  };
}

import { hasPrefix } from '../../bytes';
import { getReplyData, type CipReply } from '../../cip/message';
import { hasUsableData } from '../../cip/status';
import type { BatchItem } from '../../transport/packRequests';

/**
 * A request that shows whether a cached definition is still current. On a controller without change detection, each
 * read that depends on a definition is followed by its checks.
 */
export interface DefinitionCheck extends BatchItem {
  isSatisfied(reply: CipReply): boolean;
}

/** Checks that the request from which a definition was decoded still returns the same data. */
export function createReplayCheck(item: BatchItem, expectedData: Uint8Array): DefinitionCheck {
  return {
    ...item,
    isSatisfied: (reply) => hasUsableData(reply) && hasPrefix(getReplyData(reply), expectedData),
  };
}

import type { Bytes } from '../bytes';
import type { CipReply } from '../cip/message';

const EXPIRY_MS = 60_000;

/** Remembers the requests that the device rejected as frames, because each repetition would cost a session. */
export class RejectionCache {
  private readonly replies = new Map<string, CipReply>();
  private expiresAtMs = 0;

  findReply(message: Bytes): CipReply | undefined {
    if (this.replies.size === 0) return undefined;
    if (performance.now() > this.expiresAtMs) this.replies.clear();
    return this.replies.get(message.join());
  }

  addReply(message: Bytes, reply: CipReply): void {
    if (this.replies.size === 0) this.expiresAtMs = performance.now() + EXPIRY_MS;
    this.replies.set(message.join(), reply);
  }
}

import { latin1toString } from '@exodus/bytes/single-byte.js';

import {
  encodeAttributeIds,
  encodeRequest,
  getReplyData,
  REPLY_HEADER_SIZE,
  Service,
  type CipReply,
} from '../cip/message';
import { encodeObjectPath } from '../cip/segments';
import { GeneralStatus } from '../cip/status';
import type { Batcher } from '../transport/Batcher';
import type { BatchItem } from '../transport/packRequests';
import type { Priority } from '../transport/RequestQueue';
import { ProgramCache, type ControllerProfile } from './ProgramCache';

/** These attributes of class 0xAC change with every download and every online edit of a tag or a type. */
export const CHANGE_DETECTION_QUERY: BatchItem = {
  request: encodeRequest(
    Service.getAttributeList,
    encodeObjectPath(0xac, 1),
    encodeAttributeIds([1, 2, 3, 4, 10]),
  ),
  replySize: 48,
};

function decodeFingerprint(reply?: CipReply): string | undefined {
  return reply?.status === GeneralStatus.success && reply.dataLength > 0
    ? latin1toString(getReplyData(reply))
    : undefined;
}

/** Owns the current ProgramCache, and replaces it on any sign that the program has changed. */
export class ProgramMonitor {
  program: ProgramCache;
  changeCount = 0;
  /** The query to append to each read packet. Undefined until the controller has answered it once. */
  changeDetectionQuery?: BatchItem;
  private unsentDetection?: Promise<void>;

  constructor(
    private readonly batcher: Batcher,
    private readonly profile: ControllerProfile,
    private readonly onProgramChanged: () => void,
    changeDetectionReply?: CipReply,
  ) {
    this.program = this.createProgram(decodeFingerprint(changeDetectionReply));
  }

  /** Sends the change detection query. It fails during a download, so a refusal does not disable it. */
  async detectChange(priority: Priority): Promise<void> {
    if (this.profile.family !== 'logix') return;
    // Callers share a query only until it is sent, because each needs a reply that follows its own reads.
    await (this.unsentDetection ??= this.sendDetection(priority));
  }

  /** `program` is the one that was current when the query was sent. */
  compareFingerprint(program: ProgramCache, reply: CipReply): void {
    const fingerprint = decodeFingerprint(reply);
    if (program !== this.program || fingerprint === program.fingerprint) return;

    this.program = this.createProgram(fingerprint);
    this.changeCount += 1;
    this.onProgramChanged();
  }

  /** Reports a reply that contradicts what `program` has cached. */
  reportChange(program: ProgramCache): void {
    if (program !== this.program) return;
    this.discardProgram();
    this.changeCount += 1;
    this.onProgramChanged();
  }

  discardProgram(): void {
    this.program = this.createProgram(this.program.fingerprint);
  }

  private async sendDetection(priority: Priority): Promise<void> {
    const { program } = this;
    void Promise.resolve().then(() => (this.unsentDetection = undefined));
    this.compareFingerprint(program, await this.batcher.sendQuery(CHANGE_DETECTION_QUERY, priority));
  }

  private createProgram(fingerprint: string | undefined): ProgramCache {
    if (fingerprint !== undefined)
      this.changeDetectionQuery = {
        ...CHANGE_DETECTION_QUERY,
        replySize: REPLY_HEADER_SIZE + fingerprint.length,
      };
    return new ProgramCache(this.batcher, this.profile, fingerprint);
  }
}

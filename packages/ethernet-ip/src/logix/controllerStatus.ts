import { ByteReader } from '../bytes';
import {
  AttributeListReader,
  encodeAttributeIds,
  encodeRequest,
  requireReplyData,
  Service,
  type CipReply,
} from '../cip/message';
import { encodeObjectPath } from '../cip/segments';
import { decodeOptional } from '../errors';
import type { BatchItem } from '../transport/packRequests';
import type { Transport } from '../transport/Transport';
import type { ControllerIdentity } from '../types';
import type { ControllerProfile } from './ProgramCache';

const WALL_CLOCK_CLASS = 0x8b;
/** Attribute 11 has the same format, but is in the controller's time zone. */
const UTC_MICROSECONDS_ATTRIBUTE = 6;

const MAJOR_FAULT_MASK = 0x0c00;
const MODES: Record<number, ControllerIdentity['mode']> = { 5: 'fault', 6: 'run', 7: 'program' };
const KEY_SWITCH_POSITIONS = [undefined, 'run', 'program', 'remote'] as const;

export const PROGRAM_NAME_QUERY: BatchItem = {
  request: encodeRequest(Service.getAttributesAll, encodeObjectPath(0x64, 1)),
  replySize: 64,
};

export function decodeProgramName(reply: CipReply): string | undefined {
  return decodeOptional(() => {
    const reader = new ByteReader(requireReplyData(reply));
    return reader.readLatin1(reader.readUint16()) || undefined;
  });
}

/** `statusWord` must come from the Identity object of a Logix CPU, never from ListIdentity. */
export function decodeLogixStatus(statusWord: number): Pick<ControllerIdentity, 'mode' | 'keySwitch'> {
  return {
    mode: statusWord & MAJOR_FAULT_MASK ? 'fault' : MODES[(statusWord >> 4) & 0x0f],
    keySwitch: KEY_SWITCH_POSITIONS[(statusWord >> 12) & 3],
  };
}

export async function readWallClock(
  transport: Transport,
  { family }: ControllerProfile,
): Promise<number | undefined> {
  // Logix serves the attribute only in a list, and Micro800 only singly.
  const request =
    family === 'logix'
      ? encodeRequest(
          Service.getAttributeList,
          encodeObjectPath(WALL_CLOCK_CLASS, 1),
          encodeAttributeIds([UTC_MICROSECONDS_ATTRIBUTE]),
        )
      : encodeRequest(
          Service.getAttributeSingle,
          encodeObjectPath(WALL_CLOCK_CLASS, 1, UTC_MICROSECONDS_ATTRIBUTE),
        );
  const reply = await transport.send(request, 'query');
  return decodeOptional(() => {
    const reader =
      family === 'logix'
        ? new AttributeListReader(reply).seekAttribute(UTC_MICROSECONDS_ATTRIBUTE)
        : new ByteReader(requireReplyData(reply));
    return Number(reader.readUint64() / 1000n) || undefined;
  });
}

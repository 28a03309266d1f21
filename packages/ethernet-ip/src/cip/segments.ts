import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

import { encodeUint16, encodeUint32 } from '../bytes';
import type { TagPathSegment } from '../tagPath';

/** The 8-bit forms. The 16-bit and 32-bit forms are the next two codes, followed by a pad byte. */
const LogicalSegment = { class: 0x20, instance: 0x24, element: 0x28, attribute: 0x30 } as const;
const SYMBOLIC_SEGMENT = 0x91;
const BACKPLANE_PORT = 1;

/** A request gives its path length in one byte, in 16-bit words, and a symbolic segment its name length. */
const MAX_PATH_SIZE = 510;
const MAX_NAME_SIZE = 255;

function encodeLogicalSegment(segmentType: number, value: number): number[] {
  if (value <= 0xff) return [segmentType, value];
  return value <= 0xffff
    ? [segmentType + 1, 0].concat(encodeUint16(value))
    : [segmentType + 2, 0].concat(encodeUint32(value));
}

export function encodeObjectPath(classId: number, instanceId: number, attributeId?: number): number[] {
  return encodeLogicalSegment(LogicalSegment.class, classId).concat(
    encodeLogicalSegment(LogicalSegment.instance, instanceId),
    attributeId === undefined ? [] : encodeLogicalSegment(LogicalSegment.attribute, attributeId),
  );
}

/** Like `encodeObjectPath`, but never with an 8-bit instance, as vendors document their tag objects. */
export function encodeWideObjectPath(classId: number, instanceId: number): number[] {
  if (instanceId > 0xff) return encodeObjectPath(classId, instanceId);
  return [LogicalSegment.class, classId, LogicalSegment.instance + 1, 0, instanceId, 0];
}

export function encodeElementSegment(index: number): number[] {
  return encodeLogicalSegment(LogicalSegment.element, index);
}

/** Encodes names as UTF-8. Returns undefined if a name or the whole path is too long for a request. */
export function encodeSymbolicPath(segments: readonly TagPathSegment[]): number[] | undefined {
  const path: number[] = [];
  for (const { name, indices } of segments) {
    const nameBytes = utf8fromStringLoose(name);
    if (nameBytes.length > MAX_NAME_SIZE) return undefined;
    path.push(SYMBOLIC_SEGMENT, nameBytes.length);
    nameBytes.forEach((byte) => path.push(byte));
    if (nameBytes.length % 2 === 1) path.push(0);
    for (const index of indices) path.push(...encodeElementSegment(index));
  }
  return path.length <= MAX_PATH_SIZE ? path : undefined;
}

export function encodeBackplaneRoute(slot: number): number[] {
  return [BACKPLANE_PORT, slot];
}

import type { ControllerIdentity } from '@ferrule/mobile/src/domain/diagnostics/types';

import type { Attributes } from '../server/attributeServices';
import { encodeUint16, encodeUint32 } from '../server/bytes';

/** No source gives an encoding for test mode, so it is reported as program mode. */
const MODE_BITS = { run: 0x0060, program: 0x0070, test: 0x0070, fault: 0x0050 };
const KEY_SWITCH_BITS = { run: 0x1000, program: 0x2000, remote: 0x3000 };
const FAULT_BITS = {
  minorRecoverable: 0x0100,
  minorUnrecoverable: 0x0200,
  majorRecoverable: 0x0400,
  majorUnrecoverable: 0x0800,
};

export function encodeStatusWord({ mode, keySwitch, faultBits }: ControllerIdentity): number {
  const stateBits = (mode ? MODE_BITS[mode] : 0) | (keySwitch ? KEY_SWITCH_BITS[keySwitch] : 0);
  return faultBits.reduce((word, faultBit) => word | FAULT_BITS[faultBit], stateBits);
}

function encodeMicroseconds(timeMs: number): Buffer {
  const buffer = Buffer.alloc(8);
  buffer.writeBigInt64LE(BigInt(Math.round(timeMs * 1000)));
  return buffer;
}

function encodeDateFields(timeMs: number): Buffer {
  const date = new Date(timeMs);
  return encodeUint32(
    date.getUTCFullYear(),
    date.getUTCMonth() + 1,
    date.getUTCDate(),
    date.getUTCHours(),
    date.getUTCMinutes(),
    date.getUTCSeconds(),
    date.getUTCMilliseconds() * 1000,
  );
}

export function getWallClockAttributes(utcTimeMs: number, utcOffsetMinutes: number): Attributes {
  const localTimeMs = utcTimeMs + utcOffsetMinutes * 60_000;
  const offsetText = new Date(Math.abs(utcOffsetMinutes) * 60_000).toISOString().slice(11, 16);
  const zoneName = `UTC${utcOffsetMinutes < 0 ? '-' : '+'}${offsetText}`;
  return {
    5: encodeDateFields(localTimeMs),
    6: encodeMicroseconds(utcTimeMs),
    7: encodeDateFields(utcTimeMs),
    8: Buffer.concat([encodeUint32(zoneName.length), Buffer.from(zoneName)]),
    10: Buffer.of(0),
    11: encodeMicroseconds(localTimeMs),
  };
}

export function getChangeDetectionAttributes(revision: number): Attributes {
  const shortCounter = encodeUint16(revision & 0xffff);
  const counter = encodeUint32(revision);
  return { 1: shortCounter, 2: shortCounter, 3: counter, 4: counter, 10: counter };
}

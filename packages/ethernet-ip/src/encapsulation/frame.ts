import { concatenateBytes, createDataView, type Bytes } from '../bytes';

const HEADER_SIZE = 24;

export const Command = {
  nop: 0x00,
  listIdentity: 0x63,
  registerSession: 0x65,
  unregisterSession: 0x66,
  sendRRData: 0x6f,
  sendUnitData: 0x70,
} as const;

export const EncapsulationStatus = { success: 0x00, insufficientMemory: 0x02, invalidSession: 0x64 } as const;

interface FrameHeader {
  command: number;
  sessionHandle: number;
  /** The first four of the eight sender context bytes. The others are zero. */
  senderContext: number;
}

export interface Frame extends FrameHeader {
  status: number;
  payload: Uint8Array;
}

export function encodeFrame(
  { command, sessionHandle, senderContext }: FrameHeader,
  payload: Bytes,
): Uint8Array {
  const frame = new Uint8Array(HEADER_SIZE + payload.length);
  const view = createDataView(frame);
  view.setUint16(0, command, true);
  view.setUint16(2, payload.length, true);
  view.setUint32(4, sessionHandle, true);
  view.setUint32(12, senderContext, true);
  frame.set(payload, HEADER_SIZE);
  return frame;
}

export function startsWithCommand(bytes: Uint8Array): boolean {
  return Object.values(Command).some((command) => command === bytes[0]);
}

/** Splits a TCP stream into frames. It buffers less than one frame, which the length field limits to 64 KiB. */
export class FrameAssembler {
  private remainder: Uint8Array = new Uint8Array(0);

  /** Returns the frames that `chunk` completes. Their payloads may share its memory. */
  appendChunk(chunk: Uint8Array): Frame[] {
    const bytes = this.remainder.length === 0 ? chunk : concatenateBytes([this.remainder, chunk]);
    const view = createDataView(bytes);
    const frames: Frame[] = [];
    let offset = 0;
    while (bytes.length - offset >= HEADER_SIZE) {
      const end = offset + HEADER_SIZE + view.getUint16(offset + 2, true);
      if (end > bytes.length) break;
      frames.push({
        command: view.getUint16(offset, true),
        sessionHandle: view.getUint32(offset + 4, true),
        status: view.getUint32(offset + 8, true),
        senderContext: view.getUint32(offset + 12, true),
        payload: bytes.subarray(offset + HEADER_SIZE, end),
      });
      offset = end;
    }
    this.remainder = bytes.subarray(offset);
    return frames;
  }
}

import { ByteReader, encodeUint16, encodeUint32 } from '../bytes';
import { ORIGINATOR_VENDOR_ID } from '../cip/connectionManager';
import { encodeRequest, requireReplyData } from '../cip/message';
import { encodeObjectPath } from '../cip/segments';
import type { Priority } from '../transport/RequestQueue';
import type { Transport } from '../transport/Transport';
import { decodeCommandReply, encodeCommand, type PcccCommand } from './commands';

const EXECUTE_PCCC = 0x4b;
const PCCC_OBJECT_PATH = encodeObjectPath(0x67, 1);
/** Counts the length byte, the vendor ID and the serial number. */
const REQUESTOR_ID_LENGTH = 7;

/** Returns the PCCC message in the reply data of Execute PCCC. */
export function removeRequestorId(replyData: Uint8Array): Uint8Array {
  const reader = new ByteReader(replyData);
  reader.skipBytes(reader.readUint8() - 1);
  return reader.readBytes();
}

/** Carries PCCC commands in the Execute PCCC service. */
export class PcccChannel {
  // A controller discards a command that repeats its requestor's last transaction number, so both start at random.
  private readonly requestorId = [
    REQUESTOR_ID_LENGTH,
    ...encodeUint16(ORIGINATOR_VENDOR_ID),
    ...encodeUint32(Math.floor(Math.random() * 2 ** 32)),
  ];
  private transactionNumber = Math.floor(Math.random() * 0xffff);

  constructor(private readonly transport: Transport) {}

  async sendCommand(command: PcccCommand, priority: Priority): Promise<Uint8Array> {
    const transactionNumber = (this.transactionNumber = (this.transactionNumber % 0xffff) + 1);
    const data = [...this.requestorId, ...encodeCommand(command, transactionNumber)];
    const reply = await this.transport.send(encodeRequest(EXECUTE_PCCC, PCCC_OBJECT_PATH, data), priority);
    return decodeCommandReply(removeRequestorId(requireReplyData(reply)), command, transactionNumber);
  }
}

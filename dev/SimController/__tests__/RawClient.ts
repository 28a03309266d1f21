import { once } from 'node:events';
import net from 'node:net';

import { LOOPBACK_HOST } from '../../bridge/listenOnLoopback';
import { encodeShortString, encodeUint16, encodeUint32, padToWord } from '../server/bytes';

export function parseHex(text: string): Buffer {
  return Buffer.from(text.replaceAll(' ', ''), 'hex');
}

/** A request path of symbolic segments, followed by `suffixHex`, with its word count. */
export function formatPathHex(path: string, suffixHex = ''): string {
  const segments = path
    .split('.')
    .map((name) => padToWord(Buffer.concat([Buffer.of(0x91), encodeShortString(name)])));
  const bytes = Buffer.concat([...segments, parseHex(suffixHex)]);
  return Buffer.concat([Buffer.of(bytes.length / 2), bytes]).toString('hex');
}

/** Exchanges literal CIP messages, written in hexadecimal, with a server. */
export class RawClient {
  private sessionHandle = 0;
  private connectionId = 0;
  private sequenceCount = 0;

  private constructor(readonly socket: net.Socket) {}

  static async openSession(port: number): Promise<RawClient> {
    const client = new RawClient(net.connect(port, LOOPBACK_HOST));
    client.sessionHandle = (await client.exchangeFrame(0x65, parseHex('01000000'))).readUInt32LE(4);
    return client;
  }

  async exchangeFrame(command: number, payload: Buffer): Promise<Buffer> {
    const header = Buffer.concat(
      [encodeUint16(command, payload.length), encodeUint32(this.sessionHandle)],
      24,
    );
    this.socket.write(Buffer.concat([header, payload]));
    let frame = Buffer.alloc(0);
    while (frame.length < 24 || frame.length < 24 + frame.readUInt16LE(2))
      frame = Buffer.concat([frame, ...(await once(this.socket, 'data'))]);
    return frame;
  }

  async sendUnconnected(messageHex: string): Promise<Buffer> {
    const message = parseHex(messageHex);
    const payload = Buffer.concat([encodeUint16(0, 0, 0, 2, 0, 0, 0xb2, message.length), message]);
    return (await this.exchangeFrame(0x6f, payload)).subarray(40);
  }

  async openConnection({ size = 504, serialHex = '0100' } = {}): Promise<Buffer> {
    const isLarge = size > 511;
    const parameters = (isLarge ? encodeUint32(0x42000000 + size) : encodeUint16(0x4200 + size)).toString(
      'hex',
    );
    const reply = await this.sendUnconnected(
      `${isLarge ? '5b' : '54'} 02 20062401 0a0e 00000000 11223344 ${serialHex} 3713 2a000000 07000000` +
        ` 40420f00 ${parameters} 40420f00 ${parameters} a3 03 0100 20022401`,
    );
    if (reply[2] === 0) this.connectionId = reply.readUInt32LE(4);
    return reply;
  }

  async sendConnected(messageHex: string, sequenceCount = ++this.sequenceCount): Promise<Buffer> {
    const message = parseHex(messageHex);
    const payload = Buffer.concat([
      encodeUint16(0, 0, 0, 2, 0xa1, 4),
      encodeUint32(this.connectionId),
      encodeUint16(0xb1, message.length + 2, sequenceCount),
      message,
    ]);
    return (await this.exchangeFrame(0x70, payload)).subarray(46);
  }
}

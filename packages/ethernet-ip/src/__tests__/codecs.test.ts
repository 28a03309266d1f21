import { fromHex, toHex } from '@exodus/bytes/hex.js';
import fc from 'fast-check';

import { concatenateBytes } from '../bytes';
import { encodeForwardClose, encodeForwardOpen, encodeRoutedRequest } from '../cip/connectionManager';
import { decodeReply } from '../cip/message';
import { decodeMultipleServiceReply, encodeMultipleServiceRequest } from '../cip/multipleService';
import { encodeObjectPath, encodeSymbolicPath } from '../cip/segments';
import { createStatusError } from '../cip/status';
import {
  decodeUnconnectedPayload,
  encodeConnectedPayload,
  encodeUnconnectedPayload,
} from '../encapsulation/commonPacketFormat';
import { encodeFrame, FrameAssembler } from '../encapsulation/frame';
import { EthernetIpError } from '../errors';
import { createStructureType } from '../logix/definitions/structureType';
import { encodeSymbolPageRequest } from '../logix/definitions/symbolObject';
import { decodeTemplateDefinition, encodeReadTemplate } from '../logix/definitions/templateObject';
import { decodeTagData, encodeReadTagFragmented, encodeWriteRequests } from '../cip/tagServices';
import { parseTagPath } from '../tagPath';
import { packRequests } from '../transport/packRequests';

const IDENTIFIERS = {
  connectionSerial: 0x1234,
  originatorSerial: 0xdeadbeef,
  targetToOriginatorId: 0x80000001,
};
const PATH_A = [0x91, 1, 0x41, 0];

function parseHex(text: string): Uint8Array {
  return fromHex(text.replaceAll(' ', ''));
}

test.each([
  [
    'a frame',
    encodeFrame({ command: 0x65, sessionHandle: 0x80000002, senderContext: 7 }, [1, 0, 0, 0]),
    '6500 0400 02000080 00000000 0700000000000000 00000000 01000000',
  ],
  [
    'an unconnected payload',
    encodeUnconnectedPayload([0xaa, 0xbb]),
    '00000000 0000 0200 0000 0000 b200 0200 aabb',
  ],
  [
    'a connected payload',
    encodeConnectedPayload(0xff000001, 0xffff, [0xaa]),
    '00000000 0000 0200 a100 0400 010000ff b100 0300 ffff aa',
  ],
  ['logical segments of each width', encodeObjectPath(0x300, 0x10000, 6), '2100 0003 2600 00000100 3006'],
  [
    'a symbolic path',
    encodeSymbolicPath(parseTagPath('Program:M.A[1,300,70000].Bc')?.segments ?? []),
    '9109 50726f6772616d3a4d00 9101 4100 2801 29002c01 2a0070110100 9102 4263',
  ],
  [
    'Forward Open',
    encodeForwardOpen(IDENTIFIERS, [], 504, 3000),
    '5402 20062401 048d 00000000 01000080 3412 22fe efbeadde 03000000 40420f00 f843 40420f00 f843 a3 02 20022401',
  ],
  [
    'Large Forward Open',
    encodeForwardOpen(IDENTIFIERS, [1, 3], 4002, 3000),
    '5b02 20062401 048d 00000000 01000080 3412 22fe efbeadde 03000000 40420f00 a20f0042 40420f00 a20f0042 a3 03 0103 20022401',
  ],
  [
    'Forward Close',
    encodeForwardClose(IDENTIFIERS, [1, 3], 3000),
    '4e02 20062401 048d 3412 22fe efbeadde 03 00 0103 20022401',
  ],
  [
    'Unconnected Send of an odd length',
    encodeRoutedRequest([1, 2, 3], [1, 0], 3000),
    '5202 20062401 048d 0300 010203 00 01 00 0100',
  ],
  [
    'a Multiple Service Packet',
    encodeMultipleServiceRequest([
      [1, 2],
      [3, 4, 5, 6],
    ]),
    '0a02 20022401 0200 0600 0800 0102 03040506',
  ],
  ['Read Tag Fragmented', encodeReadTagFragmented(PATH_A, 500, 490), '5202 91014100 f401 ea010000'],
  [
    'Write Tag',
    encodeWriteRequests(PATH_A, 0xc3, Uint8Array.of(0xfe, 0xff), 502)[0],
    '4d02 91014100 c300 0100 feff',
  ],
  [
    'a symbol page request',
    encodeSymbolPageRequest('', 0, [1, 2, 8]),
    '5503 206b25000000 0300 0100 0200 0800',
  ],
  ['a template read', encodeReadTemplate(0xf83, 4, 100), '4c03 206c2500830f 04000000 6400'],
])('encodes %s', (_, bytes, expectedHex) => {
  expect(toHex(Uint8Array.from(bytes ?? []))).toBe(expectedHex.replaceAll(' ', ''));
});

describe('decoding', () => {
  it('skips unknown items of a payload', () => {
    expect(
      decodeUnconnectedPayload(parseHex('00000000 0000 0300 0000 0000 0080 0100 ff b200 0100 aa')),
    ).toEqual(parseHex('aa'));
  });

  it('ignores the bit position in the type code of a BOOL', () => {
    expect(decodeTagData(decodeReply(parseHex('cc000000 c105 ff')))).toMatchObject({
      typeField: 0xc1,
      length: 1,
    });
  });

  it('describes a status by its extended code', () => {
    expect(createStatusError(decodeReply(parseHex('cd00ff01 0721')))).toMatchObject({
      message: 'Wrong data type',
      details: { statusCode: '0xFF/0x2107' },
    });
  });

  it.each([
    ['a wrong count', '0100 0400 cc000000'],
    ['an offset beyond the end', '0200 0600 2000 cc000000 cc000000'],
    ['descending offsets', '0200 0600 0200 cc000000 cc000000'],
    ['truncated extended status', '0200 0600 0a00 cc000401 cc000000'],
  ])('rejects a batch with %s', (_, dataHex) => {
    expect(() => decodeMultipleServiceReply(decodeReply(parseHex(`8a000000${dataHex}`)), 2)).toThrow(
      EthernetIpError,
    );
  });

  it('ignores the bytes after the last name of a template, and accepts a bit number above 7', () => {
    const layouts = parseHex('0000 c400 00000000 0700 c100 03000000 1e00 c100 00000000');
    const definition = decodeTemplateDefinition(
      concatenateBytes([layouts, Buffer.from('T\0Control\0EN\0TT\0\x7f\x01\0junk')]),
      3,
    );
    const dataType = createStructureType(
      { id: 0xf83, handle: 0xf83, byteSize: 4, memberCount: 3, definitionSize: 48, ...definition },
      () => undefined,
    );
    expect(dataType?.decodeValue(new DataView(Uint8Array.of(0x80, 0, 0, 0x40).buffer), 0, 4)).toEqual({
      EN: false,
      TT: true,
    });
  });
});

describe('parseTagPath', () => {
  it('inverts formatting', () => {
    const segment = fc.record({
      name: fc.stringMatching(/^[A-Za-z_ä][\w:ä]*$/),
      indices: fc.array(fc.nat(999_999_999), { maxLength: 3 }),
    });
    fc.assert(
      fc.property(
        fc.array(segment, { minLength: 1 }),
        fc.option(fc.nat(63), { nil: undefined }),
        (segments, bitIndex) => {
          const parts = segments.map(({ name, indices }) =>
            indices.length > 0 ? `${name}[${indices.join(', ')}]` : name,
          );
          expect(parseTagPath([...parts, ...(bitIndex === undefined ? [] : [bitIndex])].join('.'))).toEqual({
            segments,
            bitIndex,
          });
        },
      ),
    );
  });

  it('loses no character of a path that it accepts', () => {
    fc.assert(
      fc.property(
        fc.string({ unit: fc.constantFrom('A', 'A', '1', '.', '.', '[', ']', ',', '[1]', '-') }),
        (text) => {
          const path = parseTagPath(text);
          fc.pre(path !== undefined);
          const characters =
            path.segments.map(({ name, indices }) => name + indices.join('')).join('') +
            (path.bitIndex ?? '');
          expect(characters).toBe(text.replace(/[.,[\]]/g, ''));
        },
      ),
    );
  });

  it.each([
    '',
    '5',
    'A.',
    'A..B',
    'A[]',
    'A[-1]',
    'A[1.5]',
    'A[1,2,3,4]',
    'A[1][2]',
    'A[4294967296]',
    'A.1.B',
    'A B',
  ])('rejects %j', (text) => {
    expect(parseTagPath(text)).toBeUndefined();
  });
});

test('FrameAssembler restores frames from any chunking', () => {
  const frameArbitrary = fc.record({
    command: fc.nat(0xffff),
    sessionHandle: fc.nat(0xffffffff),
    senderContext: fc.nat(),
    payload: fc.uint8Array({ maxLength: 80, size: 'max' }),
  });
  fc.assert(
    fc.property(fc.array(frameArbitrary), fc.array(fc.nat(60), { maxLength: 40 }), (frames, chunkSizes) => {
      const stream = concatenateBytes(frames.map((frame) => encodeFrame(frame, frame.payload)));
      const assembler = new FrameAssembler();
      let offset = 0;
      const restoredFrames = [...chunkSizes, stream.length].flatMap((size) =>
        assembler.appendChunk(stream.slice(offset, (offset += size))),
      );
      expect(restoredFrames).toEqual(frames.map((frame) => ({ ...frame, status: 0 })));
    }),
  );
});

test('packRequests assigns each item once, within both size limits', () => {
  const itemArbitrary = fc.record({
    request: fc.uint8Array({ minLength: 2, maxLength: 90, size: 'max' }),
    replySize: fc.integer({ min: 4, max: 600 }),
  });
  const trailer = { request: new Uint8Array(18), replySize: 48 };
  fc.assert(
    fc.property(fc.array(itemArbitrary, { maxLength: 80, size: 'max' }), (items) => {
      const packets = packRequests(items, 502, trailer);
      expect(
        packets
          .flat()
          .map((item) => items.indexOf(item))
          .sort((left, right) => left - right),
      ).toEqual([...items.keys()]);
      expect(packets).not.toContainEqual([]);
      for (const packet of packets.filter(({ length }) => length > 1)) {
        expect(
          encodeMultipleServiceRequest([...packet, trailer].map(({ request }) => request)).length,
        ).toBeLessThanOrEqual(502);
        expect(
          [...packet, trailer].reduce((size, { replySize }) => size + 2 + replySize, 6),
        ).toBeLessThanOrEqual(502);
      }
    }),
  );
});

import { startPcccServer, type PcccOptions } from '@ferrule/dev/SimController/pccc/PcccDevice';
import fc from 'fast-check';

import { createTestClient } from '../../__tests__/testHarness';
import { checkMutatedReplies, replaceCipMessage } from '../../drivers/__tests__/mutatedReplies';
import type { ScalarValue } from '../../types';

let { server, device } = {} as Awaited<ReturnType<typeof startPcccServer>>;
let { client, connect, readValues, writeValue } = {} as ReturnType<typeof createTestClient>;
let requestCount: number;

function setFileBytes(fileNumber: number, offset: number, hex: string): void {
  device.getFileBytes(fileNumber).write(hex.replaceAll(' ', ''), offset, 'hex');
}

async function listFileNames(): Promise<string> {
  return (await client.listTags()).map(({ path, dimensions }) => `${path}[${dimensions}]`).join(' ');
}

const EXPECTED_VALUES = {
  'N7:1': -2,
  'N7:255': 258,
  'N255:1': 7,
  'B3:1': 0x8010,
  'B3:1/4': true,
  'B3/20': true,
  'B3/21': false,
  'T4:1': { PRE: 500, ACC: 20, EN: true, TT: false, DN: true },
  'T4:1.ACC': 20,
  'T4:1/DN': true,
  'F8:1': 1.5,
  'ST9:1': 'Größe',
  'L10:1': -65_536,
  'L10:1/16': true,
  'I:4.0/2': true,
  'I:1/33': true,
  'I_IMAGE:3': 4,
};

beforeEach(async () => {
  ({ server, device } = await startPcccServer({ onRequest: () => void (requestCount += 1) }));
  ({ client, connect, readValues, writeValue } = createTestClient(server));
  await connect();
  requestCount = 0;
  setFileBytes(1, 4, '0200 0400');
  setFileBytes(3, 2, '1080');
  setFileBytes(4, 6, '00a0 f401 1400');
  setFileBytes(7, 2, 'feff');
  setFileBytes(7, 510, '0201');
  setFileBytes(8, 4, '0000c03f');
  setFileBytes(9, 84, '0500 7247 dff6 5865');
  setFileBytes(10, 4, '0000ffff');
  setFileBytes(255, 2, '0700');
});

afterEach(async () => {
  await client.disconnect();
  await server.close();
});

describe('identity', () => {
  it.each([
    ['0600', { mode: 'run', keySwitch: 'remote' }],
    ['1e00', { mode: 'run', keySwitch: 'run' }],
    ['1100', { mode: 'program', keySwitch: 'program' }],
    ['0700', { mode: 'test', keySwitch: 'remote' }],
    ['0120', { mode: 'fault', keySwitch: 'remote' }],
  ])('decodes the status word %s', async (hex, expectedStatus) => {
    setFileBytes(2, 2, hex);
    expect(await client.getIdentity()).toMatchObject({ family: 'pccc', ...expectedStatus });
  });
});

describe('listing', () => {
  const DEFAULT_FILE_NAMES = 'S[66] B3[32] T4[40] C5[4] R6[2] N7[256] F8[16]';

  it.each<PcccOptions['model']>(['slc505', 'microLogix1100', 'microLogix1400'])(
    'reads the directory of %s',
    async (model) => {
      server.setOptions({ model });
      expect(await listFileNames()).toBe(`O_IMAGE[4] I_IMAGE[4] ${DEFAULT_FILE_NAMES} ST9[4] L10[8] N255[2]`);
    },
  );

  it('finds the default files without a directory, and still reads the others', async () => {
    server.setOptions({ supportsDirectory: false });
    expect(await listFileNames()).toBe(DEFAULT_FILE_NAMES);
    expect(await readValues(['L10:1'])).toEqual([-65_536]);
  });

  it('lists members under paths that can be read', async () => {
    const paths = (await client.listMembers('T4:1')).map(({ path }) => path);
    expect(paths).toEqual(['T4:1.PRE', 'T4:1.ACC', 'T4:1/EN', 'T4:1/TT', 'T4:1/DN']);
    expect(await readValues(paths)).toEqual([500, 20, true, false, true]);
  });
});

describe('reads', () => {
  it('decodes every file type', async () => {
    expect(await readValues(Object.keys(EXPECTED_VALUES))).toEqual(Object.values(EXPECTED_VALUES));
  });

  it('merges the elements and bits of one file into replies of at most 220 bytes', async () => {
    const paths = Array.from({ length: 256 }, (_, index) => [`N7:${index}`, `B3/${index}`]).flat();
    expect((await readValues(paths)).filter(Boolean)).toEqual([-2, true, true, 258]);
    expect(requestCount).toBe(4);
  });

  it('fails only the elements beyond the end of a file, without a request for each', async () => {
    const results = await client.readTags(Array.from({ length: 50 }, (_, index) => `F8:${index}`));
    expect(results.map(({ error }) => error?.details.cause)).toEqual(
      results.map((_, index) => (index < 16 ? undefined : 'missing')),
    );
    expect(requestCount).toBeLessThan(12);
  });

  it.each([
    ['N20:0', 'No such data file or element'],
    ['F7:0', 'No such data file or element'],
    ['I:2.0', 'No such data file or element'],
    ['Motor', 'Not a data file address such as N7:0, B3:1/4 or T4:0.ACC'],
  ])('reports %s as missing', async (path, message) => {
    await expect(client.readTag(path)).rejects.toMatchObject({ message, details: { cause: 'missing' } });
  });

  it('gives the same results for merged and single reads', async () => {
    for (const fileNumber of [1, 3, 4, 7, 10])
      device.getFileBytes(fileNumber).forEach((_, index, bytes) => (bytes[index] = index * 37 + fileNumber));
    const template = fc.constantFrom(
      'N7:#',
      'N7:#0/3',
      'B3:#',
      'B3/#1',
      'T4:#',
      'T4:#.PRE',
      'T4:#/TT',
      'L10:#',
      'ST9:#',
      'I:1.#',
      'I:#/2',
    );
    const path = fc.tuple(template, fc.nat(45)).map(([text, index]) => text.replace('#', String(index)));
    await fc.assert(
      fc.asyncProperty(fc.array(path, { maxLength: 30, size: 'max' }), async (paths) => {
        const singleValues = await Promise.all(
          paths.map(async (singlePath) => (await readValues([singlePath]))[0]),
        );
        expect(await readValues(paths)).toEqual(singleValues);
      }),
    );
  });

  it('gives typed errors under mutated replies', () =>
    checkMutatedReplies({
      server,
      expectedValuesByPath: EXPECTED_VALUES,
      listOperations: (mutatedClient) => [
        () => mutatedClient.getIdentity(),
        () => mutatedClient.listTags(),
        () => mutatedClient.writeTag('B3/0', { kind: 'boolean', name: 'BOOL' }, true),
      ],
    }));
});

describe('writes', () => {
  it.each<[string, ScalarValue, string]>([
    ['N7:0', -300, 'aa 02 07 89 00 00 d4fe'],
    ['N255:0', 1, 'aa 02 ffff00 89 00 00 0100'],
    ['N7:255', 1, 'aa 02 07 89 ffff00 00 0100'],
    ['F8:2', 0.5, 'aa 04 08 8a 02 00 0000003f'],
    ['L10:0', 70_000, 'aa 04 0a 91 00 00 70110100'],
    ['T4:1.PRE', 30, 'aa 02 04 86 01 01 1e00'],
    ['C5:0.ACC', -1, 'aa 02 05 87 00 02 ffff'],
    ['ST9:1', 'ABC', `aa 54 09 8d 01 00 0300 4241 0043 ${'00'.repeat(78)}`],
    ['B3/21', true, 'ab 02 03 85 01 00 2000 2000'],
    ['B3:1/15', false, 'ab 02 03 85 01 00 0080 0000'],
    ['T4:1/DN', false, 'ab 02 04 86 01 00 0020 0000'],
    ['T4:1.ACC/0', true, 'ab 02 04 86 01 02 0100 0100'],
    ['O:1.2/3', true, 'ab 02 00 8b 01 02 0800 0800'],
  ])('writes %s with one command', async (path, value, expectedHex) => {
    await writeValue(path, value);
    expect(device.receivedWrites.map((command) => command.toString('hex'))).toEqual([
      expectedHex.replaceAll(' ', ''),
    ]);
    expect(await readValues([path])).toEqual([value]);
  });

  it.each<[string, ScalarValue, RegExp]>([
    ['N7:0', 40_000, /cannot hold/],
    ['ST9:0', 'x'.repeat(83), /cannot hold/],
    ['T4:0', 1, /cannot hold/],
    ['T4:0.PRE', -1, /major fault/],
    ['T4:0.ACC/15', true, /major fault/],
    ['L10:0/20', true, /Write the whole element/],
    ['O_IMAGE:0/1', true, /slot address/],
  ])('does not send an unsafe or invalid write to %s', async (path, value, expectedMessage) => {
    await expect(writeValue(path, value)).rejects.toMatchObject({
      message: expect.stringMatching(expectedMessage),
      details: { isUnsent: true },
    });
    expect(device.receivedWrites).toEqual([]);
  });

  it('reports the PCCC status of a refused write', async () => {
    server.setOptions({ protectedFileNumbers: [7] });
    await expect(writeValue('N7:1', 5)).rejects.toMatchObject({
      message: 'The data file is protected',
      details: { statusCode: '0xF0/0x0B' },
    });
    expect(await readValues(['N7:1'])).toEqual([-2]);
  });

  it.each([
    ['another transaction number', 13],
    ['a link failure', 12],
  ])('leaves the outcome unknown, and does not retry, after a reply with %s', async (_title, byteIndex) => {
    const { type } = await client.readTag('N7:0');
    const mutateMessage = (message: Buffer) =>
      message.map((byte, index) => (index === byteIndex ? byte ^ 2 : byte));
    server.setOptions({ onFrame: ({ reply }) => ({ reply: replaceCipMessage(reply, mutateMessage) }) });
    await expect(client.writeTag('N7:0', type, 1)).rejects.toHaveProperty('details', {});
    expect(device.receivedWrites).toHaveLength(1);
  });
});

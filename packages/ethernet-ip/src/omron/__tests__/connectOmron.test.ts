import { startOmronServer, type OmronOptions } from '@ferrule/dev/SimController/omron/OmronDevice';
import {
  BOOL,
  createTagDefinition,
  defineStructure,
  DINT,
  REAL,
} from '@ferrule/mobile/src/controller/simulator/dataTypes';
import fc from 'fast-check';

import { createTestClient } from '../../__tests__/testHarness';
import { checkMutatedReplies } from '../../drivers/__tests__/mutatedReplies';
import type { ScalarValue } from '../../types';

const REPLY_DATA_TOO_LARGE = 0x11;
const LONG_TEXT = 'é'.repeat(900);
/** The test server's own indices start at 0. */
const INITIAL_VALUES: Record<string, ScalarValue> = {
  'Alarms[17]': true,
  'Axes[2].Enabled': true,
  'Axes[2].Label': 'Z',
  'Axes[2].Home.Y': 2.5,
  'Axes[2].Limits[1]': -9,
  Count: -5,
  Delay: 1_500_000_000n,
  'Grid[1,2]': 12,
  'History[1999]': 77,
  Product: 'Größe 緑',
  Report: LONG_TEXT,
  Running: true,
  Status: 0x8001,
  Trim: -3,
  'Zones[0]': 1.5,
  温度: 21.5,
};
const EXPECTED_VALUES = {
  Running: true,
  count: -5,
  'Count.31': true,
  'Status.15': true,
  'Status.1': false,
  Trim: -3,
  Delay: 1_500_000_000n,
  温度: 21.5,
  Product: 'Größe 緑',
  Report: LONG_TEXT,
  _CurrentTime: 0n,
  'Alarms[17]': true,
  Alarms: Array.from({ length: 20 }, (_, index) => index === 17),
  'Zones[1]': 1.5,
  'Grid[2,12]': 12,
  Grid: [0, 0, 0, 0, 0, 12],
  'Axes[3].Limits[6]': -9,
  'Axes[3]': { Enabled: true, Position: 0, Label: 'Z', Home: { X: 0, Y: 2.5 }, Limits: [0, -9] },
};

let { server, device } = {} as Awaited<ReturnType<typeof startOmronServer>>;
let { client, connect, listener, readValues, writeValue } = {} as ReturnType<typeof createTestClient>;

async function connectClient(options?: Partial<OmronOptions>): Promise<void> {
  ({ server, device } = await startOmronServer(options));
  for (const [path, value] of Object.entries(INITIAL_VALUES)) device.memory.setValue(path, value);
  ({ client, connect, listener, readValues, writeValue } = createTestClient(server));
  await connect();
}

afterEach(async () => {
  jest.restoreAllMocks();
  await client.disconnect();
  await server.close();
});

describe('identity', () => {
  it.each<[Partial<OmronOptions>, object]>([
    [{}, { mode: 'run', faultBits: [] }],
    [{ mode: 'program' }, { mode: 'program' }],
    [{ hasError: true }, { mode: 'run', faultBits: ['minorRecoverable'] }],
    [{ mode: 'program', hasError: true }, { mode: 'fault' }],
  ])('decodes the status %j', async (options, expectedStatus) => {
    await connectClient(options);
    expect(await client.getIdentity()).toMatchObject({
      family: 'omron',
      productName: 'NJ501-1300',
      ...expectedStatus,
    });
  });
});

describe('listing', () => {
  it('lists user variables page by page, with types and start indices', async () => {
    await connectClient();
    for (let index = 0; index < 250; index += 1)
      device.memory.defineTag(createTagDefinition(`V${index}`, DINT));
    const onPage = jest.fn();
    const tags = await client.listTags(onPage);
    expect([tags.length, onPage.mock.calls.length]).toEqual([265, 3]);
    expect(Object.fromEntries(tags.map((tag) => [tag.path, tag]))).toMatchObject({
      Alarms: { type: { kind: 'boolean' }, dimensions: [20] },
      Axes: { type: { kind: 'structure', name: 'AxisData' }, dimensions: [3], startIndices: [1] },
      Grid: { type: { name: 'INT' }, dimensions: [2, 3], startIndices: [1, 10] },
      Origin: { type: { kind: 'structure', name: 'Point' }, dimensions: [] },
      Product: { type: { kind: 'string', maxByteLength: 31, encoding: 'utf8' } },
      温度: { type: { name: 'REAL' } },
    });
  });

  it('lists the members of nested structures', async () => {
    await connectClient();
    expect(await client.listMembers('Axes[1]')).toMatchObject([
      { path: 'Axes[1].Enabled', name: 'Enabled' },
      { type: { name: 'LREAL' } },
      { type: { maxByteLength: 15 } },
      { type: { kind: 'structure', name: 'Point' } },
      { dimensions: [2], startIndices: [5] },
    ]);
    expect(await client.listMembers('Axes[1].Home')).toMatchObject([
      { path: 'Axes[1].Home.X' },
      { name: 'Y' },
    ]);
  });

  it('rejects a listing that repeats its page', async () => {
    const data = Buffer.from('0100 0100 01000000 0800 6b00 01000000 0141'.replaceAll(' ', ''), 'hex');
    await connectClient({ onRequest: ({ service }) => (service === 0x5f ? { data } : undefined) });
    await expect(client.listTags()).rejects.toThrow('does not advance');
  });

  it('reads and writes typed paths without a listing', async () => {
    await connectClient({ supportsListing: false });
    await expect(client.listTags()).rejects.toMatchObject({ kind: 'protocol' });
    await writeValue('Axes[3].Label', 'Y');
    expect(await readValues(['Axes[3].Label', 'Running', 'Status.0', 'Zones'])).toEqual([
      'Y',
      true,
      true,
      [1.5, 0, 0, 0],
    ]);
  });
});

describe('reads', () => {
  it.each<[string, Partial<OmronOptions>]>([
    ['a large connection', {}],
    ['a standard connection', { supportsLargeForwardOpen: false }],
    ['no free connection', { maxConnectionCount: 0 }],
  ])('decodes every type with %s', async (_title, options) => {
    await connectClient(options);
    expect(await readValues(Object.keys(EXPECTED_VALUES))).toEqual(Object.values(EXPECTED_VALUES));
  });

  it('budgets batches by reply size and splits large variables', async () => {
    await connectClient();
    const texts = Array.from({ length: 20 }, (_, index) => String(index).padEnd(255, '.'));
    texts.forEach((text, index) => device.memory.setValue(`Messages[${index}]`, text));
    const statuses: unknown[] = [];
    server.setOptions({ onFrame: ({ reply }) => void statuses.push(reply[48]) });
    const values = await readValues([
      'History',
      'Messages',
      ...texts.map((_, index) => `Messages[${index}]`),
    ]);
    expect(values).toEqual([[...new Array(1999).fill(0), 77], texts, ...texts]);
    expect(statuses).not.toContain(REPLY_DATA_TOO_LARGE);
  });

  it('splits a batch of undescribed variables whose reply is too large', async () => {
    await connectClient({ supportsListing: false });
    device.memory.setValue('Messages[0]', 'x'.repeat(255));
    expect(await readValues(['Report', 'Messages[0]', 'Count'])).toEqual([LONG_TEXT, 'x'.repeat(255), -5]);
  });

  it('reads all bits of a word with one request per cycle', async () => {
    await connectClient();
    const paths = Array.from({ length: 16 }, (_, bitIndex) => `Status.${bitIndex}`);
    await client.readTags(paths);
    const onRequest = jest.fn();
    server.setOptions({ onRequest });
    expect(await readValues(paths)).toEqual(paths.map((_, bitIndex) => bitIndex === 0 || bitIndex === 15));
    expect(onRequest).toHaveBeenCalledTimes(1);
  });

  it.each(['Missing', 'Zones[0]', 'Zones[5]', 'Origin.Z', 'Status.16', '温度.0', 'N7:0/1'])(
    'reports %s as missing without failing the batch',
    async (path) => {
      await connectClient();
      expect(await client.readTags([path, 'Count'])).toMatchObject([
        { error: { details: { cause: 'missing' } } },
        { value: -5 },
      ]);
    },
  );

  it('gives the same results for batched and single reads', async () => {
    await connectClient({ supportsLargeForwardOpen: false });
    const candidatePaths = [...Object.keys(EXPECTED_VALUES), 'Axes', 'Missing', 'Grid[0,0]', 'Messages[3]'];
    const singleValues = await Promise.all(candidatePaths.map(async (path) => (await readValues([path]))[0]));
    await fc.assert(
      fc.asyncProperty(
        fc.array(fc.constantFrom(...candidatePaths), { maxLength: 30, size: 'max' }),
        async (paths) => {
          expect(await readValues(paths)).toEqual(
            paths.map((path) => singleValues[candidatePaths.indexOf(path)]),
          );
        },
      ),
    );
  });

  it('gives typed errors under mutated replies', async () => {
    await connectClient({ supportsLargeForwardOpen: false });
    await checkMutatedReplies({
      server,
      expectedValuesByPath: EXPECTED_VALUES,
      listOperations: (mutatedClient) => [
        () => mutatedClient.getIdentity(),
        () => mutatedClient.listTags(),
        () => mutatedClient.listMembers('Axes[1]'),
        () => mutatedClient.writeTag('Running', { kind: 'boolean', name: 'BOOL' }, true),
      ],
    });
  });
});

describe('downloads', () => {
  it('decodes a variable by its new type at once, then reports the change', async () => {
    await connectClient();
    const paths = ['Count'];
    await client.readTags(paths);
    device.memory.defineTag(createTagDefinition('Count', REAL));
    device.memory.setValue('Count', 0.5);
    for (let cycleIndex = 0; cycleIndex < 4; cycleIndex += 1) expect(await readValues(paths)).toEqual([0.5]);
    expect(listener.onProgramChanged).toHaveBeenCalledTimes(1);
  });

  it.each(['Flag', 'Unit.Flag'])('notices that %s became an array while nothing was read', async (path) => {
    await connectClient();
    const defineFlags = (dimensions: number[]) => {
      const unitType = defineStructure('UnitData', { Flag: dimensions[0] ? [BOOL, dimensions[0]] : BOOL });
      device.memory.defineTag(createTagDefinition('Flag', BOOL, { dimensions }));
      device.memory.defineTag(createTagDefinition('Unit', unitType));
    };
    const paths = [path];
    defineFlags([]);
    expect(await readValues(paths)).toEqual([false]);
    defineFlags([2]);
    device.memory.setValue(`${path}[1]`, true);
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 1500);
    await readValues(['Count']);
    expect(await readValues(paths)).toEqual([[false, true]]);
  });

  it('does not take an array for a single value if the controller is too busy to describe it', async () => {
    await connectClient();
    device.memory.defineTag(createTagDefinition('Flags', BOOL, { dimensions: [2] }));
    const paths = ['Flags'];
    server.setOptions({ onRequest: ({ service }) => (service === 0x01 ? { status: 0x02 } : undefined) });
    expect(await readValues(paths)).toEqual([{ error: '0x02' }]);
    server.setOptions({ onRequest: undefined });
    expect(await readValues(paths)).toEqual([[false, false]]);
  });

  it('reloads declarations after the download status', async () => {
    await connectClient();
    const paths = ['Zones'];
    await client.readTags(paths);
    server.setOptions({ isDownloading: true });
    expect(await client.readTags(paths)).toMatchObject([{ error: { message: 'A download is in progress' } }]);
    device.memory.defineTag(createTagDefinition('Zones', REAL, { dimensions: [5] }));
    server.setOptions({ isDownloading: false });
    expect(await readValues(paths)).toEqual([[0, 0, 0, 0, 0]]);
    expect(listener.onProgramChanged).toHaveBeenCalledTimes(1);
  });
});

describe('writes', () => {
  beforeEach(() => connectClient());

  it.each<[string, ScalarValue, string]>([
    ['Running', false, 'c100 0100 0000'],
    ['Alarms[3]', true, 'c100 0100 0100'],
    ['Trim', -1, 'c200 0100 ff'],
    ['Delay', 1n, '0900 0100 0100000000000000'],
    ['Grid[1,11]', 258, 'c300 0100 0201'],
    ['Axes[2].Home.X', 0.5, 'ca00 0100 0000003f'],
    ['Product', '緑', 'd000 0100 0300 e7b791'],
    ['Product', '', 'd000 0100 0000'],
  ])('writes %s with one unpadded request', async (path, value, expectedHex) => {
    await writeValue(path, value);
    expect(device.receivedWrites).toEqual([
      { path, service: 0x4d, data: Buffer.from(expectedHex.replaceAll(' ', ''), 'hex') },
    ]);
    expect(await readValues([path])).toEqual([value]);
  });

  it.each<[string, ScalarValue]>([
    ['Product', '緑'.repeat(11)],
    ['Product', 'a\0b'],
    ['Report', 'x'.repeat(1985)],
    ['Trim', 128],
    ['Alarms', true],
    ['Origin', 1],
  ])('does not send an invalid write to %s', async (path, value) => {
    await expect(writeValue(path, value)).rejects.toMatchObject({ details: { isUnsent: true } });
    expect(device.receivedWrites).toEqual([]);
  });

  it('appends a NUL to a string if the controller does so', async () => {
    const writtenData: string[] = [];
    server.setOptions({
      onRequest({ service, data }) {
        if (service === 0x4c) return { data: Buffer.from('d00001006100', 'hex') };
        return service === 0x4d && writtenData.push(data.toString('hex')) ? {} : undefined;
      },
    });
    await writeValue('Product', 'AB');
    expect(writtenData).toEqual(['d00001000200414200']);
  });

  it('never rewrites a word to change one bit', async () => {
    await expect(writeValue('Status.3', true)).rejects.toThrow('cannot change one bit of an integer safely');
    expect(device.receivedWrites).toEqual([]);
  });

  it('reports the status of a refused write', async () => {
    await expect(writeValue('_CurrentTime', 1n)).rejects.toMatchObject({ details: { statusCode: '0x0F' } });
  });
});

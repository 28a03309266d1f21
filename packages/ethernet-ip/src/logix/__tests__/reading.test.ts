import { DATA_TYPES, defineString } from '@ferrule/dev/SimController/dataTypes';
import type { CipRequest } from '@ferrule/dev/SimController/server/messages';
import { defineStructure } from '@ferrule/mobile/src/controller/simulator/dataTypes';

import {
  connectToController,
  listScalarPaths,
  recordRequests,
  Service,
  waitUntil,
} from '../../__tests__/testHarness';

const { BOOL, DINT, DWORD, REAL, SINT, STRING, UNKNOWN } = DATA_TYPES;
const RECIPE = [500, 12, 85, 40, 3, 220, 18, 1, 0, 0];
const GUARDED = defineStructure('Guarded', { A: DINT, Secret: DINT, B: DINT });

function refuseListing({ service }: CipRequest) {
  return service === Service.listSymbols ? { status: 0x08 } : undefined;
}

describe('listing', () => {
  it.each(['33.011', '16.020'])(
    'lists controller, program and module tags of revision %s',
    async (revision) => {
      const { client, memory } = await connectToController({ tagCount: 300, identity: { revision } });
      const pages: unknown[][] = [];
      const tags = await client.listTags((page) => pages.push([...page]));
      const expectedTags = memory
        .listTags()
        .map((tag) => ({ ...tag, isReadOnly: tag.isReadOnly && revision === '33.011' }));
      expect(new Map(tags.map((tag) => [tag.path, tag]))).toEqual(
        new Map(expectedTags.map((tag) => [tag.path, tag])),
      );
      expect(pages.flat()).toHaveLength(expectedTags.length);
      expect(pages.length).toBeGreaterThan(2);
    },
  );

  it('repeats a refused page without the external access attribute', async () => {
    const { client, memory } = await connectToController({
      onRequest: ({ service, data }) =>
        service === Service.listSymbols && data.readUInt16LE(0) > 3 ? { status: 0x14 } : undefined,
    });
    expect(await client.listTags()).toHaveLength(memory.listTags().length);
  });

  it('ends a listing that makes no progress', async () => {
    const { client } = await connectToController({
      onRequest: ({ service }) => (service === Service.listSymbols ? { status: 0x06 } : undefined),
    });
    await expect(client.listTags()).rejects.toThrow('Malformed reply');
  });

  it('batches the templates of concurrent listMembers calls', async () => {
    const names = Array.from({ length: 50 }, (_, index) => `Unit_${index}`);
    const defineUnit = (name: string) =>
      defineStructure(`${name}_Type`, {
        Inner: defineStructure(`${name}_Inner`, { X: DINT }),
        Flags: [BOOL, 64],
        On: BOOL,
      });
    const { client, controller, memory } = await connectToController(
      {},
      Object.fromEntries(names.map((name) => [name, defineUnit(name)])),
    );
    let frameCount = 0;
    controller.setOptions({ onFrame: () => void (frameCount += 1) });
    expect(await Promise.all(names.map((name) => client.listMembers(name)))).toEqual(
      names.map((name) => memory.listMembers(name)),
    );
    expect(frameCount).toBeLessThan(10);
  });
});

describe('values', () => {
  it('decodes BOOL members from their own offset and bit, and hides their hosts', async () => {
    const { readValues } = await connectToController();
    expect(await readValues(['Fill_Timer'])).toEqual([{ PRE: 1500, ACC: 0, EN: true, TT: true, DN: false }]);
  });

  it('shows an unknown type as raw bytes', async () => {
    const { client, memory, readValues } = await connectToController(
      {},
      { Odd: UNKNOWN, Holder: defineStructure('H', { Odd: UNKNOWN, N: DINT }) },
    );
    memory.setValue('Odd', 0x04030201);
    expect(await client.readTag('Odd')).toEqual({
      value: Uint8Array.of(1, 2, 3, 4),
      type: { kind: 'raw', name: 'TYPE_EE' },
    });
    expect(await readValues(['Holder'])).toEqual([{ Odd: new Uint8Array(4), N: 0 }]);
  });

  it('continues fragmented reads on a 504-byte connection', async () => {
    const tags = {
      Bits: [BOOL, 10_016],
      Large: defineStructure('Large', { Samples: [REAL, 700], Name: STRING }),
    } as const;
    const { memory, readValues } = await connectToController(
      { supportsLargeForwardOpen: false },
      { ...tags, Bits: [...tags.Bits] },
    );
    memory.setValue('Bits[10015]', true);
    memory.setValue('Large.Name', 'last');
    expect(await readValues(['Bits', 'Large'])).toEqual([
      memory.readValue('Bits').value,
      memory.readValue('Large').value,
    ]);
  });

  it('reads strings that overflow the space reserved for them', async () => {
    const names = Array.from({ length: 300 }, (_, index) => `Text_${index}`);
    const { memory, listener, readValues } = await connectToController(
      {},
      Object.fromEntries(names.map((name) => [name, STRING])),
    );
    for (const name of names) memory.setValue(name, name);
    expect(await readValues(names)).toEqual(names);
    expect(listener.onReadCompleted.mock.calls.length).toBeLessThan(25);
  });

  it.each([
    ['empty fragments', Buffer.from([0xc4, 0])],
    ['fragments that never end', Buffer.from([0xc4, 0, 1, 0, 0, 0])],
  ])('fails on %s', async (_, data) => {
    let requestCount = 0;
    const { controller, readValues } = await connectToController();
    controller.setOptions({
      onRequest: ({ path }) =>
        path.symbols[0]?.name === 'Recipe' && ++requestCount ? { status: 0x06, data } : undefined,
    });
    expect(await readValues(['Recipe[1]', 'Fill_Volume'])).toEqual([
      { error: expect.stringContaining('Malformed') },
      500,
    ]);
    expect(requestCount).toBeLessThan(12);
  });

  it('rejects data that is shorter than its element count', async () => {
    const { controller, readValues } = await connectToController();
    await readValues(['Recipe']);
    controller.setOptions({
      onRequest: ({ service }) =>
        service === Service.readTag ? { data: Buffer.from([0xc4, 0, 1, 0, 0, 0]) } : undefined,
    });
    expect(await readValues(['Recipe'])).toEqual([
      { error: 'Malformed reply: expected 40 bytes of DINT, received 4' },
    ]);
  });
});

describe.each([
  ['before a listing', undefined, false],
  ['after a listing', undefined, true],
  ['if the listing is refused', refuseListing, false],
])('typed paths %s', (_, onRequest, isListed) => {
  async function connect() {
    const session = await connectToController(
      { onRequest },
      { Grid: [SINT, 2, 3, 2], Word: [BOOL, 32], Label: defineString('STRING41', 41) },
    );
    if (isListed) await session.client.listTags();
    return session;
  }

  it('reads a bare array name as the whole array', async () => {
    const { memory, readValues } = await connect();
    memory.setValue('Grid[1,2,0]', 7);
    memory.setValue('Word[31]', true);
    const paths = ['Recipe', 'Grid', 'Grid[1,2,0]', 'Word', 'Fault_Bits'];
    expect(await readValues(paths)).toEqual(paths.map((path) => memory.readValue(path).value));
  });

  it('never substitutes element 0 for a missing index', async () => {
    const { client, controller, readValues } = await connect();
    expect(await readValues(['Motor.Speed', 'Recipe.2'])).toEqual([
      { error: 'Motor is an array; add an index' },
      { error: 'No such bit' },
    ]);
    for (const [path, { type }, value] of [
      ['Recipe', DINT, 1],
      ['Motor.StartCount', DINT, 1],
      ['Word', BOOL, true],
    ] as const)
      await expect(client.writeTag(path, type, value)).rejects.toMatchObject({ details: { isUnsent: true } });
    expect(controller.receivedWrites).toEqual([]);
  });

  it('does not serve an index beyond the end of a row from the next row', async () => {
    const { readValues } = await connect();
    expect(await readValues(['Grid[0,0,0]', 'Grid[0,0,1]', 'Grid[0,0,2]'])).toEqual([
      0,
      0,
      { error: '0x05' },
    ]);
  });

  it('reads and writes a custom string', async () => {
    const { client, writeValue } = await connect();
    await writeValue('Label', 'Größe 7');
    expect(await client.readTag('Label')).toEqual({
      value: 'Größe 7',
      type: defineString('STRING41', 41).type,
    });
  });
});

describe('merging', () => {
  it('reads bits, elements and members with one request per tag', async () => {
    const { client, controller, memory, readValues } = await connectToController();
    await client.listTags();
    const paths = [
      'Batch_Target.6',
      'Batch_Target.7',
      'Recipe[1]',
      'Recipe[4].0',
      'Fault_Bits[1]',
      'Fault_Bits[63]',
      'Motor[1].Speed',
      'Motor[2].Running',
    ];
    const reads = recordRequests(controller, Service.readTag);
    expect(await readValues(paths)).toEqual(paths.map((path) => memory.readValue(path).value));
    expect(reads).toHaveLength(4);
  });

  it('reads predefined and module types by member', async () => {
    const { client, controller, readValues } = await connectToController();
    await client.listTags();
    const reads = recordRequests(controller, Service.readTag);
    await readValues(['Fill_Timer.PRE', 'Fill_Timer.ACC', 'Local:1:I.Data', 'Local:1:I.Fault']);
    expect(reads).toHaveLength(4);
  });

  it('confines a bad index to its own path, and merges the others again', async () => {
    const { controller, readValues } = await connectToController();
    const paths = [7, 8, 9, 10].map((index) => `Recipe[${index}]`);
    const expectedValues = [...RECIPE.slice(7), { error: '0x05' }];
    expect(await readValues(paths)).toEqual(expectedValues);
    const reads = recordRequests(controller, Service.readTag);
    expect(await readValues(paths)).toEqual(expectedValues);
    expect(reads).toHaveLength(2);
  });

  it('gives each inaccessible, missing or invalid path its own reason', async () => {
    const { readValues } = await connectToController({ deniedNames: ['Secret'] }, { Secret: DINT });
    expect(
      await readValues(['Secret', 'Fill_Volume', 'Absent', 'Fill_Volume.16', 'a b', 'x'.repeat(600)]),
    ).toEqual([
      { error: '0x0F' },
      500,
      { error: '0x04' },
      { error: 'No such bit' },
      { error: 'Not a valid tag path' },
      { error: 'Not a valid tag path' },
    ]);
  });

  it('falls back to member reads when one member is denied', async () => {
    const { memory, readValues } = await connectToController(
      { deniedNames: ['Guarded.Secret'] },
      { G: GUARDED, List: [GUARDED, 2] },
    );
    memory.setValue('G.B', 2);
    for (let cycleCount = 0; cycleCount < 3; cycleCount += 1) {
      expect(await readValues(['G', 'G.A', 'G.Secret', 'G.B', 'List'])).toEqual([
        { A: 0, B: 2 },
        0,
        { error: '0x0F' },
        2,
        [
          { A: 0, B: 0 },
          { A: 0, B: 0 },
        ],
      ]);
    }
  });
});

describe('instance addressing', () => {
  const paths = listScalarPaths(600);

  it('starts by itself for a cycle of several packets', async () => {
    const { controller, readValues } = await connectToController({ tagCount: 600 });
    const reads = recordRequests(controller, Service.readTag);
    await waitUntil(
      () => reads.at(-1)?.path.classId === 0x6b,
      () => readValues(paths),
    );
    expect(await readValues(paths)).toEqual(paths.map((_, index) => index));
  });

  it.each([
    { supportsChangeDetection: false },
    { supportsInstanceAddressing: false },
    { identity: { revision: '20.011' } },
  ])('falls back to names with %j', async (options) => {
    const { client, controller, readValues } = await connectToController({ tagCount: 600, ...options });
    await client.listTags();
    expect(await readValues(paths)).toEqual(paths.map((_, index) => index));
    const reads = recordRequests(controller, Service.readTag);
    await readValues(paths);
    expect(new Set(reads.map(({ path }) => path.symbols[0]?.name))).toEqual(new Set(paths));
  });
});

describe('Micro800', () => {
  it('uses no batching, no instances and no Logix objects', async () => {
    const { client, controller, readValues, writeValue } = await connectToController({ profile: 'micro800' });
    const requests = recordRequests(controller);
    const identity = await client.getIdentity();
    expect([identity.family, identity.mode]).toEqual(['micro800', undefined]);
    await client.listTags();
    await writeValue('Batch_Name', 'Lot 8');
    expect(await readValues(['Batch_Name', 'Recipe', 'Recipe[2]'])).toEqual(['Lot 8', RECIPE, 85]);
    const objectRequests = requests.filter(
      ({ service, path }) => path.classId && service !== Service.listSymbols,
    );
    expect(objectRequests.map(({ path }) => path.classId)).toEqual([0x01]);
  });

  it('takes the type of an unlisted variable from the reply', async () => {
    const { client, memory, readValues, writeValue } = await connectToController(
      { profile: 'micro800' },
      { Masks: [DWORD, 4], Names: [STRING, 3] },
    );
    expect((await client.listTags()).map(({ path }) => path)).not.toContain('Fault_Bits');
    const values = {
      'Fault_Bits[35]': true,
      'Masks[2]': 0xf0,
      'Motor[1].SpeedSetpoint': 1.5,
      'Names[1]': 'odd',
      'Names[2]': 'even',
    };
    for (const [path, value] of Object.entries(values)) await writeValue(path, value);
    expect(Object.keys(values).map((path) => memory.readValue(path).value)).toEqual(Object.values(values));
    expect(await readValues([...Object.keys(values), 'Names'])).toEqual([
      ...Object.values(values),
      ['', 'odd', 'even'],
    ]);
  });
});

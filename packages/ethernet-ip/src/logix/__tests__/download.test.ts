import { DATA_TYPES } from '@ferrule/dev/SimController/dataTypes';
import { defineStructure } from '@ferrule/mobile/src/controller/simulator/dataTypes';

import {
  connectToController,
  defineTags,
  listScalarPaths,
  recordRequests,
  Service,
  waitUntil,
  type TagTypes,
} from '../../__tests__/testHarness';

const { DINT, DWORD } = DATA_TYPES;
const PATHS = listScalarPaths(700);
const VALUES = PATHS.map((_, index) => index);

describe('a download', () => {
  it('that reassigns instance IDs between two packets yields no value of another tag', async () => {
    const { client, controller, listener, readValues } = await connectToController({ tagCount: 700 });
    await client.listTags();
    await readValues(PATHS);
    let readCount = 0;
    controller.setOptions({
      onRequest: ({ service }) =>
        service === Service.readTag && ++readCount === 650 ? controller.downloadProgram() : undefined,
    });
    expect(await readValues(PATHS)).toEqual(VALUES);
    expect(listener.onProgramChanged).toHaveBeenCalledTimes(1);
  });

  it('while disconnected leaves no cached instance ID', async () => {
    const { client, connect, controller, readValues } = await connectToController({ tagCount: 700 });
    await client.listTags();
    await readValues(PATHS);
    await client.disconnect();
    controller.downloadProgram();
    await connect();
    expect(await readValues(PATHS)).toEqual(VALUES);
  });

  it('that turns an unlisted BOOL array of a Micro800 into a DWORD array is noticed', async () => {
    const { controller, memory, readValues } = await connectToController({ profile: 'micro800' });
    expect(await readValues(['Fault_Bits[33]'])).toEqual([false]);
    controller.downloadProgram(() => defineTags(memory, { Fault_Bits: [DWORD, 64] }));
    memory.setValue('Fault_Bits[33]', 7);
    expect(await readValues(['Fault_Bits[33]'])).toEqual([7]);
  });

  it('is detected by the status read while nothing is polled', async () => {
    const { client, controller, listener } = await connectToController();
    await client.getIdentity();
    expect(listener.onProgramChanged).not.toHaveBeenCalled();
    controller.downloadProgram();
    await client.getIdentity();
    expect(listener.onProgramChanged).toHaveBeenCalledTimes(1);
  });

  it('fails the listing that it interrupts', async () => {
    const { client, controller, listener } = await connectToController({ tagCount: 700 });
    await expect(client.listTags(() => controller.downloadProgram())).rejects.toThrow('The program changed');
    expect(listener.onProgramChanged).toHaveBeenCalled();
  });
});

describe.each([true, false])('a download (change detection: %s)', (supportsChangeDetection) => {
  it('in progress gives errors, and reports a change at its start and at its end', async () => {
    const { controller, listener, readValues } = await connectToController({ supportsChangeDetection });
    const paths = ['Batch_Target', 'Recipe[1]', 'Recipe[2]'];
    await readValues(paths);
    controller.setOptions({ isDownloading: true });
    for (let cycleCount = 0; cycleCount < 3; cycleCount += 1)
      expect(await readValues(paths)).toEqual(paths.map(() => ({ error: '0x04' })));
    expect(listener.onProgramChanged).toHaveBeenCalledTimes(1);
    controller.setOptions({ isDownloading: false });
    expect(await readValues(paths)).toEqual([24000, 12, 85]);
    expect(listener.onProgramChanged).toHaveBeenCalledTimes(2);
  });

  it('that swaps members but keeps the template ID, handle and size is noticed', async () => {
    // The simulator derives the ID and the handle of a predefined type from its name.
    const { controller, memory, readValues } = await connectToController(
      { supportsChangeDetection },
      { Pair: defineStructure('COUNTER', { A: DINT, B: DINT }) },
    );
    const paths = ['Pair', 'Pair.A', 'Pair.B'];
    await readValues(paths);
    controller.downloadProgram(() =>
      defineTags(memory, { Pair: defineStructure('COUNTER', { B: DINT, A: DINT }) }),
    );
    memory.setValue('Pair.A', 1);
    expect(await readValues(paths)).toEqual([{ A: 1, B: 0 }, 1, 0]);
  });

  it('that resizes an array or turns a scalar into one is noticed', async () => {
    const { controller, memory, readValues } = await connectToController(
      { supportsChangeDetection },
      { Subject: DINT },
    );
    const paths = ['Subject', 'Fill_Volume'];
    await readValues(paths);
    for (const length of [2, 4, 3]) {
      controller.downloadProgram(() => defineTags(memory, { Subject: [DINT, length] }));
      expect(await readValues(paths)).toEqual([new Array(length).fill(0), 500]);
    }
  });
});

describe.each([{ profile: 'micro800' }, { supportsChangeDetection: false }] as const)(
  'a large poll without change detection (%j)',
  (options) => {
    it('never shows element 0 of an array that replaces a scalar just before it is read', async () => {
      const { controller, memory, readValues } = await connectToController({ tagCount: 200, ...options });
      const paths = listScalarPaths(200);
      await readValues(paths);
      controller.setOptions({
        onRequest({ path, data }) {
          if (path.symbols[0]?.name !== 'Tag_150' || data.readUInt16LE(0) !== 1) return;
          controller.setOptions({ onRequest: undefined });
          controller.downloadProgram(() => defineTags(memory, { Tag_150: [DINT, 2] }));
        },
      });
      expect((await readValues(paths)).slice(149, 152)).toEqual([149, [0, 0], 151]);
    });

    it.each<[string, TagTypes]>([
      ['replaces it', { Spare: [DINT, 2], Subject: [DINT, 2] }],
      ['exchanges names with it', { Subject: [DINT, 2], Spare: DINT }],
      ['takes its name and is listed last', { Spare: [DINT, 2], Renamed: DINT, Subject: [DINT, 2] }],
    ])('reads each scalar once, and still notices an array that %s', async (_, newTags) => {
      const { controller, listener, memory, readValues } = await connectToController(
        { tagCount: 700, ...options },
        { Spare: [DINT, 2], Subject: DINT },
      );
      const paths = ['Subject', ...PATHS];
      const reads = recordRequests(controller, Service.readTag);
      await waitUntil(
        () => reads.length > 0 && reads.length < paths.length * 1.1,
        () => {
          reads.length = 0;
          return readValues(paths);
        },
      );
      expect(listener.onProgramChanged).not.toHaveBeenCalled();
      // An online edit keeps the instance IDs.
      for (const name of ['Spare', 'Subject']) memory.deleteTag(name);
      defineTags(memory, newTags);
      expect(await readValues(paths)).toEqual([[0, 0], ...VALUES]);
    });
  },
);

test('a large poll without change detection never takes a member from element 0 of a new array', async () => {
  const pair = defineStructure('Pair', { A: DINT, B: DINT });
  const { controller, memory, readValues } = await connectToController(
    { tagCount: 700, supportsChangeDetection: false },
    { Subject: pair },
  );
  const paths = ['Subject.A', ...PATHS];
  await readValues(paths);
  controller.downloadProgram(() => defineTags(memory, { Subject: [pair, 2] }));
  expect((await readValues(paths))[0]).toEqual({ error: 'Subject is an array; add an index' });
});

test('a check that a busy controller refuses once is not taken for a download', async () => {
  const { controller, listener, readValues } = await connectToController(
    { profile: 'micro800' },
    { Subject: [DINT, 2] },
  );
  const paths = ['Subject'];
  await readValues(paths);
  const answerCheck = jest.fn<{ status: number } | undefined, []>().mockReturnValueOnce({ status: 0x02 });
  controller.setOptions({
    onRequest: ({ service }) => (service === Service.listSymbols ? answerCheck() : undefined),
  });
  expect(await readValues(paths)).toEqual([[0, 0]]);
  expect(listener.onProgramChanged).not.toHaveBeenCalled();
  expect(answerCheck).toHaveBeenCalledTimes(2);
});

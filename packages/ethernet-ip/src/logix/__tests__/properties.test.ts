import { DATA_TYPES, defineString } from '@ferrule/dev/SimController/dataTypes';
import { defineStructure, type DataType } from '@ferrule/mobile/src/controller/simulator/dataTypes';
import type { TagMemory } from '@ferrule/mobile/src/controller/simulator/TagMemory';
import fc from 'fast-check';

import {
  connectToController,
  createTestClient,
  defineTags,
  releaseResources,
  startController,
  type TagTypes,
} from '../../__tests__/testHarness';
import { listSubscripts } from '../../dimensions';
import type { ReadResult } from '../../drivers/Driver';
import { EthernetIpError } from '../../errors';

const { BOOL, DINT, INT, LINT, REAL, SINT, STRING, TIMER } = DATA_TYPES;
const AXIS = defineStructure('Axis', { On: BOOL, Position: REAL, Homed: BOOL, Code: INT });
const CELL = defineStructure('Cell', {
  Axes: [AXIS, 3],
  Flags: [BOOL, 64],
  Name: STRING,
  Delay: TIMER,
  Total: LINT,
});
const CHANGED_AXIS = defineStructure('Axis', { Code: INT, Homed: BOOL, On: BOOL, Position: DINT });

const PROGRAMS: [TagTypes, TagTypes] = [
  {
    Word: DINT,
    Table: [INT, 40],
    Grid: [SINT, 3, 4],
    Bits: [BOOL, 96],
    Drive: AXIS,
    Cells: [CELL, 2],
    Labels: [defineString('STRING9', 9), 4],
  },
  {
    Word: INT,
    Table: [DINT, 25],
    Grid: [SINT, 4, 3],
    Bits: [DINT, 50],
    Drive: CHANGED_AXIS,
    Cells: [defineStructure('Cell', { Total: LINT, Flags: [BOOL, 32], Axes: [CHANGED_AXIS, 2] }), 3],
    Labels: [STRING, 3],
  },
];

/** Lists `path` and everything below it, with the type of each scalar. */
function listNodes(
  path: string,
  dataType: DataType,
  dimensions: readonly number[],
): [path: string, scalarType?: DataType['type']][] {
  if (dimensions.length > 0)
    return [
      [path],
      ...listSubscripts(dimensions).flatMap((indices) =>
        listNodes(`${path}[${indices.join()}]`, dataType, []),
      ),
    ];
  if (!dataType.members) return [[path, dataType.type]];
  return [
    [path],
    ...dataType.members.flatMap((member) =>
      listNodes(`${path}.${member.name}`, member.dataType, member.dimensions),
    ),
  ];
}

function listProgramNodes(tags: TagTypes) {
  return Object.entries(tags).flatMap(([name, type]) =>
    Array.isArray(type) ? listNodes(name, type[0], type.slice(1) as number[]) : listNodes(name, type, []),
  );
}

function loadProgram(memory: TagMemory, tags: TagTypes): void {
  defineTags(memory, tags);
  listProgramNodes(tags).forEach(([path, type], index) => {
    const number = (index * 37) % 127;
    if (type?.kind === 'boolean') memory.setValue(path, number % 3 === 0);
    else if (type?.kind === 'string') memory.setValue(path, `text ${number}`);
    else if (type) memory.setValue(path, type.name === 'LINT' ? BigInt(number) << 33n : number);
  });
}

const ALL_PATHS = PROGRAMS.flatMap(listProgramNodes).map(([path]) => path);
/** Runs of neighbouring paths, which the planner merges. Some are valid in only one program, or in neither. */
const runArbitrary = fc
  .tuple(
    fc.nat(ALL_PATHS.length - 1),
    fc.integer({ min: 1, max: 8 }),
    fc.constantFrom('', '', '', '', '', '.1', '.20', '.35', '.Absent', '[1]'),
  )
  .map(([start, length, suffix]) => ALL_PATHS.slice(start, start + length).map((path) => path + suffix));
const pathsArbitrary = fc
  .noBias(fc.array(runArbitrary, { minLength: 1, maxLength: 50, size: 'max' }))
  .map((runs) => runs.flat());

function getValue(result: ReadResult): unknown {
  return result.error ? 'error' : result.value;
}

function readMemory(memory: TagMemory, path: string): unknown {
  try {
    return memory.readValue(path).value;
  } catch {
    return 'error';
  }
}

test('planned reads equal one-by-one reads and the tag memory, also across a download', async () => {
  const optionsArbitrary = fc.record({
    supportsChangeDetection: fc.boolean(),
    supportsLargeForwardOpen: fc.boolean(),
  });
  await fc.assert(
    fc
      .asyncProperty(pathsArbitrary, optionsArbitrary, fc.boolean(), async (paths, options, isListed) => {
        const { client, controller, memory } = await connectToController(options);
        for (const tags of [...PROGRAMS, PROGRAMS[1]]) {
          controller.downloadProgram(() => loadProgram(memory, tags));
          const expectedValues = paths.map((path) => readMemory(memory, path));
          expect((await client.readTags(paths)).map(getValue)).toEqual(expectedValues);
          if (isListed) await Promise.all([client.listTags(), client.listMembers('Cells[0]')]);
          expect((await client.readTags(paths)).map(getValue)).toEqual(expectedValues);
        }
        const reference = createTestClient(controller);
        await reference.connect();
        const singleResults = await Promise.all(paths.map((path) => reference.client.readTags([path])));
        expect((await client.readTags(paths)).map(getValue)).toEqual(singleResults.flat().map(getValue));
      })
      .afterEach(releaseResources),
    { numRuns: 50 },
  );
});

test('a mutated reply gives a value or a typed error, and never a repeated write', async () => {
  const mutationArbitrary = fc.record({
    frameIndex: fc.nat(34),
    kind: fc.constantFrom('replaceByte', 'replaceByte', 'truncate', 'duplicate'),
    offset: fc.oneof(fc.nat(70), fc.nat(600)),
    byte: fc.oneof(fc.constantFrom(0, 1, 6, 0xff), fc.nat(255)),
  });
  const paths = [
    'Word',
    'Table',
    'Table[3]',
    'Table[41]',
    'Bits[70]',
    'Cells',
    'Cells[1].Axes[2].On',
    'Labels[1]',
  ];
  const expectTypedError = (error: unknown) => {
    if (!(error instanceof EthernetIpError)) throw error;
  };
  await fc.assert(
    fc
      .asyncProperty(
        fc.array(fc.noBias(mutationArbitrary), { minLength: 1, maxLength: 8 }),
        fc.boolean(),
        async (mutations, supportsChangeDetection) => {
          let frameCount = 0;
          const controller = await startController(
            {
              supportsChangeDetection,
              onFrame({ reply }) {
                const {
                  kind,
                  offset = 0,
                  byte = 0,
                } = mutations.find(({ frameIndex }) => frameIndex === frameCount) ?? {};
                frameCount += 1;
                if (kind === 'duplicate') return { reply: Buffer.concat([reply, reply]) };
                const mutatedReply = Buffer.from(
                  kind === 'truncate' ? reply.subarray(0, 24 + offset) : reply,
                );
                mutatedReply.writeUInt16LE(mutatedReply.length - 24, 2);
                if (kind === 'replaceByte') mutatedReply[offset % reply.length] = byte;
                return { reply: mutatedReply };
              },
            },
            PROGRAMS[0],
          );
          const { client, connect } = createTestClient(controller, { timeoutMs: 40 });
          const readPaths = async () => {
            const results = await client.readTags(paths);
            expect(
              results.filter((result) => result.error instanceof EthernetIpError || 'value' in result),
            ).toHaveLength(paths.length);
          };
          const operations = [
            connect,
            () => client.getIdentity(),
            readPaths,
            () => client.listTags(),
            () => client.listMembers('Cells[0]'),
            readPaths,
            () => client.writeTag('Bits[70]', BOOL.type, true),
            () => client.readClock(),
            () => client.readNetworkStatus(),
          ];
          for (const operation of operations) await operation().catch(expectTypedError);
          expect(controller.receivedWrites.length).toBeLessThanOrEqual(1);
        },
      )
      .afterEach(releaseResources),
    { numRuns: 100 },
  );
});

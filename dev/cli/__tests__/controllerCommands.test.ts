import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createTagDefinition, defineStructure } from '@ferrule/mobile/src/controller/simulator/dataTypes';

import { DATA_TYPES } from '../../SimController/dataTypes';
import { startSimController, type SimController } from '../../SimController/SimController';

const { LINT, LREAL, REAL } = DATA_TYPES;
const directory = mkdtempSync(path.join(tmpdir(), 'ferrule-cli-'));
let controller: SimController;

beforeAll(async () => {
  controller = await startSimController({ getTimeMs: () => 0 });
  const { memory } = controller.line;
  const gains = defineStructure('Gains', { Single: REAL, Double: LREAL });
  memory.defineTag(
    createTagDefinition('Loops', defineStructure('Loop', { Gains: gains }), { dimensions: [1, 2] }),
  );
  memory.defineTag(createTagDefinition('Total', LINT));
  memory.setValue('Loops[0,0].Gains.Single', Infinity);
  memory.setValue('Loops[0,1].Gains.Single', 0.1);
  memory.setValue('Loops[0,1].Gains.Double', Math.fround(0.1));
  memory.setValue('Total', 2n ** 53n + 1n);
});

afterAll(async () => {
  await controller.close();
  rmSync(directory, { recursive: true });
});

/** Resolves with the parsed output, or with the exit code and stderr of a failure. */
function runCli(...cliArguments: string[]): Promise<Record<string, unknown>> {
  const nodeArguments = [
    '--import',
    'tsx',
    path.join(__dirname, '../main.ts'),
    ...cliArguments,
    `--port=${controller.port}`,
  ];
  return new Promise((resolve) => {
    execFile(process.execPath, nodeArguments, (error, stdout, stderr) =>
      resolve(error ? { exitCode: error.code, stdout, stderr } : JSON.parse(stdout)),
    );
  });
}

test('get-identity prints the identity and the status', async () => {
  expect(await runCli('get-identity')).toMatchObject({ serial: '00C0FFEE', family: 'logix', mode: 'run' });
});

test('list-tags prints types, dimensions and nested members', async () => {
  const { tags } = await runCli('list-tags', '--include-members');
  const tagsByName = Object.fromEntries((tags as { name: string }[]).map((tag) => [tag.name, tag]));
  expect(tagsByName).toMatchObject({
    'Program:Filler.Step': { type: 'DINT', dimensions: [] },
    Fault_Bits: { type: 'BOOL', dimensions: [64] },
    Loops: {
      type: 'Loop',
      dimensions: [1, 2],
      members: [{ name: 'Gains', members: [{ type: 'REAL' }, { type: 'LREAL' }] }],
    },
  });
});

test('read-tags accepts a UTF-16 file, and prints exact values and per-path errors', async () => {
  const filePath = path.join(directory, 'paths.txt');
  writeFileSync(filePath, '\ufeffTotal\r\n\r\n  Loops \r\nAbsent\r\n', 'utf16le');
  expect(await runCli('read-tags', '--paths-file', filePath, '--cycle-count', '2')).toEqual({
    values: {
      Total: '9007199254740993',
      Loops: [
        { Gains: { Single: 'Infinity', Double: 0 } },
        { Gains: { Single: 0.1, Double: Math.fround(0.1) } },
      ],
    },
    errors: { Absent: 'Tag or member not found (status 0x04)' },
    cycleDurationsMs: [expect.any(Number), expect.any(Number)],
  });
});

test('write-tag prints the value that it read back', async () => {
  expect(
    await runCli('write-tag', '--path', 'Motor[1].SpeedSetpoint', '--value=-0.1', '--yes'),
  ).toMatchObject({ value: -0.1 });
});

test.each([
  ['without --yes', ['--path=Fill_Volume', '--value=1'], '--yes', 0],
  ['out of range', ['--path=Fill_Volume', '--value=40000', '--yes'], 'Out of range', 0],
  ['that the controller refuses', ['--path=Tank_Level', '--value=1', '--yes'], '0x0F', 1],
])('a write %s fails with one line', async (_, cliArguments, expectedText, expectedWriteCount) => {
  const previousCount = controller.receivedWrites.length;
  expect(await runCli('write-tag', ...cliArguments)).toEqual({
    exitCode: 1,
    stdout: '',
    stderr: expect.stringMatching(`^.*${expectedText}.*\n$`),
  });
  expect(controller.receivedWrites).toHaveLength(previousCount + expectedWriteCount);
});

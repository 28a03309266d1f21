import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import { listenOnLoopback, LOOPBACK_HOST } from '@ferrule/dev/bridge/listenOnLoopback';
import { nodeSocketFactory } from '@ferrule/dev/services/nodeSocketFactory';

import { DeviceProber } from '../DeviceProber';
import { createTestClient } from './testHarness';

const SCALARS = [
  ['BOOL', true],
  ['SINT', -128],
  ['INT', -32768],
  ['DINT', 2 ** 31 - 1],
  ['LINT', -(2n ** 62n) - 1n],
  ['UDINT', 2 ** 32 - 1],
  ['REAL', Math.fround(0.1)],
  ['LREAL', 0.1],
  ['SSTRING', 'Lot 7'],
  ['STRING', 'Lot 7/B'],
] as const;
const TAG_ARGUMENTS = [
  ...SCALARS.map(([typeName]) => `My_${typeName}=${typeName}`),
  'Word=DINT',
  'Names=STRING[3]',
  'Table=DINT[300]',
  'Flags=BOOL[40]',
];

let server: ChildProcess;
let port: number;

beforeAll(async () => {
  const portHolder = createServer();
  port = await listenOnLoopback(portHolder);
  await once(portHolder.close(), 'close');
  const serverArguments = [
    '-m',
    'cpppo.server.enip',
    '--no-config',
    '-a',
    `${LOOPBACK_HOST}:${port}`,
    ...TAG_ARGUMENTS,
  ];
  server = spawn(process.env.CPPPO_PYTHON ?? 'python3', serverArguments, { stdio: 'ignore' });
  await once(server, 'spawn');
  const prober = new DeviceProber(nodeSocketFactory);
  while (!(await prober.pingDevice({ host: LOOPBACK_HOST, port, timeoutMs: 5000 }).catch(() => undefined))) {
    if (server.exitCode !== null)
      throw new Error('cpppo exited; set CPPPO_PYTHON to an interpreter that has it');
    await sleep(100);
  }
});

afterAll(() => server.kill());

async function connectToCpppo() {
  const testClient = createTestClient({ port });
  await testClient.connect();
  return testClient;
}

test.each(SCALARS)('writes and reads a %s', async (typeName, value) => {
  const { readValues, writeValue } = await connectToCpppo();
  await writeValue(`My_${typeName}`, value);
  expect(await readValues([`My_${typeName}`])).toEqual([value]);
});

test('reads merged elements, bits and a fragmented whole array beside failing paths', async () => {
  const { readValues, writeValue } = await connectToCpppo();
  await writeValue('Table[299]', -2);
  await writeValue('Flags[35]', true);
  const paths = [
    'Table[298]',
    'Table[299]',
    'Table[299].0',
    'Table[299].31',
    'Table[300]',
    'Absent',
    'Flags[34]',
    'Flags[35]',
    'Table',
  ];
  const table = [...new Array(299).fill(0), -2];
  for (let cycleCount = 0; cycleCount < 2; cycleCount += 1)
    expect(await readValues(paths)).toEqual([
      0,
      -2,
      false,
      true,
      { error: '0xFF/0x2105' },
      { error: '0x05' },
      false,
      true,
      table,
    ]);
});

test('reads a whole array of padded strings', async () => {
  const { readValues, writeValue } = await connectToCpppo();
  await writeValue('Names[0]', 'odd');
  await writeValue('Names[1]', 'even');
  expect(await readValues(['Names'])).toEqual([['odd', 'even', '']]);
});

test('keeps reading and writing while the listing makes the server close the socket', async () => {
  const { client, listener, readValues, writeValue } = await connectToCpppo();
  const rejection = expect(client.listTags()).rejects.toThrow('did not list its tags');
  await writeValue('Word', 41);
  await rejection;
  expect(await readValues(['Word'])).toEqual([41]);
  expect(listener.onConnectionLost).not.toHaveBeenCalled();
});

test('reports a bit write as refused instead of rewriting the word', async () => {
  const { readValues, writeValue } = await connectToCpppo();
  await writeValue('Word', 4);
  await expect(writeValue('Word.0', true)).rejects.toMatchObject({ details: { statusCode: '0x08' } });
  expect(await readValues(['Word'])).toEqual([4]);
});

test('survives every optional query', async () => {
  const { client, listener, readValues } = await connectToCpppo();
  expect(await client.getIdentity()).toMatchObject({
    family: 'logix',
    revision: '20.011',
    mode: 'run',
    programName: undefined,
  });
  expect(await client.readClock()).toBeUndefined();
  expect((await client.readNetworkStatus()).ports.length).toBeLessThanOrEqual(1);
  expect(await readValues(['Table[0]'])).toEqual([0]);
  expect(listener.onProgramChanged).not.toHaveBeenCalled();
});

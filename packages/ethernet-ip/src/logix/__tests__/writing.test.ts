import { DATA_TYPES, defineString } from '@ferrule/dev/SimController/dataTypes';
import { defineStructure } from '@ferrule/mobile/src/controller/simulator/dataTypes';

import { connectToController, defineTags, recordRequests, Service } from '../../__tests__/testHarness';

const { BOOL, COUNTER, DINT, INT, LINT, REAL } = DATA_TYPES;
const WRITE_TAG = 0x4d;
const UNSENT = { details: { isUnsent: true } };

describe('writeTag', () => {
  it.each([
    ['BOOL', true],
    ['SINT', -128],
    ['INT', -32768],
    ['DINT', -(2 ** 31)],
    ['LINT', -(2n ** 63n) + 1n],
    ['USINT', 255],
    ['UINT', 65535],
    ['UDINT', 2 ** 32 - 1],
    ['ULINT', 2n ** 64n - 1n],
    ['REAL', Math.fround(0.1)],
    ['LREAL', 0.1],
    ['BYTE', 0x81],
    ['WORD', 0x8001],
    ['DWORD', 0x80000001],
    ['LWORD', 2n ** 63n + 1n],
    ['DT', 1_767_225_600_000_001n],
    ['LDT', 1_767_225_600_000_000_001n],
    ['TIME32', -5],
    ['TIME', 5n],
    ['LTIME', 2n ** 60n + 1n],
    ['STRING', 'ÿ'.repeat(82)],
  ] as const)('writes and reads a %s exactly', async (typeName, value) => {
    const { client, memory, writeValue } = await connectToController({}, { Subject: DATA_TYPES[typeName] });
    await writeValue('Subject', value);
    expect(memory.readValue('Subject').value).toBe(value);
    expect(await client.readTag('Subject')).toEqual({ value, type: DATA_TYPES[typeName].type });
  });

  it.each([
    ['Flags[2]', true, 'Flags[0]', '040004000000ffffffff'],
    ['Case[8].Out_F[33]', false, 'Case[8].Out_F[1]', '040000000000fdffffff'],
    ['Small.15', true, 'Small', '02000080ffff'],
    ['Wide[1].63', true, 'Wide[1]', '08000000000000000080ffffffffffffffff'],
  ])('changes %s with Read-Modify-Write', async (path, value, expectedWordPath, expectedHex) => {
    const { controller, memory, readValues, writeValue } = await connectToController(
      {},
      {
        Flags: [BOOL, 32],
        Case: [defineStructure('CaseType', { Out_F: [BOOL, 64] }), 10],
        Small: INT,
        Wide: [LINT, 2],
      },
    );
    memory.setValue(path, !value);
    await writeValue(path, value);
    expect(controller.receivedWrites).toEqual([
      { path: expectedWordPath, service: Service.readModifyWrite, data: Buffer.from(expectedHex, 'hex') },
    ]);
    expect([memory.readValue(path).value, ...(await readValues([path]))]).toEqual([value, value]);
  });

  it('zero-fills a custom string, and rejects text that it cannot hold', async () => {
    const { controller, memory, writeValue } = await connectToController(
      {},
      { Label: defineString('STRING40', 40) },
    );
    memory.setValue('Label', 'ABCDEFGHIJ');
    await writeValue('Label', 'ABCDEFG');
    await expect(writeValue('Label', 'x'.repeat(41))).rejects.toMatchObject(UNSENT);
    await expect(writeValue('Label', 'Ω')).rejects.toMatchObject(UNSENT);
    expect(controller.receivedWrites.map(({ data }) => data.toString('latin1', 6))).toEqual([
      '\x07\0\0\0ABCDEFG'.padEnd(44, '\0'),
    ]);
  });

  it('fragments a string that exceeds the connection size', async () => {
    const { controller, readValues, writeValue } = await connectToController(
      { supportsLargeForwardOpen: false },
      { Note: defineString('STRING1200', 1200) },
    );
    const text = 'abc'.repeat(100);
    await writeValue('Note', text);
    expect(await readValues(['Note'])).toEqual([text]);
    expect(controller.receivedWrites.map(({ data }) => data.readUInt32LE(6))).toEqual([0, 480, 960]);
  });

  it('writes by name while reads go by instance', async () => {
    const { client, controller, writeValue } = await connectToController();
    await client.listTags();
    const requests = recordRequests(controller);
    await writeValue('Batch_Target', 1);
    expect(requests.find(({ service }) => service === Service.readTag)?.path.classId).toBe(0x6b);
    expect(requests.at(-1)).toMatchObject({
      service: WRITE_TAG,
      path: { symbols: [{ name: 'Batch_Target' }] },
    });
  });

  it('reports a refusal with its status code', async () => {
    const { writeValue } = await connectToController();
    await expect(writeValue('Tank_Level', 1)).rejects.toHaveProperty('details', { statusCode: '0x0F' });
  });

  it.each([40_000, 1.5, '7'])('does not send %j to an INT', async (value) => {
    const { controller, writeValue } = await connectToController();
    await expect(writeValue('Fill_Volume', value)).rejects.toMatchObject(UNSENT);
    expect(controller.receivedWrites).toEqual([]);
  });

  it('does not make a timer negative, unlike a counter', async () => {
    const { controller, writeValue } = await connectToController({}, { Parts: COUNTER });
    await expect(writeValue('Fill_Timer.PRE', -1)).rejects.toMatchObject(UNSENT);
    await expect(writeValue('fill_timer.acc.31', true)).rejects.toMatchObject(UNSENT);
    await writeValue('Parts.PRE', -1);
    expect(controller.receivedWrites.map(({ path }) => path)).toEqual(['Parts.PRE']);
  });

  it.each([true, false])(
    'does not send a bit to a tag that a download retyped (change detection: %s)',
    async (supportsChangeDetection) => {
      const { client, controller } = await connectToController(
        { supportsChangeDetection },
        { Flags: [BOOL, 64], Word: DINT },
      );
      await client.readTags(['Flags[33]', 'Word.3']);
      controller.downloadProgram((memory) => defineTags(memory, { Flags: [DINT, 64], Word: REAL }));
      await expect(client.writeTag('Flags[33]', BOOL.type, true)).rejects.toMatchObject(UNSENT);
      await expect(client.writeTag('Word.3', BOOL.type, true)).rejects.toMatchObject(UNSENT);
      expect(controller.receivedWrites).toEqual([]);
    },
  );

  it('does not send a write whose preceding read outlasted the timeout while timers were suspended', async () => {
    const { client, controller, endpoint } = await connectToController();
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    controller.setOptions({
      onRequest() {
        jest.setSystemTime(Date.now() + endpoint.timeoutMs * 2);
        controller.setOptions({ onRequest: undefined });
      },
    });
    await expect(client.writeTag('Batch_Target', DINT.type, 7)).rejects.toMatchObject({
      kind: 'timeout',
      ...UNSENT,
    });
    expect(controller.receivedWrites).toEqual([]);
  });

  it.each([0x0203, 0x0204])('does not report the router timeout %d as a refusal', async (extendedCode) => {
    const { controller, writeValue } = await connectToController();
    controller.setOptions({
      onRequest: ({ service }) =>
        service === WRITE_TAG ? { status: 0x01, extendedStatus: [extendedCode] } : undefined,
    });
    await expect(writeValue('Batch_Target', 7)).rejects.toHaveProperty('details', {});
  });

  it('sends a write once and reports an unknown outcome if the connection drops', async () => {
    const { connect, controller, readValues, writeValue } = await connectToController();
    controller.setOptions({
      onRequest: ({ service }) => (service === WRITE_TAG ? controller.dropConnections() : undefined),
    });
    await expect(writeValue('Batch_Target', 7)).rejects.toHaveProperty('details', {});
    await connect();
    expect(await readValues(['Batch_Target'])).toEqual([7]);
    expect(controller.receivedWrites).toHaveLength(1);
  });
});

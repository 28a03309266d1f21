import { once } from 'node:events';

import {
  createTagDefinition,
  defineStructure,
  DINT,
} from '@ferrule/mobile/src/controller/simulator/dataTypes';

import { startSimController, type SimController, type SimControllerOptions } from '../SimController';
import { formatPathHex, parseHex, RawClient } from './RawClient';

const CHANGE_CHECK = '03 02 20ac2401 0500 0100 0200 0300 0400 0a00';

let controller: SimController;

async function connectClient(options?: SimControllerOptions): Promise<RawClient> {
  controller = await startSimController({ getTimeMs: () => 0, ...options });
  const client = await RawClient.openSession(controller.port);
  await client.openConnection();
  return client;
}

afterEach(() => controller.close());

describe('tag services', () => {
  it.each([
    ['a DINT', `4c ${formatPathHex('batch_target')} 0100`, 'cc000000 c400 c05d0000'],
    ['array elements', `4c ${formatPathHex('Recipe', '2801')} 0200`, 'cc000000 c400 0c000000 55000000'],
    ['a fragment', `52 ${formatPathHex('Recipe')} 0200 04000000`, 'd2000000 c400 0c000000'],
    ['a program tag', `4c ${formatPathHex('Program:Filler.Step')} 0100`, 'cc000000 c400 0a000000'],
    ['a TIMER', `4c ${formatPathHex('Fill_Timer')} 0100`, 'cc000000 a002830f 000000c0 dc050000 00000000'],
    ['a string length', `4c ${formatPathHex('Batch_Name.LEN')} 0100`, 'cc000000 c400 07000000'],
    ['an unknown tag', `4c ${formatPathHex('Missing')} 0100`, 'cc000401 0000'],
    ['an index out of range', `4c ${formatPathHex('Recipe', '280a')} 0100`, 'cc000500'],
    ['a count beyond the end', `4c ${formatPathHex('Recipe')} 0b00`, 'cc00ff01 0521'],
    ['a write of the wrong type', `4d ${formatPathHex('Batch_Target')} c300 0100 0100`, 'cd00ff01 0721'],
    ['a write to a read-only tag', `4d ${formatPathHex('Tank_Level')} ca00 0100 00000000`, 'cd000f00'],
    [
      'a STRING write of 86 bytes',
      `4d ${formatPathHex('Batch_Name')} a002ce0f 0100 ${'00'.repeat(86)}`,
      'cd001300',
    ],
    [
      'a batch with one failed item',
      `0a 02 20022401 0200 0600 1200 4c ${formatPathHex('Recipe')} 0100 4c ${formatPathHex('No')} 0100`,
      '8a001e00 0200 0600 1000 cc000000 c400 f4010000 cc000401 0000',
    ],
  ])('answers %s', async (_title, request, expectedReply) => {
    const client = await connectClient();
    expect(await client.sendConnected(request)).toEqual(parseHex(expectedReply));
  });

  it('addresses a BOOL array in 32-bit words', async () => {
    const client = await connectClient();
    controller.line.memory.setValue('Fault_Bits[63]', true);
    const wordPath = formatPathHex('Fault_Bits', '2801');
    await client.sendConnected(`4e ${wordPath} 0400 08000000 ffffffff`);
    expect(controller.line.memory.readValue('Fault_Bits[35]').value).toBe(true);
    expect(await client.sendConnected(`4c ${wordPath} 0100`)).toEqual(parseHex('cc000000 d300 08000080'));
  });

  it('denies a whole structure that has a denied member, but not its other members', async () => {
    const client = await connectClient({ deniedNames: ['MotorData.Speed'] });
    const readStatus = async (path: string) =>
      (await client.sendConnected(`4c ${formatPathHex(path)} 0100`))[2];
    expect(await readStatus('Filler_Motor')).toBe(0x0f);
    expect(await readStatus('Filler_Motor.Speed')).toBe(0x0f);
    expect(await readStatus('Filler_Motor.Running')).toBe(0);
  });

  it('gives an instance ID to another tag in a download, and reports the change', async () => {
    const client = await connectClient({ tagCount: 100 });
    const readInstance = async () => (await client.sendConnected('4c 03 206b 2500 3500 0100')).readInt32LE(6);
    const changeCheck = await client.sendConnected(CHANGE_CHECK);
    const value = await readInstance();
    expect(await client.sendConnected(CHANGE_CHECK)).toEqual(changeCheck);
    controller.downloadProgram();
    expect(await readInstance()).toBe(value + 1);
    expect(await client.sendConnected(CHANGE_CHECK)).not.toEqual(changeCheck);
  });
});

describe('connections', () => {
  it('enforces the connection size in both directions', async () => {
    const client = await connectClient();
    controller.line.memory.defineTag(
      createTagDefinition('Large', defineStructure('Table', { Rows: [DINT, 500] })),
    );
    const wholeRead = await client.sendConnected(`4c ${formatPathHex('Large')} 0100`);
    expect([wholeRead[2], wholeRead.length]).toEqual([0x06, 8]);
    const fragment = await client.sendConnected(`52 ${formatPathHex('Large')} 0100 00000000`);
    expect([fragment[2], fragment.length]).toEqual([0x06, 500]);
    const write = `4d ${formatPathHex('Large.Rows')} c400 7d00 ${'00'.repeat(500)}`;
    expect(await client.sendConnected(write)).toEqual(parseHex('cd001a00'));
  });

  it('repeats the previous reply for a repeated sequence count, without executing', async () => {
    const client = await connectClient();
    await client.sendConnected(`4d ${formatPathHex('Fill_Volume')} c300 0100 0100`, 7);
    await client.sendConnected(`4d ${formatPathHex('Fill_Volume')} c300 0100 0200`, 7);
    expect(controller.line.memory.readValue('Fill_Volume').value).toBe(1);
    expect(controller.receivedWrites).toMatchObject([{ path: 'Fill_Volume', service: 0x4d }]);
  });

  it.each<[SimControllerOptions, string]>([
    [{ supportsLargeForwardOpen: false }, 'db000800'],
    [{ maxConnectionSize: 1900 }, 'db000102 0901 6c07 0200 3713 2a000000 0000'],
    [{ maxConnectionCount: 1 }, 'db000101 1301 0200 3713 2a000000 0000'],
    [{ cpuSlot: 3 }, 'db000101 1203 0200 3713 2a000000 0000'],
  ])('refuses Large Forward Open with %j', async (options, expectedReply) => {
    const client = await connectClient(options);
    expect(await client.openConnection({ size: 4002, serialHex: '0200' })).toEqual(parseHex(expectedReply));
  });

  it('keeps the triad of a dropped connection reserved', async () => {
    await connectClient();
    controller.dropConnections();
    const client = await RawClient.openSession(controller.port);
    expect((await client.openConnection()).subarray(0, 6)).toEqual(parseHex('d4000101 0001'));
  });

  it('closes the socket of an idle connection', async () => {
    const { socket } = await connectClient({ idleTimeoutMs: 50 });
    await once(socket, 'close');
    expect(controller.getConnectionCount()).toBe(0);
  });

  it('routes Unconnected Send by slot', async () => {
    const client = await connectClient({ cpuSlot: 3, ethernetModuleSlot: 1 });
    const readIdentity = (slot: number) =>
      client.sendUnconnected(`52 02 20062401 0a0e 0600 01 02 20012401 01 00 010${slot}`);
    expect(await readIdentity(0)).toEqual(parseHex('d2000101 1203 0100'));
    expect((await readIdentity(1)).toString('latin1')).toContain('1756-ENBT');
    expect((await readIdentity(3)).readUInt16LE(12)).toBe(0x3060);
  });

  it('answers a truncated payload with a header-only error', async () => {
    const client = await connectClient();
    const frame = await client.exchangeFrame(0x6f, parseHex('0000'));
    expect([frame.length, frame.readUInt32LE(8)]).toEqual([24, 0x03]);
  });

  it('refuses sockets until the fault is cleared', async () => {
    await connectClient();
    await controller.setFault('refuse');
    await expect(RawClient.openSession(controller.port)).rejects.toMatchObject({ code: 'ECONNREFUSED' });
    await controller.setFault('none');
    await RawClient.openSession(controller.port);
    expect(controller.getSocketCount()).toBe(1);
  });
});

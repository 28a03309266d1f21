import { BottlingLine } from '../BottlingLine';
import { BOOL, createTagDefinition, DINT, INT, REAL, STRING } from '../dataTypes';
import { SimulatorClient } from '../SimulatorClient';

let timeMs: number;
let line: BottlingLine;
let client: SimulatorClient;

async function readValueAt(path: string, readTimeMs = timeMs) {
  timeMs = readTimeMs;
  return (await client.readTag(path)).value;
}

beforeEach(() => {
  timeMs = 0;
  line = new BottlingLine(() => timeMs);
  client = new SimulatorClient(line);
});

describe('the bottling line', () => {
  it.each([
    ['Tank_Level', 0, 75],
    ['Tank_Level', 5000, 80],
    ['Tank_Level', 15_000, 90],
    ['Tank_Level', 35_000, 70],
    ['Bottle_Present', 999, true],
    ['Bottle_Present', 1000, false],
    ['Bottle_Count', 4000, 18_206],
    ['Lifetime_Count', 4000, 9_007_199_254_740_995n],
    ['Air_Pressure_OK', 19_699, true],
    ['Air_Pressure_OK', 19_700, false],
    ['Air_Pressure_OK', 20_000, true],
    ['program:filler.step', 1500, 40],
    ['Fill_Timer', 1600, { PRE: 1500, ACC: 1500, EN: true, TT: false, DN: true }],
  ])('derives %s at %d ms from the injected clock', async (path, readTimeMs, expectedValue) => {
    expect(await readValueAt(path, readTimeMs)).toEqual(expectedValue);
  });

  it('stops the count and the motors while Line_Running is false', async () => {
    timeMs = 2000;
    await client.writeTag('Line_Running', BOOL.type, false);
    expect(await readValueAt('Bottle_Count', 60_000)).toBe(18_205);
    expect(await readValueAt('Motor[1]')).toMatchObject({ Running: false, Speed: 0, StartCount: 1 });
    await client.writeTag('Line_Running', BOOL.type, true);
    expect(await readValueAt('Motor[1]')).toMatchObject({ Running: true, StartCount: 2 });
  });

  it.each([
    [2, 0b100],
    [4, 0b100000],
    [5, 0b10000],
  ])('pulses the input that is wired to field device %d', async (bitIndex, expectedWord) => {
    line.operateFieldDevice(`Local:1:I.Data.${bitIndex}`);
    expect(await readValueAt('Local:1:I.Data', 1199)).toBe(expectedWord);
    expect(await readValueAt('Local:1:I.Data', 1200)).toBe(0);
  });
});

describe('tag access', () => {
  it.each([
    ['Batch_Name', STRING, 'Lot 8', 'Batch_Name', 'Lot 8'],
    ['Motor[3].SpeedSetpoint', REAL, 0.1, 'Motor[3].SpeedSetpoint', Math.fround(0.1)],
    ['Fill_Volume.15', BOOL, true, 'Fill_Volume', 500 - 32_768],
    ['Recipe[1].2', BOOL, false, 'Recipe[1]', 8],
  ])('writes %s', async (path, { type }, value, readPath, expectedValue) => {
    await client.writeTag(path, type, value);
    expect(await readValueAt(readPath)).toBe(expectedValue);
  });

  it.each([
    ['Tank_Level', REAL, '0x0F'],
    ['Batch_Target', INT, '0xFF/0x2107'],
    ['Recipe', DINT, '0xFF/0x2107'],
  ])('refuses a write to %s and keeps its value', async (path, { type }, statusCode) => {
    const originalValue = await readValueAt(path);
    await expect(client.writeTag(path, type, 1)).rejects.toMatchObject({ details: { statusCode } });
    expect(await readValueAt(path)).toEqual(originalValue);
  });

  it.each([
    'Missing',
    'Recipe[10]',
    'Recipe[0,0]',
    'Motor.Speed',
    'Tank_Level.0',
    'Fill_Volume.16',
    '__proto__',
    '',
  ])('reports "%s" as missing without failing the batch', async (path) => {
    expect(await client.readTags([path, 'Fill_Volume'])).toMatchObject([
      { error: { details: { cause: 'missing' } } },
      { value: 500 },
    ]);
  });

  it('varies the last array index fastest, and returns a copy of the array', async () => {
    line.memory.defineTag(createTagDefinition('Grid', DINT, { dimensions: [2, 3] }));
    const originalValue = await readValueAt('Grid');
    await client.writeTag('Grid[1,0]', DINT.type, 7);
    expect(await readValueAt('Grid')).toEqual([0, 0, 0, 7, 0, 0]);
    expect(originalValue).toEqual([0, 0, 0, 0, 0, 0]);
  });

  it('lists tags and members by full path, and omits a deleted tag', async () => {
    line.memory.deleteTag('work_light');
    const paths = (await client.listTags()).map(({ path }) => path);
    expect(paths).toContain('Program:Filler.Step');
    expect(paths).not.toContain('Work_Light');
    expect((await client.listMembers('Motor[2]'))[0]).toMatchObject({
      path: 'Motor[2].Running',
      name: 'Running',
    });
  });
});

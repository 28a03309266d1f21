import { createHallNetwork } from '@ferrule/dev/testing/createHallNetwork';

import { createTestContext } from '@ferrule/dev/testing/createTestContext';
import { getBlockBounds, measureBlock } from '../blockGeometry';
import { SCHEMA_COLOURS } from '../colours';
import { createBlock } from '../createItems';
import { addBlock, addLinkedBlock, addZone, duplicateItems } from '../edits/addItems';
import { groupBlocks, moveItems, resizeItem, ungroupBlocks } from '../edits/arrangeItems';
import { generateUniqueName } from '../edits/placement';
import { deleteItems, setItemColour, updateBlock, updateLink } from '../edits/updateItems';
import { findItemAt } from '../hitTest';
import { getBlock } from '../items';
import { containsRectangle, doRectanglesIntersect } from '../../common/geometry';
import { routeSchema } from '../routing/Router';

const context = createTestContext();
const hall = createHallNetwork();
const ORIGIN = { x: 0, y: 0 };

describe('adding items', () => {
  test('blocks added at one point get unique names and do not overlap', () => {
    let schema = hall;
    for (let index = 0; index < 20; index += 1)
      schema = addBlock(schema, context, { type: 'switch' }, ORIGIN).schema;
    expect(schema.blocks.at(-1)?.name).toBe('Switch 21');
    const bounds = schema.blocks.map(getBlockBounds);
    for (const first of bounds)
      expect(bounds.filter((second) => doRectanglesIntersect(first, second))).toEqual([first]);
  });

  test('linked blocks take the free ports in order, and one row of them has no crossing', () => {
    let schema = createHallNetwork({
      blocks: [createBlock({ id: 'hub', name: 'Hub', ports: 6 })],
      links: [],
    });
    for (let index = 0; index < 6; index += 1)
      schema = addLinkedBlock(schema, context, { type: 'plc' }, 'hub')!.schema;
    expect(schema.links.map(({ fromPort }) => fromPort)).toEqual([1, 2, 3, 4, 5, 6]);
    expect([...routeSchema(schema).values()].flatMap(({ bridges }) => bridges)).toEqual([]);
    expect(addLinkedBlock(schema, context, { type: 'plc' }, 'hub')).toBeUndefined();
  });

  test('a zone surrounds the given blocks', () => {
    const zone = addZone(hall, context, ['drive', 'splice'], ORIGIN).schema.zones[1]!;
    const enclosedBlocks = hall.blocks.filter((block) => containsRectangle(zone, getBlockBounds(block)));
    expect(enclosedBlocks.map(({ id }) => id)).toEqual(['drive', 'splice']);
  });

  test('a duplicate has the inner links and its own group, and no address or cable label', () => {
    const grouped = groupBlocks(hall, context, ['plc', 'switch'])!.schema;
    const { schema, createdIds = [] } = duplicateItems(grouped, context, ['plc', 'switch'])!;
    const [plc, networkSwitch] = createdIds.map((id) => getBlock(schema, id));
    expect(plc).toMatchObject({ name: 'Line PLC 2', ip: '', groupId: networkSwitch?.groupId });
    expect([undefined, getBlock(schema, 'plc').groupId]).not.toContain(plc?.groupId);
    expect(schema.links.slice(3)).toMatchObject([
      { fromBlock: plc?.id, toBlock: networkSwitch?.id, label: '' },
    ]);
  });

  test.each([
    ['Drive', 'Drive 2'],
    ['X09', 'X10'],
    ['K007', 'K008'],
    ['a'.repeat(80), `${'a'.repeat(79)}2`],
  ])('generateUniqueName continues %s as %s', (name, expected) => {
    expect(generateUniqueName(name, new Set([name]))).toBe(expected);
  });
});

describe('arranging items', () => {
  test('a move snaps to the grid and includes the whole group', () => {
    const grouped = groupBlocks(hall, context, ['drive', 'splice'])!.schema;
    const edit = moveItems(grouped, ['splice'], { x: 21, y: -3 })!;
    expect(edit.text).toBe('Moved Filler drive, Splice box: (0, 288) → (16, 288)');
    expect(edit.schema.blocks.map(({ x }) => x)).toEqual([0, 176, 16, 224]);
    expect(moveItems(grouped, ['splice'], { x: 3, y: 3 })).toBeUndefined();
    expect(moveItems(hall, ['plc'], { x: 3, y: 3 }, false)?.schema.blocks[0]).toMatchObject({ x: 3, y: 3 });
    expect(ungroupBlocks(grouped, ['drive'])?.schema).toStrictEqual(hall);
  });

  test('a zone has a minimum size, and an image keeps its aspect ratio', () => {
    const schema = createHallNetwork({ images: [{ id: 'image', file: 'a.jpg', x: 0, y: 0, w: 160, h: 80 }] });
    expect(resizeItem(schema, 'cabinet', { x: -999, y: 16 })?.text).toBe(
      'Resized Cabinet 2: 384 × 144 → 48 × 160',
    );
    expect(resizeItem(schema, 'image', { x: 240, y: 0 })?.schema.images).toMatchObject([{ w: 320, h: 160 }]);
  });

  test.each([
    [{ x: 60, y: 30 }, 'plc'],
    [{ x: 120, y: 95 }, 'uplink'],
    [{ x: 340, y: 100 }, 'cabinet'],
    [{ x: 120, y: 240 }, undefined],
  ])('a tap at %j finds %s', (point, expected) => {
    expect(findItemAt(hall, routeSchema(hall), point, 20)).toBe(expected);
  });
});

describe('updating items', () => {
  test('a lower port count removes and names the links beyond it', () => {
    const edit = updateBlock(hall, 'switch', { ports: 3 })!;
    expect(edit.schema.links.map(({ id }) => id)).toEqual(['uplink', 'fibre']);
    expect(edit.text).toBe('Switch 1 · Ports: 5 → 3. Removed 1 link: Switch 1 port 4 – Filler drive port 1');
    expect(updateBlock(hall, 'switch', { ports: 5 })).toBeUndefined();
  });

  test('deleting a block removes and names its links', () => {
    const edit = deleteItems(hall, ['plc'])!;
    expect(edit.schema.links).toHaveLength(2);
    expect(edit.text).toBe('Deleted Line PLC. Removed 1 link: W101 (Line PLC port 1 – Switch 1 port 1)');
  });

  test('a new medium changes the default colour, but not a chosen one', () => {
    expect(updateLink(hall, 'uplink', { medium: 'fibre' })?.schema.links[0]?.colour).toBe(
      SCHEMA_COLOURS.Orange,
    );
    const { schema, text } = setItemColour(hall, ['uplink'], SCHEMA_COLOURS.Red)!;
    expect(text).toContain('Colour: Green → Red');
    expect(updateLink(schema, 'uplink', { medium: 'fibre' })?.schema.links[0]?.colour).toBe(
      SCHEMA_COLOURS.Red,
    );
  });

  test('a block grows with its ports, name and visible fields only', () => {
    const block = createBlock({ id: 'a', name: 'A' });
    expect(measureBlock({ ...block, mac: '00:00:5E:00:53:01' })).toEqual({ w: 128, h: 48 });
    expect(measureBlock({ ...block, ports: 64, ip: '192.0.2.1' })).toEqual({ w: 1040, h: 64 });
    expect(measureBlock({ ...block, name: 'A'.repeat(40) }).w).toBe(368);
  });
});

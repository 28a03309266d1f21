import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runCommand } from '../commands/route-schema';

const inputDirectory = mkdtempSync(path.join(tmpdir(), 'ferrule-route-'));
afterAll(() => rmSync(inputDirectory, { recursive: true }));

function routeInput(input: unknown) {
  const filePath = path.join(inputDirectory, 'schema.json');
  writeFileSync(filePath, typeof input === 'string' ? input : JSON.stringify(input));
  return runCommand([filePath]);
}

const blockA = { name: 'A', ports: 2, x: 0.5, y: 0 };
const blocks = [blockA, { ...blockA, name: 'B', y: 200 }];
const link = { fromBlock: 'A', fromPort: 1, toBlock: 'B', toPort: 1 };

test('prints block bounds and link points', async () => {
  expect(await routeInput({ blocks, links: [link] })).toMatchObject({
    blocks: [{ x: 0.5, y: 0, w: 128, h: 48 }, { y: 200 }],
    links: [
      {
        points: [
          { x: 24.5, y: 48 },
          { x: 24.5, y: 200 },
        ],
        bridges: [],
      },
    ],
    elapsedMs: expect.any(Number),
  });
});

test.each([
  ['JSON', '{'],
  ['links[0].toBlock: unknown block "C"', { blocks, links: [{ ...link, toBlock: 'C' }] }],
  ['links[0].fromPort: port 3 is outside 1..2', { blocks, links: [{ ...link, fromPort: 3 }] }],
  ['blocks[1].name: duplicate name', { blocks: [blockA, blockA], links: [] }],
  ['blocks[0].ports', { blocks: [{ ...blockA, ports: 65 }], links: [] }],
  ['at most 2000 blocks', { blocks: Array(2001).fill(blockA), links: [] }],
  ['at most 5000 links', { blocks, links: Array(5001).fill(link) }],
])('rejects invalid input with "%s"', async (message, input) => {
  await expect(routeInput(input)).rejects.toThrow(message);
});

import { createWorkbook } from '@ferrule/dev/testing/createWorkbook';
import { formatMessages, listFields, previewFile } from '@ferrule/dev/testing/previewFile';
import fc from 'fast-check';

import { getBlockBounds } from '../../domain/schema/blockGeometry';
import { doRectanglesIntersect, inflateRectangle } from '../../domain/common/geometry';

it('completes a typed sheet without titles, ports or positions', async () => {
  const lines = [
    'Gerät;Typ;IP-Adresse',
    'Füller;SPS;10.0.0.5/22',
    'Core;Managed Switch;',
    'Panel;HMI;-',
    '',
    'Von;Port;Nach;Port;Medium',
    'core;P12;Füller;;LWL',
    'Core;;Panel;;',
  ];
  const { plan, errors } = await previewFile('schema', lines.join('\n'));
  const blocks = listFields(plan.blocks);
  expect(errors).toEqual([]);
  expect(blocks).toMatchObject([
    { type: 'plc', ip: '10.0.0.5', subnet: '255.255.252.0' },
    { type: 'switch', ports: 12, y: 0 },
    { type: 'custom', ip: '', y: blocks[0]?.y },
  ]);
  expect(blocks[0]?.y).toBeGreaterThan(0);
  expect(listFields(plan.links)).toMatchObject([
    { fromPort: 12, toPort: 1, medium: 'fibre' },
    { fromPort: 1, toPort: 1, medium: 'copper' },
  ]);
});

it.each([
  [
    'sheets with any names',
    createWorkbook({
      Tabelle1: [
        ['From', 'To'],
        ['A', 'B'],
      ],
      Tabelle2: [['Name'], ['A'], ['B']],
    }),
  ],
  ['sections without titles', 'Name\nA\nB\n\nFrom,To\nA,B'],
  ['sections below a title', 'Hall network\n# Blocks\nname\nA\nB\n# Links\nfromBlock,toBlock\nA,B\n# Zones'],
  ['links that refer to IDs', 'BLOCKS,\nid,name\n1,A\n2,B\nLINKS,\nfromBlock,toBlock\n1,2'],
])('recognizes %s', async (_, content) => {
  const { plan, errors } = await previewFile('schema', content);
  expect([plan.blocks.length, plan.links.length, errors]).toEqual([2, 1, []]);
});

it('lists invalid blocks and links with their row numbers', async () => {
  const blocks = [
    '[Blocks]',
    'Name,Ports,IP',
    'A,1,',
    'B,2,',
    'Twin,2,',
    'Twin,2,',
    'C,65,',
    'D,2,10.0.0.256',
  ];
  const links = [
    '[Links]',
    'From,From port,To,To port',
    'A,1,B,1',
    'A,1,Z,1',
    'A,1,B,3',
    'B,2,Twin,1',
    'A,,B,',
  ];
  const { plan, errors } = await previewFile('schema', [...blocks, ...links].join('\n'));
  expect(plan.links).toHaveLength(1);
  expect(formatMessages(errors)).toEqual(
    [
      /^7: Ports “65”/,
      /^8: IP/,
      /^12: .*“Z” is unknown/,
      /^13: .*no port 3/,
      /^14: Several blocks/,
      /^15: .*no free port/,
    ].map((pattern) => expect.stringMatching(pattern)),
  );
});

it('refuses more blocks or links than a schema holds', async () => {
  const names = Array.from({ length: 2001 }, (_, index) => `B${index}`);
  await expect(previewFile('schema', `Name\n${names.join('\n')}`)).rejects.toThrow('2,000 blocks');
  await expect(
    previewFile('schema', `Name\nA\nB\nFrom,From port,To,To port\n${'A,1,B,1\n'.repeat(5001)}`),
  ).rejects.toThrow('5,000 links');
});

it('lays out any topology with room between the blocks', () =>
  fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(fc.nat(29), fc.nat(29)), { size: 'medium' }), async (pairs) => {
      const names = Array.from({ length: 30 }, (_, index) => `N${'x'.repeat(index)}`);
      const lines = [
        'Name,X,Y',
        'Fixed,16,16',
        ...names,
        'From,To',
        ...pairs.map((pair) => pair.map((index) => names[index])),
      ];
      const bounds = listFields((await previewFile('schema', lines.join('\n'))).plan.blocks).map(
        getBlockBounds,
      );
      expect(bounds).toHaveLength(31);
      expect(bounds[0]).toMatchObject({ x: 16, y: 16 });
      expect(
        bounds.filter((first) =>
          bounds.some(
            (second) => first !== second && doRectanglesIntersect(inflateRectangle(first, 24), second),
          ),
        ),
      ).toEqual([]);
    }),
    { numRuns: 40 },
  ));

import { createHallNetwork } from '@ferrule/dev/testing/createHallNetwork';
import { generateSchema } from '@ferrule/dev/testing/generateSchema';
import fc from 'fast-check';

import { createBlock, createLink } from '../createItems';
import { createRoutePath } from '../drawing/drawLink';
import { moveItems } from '../edits/arrangeItems';
import { Router, routeSchema } from '../routing/Router';
import { MAX_COORDINATE } from '../types';
import { listSeparationViolations, listShapeViolations } from './routingRules';

function createSchemaArbitrary(gaps: number[], portCounts: number[], maxLinkCount: number) {
  return fc
    .record({
      seed: fc.nat(),
      blockCount: fc.integer({ min: 2, max: 24 }),
      linkCount: fc.integer({ min: 1, max: maxLinkCount }),
      portCounts: fc.subarray(portCounts, { minLength: 1 }),
      arrangement: fc.constantFrom('grid', 'scattered'),
      gap: fc.constantFrom(...gaps),
    })
    .map(generateSchema);
}

const denseSchemaArbitrary = createSchemaArbitrary([0.5, 3, 17.3, 40, 100], [1, 2, 8, 12, 13, 64], 90);
const sparseSchemaArbitrary = createSchemaArbitrary([128, 171.7], [2, 4, 8], 24);

describe('routeSchema', () => {
  test('routes are orthogonal, avoid blocks and each other, and have one bridge per crossing', () => {
    fc.assert(
      fc.property(denseSchemaArbitrary, (schema) => {
        const routes = routeSchema(schema);
        expect([...listShapeViolations(schema, routes), ...listSeparationViolations(schema, routes)]).toEqual(
          [],
        );
      }),
      { numRuns: 60 },
    );
  });

  test('with room between blocks, parallel segments are at least 4 apart and routes have few bends', () => {
    fc.assert(
      fc.property(sparseSchemaArbitrary, (schema) => {
        const routes = routeSchema(schema);
        expect(listSeparationViolations(schema, routes, 3.999)).toEqual([]);
        for (const { points } of routes.values()) expect(points.length - 2).toBeLessThanOrEqual(6);
      }),
      { numRuns: 60 },
    );
  });

  test('overlapping blocks, repeated ports and links from a block to itself still get a route', () => {
    const coordinate = fc.oneof(
      fc.nat(8).map((cell) => cell * 16),
      fc.nat(3000).map((tenths) => tenths / 10),
    );
    const blockArbitrary = fc.record({ x: coordinate, y: coordinate, ports: fc.constantFrom(1, 3, 16) });
    const linkArbitrary = fc.tuple(fc.nat(), fc.nat(), fc.nat(), fc.nat());
    fc.assert(
      fc.property(
        fc.array(blockArbitrary, { minLength: 1 }),
        fc.array(linkArbitrary),
        (blockFields, linkFields) => {
          const blocks = blockFields.map((fields, index) =>
            createBlock({ id: `b${index}`, name: 'B', ...fields }),
          );
          const links = linkFields.map(([fromIndex, fromPort, toIndex, toPort], index) => {
            const [from, to] = [blocks[fromIndex % blocks.length]!, blocks[toIndex % blocks.length]!];
            const ports = { fromPort: (fromPort % from.ports) + 1, toPort: (toPort % to.ports) + 1 };
            return createLink({ id: `l${index}`, fromBlock: from.id, toBlock: to.id, ...ports });
          });
          expect(listShapeViolations({ blocks, links }, routeSchema({ blocks, links }))).toEqual([]);
        },
      ),
      { numRuns: 300 },
    );
  });

  test('a copy of a schema, with or without a distant block, gives the same routes', () => {
    fc.assert(
      fc.property(sparseSchemaArbitrary, fc.integer({ min: -2000, max: 2000 }), (schema, y) => {
        const routes = routeSchema(schema);
        const distantBlock = createBlock({ id: 'distant', name: 'Distant', x: 9000, y });
        expect(routeSchema(JSON.parse(JSON.stringify(schema)))).toEqual(routes);
        expect(routeSchema({ ...schema, blocks: [distantBlock, ...schema.blocks] })).toEqual(routes);
      }),
      { numRuns: 30 },
    );
  });

  test('aligned ports get a straight line, and other neighbours get two bends', () => {
    const paths = Array.from(routeSchema(createHallNetwork()).values(), ({ points, bridges }) =>
      createRoutePath(points, bridges),
    );
    expect(paths).toEqual(['M24 64V88H200V64', 'M232 64V288', 'M296 64V184H238A6 6 0 0 0 226 184H24V288']);
  });

  test('routes blocks at the coordinate limit', () => {
    const { schema } = moveItems(createHallNetwork(), ['drive'], { x: -MAX_COORDINATE, y: -MAX_COORDINATE })!;
    const routes = routeSchema(schema);
    expect([...listShapeViolations(schema, routes), ...listSeparationViolations(schema, routes)]).toEqual([]);
  });
});

describe('Router.updateTopology', () => {
  test('a drag step changes only the links of the moved block', () => {
    fc.assert(
      fc.property(sparseSchemaArbitrary, (original) => {
        const router = new Router(original);
        Array.from(router.routePendingLinks());
        const originalRoutes = router.getRoutes();
        const { schema } = moveItems(original, ['block-0'], { x: -5000, y: -5000 })!;
        expect(router.updateTopology(schema)).toBe(true);
        Array.from(router.routePendingLinks());
        const routes = router.getRoutes();
        for (const { id, fromBlock, toBlock } of schema.links) {
          if (fromBlock !== 'block-0' && toBlock !== 'block-0')
            expect(routes.get(id)?.points).toBe(originalRoutes.get(id)?.points);
        }
        expect(listShapeViolations(schema, routes)).toEqual([]);
        expect(router.updateTopology({ ...schema })).toBe(false);
      }),
      { numRuns: 30 },
    );
  });

  test('removing a link removes the bridge over it', () => {
    const { blocks, links } = createHallNetwork();
    const router = new Router({ blocks, links });
    router.routeProvisionally();
    expect(router.getRoutes().get('drop')?.bridges).toHaveLength(1);
    router.updateTopology({ blocks, links: links.filter(({ id }) => id !== 'fibre') });
    expect(router.getRoutes().get('drop')?.bridges).toEqual([]);
  });
});

import { getBlockBounds } from '../blockGeometry';
import { createBlock, createLink } from '../createItems';
import { getLinkLabels } from '../drawing/linkLabels';
import { doRectanglesIntersect, measureDistance } from '../../common/geometry';
import { routeSchema } from '../routing/Router';

test('a label that is longer than its link covers no block', () => {
  const blocks = [0, 1].map((index) => createBlock({ id: `b${index}`, name: 'B', y: 144 * index }));
  const links = [
    createLink({
      id: 'l',
      label: '=L3+CAB12-W2045.17 12G1.5',
      fromBlock: 'b0',
      fromPort: 1,
      toBlock: 'b1',
      toPort: 1,
    }),
  ];
  const [label] = getLinkLabels({ blocks, links }, routeSchema({ blocks, links }));
  expect(blocks.filter((block) => doRectanglesIntersect(label!, getBlockBounds(block)))).toEqual([]);
});

test('labels of parallel and crossing links cover neither each other nor a bridge', () => {
  const blocks = [0, 1].map((index) =>
    createBlock({ id: `b${index}`, name: 'B', ports: 6, x: 400 * index, y: 240 * index }),
  );
  const links = [1, 2, 3, 6, 5, 4].map((toPort, index) =>
    createLink({
      id: `l${index}`,
      label: `W90${index}`,
      fromBlock: 'b0',
      fromPort: index + 1,
      toBlock: 'b1',
      toPort,
    }),
  );
  const routes = routeSchema({ blocks, links });
  const bridges = [...routes.values()].flatMap((route) => route.bridges);
  const labels = getLinkLabels({ blocks, links }, routes);
  expect(labels).toHaveLength(6);
  expect(bridges.length).toBeGreaterThanOrEqual(3);
  for (const label of labels) {
    expect(labels.filter((other) => doRectanglesIntersect(label, other))).toEqual([label]);
    expect(bridges.filter((bridge) => measureDistance(label, bridge) === 0)).toEqual([]);
  }
});

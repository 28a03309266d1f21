import fc from 'fast-check';

import { buildChartGeometry } from '../chart/chartGeometry';
import { convertTimeToX } from '../chart/columns';
import { groupSeriesByScale } from '../chart/scales';
import { getViewportBounds, getVisibleRange, panViewport, readCursor, zoomViewport } from '../chart/viewport';
import { TrendHistory, type TrendData } from '../TrendHistory';
import type { TimeRange } from '../types';

const PALETTE = { series: ['first', 'second', 'third'], grid: 'grid', label: 'label', cursor: 'cursor' };

/** One row per 100 ms; undefined is a gap. */
function createData(rows: readonly (number[] | undefined)[], isDigital = false): TrendData {
  const history = new TrendHistory((rows[0] ?? []).map((_, index) => `Tag_${index}`));
  history.setBooleanType(0, isDigital);
  rows.forEach((values, index) => (values ? history.appendSample(index * 100, values) : history.openGap()));
  return history.getData();
}

function drawChart(data: TrendData, range = data.range as TimeRange, width = 330) {
  return buildChartGeometry({ data, range, width, preferredHeight: 220, palette: PALETTE });
}

/** Returns the vertices of each subpath that is stroked in `color`. */
function listSubpaths({ paths }: ReturnType<typeof drawChart>, color = 'first') {
  const subpaths: { x: number; y: number }[][] = [];
  const pathData = paths.find(({ stroke }) => stroke === color)?.d ?? '';
  for (const [, command, operands = ''] of pathData.matchAll(/([MHV])([^MHVh]+)/g)) {
    const numbers = operands.split(' ').map(Number);
    if (command === 'M') subpaths.push([]);
    const points = subpaths.at(-1) ?? [];
    const previous = points.at(-1);
    if (previous) points.push({ ...previous, [command === 'H' ? 'x' : 'y']: numbers[0] });
    else while (numbers.length > 0) points.push({ x: numbers.shift() ?? NaN, y: numbers.shift() ?? NaN });
  }
  return subpaths;
}

test('a one-sample spike is visible at its time at any zoom and width', () => {
  const caseArbitrary = fc.record({
    countBefore: fc.integer({ min: 1, max: 3000 }),
    countAfter: fc.integer({ min: 1, max: 3000 }),
    leadMs: fc.integer({ min: 0, max: 400_000 }),
    trailMs: fc.integer({ min: 1000, max: 400_000 }),
    width: fc.integer({ min: 120, max: 1200 }),
    spikeValue: fc.constantFrom(0, 1),
    isDigital: fc.boolean(),
  });
  fc.assert(
    fc.property(
      caseArbitrary,
      ({ countBefore, countAfter, leadMs, trailMs, width, spikeValue, isDigital }) => {
        const rows = Array.from({ length: countBefore + 1 + countAfter }, () => [1 - spikeValue]);
        rows[countBefore] = [spikeValue];
        const spikeMs = countBefore * 100;
        const chart = drawChart(
          createData(rows, isDigital),
          { startMs: spikeMs - leadMs, endMs: spikeMs + trailMs },
          width,
        );
        const points = listSubpaths(chart).flat();
        const yValues = points.map(({ y }) => y);
        const [top, bottom] = [Math.min(...yValues), Math.max(...yValues)];
        expect(bottom - top).toBeGreaterThan(60);
        const spikePoint = points.find(({ y }) => y === (spikeValue ? top : bottom));
        expect(
          Math.abs((spikePoint?.x ?? NaN) - convertTimeToX(chart.timeAxis, spikeMs)),
        ).toBeLessThanOrEqual(6);
      },
    ),
  );
});

test('every vertex is inside the plot for any values, gaps and range', () => {
  const rowsArbitrary = fc.array(fc.option(fc.tuple(fc.double()), { nil: undefined }), {
    maxLength: 40,
    size: 'max',
  });
  fc.assert(
    fc.property(
      fc.double(),
      rowsArbitrary,
      fc.integer({ min: -2000, max: 5000 }),
      (firstValue, rows, startMs) => {
        const chart = drawChart(createData([[firstValue], ...rows]), { startMs, endMs: startMs + 1000 });
        const { left, right } = chart.timeAxis;
        const outliers = listSubpaths(chart)
          .flat()
          .filter(({ x, y }) => !(x >= left && x <= right && y > 0 && y < chart.height));
        expect(outliers).toEqual([]);
        expect(JSON.stringify([chart.paths, chart.labels])).not.toMatch(/NaN|Infinity|null/);
      },
    ),
    { numRuns: 500 },
  );
});

test.each([false, true])('a gap and a missing value break the trace (digital: %s)', (isDigital) => {
  const data = createData([[0], [1], undefined, undefined, [1], [0], [NaN], [1]], isDigital);
  const chart = drawChart(data);
  expect(listSubpaths(chart)).toHaveLength(3);
  expect(chart.labels.filter(({ text }) => text === 'gap')).toHaveLength(1);
  expect(readCursor(data, 250)).toEqual({ timeMs: 250, values: [NaN] });
  expect(readCursor(data, 440)).toEqual({ timeMs: 400, values: [1] });
  expect(listSubpaths(drawChart(data, { startMs: 150, endMs: 350 }))).toEqual([]);
});

test('a signal from 0 to 1 stays readable beside one from 0 to 10,000', () => {
  const data = createData([
    [0, 0, 2000],
    [1, 10_000, 7000],
  ]);
  expect(groupSeriesByScale(data.series)).toEqual([[0], [1, 2]]);
  for (const color of ['first', 'second']) {
    const [start, end] = listSubpaths(drawChart(data), color).flat();
    expect((start?.y ?? 0) - (end?.y ?? 0)).toBeGreaterThan(60);
  }
});

describe('viewport', () => {
  const data = createData(Array.from({ length: 1001 }, () => [0]));
  const liveBounds = getViewportBounds(data, 20_000);

  test('panning stops at the oldest sample, and resumes following at the newest', () => {
    const oldest = panViewport({}, liveBounds, -10);
    expect(getVisibleRange(oldest, liveBounds)).toEqual({ startMs: 0, endMs: 20_000 });
    expect(panViewport(oldest, liveBounds, 10).endMs).toBeUndefined();
  });

  test('zooming keeps following, or keeps the cursor in position', () => {
    expect(zoomViewport({}, liveBounds, 2)).toEqual({ durationMs: 10_000 });
    const zoomed = zoomViewport({ endMs: 60_000, cursorMs: 44_000 }, liveBounds, 2);
    expect(getVisibleRange(zoomed, liveBounds)).toEqual({ startMs: 42_000, endMs: 52_000 });
    expect(getVisibleRange(zoomViewport(zoomed, liveBounds, 1e-6), liveBounds)).toEqual(data.range);
  });
});

import { createIoPoint } from '@ferrule/dev/testing/createIoPoint';
import { createTestContext } from '@ferrule/dev/testing/createTestContext';
import fc from 'fast-check';

import { BOOL, REAL } from '../../../controller/simulator/dataTypes';
import { doRectanglesIntersect } from '../../common/geometry';
import type { TagReading, TagValue } from '../../tags/types';
import { resolveButtonWrite } from '../buttonAction';
import { createReadingDisplay, fitButtonCaption } from '../elementDisplay';
import { appendElements, createPointTemplate, MAX_ELEMENT_COUNT, resolveTagPaths } from '../elements';
import {
  CANVAS_WIDTH,
  GRID_SIZE,
  MIN_ELEMENT_SIZES,
  moveRectangle,
  resizeRectangle,
  sortInReadingOrder,
} from '../layout';
import type { HmiElement } from '../types';

const CONTEXT = createTestContext();
const LAMP: HmiElement = { id: 'lamp', kind: 'lamp', tagPath: 'Run', label: '', x: 0, y: 0, w: 168, h: 84 };

function createReading(value: TagValue, status: 'live' | 'stale' = 'live'): TagReading {
  return {
    status,
    value,
    readAtMs: 5,
    type: typeof value === 'boolean' ? BOOL.type : REAL.type,
  };
}

test.each([
  ['24000', 'live', 'Write 24000'],
  ['2400000000', 'live', 'Write…'],
  ['24000', 'stale', 'stale'],
] as const)(
  'a small button that writes %s has no cut value while %s',
  (writeText, status, expectedCaption) => {
    const button: HmiElement = { ...LAMP, kind: 'button', writeText };
    expect(fitButtonCaption(button, createReadingDisplay(button, createReading(1, status)), 84, 11)).toBe(
      expectedCaption,
    );
  },
);

test('moving and resizing keep an element on the canvas and above its minimum size', () => {
  const offset = fc.integer({ min: -500, max: 500 });
  const step = fc.record({
    x: offset,
    y: offset,
    isResizing: fc.boolean(),
    snapStep: fc.constantFrom(2, GRID_SIZE),
  });
  const minSize = MIN_ELEMENT_SIZES.lamp;
  fc.assert(
    fc.property(fc.array(step), (steps) => {
      const { x, y, w, h } = steps.reduce(
        (rectangle, { isResizing, snapStep, ...delta }) =>
          isResizing
            ? resizeRectangle(rectangle, delta, snapStep, minSize)
            : moveRectangle(rectangle, delta, snapStep),
        { x: 0, y: 0, ...minSize },
      );
      expect(Math.min(x, y, CANVAS_WIDTH - x - w, w - minSize.w, h - minSize.h)).toBeGreaterThanOrEqual(0);
    }),
  );
});

test('appended elements never overlap', () => {
  const template = fc.record({
    kind: fc.constant('lamp' as const),
    w: fc.integer({ min: 112, max: CANVAS_WIDTH }),
    h: fc.integer({ min: 56, max: 336 }),
  });
  fc.assert(
    fc.property(fc.array(template), (templates) => {
      const elements = appendElements(CONTEXT, [{ ...LAMP, x: 50, y: 90 }], templates);
      expect(
        elements.filter((element) =>
          elements.some((other) => other !== element && doRectanglesIntersect(element, other)),
        ),
      ).toEqual([]);
    }),
  );
});

test('a generated screen keeps the order of its points, has no button and follows a rewired point', () => {
  const points = (['DI', 'DO', 'AI', 'AO'] as const).map((kind, index) => createIoPoint(index, { kind }));
  const elements = sortInReadingOrder(appendElements(CONTEXT, [], points.map(createPointTemplate)));
  expect(elements.map(({ kind }) => kind)).toEqual(['lamp', 'lamp', 'value', 'value']);
  const editedPoints = [
    createIoPoint(0, { address: 'Local:9:I.Data.9' }),
    createIoPoint(1, { address: '%I0.0', tag: '-B1' }),
  ];
  expect(resolveTagPaths(elements, editedPoints).map(({ tagPath }) => tagPath)).toEqual([
    'Local:9:I.Data.9',
    '',
    'Local:1:I.Data.2',
    'Local:1:I.Data.3',
  ]);
});

test('a full screen refuses another element', () => {
  expect(() => appendElements(CONTEXT, Array(MAX_ELEMENT_COUNT).fill(LAMP), [LAMP])).toThrow(
    'up to 200 elements',
  );
});

test.each<[Partial<HmiElement>, TagReading, object]>([
  [{ onText: 'Running' }, createReading(true), { text: 'Running', isLit: true }],
  [{}, createReading(false), { status: 'live', text: 'Off', isLit: false }],
  [{}, createReading(true, 'stale'), { status: 'stale', text: 'On', isLit: false, readAtMs: 5 }],
  [{}, createReading(NaN), { status: 'unreadable', text: '–', isLit: false }],
  [{}, createReading([1]), { status: 'unreadable', text: '–', isLit: false }],
  [{}, { status: 'pending' }, { text: '–', note: 'not read' }],
  [
    { kind: 'value', decimalCount: 1, barMin: 70, barMax: 90 },
    createReading(75),
    { text: '75.0', barFraction: 0.25 },
  ],
  [{ kind: 'value', decimalCount: 1 }, createReading(-0.01), { text: '0.0' }],
  [
    { kind: 'value', decimalCount: 1, barMax: 1 },
    createReading(NaN),
    { text: 'NaN', barFraction: undefined },
  ],
])('display of %j for %j', (fields, reading, expectedDisplay) => {
  expect(createReadingDisplay({ ...LAMP, ...fields }, reading)).toMatchObject(expectedDisplay);
});

test.each<[string | undefined, TagReading, object]>([
  [undefined, createReading(true), { text: 'false' }],
  [undefined, createReading(false), { text: 'true' }],
  [undefined, createReading(false, 'stale'), { error: expect.stringContaining('live state') }],
  [undefined, { status: 'pending' }, { error: expect.stringContaining('live state') }],
  [undefined, createReading(42.5), { error: expect.stringContaining('Only a single bit') }],
  ['0', createReading(42.5), { text: '0' }],
  [' ', createReading(42.5), { error: expect.stringContaining('no value') }],
])('a button with writeText %j and reading %j', (writeText, reading, expectedWrite) => {
  expect(resolveButtonWrite({ ...LAMP, kind: 'button', writeText }, reading)).toEqual(expectedWrite);
});

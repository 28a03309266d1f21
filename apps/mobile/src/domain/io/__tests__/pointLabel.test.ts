import { createIoPoint } from '@ferrule/dev/testing/createIoPoint';

import { suggestLabel } from '../pointLabel';

const PUMP = createIoPoint(1, { description: 'Pump' });
const VALVE = createIoPoint(2, { tag: 'YV_2', description: '' });

test.each([
  ['', 'Pump', undefined, PUMP],
  ['Pump', 'YV_2', PUMP, VALVE],
  ['Pump', '', PUMP, undefined],
  ['Start', 'Start', PUMP, VALVE],
])('suggestLabel turns %j into %j', (label, expectedLabel, previousPoint, nextPoint) => {
  expect(suggestLabel(label, previousPoint, nextPoint)).toBe(expectedLabel);
});

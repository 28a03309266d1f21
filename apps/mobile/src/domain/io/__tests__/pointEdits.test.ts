import { createIoPoint } from '@ferrule/dev/testing/createIoPoint';

import {
  createDeleteTransaction,
  createEditTransaction,
  createRestoreResultsTransaction,
  createStatusTransaction,
} from '../pointEdits';
import { createPointFieldsSchema } from '../pointFields';

const NOW = '2027-02-01T10:00:00.000Z';
const context = { generateId: () => 'entry', getTimeMs: () => Date.parse(NOW) };
const checkedPoint = createIoPoint(1, {
  status: 'checked',
  check: {
    at: '2027-01-04T08:00:00.000Z',
    checker: 'Checker 1',
    source: 'live',
    controllerSerial: '00C0FFEE',
    observedValues: 'off → on',
  },
});

test('an edit sets updatedAt and logs one entry with the old and new values', () => {
  expect(createEditTransaction(context, [checkedPoint], { terminal: 'X9:1', cable: '' })).toEqual({
    ioPoints: { put: [{ ...checkedPoint, terminal: 'X9:1', cable: '', updatedAt: NOW }] },
    changeEntries: {
      put: [
        {
          id: 'entry',
          at: NOW,
          targetType: 'io',
          targetId: 'point-1',
          text: 'PE_1 · Terminal: X1:2 → X9:1 · Cable: W101 → (empty)',
        },
      ],
    },
  });
});

test('an edit that changes nothing gives no transaction', () => {
  expect(createEditTransaction(context, [checkedPoint], { cable: 'W101' })).toBeUndefined();
});

test('a bulk status records a manual check and preserves an existing live one', () => {
  const transaction = createStatusTransaction(
    context,
    [createIoPoint(0), checkedPoint],
    'checked',
    'Checker 2',
  );
  expect(transaction?.ioPoints?.put).toEqual([
    createIoPoint(0, {
      status: 'checked',
      updatedAt: NOW,
      check: { at: NOW, checker: 'Checker 2', source: 'manual', observedValues: '' },
    }),
  ]);
});

test('reopening removes the check record, and restoring returns it as a new edit', () => {
  const reopenedPoints = createStatusTransaction(context, [checkedPoint], 'open', '')?.ioPoints?.put ?? [];
  expect(reopenedPoints).toEqual([createIoPoint(1, { updatedAt: NOW })]);
  expect(createRestoreResultsTransaction(context, reopenedPoints, [checkedPoint])?.ioPoints?.put).toEqual([
    { ...checkedPoint, updatedAt: NOW },
  ]);
});

test('a deletion logs the tag, which its jump link can no longer show', () => {
  expect(createDeleteTransaction(context, [checkedPoint])).toMatchObject({
    ioPoints: { remove: ['point-1'] },
    changeEntries: { put: [{ targetId: 'point-1', text: 'PE_1 · Point deleted' }] },
  });
});

test.each([
  [{ tag: '  ' }, undefined, 'Enter a tag.'],
  [{ tag: ' pe_1 ' }, undefined, 'Another point has the same tag and address.'],
  [{ address: 'Other' }, undefined, undefined],
  [{ note: 'Edited' }, 'point-1', undefined],
])('fields %j for point ID %s give error %j', (fields, pointId, expectedError) => {
  const result = createPointFieldsSchema([checkedPoint], pointId).safeParse({ ...checkedPoint, ...fields });
  expect(result.error?.issues[0]?.message).toBe(expectedError);
});

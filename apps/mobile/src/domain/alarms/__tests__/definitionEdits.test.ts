import { createAlarmDefinition } from '@ferrule/dev/testing/createAlarmDefinition';

import { createSaveTransaction } from '../definitionEdits';

test('a save logs the old and the new limits, and an unchanged definition is not saved', () => {
  const context = { generateId: () => 'entry', getTimeMs: () => 0 };
  const previous = createAlarmDefinition('Level', { text: 'Tank', kind: 'analog', h: 80, deadband: 2 });
  expect(createSaveTransaction(context, { ...previous }, previous)).toBeUndefined();
  expect(createSaveTransaction(context, { ...previous, h: 85 }, previous)?.changeEntries?.put).toMatchObject([
    {
      targetType: 'faults',
      text: 'Tank (Fault · Level H ≥ 80 · deadband 2) → Tank (Fault · Level H ≥ 85 · deadband 2)',
    },
  ]);
});

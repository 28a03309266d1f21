import { detectNotation } from '../detectNotation';

it.each(['N7:0', 'i:1', 'O0:2.1', 'T4:0.ACC', 'I_IMAGE:3'])('detects %s as a data file address', (path) => {
  expect(detectNotation(path)).toBe('dataFile');
});

it.each(['N7', 'Local:1:I.Data', 'Drive:O', 'Program:Main.Step', 'Motor[3].Speed'])(
  'detects %s as symbolic',
  (path) => {
    expect(detectNotation(path)).toBeUndefined();
  },
);

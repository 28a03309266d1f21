import { createTestContext } from '@ferrule/dev/testing/createTestContext';
import { appendElements } from '../../../domain/hmi/elements';
import { buildHmiReport } from '../hmiReport';

test('a long screen draws each element once, escapes its text and watermarks every page', () => {
  const context = createTestContext();
  const elements = appendElements(context, [], Array(30).fill({ kind: 'value', label: '<b>', unit: '<i>' }));
  const { sections } = buildHmiReport([{ id: 'screen', name: 'Filler', elements }], [], {
    mode: 'simulation',
  });
  const drawings = sections
    .flatMap(({ blocks }) => blocks)
    .flatMap((block) => (block.type === 'drawing' ? block.svg : []));
  expect(drawings.map((svg) => svg.match(/&lt;b&gt;/g)?.length)).toEqual([12, 12, 6]);
  for (const svg of drawings) {
    expect(svg).toContain('>Simulation<');
    expect(svg).not.toMatch(/<[bi]>/);
  }
});

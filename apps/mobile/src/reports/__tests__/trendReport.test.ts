import { TrendHistory } from '../../domain/trends/TrendHistory';
import { buildTrendReport } from '../trendReport';

test('the report lists long gaps and counts short ones', () => {
  const history = new TrendHistory(['Tank_Level']);
  for (const timeMs of [0, 300, 700, 5700]) {
    history.markStall();
    history.appendSample(timeMs, [1]);
  }
  const { sections } = buildTrendReport({
    data: history.getData(),
    range: { startMs: 0, endMs: 5700 },
    source: 'Simulator',
    intervalMs: 100,
  });
  expect(sections.at(-1)?.blocks).toMatchObject([
    {
      rows: [
        [expect.any(String), expect.any(String), '5 s'],
        ['2 short gaps, marked in the chart', '', 'under 1 s'],
      ],
    },
  ]);
});

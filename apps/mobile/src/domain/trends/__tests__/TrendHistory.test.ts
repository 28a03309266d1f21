import fc from 'fast-check';

import { IntervalMeter } from '../IntervalMeter';
import { SAMPLE_CAPACITY, SampleBuffer } from '../SampleBuffer';
import { TrendHistory } from '../TrendHistory';
import { describeSeries, formatSampleValue } from '../trendText';

describe('SampleBuffer', () => {
  test('finds the extremes of any index range after wrapping around', () => {
    const getValue = (index: number) => (index % 11 === 0 ? NaN : Math.sin(index * 12.9898) * index);
    const buffer = new SampleBuffer(1);
    for (let index = 0; index < SAMPLE_CAPACITY * 1.7; index += 1)
      buffer.appendSample(index, [getValue(index)]);
    expect(buffer.endIndex - buffer.startIndex).toBe(SAMPLE_CAPACITY);
    const indexArbitrary = fc.integer({ min: buffer.startIndex, max: buffer.endIndex });
    fc.assert(
      fc.property(indexArbitrary, indexArbitrary, (first, second) => {
        const [startIndex, endIndex] = [Math.min(first, second), Math.max(first, second)];
        const expected = { min: Infinity, max: -Infinity };
        for (let index = startIndex; index < endIndex; index += 1) {
          const value = buffer.getValue(0, index);
          if (value < expected.min) expected.min = value;
          if (value > expected.max) expected.max = value;
        }
        expect(buffer.getValueRange(0, buffer.listCoveringNodes(startIndex, endIndex))).toEqual(expected);
        expect(buffer.findIndex(startIndex - 0.5)).toBe(startIndex);
        if (startIndex < buffer.endIndex) expect(buffer.getValue(0, startIndex)).toBe(getValue(startIndex));
      }),
    );
  });
});

describe('TrendHistory', () => {
  /** One character per 100 ms: a digit is a sample, `?` an unreadable sample, `_` a gap and `~` a stall. */
  function recordPattern(pattern: string): TrendHistory {
    const history = new TrendHistory(['Sensor']);
    history.setBooleanType(0, true);
    [...pattern].forEach((character, index) => {
      if (character === '_') history.openGap();
      else if (character === '~') history.markStall();
      else history.appendSample(10_000 + index * 100, [Number(character)]);
    });
    return history;
  }

  test.each([
    ['1111', '0 edges'],
    ['0111', '1 edge'],
    ['1100011111001', '4 edges · shortest pulse 200 ms Off'],
    ['0010000', '2 edges · shortest pulse 100 ms On'],
    ['10_01', '2 edges'],
    ['11_00', '0 edges'],
    ['10001111~~~~~~~01', '4 edges · shortest pulse 300 ms Off'],
    ['11~~101', '2 edges · shortest pulse 100 ms Off'],
    ['10?01', '2 edges · 1 without a value'],
    ['0170', 'min 0 · max 7'],
    ['??', '2 without a value'],
  ])('summarizes the samples %s as "%s"', (pattern, expectedText) => {
    expect(recordPattern(pattern).getData().series.map(describeSeries)).toEqual([expectedText]);
  });

  test('bounds each gap by its neighbouring samples', () => {
    expect(recordPattern('_11__1_').getData().gaps).toEqual([
      { startMs: 10_200, endMs: 10_500 },
      { startMs: 10_500, endMs: Infinity },
    ]);
  });

  test('keeps the samples of a tag when another one is added', () => {
    const history = recordPattern('101');
    history.setTagPaths(['Level', 'Sensor']);
    history.appendSample(10_300, [7, 1]);
    const { samples, series } = history.getData();
    expect([samples.getValue(0, 1), samples.getValue(1, 1), samples.getValue(0, 3)]).toEqual([NaN, 0, 7]);
    expect(series[1]?.edgeCount).toBe(2);
  });

  test('moves the history when the clock is set back', () => {
    const history = recordPattern('1001');
    history.appendSample(5301, [1]);
    const { range, gaps, series } = history.getData();
    expect(range).toEqual({ startMs: 5000, endMs: 5301 });
    expect(gaps).toEqual([{ startMs: 5300, endMs: 5301 }]);
    expect(series[0]?.shortestPulse).toEqual({ startMs: 5100, durationMs: 200, isOn: false });
  });
});

describe('IntervalMeter', () => {
  test('ignores jitter', () => {
    const meter = new IntervalMeter(100);
    expect(
      [0, 130, 200, 340, 400, 640, 700, 800, 900].map((timeMs) => meter.addSample(timeMs)).filter(Boolean),
    ).toEqual([]);
    expect(meter.getSlowIntervalMs()).toBeUndefined();
  });

  test('reports every pause that could hide 300 ms, also among longer ones', () => {
    const meter = new IntervalMeter(100);
    let timeMs = 0;
    const breaks = [0, 300, 300, 100, 100, 100, 1100, 100, 1100, 100, 300].map((intervalMs) =>
      meter.addSample((timeMs += intervalMs)),
    );
    expect(breaks.flatMap((samplingBreak) => samplingBreak?.elapsedMs ?? [])).toEqual([
      300, 300, 1100, 1100, 300,
    ]);
  });

  test('adapts to a controller that is always slow', () => {
    const meter = new IntervalMeter(100);
    const breaks = Array.from({ length: 31 }, (_, index) =>
      meter.addSample(index * 2500 + (index % 2) * 300),
    );
    expect(breaks.slice(6).filter(Boolean)).toEqual([]);
    expect(meter.getSlowIntervalMs()).toBe(2500);
  });
});

test('a value beyond the exact range of a float is marked as approximate', () => {
  expect(formatSampleValue(Number(9_007_199_254_740_993n))).toBe('≈9.007199e+15');
});

import type { TaskMonitor } from '../../domain/common/task';
import { PeakFilter } from '../../domain/trends/PeakFilter';
import { SAMPLE_CAPACITY, SampleBuffer } from '../../domain/trends/SampleBuffer';
import { TrendHistory, type TrendData } from '../../domain/trends/TrendHistory';
import type { TimeRange, TrendSession } from '../../domain/trends/types';
import { sumByteSizes } from '../transfer';
import { STALL_TEXT_PREFIX } from './logFormat';
import { parseLogChunk, type TrendLogFiles } from './TrendLogFiles';

/** With the margins of `readDetail`, this stays well below SAMPLE_CAPACITY. */
const MAX_DETAIL_SAMPLE_COUNT = SAMPLE_CAPACITY / 4;

/** Converts logged times to chart times, which continue where the phone's clock was set back. */
interface Timeline {
  offsetMs: number;
  lastTimeMs: number;
}

interface ChunkIndexEntry {
  path: string;
  offset: number;
  length: number;
  sampleCount: number;
  /** The state before the chunk's first row. */
  timeline: Timeline;
  endMs: number;
}

/** Every sample of `range`. */
export interface TrendLogDetail {
  range: TimeRange;
  samples: SampleBuffer;
}

export interface LoadedTrendLog {
  /** Statistics and gaps cover every row. If `isReduced`, the samples are those that PeakFilter keeps. */
  overview: TrendData;
  isReduced: boolean;
  sampleCount: number;
  wasClockSetBack: boolean;
  /** Reads `range` and a margin around it. Resolves with undefined if it holds too many samples. */
  readDetail(range: TimeRange, monitor: TaskMonitor): Promise<TrendLogDetail | undefined>;
}

function advanceTimeline(timeline: Timeline, loggedTimeMs: number, intervalMs: number): number {
  if (loggedTimeMs + timeline.offsetMs < timeline.lastTimeMs)
    timeline.offsetMs = timeline.lastTimeMs + intervalMs - loggedTimeMs;
  return (timeline.lastTimeMs = loggedTimeMs + timeline.offsetMs);
}

async function readDetail(
  { files }: TrendLogFiles,
  { tagPaths, intervalMs }: TrendSession,
  index: readonly ChunkIndexEntry[],
  range: TimeRange,
  monitor: TaskMonitor,
): Promise<TrendLogDetail | undefined> {
  const visibleEntries = index.filter(
    ({ timeline, endMs }) => endMs >= range.startMs && timeline.lastTimeMs <= range.endMs,
  );
  const sampleCount = visibleEntries.reduce((sum, entry) => sum + entry.sampleCount, 0);
  if (!visibleEntries[0] || sampleCount > MAX_DETAIL_SAMPLE_COUNT) return undefined;
  const firstIndex = index.indexOf(visibleEntries[0]);
  const margin = Math.ceil(visibleEntries.length / 2);
  const endIndex = firstIndex + visibleEntries.length + margin;
  const entries = index.slice(Math.max(0, firstIndex - margin), endIndex);
  const timeline = { ...(entries[0] as ChunkIndexEntry).timeline };
  const samples = new SampleBuffer(tagPaths.length);
  for (const [entryIndex, entry] of entries.entries()) {
    await monitor.reportProgress(entryIndex / entries.length);
    for (const row of parseLogChunk({ ...entry, bytes: files.readBytes(entry.path, entry) }, tagPaths.length))
      if (row.type === 'sample')
        samples.appendSample(advanceTimeline(timeline, row.timeMs, intervalMs), row.values);
  }
  return {
    samples,
    range: {
      startMs:
        firstIndex <= margin ? -Infinity : Math.min(samples.getTimeMs(samples.startIndex), range.startMs),
      endMs: endIndex >= index.length ? Infinity : timeline.lastTimeMs,
    },
  };
}

/** Reads every file of `log` in one pass. Memory use is bounded, apart from one index entry per chunk. */
export async function loadTrendLog(
  logFiles: TrendLogFiles,
  log: TrendSession,
  monitor: TaskMonitor,
): Promise<LoadedTrendLog> {
  const { tagPaths, booleanPaths, intervalMs } = log;
  const fileInfos = logFiles.listFiles(log);
  if (fileInfos.length === 0) throw new Error('The files of this log are not on this device.');
  const totalByteSize = sumByteSizes(fileInfos);
  const history = new TrendHistory(tagPaths);
  tagPaths.forEach((path, seriesIndex) => history.setBooleanType(seriesIndex, booleanPaths.includes(path)));
  const peakFilter = new PeakFilter(tagPaths.length);
  const timeline = { offsetMs: 0, lastTimeMs: -Infinity };
  const index: ChunkIndexEntry[] = [];
  let readByteSize = 0;
  let sampleCount = 0;

  for (const file of fileInfos) {
    for (const chunk of logFiles.readChunks(file)) {
      const { length } = chunk.bytes;
      const rows = parseLogChunk(chunk, tagPaths.length);
      const entry = { path: chunk.path, offset: chunk.offset, length, timeline: { ...timeline } };
      rows.forEach((row, rowIndex) => {
        if (row.type === 'GAP' && row.text.startsWith(STALL_TEXT_PREFIX)) history.markStall();
        else if (row.type === 'GAP') history.openGap();
        if (row.type !== 'sample') return;
        row.timeMs = advanceTimeline(timeline, row.timeMs, intervalMs);
        history.appendSample(row.timeMs, row.values);
        peakFilter.addSample(row, (readByteSize + (length * rowIndex) / rows.length) / totalByteSize);
        sampleCount += 1;
      });
      index.push({ ...entry, sampleCount: rows.length, endMs: timeline.lastTimeMs });
      readByteSize += length;
      await monitor.reportProgress(readByteSize / totalByteSize);
    }
  }

  const overview = history.getData();
  const isReduced = sampleCount > SAMPLE_CAPACITY;
  if (isReduced) {
    overview.samples = peakFilter.finishOutput();
    overview.range = { startMs: overview.samples.getTimeMs(0), endMs: timeline.lastTimeMs };
  }
  return {
    overview,
    isReduced,
    sampleCount,
    wasClockSetBack: timeline.offsetMs > 0,
    // A closure would keep the unused buffer of `history` or `peakFilter` alive.
    readDetail: readDetail.bind(undefined, logFiles, log, index),
  };
}

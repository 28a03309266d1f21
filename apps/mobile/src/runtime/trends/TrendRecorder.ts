import { Subject, Subscription } from 'rxjs';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ControllerConnection } from '../../controller/ControllerConnection';
import type { PollCycle, TagPoller } from '../../controller/TagPoller';
import { formatDuration, getErrorMessage } from '../../domain/common/format';
import { describeDataSource } from '../../domain/project/describeDataSource';
import type { TagReading } from '../../domain/tags/types';
import { IntervalMeter, type SamplingBreak } from '../../domain/trends/IntervalMeter';
import { TrendHistory, type TrendData } from '../../domain/trends/TrendHistory';
import { formatInterval } from '../../domain/trends/trendText';
import {
  DEFAULT_TREND_SETUP,
  type LogStopReason,
  type TrendSession,
  type TrendSetup,
} from '../../domain/trends/types';
import type { Services } from '../../services';
import type { ProjectStore } from '../../storage/ProjectStore';
import { getSampleValue, STALL_TEXT_PREFIX } from '../../storage/trend-log/logFormat';
import { TrendLogFiles } from '../../storage/trend-log/TrendLogFiles';
import type { BackgroundExecution } from '../BackgroundExecution';
import { RunningTrendLog } from './RunningTrendLog';

interface RecorderDependencies {
  store: ProjectStore;
  connection: ControllerConnection;
  poller: Pick<TagPoller, 'watchTags' | 'getReading'>;
  services: Pick<Services, 'files' | 'system'>;
  lifecycle: StoreApi<{ isForeground: boolean }>;
  backgroundExecution: BackgroundExecution;
}

interface TrendRecorderState {
  runningLogId?: string;
  /** Why the last log stopped without a request from the user. */
  stopMessage?: string;
}

export interface TrendSnapshot {
  data: TrendData;
  /** One per tag. */
  readings: readonly TagReading[];
  /** The achieved interval, if it is longer than the chosen one. */
  slowIntervalMs?: number;
  isInGap: boolean;
  loggedSampleCount: number;
}

/** Records the tags of the project's trend setup for the live chart and, on request, into a CSV log. */
export class TrendRecorder {
  readonly state = createStore<TrendRecorderState>(() => ({}));
  /** Emits whenever `getSnapshot` has a new result. */
  readonly changes = new Subject<void>();
  readonly logFiles: TrendLogFiles;
  private readonly subscriptions = new Subscription();
  private pollSubscription?: Subscription;
  /** Releases what a running log holds: the persistent retry and the background lease. */
  private logResources?: Subscription;
  private log?: RunningTrendLog;
  private setup = DEFAULT_TREND_SETUP;
  private source: string;
  private history = new TrendHistory([]);
  private meter = new IntervalMeter(this.setup.intervalMs);
  private snapshot?: TrendSnapshot;
  /** Defined from the start of a gap until the next sample. */
  private gapReason?: string;
  private isSuspended = false;

  constructor(private readonly dependencies: RecorderDependencies) {
    const { store, services, lifecycle } = dependencies;
    this.logFiles = new TrendLogFiles(services.files, store.directory);
    this.source = describeDataSource(store.getState().project);
    this.markInterruptedLogs();
    this.synchronizeSetup();
    this.subscriptions.add(
      store.state.subscribe(() => {
        this.synchronizeSource();
        this.synchronizeSetup();
      }),
    );
    this.subscriptions.add(
      lifecycle.subscribe(({ isForeground }) => {
        if (isForeground) this.isSuspended = false;
      }),
    );
  }

  getSnapshot(): TrendSnapshot {
    return (this.snapshot ??= {
      data: this.history.getData(),
      readings: this.setup.tagPaths.map((path) => this.dependencies.poller.getReading(path)),
      slowIntervalMs: this.meter.getSlowIntervalMs(),
      isInGap: this.gapReason !== undefined,
      loggedSampleCount: this.log?.sampleCount ?? 0,
    });
  }

  /** A log's columns and interval are fixed, so a running log is replaced by a new one. */
  updateSetup(fields: Partial<Omit<TrendSetup, 'id'>>): void {
    this.dependencies.store.commitTransaction({ trendSetups: { put: [{ ...this.setup, ...fields }] } });
  }

  /** Discards the chart's samples and statistics. A running log continues. */
  clearHistory(): void {
    this.history = new TrendHistory(this.setup.tagPaths);
    this.publishChange();
  }

  /** A failure is reported through `stopMessage`. */
  startLog(): void {
    if (this.log || this.setup.tagPaths.length === 0) return;
    const { store, connection, backgroundExecution } = this.dependencies;
    try {
      this.log = new RunningTrendLog(store, this.logFiles, this.setup, (error) =>
        this.handleWriteFailure(error),
      );
    } catch (error) {
      return this.handleWriteFailure(error);
    }
    this.logResources = new Subscription(connection.enablePersistentRetry());
    this.logResources.add(
      backgroundExecution.acquireLease({
        description: 'Logging trend values',
        onSuspend: () => this.suspendRecording(),
      }),
    );
    this.state.setState({ runningLogId: this.log.record.id }, true);
    if (this.gapReason) this.log.appendMarker(store.context.getTimeMs(), 'GAP', this.gapReason);
    this.publishChange();
  }

  stopLog(reason: LogStopReason = 'user', stopMessage?: string): void {
    const { log } = this;
    if (!log) return;
    this.log = undefined;
    this.logResources?.unsubscribe();
    this.state.setState({ stopMessage }, true);
    log.stopLog(reason);
    this.publishChange();
  }

  dismissStopMessage(): void {
    this.state.setState({ stopMessage: undefined });
  }

  deleteLog(log: TrendSession): void {
    if (log.id === this.log?.record.id) this.stopLog();
    this.logFiles.deleteFiles(log);
    this.dependencies.store.commitTransaction({ trendSessions: { remove: [log.id] } });
  }

  getCloseWarning(): string | undefined {
    const { name } = this.dependencies.store.getState().project;
    return this.log && `A trend log is running in “${name}”. It stops, and the rows so far are kept.`;
  }

  flushLog(): void {
    this.log?.flushRows();
  }

  stopRecording(): void {
    this.subscriptions.unsubscribe();
    this.pollSubscription?.unsubscribe();
    this.stopLog('projectClosed');
  }

  private publishChange(): void {
    this.snapshot = undefined;
    this.changes.next();
  }

  private markInterruptedLogs(): void {
    const { store } = this.dependencies;
    for (const log of store.getState().trendSessions.filter(({ stoppedAt }) => !stoppedAt)) {
      const stoppedAt = new Date(this.logFiles.readLastTimeMs(log) ?? log.startedAt).toISOString();
      store.commitTransaction({ trendSessions: { put: [{ ...log, stoppedAt, stopReason: 'interrupted' }] } });
    }
  }

  private synchronizeSource(): void {
    const source = describeDataSource(this.dependencies.store.getState().project);
    if (source === this.source) return;
    this.source = source;
    this.stopLog('sourceChanged', 'The project switched to another controller, and one log never mixes two.');
    this.meter = new IntervalMeter(this.setup.intervalMs);
    this.clearHistory();
  }

  private synchronizeSetup(): void {
    const { store, poller } = this.dependencies;
    const setup = store.getState().trendSetups[0] ?? DEFAULT_TREND_SETUP;
    if (setup === this.setup || JSON.stringify(setup) === JSON.stringify(this.setup)) return;
    if (setup.intervalMs !== this.setup.intervalMs || this.setup.tagPaths.length === 0)
      this.meter = new IntervalMeter(setup.intervalMs);
    if (setup.tagPaths.some((path) => this.setup.tagPaths.includes(path)))
      this.history.setTagPaths(setup.tagPaths);
    else this.history = new TrendHistory(setup.tagPaths);
    this.setup = setup;
    this.pollSubscription?.unsubscribe();
    this.pollSubscription = poller
      .watchTags(setup.tagPaths, setup.intervalMs)
      .subscribe((cycle) => this.recordCycle(cycle));
    if (this.log) {
      this.stopLog('setupChanged');
      this.startLog();
    }
    this.publishChange();
  }

  private recordCycle({ atMs, readings, isInterrupted }: PollCycle): void {
    if (isInterrupted) this.openGap(atMs, this.describeConnectionGap());
    else if (!this.isSuspended) this.recordSample(atMs, readings);
    this.publishChange();
  }

  private recordSample(timeMs: number, readings: readonly TagReading[]): void {
    const samplingBreak = this.meter.addSample(timeMs);
    if (samplingBreak) this.recordBreak(timeMs, samplingBreak);
    this.gapReason = undefined;
    readings.forEach((reading, index) => {
      if (reading.status === 'live') this.history.setBooleanType(index, reading.type.kind === 'boolean');
    });
    const values = readings.map(getSampleValue);
    this.history.appendSample(timeMs, values.map(Number));
    this.history.pruneGaps();
    this.log?.appendSample(timeMs, readings, values);
  }

  private recordBreak(timeMs: number, { kind, elapsedMs }: SamplingBreak): void {
    if (kind === 'stall') {
      this.history.markStall();
      this.log?.appendMarker(
        timeMs,
        'GAP',
        `${STALL_TEXT_PREFIX} nothing was read for ${formatInterval(elapsedMs)}`,
      );
      return;
    }
    this.openGap(
      timeMs,
      elapsedMs < 0
        ? `The clock of this device was set back by about ${formatDuration(-elapsedMs)}`
        : `No samples for ${formatDuration(elapsedMs)} (late reply or paused app or clock change)`,
    );
    this.meter.addSample(timeMs);
  }

  private describeConnectionGap(): string {
    const { client, error } = this.dependencies.connection.state.getState();
    if (client) return 'No reply from the controller';
    return error ? 'Connection lost' : 'Disconnected by the user';
  }

  private openGap(timeMs: number, reason: string): void {
    if (this.gapReason !== undefined) return;
    this.gapReason = reason;
    this.meter.markGap();
    this.history.openGap();
    this.log?.appendMarker(timeMs, 'GAP', reason);
  }

  private suspendRecording(): void {
    if (this.isSuspended || this.dependencies.lifecycle.getState().isForeground) return;
    const timeMs = this.dependencies.store.context.getTimeMs();
    this.isSuspended = true;
    this.log?.appendMarker(
      timeMs,
      'NOTE',
      'Background time ended. Logging stopped until the app is opened again',
    );
    this.openGap(timeMs, 'App suspended');
    this.publishChange();
  }

  private handleWriteFailure(error: unknown): void {
    this.stopLog('writeFailed');
    this.state.setState({
      stopMessage: `The log file could not be written. The storage may be full: free some, then start a new log. (${getErrorMessage(error)})`,
    });
    this.dependencies.services.system.playHaptic('error');
  }
}

import { Subscription } from 'rxjs';
import { createStore } from 'zustand/vanilla';
import { shallow as areShallowEqual } from 'zustand/vanilla/shallow';

import type { PollCycle } from '../../controller/TagPoller';
import { getLivePath, haveSameSignals, listLivePaths } from '../../domain/io/livePath';
import { isAwaitingInputChange } from '../../domain/io/loop-check/checkEvidence';
import {
  closeGap,
  isCycleOverdue,
  openGap,
  type GapCause,
  type WatchGap,
} from '../../domain/io/loop-check/watchGaps';
import {
  applyReadings,
  clearLevels,
  INITIAL_WATCH_STATE,
  listUnexpectedActivities,
  selectSource,
  setInputMuted,
  startStep,
  type WatchState,
} from '../../domain/io/loop-check/watchState';
import type { IoPoint } from '../../domain/io/types';
import { areReadingsEquivalent, PENDING_READING } from '../../domain/tags/readings';
import type { TagReading } from '../../domain/tags/types';
import type { ProjectSession, SessionDependencies } from '../ProjectSession';
import { getCheckSource } from './getCheckSource';

const WATCH_INTERVAL_MS = 100;
/** An expected input that keeps toggling stops vibrating the phone after this many changes. */
const MAX_HAPTIC_CHANGE_COUNT = 10;

export type WatchedSession = Pick<ProjectSession, 'store' | 'connection' | 'poller' | 'pathVerifier'>;

export interface SignalWatcherState {
  watch: WatchState;
  gaps: readonly WatchGap[];
  expectedReading: TagReading;
  /** True while live cycles arrive. */
  isListening: boolean;
}

interface PathSubscription {
  paths: readonly string[];
  subscription?: Subscription;
}

/** Polls every digital input and the expected point, and feeds the readings to the loop check's state machine. */
export class SignalWatcher {
  readonly state = createStore<SignalWatcherState>(() => ({
    watch: INITIAL_WATCH_STATE,
    gaps: [],
    expectedReading: PENDING_READING,
    isListening: false,
  }));
  private expectedPoint?: IoPoint;
  private isPolling = false;
  private lastLiveAtMs?: number;
  /** Separate from `expected`, so that a step from one input to the next keeps the client's read plan. */
  private readonly inputs: PathSubscription = { paths: [] };
  private readonly expected: PathSubscription = { paths: [] };

  constructor(
    private readonly session: WatchedSession,
    private readonly dependencies: SessionDependencies,
  ) {}

  /** Watches, also in the background and across reconnects, until the result is unsubscribed. */
  startWatching(): Subscription {
    const { store, connection, pathVerifier } = this.session;
    const { backgroundExecution, lifecycle } = this.dependencies;
    const teardowns = [
      pathVerifier.observePaths(),
      pathVerifier.state.subscribe(() => this.subscribeToPaths()),
      store.state.subscribe(({ ioPoints }, previousState) => {
        if (!haveSameSignals(ioPoints, previousState.ioPoints)) this.subscribeToPaths();
      }),
      connection.enablePersistentRetry(),
      connection.state.subscribe(({ client }) => client ?? this.interruptWatch('connection')),
      connection.programChanges.subscribe(() => this.updateWatch(clearLevels)),
      backgroundExecution.acquireLease({
        description: 'Loop check is watching the inputs',
        onSuspend: () => this.stopPolling('background'),
      }),
      lifecycle.subscribe(({ isForeground }) => isForeground && this.startPolling()),
      () => this.stopPolling('hidden'),
    ];
    const subscription = new Subscription();
    for (const teardown of teardowns) subscription.add(teardown);
    this.startPolling();
    return subscription;
  }

  /** Starts a step with an empty observation. */
  expectPoint(point: IoPoint | undefined): void {
    this.expectedPoint = point;
    this.updateWatch((watch) => startStep(watch, point && getLivePath(point)?.toLowerCase()));
    this.subscribeToExpectedPath();
  }

  setInputMuted(pathKey: string, isMuted: boolean): void {
    this.updateWatch((watch) => setInputMuted(watch, pathKey, isMuted));
  }

  dismissClosedGaps(): void {
    this.state.setState(({ gaps }) => ({ gaps: gaps.filter(({ endMs }) => endMs === undefined) }));
  }

  /** Forgets everything except the muted inputs. */
  clearHistory(): void {
    this.lastLiveAtMs = undefined;
    this.state.setState(({ watch: { mutedPathKeys } }) => ({
      watch: { ...INITIAL_WATCH_STATE, mutedPathKeys },
      gaps: [],
    }));
  }

  private updateWatch(updateState: (watch: WatchState) => WatchState): void {
    this.state.setState(({ watch }) => ({ watch: updateState(watch) }));
  }

  /** Returns the reading of the current state if the poller's looks the same. */
  private getExpectedReading(): TagReading {
    const path = this.expectedPoint && getLivePath(this.expectedPoint);
    const reading = path ? this.session.poller.getReading(path) : PENDING_READING;
    const { expectedReading } = this.state.getState();
    return areReadingsEquivalent(expectedReading, reading) ? expectedReading : reading;
  }

  private startPolling(): void {
    this.isPolling = true;
    this.subscribeToPaths();
  }

  private stopPolling(cause: GapCause): void {
    this.interruptWatch(cause);
    this.isPolling = false;
    this.subscribeToPaths();
  }

  private interruptWatch(cause: GapCause): void {
    this.state.setState(({ watch, gaps }) => ({
      watch: clearLevels(watch),
      gaps: openGap(gaps, cause, this.lastLiveAtMs),
      expectedReading: this.getExpectedReading(),
      isListening: false,
    }));
  }

  private subscribeToPaths(): void {
    const { missingPaths } = this.session.pathVerifier.state.getState();
    const inputPoints = this.isPolling
      ? this.session.store.getState().ioPoints.filter(({ kind }) => kind === 'DI')
      : [];
    this.replaceSubscription(
      this.inputs,
      listLivePaths(inputPoints).filter((path) => !missingPaths.has(path)),
    );
    this.subscribeToExpectedPath();
  }

  private subscribeToExpectedPath(): void {
    const path = this.isPolling && this.expectedPoint && getLivePath(this.expectedPoint);
    this.replaceSubscription(this.expected, path && !this.inputs.paths.includes(path) ? [path] : []);
    this.state.setState({ expectedReading: this.getExpectedReading() });
    if (this.inputs.paths.length > 0 || path) return;
    // Without a path no cycle arrives, which is not a gap.
    this.lastLiveAtMs = undefined;
    this.state.setState({ isListening: false });
  }

  private replaceSubscription(target: PathSubscription, paths: readonly string[]): void {
    if (areShallowEqual(target.paths, paths)) return;
    const pathKeys = paths.map((path) => path.toLowerCase());
    const retainedKeys = new Set(pathKeys);
    const removedKeys = target.paths
      .map((path) => path.toLowerCase())
      .filter((key) => !retainedKeys.has(key));
    this.updateWatch((watch) => clearLevels(watch, removedKeys));
    target.subscription?.unsubscribe();
    target.paths = paths;
    target.subscription = this.session.poller
      .watchTags(paths, WATCH_INTERVAL_MS)
      .subscribe((cycle) => this.handleCycle(pathKeys, cycle));
  }

  private handleCycle(pathKeys: readonly string[], { atMs, readings, isInterrupted }: PollCycle): void {
    const source = getCheckSource(this.session.connection.state.getState());
    if (!source) return this.interruptWatch('connection');
    if (isInterrupted) return this.interruptWatch('stalled');
    if (isCycleOverdue(this.lastLiveAtMs, atMs)) this.interruptWatch('stalled');
    this.lastLiveAtMs = atMs;

    const previousState = this.state.getState();
    const nextState = {
      watch: applyReadings(selectSource(previousState.watch, source), pathKeys, readings),
      gaps: closeGap(previousState.gaps, atMs),
      expectedReading: this.getExpectedReading(),
      isListening: true,
    };
    if (areShallowEqual(previousState, nextState)) return;
    this.state.setState(nextState);
    this.playHaptics(previousState.watch, nextState.watch);
  }

  private playHaptics(previous: WatchState, next: WatchState): void {
    const { system } = this.dependencies.services;
    const { trace } = next.observation;
    if (trace && trace !== previous.observation.trace && trace.changeCount <= MAX_HAPTIC_CHANGE_COUNT) {
      system.playHaptic('success');
    } else if (
      this.expectedPoint &&
      isAwaitingInputChange(this.expectedPoint, next.observation) &&
      listUnexpectedActivities(next).length > listUnexpectedActivities(previous).length
    ) {
      system.playHaptic('warning');
    }
  }
}

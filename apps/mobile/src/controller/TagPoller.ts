import { filter, firstValueFrom, Observable, type Subscriber } from 'rxjs';

import { PENDING_READING } from '../domain/tags/readings';
import type { TagReading } from '../domain/tags/types';
import type { ControllerClient, TagReadResult } from './ControllerClient';
import type { ControllerConnection } from './ControllerConnection';

/** Lets the rows of one render subscribe before their first read is sent. */
const FIRST_READ_DELAY_MS = 20;
/** The pause after a cycle, as a fraction of its duration, so that a slow controller is polled less often. */
const IDLE_RATIO = 0.25;
/** A reading that is this overdue is no longer presented as live. */
const STALE_AFTER_MS = 1500;
/** During a download, a controller can report valid tags as missing for a few seconds. */
const MISSING_AFTER_MS = 10_000;

export interface PollCycle {
  atMs: number;
  /** One reading per subscribed path, in order. */
  readings: readonly TagReading[];
  /** True if nothing was read: the connection changed, a reply is overdue or the app was suspended. */
  isInterrupted?: boolean;
}

interface PollSubscription {
  paths: readonly string[];
  intervalMs: number;
  dueAtMs: number;
  subscriber: Subscriber<PollCycle>;
}

function createReading(result: TagReadResult, readAtMs: number, previous = PENDING_READING): TagReading {
  if (!result.error) return { status: 'live', value: result.value, type: result.type, readAtMs };
  const isMissing = result.error.details.cause === 'missing';
  if (isMissing && 'value' in previous && Math.abs(readAtMs - previous.readAtMs) < MISSING_AFTER_MS)
    return previous.status === 'stale' ? previous : { ...previous, status: 'stale' };
  return { status: 'unreadable', readAtMs, reason: result.error.message, isMissing };
}

/** Merges all subscriptions into non-overlapping read cycles in which each path is read once. */
export class TagPoller {
  private readonly subscriptions = new Set<PollSubscription>();
  private readonly subscriberCounts = new Map<string, number>();
  private readings = new Map<string, TagReading>();
  /** The merged paths per combination of due intervals. Reusing an array lets the client reuse its read plan. */
  private readonly mergedPathsByIntervals = new Map<string, readonly string[]>();
  private timer?: ReturnType<typeof setTimeout>;
  private timerDueAtMs = Infinity;
  private readingClient?: ControllerClient;
  private idleUntilMs = 0;
  private lastCycleDurationMs = 0;
  private lastClockMs = 0;

  constructor(private readonly connection: ControllerConnection) {
    connection.state.subscribe(({ client }, previousState) => {
      if (client !== previousState.client) this.restartPolling();
    });
  }

  /**
   * Emits after every cycle that read `paths`, and whenever the readings turn stale. It does not emit on
   * subscription; `getReading` returns the last known state.
   */
  watchTags(paths: readonly string[], intervalMs: number): Observable<PollCycle> {
    return new Observable((subscriber) => {
      if (paths.length === 0) return undefined;
      const subscription = { paths, intervalMs, dueAtMs: 0, subscriber };
      for (const path of paths) this.expireUnwatchedReading(path);
      this.subscriptions.add(subscription);
      this.countSubscribers(subscription, 1);
      this.scheduleCycle(this.readClock() + FIRST_READ_DELAY_MS);
      return () => {
        this.subscriptions.delete(subscription);
        this.countSubscribers(subscription, -1);
      };
    });
  }

  /** Resolves with the readings of the next cycle, or with the last known ones while not connected. */
  async readOnce(paths: readonly string[]): Promise<readonly TagReading[]> {
    if (paths.length === 0 || !this.connection.state.getState().client)
      return paths.map((path) => this.getReading(path));
    const cycles = this.watchTags(paths, STALE_AFTER_MS).pipe(filter(() => !this.readingClient));
    return (await firstValueFrom(cycles)).readings;
  }

  getReading(path: string): TagReading {
    this.expireUnwatchedReading(path);
    return this.readings.get(path) ?? PENDING_READING;
  }

  getAllReadings(): ReadonlyMap<string, TagReading> {
    return this.readings;
  }

  getSubscriptionCount(): number {
    return this.subscriptions.size;
  }

  /** Discards every reading, because the project now refers to another controller or to the simulator. */
  replaceReadings(readings: Iterable<readonly [string, TagReading]>): void {
    this.readings = new Map(readings);
    this.markReadingsStale();
  }

  /** Marks the readings stale if polling fell behind, as it does while the OS suspends the app. */
  detectSuspension(): void {
    const overdueBeforeMs = this.readClock() - STALE_AFTER_MS;
    if ([...this.subscriptions].some(({ dueAtMs }) => dueAtMs > 0 && dueAtMs < overdueBeforeMs))
      this.markReadingsStale();
  }

  /** Returns the wall clock, and resets the schedule if the clock was set back. */
  private readClock(): number {
    const timeMs = Date.now();
    if (timeMs < this.lastClockMs) this.resetSchedule();
    this.lastClockMs = timeMs;
    return timeMs;
  }

  private resetSchedule(): void {
    this.idleUntilMs = 0;
    for (const subscription of this.subscriptions) subscription.dueAtMs = 0;
  }

  private expireUnwatchedReading(path: string): void {
    const reading = this.readings.get(path);
    if (reading?.status !== 'live' || this.subscriberCounts.has(path)) return;
    if (Math.abs(Date.now() - reading.readAtMs) > STALE_AFTER_MS)
      this.readings.set(path, { ...reading, status: 'stale' });
  }

  private countSubscribers({ paths, intervalMs }: PollSubscription, delta: number): void {
    // Rows that scroll into view must not discard the read plan of the alarms, which have another interval.
    for (const key of this.mergedPathsByIntervals.keys())
      if (key.split(',').includes(String(intervalMs))) this.mergedPathsByIntervals.delete(key);
    for (const path of paths) {
      const count = (this.subscriberCounts.get(path) ?? 0) + delta;
      if (count > 0) this.subscriberCounts.set(path, count);
      else this.subscriberCounts.delete(path);
    }
  }

  private restartPolling(): void {
    clearTimeout(this.timer);
    this.timerDueAtMs = Infinity;
    this.readingClient = undefined;
    this.resetSchedule();
    this.markReadingsStale();
    this.scheduleNextCycle();
  }

  private markReadingsStale(): void {
    for (const [path, reading] of this.readings) {
      if (reading.status === 'live') this.readings.set(path, { ...reading, status: 'stale' });
      else if (reading.status === 'unreadable') this.readings.delete(path);
    }
    this.emitCycle([...this.subscriptions], { atMs: Date.now(), isInterrupted: true });
  }

  private emitCycle(subscriptions: readonly PollSubscription[], cycle: Omit<PollCycle, 'readings'>): void {
    for (const { paths, subscriber } of subscriptions) {
      subscriber.next({
        ...cycle,
        readings: paths.map((path) => this.readings.get(path) ?? PENDING_READING),
      });
    }
  }

  private scheduleNextCycle(): void {
    let dueAtMs = Infinity;
    for (const subscription of this.subscriptions) dueAtMs = Math.min(dueAtMs, subscription.dueAtMs);
    this.scheduleCycle(dueAtMs);
  }

  private scheduleCycle(dueAtMs: number): void {
    const { client } = this.connection.state.getState();
    const startAtMs = Math.max(dueAtMs, this.idleUntilMs);
    if (!client || this.readingClient || startAtMs >= this.timerDueAtMs) return;
    clearTimeout(this.timer);
    this.timerDueAtMs = startAtMs;
    this.timer = setTimeout(() => void this.runCycle(client), Math.max(0, startAtMs - Date.now()));
  }

  private mergePaths(dueSubscriptions: readonly PollSubscription[]): readonly string[] {
    const collectPaths = () => [...new Set(dueSubscriptions.flatMap(({ paths }) => paths))];
    const intervals = new Set(dueSubscriptions.map(({ intervalMs }) => intervalMs));
    const subscriptionCount = [...this.subscriptions].filter(({ intervalMs }) =>
      intervals.has(intervalMs),
    ).length;
    // A first read can cover only some of the subscriptions of its interval, and must not use the cache then.
    if (dueSubscriptions.length < subscriptionCount) return collectPaths();
    const key = [...intervals].join();
    const paths = this.mergedPathsByIntervals.get(key) ?? collectPaths();
    this.mergedPathsByIntervals.set(key, paths);
    return paths;
  }

  private async runCycle(client: ControllerClient): Promise<void> {
    const startMs = this.readClock();
    this.timerDueAtMs = Infinity;
    const dueSubscriptions = [...this.subscriptions].filter(({ dueAtMs }) => dueAtMs <= startMs);
    if (dueSubscriptions.length === 0) return this.scheduleNextCycle();
    const paths = this.mergePaths(dueSubscriptions);

    this.readingClient = client;
    const staleAfterMs = STALE_AFTER_MS + this.lastCycleDurationMs;
    let watchdogDueAtMs = startMs + staleAfterMs;
    const watchdog = setInterval(() => {
      watchdogDueAtMs += staleAfterMs;
      if (this.readingClient === client) this.markReadingsStale();
    }, staleAfterMs);
    const results = await client
      .readTags(paths)
      .catch((error: unknown) => this.connection.reportTransportFailure(client, error));
    clearInterval(watchdog);
    if (!results || this.readingClient !== client) return;

    const endMs = this.readClock();
    // The watchdog falls behind the clock only while the app is suspended. The values may predate that suspension.
    if (endMs > watchdogDueAtMs + STALE_AFTER_MS) return this.restartPolling();
    // Due times are multiples of the interval, so that subscriptions with related intervals share cycles. They
    // advance only now, so that `detectSuspension` finds them overdue for as long as the readings are.
    for (const due of dueSubscriptions)
      due.dueAtMs = (Math.floor(Math.min(startMs, endMs) / due.intervalMs) + 1) * due.intervalMs;
    this.readingClient = undefined;
    this.lastCycleDurationMs = Math.max(0, endMs - startMs);
    this.idleUntilMs = endMs + Math.min(this.lastCycleDurationMs * IDLE_RATIO, STALE_AFTER_MS);
    paths.forEach((path, index) =>
      this.readings.set(path, createReading(results[index] as TagReadResult, endMs, this.readings.get(path))),
    );
    this.emitCycle(dueSubscriptions, { atMs: endMs });
    this.scheduleNextCycle();
  }
}

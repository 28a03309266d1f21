import type { Subscription } from 'rxjs';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { PollCycle, TagPoller } from '../controller/TagPoller';
import {
  compileRule,
  evaluateAlarms,
  indexActiveEvents,
  NOT_READ_REASON,
  type ActiveEventIndex,
  type AlarmEvaluation,
  type AlarmRule,
} from '../domain/alarms/alarmRules';
import {
  acknowledgeEvent,
  createCycleEvents,
  reconcileEvents,
  selectEvictedEventIds,
} from '../domain/alarms/eventEdits';
import type { AlarmEvent } from '../domain/alarms/types';
import { getTimestamp } from '../domain/common/EditContext';
import type { SystemService } from '../services';
import type { ProjectStore } from '../storage/ProjectStore';

/** Samples a 300 ms dropout at least twice. */
const ALARM_POLL_INTERVAL_MS = 100;
const INTERVAL_WINDOW_MS = 3000;
const MIN_HAPTIC_INTERVAL_MS = 2000;
/** Bounds the journal, which a chattering alarm would extend for as long as the app stays in the foreground. */
const EVENT_WRITES_PER_CHECKPOINT = 5000;

interface AlarmMonitorState {
  /** The user-facing reason per ID of a definition that is not being evaluated. */
  unmonitoredReasons: ReadonlyMap<string, string>;
  /** The mean time between recent evaluations, as a multiple of the poll interval. */
  achievedIntervalMs: number;
}

/** Evaluates the open project's alarm definitions in every poll cycle and stores their events. It never writes a tag. */
export class AlarmMonitor {
  readonly state = createStore<AlarmMonitorState>(() => ({
    unmonitoredReasons: new Map(),
    achievedIntervalMs: ALARM_POLL_INTERVAL_MS,
  }));
  private rules: readonly AlarmRule[] = [];
  private activeEvents: ActiveEventIndex = new Map();
  private pollSubscription?: Subscription;
  private intervalWindow?: { startMs: number; cycleCount: number };
  private lastHapticAtMs = -Infinity;
  private eventWriteCount = 0;
  private readonly unsubscribeFromStore: () => void;

  constructor(
    private readonly store: ProjectStore,
    private readonly poller: Pick<TagPoller, 'watchTags'>,
    private readonly system: Pick<SystemService, 'playHaptic'>,
  ) {
    this.unsubscribeFromStore = store.state.subscribe((state, previous) => {
      if (
        state.alarmEvents !== previous.alarmEvents ||
        state.project.useSimulator !== previous.project.useSimulator
      )
        this.loadActiveEvents();
      if (state.alarmDefinitions !== previous.alarmDefinitions) this.loadDefinitions();
    });
    this.loadActiveEvents();
    this.loadDefinitions();
  }

  /** Takes the IDs that the user saw, so that an event raised in the meantime stays unacknowledged. */
  acknowledgeEvents(eventIds: readonly string[]): void {
    const idSet = new Set(eventIds);
    const ackAt = getTimestamp(this.store.context);
    this.commitEvents(
      this.store
        .getState()
        .alarmEvents.filter((event) => idSet.has(event.id) && !event.ackAt)
        .map((event) => acknowledgeEvent(event, ackAt)),
    );
  }

  stopMonitoring(): void {
    this.unsubscribeFromStore();
    this.pollSubscription?.unsubscribe();
  }

  private loadActiveEvents(): void {
    const { alarmEvents, project } = this.store.getState();
    this.activeEvents = indexActiveEvents(alarmEvents, project.useSimulator);
  }

  private loadDefinitions(): void {
    const { alarmDefinitions, alarmEvents } = this.store.getState();
    const previousRules = new Map(this.rules.map((rule) => [rule.definition, rule]));
    const previousReasons = this.state.getState().unmonitoredReasons;
    const unmonitoredReasons = new Map<string, string>();
    this.rules = alarmDefinitions.map((definition) => {
      const previousRule = previousRules.get(definition);
      const reason = previousRule ? previousReasons.get(definition.id) : NOT_READ_REASON;
      if (reason !== undefined) unmonitoredReasons.set(definition.id, reason);
      return previousRule ?? compileRule(definition);
    });
    this.state.setState({ unmonitoredReasons });
    this.commitEvents(reconcileEvents(this.store.context, alarmEvents, this.rules));
    this.pollSubscription?.unsubscribe();
    this.pollSubscription = this.poller
      .watchTags(
        alarmDefinitions.map(({ tagPath }) => tagPath),
        ALARM_POLL_INTERVAL_MS,
      )
      .subscribe((cycle) => this.evaluateCycle(cycle));
  }

  private evaluateCycle({ atMs, readings }: PollCycle): void {
    const previousUnmonitoredReasons = this.state.getState().unmonitoredReasons;
    const isSimulated = this.store.getState().project.useSimulator;
    const evaluation = evaluateAlarms(this.rules, readings, this.activeEvents);
    const { unmonitoredReasons } = evaluation;
    this.commitEvents(
      createCycleEvents(this.store.context, evaluation, { isSimulated, previousUnmonitoredReasons }),
    );
    if (!shallow(unmonitoredReasons, previousUnmonitoredReasons)) this.state.setState({ unmonitoredReasons });
    if (unmonitoredReasons.size < this.rules.length) this.measureInterval(atMs);
    else this.intervalWindow = undefined;
    this.playHaptic(evaluation, atMs);
  }

  private measureInterval(atMs: number): void {
    const { startMs, cycleCount } = this.intervalWindow ?? { startMs: atMs, cycleCount: 0 };
    const isComplete = Math.abs(atMs - startMs) >= INTERVAL_WINDOW_MS;
    this.intervalWindow = isComplete
      ? { startMs: atMs, cycleCount: 1 }
      : { startMs, cycleCount: cycleCount + 1 };
    if (!isComplete) return;
    const multiple = Math.max(1, Math.round((atMs - startMs) / cycleCount / ALARM_POLL_INTERVAL_MS));
    this.state.setState({ achievedIntervalMs: multiple * ALARM_POLL_INTERVAL_MS });
  }

  private playHaptic({ raised }: AlarmEvaluation, atMs: number): void {
    if (raised.length === 0 || Math.abs(atMs - this.lastHapticAtMs) < MIN_HAPTIC_INTERVAL_MS) return;
    this.lastHapticAtMs = atMs;
    this.system.playHaptic(
      raised.some(({ definition }) => definition.severity === 'fault') ? 'error' : 'warning',
    );
  }

  private commitEvents(events: readonly AlarmEvent[]): void {
    if (events.length === 0) return;
    const eventsById = new Map(events.map((event) => [event.id, event]));
    const remove = selectEvictedEventIds(
      this.store.getState().alarmEvents.map((event) => eventsById.get(event.id) ?? event),
    );
    for (const id of remove) eventsById.delete(id);
    this.store.commitTransaction(
      { alarmEvents: { put: [...eventsById.values()], remove } },
      { retainMedia: true },
    );
    this.eventWriteCount += events.length;
    if (this.eventWriteCount < EVENT_WRITES_PER_CHECKPOINT) return;
    this.eventWriteCount = 0;
    this.store.writeCheckpoint();
  }
}

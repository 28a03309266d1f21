import { createStore } from 'zustand/vanilla';

import { areResultsEqual } from '../../domain/changes/ioResults';
import { getLivePath } from '../../domain/io/livePath';
import { collectEvidence, type CheckResult } from '../../domain/io/loop-check/checkEvidence';
import {
  createCheckSequence,
  findPendingIndex,
  refreshSequence,
  type CheckSequence,
} from '../../domain/io/loop-check/checkSequence';
import { createEditTransaction, createStatusChanges } from '../../domain/io/pointEdits';
import type { IoQuery } from '../../domain/io/pointQuery';
import type { IoPoint } from '../../domain/io/types';
import type { SessionDependencies } from '../ProjectSession';
import { ChangedOutputTracker } from './ChangedOutputTracker';
import { SignalWatcher, type WatchedSession } from './SignalWatcher';

interface LoopCheckState {
  /** Undefined while no loop check is in progress. */
  sequence?: CheckSequence;
  /** The point that was marked last, as it was before that. */
  undoPoint?: IoPoint;
}

/** Steps through a list of points and records the user's verdict on each. It never marks or writes by itself. */
export class LoopCheck {
  readonly state = createStore<LoopCheckState>(() => ({}));
  readonly watcher: SignalWatcher;
  readonly changedOutputs: ChangedOutputTracker;
  /** The point that was marked last, as it was after that. */
  private markedPoint?: IoPoint;

  constructor(
    private readonly session: WatchedSession,
    private readonly dependencies: SessionDependencies,
  ) {
    this.watcher = new SignalWatcher(session, dependencies);
    this.changedOutputs = new ChangedOutputTracker(
      dependencies.services.files,
      session.store,
      session.connection,
    );
  }

  startSequence(query: IoQuery, startPointId?: string): void {
    const { store, pathVerifier } = this.session;
    const { missingPaths } = pathVerifier.state.getState();
    this.setSequence(createCheckSequence(store.getState().ioPoints, query, missingPaths, startPointId));
  }

  endSequence(): void {
    this.setSequence(undefined);
    this.state.setState({ undoPoint: undefined });
    this.watcher.clearHistory();
  }

  /** Follows the controller and the project's points until the returned function is called. */
  startWatching(): () => void {
    this.refreshPoints();
    const subscription = this.watcher.startWatching();
    subscription.add(
      this.session.store.state.subscribe(({ ioPoints }, previousState) => {
        if (ioPoints !== previousState.ioPoints) this.refreshPoints();
      }),
    );
    return () => subscription.unsubscribe();
  }

  selectIndex(index: number): void {
    const { sequence } = this.state.getState();
    if (sequence) this.setSequence({ ...sequence, index });
  }

  selectNextPoint(): void {
    const { sequence } = this.state.getState();
    if (sequence) this.selectIndex(findPendingIndex(sequence, sequence.index + 1));
  }

  /** Records `result` and advances. Does nothing unless `pointId` is current, so a repeated call marks no other point. */
  markPoint(pointId: string, result: CheckResult, note?: string): void {
    const { sequence } = this.state.getState();
    const point = sequence?.points[sequence.index];
    if (point?.id !== pointId) return;
    const { checkerName } = this.dependencies.settings.getSettings();
    const evidence = collectEvidence(this.watcher.state.getState().watch, result);
    const statusChanges = createStatusChanges(this.session.store.context, result, checkerName, {
      ...evidence,
      observedPath: evidence.source === 'manual' ? undefined : getLivePath(point),
    });
    this.markedPoint = { ...point, ...statusChanges, note: note ?? point.note };
    this.commitResult(point, this.markedPoint);
    this.state.setState({ undoPoint: point });
    this.selectNextPoint();
  }

  /** Gives the point that was marked last its earlier result, and returns to it. */
  undoLastMark(): void {
    const { sequence, undoPoint } = this.state.getState();
    const point = this.session.store.getState().ioPoints.find(({ id }) => id === undoPoint?.id);
    if (!sequence || !undoPoint || !point) return;
    this.commitResult(point, undoPoint);
    this.state.setState({ undoPoint: undefined });
    const index = sequence.points.findIndex(({ id }) => id === point.id);
    if (index >= 0) this.selectIndex(index);
  }

  private commitResult(
    point: IoPoint,
    { status, check, note }: Pick<IoPoint, 'status' | 'check' | 'note'>,
  ): void {
    const { store } = this.session;
    const transaction = createEditTransaction(store.context, [point], { status, check, note });
    if (transaction) store.commitTransaction(transaction);
  }

  private refreshPoints(): void {
    const { sequence } = this.state.getState();
    const { ioPoints } = this.session.store.getState();
    if (sequence) this.setSequence(refreshSequence(sequence, ioPoints));
    // An undo would also erase a note or a status that the point got elsewhere since.
    const { markedPoint } = this;
    if (
      markedPoint &&
      !ioPoints.some((point) => point.id === markedPoint.id && areResultsEqual(point, markedPoint))
    )
      this.state.setState({ undoPoint: undefined });
  }

  private setSequence(sequence: CheckSequence | undefined): void {
    const previousSequence = this.state.getState().sequence;
    const previousPoint = previousSequence?.points[previousSequence.index];
    const point = sequence?.points[sequence.index];
    this.state.setState({ sequence });
    const isSameStep =
      point?.id === previousPoint?.id &&
      (point && getLivePath(point)) === (previousPoint && getLivePath(previousPoint));
    if (!isSameStep) this.watcher.expectPoint(point);
  }
}

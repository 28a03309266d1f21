import { createStore } from 'zustand/vanilla';

import type { Point } from '../../../domain/common/geometry';
import { Router } from '../../../domain/schema/routing/Router';
import type { Routes } from '../../../domain/schema/routing/RouteTable';
import type { Topology } from '../../../domain/schema/types';

const TIME_SLICE_MS = 12;
/** A shorter job shows no progress, and a longer one updates it at this interval. */
const PROGRESS_INTERVAL_MS = 400;

interface RoutingState {
  routes: Routes;
  /** From 0 to 1 while a long job runs. */
  progress?: number;
}

function arePointsEqual(first: readonly Point[], second: readonly Point[]): boolean {
  return (
    first.length === second.length &&
    first.every(({ x, y }, index) => x === second[index]!.x && y === second[index]!.y)
  );
}

/** Keeps the identity of equal routes, so that their links are not rendered again. */
function reuseEqualRoutes(previousRoutes: Routes, routes: Routes): Routes {
  const result = new Map(routes);
  routes.forEach(({ points, bridges }, linkId) => {
    const previous = previousRoutes.get(linkId);
    if (previous && arePointsEqual(previous.points, points) && arePointsEqual(previous.bridges, bridges))
      result.set(linkId, previous);
  });
  return result;
}

/**
 * Answers each change at once with provisional routes for the affected links. It then computes the canonical
 * routes in time slices, so that the drawing ends up as it will be after reopening and in the print.
 */
export class RouteScheduler {
  readonly state = createStore<RoutingState>(() => ({ routes: new Map() }));
  private router?: Router;
  private isCanonical = false;
  private timer?: ReturnType<typeof setTimeout>;

  /** For a step of a drag: no other route moves. */
  previewTopology(topology: Topology): void {
    if (!this.router?.updateTopology(topology)) return;
    this.cancelJob();
    this.isCanonical = false;
    this.router.routeProvisionally();
    this.state.setState({ routes: this.router.getRoutes(), progress: undefined });
  }

  setTopology(topology: Topology): void {
    this.previewTopology(topology);
    if (this.isCanonical || this.timer !== undefined) return;
    // The first job's router also provides the provisional routes.
    const firstRouter = this.router ? undefined : (this.router = new Router(topology));
    this.timer = setTimeout(() => this.runJob(firstRouter ?? new Router(topology)), 0);
  }

  cancelJob(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
  }

  private runJob(router: Router): void {
    const steps = router.routePendingLinks();
    let reportedAtMs = Date.now();
    const runSlice = () => {
      const deadlineMs = Date.now() + TIME_SLICE_MS;
      let step = steps.next();
      while (!step.done && Date.now() < deadlineMs) step = steps.next();
      if (step.done) {
        this.timer = undefined;
        this.router = router;
        this.isCanonical = true;
        this.state.setState(({ routes }) => ({
          routes: reuseEqualRoutes(routes, router.getRoutes()),
          progress: undefined,
        }));
        return;
      }
      this.timer = setTimeout(runSlice, 0);
      if (Date.now() - reportedAtMs < PROGRESS_INTERVAL_MS) return;
      reportedAtMs = Date.now();
      // Only the first job shows partial routes; a later one leaves the provisional drawing intact.
      this.state.setState({
        progress: step.value,
        ...(router === this.router && { routes: router.getRoutes() }),
      });
    };
    runSlice();
  }
}

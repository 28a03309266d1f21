import type { Point } from '../../common/geometry';
import { createSegmentSpan, SpanIndex, type Span } from './SpanIndex';

export interface Route {
  /** Endpoints and bends, from the link's `from` port to its `to` port. */
  points: readonly Point[];
  /** The crossings on this route's horizontal segments, in no particular order. */
  bridges: readonly Point[];
}

export type Routes = ReadonlyMap<string, Route>;

interface RouteEntry {
  points: readonly Point[];
  bridges: Point[];
  /** The ID of the link under each bridge. */
  bridgedLinkIds: string[];
  horizontalSpans: Span[];
  verticalSpans: Span[];
}

/** Holds routes and maintains their bridges: at each crossing, the horizontal segment has the one bridge. */
export class RouteTable {
  private readonly entries = new Map<string, RouteEntry>();
  private readonly horizontalIndex = new SpanIndex();
  private readonly verticalIndex = new SpanIndex();
  private readonly dirtyLinkIds = new Set<string>();
  private snapshot: Routes = new Map();

  hasRoute(linkId: string): boolean {
    return this.entries.has(linkId);
  }

  addRoute(linkId: string, points: readonly Point[]): void {
    const entry: RouteEntry = {
      points,
      bridges: [],
      bridgedLinkIds: [],
      horizontalSpans: [],
      verticalSpans: [],
    };
    this.entries.set(linkId, entry);
    this.dirtyLinkIds.add(linkId);
    for (let index = 1; index < points.length; index += 1) {
      const span = createSegmentSpan(points[index - 1]!, points[index]!, linkId);
      if (points[index - 1]!.y === points[index]!.y) {
        findCrossings(this.verticalIndex, span).forEach((vertical) => this.addBridge(span, vertical));
        entry.horizontalSpans.push(span);
        this.horizontalIndex.addSpan(span);
      } else {
        findCrossings(this.horizontalIndex, span).forEach((horizontal) => this.addBridge(horizontal, span));
        entry.verticalSpans.push(span);
        this.verticalIndex.addSpan(span);
      }
    }
  }

  removeRoute(linkId: string): void {
    const entry = this.entries.get(linkId);
    if (!entry) return;
    for (const span of entry.horizontalSpans) this.horizontalIndex.removeSpan(span);
    for (const span of entry.verticalSpans) {
      this.verticalIndex.removeSpan(span);
      for (const { ownerId } of findCrossings(this.horizontalIndex, span)) {
        const { bridges, bridgedLinkIds } = this.entries.get(ownerId)!;
        const index = bridgedLinkIds.lastIndexOf(linkId);
        bridges.splice(index, 1);
        bridgedLinkIds.splice(index, 1);
        this.dirtyLinkIds.add(ownerId);
      }
    }
    this.entries.delete(linkId);
    this.dirtyLinkIds.add(linkId);
  }

  /** Returns an immutable copy in which unchanged routes keep their identity. */
  getSnapshot(): Routes {
    if (this.dirtyLinkIds.size === 0) return this.snapshot;
    const snapshot = new Map(this.snapshot);
    for (const linkId of this.dirtyLinkIds) {
      const entry = this.entries.get(linkId);
      if (entry) snapshot.set(linkId, { points: entry.points, bridges: entry.bridges.slice() });
      else snapshot.delete(linkId);
    }
    this.dirtyLinkIds.clear();
    this.snapshot = snapshot;
    return snapshot;
  }

  private addBridge(horizontal: Span, vertical: Span): void {
    const entry = this.entries.get(horizontal.ownerId)!;
    entry.bridges.push({ x: vertical.low, y: horizontal.low });
    entry.bridgedLinkIds.push(vertical.ownerId);
    this.dirtyLinkIds.add(horizontal.ownerId);
  }
}

function findCrossings(perpendicularIndex: SpanIndex, { low, start, end }: Span): Span[] {
  return perpendicularIndex.findSpans(start, end, low, low);
}

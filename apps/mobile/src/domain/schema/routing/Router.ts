import type { Rectangle } from '../../common/fields';
import type { Point } from '../../common/geometry';
import { indexById } from '../../common/lists';
import { getBlockLayouts, getPortPosition, type BlockLayout } from '../blockGeometry';
import type { Link, Topology } from '../types';
import { findRoutePoints } from './findRoutePoints';
import { createRoutingSpace } from './RoutingSpace';
import { RouteTable, type Routes } from './RouteTable';
import type { ProbeBudget } from './searchPath';
import { createSegmentSpan } from './SpanIndex';
import { createTerminal, findExitRange, type Terminal } from './terminals';

/** These limits keep `routeProvisionally` within one frame on an interpreter. */
const MAX_PROVISIONAL_PROBES = 5000;
const MAX_PROVISIONAL_LINK_COUNT = 96;

interface SpanOwner {
  spanRemovers: (() => void)[];
}

interface BlockEntry extends SpanOwner {
  bounds: Rectangle;
}

interface LinkEntry extends SpanOwner {
  link: Link;
  source: Terminal;
  target: Terminal;
}

function areBoundsEqual(first: Rectangle, second: Rectangle): boolean {
  return first.x === second.x && first.y === second.y && first.w === second.w && first.h === second.h;
}

/**
 * Routes links one at a time in schema order; each avoids the blocks, the earlier links and a stub in front of
 * every used port. A new Router therefore always yields the same, canonical routes for a topology.
 * `updateTopology` leaves unaffected routes in position, so its result depends on the edit history.
 */
export class Router {
  private readonly space = createRoutingSpace();
  private readonly table = new RouteTable();
  private readonly blockEntries = new Map<string, BlockEntry>();
  private readonly linkEntries = new Map<string, LinkEntry>();
  private layouts: ReadonlyMap<string, BlockLayout> = new Map();
  private links: readonly Link[] = [];

  constructor(topology: Topology) {
    this.updateTopology(topology);
  }

  /** Removes the routes whose ports moved or no longer exist. Returns false if the geometry is unchanged. */
  updateTopology(topology: Topology): boolean {
    const previousLayouts = this.layouts;
    const previousLinks = this.links;
    this.layouts = getBlockLayouts(topology);
    this.links = topology.links;
    let hasChanged = this.updateBlocks();
    if (previousLinks !== this.links) {
      hasChanged ||=
        previousLinks.length !== this.links.length ||
        previousLinks.some((link, index) => !areEndsEqual(link, this.links[index]));
      const linksById = indexById(this.links);
      this.linkEntries.forEach((entry, id) => {
        if (!areEndsEqual(entry.link, linksById.get(id))) this.removeLink(entry);
      });
    }
    const changedBlockIds = new Set<string>();
    this.layouts.forEach(({ block, topPortMask }, id) => {
      const previous = previousLayouts.get(id);
      if (previous?.block === block && previous.topPortMask === topPortMask) return;
      changedBlockIds.add(id);
      hasChanged ||= previous?.block.ports !== block.ports;
    });
    const hasPortMoved = (terminal: Terminal, blockId: string, port: number) => {
      if (!changedBlockIds.has(blockId)) return false;
      const { block, topPortMask } = this.layouts.get(blockId)!;
      const { x, y } = getPortPosition(block, topPortMask, port);
      return x !== terminal.x || y !== terminal.y;
    };
    this.linkEntries.forEach((entry) => {
      const { link, source, target } = entry;
      if (
        hasPortMoved(source, link.fromBlock, link.fromPort) ||
        hasPortMoved(target, link.toBlock, link.toPort)
      )
        this.removeLink(entry);
    });
    return hasChanged;
  }

  /** Routes the links that have no route, and yields the completed fraction after each unit of work. */
  *routePendingLinks(budget: ProbeBudget = { probeCount: Infinity }, maxLinkCount = Infinity) {
    const links = this.links.filter(({ id }) => !this.table.hasRoute(id)).slice(0, maxLinkCount);
    for (const link of links) {
      if (!this.linkEntries.has(link.id)) this.reserveStubs(link);
      yield 0;
    }
    for (const [index, { id }] of links.entries()) {
      const entry = this.linkEntries.get(id);
      if (entry) this.routeLink(entry, budget);
      yield (index + 1) / links.length;
    }
  }

  /** Routes with bounded work. Links beyond the bounds get a route that ignores obstacles, or none. */
  routeProvisionally(): void {
    Array.from(this.routePendingLinks({ probeCount: MAX_PROVISIONAL_PROBES }, MAX_PROVISIONAL_LINK_COUNT));
  }

  getRoutes(): Routes {
    return this.table.getSnapshot();
  }

  private updateBlocks(): boolean {
    let hasChanged = false;
    this.blockEntries.forEach((entry, id) => {
      const bounds = this.layouts.get(id)?.bounds;
      if (bounds && (bounds === entry.bounds || areBoundsEqual(bounds, entry.bounds))) return;
      for (const removeSpan of entry.spanRemovers) removeSpan();
      this.blockEntries.delete(id);
      hasChanged = true;
    });
    this.layouts.forEach(({ bounds }, ownerId) => {
      if (this.blockEntries.has(ownerId)) return;
      const { x, y, w, h } = bounds;
      const spanRemovers = [
        this.space.horizontal.addSpan('blocks', { low: y, high: y + h, start: x, end: x + w, ownerId }),
        this.space.vertical.addSpan('blocks', { low: x, high: x + w, start: y, end: y + h, ownerId }),
      ];
      this.blockEntries.set(ownerId, { bounds, spanRemovers });
      hasChanged = true;
    });
    return hasChanged;
  }

  private reserveStubs(link: Link): void {
    const from = this.layouts.get(link.fromBlock);
    const to = this.layouts.get(link.toBlock);
    if (!from || !to) return;
    const source = createTerminal(this.space, from, link.fromPort);
    const target = createTerminal(this.space, to, link.toPort);
    const entry: LinkEntry = { link, source, target, spanRemovers: [] };
    for (const { x, y, exitY, direction, stubLength } of [source, target])
      this.occupySegment(entry, { x, y }, { x, y: exitY + direction * stubLength });
    this.linkEntries.set(link.id, entry);
  }

  private routeLink(entry: LinkEntry, budget: ProbeBudget): void {
    const { link, source, target } = entry;
    const sourceRange = findExitRange(this.space, source, link.id);
    const targetRange = findExitRange(this.space, target, link.id);
    const points = findRoutePoints(this.space, { source, target, sourceRange, targetRange }, budget);
    for (let index = 1; index < points.length; index += 1)
      this.occupySegment(entry, points[index - 1]!, points[index]!);
    this.table.addRoute(link.id, points);
  }

  private occupySegment(entry: LinkEntry, from: Point, to: Point): void {
    const axis = from.y === to.y ? this.space.horizontal : this.space.vertical;
    entry.spanRemovers.push(axis.addSpan('segments', createSegmentSpan(from, to, entry.link.id)));
  }

  private removeLink({ link, spanRemovers }: LinkEntry): void {
    for (const removeSpan of spanRemovers) removeSpan();
    this.linkEntries.delete(link.id);
    this.table.removeRoute(link.id);
  }
}

function areEndsEqual(first: Link, second: Link | undefined): boolean {
  return (
    first.id === second?.id &&
    first.fromBlock === second.fromBlock &&
    first.fromPort === second.fromPort &&
    first.toBlock === second.toBlock &&
    first.toPort === second.toPort
  );
}

/** Returns the canonical routes by link ID. */
export function routeSchema(topology: Topology): Routes {
  const router = new Router(topology);
  Array.from(router.routePendingLinks());
  return router.getRoutes();
}

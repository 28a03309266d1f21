import FlatQueue from 'flatqueue';

import { clampNumber } from '../../common/clampNumber';
import type { Interval, RouteRequest } from './terminals';
import { findIntervalOffset, type TrackSet } from './TrackSet';

/** The cost of a bend, as a length. */
const BEND_COST = 160;
/** Weighs the distance that remains at a track's closest approach. It trades optimality for fewer expansions. */
const REMAINING_DISTANCE_WEIGHT = 1;
/** Breaks ties between paths of equal length, independently of the order in which they are found. */
const TIE_BREAK_WEIGHT = 0.01;
/** Queueing a node takes about as long as this many probes. */
const PROBES_PER_NODE = 4;

/**
 * The coordinates of a route's segments, which alternate between vertical (x) and horizontal (y). The first
 * and the last are the x coordinates of the ports.
 */
export type Path = number[];

/** Limits work deterministically. One probe is the look-up of one track. */
export interface ProbeBudget {
  probeCount: number;
}

interface SearchOptions {
  rows: TrackSet;
  columns: TrackSet;
  /** How far the path may leave the bounding box of its two blocks. */
  margin: number;
  preferredY: number;
  budget: ProbeBudget;
}

/** A free interval of one track, which the path enters at position `entry`. */
interface SearchNode extends Interval {
  key: number;
  isHorizontal: boolean;
  coordinate: number;
  entry: number;
  cost: number;
  isGoal: boolean;
  parent?: SearchNode;
}

/** Returns the bounding box of the free rows that lead to the target, or undefined if there are none. */
function findGoalRegion(targetX: number, range: Interval, { rows, budget }: SearchOptions) {
  const firstIndex = rows.findFirstIndex(range.min);
  const lastIndex = rows.findLastIndex(range.max);
  budget.probeCount -= Math.max(0, lastIndex - firstIndex);
  if (budget.probeCount < 0) return undefined;
  const region = { left: Infinity, right: -Infinity, top: Infinity, bottom: -Infinity };
  for (let index = firstIndex; index <= lastIndex; index += 1) {
    const intervals = rows.getFreeIntervals(index);
    const offset = findIntervalOffset(intervals, targetX);
    if (offset < 0) continue;
    if (intervals[offset]! < region.left) region.left = intervals[offset]!;
    if (intervals[offset + 1]! > region.right) region.right = intervals[offset + 1]!;
    region.bottom = rows.getCoordinate(index);
    if (region.top === Infinity) region.top = region.bottom;
  }
  return region.top === Infinity ? undefined : region;
}

function tracePath(goal: SearchNode, targetX: number): Path {
  const path = [targetX];
  for (let node: SearchNode | undefined = goal; node; node = node.parent) path.push(node.coordinate);
  return path.reverse();
}

/**
 * Best-first line search. A node is a whole free interval, so the search depth is the number of bends and not
 * the length of the path. Of adjacent tracks with the same free interval, only the best one is queued.
 */
export function searchPath(request: RouteRequest, options: SearchOptions): Path | undefined {
  const { source, target, sourceRange, targetRange } = request;
  const { rows, columns, margin, budget } = options;
  const [first, second] = [source.bounds, target.bounds];
  const limitsX = {
    min: Math.min(first.x, second.x) - margin,
    max: Math.max(first.x + first.w, second.x + second.w) + margin,
  };
  const limitsY = {
    min: Math.min(first.y, second.y) - margin,
    max: Math.max(first.y + first.h, second.y + second.h) + margin,
  };
  const clipRange = ({ min, max }: Interval) => ({
    min: Math.max(min, limitsY.min),
    max: Math.min(max, limitsY.max),
  });
  const goal = findGoalRegion(target.x, clipRange(targetRange), options);
  if (!goal) return undefined;
  const preferredX = clampNumber((source.x + target.x) / 2, goal.left, goal.right);
  const preferredY = clampNumber(options.preferredY, goal.top, goal.bottom);
  // Rounding towards the target keeps the preferred column inside the goal region.
  const preferredColumnIndex =
    preferredX < target.x ? columns.findFirstIndex(preferredX) : columns.findLastIndex(preferredX);
  const preferredRowIndex = rows.findFirstIndex(preferredY);

  const queue = new FlatQueue<SearchNode>();
  const expandedKeys = new Set<number>();

  const enqueueNode = (parent: SearchNode, tracks: TrackSet, index: number, min: number, max: number) => {
    budget.probeCount -= PROBES_PER_NODE;
    const isHorizontal = !parent.isHorizontal;
    const entry = parent.coordinate;
    // Offsets are even, which leaves the lowest bit for the orientation.
    const key =
      index * 65536 + findIntervalOffset(tracks.getFreeIntervals(index), entry) + (isHorizontal ? 1 : 0);
    if (expandedKeys.has(key)) return;
    const coordinate = tracks.getCoordinate(index);
    const targetPosition = isHorizontal ? target.x : preferredY;
    const crossDistance = Math.abs(coordinate - (isHorizontal ? preferredY : target.x));
    const shortfall =
      targetPosition < min ? min - targetPosition : targetPosition > max ? targetPosition - max : 0;
    let bendCount: number;
    if (!isHorizontal) {
      const isInGoalRegion =
        coordinate >= goal.left && coordinate <= goal.right && min <= goal.bottom && max >= goal.top;
      bendCount = isInGoalRegion ? 2 : 4;
    } else if (shortfall === 0 && coordinate >= goal.top && coordinate <= goal.bottom) bendCount = 1;
    else bendCount = min <= goal.right && max >= goal.left ? 3 : 5;
    const cost =
      parent.cost +
      BEND_COST +
      Math.abs(coordinate - parent.entry) +
      TIE_BREAK_WEIGHT * (isHorizontal ? crossDistance : Math.abs(coordinate - preferredX));
    const isGoal = bendCount === 1;
    const estimate =
      crossDistance +
      Math.abs(entry - targetPosition) +
      bendCount * BEND_COST +
      (bendCount > 2 ? REMAINING_DISTANCE_WEIGHT * (crossDistance + shortfall) : 0);
    queue.push({ key, isHorizontal, coordinate, entry, min, max, cost, isGoal, parent }, cost + estimate);
  };

  const expandNode = (node: SearchNode) => {
    const tracks = node.isHorizontal ? columns : rows;
    const { min: lowerLimit, max: upperLimit } = node.isHorizontal ? limitsY : limitsX;
    const preferredIndex = node.isHorizontal ? preferredColumnIndex : preferredRowIndex;
    const firstIndex = tracks.findFirstIndex(node.min);
    const lastIndex = tracks.findLastIndex(node.max);
    budget.probeCount -= Math.max(1, lastIndex - firstIndex);
    if (budget.probeCount < 0) return;
    const position = node.coordinate;
    let offset = -1;
    let runIndex = firstIndex;
    let runMin = 0;
    let runMax = 0;
    // An occupied track, like the one after the last, has an empty interval and so ends the current run.
    for (let index = firstIndex; index <= lastIndex + 1; index += 1) {
      let min = 0;
      let max = 0;
      if (index <= lastIndex) {
        const intervals = tracks.getFreeIntervals(index);
        // Adjacent tracks mostly have the interval at the same offset, which saves the binary search.
        if (
          offset < 0 ||
          offset >= intervals.length ||
          intervals[offset]! > position ||
          intervals[offset + 1]! < position
        )
          offset = findIntervalOffset(intervals, position);
        if (offset >= 0) {
          min = intervals[offset]!;
          max = intervals[offset + 1]!;
          if (min < lowerLimit) min = lowerLimit;
          if (max > upperLimit) max = upperLimit;
        }
      }
      if (min === runMin && max === runMax) continue;
      if (runMin < runMax)
        enqueueNode(node, tracks, clampNumber(preferredIndex, runIndex, index - 1), runMin, runMax);
      runIndex = index;
      runMin = min;
      runMax = max;
    }
  };

  expandNode({
    key: NaN,
    isHorizontal: false,
    coordinate: source.x,
    entry: source.y,
    ...clipRange(sourceRange),
    cost: 0,
    isGoal: false,
  });
  for (let node = queue.pop(); node && budget.probeCount >= 0; node = queue.pop()) {
    if (node.isGoal) return tracePath(node, target.x);
    if (expandedKeys.has(node.key)) continue;
    expandedKeys.add(node.key);
    expandNode(node);
  }
  return undefined;
}

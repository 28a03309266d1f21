import { clampNumber } from '../../common/clampNumber';
import { PORT_SIZE } from '../blockGeometry';
import { TRACK_PITCH, type RoutingSpace } from './RoutingSpace';
import type { Path } from './searchPath';
import { castRay, type Interval, type RouteRequest } from './terminals';

const MAX_NUDGE_DISTANCE = 160;

/** Returns the coordinate with the most room, up to TRACK_PITCH on each side, nearest to `preferred`. */
function findWidestGap(boundaries: Float64Array, preferred: number) {
  let best = { coordinate: preferred, spacing: 0 };
  for (let index = 1; index < boundaries.length; index += 1) {
    const low = boundaries[index - 1]!;
    const high = boundaries[index]!;
    if (high - low < 2 * best.spacing) continue;
    const spacing = Math.min(TRACK_PITCH, (high - low) / 2);
    const coordinate = clampNumber(preferred, low + spacing, high - spacing);
    if (spacing > best.spacing || Math.abs(coordinate - preferred) < Math.abs(best.coordinate - preferred))
      best = { coordinate, spacing };
  }
  return best;
}

/**
 * Shifts each inner segment of a path that ignores other links into the widest gap between the segments in its
 * channel. Coordinates are real numbers, so a gap exists however full the channel is.
 * Returns undefined if a segment cannot keep `minSpacing` from its neighbours.
 */
export function nudgePath(
  space: RoutingSpace,
  request: RouteRequest,
  originalPath: Path,
  minSpacing: number,
): Path | undefined {
  const path = [...originalPath];
  let previousSpacing = 0;
  for (let index = 1; index < path.length - 1; index += 1) {
    const axis = index % 2 === 1 ? space.horizontal : space.vertical;
    const crossAxis = index % 2 === 1 ? space.vertical : space.horizontal;
    const coordinate = path[index]!;
    const start = Math.min(path[index - 1]!, path[index + 1]!);
    const end = Math.max(path[index - 1]!, path[index + 1]!);

    let min = coordinate - MAX_NUDGE_DISTANCE;
    let max = coordinate + MAX_NUDGE_DISTANCE;
    const applyLimit = (limit: number | undefined) => {
      if (limit === undefined) return;
      if (limit < coordinate && limit > min) min = limit;
      if (limit > coordinate && limit < max) max = limit;
    };
    const applyRange = (range: Interval) => {
      if (coordinate < range.min || coordinate > range.max) return;
      min = Math.max(min, range.min);
      max = Math.min(max, range.max);
    };
    for (const block of axis.blocks.findSpans(min, max, start, end)) {
      applyLimit(block.low);
      applyLimit(block.high);
    }
    // The adjacent segments must keep their direction.
    applyLimit(path[index - 2] ?? request.source.y);
    applyLimit(path[index + 2] ?? request.target.y);
    if (index === path.length - 2) applyRange(request.targetRange);
    if (index === 1) applyRange(request.sourceRange);
    else {
      // The previous segment is final, and must not grow into a segment further along its track.
      const direction = coordinate > path[index - 2]! ? 1 : -1;
      const ray = {
        coordinate: path[index - 1]!,
        origin: coordinate,
        direction,
        halfWidth: previousSpacing / 2,
      };
      applyLimit(coordinate + direction * castRay(crossAxis.segments, ray));
    }

    // Rows stay clear of the ports that protrude into their channel.
    const rowInset = minSpacing > 0 ? TRACK_PITCH : Math.min(PORT_SIZE / 2, (max - min) / 8);
    const inset = index % 2 === 1 ? Math.min(rowInset, (max - min) / 2) : 0;
    const boundaries = axis.segments
      .findSpans(min + inset, max - inset, start - TRACK_PITCH, end + TRACK_PITCH)
      .map(({ low }) => low);
    boundaries.push(min + inset, max - inset);
    const gap = findWidestGap(new Float64Array(boundaries).sort(), coordinate);
    if (gap.spacing < minSpacing) return undefined;
    path[index] = gap.coordinate;
    previousSpacing = gap.spacing;
  }
  return path;
}

import type { Rectangle } from '../../common/fields';
import { getBlockBounds, getBlockLayouts, PORT_SIZE, type BlockLayout } from '../blockGeometry';
import { ensureContrast } from '../colours';
import { computeBoundingBox, doRectanglesIntersect, inflateRectangle } from '../../common/geometry';
import type { Route, Routes } from '../routing/RouteTable';
import type { Link, NetworkSchema, SchemaImage, Zone } from '../types';
import { createRoutePath } from './drawLink';
import { getZoneExtent } from './drawZone';
import { getLinkLabels, type LinkLabel } from './linkLabels';
import { createRectanglePath, MIN_LINE_CONTRAST, type DrawingPalette, type Shape } from './shapes';

/** The items that intersect one region of a schema. */
export interface Scene {
  images: SchemaImage[];
  zones: Zone[];
  links: { link: Link; route: Route }[];
  labels: LinkLabel[];
  blocks: BlockLayout[];
}

function doesRouteIntersect({ points }: Route, { x, y, w, h }: Rectangle): boolean {
  for (let index = 1; index < points.length; index += 1) {
    const from = points[index - 1]!;
    const to = points[index]!;
    const isOutside =
      (from.x < x && to.x < x) ||
      (from.y < y && to.y < y) ||
      (from.x > x + w && to.x > x + w) ||
      (from.y > y + h && to.y > y + h);
    if (!isOutside) return true;
  }
  return false;
}

export function cullScene(schema: NetworkSchema, routes: Routes, region: Rectangle): Scene {
  const area = inflateRectangle(region, PORT_SIZE);
  const links: Scene['links'] = [];
  for (const link of schema.links) {
    const route = routes.get(link.id);
    if (route && doesRouteIntersect(route, area)) links.push({ link, route });
  }
  return {
    images: schema.images.filter((image) => doRectanglesIntersect(image, area)),
    zones: schema.zones.filter((zone) => doRectanglesIntersect(getZoneExtent(zone), area)),
    links,
    labels: getLinkLabels(schema, routes).filter((label) => doRectanglesIntersect(label, area)),
    blocks: [...getBlockLayouts(schema).values()].filter(({ bounds }) => doRectanglesIntersect(bounds, area)),
  };
}

/** Returns the area that everything drawn lies in, or undefined for an empty schema. */
export function computeDrawingBounds(schema: NetworkSchema, routes: Routes): Rectangle | undefined {
  const bounds = computeBoundingBox([
    ...schema.blocks.map(getBlockBounds),
    ...schema.zones.map(getZoneExtent),
    ...schema.images,
    ...getLinkLabels(schema, routes),
    ...[...routes.values()].flatMap(({ points }) => points),
  ]);
  return bounds && inflateRectangle(bounds, PORT_SIZE);
}

/** Draws a scene too small for text, with one path per colour however many items it has. */
export function drawOverview(scene: Scene, palette: DrawingPalette, strokeWidth: number): Shape[] {
  const mergeByColour = (items: { colour: string; d: string }[]) => {
    const paths = new Map<string, string>();
    for (const { colour, d } of items) paths.set(colour, (paths.get(colour) ?? '') + d);
    return Array.from(paths, ([colour, d]) => ({
      colour: ensureContrast(colour, palette.background, MIN_LINE_CONTRAST),
      d,
    }));
  };
  const zones = scene.zones.map((zone) => ({ colour: zone.colour, d: createRectanglePath(zone) }));
  const links = scene.links.map(({ link, route }) => ({
    colour: link.colour,
    d: createRoutePath(route.points),
  }));
  const blocks = scene.blocks.map(({ block, bounds }) => ({
    colour: block.colour,
    d: createRectanglePath(bounds),
  }));
  return [
    ...mergeByColour(zones).map(({ colour, d }): Shape => ({
      kind: 'path',
      d,
      fill: colour,
      fillOpacity: 0.15,
    })),
    ...mergeByColour(links).map(({ colour, d }): Shape => ({ kind: 'path', d, stroke: colour, strokeWidth })),
    ...mergeByColour(blocks).map(({ colour, d }): Shape => ({ kind: 'path', d, fill: colour })),
  ];
}

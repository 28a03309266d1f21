import { clampNumber } from '../../common/clampNumber';
import type { Rectangle } from '../../common/fields';
import { getBlockBounds } from '../blockGeometry';
import { computeBoundingBox, type Point, type Size } from '../../common/geometry';
import type { Routes } from '../routing/RouteTable';
import type { NetworkSchema } from '../types';
import { getZoneExtent } from './drawZone';

/** Each tile repeats this much of its neighbours, so that text on a cut is whole on one of them. */
const TILE_MARGIN = 64;
/** An item that covers more tiles is printed only where its corners or other items are. */
const MAX_TILES_PER_ITEM = 64;

export interface Tile {
  /** Row and column, counted from 1: "2.3". */
  name: string;
  /** The part of the drawing that belongs to this tile alone. */
  cell: Rectangle;
  viewBox: Rectangle;
}

/** Splits `bounds` into overlapping tiles of size `w` × `h`, and omits those with nothing on them. */
export function computeTiles(schema: NetworkSchema, routes: Routes, bounds: Rectangle, { w, h }: Size) {
  const countCells = (length: number, tileLength: number) =>
    length <= tileLength ? 1 : Math.ceil(length / (tileLength - 2 * TILE_MARGIN));
  const [columnCount, rowCount] = [countCells(bounds.w, w), countCells(bounds.h, h)];
  const [cellWidth, cellHeight] = [bounds.w / columnCount, bounds.h / rowCount];
  const locateCell = ({ x, y }: Point) => ({
    column: clampNumber(Math.floor((x - bounds.x) / cellWidth), 0, columnCount - 1),
    row: clampNumber(Math.floor((y - bounds.y) / cellHeight), 0, rowCount - 1),
  });
  const formatName = ({ row, column }: { row: number; column: number }) => `${row + 1}.${column + 1}`;

  const segments = [...routes.values()].flatMap(({ points }) =>
    points.slice(1).map((point, index) => computeBoundingBox([points[index]!, point])!),
  );
  const areas = [...schema.blocks.map(getBlockBounds), ...schema.zones.map(getZoneExtent), ...schema.images];
  const cellIndexes = new Set<number>();
  for (const area of [...areas, ...segments]) {
    const first = locateCell(area);
    const last = locateCell({ x: area.x + area.w, y: area.y + area.h });
    const isOversized = (last.row - first.row + 1) * (last.column - first.column + 1) > MAX_TILES_PER_ITEM;
    const rowStep = (isOversized && last.row - first.row) || 1;
    const columnStep = (isOversized && last.column - first.column) || 1;
    for (let row = first.row; row <= last.row; row += rowStep)
      for (let column = first.column; column <= last.column; column += columnStep)
        cellIndexes.add(row * columnCount + column);
  }

  const tiles = [...cellIndexes]
    .sort((left, right) => left - right)
    .map((index): Tile => {
      const [row, column] = [Math.floor(index / columnCount), index % columnCount];
      const cell = {
        x: bounds.x + column * cellWidth,
        y: bounds.y + row * cellHeight,
        w: cellWidth,
        h: cellHeight,
      };
      const viewBox = { x: cell.x - (w - cellWidth) / 2, y: cell.y - (h - cellHeight) / 2, w, h };
      return { name: formatName({ row, column }), cell, viewBox };
    });
  return { tiles, getTileName: (point: Point) => formatName(locateCell(point)) };
}

import { filterChanges } from '../../domain/changes/filterChanges';
import type { ChangeEntry } from '../../domain/changes/types';
import { clampNumber } from '../../domain/common/clampNumber';
import type { Rectangle } from '../../domain/common/fields';
import { formatDate, formatInteger } from '../../domain/common/format';
import { sortNaturally } from '../../domain/common/naturalSort';
import { NULL_TASK_MONITOR } from '../../domain/common/task';
import { NAME_OFFSET } from '../../domain/schema/blockGeometry';
import { computeDrawingBounds, cullScene } from '../../domain/schema/drawing/scene';
import { computeTiles } from '../../domain/schema/drawing/tiles';
import { getBlock } from '../../domain/schema/items';
import { inflateRectangle, type Point } from '../../domain/common/geometry';
import { Router } from '../../domain/schema/routing/Router';
import { BLOCK_TYPE_LABELS, MEDIUM_LABELS, type NetworkSchema } from '../../domain/schema/types';
import { buildChangeLogSection } from '../logs/changeLogSection';
import { BLOCK_GAP, DRAWING_AREA } from '../layout/metrics';
import { renderScene, renderTileIndex, renderTitleBlock, TITLE_BLOCK_AREA } from './schemaReportSvg';
import type { ReportContent, ReportSection } from '../types';

/** In points per drawing unit. At the minimum, the smallest text of the drawing is 6 pt. */
const MIN_SCALE = 0.6;
const MAX_SCALE = 1;
const DRAWING_HEIGHT = DRAWING_AREA.height - TITLE_BLOCK_AREA.h - BLOCK_GAP;

interface SchemaReportInput {
  schema: NetworkSchema;
  /** Entries of other targets are ignored. */
  changeEntries: readonly ChangeEntry[];
  /** By media file name. */
  imageDataUris?: ReadonlyMap<string, string>;
}

function createColumns(weightsByHeader: Record<string, number>) {
  return Object.entries(weightsByHeader).map(([header, weight]) => ({ header, weight }));
}

function buildDeviceSection(schema: NetworkSchema, getTileName?: (point: Point) => string): ReportSection {
  const columns = createColumns({
    Device: 24,
    Type: 12,
    Ports: 7,
    Hostname: 20,
    IP: 17,
    Subnet: 17,
    Gateway: 17,
    MAC: 19,
    Location: 22,
    ...(getTileName && { Sheet: 7 }),
  });
  const rows = sortNaturally(schema.blocks, ({ name }) => name).map((block) => [
    block.name,
    BLOCK_TYPE_LABELS[block.type],
    String(block.ports),
    block.hostname,
    block.ip,
    block.subnet,
    block.gateway,
    block.mac,
    block.location,
    ...(getTileName ? [getTileName({ x: block.x + NAME_OFFSET, y: block.y + NAME_OFFSET })] : []),
  ]);
  return {
    title: 'Devices',
    startsNewPage: true,
    blocks: [{ type: 'table', columns, rows, emptyText: 'No devices.' }],
  };
}

function buildCableSection(schema: NetworkSchema): ReportSection {
  const columns = createColumns({ Cable: 3, Medium: 1.5, From: 5, 'From port': 1.5, To: 5, 'To port': 1.5 });
  const unsortedRows = schema.links.map((link) => [
    link.label,
    MEDIUM_LABELS[link.medium],
    getBlock(schema, link.fromBlock).name,
    String(link.fromPort),
    getBlock(schema, link.toBlock).name,
    String(link.toPort),
  ]);
  // Labelled cables come first.
  const rows = sortNaturally(unsortedRows, ([label, , name, port]) =>
    label ? `a${label}` : `b${name} ${port}`,
  );
  return { title: 'Cables', blocks: [{ type: 'table', columns, rows, emptyText: 'No cables.' }] };
}

export async function buildSchemaReport(
  { schema, changeEntries, imageDataUris }: SchemaReportInput,
  monitor = NULL_TASK_MONITOR,
): Promise<ReportContent> {
  const router = new Router(schema);
  for (const fraction of router.routePendingLinks()) await monitor.reportProgress(0.8 * fraction);
  const routes = router.getRoutes();
  const entries = filterChanges(changeEntries, { targetType: 'schema', targetId: schema.id });
  const lastChangedAt = entries.at(-1)?.at;

  const buildSheet = (title: string, sheetName: string, svg: string, viewBox: Rectangle): ReportSection => {
    const titleBlock = renderTitleBlock([
      { label: 'Network schema', value: schema.name, width: 300 },
      { label: 'Devices', value: formatInteger(schema.blocks.length), width: 44 },
      { label: 'Cables', value: formatInteger(schema.links.length), width: 44 },
      { label: 'Last change', value: lastChangedAt ? formatDate(lastChangedAt) : '', width: 68 },
      { label: 'Drawn by', value: '', width: 94 },
      { label: 'Checked by', value: '', width: 94 },
      { label: 'Sheet', value: sheetName, width: 60 },
    ]);
    return {
      title,
      startsNewPage: true,
      blocks: [
        { type: 'drawing', svg, viewBox, heightFraction: DRAWING_HEIGHT / DRAWING_AREA.height },
        {
          type: 'drawing',
          svg: titleBlock,
          viewBox: TITLE_BLOCK_AREA,
          heightFraction: TITLE_BLOCK_AREA.h / DRAWING_AREA.height,
        },
      ],
    };
  };

  const bounds = computeDrawingBounds(schema, routes) ?? { x: 0, y: 0, w: 1, h: 1 };
  const fitScale = Math.min(DRAWING_AREA.width / (bounds.w + 1), DRAWING_HEIGHT / (bounds.h + 1));
  const scale = clampNumber(fitScale, MIN_SCALE, MAX_SCALE);
  const { tiles, getTileName } = computeTiles(schema, routes, bounds, {
    w: DRAWING_AREA.width / scale,
    h: DRAWING_HEIGHT / scale,
  });
  const isTiled = tiles.length > 1;
  const sheets: ReportSection[] = [];
  if (isTiled) {
    const svg = renderTileIndex(cullScene(schema, routes, bounds), tiles, fitScale);
    const title = `Overview of ${tiles.length} sheets, numbered by row and column`;
    sheets.push(buildSheet(title, 'Overview', svg, inflateRectangle(bounds, 1 / fitScale)));
  }
  for (const [index, { name, viewBox }] of tiles.entries()) {
    await monitor.reportProgress(0.8 + (0.2 * index) / tiles.length);
    const svg = renderScene(cullScene(schema, routes, viewBox), viewBox, imageDataUris);
    sheets.push(
      buildSheet(isTiled ? `Drawing, sheet ${name}` : 'Drawing', isTiled ? name : '1 of 1', svg, viewBox),
    );
  }
  return {
    title: schema.name,
    sections: [
      ...sheets,
      buildDeviceSection(schema, isTiled ? getTileName : undefined),
      buildCableSection(schema),
      buildChangeLogSection(entries),
    ],
  };
}

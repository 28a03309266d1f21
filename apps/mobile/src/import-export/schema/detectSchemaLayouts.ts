import { detectLayout, listMissingColumns } from '../table/detectLayout';
import { countKnownHeaders } from '../table/matchHeader';
import type { Sheet, SheetRow, TableDefinition, TableLayout } from '../table/types';
import { createTermLookup } from '../table/vocabulary';
import { BLOCK_TABLE, LINK_TABLE, ZONE_TABLE } from './schemaTables';

const TABLES_BY_NAME = { blocks: BLOCK_TABLE, links: LINK_TABLE, zones: ZONE_TABLE };
const TABLES: readonly TableDefinition[] = Object.values(TABLES_BY_NAME);

const lookUpTableName = createTermLookup<keyof typeof TABLES_BY_NAME>({
  blocks: 'Blocks, Devices, Nodes, Blöcke, Geräte, Bausteine',
  links: 'Links, Connections, Cables, Verbindungen, Kabel, Leitungen',
  zones: 'Zones, Areas, Zonen, Bereiche',
});

function findTableByTitle(title: string): TableDefinition | undefined {
  const tableName = lookUpTableName(title);
  return tableName && TABLES_BY_NAME[tableName];
}

/** A sheet is the table that its name says, or else the one whose columns it matches best. */
function detectSchemaLayout(sheet: Sheet): TableLayout {
  const namedTable = findTableByTitle(sheet.name);
  if (namedTable) return detectLayout(sheet, namedTable).layout;
  const [best] = TABLES.map((table) => detectLayout(sheet, table))
    .filter(({ layout }) => listMissingColumns(layout).length === 0)
    .sort((left, right) => right.score - left.score);
  return best?.layout ?? { ...detectLayout(sheet, BLOCK_TABLE).layout, isIncluded: false };
}

/** Returns the table whose header `row` is, if at least half of its cells are known headers. */
function findTableByHeader(row: SheetRow): TableDefinition | undefined {
  const cells = row.cells.filter(Boolean);
  if (cells.some((cell) => /^-?\d/.test(cell))) return undefined;
  if (countKnownHeaders(cells, TABLES) < Math.max(2, cells.length / 2)) return undefined;
  const layout = detectSchemaLayout({ name: '', rows: [row] });
  return layout.isIncluded ? layout.definition : undefined;
}

/** Splits a sheet at titles such as `[Links]`, and at the header of another table. */
function splitSections(sheet: Sheet): Sheet[] {
  let section: Sheet = { ...sheet, rows: [] };
  let table = findTableByTitle(sheet.name);
  const sections = [section];
  for (const row of sheet.rows) {
    const cells = row.cells.filter(Boolean);
    const isTitle = cells.length === 1 || (cells.length === 2 && cells[0]?.startsWith('['));
    const titledTable = isTitle ? findTableByTitle(cells[0] ?? '') : undefined;
    const nextTable = titledTable ?? (table && section.rows.length === 0 ? table : findTableByHeader(row));
    if (nextTable && nextTable !== table) {
      table = nextTable;
      section = { ...sheet, name: table.label, rows: [] };
      sections.push(section);
    }
    if (!titledTable) section.rows.push(row);
  }
  return sections.filter(({ rows }) => rows.length > 0);
}

export function detectSchemaLayouts(sheets: readonly Sheet[]): TableLayout[] {
  const layouts = sheets.flatMap(splitSections).map(detectSchemaLayout);
  // A cover sheet or a title can contain the word "Name", which is all that a table of blocks requires.
  const hasNamedBlocks = layouts.some(({ sheet }) => findTableByTitle(sheet.name) === BLOCK_TABLE);
  const isCover = ({ sheet, definition }: TableLayout) =>
    hasNamedBlocks && definition === BLOCK_TABLE && !findTableByTitle(sheet.name);
  const result = layouts.map((layout) =>
    isCover(layout) || layout.sheet.isHidden ? { ...layout, isIncluded: false } : layout,
  );
  return result.some(({ isIncluded }) => isIncluded)
    ? result
    : result.map((layout, index) => ({ ...layout, isIncluded: index === 0 }));
}

import type { SchemaPlan } from '@ferrule/mobile/src/import-export/schema/planSchemaImport';
import { listUnmappedHeaders } from '@ferrule/mobile/src/import-export/table/detectLayout';

import { previewImportFile } from '../previewImportFile';

/** Links name their blocks, so that the output is also a valid input of `route-schema`. */
function listSchemaItems(plan: SchemaPlan) {
  const namesById = new Map(plan.blocks.map(({ fields }) => [fields.id, fields.name]));
  const blocks = plan.blocks.map(({ fields: { id, ...block } }) => block);
  const zones = plan.zones.map(({ fields: { id, ...zone } }) => zone);
  const links = plan.links.map(({ fields: { id, ...link } }) => ({
    ...link,
    fromBlock: namesById.get(link.fromBlock),
    toBlock: namesById.get(link.toBlock),
  }));
  const sections = { blocks, links, zones };
  const rows = Object.entries(sections).flatMap(([section, items]) =>
    items.map((item) => ({ section, ...item })),
  );
  return { rows, ...sections };
}

export async function runCommand(commandArguments: string[]) {
  const startMs = performance.now();
  const { layouts, preview } = await previewImportFile(commandArguments);
  const { plan, errors, warnings, skippedRows, tagDescriptions } = preview;
  return {
    ...(plan.type === 'schema' ? listSchemaItems(plan) : { rows: plan.rows.map(({ fields }) => fields) }),
    errors,
    warnings,
    skippedRows,
    unmappedColumns: layouts.filter(({ isIncluded }) => isIncluded).flatMap(listUnmappedHeaders),
    excludedSheets: layouts.filter(({ isIncluded }) => !isIncluded).map(({ sheet }) => sheet.name),
    tagDescriptions: tagDescriptions.map(({ path, description }) => ({ path, description })),
    elapsedMs: performance.now() - startMs,
  };
}

import { useStore } from 'zustand';

import type { Topology } from '../../domain/schema/types';
import { listWarnings, type SchemaWarning } from '../../domain/schema/warnings';
import type { SchemaEditor } from './SchemaEditor';

const warningCache = new WeakMap<Topology, SchemaWarning[]>();

function getWarnings(schema: Topology): SchemaWarning[] {
  const warnings = warningCache.get(schema) ?? listWarnings(schema);
  warningCache.set(schema, warnings);
  return warnings;
}

/** The warnings are computed once per stored schema, however many components show them. */
export function useWarnings(editor: SchemaEditor): SchemaWarning[] {
  return useStore(editor.state, ({ schema }) => getWarnings(schema));
}

import { useStore } from 'zustand';

import { memoizeByReference } from '../../../domain/common/memoizeByReference';
import { listWarnings, type SchemaWarning } from '../../../domain/schema/warnings';
import type { SchemaEditor } from './SchemaEditor';

const getWarnings = memoizeByReference(listWarnings);

/** The warnings are computed once per stored schema, however many components show them. */
export function useWarnings(editor: SchemaEditor): SchemaWarning[] {
  return useStore(editor.state, ({ schema }) => getWarnings(schema));
}

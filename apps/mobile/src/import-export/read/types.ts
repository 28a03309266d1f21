import type { TagDescription } from '../../domain/tags/records';
import type { ListType } from '../listTypes';
import type { Sheet, TableLayout } from '../table/types';

export interface ImportFile {
  name: string;
  byteSize: number;
  /** Reads the whole file, or up to `length` bytes from its start. */
  readBytes(length?: number): Uint8Array;
}

/** An engineering tool's export. Its structure is known, so its lists need no column mapping. */
export interface ToolExport {
  formatName: string;
  layouts: Partial<Record<ListType, TableLayout>>;
  tagDescriptions: TagDescription[];
}

export type FileContent = { sheets: Sheet[] } | ToolExport;

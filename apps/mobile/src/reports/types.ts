import type { Rectangle } from '../domain/common/fields';

/** Every string in a report is plain text that the layout escapes, except `svg`. */
export interface ReportContent {
  title: string;
  sections: ReportSection[];
}

export interface Report extends ReportContent {
  projectName: string;
  createdAtMs: number;
}

export interface ReportSection {
  title: string;
  startsNewPage?: boolean;
  blocks: ReportBlock[];
}

export type ReportTone = 'success' | 'warning' | 'error' | 'muted';
export type ReportCell = string | { text: string; tone: ReportTone };

export interface ReportColumn {
  header: string;
  /** Share of the table width, relative to the other columns. */
  weight: number;
}

export type ReportBlock =
  | { type: 'table'; columns: ReportColumn[]; rows: ReportCell[][]; emptyText: string }
  | { type: 'paragraph'; text: string }
  | { type: 'statistics'; items: { label: string; value: string; tone?: ReportTone }[] }
  /** `svg` is trusted markup for the inside of an svg element. It is scaled to fit `heightFraction` of a page. */
  | { type: 'drawing'; svg: string; viewBox: Rectangle; heightFraction: number }
  | { type: 'images'; images: { dataUri: string; caption: string }[]; columnCount: number }
  /** `statement` says what is signed, and always shares a page with the signature boxes. */
  | { type: 'signatures'; statement: string; roles: string[] };

/** All lengths are in points. The text is monospaced, so its wrapping and height are computed without a renderer. */
export const PAGE_WIDTH = 842;
export const PAGE_HEIGHT = 595;
export const PAGE_MARGIN = 32;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * PAGE_MARGIN;
export const CONTENT_TOP = 62;
export const CONTENT_HEIGHT = 488;

export const FONT_SIZE = 7.5;
export const LINE_HEIGHT = 10.5;
/** Menlo, Droid Sans Mono and DejaVu Sans Mono advance by at most 0.603 em; the rest is tolerance. */
export const CHARACTER_WIDTH = FONT_SIZE * 0.615;
export const CELL_PADDING_X = 3.75;
export const CELL_PADDING_Y = 2.25;
export const BOX_PADDING_X = 10;
export const FIGURE_FONT_SIZE = 15;
export const HEADING_FONT_SIZE = 9.75;
export const HEADING_HEIGHT = 24;
export const BLOCK_GAP = 9;

/** The area of a `drawing` block with a `heightFraction` of 1. */
export const DRAWING_AREA = { width: CONTENT_WIDTH, height: CONTENT_HEIGHT - HEADING_HEIGHT };

export const PRINT_FONT_FAMILY = "Menlo,'DejaVu Sans Mono','Droid Sans Mono',monospace";

export const PRINT_COLORS = {
  text: '#102030',
  muted: '#56657A',
  accent: '#384F6A',
  rule: '#C5CFDB',
  fill: '#EAF0F6',
  success: '#087F57',
  warning: '#A85508',
  error: '#C4281C',
};

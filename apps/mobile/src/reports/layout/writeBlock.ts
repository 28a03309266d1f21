import { escape as escapeHtml } from 'html-escaper';

import type { ReportBlock } from '../types';
import {
  BLOCK_GAP,
  BOX_PADDING_X,
  CONTENT_WIDTH,
  DRAWING_AREA,
  FIGURE_FONT_SIZE,
  FONT_SIZE,
  LINE_HEIGHT,
} from './metrics';
import type { Fragment, PageWriter } from './PageWriter';
import { renderFittedLine } from './renderFittedLine';
import { wrapText } from './wrapText';
import { writeTable } from './writeTable';

/** Further lines of a caption follow as text, which may continue on the next page. */
const MAX_CAPTION_LINE_COUNT = 6;
const STATISTICS_HEIGHT = 56;
const SIGNATURES_HEIGHT = 126;

function computeColumnWidth(columnCount: number): number {
  return Math.floor((CONTENT_WIDTH - BLOCK_GAP * (columnCount - 1)) / columnCount);
}

function writeColumns(
  writer: PageWriter,
  height: number,
  columnsHtml: readonly string[],
  header?: Fragment,
): void {
  writer.writeFragment(
    {
      html: `<div class="columns" style="height:${height}pt">${columnsHtml.join('')}</div>`,
      height,
    },
    header,
  );
}

function renderLine(line: string): string {
  return `<p class="line">${escapeHtml(line)}</p>`;
}

function writeParagraph(writer: PageWriter, text: string): void {
  for (const line of wrapText(text, CONTENT_WIDTH)) {
    writer.writeFragment({ html: renderLine(line), height: LINE_HEIGHT });
  }
}

function writeImages(
  writer: PageWriter,
  { images, columnCount }: Extract<ReportBlock, { type: 'images' }>,
): void {
  const width = computeColumnWidth(columnCount);
  for (let start = 0; start < images.length; start += columnCount) {
    const figures = images
      .slice(start, start + columnCount)
      .map(({ dataUri, caption }) => ({ dataUri, lines: wrapText(caption, width) }));
    const lineCount = Math.max(...figures.map(({ lines }) => lines.length));
    const captionHeight = Math.min(lineCount, MAX_CAPTION_LINE_COUNT) * LINE_HEIGHT + BLOCK_GAP;
    const imageHeight = Math.floor(Math.min(width * 0.75, DRAWING_AREA.height - captionHeight));
    writeColumns(
      writer,
      imageHeight + captionHeight,
      figures.map(
        ({ dataUri, lines }) =>
          `<figure style="width:${width}pt"><img alt="" style="height:${imageHeight}pt" src="${escapeHtml(dataUri)}"><p>${escapeHtml(lines.slice(0, MAX_CAPTION_LINE_COUNT).join('\n'))}</p></figure>`,
      ),
    );
    for (let lineIndex = MAX_CAPTION_LINE_COUNT; lineIndex < lineCount; lineIndex += 1) {
      const cells = figures.map(
        ({ lines }) => `<p style="width:${width}pt">${escapeHtml(lines[lineIndex] ?? '')}</p>`,
      );
      writeColumns(writer, LINE_HEIGHT, cells);
    }
  }
}

function writeStatistics(writer: PageWriter, { items }: Extract<ReportBlock, { type: 'statistics' }>): void {
  const width = computeColumnWidth(items.length) - 2 * BOX_PADDING_X;
  const boxes = items.map(
    ({ label, value, tone = '' }) =>
      `<div class="box"><p class="muted">${renderFittedLine(label, width, FONT_SIZE)}</p><p class="figure ${tone}">${renderFittedLine(value, width, FIGURE_FONT_SIZE)}</p></div>`,
  );
  writeColumns(writer, STATISTICS_HEIGHT, boxes);
}

function renderSignatureBox(role: string): string {
  const fields = ['Name', 'Date', 'Signature'].map((field) => `<p class="field muted">${field}</p>`);
  return `<div class="box"><b>${escapeHtml(role)}</b>${fields.join('')}</div>`;
}

function writeSignatures(
  writer: PageWriter,
  { statement, roles }: Extract<ReportBlock, { type: 'signatures' }>,
): void {
  const lines = wrapText(statement, CONTENT_WIDTH);
  const height = lines.length * LINE_HEIGHT + BLOCK_GAP;
  const html = `${lines.map(renderLine).join('')}<div style="height:${BLOCK_GAP}pt"></div>`;
  writeColumns(writer, SIGNATURES_HEIGHT, roles.map(renderSignatureBox), { html, height });
}

/** Yields once per table row. */
export function* writeBlock(writer: PageWriter, block: ReportBlock): Generator<void> {
  switch (block.type) {
    case 'table':
      if (block.rows.length === 0) writeParagraph(writer, block.emptyText);
      else yield* writeTable(writer, block.columns, block.rows);
      break;
    case 'paragraph':
      writeParagraph(writer, block.text);
      break;
    case 'statistics':
      writeStatistics(writer, block);
      break;
    case 'drawing': {
      const { x, y, w, h } = block.viewBox;
      const height = Math.floor(DRAWING_AREA.height * block.heightFraction);
      // The nested svg element clips the drawing to its view box when the aspect ratios differ.
      const html = `<svg class="drawing" style="height:${height}pt" viewBox="0 0 ${w} ${h}"><svg width="${w}" height="${h}" viewBox="${x} ${y} ${w} ${h}">${block.svg}</svg></svg>`;
      writer.writeFragment({ html, height });
      break;
    }
    case 'images':
      writeImages(writer, block);
      break;
    case 'signatures':
      writeSignatures(writer, block);
      break;
  }
  writer.endBlock();
}

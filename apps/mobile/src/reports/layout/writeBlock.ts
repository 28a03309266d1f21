import { escape as escapeHtml } from 'html-escaper';

import type { ReportBlock } from '../types';
import { BLOCK_GAP, CONTENT_WIDTH, DRAWING_AREA, LINE_HEIGHT } from './metrics';
import type { PageWriter } from './PageWriter';
import { wrapText } from './wrapText';
import { writeTable } from './writeTable';

const STATISTICS_HEIGHT = 54;
const SIGNATURES_HEIGHT = 126;

function writeColumns(writer: PageWriter, height: number, columnsHtml: readonly string[]): void {
  writer.writeFragment({
    html: `<div class="columns" style="height:${height}pt">${columnsHtml.join('')}</div>`,
    height,
  });
}

function writeParagraph(writer: PageWriter, text: string): void {
  for (const line of wrapText(text, CONTENT_WIDTH)) {
    writer.writeFragment({ html: `<p class="line">${escapeHtml(line)}</p>`, height: LINE_HEIGHT });
  }
}

function writeImages(
  writer: PageWriter,
  { images, columnCount }: Extract<ReportBlock, { type: 'images' }>,
): void {
  const width = Math.floor((CONTENT_WIDTH - BLOCK_GAP * (columnCount - 1)) / columnCount);
  for (let start = 0; start < images.length; start += columnCount) {
    const figures = images
      .slice(start, start + columnCount)
      .map(({ dataUri, caption }) => ({ dataUri, lines: wrapText(caption, width) }));
    const captionHeight = Math.max(...figures.map(({ lines }) => lines.length)) * LINE_HEIGHT + BLOCK_GAP;
    const imageHeight = Math.floor(Math.min(width * 0.75, DRAWING_AREA.height - captionHeight));
    writeColumns(
      writer,
      imageHeight + captionHeight,
      figures.map(
        ({ dataUri, lines }) =>
          `<figure style="width:${width}pt"><img alt="" style="height:${imageHeight}pt" src="${escapeHtml(dataUri)}"><p>${escapeHtml(lines.join('\n'))}</p></figure>`,
      ),
    );
  }
}

function renderSignatureBox(role: string): string {
  const fields = ['Name', 'Date', 'Signature'].map((field) => `<p class="field muted">${field}</p>`);
  return `<div class="box"><b>${escapeHtml(role)}</b>${fields.join('')}</div>`;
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
      writeColumns(
        writer,
        STATISTICS_HEIGHT,
        block.items.map(
          ({ label, value, tone = '' }) =>
            `<div class="box"><p class="muted">${escapeHtml(label)}</p><p class="figure ${tone}">${escapeHtml(value)}</p></div>`,
        ),
      );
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
      writeColumns(writer, SIGNATURES_HEIGHT, block.roles.map(renderSignatureBox));
      break;
  }
  writer.endBlock();
}

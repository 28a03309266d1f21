import { escape as escapeHtml } from 'html-escaper';

import { formatDateTime } from '../domain/common/format';
import { NULL_TASK_MONITOR, type TaskMonitor } from '../domain/common/task';
import { PageWriter } from './layout/PageWriter';
import { REPORT_STYLESHEET } from './layout/stylesheet';
import { writeBlock } from './layout/writeBlock';
import type { Report } from './types';

const ROWS_PER_PROGRESS_REPORT = 50;

/** Builds a self-contained HTML document of A4 landscape pages, paginated here and not by the print engine. */
export async function renderReport(
  report: Report,
  monitor: TaskMonitor = NULL_TASK_MONITOR,
): Promise<string> {
  const blocks = report.sections.flatMap((section) => section.blocks);
  const totalRowCount = blocks.reduce(
    (count, block) => count + (block.type === 'table' ? block.rows.length : 0),
    0,
  );
  const writer = new PageWriter();
  let rowCount = 0;
  for (const section of report.sections) {
    writer.startSection(section.title, section.startsNewPage);
    for (const block of section.blocks) {
      const rowIterator = writeBlock(writer, block);
      while (!rowIterator.next().done) {
        rowCount += 1;
        if (rowCount % ROWS_PER_PROGRESS_REPORT === 0) await monitor.reportProgress(rowCount / totalRowCount);
      }
    }
  }

  const title = escapeHtml(report.title);
  const projectName = escapeHtml(report.projectName);
  const header = `<header><h1>${title}</h1><b>${projectName}</b></header>`;
  const origin = `<span>Ferrule · ${formatDateTime(report.createdAtMs)}</span>`;
  const pages = writer.pages.map(
    (fragments, index) =>
      `<section class="page">${header}<main>${fragments.join('')}</main><footer>${origin}<span>Page ${index + 1} of ${writer.pages.length}</span></footer></section>`,
  );
  return `<!DOCTYPE html><html lang="en"><head><meta charset="utf-8"><title>${projectName} - ${title}</title><style>${REPORT_STYLESHEET}</style></head><body>${pages.join('\n')}</body></html>`;
}

import { BLOCK_GAP, CONTENT_HEIGHT, CONTENT_WIDTH, HEADING_FONT_SIZE, HEADING_HEIGHT } from './metrics';
import { renderFittedLine } from './renderFittedLine';

/** Leaves room for the suffix of a continued section. */
const HEADING_WIDTH = CONTENT_WIDTH - 75;

/** Markup with its height in points. */
export interface Fragment {
  html: string;
  height: number;
}

/** Distributes fragments of known height over pages, and repeats the section heading on each page. */
export class PageWriter {
  readonly pages: string[][] = [[]];
  private usedHeight = 0;
  private headingHtml = '';
  private hasSectionContent = false;
  private isHeadingWritten = false;
  private writtenTableHeader?: Fragment;

  startSection(title: string, startsNewPage = false): void {
    if (startsNewPage) this.startPage();
    this.headingHtml = renderFittedLine(title, HEADING_WIDTH, HEADING_FONT_SIZE);
    this.hasSectionContent = false;
    this.isHeadingWritten = false;
  }

  /** Never splits `fragment`. `tableHeader` is written before the first of its rows on each page. */
  writeFragment(fragment: Fragment, tableHeader?: Fragment): void {
    const needsTableHeader = () => tableHeader !== undefined && tableHeader !== this.writtenTableHeader;
    const prefixHeight =
      (this.isHeadingWritten ? 0 : HEADING_HEIGHT) + (needsTableHeader() ? (tableHeader?.height ?? 0) : 0);
    if (this.usedHeight + prefixHeight + fragment.height > CONTENT_HEIGHT) this.startPage();
    if (!this.isHeadingWritten) {
      const suffix = this.hasSectionContent ? '<span class="muted"> (continued)</span>' : '';
      this.appendFragment({
        html: `<h2>${this.headingHtml}${suffix}</h2>`,
        height: HEADING_HEIGHT,
      });
    }
    if (tableHeader && needsTableHeader()) this.appendFragment(tableHeader);
    this.appendFragment(fragment);
    this.writtenTableHeader = tableHeader;
    this.isHeadingWritten = this.hasSectionContent = true;
  }

  endBlock(): void {
    if (this.usedHeight === 0) return;
    const height = Math.min(BLOCK_GAP, CONTENT_HEIGHT - this.usedHeight);
    this.appendFragment({ html: `<div style="height:${height}pt"></div>`, height });
  }

  private appendFragment({ html, height }: Fragment): void {
    this.pages.at(-1)?.push(html);
    this.usedHeight += height;
  }

  private startPage(): void {
    if (this.usedHeight === 0) return;
    this.pages.push([]);
    this.usedHeight = 0;
    this.isHeadingWritten = false;
    this.writtenTableHeader = undefined;
  }
}

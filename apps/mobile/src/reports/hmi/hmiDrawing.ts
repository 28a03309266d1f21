import { escape as escapeHtml } from 'html-escaper';

import type { Rectangle } from '../../domain/common/fields';
import { describeButtonAction } from '../../domain/hmi/buttonAction';
import {
  fitFontSize,
  getElementColour,
  isValueUnknown,
  UNIT_FONT_RATIO,
  type ElementDisplay,
} from '../../domain/hmi/elementDisplay';
import { getElementTitle } from '../../domain/hmi/elements';
import { CANVAS_WIDTH, ELEMENT_INSET, measureContentHeight, scaleRectangle } from '../../domain/hmi/layout';
import type { HmiElement } from '../../domain/hmi/types';
import { DRAWING_AREA, FONT_SIZE, PRINT_COLORS } from '../layout/metrics';
import { wrapText } from '../layout/wrapText';
import type { ReportBlock } from '../types';

export interface DisplayedElement extends HmiElement {
  display: ElementDisplay;
}

const SCALE = { x: DRAWING_AREA.width / CANVAS_WIDTH, y: 0.9 };
const MIN_DRAWING_HEIGHT = 200;
const PADDING = 10;
const LABEL_FONT_SIZE = 10;
const LAMP_RADIUS = 9;

function renderText(text: string, y: number, width: number, colour: string): string {
  const [firstLine = '', ...otherLines] = wrapText(
    text,
    ((width - LABEL_FONT_SIZE) * FONT_SIZE) / LABEL_FONT_SIZE,
  );
  return `<text x="${PADDING}" y="${y}" font-size="${LABEL_FONT_SIZE}" fill="${colour}">${escapeHtml(firstLine)}${otherLines.length > 0 ? '…' : ''}</text>`;
}

function renderValue(element: DisplayedElement, x: number, y: number, width: number): string {
  const { display, unit } = element;
  const text = element.kind === 'button' ? describeButtonAction(element) : display.text;
  const fontSize = fitFontSize(text, unit, width, 18);
  if (!fontSize) return `<text x="${x}" y="${y}" font-size="${LABEL_FONT_SIZE}">See the table</text>`;
  const unitSpan = unit
    ? `<tspan font-size="${fontSize * UNIT_FONT_RATIO}"> ${escapeHtml(unit)}</tspan>`
    : '';
  const colour = isValueUnknown(display) ? PRINT_COLORS.muted : PRINT_COLORS.text;
  return `<text x="${x}" y="${y}" font-size="${fontSize}" font-weight="700" fill="${colour}">${escapeHtml(text)}${unitSpan}</text>`;
}

function renderElement(element: DisplayedElement): string {
  const { display, kind } = element;
  const frame = scaleRectangle(element, SCALE);
  const [width, height] = [frame.w - 2 * ELEMENT_INSET, frame.h - 2 * ELEMENT_INSET];
  const contentWidth = width - 2 * PADDING;
  const colour = getElementColour(element);
  const stroke = `stroke="${display.isLit ? colour : PRINT_COLORS.muted}"${isValueUnknown(display) ? ' stroke-dasharray="3 3"' : ''}`;
  const fill = display.isLit
    ? `fill="${colour}" fill-opacity=".14"`
    : `fill="${kind === 'button' ? PRINT_COLORS.fill : '#fff'}"`;
  const valueX = kind === 'lamp' ? 2 * (PADDING + LAMP_RADIUS) : PADDING;
  const note = display.status === 'stale' ? 'stale' : display.note;
  const parts = [
    `<rect width="${width}" height="${height}" rx="8" stroke-width="${kind === 'button' ? 2 : 0.75}" ${fill} ${stroke}/>`,
    renderText(getElementTitle(element), 17, contentWidth, PRINT_COLORS.text),
    renderValue(element, valueX, height / 2 + 8, width - valueX - PADDING),
  ];
  if (kind === 'lamp') {
    const lampFill = display.isLit ? colour : isValueUnknown(display) ? 'none' : PRINT_COLORS.rule;
    parts.push(
      `<circle cx="${PADDING + LAMP_RADIUS}" cy="${height / 2 + 2}" r="${LAMP_RADIUS}" fill="${lampFill}" ${stroke}/>`,
    );
  }
  if (note) {
    parts.push(
      renderText(
        note,
        height - 8,
        contentWidth,
        display.status === 'unreadable' ? PRINT_COLORS.error : PRINT_COLORS.muted,
      ),
    );
  } else if (display.barFraction !== undefined) {
    const renderBar = (fraction: number, barColour: string) =>
      `<rect x="${PADDING}" y="${height - 14}" width="${contentWidth * fraction}" height="5" fill="${barColour}"/>`;
    parts.push(renderBar(1, PRINT_COLORS.rule), renderBar(display.barFraction, colour));
  }
  return `<g transform="translate(${frame.x + ELEMENT_INSET} ${frame.y + ELEMENT_INSET})">${parts.join('')}</g>`;
}

function renderWatermark({ y, w, h }: Rectangle): string {
  const angleDegrees = (-Math.atan2(h, w) * 180) / Math.PI;
  return `<text transform="translate(${w / 2} ${y + h / 2}) rotate(${angleDegrees})" y="28" text-anchor="middle" font-size="84" font-weight="700" fill="${PRINT_COLORS.text}" fill-opacity=".22">Simulation</text>`;
}

/** Returns one drawing per page. Each element is drawn once and whole. */
export function createHmiDrawings(
  elements: readonly DisplayedElement[],
  hasWatermark: boolean,
): ReportBlock[] {
  const blocks: ReportBlock[] = [];
  let remaining = elements;
  while (remaining.length > 0) {
    const top = Math.min(...remaining.map(({ y }) => y));
    const fitsOnPage = ({ y, h }: Rectangle) => y === top || (y + h - top) * SCALE.y <= DRAWING_AREA.height;
    const pageElements = remaining.filter(fitsOnPage);
    remaining = remaining.filter((element) => !fitsOnPage(element));
    const height = Math.max(MIN_DRAWING_HEIGHT, (measureContentHeight(pageElements) - top) * SCALE.y);
    const viewBox = { x: 0, y: top * SCALE.y, w: DRAWING_AREA.width, h: height };
    const svg = pageElements.map(renderElement).join('') + (hasWatermark ? renderWatermark(viewBox) : '');
    blocks.push({ type: 'drawing', svg, viewBox, heightFraction: Math.min(1, height / DRAWING_AREA.height) });
  }
  return blocks;
}

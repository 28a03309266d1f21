import { FIELD_FONT_SIZE, measureText } from '../blockGeometry';
import { ensureContrast } from '../colours';
import type { Rectangle } from '../../common/fields';
import type { Zone } from '../types';
import { createRectanglePath, MIN_TEXT_CONTRAST, type DrawingPalette, type Shape } from './shapes';

const LABEL_OFFSET = 12;

/** Includes a label that is wider than the zone. */
export function getZoneExtent({ x, y, w, h, label }: Zone): Rectangle {
  return { x, y, w: Math.max(w, LABEL_OFFSET + measureText(label, FIELD_FONT_SIZE)), h };
}

export function drawZone(zone: Zone, palette: DrawingPalette): Shape[] {
  // The margin compensates for the tinted fill behind the label.
  const colour = ensureContrast(zone.colour, palette.background, MIN_TEXT_CONTRAST + 0.6);
  return [
    {
      kind: 'path',
      d: createRectanglePath(zone, Math.min(10, zone.w / 2, zone.h / 2)),
      fill: zone.colour,
      fillOpacity: 0.08,
      stroke: colour,
      strokeWidth: 1,
      strokeDasharray: '5 5',
    },
    {
      kind: 'text',
      text: zone.label,
      x: zone.x + LABEL_OFFSET,
      y: zone.y + 18,
      fontSize: FIELD_FONT_SIZE,
      fill: colour,
      isBold: true,
    },
  ];
}

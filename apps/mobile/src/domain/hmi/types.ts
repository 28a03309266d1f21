import { z } from 'zod';

import { idSchema, rectangleSchema } from '../common/fields';
import { NUMERIC_TAG_KINDS } from '../tags/types';

export const LAMP_COLOUR_NAMES = ['green', 'amber', 'red', 'blue'] as const;

/** Signal colours are the same in both themes and on paper. */
export const LAMP_COLOURS: Record<(typeof LAMP_COLOUR_NAMES)[number], { label: string; hex: string }> = {
  green: { label: 'Green', hex: '#22C55E' },
  amber: { label: 'Amber', hex: '#F5A30B' },
  red: { label: 'Red', hex: '#EF4444' },
  blue: { label: 'Blue', hex: '#3B8EF6' },
};

export const HMI_KIND_LABELS = { lamp: 'Lamp', value: 'Value', button: 'Button' } as const;

/** The rectangle is in canvas units; see layout.ts. */
const hmiElementSchema = rectangleSchema.extend({
  id: idSchema,
  kind: z.enum(['lamp', 'value', 'button']),
  tagPath: z.string(),
  /** While this point exists, its path replaces `tagPath`, so that the element follows a rewired point. */
  ioPointId: idSchema.optional(),
  label: z.string(),
  /** Lamp only. */
  colour: z.enum(LAMP_COLOUR_NAMES).optional(),
  onText: z.string().optional(),
  offText: z.string().optional(),
  /** Value only. Without `decimalCount` the value is not rounded; without `barMax` it has no bar. */
  unit: z.string().optional(),
  decimalCount: z.int().min(0).max(3).optional(),
  barMin: z.number().optional(),
  barMax: z.number().optional(),
  /** Button only: the value to write, in the syntax of `parseTagInput`. A button without it toggles. */
  writeText: z.string().optional(),
});
export type HmiElement = z.infer<typeof hmiElementSchema>;
export type HmiElementKind = HmiElement['kind'];

export const hmiScreenSchema = z.object({
  id: idSchema,
  name: z.string(),
  /** In drawing order. */
  elements: z.array(hmiElementSchema),
});
export type HmiScreen = z.infer<typeof hmiScreenSchema>;

/** The kinds of tag that each kind of element can be bound to. */
export const ACCEPTED_TAG_KINDS = {
  lamp: NUMERIC_TAG_KINDS,
  value: [...NUMERIC_TAG_KINDS, 'string'],
  button: [...NUMERIC_TAG_KINDS, 'string'],
} as const;

import { z } from 'zod';

import { idSchema, rectangleSchema } from '../common/fields';

const hmiElementSchema = rectangleSchema.extend({
  id: idSchema,
  kind: z.enum(['lamp', 'value', 'button']),
  tagPath: z.string(),
  label: z.string(),
});
export type HmiElement = z.infer<typeof hmiElementSchema>;

export const hmiScreenSchema = z.object({
  id: idSchema,
  name: z.string(),
  elements: z.array(hmiElementSchema),
});
export type HmiScreen = z.infer<typeof hmiScreenSchema>;

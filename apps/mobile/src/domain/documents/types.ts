import { z } from 'zod';

import { idSchema, mediaFileSchema } from '../common/fields';

/** A logic page or a page of the distribution plan. */
export const documentPageSchema = z.object({
  id: idSchema,
  name: z.string(),
  imageFile: mediaFileSchema.optional(),
  notes: z.string(),
});
export type DocumentPage = z.infer<typeof documentPageSchema>;

export const datasheetSectionSchema = z.object({
  id: idSchema,
  name: z.string(),
  rows: z.array(z.object({ id: idSchema, label: z.string(), value: z.string() })),
  imageFiles: z.array(mediaFileSchema),
});
export type DatasheetSection = z.infer<typeof datasheetSectionSchema>;

export const quickLinkSchema = z.object({
  id: idSchema,
  targetType: z.enum(['schema', 'logic']),
  targetId: idSchema,
  label: z.string(),
});
export type QuickLink = z.infer<typeof quickLinkSchema>;

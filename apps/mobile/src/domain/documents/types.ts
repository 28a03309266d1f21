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

/** In display order. */
export const DATASHEET_SECTION_IDS = ['customer', 'plant', 'cabinet', 'supply', 'controller'] as const;
export type DatasheetSectionId = (typeof DATASHEET_SECTION_IDS)[number];

const datasheetRowSchema = z.object({ id: idSchema, label: z.string(), value: z.string() });
export type DatasheetRow = z.infer<typeof datasheetRowSchema>;

/** A section has no record until its first edit. */
export const datasheetSectionSchema = z.object({
  id: z.enum(DATASHEET_SECTION_IDS),
  rows: z.array(datasheetRowSchema),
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

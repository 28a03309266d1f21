import { z } from 'zod';

import { idSchema, mediaFileSchema, timestampSchema } from '../common/fields';

export const IO_KINDS = ['DI', 'DO', 'AI', 'AO'] as const;
export type IoKind = (typeof IO_KINDS)[number];

export const IO_KIND_LABELS: Record<IoKind, string> = {
  DI: 'Digital input',
  DO: 'Digital output',
  AI: 'Analog input',
  AO: 'Analog output',
};

/** In display order. */
export const IO_STATUSES = ['checked', 'open', 'na', 'problem'] as const;
export type IoStatus = (typeof IO_STATUSES)[number];

export const IO_STATUS_LABELS: Record<IoStatus, string> = {
  checked: 'Checked',
  open: 'Open',
  na: 'N/A',
  problem: 'Problem',
};

export const ioStatusCountsSchema = z.record(z.enum(IO_STATUSES), z.int());
export type IoStatusCounts = z.infer<typeof ioStatusCountsSchema>;

export const checkRecordSchema = z.object({
  at: timestampSchema,
  checker: z.string(),
  source: z.enum(['live', 'simulator', 'manual']),
  /** Present when `source` is `live`. */
  controllerSerial: z.string().optional(),
  /** Display text, such as "off → on → off". Empty for a manual check. */
  observedValues: z.string(),
  /** The controller path that gave `observedValues`. The point's address can change after the check. */
  observedPath: z.string().optional(),
});
export type CheckRecord = z.infer<typeof checkRecordSchema>;

export const ioPointSchema = z.object({
  id: idSchema,
  tag: z.string(),
  address: z.string(),
  terminal: z.string(),
  cable: z.string(),
  description: z.string(),
  plantCode: z.string(),
  kind: z.enum(IO_KINDS),
  status: z.enum(IO_STATUSES),
  note: z.string(),
  photoFile: mediaFileSchema.optional(),
  check: checkRecordSchema.optional(),
  updatedAt: timestampSchema,
});
export type IoPoint = z.infer<typeof ioPointSchema>;

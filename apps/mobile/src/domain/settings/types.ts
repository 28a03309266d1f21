import { z } from 'zod';

import { idSchema, timestampSchema } from '../common/fields';

export const settingsSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']).default('system'),
  font: z.enum(['monospace', 'system']).default('monospace'),
  checkerName: z.string().default(''),
  safetyNoticeAcceptedAt: timestampSchema.optional(),
  /** Android only: route controller traffic over Wi-Fi even when it has no internet access. */
  preferWifi: z.boolean().default(true),
  lastOpenProjectId: idSchema.optional(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const SAFETY_NOTICE =
  'Work on a live plant is at your own risk. A write can start a motor or open a valve, and Wi-Fi can drop at any moment. Ferrule does not replace a safety-rated control system: never rely on it to protect people or equipment.';

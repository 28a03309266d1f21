import { z } from 'zod';

import { idSchema, timestampSchema } from '../common/fields';
import { ioStatusCountsSchema } from '../io/types';

export const DEFAULT_PORT = 44818;
export const DEFAULT_TIMEOUT_MS = 3000;
export const MAX_NAME_LENGTH = 80;

/** The rule for every user-given name: projects, pages, screens and schemas. */
export const nameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name.')
  .max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer.`);

export const projectSchema = z.object({
  /** Also the name of the project's directory, so the pattern excludes path separators. */
  id: idSchema.regex(/^[\w-]+$/),
  name: nameSchema,
  order: z.int(),
  controllerIp: z.string().optional(),
  port: z.int().default(DEFAULT_PORT),
  slot: z.int().default(0),
  timeoutMs: z.int().default(DEFAULT_TIMEOUT_MS),
  useSimulator: z.boolean().default(false),
  /** Serial number of the real controller that the user accepted for this project. */
  controllerSerial: z.string().optional(),
  /** Blocks every write to the controller. */
  isReadOnly: z.boolean().default(false),
  refreshIntervalMs: z.int().default(500),
  /** Seconds counter that Diagnostics shows as the controller's uptime. */
  uptimeTagPath: z.string().optional(),
  isSample: z.boolean().default(false),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Project = z.infer<typeof projectSchema>;

/** Everything that a project tile shows. */
export const projectSummarySchema = z.object({ project: projectSchema, ioCounts: ioStatusCountsSchema });
export type ProjectSummary = z.infer<typeof projectSummarySchema>;

import { z } from 'zod';

export const idSchema = z.string().min(1);

/** ISO 8601 in UTC, as produced by `Date.prototype.toISOString`; such strings sort chronologically. */
export const timestampSchema = z.string().min(1);

/** File name inside the project's media directory. The pattern excludes path separators. */
export const mediaFileSchema = z.string().regex(/^[\w-]+\.(jpg|png)$/);

export const colourSchema = z.string().regex(/^#[0-9a-fA-F]{6}$/);

export const rectangleSchema = z.object({ x: z.number(), y: z.number(), w: z.number(), h: z.number() });
export type Rectangle = z.infer<typeof rectangleSchema>;

const ipv4Schema = z.ipv4();

/** A decimal keypad may offer a comma in place of the point. */
export function normalizeIpv4Address(text: string): string {
  return text.trim().replaceAll(',', '.');
}

export function isIpv4Address(text: string): boolean {
  return ipv4Schema.safeParse(text).success;
}

/** A text field that holds a whole number from `min` to `max`. */
export function createIntegerField(min: number, max: number) {
  const message = `Enter ${min} to ${max}.`;
  return z
    .string()
    .trim()
    .regex(/^\d+$/, message)
    .transform(Number)
    .pipe(z.number().min(min, message).max(max, message));
}

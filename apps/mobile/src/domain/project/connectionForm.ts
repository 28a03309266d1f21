import { z } from 'zod';

import { isIpv4Address } from '../common/fields';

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

/** A text field that holds an IPv4 address. A decimal keypad may offer a comma in place of the point. */
export const ipAddressField = z
  .string()
  .transform((text) => text.trim().replaceAll(',', '.'))
  .refine(isIpv4Address, 'Enter an IP address such as 192.168.1.10.');

export const connectionFormSchema = z.object({
  controllerIp: ipAddressField,
  port: createIntegerField(1, 65535),
  slot: createIntegerField(0, 16),
  timeoutMs: createIntegerField(100, 30000),
});

import { z } from 'zod';

import { createIntegerField, isIpv4Address, normalizeIpv4Address } from '../common/fields';

/** A text field that holds an IPv4 address. */
const ipAddressField = z
  .string()
  .transform(normalizeIpv4Address)
  .refine(isIpv4Address, 'Enter an IP address such as 192.168.1.10.');

export const connectionFormSchema = z.object({
  controllerIp: ipAddressField,
  port: createIntegerField(1, 65535),
  slot: createIntegerField(0, 16),
  timeoutMs: createIntegerField(100, 30000),
});

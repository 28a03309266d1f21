import { isIpv4Address, normalizeIpv4Address } from '../common/fields';
import type { NetworkField } from './types';

export const NETWORK_FIELD_LABELS: Record<NetworkField, string> = {
  hostname: 'Hostname',
  ip: 'IP',
  subnet: 'Subnet',
  mac: 'MAC',
  gateway: 'Gateway',
  location: 'Location',
};

export type FieldResult = { value: string; error?: undefined } | { value?: undefined; error: string };

const MAX_TEXT_LENGTH = 255;

const ADDRESS_ERRORS = {
  ip: 'Enter an IP address such as 192.168.1.10.',
  subnet: 'Enter a subnet mask such as 255.255.255.0.',
  gateway: 'Enter a gateway address such as 192.168.1.1.',
};

/** Six pairs with an optional separator, or the three dotted groups that managed switches print. */
const MAC_PATTERN = /^([0-9A-F]{2}([:. -]?[0-9A-F]{2}){5})$/;

/** Validates typed or imported text and returns its stored form. An empty field is valid. */
export function parseNetworkField(field: NetworkField, text: string): FieldResult {
  const value = text.trim();
  if (value === '') return { value };
  switch (field) {
    case 'hostname':
    case 'location':
      return value.length > MAX_TEXT_LENGTH
        ? { error: `Use at most ${MAX_TEXT_LENGTH} characters.` }
        : { value };
    case 'mac': {
      const pairs = MAC_PATTERN.exec(value.toUpperCase())?.[0].match(/[0-9A-F]{2}/g);
      return pairs ? { value: pairs.join(':') } : { error: 'Enter six hex pairs such as 00:1D:9C:C7:B0:70.' };
    }
    default: {
      const address = normalizeIpv4Address(value);
      return isIpv4Address(address) ? { value: address } : { error: ADDRESS_ERRORS[field] };
    }
  }
}

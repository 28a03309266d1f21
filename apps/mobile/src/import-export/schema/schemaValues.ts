import { clampNumber } from '../../domain/common/clampNumber';
import { SCHEMA_COLOURS } from '../../domain/schema/colours';
import {
  NETWORK_FIELDS,
  type Block,
  type BlockType,
  type Link,
  type NetworkField,
} from '../../domain/schema/types';
import { createTermLookup, splitWords } from '../table/vocabulary';

const lookUpBlockType = createTermLookup<BlockType>({
  switch: 'Switch, Netzwerkswitch',
  plc: 'PLC, Controller, CPU, SPS, Steuerung',
  splice: 'Splice, Splice box, Spleiß, Spleißbox',
  custom: 'Custom, Other, Device, Gerät, Frei, Sonstige, Benutzerdefiniert',
});

/** Also accepts a qualified type, such as "Managed switch". */
export function parseBlockType(text: string): BlockType | undefined {
  return lookUpBlockType(text) ?? splitWords(text).map(lookUpBlockType).find(Boolean);
}

const lookUpMedium = createTermLookup<Link['medium']>({
  copper: 'Copper, Cu, Kupfer, Cat, Cat5, Cat5e, Cat6, Cat6a, Cat7, RJ45, M12, TP, Ethernet',
  fibre: 'Fibre, Fiber, FO, Optical, LWL, Glasfaser, Multimode, Singlemode, OM1, OM2, OM3, OM4, OS2, POF',
});

export function parseMedium(text: string): Link['medium'] | undefined {
  const media = splitWords(text).map(lookUpMedium);
  return media.includes('fibre') ? 'fibre' : media.find(Boolean);
}

const lookUpColourName = createTermLookup<keyof typeof SCHEMA_COLOURS>({
  Grey: 'Grey, Gray, Grau',
  Blue: 'Blue, Blau',
  Green: 'Green, Grün',
  Orange: 'Orange',
  Red: 'Red, Rot',
  Violet: 'Violet, Purple, Violett, Lila',
  Teal: 'Teal, Turquoise, Türkis',
  Yellow: 'Yellow, Gelb',
});

export function parseColour(text: string): string | undefined {
  if (/^#?[\da-f]{6}$/i.test(text)) return `#${text.slice(-6)}`;
  if (/^#[\da-f]{3}$/i.test(text)) return text.replace(/\w/g, '$&$&');
  const name = lookUpColourName(text);
  return name && SCHEMA_COLOURS[name];
}

const lookUpNetworkField = createTermLookup<NetworkField | 'none'>({
  hostname: 'Hostname, Host',
  ip: 'IP',
  subnet: 'Subnet, Mask, Subnetz',
  mac: 'MAC',
  gateway: 'Gateway',
  location: 'Location, Ort, Standort',
  none: 'None, Keine',
});

export function parseVisibleFields(text: string): Block['visible'] | undefined {
  const fields = splitWords(text).map(lookUpNetworkField);
  if (fields.includes(undefined)) return undefined;
  return Object.fromEntries(
    NETWORK_FIELDS.map((field) => [field, fields.includes(field)]),
  ) as Block['visible'];
}

/** Parses `3`, `P3`, `Port 3` and `X3`. */
export function parsePortNumber(text: string): number | undefined {
  const digits = /^(?:port|p|x|#)?\s*(\d+)(?:[.,]0+)?$/i.exec(text)?.[1];
  return digits === undefined ? undefined : Number(digits);
}

/** Converts a prefix length such as `/24` to its mask, and returns any other text unchanged. */
export function expandPrefixLength(text: string): string {
  const prefixLength = Number(/^\/?(\d{1,2})$/.exec(text)?.[1]);
  if (!(prefixLength <= 32)) return text;
  return [0, 8, 16, 24].map((offset) => 256 - 2 ** (8 - clampNumber(prefixLength - offset, 0, 8))).join('.');
}

import { SCHEMA_COLOURS } from './colours';
import type { Block, BlockType, Link, Zone } from './types';

/** `Item` with only `RequiredKey` mandatory. An undefined field takes its default. */
type ItemFields<Item, RequiredKey extends keyof Item> = Pick<Item, RequiredKey> & Partial<Item>;

const BLOCK_DEFAULTS: Record<BlockType, Pick<Block, 'ports' | 'colour'>> = {
  switch: { ports: 8, colour: SCHEMA_COLOURS.Blue },
  plc: { ports: 2, colour: SCHEMA_COLOURS.Violet },
  splice: { ports: 4, colour: SCHEMA_COLOURS.Orange },
  custom: { ports: 2, colour: SCHEMA_COLOURS.Grey },
};

export const MEDIUM_COLOURS: Record<Link['medium'], string> = {
  copper: SCHEMA_COLOURS.Green,
  fibre: SCHEMA_COLOURS.Orange,
};

export function createBlock(fields: ItemFields<Block, 'id' | 'name'>): Block {
  const { id, name, type = 'custom', x = 0, y = 0, groupId } = fields;
  const { hostname = '', ip = '', subnet = '', mac = '', gateway = '', location = '' } = fields;
  const {
    ports = BLOCK_DEFAULTS[type].ports,
    colour = BLOCK_DEFAULTS[type].colour,
    visible = { hostname: true, ip: true, subnet: false, mac: false, gateway: false, location: true },
  } = fields;
  const networkFields = { hostname, ip, subnet, mac, gateway, location };
  return { id, type, name, ports, x, y, colour, ...(groupId && { groupId }), ...networkFields, visible };
}

export function createLink(
  fields: ItemFields<Link, 'id' | 'fromBlock' | 'fromPort' | 'toBlock' | 'toPort'>,
): Link {
  const { label = '', medium = 'copper', colour = MEDIUM_COLOURS[medium] } = fields;
  return { ...fields, label, medium, colour };
}

export function createZone(fields: ItemFields<Zone, 'id'>): Zone {
  const { id, x = 0, y = 0, w = 320, h = 192, label = '', colour = SCHEMA_COLOURS.Blue } = fields;
  return { id, x, y, w, h, label, colour };
}

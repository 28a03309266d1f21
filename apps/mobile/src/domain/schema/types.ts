import { z } from 'zod';

import { colourSchema, idSchema, mediaFileSchema, rectangleSchema } from '../common/fields';

export const MAX_BLOCK_COUNT = 2000;
export const MAX_LINK_COUNT = 5000;
export const MAX_PORT_COUNT = 64;
/** Bounds block positions to where floating point still resolves the gaps between routes. */
export const MAX_COORDINATE = 1e9;

export const BLOCK_TYPES = ['switch', 'plc', 'splice', 'custom'] as const;
export type BlockType = (typeof BLOCK_TYPES)[number];

export const NETWORK_FIELDS = ['hostname', 'ip', 'subnet', 'mac', 'gateway', 'location'] as const;
export type NetworkField = (typeof NETWORK_FIELDS)[number];

const blockSchema = z.object({
  id: idSchema,
  type: z.enum(BLOCK_TYPES),
  name: z.string(),
  ports: z.int().min(1).max(MAX_PORT_COUNT),
  x: z.number().min(-MAX_COORDINATE).max(MAX_COORDINATE),
  y: z.number().min(-MAX_COORDINATE).max(MAX_COORDINATE),
  colour: colourSchema,
  groupId: idSchema.optional(),
  hostname: z.string(),
  ip: z.string(),
  subnet: z.string(),
  mac: z.string(),
  gateway: z.string(),
  location: z.string(),
  visible: z.record(z.enum(NETWORK_FIELDS), z.boolean()),
});
export type Block = z.infer<typeof blockSchema>;

const linkSchema = z.object({
  id: idSchema,
  fromBlock: idSchema,
  fromPort: z.int(),
  toBlock: idSchema,
  toPort: z.int(),
  colour: colourSchema,
  label: z.string(),
  medium: z.enum(['copper', 'fibre']),
});
export type Link = z.infer<typeof linkSchema>;

const zoneSchema = rectangleSchema.extend({ id: idSchema, label: z.string(), colour: colourSchema });
export type Zone = z.infer<typeof zoneSchema>;

const schemaImageSchema = rectangleSchema.extend({ id: idSchema, file: mediaFileSchema });
export type SchemaImage = z.infer<typeof schemaImageSchema>;

export const networkSchemaSchema = z.object({
  id: idSchema,
  name: z.string(),
  blocks: z.array(blockSchema),
  links: z.array(linkSchema),
  zones: z.array(zoneSchema),
  images: z.array(schemaImageSchema),
});
export type NetworkSchema = z.infer<typeof networkSchemaSchema>;

export const BLOCK_TYPE_LABELS: Record<BlockType, string> = {
  switch: 'Switch',
  plc: 'PLC',
  splice: 'Splice box',
  custom: 'Custom',
};

export const MEDIUM_LABELS: Record<Link['medium'], string> = { copper: 'Copper', fibre: 'Fibre' };

/** One end of a link. Ports are numbered from 1. */
export interface PortReference {
  blockId: string;
  port: number;
}

/** The part of a schema that determines its routes. */
export type Topology = Pick<NetworkSchema, 'blocks' | 'links'>;

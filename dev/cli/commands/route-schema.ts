import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { getErrorMessage } from '@ferrule/mobile/src/domain/common/format';
import { getBlockBounds } from '@ferrule/mobile/src/domain/schema/blockGeometry';
import { createBlock, createLink } from '@ferrule/mobile/src/domain/schema/createItems';
import { routeSchema } from '@ferrule/mobile/src/domain/schema/routing/Router';
import {
  MAX_BLOCK_COUNT,
  MAX_COORDINATE,
  MAX_LINK_COUNT,
  MAX_PORT_COUNT,
  type Block,
  type Topology,
} from '@ferrule/mobile/src/domain/schema/types';
import { z } from 'zod';

const coordinateSchema = z.number().min(-MAX_COORDINATE).max(MAX_COORDINATE);

const inputSchema = z.object({
  blocks: z
    .array(
      z.object({
        name: z.string().min(1),
        ports: z.int().min(1).max(MAX_PORT_COUNT),
        x: coordinateSchema,
        y: coordinateSchema,
      }),
    )
    .max(MAX_BLOCK_COUNT, `a schema holds at most ${MAX_BLOCK_COUNT} blocks`),
  links: z
    .array(z.object({ fromBlock: z.string(), fromPort: z.int(), toBlock: z.string(), toPort: z.int() }))
    .max(MAX_LINK_COUNT, `a schema holds at most ${MAX_LINK_COUNT} links`),
});

function parseTopology(json: unknown): Topology {
  const { data, error } = inputSchema.safeParse(json);
  if (error) {
    const { path, message } = error.issues[0]!;
    throw new Error(`${z.core.toDotPath(path) || 'root'}: ${message}`);
  }
  const blocksByName = new Map<string, Block>();
  for (const [index, fields] of data.blocks.entries()) {
    if (blocksByName.has(fields.name))
      throw new Error(`blocks[${index}].name: duplicate name "${fields.name}"`);
    blocksByName.set(fields.name, createBlock({ id: fields.name, ...fields }));
  }
  const links = data.links.map((fields, index) => {
    for (const end of ['from', 'to'] as const) {
      const name = fields[`${end}Block`];
      const port = fields[`${end}Port`];
      const block = blocksByName.get(name);
      if (!block) throw new Error(`links[${index}].${end}Block: unknown block "${name}"`);
      if (port < 1 || port > block.ports)
        throw new Error(`links[${index}].${end}Port: port ${port} is outside 1..${block.ports} of "${name}"`);
    }
    return createLink({ id: `link-${index}`, ...fields });
  });
  return { blocks: [...blocksByName.values()], links };
}

async function readTopology(filePath: string): Promise<Topology> {
  try {
    return parseTopology(JSON.parse(new TextDecoder().decode(await readFile(filePath))));
  } catch (error) {
    throw new Error(`Cannot route ${filePath}: ${getErrorMessage(error)}`);
  }
}

export async function runCommand(commandArguments: string[]) {
  const [filePath, ...extraArguments] = parseArgs({
    args: commandArguments,
    allowPositionals: true,
  }).positionals;
  if (!filePath || extraArguments.length > 0) throw new Error('Usage: route-schema FILE');
  const topology = await readTopology(filePath);
  const startMs = performance.now();
  const routes = routeSchema(topology);
  const elapsedMs = performance.now() - startMs;
  return {
    blocks: topology.blocks.map((block) => ({ name: block.name, ...getBlockBounds(block) })),
    links: topology.links.map(({ id }) => routes.get(id)),
    elapsedMs,
  };
}

import { appendToGroup } from '../common/lists';
import { describePort, joinNames, listLinkEnds } from './items';
import { NETWORK_FIELD_LABELS } from './networkFields';
import type { Block, Topology } from './types';

export interface SchemaWarning {
  message: string;
  /** The blocks and links concerned. The first is a block. */
  itemIds: string[];
}

function listRepeatedGroups<Item>(items: readonly Item[], getKey: (item: Item) => string) {
  const groups = new Map<string, [Item, ...Item[]]>();
  for (const item of items) appendToGroup(groups, getKey(item), item);
  groups.delete('');
  return [...groups.values()].filter((group) => group.length > 1);
}

function parseAddress(address: string): number {
  return address.split('.').reduce((bits, octet) => (bits << 8) | Number(octet), 0);
}

function findSubnetProblem({ ip, subnet, gateway }: Block): string | undefined {
  if (!subnet) return undefined;
  const mask = parseAddress(subnet);
  if ((~mask & (~mask + 1)) !== 0) return `${subnet} is not a valid subnet mask`;
  // A device without a gateway reports 0.0.0.0.
  if (!ip || !gateway || gateway === '0.0.0.0') return undefined;
  if (((parseAddress(ip) ^ parseAddress(gateway)) & mask) === 0) return undefined;
  return `gateway ${gateway} is outside the subnet of ${ip} / ${subnet}`;
}

export function listWarnings(topology: Topology): SchemaWarning[] {
  const warnings: SchemaWarning[] = [];
  for (const field of ['ip', 'mac'] as const) {
    for (const blocks of listRepeatedGroups(topology.blocks, (block) => block[field].toUpperCase())) {
      const names = joinNames(blocks.map(({ name }) => name));
      warnings.push({
        message: `Duplicate ${NETWORK_FIELD_LABELS[field]} ${blocks[0][field]}: ${names}`,
        itemIds: blocks.map(({ id }) => id),
      });
    }
  }
  for (const block of topology.blocks) {
    const problem = findSubnetProblem(block);
    if (problem) warnings.push({ message: `${block.name}: ${problem}`, itemIds: [block.id] });
  }
  const linkEnds = listLinkEnds(topology.links);
  for (const ends of listRepeatedGroups(linkEnds, ({ blockId, port }) => `${port} ${blockId}`)) {
    const { blockId, port } = ends[0];
    warnings.push({
      message: `${describePort(topology, blockId, port)} is used ${ends.length === 2 ? 'twice' : `${ends.length} times`}`,
      itemIds: [blockId, ...ends.map(({ linkId }) => linkId)],
    });
  }
  return warnings;
}

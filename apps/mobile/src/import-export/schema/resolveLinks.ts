import { appendToGroup } from '../../domain/common/lists';
import { createLink } from '../../domain/schema/createItems';
import { MAX_PORT_COUNT, type Link } from '../../domain/schema/types';
import { parseRows, type ParseContext } from '../table/parseRows';
import { quoteCell, RowError, type RowReader } from '../table/RowReader';
import type { ParsedRow } from '../table/types';
import { foldText } from '../table/vocabulary';
import { readColour, type BlockRow } from './parseSchemaRows';
import { LINK_TABLE, type LinkColumn } from './schemaTables';
import { parseMedium, parsePortNumber } from './schemaValues';

interface LinkEnd {
  block: BlockRow;
  /** Undefined if the file leaves the choice of a free port to the import. */
  port?: number;
}

type Side = 'from' | 'to';

/** Returns a lookup of the blocks with a given text: the exact matches, or else those that differ in case or spaces. */
function createBlockIndex(blocks: readonly BlockRow[], getText: (block: BlockRow) => string | undefined) {
  const createKeys = (text: string) => [`exact:${text}`, `folded:${foldText(text).replace(/\s+/g, '')}`];
  const blocksByKey = new Map<string, BlockRow[]>();
  for (const block of blocks) {
    const text = getText(block);
    for (const key of text === undefined ? [] : createKeys(text)) appendToGroup(blocksByKey, key, block);
  }
  return (text: string | undefined) =>
    text === undefined
      ? undefined
      : createKeys(text)
          .map((key) => blocksByKey.get(key))
          .find(Boolean);
}

function createEndReader(blocks: readonly BlockRow[]) {
  const findByName = createBlockIndex(blocks, ({ name }) => name);
  const findByReference = createBlockIndex(blocks, ({ reference }) => reference);
  return (reader: RowReader<LinkColumn>, side: Side): LinkEnd => {
    const name = reader.getText(`${side}Block`) ?? reader.rejectMissing(`${side}Block`);
    const namedBlocks = findByName(name) ?? findByReference(name) ?? [];
    const [block, otherBlock] =
      namedBlocks.length === 1 ? namedBlocks : (findByReference(reader.getText(`${side}Id`)) ?? namedBlocks);
    if (!block)
      throw new RowError(`The block ${quoteCell(name)} is unknown: it is not among the imported blocks.`);
    if (otherBlock)
      throw new RowError(`Several blocks are named ${quoteCell(name)}. Give them different names.`);
    const port = reader.getTerm(`${side}Port`, parsePortNumber, 'a port number');
    const portCount = block.ports ?? MAX_PORT_COUNT;
    if (port !== undefined && (port < 1 || port > portCount))
      throw new RowError(
        `The block ${quoteCell(block.name)} has no port ${port}. Its ports are 1 to ${portCount}.`,
      );
    return { block, port };
  };
}

/** Parses the links between `blocks`. An end without a port takes the lowest one that no row uses. */
export async function resolveLinks(
  context: ParseContext,
  blocks: readonly BlockRow[],
): Promise<ParsedRow<Link>[]> {
  const readEnd = createEndReader(blocks);
  const usedPorts = new Set<string>();
  const rows = await parseRows(context, LINK_TABLE, (reader) => {
    const [from, to] = [readEnd(reader, 'from'), readEnd(reader, 'to')];
    if (from.block === to.block && from.port === to.port)
      throw new RowError('The link starts and ends at the same port.');
    const medium = reader.getTerm('medium', parseMedium, 'copper or fibre');
    const appearance = { label: reader.getIdentifier('label'), medium, colour: readColour(reader) };
    for (const { block, port } of [from, to]) usedPorts.add(`${block.id}:${port}`);
    return { from, to, appearance };
  });

  const allocatePort = ({ block, port }: LinkEnd) => {
    if (port !== undefined) return port;
    for (let candidate = 1; candidate <= (block.ports ?? MAX_PORT_COUNT); candidate += 1) {
      if (usedPorts.has(`${block.id}:${candidate}`)) continue;
      usedPorts.add(`${block.id}:${candidate}`);
      return candidate;
    }
    return undefined;
  };
  return rows.flatMap(({ location, fields: { from, to, appearance } }, index) => {
    const [fromPort, toPort] = [allocatePort(from), allocatePort(to)];
    if (fromPort === undefined || toPort === undefined) {
      const { name } = (fromPort === undefined ? from : to).block;
      context.messages.errors.push({
        ...location,
        message: `The block ${quoteCell(name)} has no free port.`,
      });
      return [];
    }
    const ends = { fromBlock: from.block.id, fromPort, toBlock: to.block.id, toPort };
    return { location, fields: createLink({ id: `link-${index}`, ...ends, ...appearance }) };
  });
}

import { createZone } from '../../domain/schema/createItems';
import { parseNetworkField } from '../../domain/schema/networkFields';
import {
  MAX_COORDINATE,
  MAX_PORT_COUNT,
  NETWORK_FIELDS,
  type Block,
  type NetworkField,
  type Zone,
} from '../../domain/schema/types';
import type { RowReader } from '../table/RowReader';
import { isPlaceholder } from '../table/vocabulary';
import type { BlockColumn, ZoneColumn } from './schemaTables';
import { expandPrefixLength, parseBlockType, parseColour, parseVisibleFields } from './schemaValues';

/** A field is undefined where the file does not give it. */
export interface BlockRow extends Partial<Block> {
  id: string;
  name: string;
  /** The file's own ID, by which links may refer to the block. */
  reference?: string;
}

/** A colour is decoration, so an unknown one does not cost the row. */
export function readColour(reader: RowReader<'colour'>): string | undefined {
  const text = reader.getText('colour') ?? '';
  const colour = parseColour(text);
  if (!colour && !isPlaceholder(text))
    reader.warnings.push(reader.describeCell('colour', 'is not known, so the default colour is used.'));
  return colour;
}

function readCoordinate<Field extends string>(reader: RowReader<Field>, field: Field): number | undefined {
  const value = reader.getNumber(field);
  if (Math.abs(value ?? 0) > MAX_COORDINATE) throw reader.createCellError(field, 'is outside the drawing.');
  return value;
}

function readNetworkFields(reader: RowReader<BlockColumn>): Partial<Record<NetworkField, string>> {
  const [, ip, prefixLength] = /^(.+?)\s*(\/\d+)$/.exec(reader.getText('ip') ?? '') ?? [];
  const texts: Partial<Record<NetworkField, string>> = {
    ip,
    subnet: expandPrefixLength(reader.getText('subnet') ?? prefixLength ?? ''),
  };
  for (const field of NETWORK_FIELDS) {
    const text = texts[field] ?? reader.getText(field) ?? '';
    const { value = '', error } = parseNetworkField(field, text);
    if (error && !isPlaceholder(text)) throw reader.createCellError(field, `is not valid. ${error}`);
    texts[field] = value;
  }
  return texts;
}

export function parseBlockRow(reader: RowReader<BlockColumn>, id: string): BlockRow {
  const reference = reader.getText('id');
  const name = reader.getIdentifier('name') ?? reader.rejectMissing('name');
  const typeText = reader.getText('type');
  const type = parseBlockType(typeText ?? name.replace(/\d+/g, ' '));
  if (typeText && !type) reader.warnings.push(reader.describeCell('type', 'is drawn as a custom block.'));
  const ports = reader.getNumber('ports');
  if (ports !== undefined && !(Number.isInteger(ports) && ports >= 1 && ports <= MAX_PORT_COUNT))
    throw reader.createCellError('ports', `is not a whole number from 1 to ${MAX_PORT_COUNT}.`);
  const [x, y] = [readCoordinate(reader, 'x'), readCoordinate(reader, 'y')];
  if ((x === undefined) !== (y === undefined))
    reader.warnings.push('Only one of X and Y is given, so the block is placed automatically.');
  return {
    id,
    reference,
    name,
    type,
    ports,
    x,
    y,
    colour: readColour(reader),
    groupId: reader.getText('group'),
    visible: reader.getTerm('visible', parseVisibleFields, `${NETWORK_FIELDS.join(', ')} or none`),
    ...readNetworkFields(reader),
  };
}

export function parseZoneRow(reader: RowReader<ZoneColumn>, id: string): Zone {
  const [x, y, w, h] = (['x', 'y', 'w', 'h'] as const).map((field) => {
    const value = readCoordinate(reader, field) ?? reader.rejectMissing(field);
    if (value <= 0 && (field === 'w' || field === 'h'))
      throw reader.createCellError(field, 'must be above 0.');
    return value;
  });
  return createZone({ id, x, y, w, h, label: reader.getText('label'), colour: readColour(reader) });
}

import { alignOffset, sliceExactly } from './bytes';
import { GeneralStatus, StatusError } from './status';

export interface RouteHop {
  port: number;
  /** A slot number, or the text of an extended link address. */
  link: number | string;
}

export interface SymbolSegment {
  /** Empty for the element segments that follow an instance ID. */
  name: string;
  indices: number[];
}

export interface RequestPath {
  route: RouteHop[];
  symbols: SymbolSegment[];
  classId?: number;
  instanceId?: number;
  attributeId?: number;
  /** The content of a simple data segment. */
  simpleData?: Buffer;
}

const LOGICAL_FIELDS = new Map<number, 'classId' | 'instanceId' | 'attributeId'>([
  [0x20, 'classId'],
  [0x24, 'instanceId'],
  [0x30, 'attributeId'],
]);
const ELEMENT_SEGMENT = 0x28;
const SIMPLE_DATA_SEGMENT = 0x80;
const SYMBOLIC_SEGMENT = 0x91;
export const SYMBOL_CLASS = 0x6b;

/** Adds the logical segment at `offset` to `path`, and returns its byte length. */
function decodeLogicalSegment(bytes: Buffer, offset: number, path: RequestPath): number {
  const segmentType = bytes.readUInt8(offset);
  const valueSize = 1 << (segmentType & 0x03);
  const value = bytes.readUIntLE(offset + (valueSize === 1 ? 1 : 2), valueSize);
  const field = LOGICAL_FIELDS.get(segmentType & 0xfc);
  const symbol = path.symbols.at(-1);
  if (field) path[field] = value;
  else if ((segmentType & 0xfc) === ELEMENT_SEGMENT && symbol) symbol.indices.push(value);
  else throw new StatusError(GeneralStatus.pathSegmentError, 0);
  if (field === 'instanceId' && path.classId === SYMBOL_CLASS) path.symbols.push({ name: '', indices: [] });
  return valueSize === 1 ? 2 : 2 + valueSize;
}

export function decodeRequestPath(bytes: Buffer): RequestPath {
  const path: RequestPath = { route: [], symbols: [] };
  for (let offset = 0; offset < bytes.length;) {
    const segmentType = bytes.readUInt8(offset);
    const operand = bytes.readUInt8(offset + 1);
    if (segmentType < 0x10) {
      path.route.push({ port: segmentType, link: operand });
      offset += 2;
    } else if (segmentType < 0x20 || segmentType === SYMBOLIC_SEGMENT) {
      const text = sliceExactly(bytes, offset + 2, operand).toString();
      if (segmentType === SYMBOLIC_SEGMENT) path.symbols.push({ name: text, indices: [] });
      else path.route.push({ port: segmentType & 0x0f, link: text });
      offset += 2 + alignOffset(operand, 2);
    } else if (segmentType === SIMPLE_DATA_SEGMENT) {
      path.simpleData = sliceExactly(bytes, offset + 2, operand * 2);
      offset += 2 + operand * 2;
    } else {
      offset += decodeLogicalSegment(bytes, offset, path);
    }
  }
  return path;
}

/** Formats a tag path, such as `Motor[3].Speed`. A symbol instance appears as `@ID`. */
export function formatTagPath({ symbols, instanceId }: RequestPath): string {
  return symbols
    .map(({ name, indices }) => (name || `@${instanceId}`) + (indices.length > 0 ? `[${indices}]` : ''))
    .join('.');
}

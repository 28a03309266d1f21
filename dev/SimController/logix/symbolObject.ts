import { decodeUint16List, encodeString, encodeUint16, encodeUint32 } from '../server/bytes';
import type { CipReply, CipRequest } from '../server/messages';
import { GeneralStatus, StatusError } from '../server/status';
import { getMajorRevision, type LogixOptions } from './options';
import { getSymbolIndex, type SymbolEntry, type SymbolTable } from './SymbolTable';

const BASE_TAG_FLAG = 1 << 26;
const EXTERNAL_ACCESS_ATTRIBUTE = 10;
const MIN_EXTERNAL_ACCESS_REVISION = 18;

function encodeAttribute({ name, instanceId, symbolType, tag }: SymbolEntry, attributeId: number): Buffer {
  switch (attributeId) {
    case 1:
      return encodeString(name);
    case 2:
      return encodeUint16(symbolType);
    // Memory addresses, which no client interprets.
    case 3:
    case 5:
      return encodeUint32(instanceId * 16);
    case 6:
      return encodeUint32(BASE_TAG_FLAG);
    case 7:
      return encodeUint16((tag?.variable.layout.byteSize ?? 0) & 0xffff);
    case 8:
      return encodeUint32(...[0, 1, 2].map((axis) => tag?.variable.dimensions[axis] ?? 0));
    case EXTERNAL_ACCESS_ATTRIBUTE:
      return Buffer.from([tag?.variable.isReadOnly ? 2 : 0]);
    default:
      throw new StatusError(GeneralStatus.attributeNotSupported);
  }
}

function isListed({ tag }: SymbolEntry, { profile, deniedNames }: LogixOptions): boolean {
  if (!tag) return true;
  const { name, dataType, dimensions } = tag.reference.definition;
  const isBoolArray = dataType.type.kind === 'boolean' && dimensions.length > 0;
  if (profile === 'micro800' && (isBoolArray || dataType.members)) return false;
  return !deniedNames.includes(name);
}

/** Get_Instance_Attribute_List: one page of symbols, from the instance in the request path. */
export function listSymbols(
  { path, data, context }: CipRequest,
  table: SymbolTable,
  options: LogixOptions,
): CipReply {
  const scope = table.findScope(path.symbols[0]?.name ?? '');
  if (!scope) throw new StatusError(GeneralStatus.pathSegmentError, 0);
  const attributeIds = decodeUint16List(data);
  const lacksExternalAccess =
    options.profile === 'logix' && getMajorRevision(options) < MIN_EXTERNAL_ACCESS_REVISION;
  if (lacksExternalAccess && attributeIds.includes(EXTERNAL_ACCESS_ATTRIBUTE))
    throw new StatusError(GeneralStatus.attributeNotSupported);

  const records: Buffer[] = [];
  let pageLength = 0;
  for (let index = getSymbolIndex(path.instanceId ?? 0); index < scope.symbols.length; index += 1) {
    const symbol = scope.symbols[index] as SymbolEntry;
    if (!isListed(symbol, options)) continue;
    const record = Buffer.concat([
      encodeUint32(symbol.instanceId),
      ...attributeIds.map((id) => encodeAttribute(symbol, id)),
    ]);
    pageLength += record.length;
    if (pageLength > context.maxReplyDataLength)
      return { status: GeneralStatus.partialTransfer, data: Buffer.concat(records) };
    records.push(record);
  }
  return { data: Buffer.concat(records) };
}

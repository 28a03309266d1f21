import { createValueError } from '../cip/elementaryTypes';
import { createStatusError, GeneralStatus } from '../cip/status';
import { EthernetIpError, markUnsent, rethrowAsUnsent } from '../errors';
import { encodeBitWrite, encodeReadTag, encodeWriteRequests } from '../cip/tagServices';
import { parseTagPath, type TagPath } from '../tagPath';
import type { Transport } from '../transport/Transport';
import type { TagWrite } from '../types';
import { decodeTypedValue, encodeReplacement, requireTagData } from './dataTypes';
import { INVALID_PATH_ERROR, requireSymbolicPath, type DeclarationCache } from './DeclarationCache';
import { selectBit } from './valueReaders';

/** Reads the variable first: the reply gives its current type code and, for a BOOL, the length of its data. */
async function prepareRequest(
  transport: Transport,
  declarations: DeclarationCache,
  { segments, bitIndex }: TagPath,
  { path, type, value }: TagWrite,
): Promise<number[]> {
  const requestPath = requireSymbolicPath(segments);
  const declaration = await declarations.findDeclaration(segments, true);
  const data = requireTagData(await transport.send(encodeReadTag(requestPath, 1), 'read'));
  const variable = decodeTypedValue(data, declaration?.byteSize ?? 0);
  const current = selectBit(variable, bitIndex);
  if (declaration?.dimensions.length || typeof current.value === 'object' || current.type.name !== type.name)
    throw new EthernetIpError('protocol', `${path} is not a single ${type.name} value`);
  if (bitIndex !== undefined) {
    if (variable.type.kind !== 'integer' || typeof value !== 'boolean') throw createValueError(value, type);
    return encodeBitWrite(requestPath, variable.type.byteSize, bitIndex, value);
  }
  const [request = []] = encodeWriteRequests(
    requestPath,
    data.typeField,
    encodeReplacement(data, current.type, value),
    Infinity,
  );
  // Writing in segments would let the program see a half-written text.
  if (request.length > transport.maxMessageSize)
    throw new EthernetIpError('protocol', 'The text is too long to write in one request');
  return request;
}

/** Writes one leaf by name, with one request. A word is never rewritten to change one of its bits. */
export async function writeVariable(
  transport: Transport,
  declarations: DeclarationCache,
  write: TagWrite,
): Promise<void> {
  const tagPath = parseTagPath(write.path);
  if (!tagPath) throw markUnsent(INVALID_PATH_ERROR);
  const request = await prepareRequest(transport, declarations, tagPath, write).catch(rethrowAsUnsent);
  const reply = await transport.send(request, 'write');
  if (reply.status === GeneralStatus.success) return;
  const error = createStatusError(reply);
  if (tagPath.bitIndex === undefined || reply.status !== GeneralStatus.serviceNotSupported) throw error;
  const message = 'This controller cannot change one bit of an integer safely. Write the whole value';
  throw new EthernetIpError('protocol', message, error.details);
}

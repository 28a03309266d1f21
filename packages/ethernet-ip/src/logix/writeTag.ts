import { BOOL_TYPE, createValueError } from '../cip/elementaryTypes';
import { createStatusError, GeneralStatus } from '../cip/status';
import type { ReadResult } from '../drivers/Driver';
import { EthernetIpError, rethrowAsUnsent } from '../errors';
import type { TagWrite } from '../types';
import { BITS_PER_WORD, BOOL_ARRAY_WORD } from './dataTypes';
import type { ProgramMonitor } from './ProgramMonitor';
import { getElementIndex } from './reading/mergeMembers';
import type { TagReader } from './reading/TagReader';
import { getElementPath } from './reading/VariableTable';
import { encodeBitWrite, encodeWriteRequests } from '../cip/tagServices';

const TIMER_MEMBER_PATTERN = /^(.+)\.(?:PRE|ACC)(\.31)?$/i;

/** A timer instruction that executes with a negative preset or accumulator causes a major fault. */
async function checkTimerValue(reader: TagReader, { path, value }: TagWrite): Promise<void> {
  const [, structurePath, signBit] = TIMER_MEMBER_PATTERN.exec(path) ?? [];
  if (structurePath === undefined || !(signBit ? value === true : Number(value) < 0)) return;
  // A COUNTER also has PRE and ACC, which may be negative, but it has no TT.
  const [timingBit] = (await reader.readTags([`${structurePath}.TT`], 'read')) as [ReadResult];
  if (timingBit.error?.details.cause !== 'missing')
    throw new EthernetIpError(
      'protocol',
      'A negative timer value would stop the controller with a major fault',
    );
}

/**
 * Reads the tag first. Only its current type tells which element a path names, and Read-Modify-Write has no type
 * field that the controller could check.
 */
async function prepareRequests(
  monitor: ProgramMonitor,
  reader: TagReader,
  { path, type, value }: TagWrite,
): Promise<number[][]> {
  await checkTimerValue(reader, { path, type, value });
  const [current] = (await reader.readTags([path], 'read')) as [ReadResult];
  if (current.error) throw current.error;
  if (typeof current.value === 'object')
    throw new EthernetIpError('protocol', `${path} is not a single value`);
  if (current.type.kind !== type.kind || current.type.name !== type.name)
    throw new EthernetIpError('protocol', `${path} is a ${current.type.name}, not a ${type.name}`);

  const { variables, batcher } = monitor.program;
  const target = variables.getTarget(path);
  const dataType = target?.exists ? target.variable.dataType : undefined;
  if (!target || !dataType) throw new EthernetIpError('protocol', 'The program changed before the write');
  const requestPath = getElementPath(target.variable, getElementIndex(dataType, target.index));
  const bitIndex = dataType === BOOL_ARRAY_WORD ? target.index % BITS_PER_WORD : target.bitIndex;
  if (bitIndex !== undefined) {
    if (typeof value !== 'boolean' || !dataType.byteSize) throw createValueError(value, BOOL_TYPE);
    return [encodeBitWrite(requestPath, dataType.byteSize, bitIndex, value)];
  }
  if (!dataType.encodeValue) throw createValueError(value, type);
  return encodeWriteRequests(
    requestPath,
    dataType.typeField,
    dataType.encodeValue(value),
    batcher.transport.maxMessageSize,
  );
}

/** Writes one leaf by name. No request is sent twice. */
export async function writeTag(monitor: ProgramMonitor, reader: TagReader, write: TagWrite): Promise<void> {
  const [firstRequest = [], ...laterRequests] = await prepareRequests(monitor, reader, write).catch(
    rethrowAsUnsent,
  );
  const sendRequest = async (request: number[]) => {
    const reply = await monitor.program.batcher.transport.send(request, 'write');
    if (reply.status !== GeneralStatus.success) throw createStatusError(reply);
  };
  await sendRequest(firstRequest);
  try {
    for (const request of laterRequests) await sendRequest(request);
  } catch (error) {
    // The first fragment was applied, so the write was neither refused nor unsent.
    if (!(error instanceof EthernetIpError)) throw error;
    throw new EthernetIpError(error.kind, `Only a part of the value was written: ${error.message}`);
  }
}

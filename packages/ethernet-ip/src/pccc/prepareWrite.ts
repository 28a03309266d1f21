import { createValueError } from '../cip/elementaryTypes';
import { EthernetIpError, markUnsent } from '../errors';
import type { ScalarValue, TagType } from '../types';
import { parseAddress, type Address } from './address';
import { createMaskedWriteCommand, createWriteCommand, type PcccCommand } from './commands';
import { TIMER } from './fileTypes';
import { INVALID_ADDRESS_ERROR } from './readPlan';

const SIGN_BIT_INDEX = 15;

/** Returns the reason not to send the write, if there is one. */
function findDenialReason(
  { fileType, field }: Address,
  type: TagType,
  value: ScalarValue,
): string | undefined {
  if (fileType.isReadOnly) return 'The I/O image is read-only. Type the slot address, such as O:2.0/3';
  if (type.name !== field.type.name) return `This address holds a ${field.type.name}, not a ${type.name}`;
  // The mask of a masked write has 16 bits.
  if (field.bitIndex !== undefined && fileType.elementSize === 4)
    return 'This controller cannot change one bit of a long integer safely. Write the whole element';
  const isNegative =
    field.bitIndex === undefined ? Number(value) < 0 : field.bitIndex === SIGN_BIT_INDEX && value;
  if (fileType.element === TIMER && field.subElement > 0 && isNegative)
    return 'A negative timer preset or accumulator would stop the controller with a major fault';
  return undefined;
}

/** Returns the command that writes `value` to `path`. Every error that it throws has `isUnsent`. */
export function prepareWrite(path: string, type: TagType, value: ScalarValue): PcccCommand {
  const address = parseAddress(path);
  if (!address) throw markUnsent(INVALID_ADDRESS_ERROR);
  const denialReason = findDenialReason(address, type, value);
  if (denialReason) throw new EthernetIpError('protocol', denialReason, { isUnsent: true });
  const { field } = address;
  if (field.encodeValue) return createWriteCommand(address, field.encodeValue(value));
  if (field.bitIndex === undefined || typeof value !== 'boolean') throw createValueError(value, field.type);
  return createMaskedWriteCommand(address, field.bitIndex, value);
}

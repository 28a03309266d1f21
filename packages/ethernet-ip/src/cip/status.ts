import { formatHex } from '../bytes';
import { EthernetIpError, type ErrorDetails } from '../errors';

export const GeneralStatus = {
  success: 0x00,
  connectionFailure: 0x01,
  resourceUnavailable: 0x02,
  invalidParameterValue: 0x03,
  pathSegmentError: 0x04,
  pathDestinationUnknown: 0x05,
  partialTransfer: 0x06,
  serviceNotSupported: 0x08,
  privilegeViolation: 0x0f,
  replyDataTooLarge: 0x11,
  notEnoughData: 0x13,
  tooMuchData: 0x15,
  objectDoesNotExist: 0x16,
  requestPacketTooLarge: 0x1a,
  responsePacketTooLarge: 0x1b,
  embeddedServiceError: 0x1e,
} as const;

export interface ReplyStatus {
  status: number;
  extendedStatus: readonly number[];
}

/** Status codes, their meaning and their cause. A code with an extended status takes precedence. */
const STATUS_DESCRIPTIONS: [codes: string[], message: string, cause?: ErrorDetails['cause']][] = [
  [['0x01'], 'The connection or its route failed'],
  [['0x01/0x0100'], 'The controller already has this connection'],
  [['0x01/0x0107'], 'The controller no longer has this connection'],
  [['0x01/0x0108', '0x01/0x0109', '0x01/0x0111'], 'The controller refused the connection parameters'],
  [['0x01/0x0113', '0x01/0x011A'], 'The controller has no free connections'],
  [['0x01/0x0203'], 'The connection timed out in the controller'],
  [['0x01/0x0204'], 'Nothing answered along the route', 'route'],
  [['0x01/0x0301', '0x02'], 'The device is out of resources'],
  [['0x01/0x0311', '0x01/0x0315'], 'The device has no such route', 'route'],
  [['0x01/0x0312'], 'No such slot or address', 'route'],
  [['0x01/0x0800'], 'A network link along the route is offline'],
  [['0x03', '0x09', '0x20'], 'Invalid value or parameter'],
  [['0x04'], 'Tag or member not found', 'missing'],
  [['0x05', '0x16'], 'No such tag or index', 'missing'],
  [['0x06'], 'The controller sent only a part of the data'],
  [['0x08'], 'The device does not support this request'],
  [['0x0A', '0x14'], 'The device does not support this attribute'],
  [['0x0C', '0x10'], 'Not allowed in the current state of the controller'],
  [['0x0C/0x8010'], 'A download is in progress'],
  [['0x0E', '0x0F'], 'Read-only or access denied; check External Access'],
  [['0x10/0x2101'], 'Not allowed in this key switch position'],
  [['0x10/0x2802'], 'The safety memory is locked'],
  [['0x11', '0x1A', '0x1B'], 'The request or its reply is too large'],
  [['0x13'], 'The request has too little data'],
  [['0x15'], 'The request has too much data'],
  [['0x1E'], 'A request in the batch failed'],
  [['0x20/0x8017', '0x20/0x8018'], 'Wrong element count'],
  [['0x20/0x8022', '0xFF/0x2107'], 'Wrong data type'],
  [['0x26'], 'Malformed path'],
  [['0xFF/0x2104', '0xFF/0x2105'], 'Beyond the end of the tag', 'missing'],
];

function findDescription(code: string) {
  return STATUS_DESCRIPTIONS.find(([codes]) => codes.includes(code));
}

function describeStatus(status: number, extendedCode: number): EthernetIpError {
  const generalCode = `0x${formatHex(status, 2)}`;
  const statusCode = extendedCode === 0 ? generalCode : `${generalCode}/0x${formatHex(extendedCode, 4)}`;
  const [, message = 'The device refused the request', cause] =
    findDescription(statusCode) ?? findDescription(generalCode) ?? [];
  return new EthernetIpError('protocol', message, { statusCode, cause });
}

const MAX_SHARED_ERROR_COUNT = 256;
/** One cycle can meet the same status thousands of times, and each new Error captures a stack trace. */
const sharedErrors = new Map<number, EthernetIpError>();

export function createStatusError({ status, extendedStatus }: ReplyStatus): EthernetIpError {
  const extendedCode = extendedStatus[0] ?? 0;
  const key = (status << 16) | extendedCode;
  let error = sharedErrors.get(key);
  if (!error) {
    if (sharedErrors.size >= MAX_SHARED_ERROR_COUNT) sharedErrors.clear();
    sharedErrors.set(key, (error = describeStatus(status, extendedCode)));
  }
  return error;
}

/** True for success and for a partial transfer. */
export function hasUsableData({ status }: ReplyStatus): boolean {
  return status === GeneralStatus.success || status === GeneralStatus.partialTransfer;
}

const OVERFLOW_STATUSES: readonly number[] = [
  GeneralStatus.partialTransfer,
  GeneralStatus.replyDataTooLarge,
  GeneralStatus.notEnoughData,
  GeneralStatus.tooMuchData,
  GeneralStatus.requestPacketTooLarge,
  GeneralStatus.responsePacketTooLarge,
];

/** True if the request may succeed in a packet with more free space. */
export function isOverflowStatus({ status }: ReplyStatus): boolean {
  return OVERFLOW_STATUSES.includes(status);
}

const NO_BUFFER_MEMORY = 0x0301;
/** The `statusCode` of each reply for which `isResourceShortage` is true. */
export const RESOURCE_SHORTAGE_CODES = ['0x01/0x0301', '0x02'];

export function isResourceShortage({ status, extendedStatus }: ReplyStatus): boolean {
  if (status === GeneralStatus.connectionFailure) return extendedStatus[0] === NO_BUFFER_MEMORY;
  return status === GeneralStatus.resourceUnavailable;
}

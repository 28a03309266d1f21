export interface ErrorDetails {
  /** The device's status, such as "0x0F" or "0xFF/0x2107". Present only if the device refused the request. */
  statusCode?: string;
  /** `route`: no controller at that slot. `missing`: no such tag, member or index. */
  cause?: 'route' | 'missing';
  /** True if a write failed before any part of it was sent. */
  isUnsent?: boolean;
}

/** Every failure that this package reports. `message` is readable by a technician. */
export class EthernetIpError extends Error {
  constructor(
    readonly kind: 'timeout' | 'refused' | 'protocol',
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
  }
}

/** A timeout or a lost connection. Unlike any other error, it fails a whole operation instead of one path. */
export class TransportError extends EthernetIpError {}

export function createMalformedReplyError(detail: string): EthernetIpError {
  return new EthernetIpError('protocol', `Malformed reply: ${detail}`);
}

export function createMissingError(message: string): EthernetIpError {
  return new EthernetIpError('protocol', message, { cause: 'missing' });
}

/** Returns an error that concerns a single request, and rethrows any other. */
export function toRequestError(error: unknown): EthernetIpError {
  if (error instanceof EthernetIpError && !(error instanceof TransportError)) return error;
  throw error;
}

/** Returns the status code of a request that the device refused, and rethrows any other error. */
export function requireStatusCode(error: unknown): string {
  const { statusCode } = toRequestError(error).details;
  if (statusCode === undefined) throw error;
  return statusCode;
}

/** Returns undefined if `decode` fails because the device refused the query or its reply is malformed. */
export function decodeOptional<Value>(decode: () => Value): Value | undefined {
  try {
    return decode();
  } catch (error) {
    toRequestError(error);
    return undefined;
  }
}

export function markUnsent({ kind, message, details }: EthernetIpError): EthernetIpError {
  return new EthernetIpError(kind, message, { ...details, isUnsent: true });
}

export function rethrowAsUnsent(error: unknown): never {
  throw error instanceof EthernetIpError ? markUnsent(error) : error;
}

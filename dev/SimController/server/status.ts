export const GeneralStatus = {
  success: 0x00,
  connectionFailure: 0x01,
  invalidParameterValue: 0x03,
  pathSegmentError: 0x04,
  pathDestinationUnknown: 0x05,
  partialTransfer: 0x06,
  serviceNotSupported: 0x08,
  attributeListError: 0x0a,
  objectStateConflict: 0x0c,
  privilegeViolation: 0x0f,
  replyDataTooLarge: 0x11,
  notEnoughData: 0x13,
  attributeNotSupported: 0x14,
  tooMuchData: 0x15,
  requestPacketTooLarge: 0x1a,
  embeddedServiceError: 0x1e,
  invalidParameter: 0x20,
  vendorSpecific: 0xff,
} as const;

/** Thrown by a request handler to reply with an error status. It has no stack trace, which would cost more than the request. */
export class StatusError {
  readonly extendedStatus: number[];

  constructor(
    readonly status: number,
    ...extendedStatus: number[]
  ) {
    this.extendedStatus = extendedStatus;
  }
}

export function assertDataLength(actualLength: number, expectedLength: number): void {
  if (actualLength < expectedLength) throw new StatusError(GeneralStatus.notEnoughData);
  if (actualLength > expectedLength) throw new StatusError(GeneralStatus.tooMuchData);
}

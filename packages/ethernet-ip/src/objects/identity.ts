import { ByteReader, formatHex } from '../bytes';
import { encodeRequest, Service } from '../cip/message';
import { encodeObjectPath } from '../cip/segments';
import type { ControllerFamily, ControllerIdentity, DeviceIdentity, FaultBit } from '../types';

export const IDENTITY_REQUEST = encodeRequest(Service.getAttributesAll, encodeObjectPath(0x01, 1));
export const ROCKWELL_VENDOR_ID = 1;
export const DeviceType = { communicationsAdapter: 0x0c, programmableController: 0x0e } as const;

/** Bits 8 to 11 of the status word. */
const FAULT_BITS: FaultBit[] = [
  'minorRecoverable',
  'minorUnrecoverable',
  'majorRecoverable',
  'majorUnrecoverable',
];
const FIRST_FAULT_BIT_MASK = 0x0100;

export interface IdentityAttributes {
  vendorId: number;
  deviceType: number;
  productCode: number;
  majorRevision: number;
  minorRevision: number;
  statusWord: number;
  serialNumber: number;
  productName: string;
}

export function decodeIdentityAttributes(data: Uint8Array): IdentityAttributes {
  const reader = new ByteReader(data);
  return {
    vendorId: reader.readUint16(),
    deviceType: reader.readUint16(),
    productCode: reader.readUint16(),
    majorRevision: reader.readUint8(),
    minorRevision: reader.readUint8(),
    statusWord: reader.readUint16(),
    serialNumber: reader.readUint32(),
    productName: reader.readLatin1(reader.readUint8()).replaceAll('\0', '').trim(),
  };
}

export function describeDevice(attributes: IdentityAttributes): DeviceIdentity {
  const { majorRevision, minorRevision, serialNumber, statusWord, ...product } = attributes;
  const revision = `${majorRevision}.${String(minorRevision).padStart(3, '0')}`;
  return { ...product, revision, serial: formatHex(serialNumber, 8) };
}

/** The mode and the key switch are encoded differently in each family, so the driver adds them. */
export function describeController(
  attributes: IdentityAttributes,
  family: ControllerFamily,
): ControllerIdentity {
  const faultBits = FAULT_BITS.filter((_, index) => attributes.statusWord & (FIRST_FAULT_BIT_MASK << index));
  return { ...describeDevice(attributes), family, faultBits };
}

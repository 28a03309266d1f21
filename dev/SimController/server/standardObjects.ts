import type {
  DeviceIdentity,
  EthernetPortStatus,
  NetworkStatus,
} from '@ferrule/mobile/src/domain/diagnostics/types';

import type { Attributes } from './attributeServices';
import { encodeShortString, encodeString, encodeUint16, encodeUint32, padToWord } from './bytes';
import type { RequestPath } from './requestPath';

export const IDENTITY_CLASS = 0x01;
const TCP_IP_INTERFACE_CLASS = 0xf5;
const ETHERNET_LINK_CLASS = 0xf6;
/** "No I/O connections established". It carries no controller mode. */
const IDLE_STATUS_WORD = 0x0030;
const ADDRESS_MODES = ['static', 'bootp', 'dhcp'];
const NEGOTIATED_FLAGS = 3 << 2;

export function getIdentityAttributes(
  identity: DeviceIdentity,
  statusWord = IDLE_STATUS_WORD,
): Record<number, Buffer> {
  return {
    1: encodeUint16(identity.vendorId),
    2: encodeUint16(identity.deviceType),
    3: encodeUint16(identity.productCode),
    4: Buffer.from(identity.revision.split('.').map(Number)),
    5: encodeUint16(statusWord),
    6: encodeUint32(Number.parseInt(identity.serial, 16)),
    7: encodeShortString(identity.productName),
  };
}

/** Returns the octets in network byte order. */
export function encodeIpAddress(address = '0.0.0.0'): Buffer {
  return Buffer.from(address.split('.').map(Number));
}

function getTcpIpAttributes({ addressMode, ip, subnet, gateway, hostname }: NetworkStatus): Attributes {
  const addresses = [ip, subnet, gateway].map((address) => encodeIpAddress(address).reverse());
  return {
    3: addressMode && encodeUint32(ADDRESS_MODES.indexOf(addressMode)),
    5: ip === undefined ? undefined : Buffer.concat([...addresses, encodeUint32(0, 0), encodeString('')]),
    6: hostname === undefined ? undefined : padToWord(encodeString(hostname)),
  };
}

/** A counter attribute is unsupported if `counters`, keyed by index, has no value. */
function encodeCounters(length: number, counters: Record<number, number | undefined>): Buffer | undefined {
  if (Object.values(counters).every((count) => count === undefined)) return undefined;
  return encodeUint32(...Array.from({ length }, (_, index) => counters[index] ?? 0));
}

function getEthernetLinkAttributes(port: EthernetPortStatus): Attributes {
  const { speedMbps, isLinkUp, isFullDuplex, mac, errorCounters } = port;
  const flags = (isLinkUp ? 1 | NEGOTIATED_FLAGS : 0) | (isFullDuplex ? 2 : 0);
  return {
    1: speedMbps === undefined ? undefined : encodeUint32(speedMbps),
    2: isLinkUp === undefined ? undefined : encodeUint32(flags),
    3: mac === undefined ? undefined : Buffer.from(mac.replaceAll(':', ''), 'hex'),
    4: encodeCounters(11, {
      3: errorCounters.inDiscards,
      4: errorCounters.inErrors,
      9: errorCounters.outDiscards,
      10: errorCounters.outErrors,
    }),
    5: encodeCounters(12, {
      0: errorCounters.alignmentErrors,
      1: errorCounters.fcsErrors,
      6: errorCounters.lateCollisions,
      7: errorCounters.excessiveCollisions,
      9: errorCounters.carrierSenseErrors,
    }),
  };
}

/** The objects of every module that has an Ethernet port: Identity, TCP/IP Interface and Ethernet Link. */
export function getStandardAttributes(
  { classId, instanceId }: RequestPath,
  identity: DeviceIdentity,
  networkStatus: NetworkStatus,
): Attributes | undefined {
  if (classId === IDENTITY_CLASS && instanceId === 1) return getIdentityAttributes(identity);
  if (classId === TCP_IP_INTERFACE_CLASS && instanceId === 1) return getTcpIpAttributes(networkStatus);
  const port = networkStatus.ports.find(({ portNumber }) => portNumber === instanceId);
  return classId === ETHERNET_LINK_CLASS && port ? getEthernetLinkAttributes(port) : undefined;
}

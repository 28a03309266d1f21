import { ByteReader, formatHex, type Bytes } from '../bytes';
import { encodeRequest, requireReplyData, Service, type CipReply } from '../cip/message';
import { encodeObjectPath } from '../cip/segments';
import { decodeOptional } from '../errors';

const TCP_IP_INTERFACE_CLASS = 0xf5;
const ETHERNET_LINK_CLASS = 0xf6;
const InterfaceAttribute = { configurationControl: 3, configuration: 5, hostName: 6 } as const;
const LinkAttribute = {
  speed: 1,
  flags: 2,
  physicalAddress: 3,
  interfaceCounters: 4,
  mediaCounters: 5,
} as const;

const MAX_PORT_COUNT = 32;
const ADDRESS_MODES = ['static', 'bootp', 'dhcp'] as const;
/** The index of each counter in its attribute, which is an array of 32-bit values. */
const INTERFACE_COUNTER_INDICES = { inDiscards: 3, inErrors: 4, outDiscards: 9, outErrors: 10 };
const MEDIA_COUNTER_INDICES = {
  alignmentErrors: 0,
  fcsErrors: 1,
  lateCollisions: 6,
  excessiveCollisions: 7,
  carrierSenseErrors: 9,
};

type CounterName = keyof typeof INTERFACE_COUNTER_INDICES | keyof typeof MEDIA_COUNTER_INDICES;

interface EthernetPortStatus {
  portNumber: number;
  mac?: string;
  speedMbps?: number;
  isLinkUp?: boolean;
  isFullDuplex?: boolean;
  errorCounters: Partial<Record<CounterName, number>>;
}

/** An optional field is undefined when the device does not report it. */
export interface NetworkStatus {
  ports: EthernetPortStatus[];
  addressMode?: (typeof ADDRESS_MODES)[number];
  ip?: string;
  subnet?: string;
  gateway?: string;
  hostname?: string;
}

type SendRequest = (request: Bytes) => Promise<CipReply>;

function createAttributeReader(sendRequest: SendRequest, classId: number, instanceId: number) {
  return async <Value>(attributeId: number, decode: (reader: ByteReader) => Value) => {
    const path = encodeObjectPath(classId, instanceId, attributeId);
    const reply = await sendRequest(encodeRequest(Service.getAttributeSingle, path));
    return decodeOptional(() => decode(new ByteReader(requireReplyData(reply))));
  };
}

/** The address is a little-endian integer, and zero if it is not configured. */
function decodeIpAddress(reader: ByteReader): string | undefined {
  const octets = [...reader.readBytes(4)].reverse();
  return octets.some((octet) => octet !== 0) ? octets.join('.') : undefined;
}

function decodeCounters(
  reader: ByteReader,
  indices: Record<string, number>,
): EthernetPortStatus['errorCounters'] {
  const values = Array.from({ length: Math.max(...Object.values(indices)) + 1 }, () => reader.readUint32());
  return Object.fromEntries(Object.entries(indices).map(([name, index]) => [name, values[index]]));
}

async function readPortStatus(
  sendRequest: SendRequest,
  portNumber: number,
): Promise<EthernetPortStatus | undefined> {
  const readAttribute = createAttributeReader(sendRequest, ETHERNET_LINK_CLASS, portNumber);
  const speedMbps = await readAttribute(LinkAttribute.speed, (reader) => reader.readUint32());
  if (speedMbps === undefined) return undefined;
  const flags = await readAttribute(LinkAttribute.flags, (reader) => {
    const bits = reader.readUint32();
    return { isLinkUp: (bits & 1) !== 0, isFullDuplex: (bits & 2) !== 0 };
  });
  const mac = await readAttribute(LinkAttribute.physicalAddress, (reader) =>
    Array.from(reader.readBytes(6), (octet) => formatHex(octet, 2)).join(':'),
  );
  const errorCounters = {
    ...(await readAttribute(LinkAttribute.interfaceCounters, (reader) =>
      decodeCounters(reader, INTERFACE_COUNTER_INDICES),
    )),
    ...(await readAttribute(LinkAttribute.mediaCounters, (reader) =>
      decodeCounters(reader, MEDIA_COUNTER_INDICES),
    )),
  };
  return { portNumber, speedMbps, ...flags, mac, errorCounters };
}

/** `sendRequest` must deliver unrouted requests, so that they reach the module that owns the ports. */
export async function readNetworkObjects(sendRequest: SendRequest): Promise<NetworkStatus> {
  const readAttribute = createAttributeReader(sendRequest, TCP_IP_INTERFACE_CLASS, 1);
  const addressMode = await readAttribute(
    InterfaceAttribute.configurationControl,
    (reader) => ADDRESS_MODES[reader.readUint32() & 0x0f],
  );
  const addresses = await readAttribute(InterfaceAttribute.configuration, (reader) => ({
    ip: decodeIpAddress(reader),
    subnet: decodeIpAddress(reader),
    gateway: decodeIpAddress(reader),
  }));
  const hostname = await readAttribute(
    InterfaceAttribute.hostName,
    (reader) => reader.readLatin1(reader.readUint16()) || undefined,
  );
  const ports: EthernetPortStatus[] = [];
  while (ports.length < MAX_PORT_COUNT) {
    const port = await readPortStatus(sendRequest, ports.length + 1);
    if (!port) break;
    ports.push(port);
  }
  return { addressMode, ...addresses, hostname, ports };
}

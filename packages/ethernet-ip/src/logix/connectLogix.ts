import { requireReplyData, type CipReply } from '../cip/message';
import { encodeBackplaneRoute } from '../cip/segments';
import { createStatusError, GeneralStatus } from '../cip/status';
import type { Driver, DriverContext } from '../drivers/Driver';
import { connectGenericDevice } from '../drivers/genericDriver';
import { EthernetIpError, toRequestError } from '../errors';
import { decodeIdentityAttributes, DeviceType, IDENTITY_REQUEST } from '../objects/identity';
import { Batcher } from '../transport/Batcher';
import { createLogixDriver, IDENTITY_QUERY } from './logixDriver';
import { CHANGE_DETECTION_QUERY } from './ProgramMonitor';

/** Ethernet modules and ports whose backplane is expected to hold a controller. */
const CONTROLLER_CHASSIS_PATTERN = /^(1756|1768|1769-L)/;

function createRouteError(slot: number, reason: string, statusCode?: string): EthernetIpError {
  return new EthernetIpError('protocol', `No controller in slot ${slot} (${reason})`, {
    statusCode,
    cause: 'route',
  });
}

/** Returns an error unless `identityReply` is that of a controller. */
function findRouteError(identityReply: CipReply, slot: number): EthernetIpError | undefined {
  if (identityReply.status !== GeneralStatus.success) {
    const { statusCode } = createStatusError(identityReply).details;
    return createRouteError(slot, `status ${statusCode}`, statusCode);
  }
  const { deviceType, productName } = decodeIdentityAttributes(requireReplyData(identityReply));
  return deviceType === DeviceType.programmableController
    ? undefined
    : createRouteError(slot, `it holds a ${productName}`);
}

async function probeSlot({ transport, slot }: DriverContext): Promise<EthernetIpError | undefined> {
  return findRouteError(
    await transport.sendUnconnected(IDENTITY_REQUEST, 'query', encodeBackplaneRoute(slot)),
    slot,
  );
}

export async function connectLogix(context: DriverContext): Promise<Driver> {
  const { transport, slot } = context;
  try {
    await transport.openConnection(encodeBackplaneRoute(slot));
  } catch (error) {
    const { kind, details } = toRequestError(error);
    if (details.cause === 'route')
      throw createRouteError(slot, `status ${details.statusCode}`, details.statusCode);
    // A module that is not a controller refuses the connection with a status that does not point to the slot.
    throw (kind === 'protocol' && details.statusCode !== undefined && (await probeSlot(context))) || error;
  }
  const batcher = new Batcher(transport, true);
  const [identityReply, changeDetectionReply] = await Promise.all([
    batcher.sendQuery(IDENTITY_QUERY, 'query'),
    batcher.sendQuery(CHANGE_DETECTION_QUERY, 'query'),
  ]);
  const { majorRevision } = decodeIdentityAttributes(requireReplyData(identityReply));
  const routeError = findRouteError(identityReply, slot);
  if (routeError) throw routeError;
  return createLogixDriver(context, batcher, { family: 'logix', majorRevision }, changeDetectionReply);
}

/** An adapter is either the Ethernet module of a controller or the head of a remote I/O rack. */
export async function connectRockwellAdapter(context: DriverContext): Promise<Driver> {
  const routeError = await probeSlot(context);
  if (!routeError) return connectLogix(context);
  if (CONTROLLER_CHASSIS_PATTERN.test(context.device.productName)) throw routeError;
  return connectGenericDevice(context);
}

/** A Micro800 has the Logix tag services, but no route, batching, change detection or instance addressing. */
export async function connectMicro800(context: DriverContext): Promise<Driver> {
  const { transport, device } = context;
  await transport.openConnection([]);
  const driver = createLogixDriver(context, new Batcher(transport, false), {
    family: 'micro800',
    majorRevision: device.majorRevision,
  });
  await driver.getIdentity();
  return driver;
}

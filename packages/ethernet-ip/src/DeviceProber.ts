import { requireReplyData } from './cip/message';
import { encodeBackplaneRoute } from './cip/segments';
import { decodeOptional, EthernetIpError } from './errors';
import { decodeIdentityAttributes, describeDevice, DeviceType, IDENTITY_REQUEST } from './objects/identity';
import { readNetworkObjects, type NetworkStatus } from './objects/network';
import type { SocketFactory } from './socket';
import { Session } from './transport/Session';
import { Transport } from './transport/Transport';
import type { DeviceIdentity, Endpoint } from './types';

/** The largest ControlLogix chassis has 17 slots. */
const SLOT_COUNT = 17;
/** An empty slot may stay silent until the routing timeout, and a scan meets many of them. */
const SLOT_TIMEOUT_MS = 1000;

/** Queries any EtherNet/IP device, each time on a short-lived socket without a CIP connection. */
export class DeviceProber {
  constructor(private readonly sockets: SocketFactory) {}

  pingDevice(endpoint: Endpoint): Promise<{ identity: DeviceIdentity; roundTripMs: number }> {
    return this.runSession(endpoint, async (session) => {
      const startMs = performance.now();
      const identity = describeDevice(await session.listIdentity());
      return { identity, roundTripMs: performance.now() - startMs };
    });
  }

  async readNetworkStatus(endpoint: Endpoint): Promise<NetworkStatus> {
    // Unlike a bare session, a transport outlasts a device that closes the socket on an unknown attribute.
    const transport = new Transport(this.sockets, endpoint, { onConnectionLost() {}, onReadCompleted() {} });
    try {
      await transport.openSession();
      return await readNetworkObjects((request) => transport.sendUnconnected(request, 'query'));
    } finally {
      await transport.close();
    }
  }

  findControllerSlots(endpoint: Endpoint): Promise<{ slot: number; identity: DeviceIdentity }[]> {
    return this.runSession(endpoint, async (session) => {
      await session.registerSession();
      const controllers: { slot: number; identity: DeviceIdentity }[] = [];
      for (let slot = 0; slot < SLOT_COUNT; slot += 1) {
        const identity = await readSlotIdentity(session, slot);
        if (identity?.deviceType !== DeviceType.programmableController) continue;
        // A controller without a chassis can answer for every slot.
        if (!controllers.some((controller) => controller.identity.serial === identity.serial))
          controllers.push({ slot, identity });
      }
      return controllers;
    });
  }

  private async runSession<Result>(
    endpoint: Endpoint,
    query: (session: Session) => Promise<Result>,
  ): Promise<Result> {
    const session = new Session(this.sockets, endpoint);
    try {
      await session.openSocket();
      return await query(session);
    } finally {
      session.close();
    }
  }
}

async function readSlotIdentity(session: Session, slot: number): Promise<DeviceIdentity | undefined> {
  const timeoutMs = Math.min(SLOT_TIMEOUT_MS, session.endpoint.timeoutMs);
  try {
    const reply = await session.sendUnconnected(IDENTITY_REQUEST, encodeBackplaneRoute(slot), timeoutMs);
    return decodeOptional(() => describeDevice(decodeIdentityAttributes(requireReplyData(reply))));
  } catch (error) {
    if (error instanceof EthernetIpError && error.kind === 'timeout') return undefined;
    throw error;
  }
}

import { defer, repeat, type Observable } from 'rxjs';

import type { PingAttempt } from '../domain/diagnostics/ping';
import { toControllerError, type DeviceAddress, type DeviceProbe } from './ControllerClient';
import type { ControllerConnection } from './ControllerConnection';

const ATTEMPT_COUNT = 4;
const ATTEMPT_DELAY_MS = 300;

async function attemptPing(
  connection: ControllerConnection,
  probe: DeviceProbe,
  address: DeviceAddress,
): Promise<PingAttempt> {
  const { client, identity, target } = connection.state.getState();
  try {
    // Some controllers accept only three sockets, so the connected one is pinged on its existing socket.
    if (
      client &&
      identity &&
      !target?.isSimulator &&
      target?.ip === address.ip &&
      target.port === address.port
    )
      return { identity, roundTripMs: await client.ping() };
    return await probe.pingDevice(address);
  } catch (error) {
    const { kind, message } = toControllerError(error);
    return { errorKind: kind, message };
  }
}

/** Emits the results of four consecutive pings. Unsubscribing prevents the remaining ones. */
export function pingAddress(
  connection: ControllerConnection,
  probe: DeviceProbe,
  address: DeviceAddress,
): Observable<PingAttempt> {
  return defer(() => attemptPing(connection, probe, address)).pipe(
    repeat({ count: ATTEMPT_COUNT, delay: ATTEMPT_DELAY_MS }),
  );
}

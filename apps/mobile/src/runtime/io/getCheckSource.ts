import type { ConnectionState } from '../../controller/ControllerConnection';
import type { CheckSource } from '../../domain/io/checkRecord';

/** Returns undefined unless values are being read. */
export function getCheckSource({ client, target, identity }: ConnectionState): CheckSource | undefined {
  if (!client) return undefined;
  return target?.isSimulator
    ? { source: 'simulator' }
    : { source: 'live', controllerSerial: identity?.serial };
}

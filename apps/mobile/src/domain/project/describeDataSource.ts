import { joinDetails } from '../common/format';
import type { Project } from './types';

/** Names the origin of live values in a report. */
export function describeDataSource({ useSimulator, controllerIp, slot, controllerSerial }: Project): string {
  if (useSimulator) return 'Simulator, not a real controller';
  if (!controllerIp) return 'No controller';
  return joinDetails(
    `Controller ${controllerIp}`,
    `slot ${slot}`,
    controllerSerial && `serial ${controllerSerial}`,
  );
}

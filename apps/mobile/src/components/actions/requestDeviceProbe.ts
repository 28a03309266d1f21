import type { DeviceProbe } from '../../controller/ControllerClient';
import { createDeviceProbe } from '../../controller/ethernetIp';
import { simulatedProbe } from '../../controller/simulator/simulatedProbe';
import type { Project } from '../../domain/project/types';
import type { AppRuntime } from '../../runtime/AppRuntime';
import { requestNetworkAccess } from './requestNetworkAccess';

/**
 * Resolves with the probe for the network of `project`, or with undefined if network access is denied.
 * A project that uses the simulator gets a probe that sends nothing; the caller labels its results as simulated.
 */
export async function requestDeviceProbe(
  runtime: AppRuntime,
  { useSimulator }: Pick<Project, 'useSimulator'>,
): Promise<DeviceProbe | undefined> {
  if (useSimulator) return simulatedProbe;
  if (!(await requestNetworkAccess(runtime))) return undefined;
  return createDeviceProbe(runtime.accessPolicy.getSocketFactory());
}

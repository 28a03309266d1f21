import { ControllerError, type DeviceAddress, type DeviceProbe } from './ControllerClient';
import { DEFAULT_PORT, type Project } from '../domain/project/types';
import type { DeviceCheckResult } from '../domain/schema/deviceCheck';

/** The project's controller may be on a forwarded port; every other device uses the standard port. */
export function getDeviceAddress({ controllerIp, port, timeoutMs }: Project, ip: string): DeviceAddress {
  return { ip, port: ip === controllerIp ? port : DEFAULT_PORT, timeoutMs };
}

interface CheckOptions {
  probe: DeviceProbe;
  project: Project;
  ips: readonly string[];
  signal: AbortSignal;
  onResult: (ip: string, result: DeviceCheckResult) => void;
}

/** Pings one address at a time. After `signal` aborts, it sends and reports nothing more. */
export async function checkDevices({ probe, project, ips, signal, onResult }: CheckOptions): Promise<void> {
  for (const ip of ips) {
    if (signal.aborted) return;
    const reply = await probe.pingDevice(getDeviceAddress(project, ip)).catch((error: unknown) => {
      if (error instanceof ControllerError) return undefined;
      throw error;
    });
    if (signal.aborted) return;
    onResult(ip, {
      hasAnswered: reply !== undefined,
      isSimulated: project.useSimulator,
      productName: reply?.identity.productName,
    });
  }
}

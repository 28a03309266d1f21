import type { ControllerError } from '../../controller/ControllerClient';
import {
  isAwaitingControllerAcceptance,
  type ConnectionState,
  type ConnectionTarget,
} from '../../controller/ControllerConnection';
import type { Project } from '../../domain/project/types';
import type { Tone } from '../../theme';

export function describeProjectTarget({ useSimulator, controllerIp, slot }: Project): string {
  if (useSimulator) return 'Simulator';
  return controllerIp ? `${controllerIp} · slot ${slot}` : 'Controller or simulator';
}

export function describeConnectionStatus(state: ConnectionState): { label: string; tone: Tone } {
  if (isAwaitingControllerAcceptance(state)) return { label: 'Different controller', tone: 'warning' };
  switch (state.status) {
    case 'connected':
      return { label: 'Connected', tone: 'success' };
    case 'connecting':
      return { label: 'Connecting…', tone: 'warning' };
    case 'reconnecting':
      return { label: 'Reconnecting…', tone: 'warning' };
    case 'error':
      return { label: `Error: ${state.error?.kind}`, tone: 'error' };
    case 'disconnected':
      return state.error
        ? { label: 'Disconnected', tone: 'error' }
        : { label: 'Not connected', tone: 'neutral' };
  }
}

/** Says what happened and what to check. */
export function describeConnectionError(
  { kind, message, details }: ControllerError,
  { ip, port, slot }: ConnectionTarget,
) {
  const networkAdvice =
    'Check the address, and that this device is on the plant Wi-Fi. On an iPhone or iPad, allow Ferrule under Settings › Privacy › Local Network.';
  if (details.cause === 'route') {
    return {
      title: `Error: ${kind}. No controller in slot ${slot}`,
      message: `${ip} answered, but slot ${slot} holds no controller. Check the slot number.`,
    };
  }
  switch (kind) {
    case 'timeout':
      return { title: `Error: timeout. ${ip} did not answer`, message: networkAdvice };
    case 'refused':
      return {
        title: `Error: refused. No connection to ${ip}:${port}`,
        message: `${networkAdvice}\nDetails: ${message}`,
      };
    case 'protocol':
      return {
        title: `Error: protocol. ${ip} gave an unexpected answer`,
        message: `Check that the address, port and slot belong to an EtherNet/IP controller.\nDetails: ${message}`,
      };
  }
}

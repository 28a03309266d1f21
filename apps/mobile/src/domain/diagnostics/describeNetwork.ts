import { formatInteger } from '../common/format';
import { createItem, type DiagnosticFinding, type DiagnosticSection } from './items';
import { getCounterKey, type CounterHistory } from './snapshot';
import type { ErrorCounterName, EthernetPortStatus, NetworkStatus } from './types';

const ADDRESS_MODE_LABELS = { static: 'Static', bootp: 'BOOTP', dhcp: 'DHCP' };

const COUNTER_LABELS: Record<ErrorCounterName, string> = {
  inErrors: 'Receive errors',
  inDiscards: 'Receive discards',
  outErrors: 'Send errors',
  outDiscards: 'Send discards',
  fcsErrors: 'FCS errors',
  alignmentErrors: 'Alignment errors',
  lateCollisions: 'Late collisions',
  excessiveCollisions: 'Excessive collisions',
  carrierSenseErrors: 'Carrier sense errors',
};

function listCounters({ portNumber, errorCounters }: EthernetPortStatus, history: CounterHistory) {
  return (Object.keys(COUNTER_LABELS) as ErrorCounterName[]).map((name) => ({
    label: COUNTER_LABELS[name],
    value: errorCounters[name],
    increase: history[getCounterKey(portNumber, name)]?.increase ?? 0,
  }));
}

function formatFlag(flag: boolean | undefined, trueText: string, falseText: string): string | undefined {
  if (flag === undefined) return undefined;
  return flag ? trueText : falseText;
}

/** Without a link, the duplex flag is indeterminate. */
function isHalfDuplex({ isFullDuplex, isLinkUp }: EthernetPortStatus): boolean {
  return isFullDuplex === false && isLinkUp !== false;
}

function describePort(port: EthernetPortStatus, history: CounterHistory): DiagnosticSection {
  const { portNumber, mac, speedMbps, isLinkUp, isFullDuplex } = port;
  const noLinkText = isLinkUp === false ? 'no link' : undefined;
  const counters = listCounters(port, history);
  const counterItems = counters.map(({ label, value, increase }) =>
    createItem(
      label,
      value === undefined ? undefined : formatInteger(value),
      increase > 0 ? { detail: `rising: +${formatInteger(increase)}`, tone: 'warning' } : {},
    ),
  );
  return {
    title: `Ethernet port ${portNumber}`,
    items: [
      createItem('MAC', mac),
      createItem('Link', formatFlag(isLinkUp, 'Up', 'Down')),
      createItem('Speed', noLinkText ?? (speedMbps ? `${speedMbps} Mbit/s` : undefined)),
      createItem('Duplex', noLinkText ?? formatFlag(isFullDuplex, 'Full', 'Half'), {
        tone: isHalfDuplex(port) ? 'warning' : undefined,
      }),
      ...(counters.some(({ value }) => value !== undefined)
        ? counterItems
        : [createItem('Error counters', undefined)]),
    ],
  };
}

export function listNetworkSections(network: NetworkStatus, history: CounterHistory): DiagnosticSection[] {
  const { addressMode, ip, subnet, gateway, hostname, ports } = network;
  const settingItems = [
    createItem('IP address', ip),
    createItem('Subnet', subnet),
    createItem('Gateway', gateway === '0.0.0.0' ? 'None' : gateway),
    createItem('Addressing', addressMode && ADDRESS_MODE_LABELS[addressMode]),
    createItem('Hostname', hostname === '' ? 'None' : hostname),
  ];
  const shownPorts = ports.length > 0 ? ports : [{ portNumber: 1, errorCounters: {} }];
  return [
    { title: 'IP settings', items: settingItems },
    ...shownPorts.map((port) => describePort(port, history)),
  ];
}

export function listNetworkFindings({ ports }: NetworkStatus, history: CounterHistory): DiagnosticFinding[] {
  const findings: DiagnosticFinding[] = [];
  for (const port of ports) {
    if (isHalfDuplex(port)) {
      findings.push({
        tone: 'warning',
        title: `Port ${port.portNumber} runs at half duplex`,
        message:
          'This often means a mismatch. Set the controller and the switch port both to auto-negotiate, or both to the same fixed speed and duplex.',
      });
    }
    const increases = listCounters(port, history)
      .filter(({ increase }) => increase > 0)
      .map(({ label, increase }) => `${label} +${formatInteger(increase)}`);
    if (increases.length > 0) {
      findings.push({
        tone: 'warning',
        title: `Errors are rising on port ${port.portNumber}`,
        message: `${increases.join(', ')} since the first reading. Check the cable, its plugs and shield, and the switch port.`,
      });
    }
  }
  return findings;
}

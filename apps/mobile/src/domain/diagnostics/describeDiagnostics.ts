import { formatCount, formatDuration, formatInteger } from '../common/format';
import { convertToNumber } from '../tags/formatTagValue';
import type { TagReading } from '../tags/types';
import { listNetworkFindings, listNetworkSections } from './describeNetwork';
import {
  createFailureItem,
  createItem,
  listIdentityItems,
  type DiagnosticFinding,
  type DiagnosticItem,
  type DiagnosticSection,
} from './items';
import { formatLatency, summarizeLatency } from './latency';
import { MODE_LABELS, MODE_TONES } from './modeLabels';
import type { CounterHistory, DiagnosticsSnapshot } from './snapshot';
import type { ControllerIdentity, FaultBit } from './types';

const DRIFT_WARNING_MS = 60_000;
/** A larger drift no longer fits a tile when it is written in seconds. */
const MAX_DRIFT_IN_SECONDS_MS = 100_000_000;

const KEY_SWITCH_LABELS = { run: 'Run', program: 'Program', remote: 'Remote' };

const FAULT_BIT_LABELS: Record<FaultBit, string> = {
  minorRecoverable: 'Minor recoverable',
  minorUnrecoverable: 'Minor unrecoverable',
  majorRecoverable: 'Major recoverable',
  majorUnrecoverable: 'Major unrecoverable',
};

interface DiagnosticsInput {
  snapshot: DiagnosticsSnapshot;
  counterHistory: CounterHistory;
  /** The seconds counter that the user picked. The controller's own uptime takes precedence. */
  uptimeTag?: { path: string; reading: TagReading };
}

export interface DiagnosticsDescription {
  findings: DiagnosticFinding[];
  latency: DiagnosticItem;
  tiles: DiagnosticItem[];
  controller: DiagnosticSection;
  networkSections: DiagnosticSection[];
}

function describeLatency(samplesMs: readonly number[]): DiagnosticItem {
  const latency = summarizeLatency(samplesMs);
  if (!latency) return createItem('Latency, mean', 'no reads yet', { tone: 'muted' });
  return createItem('Latency, mean', formatLatency(latency.meanMs), {
    detail: `max ${formatLatency(latency.maxMs)} · last ${formatCount(samplesMs.length, 'read')}`,
  });
}

function describeClockDrift({ clock, failures }: DiagnosticsSnapshot): DiagnosticItem {
  const label = 'Clock drift';
  if (failures.clock) return createFailureItem(label, failures.clock);
  if (!clock) return createItem(label, undefined);
  const magnitudeMs = Math.round(Math.abs(clock.driftMs) / 100) * 100;
  if (magnitudeMs === 0) return createItem(label, '0.0 s', { detail: 'same as this device' });
  const [sign, direction] = clock.driftMs > 0 ? ['+', 'ahead'] : ['-', 'behind'];
  if (magnitudeMs < DRIFT_WARNING_MS)
    return createItem(label, `${sign}${(magnitudeMs / 1000).toFixed(1)} s`, {
      detail: `controller ${direction}`,
    });
  const secondsText = `${formatInteger(Math.round(magnitudeMs / 1000))} s`;
  const texts = [secondsText, formatDuration(Math.round(magnitudeMs / 1000) * 1000)];
  const [value, detail] = magnitudeMs < MAX_DRIFT_IN_SECONDS_MS ? texts : texts.reverse();
  return createItem(label, `${sign}${value}`, { detail: `${detail} ${direction}`, tone: 'warning' });
}

function describeUptime({ snapshot, uptimeTag }: DiagnosticsInput): DiagnosticItem {
  const label = 'Uptime';
  if (snapshot.uptimeSeconds !== undefined)
    return createItem(label, formatDuration(snapshot.uptimeSeconds * 1000));
  if (snapshot.failures.uptime) return createFailureItem(label, snapshot.failures.uptime);
  if (!uptimeTag) return createItem(label, undefined);
  const { path, reading } = uptimeTag;
  if (reading.status === 'pending') return createItem(label, 'not read yet', { tone: 'muted' });
  if (reading.status === 'unreadable') return createFailureItem(label, reading.reason);
  const seconds = reading.type.kind === 'boolean' ? undefined : convertToNumber(reading);
  if (seconds === undefined || !Number.isFinite(seconds) || seconds < 0)
    return createFailureItem(label, `${path} is not a count of seconds`);
  return createItem(
    label,
    formatDuration(seconds * 1000),
    reading.status === 'stale'
      ? { detail: `stale, from ${path}`, tone: 'muted' }
      : { detail: `from ${path}` },
  );
}

function formatUtcTime(timeMs: number): string {
  const date = new Date(timeMs);
  return Number.isNaN(date.getTime()) ? 'invalid' : date.toISOString().slice(0, -5).replace('T', ' ');
}

function formatFaultBits({ faultBits }: ControllerIdentity): string {
  return faultBits.map((bit) => FAULT_BIT_LABELS[bit]).join(', ');
}

function findControllerFault(identity: ControllerIdentity): DiagnosticFinding | undefined {
  const isMajor = identity.mode === 'fault' || identity.faultBits.some((bit) => bit.startsWith('major'));
  if (!isMajor && identity.faultBits.length === 0) return undefined;
  return {
    tone: isMajor ? 'error' : 'warning',
    title: `The controller reports a ${isMajor ? 'major' : 'minor'} fault`,
    message: 'Its display or the programming software shows the fault code.',
  };
}

export function describeDiagnostics(input: DiagnosticsInput): DiagnosticsDescription {
  const { snapshot, counterHistory } = input;
  const { identity, clock, network = { ports: [] }, failures } = snapshot;
  const { mode, keySwitch, programName } = identity;
  const fault = findControllerFault(identity);
  return {
    findings: [...(fault ? [fault] : []), ...listNetworkFindings(network, counterHistory)],
    latency: describeLatency(snapshot.latencySamplesMs),
    tiles: [
      createItem('Status', mode && MODE_LABELS[mode], { tone: mode && MODE_TONES[mode] }),
      describeClockDrift(snapshot),
      describeUptime(input),
      createItem('Connected for', formatDuration(Math.max(1000, snapshot.readAtMs - snapshot.connectedAtMs))),
    ],
    controller: {
      title: 'Controller',
      items: [
        ...listIdentityItems(identity),
        createItem('Program', programName),
        createItem('Key switch', keySwitch && KEY_SWITCH_LABELS[keySwitch]),
        createItem('Fault bits', formatFaultBits(identity) || 'None', { tone: fault?.tone }),
        failures.clock
          ? createFailureItem('Clock, UTC', failures.clock)
          : createItem('Clock, UTC', clock && formatUtcTime(clock.controllerTimeMs)),
      ],
    },
    networkSections: failures.network
      ? [{ title: 'Ethernet', items: [createFailureItem('Port status', failures.network)] }]
      : listNetworkSections(network, counterHistory),
  };
}

import type { NetworkStatus } from '../diagnostics/types';
import type { BlockFields } from './edits/updateItems';
import { parseNetworkField } from './networkFields';
import type { Block } from './types';

export interface DeviceCheckResult {
  hasAnswered: boolean;
  isSimulated: boolean;
  productName?: string;
}

/** Results by IP address, so that a block loses its mark when its address changes. */
export type DeviceCheckResults = ReadonlyMap<string, DeviceCheckResult>;

export function describeCheckResult({ hasAnswered, isSimulated }: DeviceCheckResult): string {
  return (hasAnswered ? 'Answered' : 'No EtherNet/IP answer') + (isSimulated ? ' (simulated)' : '');
}

/** Returns the valid fields that a device reports. A field that it does not report keeps the block's value. */
export function extractDeviceFields(block: Block, status: NetworkStatus): BlockFields {
  const macs = status.ports.map(({ mac }) => mac).filter((mac) => mac && mac !== '00:00:00:00:00:00');
  const reportedValues = { ...status, mac: macs.includes(block.mac) ? block.mac : macs[0] };
  const fields: BlockFields = {};
  for (const field of ['hostname', 'subnet', 'gateway', 'mac'] as const) {
    const { value } = parseNetworkField(field, reportedValues[field] ?? '');
    if (value && value !== '0.0.0.0') fields[field] = value;
  }
  return fields;
}

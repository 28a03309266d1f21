import { createItem, listIdentityItems, type DiagnosticItem } from './items';
import { formatLatency, summarizeLatency } from './latency';
import type { DeviceIdentity } from './types';

export const PING_EXPLANATION =
  'This is an EtherNet/IP identity request, not an ICMP ping. A device without EtherNet/IP, such as a PC or an unmanaged switch, does not answer it even when it is on the network.';
export const SIMULATED_PING_EXPLANATION = 'This project uses the simulator, so nothing is sent.';

export type PingAttempt =
  | { identity: DeviceIdentity; roundTripMs: number }
  | { errorKind: 'timeout' | 'refused' | 'protocol'; message: string };

export interface PingResult {
  ip: string;
  isSimulated: boolean;
  startedAtMs: number;
  attempts: readonly PingAttempt[];
}

export function listPingItems({ attempts }: PingResult): DiagnosticItem[] {
  const replies = attempts.filter((attempt) => 'identity' in attempt);
  const losses = attempts.filter((attempt) => 'errorKind' in attempt);
  const timesMs = replies.map(({ roundTripMs }) => roundTripMs);
  const latency = summarizeLatency(timesMs);
  const lastReply = replies.at(-1);
  const lastLoss = losses.at(-1);
  const lossPercent = Math.round((100 * losses.length) / Math.max(1, attempts.length));
  const items = [
    createItem('Replies', `${replies.length} of ${attempts.length}`, {
      tone: lastLoss ? undefined : 'success',
    }),
    createItem(
      'Lost',
      `${losses.length} (${lossPercent} %)`,
      lastLoss && {
        tone: lastReply ? 'warning' : 'error',
        detail: `${lastLoss.errorKind}: ${lastLoss.message}`,
      },
    ),
  ];
  if (!latency || !lastReply) return items;
  const roundTripItem = createItem('Round trip, mean', formatLatency(latency.meanMs), {
    detail: attempts
      .map((attempt) => ('identity' in attempt ? formatLatency(attempt.roundTripMs) : 'lost'))
      .join(', '),
  });
  return [...items, roundTripItem, ...listIdentityItems(lastReply.identity)];
}

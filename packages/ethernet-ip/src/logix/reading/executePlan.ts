import type { CipReply } from '../../cip/message';
import { createStatusError, GeneralStatus, isOverflowStatus, isResourceShortage } from '../../cip/status';
import { toRequestError, type EthernetIpError } from '../../errors';
import type { Packet } from '../../transport/Batcher';
import type { Priority } from '../../transport/RequestQueue';
import type { ProgramMonitor } from '../ProgramMonitor';
import { decodeTagData, type TagData } from '../../cip/tagServices';
import { completeRead } from './completeRead';
import type { ReadOperation, ReadPlan } from './ReadPlan';

export type ReadOutcome = TagData | EthernetIpError;

/**
 * Sends a plan of the current program, and resolves with the outcomes by operation ID. Every value is followed by
 * change detection or by its definition checks, so the outcomes are valid if that program is still current.
 */
export async function executePlan(
  monitor: ProgramMonitor,
  plan: ReadPlan,
  priority: Priority,
): Promise<ReadOutcome[]> {
  const { program } = monitor;
  const { batcher } = program;
  const outcomes = new Array<ReadOutcome>(plan.operations.length);
  let hasUncheckedData = plan.packets.length === 0;

  async function completeOperation(operation: ReadOperation, reply: CipReply): Promise<void> {
    hasUncheckedData = true;
    outcomes[operation.id] = await completeRead(batcher, operation, reply, priority).catch(toRequestError);
  }

  async function executePacket(packet: Packet<ReadOperation>): Promise<void> {
    const replies = await batcher.sendPacket(packet, priority).catch(toRequestError);
    if (!Array.isArray(replies)) {
      for (const { id } of packet.items) outcomes[id] = replies;
      return;
    }
    const trailerReply = replies[packet.items.length];
    if (trailerReply && !isOverflowStatus(trailerReply) && !isResourceShortage(trailerReply))
      monitor.compareFingerprint(program, trailerReply);
    else hasUncheckedData = true;
    const completions: Promise<void>[] = [];
    const { items } = packet;
    for (let index = 0; index < items.length; index += 1) {
      const operation = items[index] as ReadOperation;
      const reply = replies[index] as CipReply;
      try {
        if (reply.status === GeneralStatus.success) outcomes[operation.id] = decodeTagData(reply);
        else if (isOverflowStatus(reply)) completions.push(completeOperation(operation, reply));
        else outcomes[operation.id] = createStatusError(reply);
      } catch (error) {
        outcomes[operation.id] = toRequestError(error);
      }
    }
    await Promise.all(completions);
  }

  await Promise.all(plan.packets.map(executePacket));
  if (hasUncheckedData && program.hasChangeDetection) await monitor.detectChange(priority);
  await Promise.all(
    Array.from(plan.checks, async (check) => {
      let reply = await batcher.sendQuery(check, priority);
      // A failed check reloads every definition, which would add to the load of a busy controller.
      if (isResourceShortage(reply)) reply = await batcher.sendQuery(check, priority);
      if (!check.isSatisfied(reply)) monitor.reportChange(program);
    }),
  );
  return outcomes;
}

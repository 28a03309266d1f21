import { requireReplyData } from '../cip/message';
import type { Driver, DriverContext } from '../drivers/Driver';
import { decodeIdentityAttributes, describeController, IDENTITY_REQUEST } from '../objects/identity';
import type { TagInfo } from '../types';
import { parseAddress } from './address';
import { listDataFiles } from './listDataFiles';
import { PcccChannel } from './PcccChannel';
import { prepareWrite } from './prepareWrite';
import { decodeProcessorStatus, STATUS_WORD_ADDRESS } from './processorStatus';
import { executeReadPlan, INVALID_ADDRESS_ERROR, planReads, type ReadPlan } from './readPlan';

const STATUS_PLAN = planReads([STATUS_WORD_ADDRESS]);

async function listMembers(path: string): Promise<TagInfo[]> {
  const address = parseAddress(path);
  if (!address) throw INVALID_ADDRESS_ERROR;
  return Array.from(address.field.members ?? [], ([name, { type }]) => ({
    path: `${path}${type.kind === 'boolean' ? '/' : '.'}${name}`,
    name,
    type,
    dimensions: [],
    isReadOnly: false,
    notation: 'dataFile',
  }));
}

/** An SLC 5/05 or a MicroLogix. Its commands are unconnected, which leaves its few CIP connections to the HMIs. */
export async function connectPccc({ transport }: DriverContext): Promise<Driver> {
  const channel = new PcccChannel(transport);
  const plansByPaths = new WeakMap<readonly string[], ReadPlan>();
  return {
    async getIdentity() {
      const attributes = decodeIdentityAttributes(
        requireReplyData(await transport.send(IDENTITY_REQUEST, 'query')),
      );
      const [statusWord] = await executeReadPlan(channel, STATUS_PLAN, 'query');
      const status = statusWord && !statusWord.error && decodeProcessorStatus(Number(statusWord.value));
      return { ...describeController(attributes, 'pccc'), ...status };
    },
    listTags: async (onPage) => onPage(await listDataFiles(channel)),
    listMembers,
    readTags(paths, priority) {
      const plan = plansByPaths.get(paths) ?? planReads(paths);
      plansByPaths.set(paths, plan);
      return executeReadPlan(channel, plan, priority);
    },
    async writeTag(path, type, value) {
      await channel.sendCommand(prepareWrite(path, type, value), 'write');
    },
    // The controller's clock has no time zone, so it cannot be compared with UTC.
    readClock: async () => undefined,
  };
}

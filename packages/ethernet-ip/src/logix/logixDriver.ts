import { requireReplyData, type CipReply } from '../cip/message';
import type { Driver, DriverContext } from '../drivers/Driver';
import { decodeIdentityAttributes, describeController, IDENTITY_REQUEST } from '../objects/identity';
import type { Batcher } from '../transport/Batcher';
import type { BatchItem } from '../transport/packRequests';
import { decodeLogixStatus, decodeProgramName, PROGRAM_NAME_QUERY, readWallClock } from './controllerStatus';
import { listMembers, listTags } from './listing';
import type { ControllerProfile } from './ProgramCache';
import { ProgramMonitor } from './ProgramMonitor';
import { TagReader } from './reading/TagReader';
import { writeTag } from './writeTag';

export const IDENTITY_QUERY: BatchItem = { request: IDENTITY_REQUEST, replySize: 64 };

export function createLogixDriver(
  { transport, onProgramChanged, typeLookupTimeoutMs }: DriverContext,
  batcher: Batcher,
  profile: ControllerProfile,
  changeDetectionReply?: CipReply,
): Driver {
  const monitor = new ProgramMonitor(batcher, profile, onProgramChanged, changeDetectionReply);
  const reader = new TagReader(monitor, typeLookupTimeoutMs);
  return {
    /** Also detects a download while nothing is polled. */
    async getIdentity() {
      const [identityReply, , nameReply] = await Promise.all([
        batcher.sendQuery(IDENTITY_QUERY, 'query'),
        monitor.detectChange('query'),
        profile.family === 'logix' && batcher.sendQuery(PROGRAM_NAME_QUERY, 'query'),
      ]);
      const attributes = decodeIdentityAttributes(requireReplyData(identityReply));
      return {
        ...describeController(attributes, profile.family),
        ...(nameReply && {
          ...decodeLogixStatus(attributes.statusWord),
          programName: decodeProgramName(nameReply),
        }),
      };
    },
    listTags: (onPage) => listTags(monitor, onPage),
    listMembers: (path) => listMembers(monitor, path),
    readTags: (paths, priority) => reader.readTags(paths, priority),
    writeTag: (path, type, value) => writeTag(monitor, reader, { path, type, value }),
    readClock: () => readWallClock(transport, profile),
  };
}

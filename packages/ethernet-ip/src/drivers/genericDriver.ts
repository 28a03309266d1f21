import { requireReplyData } from '../cip/message';
import { createMissingError, decodeOptional, markUnsent } from '../errors';
import { decodeIdentityAttributes, describeController, IDENTITY_REQUEST } from '../objects/identity';
import type { Driver, DriverContext } from './Driver';

/** A device without tags, such as a drive or an I/O adapter. It uses none of the device's CIP connections. */
export async function connectGenericDevice({ transport, device }: DriverContext): Promise<Driver> {
  const error = createMissingError('This device has no tags to browse');
  return {
    async getIdentity() {
      const reply = await transport.send(IDENTITY_REQUEST, 'query');
      const attributes = decodeOptional(() => decodeIdentityAttributes(requireReplyData(reply)));
      return describeController(attributes ?? device, 'generic');
    },
    listTags: async () => undefined,
    listMembers: () => Promise.reject(error),
    readTags: async (paths) => paths.map(() => ({ error })),
    writeTag: () => Promise.reject(markUnsent(error)),
    readClock: async () => undefined,
  };
}

import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

import { ByteReader } from '../bytes';
import { encodeRequest, requireReplyData, Service } from '../cip/message';
import { encodeBackplaneRoute, encodeObjectPath } from '../cip/segments';
import type { Driver, DriverContext } from '../drivers/Driver';
import { decodeOptional, toRequestError } from '../errors';
import { decodeIdentityAttributes, describeController, IDENTITY_REQUEST } from '../objects/identity';
import { Batcher } from '../transport/Batcher';
import type { Transport } from '../transport/Transport';
import type { ControllerIdentity } from '../types';
import { DeclarationCache, DOWNLOAD_STATUS_CODE } from './DeclarationCache';
import { listMembers, listVariables } from './listing';
import { VariableReadPlan } from './VariableReadPlan';
import { writeVariable } from './writeVariable';

const CONNECTION_SIZES = [1996, 1900, 504, 500];
/** A longer pause between reads could hide a download, whose status no reply would then have carried. */
const MAX_READ_PAUSE_MS = 1000;
/** Port 2 with an extended link address. */
const ETHERNET_PORT_SEGMENT = 0x12;
const CONTROLLER_CLASS = 0xc4;
const ControllerAttribute = { mode: 0x64, errorStatus: 0x65 } as const;
const MODES_BY_CODE = new Map<number | undefined, ControllerIdentity['mode']>([
  [0, 'program'],
  [4, 'run'],
]);

/** Sources disagree on the route. If the controller refuses all of them, requests are sent unconnected. */
async function openConnection(transport: Transport): Promise<void> {
  const host = utf8fromStringLoose(transport.endpoint.host);
  const ownAddressRoute = [
    ETHERNET_PORT_SEGMENT,
    host.length,
    ...host,
    ...(host.length % 2 === 1 ? [0] : []),
  ];
  for (const route of [[], encodeBackplaneRoute(0), ownAddressRoute]) {
    const error = await transport
      .openConnection(route, CONNECTION_SIZES)
      .then(() => undefined, toRequestError);
    if (!error || error.kind === 'refused') return;
  }
}

async function readIdentity(transport: Transport): Promise<ControllerIdentity> {
  const readAttribute = async (attributeId: number) => {
    const request = encodeRequest(
      Service.getAttributeSingle,
      encodeObjectPath(CONTROLLER_CLASS, 0, attributeId),
    );
    const reply = await transport.send(request, 'query');
    return decodeOptional(() => new ByteReader(requireReplyData(reply)).readUint8());
  };
  const [identityReply, modeCode, errorStatus] = await Promise.all([
    transport.send(IDENTITY_REQUEST, 'query'),
    readAttribute(ControllerAttribute.mode),
    readAttribute(ControllerAttribute.errorStatus),
  ]);
  const identity = describeController(decodeIdentityAttributes(requireReplyData(identityReply)), 'omron');
  const mode = MODES_BY_CODE.get(modeCode);
  if (errorStatus !== 1) return { ...identity, mode };
  if (mode !== 'run') return { ...identity, mode: 'fault' };
  // The error status has no severity. An error that leaves the program running counts as minor.
  return {
    ...identity,
    mode,
    faultBits: identity.faultBits.length > 0 ? identity.faultBits : ['minorRecoverable'],
  };
}

/** An Omron NJ or NX controller. */
export async function connectOmron({
  transport,
  typeLookupTimeoutMs,
  onProgramChanged,
}: DriverContext): Promise<Driver> {
  await openConnection(transport);
  const batcher = new Batcher(transport, true);
  const plansByPaths = new WeakMap<readonly string[], VariableReadPlan>();
  let declarations = createDeclarationCache();
  let wasDownloading = false;
  let lastReadAtMs = Date.now();

  function createDeclarationCache(): DeclarationCache {
    const cache: DeclarationCache = new DeclarationCache(
      batcher,
      () => cache === declarations && handleProgramChange(),
    );
    return cache;
  }

  function handleProgramChange(): void {
    wasDownloading = false;
    declarations = createDeclarationCache();
    onProgramChanged();
  }

  return {
    getIdentity: () => readIdentity(transport),
    listTags(onPage) {
      declarations = createDeclarationCache();
      return listVariables(transport, declarations, onPage);
    },
    listMembers: (path) => listMembers(declarations, path),
    async readTags(paths, priority) {
      if (Math.abs(Date.now() - lastReadAtMs) > MAX_READ_PAUSE_MS) declarations.expireDeclarations();
      let plan = plansByPaths.get(paths);
      if (plan?.declarations !== declarations) plan = new VariableReadPlan(batcher, declarations, paths);
      plansByPaths.set(paths, plan);
      const results = await plan.runCycle(priority, priority === 'poll' ? typeLookupTimeoutMs : Infinity);
      lastReadAtMs = Date.now();
      if (results.some(({ error }) => error?.details.statusCode === DOWNLOAD_STATUS_CODE))
        wasDownloading = true;
      else if (wasDownloading && results.some(({ error }) => !error)) handleProgramChange();
      return results;
    },
    writeTag: (path, type, value) => writeVariable(transport, declarations, { path, type, value }),
    readClock: async () => undefined,
  };
}

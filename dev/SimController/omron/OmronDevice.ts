import type { ValueReference } from '@ferrule/mobile/src/controller/simulator/TagMemory';
import type { DeviceIdentity } from '@ferrule/mobile/src/domain/diagnostics/types';

import { AttributeService, executeAttributeService } from '../server/attributeServices';
import { encodeUint16 } from '../server/bytes';
import { DeviceServer } from '../server/DeviceServer';
import {
  executeMultipleServicePacket,
  isMultipleServicePacket,
  type CipReply,
  type CipRequest,
} from '../server/messages';
import { formatTagPath, type RequestPath } from '../server/requestPath';
import { SingleModuleDevice } from '../server/SingleModuleDevice';
import { GeneralStatus, StatusError } from '../server/status';
import { DEFAULT_SERVER_OPTIONS, type ReceivedWrite, type ServerOptions } from '../server/types';
import { encodeNamePage, VariableCatalog } from './VariableCatalog';
import { createVariableMemory, getStartIndex } from './variables';
import { readVariable, writeVariable } from './variableServices';

export interface OmronOptions extends ServerOptions {
  /** If false, variables can be read and written, but neither listed nor described. */
  supportsListing: boolean;
  mode: 'run' | 'program';
  hasError: boolean;
  isDownloading: boolean;
}

const TAG_NAME_SERVER_CLASS = 0x6a;
const VARIABLE_TYPE_CLASS = 0x6c;
const CONTROLLER_CLASS = 0xc4;
const READ_TAG = 0x4c;
const WRITE_TAG = 0x4d;
const GET_INSTANCE_LIST = 0x5f;
const DOWNLOAD_IN_PROGRESS = 0x8010;

/** An Omron NJ with static variables. */
class OmronDevice extends SingleModuleDevice {
  /** Array indices here start at 0, whatever start index the variable declares. */
  readonly memory = createVariableMemory();
  readonly receivedWrites: ReceivedWrite[] = [];
  private readonly catalog = new VariableCatalog();

  constructor(private readonly options: OmronOptions) {
    super();
  }

  getPortIdentity(): DeviceIdentity {
    return {
      vendorId: 47,
      deviceType: 0x0c,
      productCode: 1640,
      productName: 'NJ501-1300',
      revision: '2.001',
      serial: '000A0501',
    };
  }

  protected executeVendorService(request: CipRequest): CipReply | undefined {
    const { service, path, context } = request;
    const { supportsListing, mode, hasError } = this.options;
    // Items are never truncated, so an oversized reply fails the whole packet.
    if (isMultipleServicePacket(request))
      return executeMultipleServicePacket(
        { ...request, context: { ...context, maxReplyDataLength: Infinity } },
        this.handleRequest,
      );
    if (path.symbols.length > 0) return this.executeVariableService(request);
    if (path.classId === CONTROLLER_CLASS && path.instanceId === 0)
      return executeAttributeService(request, {
        0x64: encodeUint16(mode === 'run' ? 4 : 0),
        0x65: encodeUint16(Number(hasError)),
      });
    if (!supportsListing) return undefined;
    if (path.classId === TAG_NAME_SERVER_CLASS && service === GET_INSTANCE_LIST)
      return { data: encodeNamePage(request, this.memory.listDefinitions()) };
    const data =
      path.classId === VARIABLE_TYPE_CLASS ? this.catalog.findTypeInstance(path.instanceId ?? 0) : undefined;
    return data && { data };
  }

  private executeVariableService(request: CipRequest): CipReply {
    const { service, path, data } = request;
    if (service === WRITE_TAG)
      this.receivedWrites.push({ path: formatTagPath(path), service, data: Buffer.from(data) });
    if (this.options.isDownloading)
      throw new StatusError(GeneralStatus.objectStateConflict, DOWNLOAD_IN_PROGRESS);
    const reference = this.resolveVariable(path);
    if (service === AttributeService.getAll && this.options.supportsListing)
      return { data: this.catalog.encodeVariable(reference.definition) };
    if (service === READ_TAG) return { data: readVariable(request, reference) };
    if (service !== WRITE_TAG) return { status: GeneralStatus.serviceNotSupported };
    writeVariable(request, reference);
    return {};
  }

  private resolveVariable(path: RequestPath): ValueReference {
    const symbols = path.symbols.map(({ name, indices }) => ({
      name,
      indices: indices.map((index, axis) => index - getStartIndex(name, axis)),
    }));
    try {
      return this.memory.resolvePath(formatTagPath({ ...path, symbols }));
    } catch {
      throw new StatusError(GeneralStatus.pathDestinationUnknown);
    }
  }
}

export async function startOmronServer(overrides: Partial<OmronOptions> = {}) {
  const options: OmronOptions = {
    ...DEFAULT_SERVER_OPTIONS,
    maxConnectionSize: 1996,
    supportsListing: true,
    mode: 'run',
    hasError: false,
    isDownloading: false,
    ...overrides,
  };
  const device = new OmronDevice(options);
  return { device, server: await new DeviceServer(device, options).listen(0) };
}

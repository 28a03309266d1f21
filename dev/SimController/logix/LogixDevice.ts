import type { BottlingLine } from '@ferrule/mobile/src/controller/simulator/BottlingLine';
import type { DeviceIdentity } from '@ferrule/mobile/src/domain/diagnostics/types';

import { AttributeService, executeAttributeService, type Attributes } from '../server/attributeServices';
import { encodeString, padToWord } from '../server/bytes';
import { ConnectionStatus } from '../server/ConnectionManager';
import {
  executeMultipleServicePacket,
  isMultipleServicePacket,
  type CipRequest,
  type RequestHandler,
} from '../server/messages';
import { formatTagPath, SYMBOL_CLASS, type RouteHop } from '../server/requestPath';
import { getIdentityAttributes, getStandardAttributes, IDENTITY_CLASS } from '../server/standardObjects';
import { GeneralStatus, StatusError } from '../server/status';
import type { Device, ReceivedWrite } from '../server/types';
import { getIdentity, type LogixOptions } from './options';
import { resolveTarget } from './resolveTarget';
import { encodeStatusWord, getChangeDetectionAttributes, getWallClockAttributes } from './statusObjects';
import { listSymbols } from './symbolObject';
import { SymbolTable } from './SymbolTable';
import { executeTagService, WRITE_SERVICES } from './tagServices';
import { executeTemplateService } from './templateObject';

const PROGRAM_NAME_CLASS = 0x64;
const TEMPLATE_CLASS = 0x6c;
const WALL_CLOCK_CLASS = 0x8b;
const CHANGE_DETECTION_CLASS = 0xac;
const GET_INSTANCE_ATTRIBUTE_LIST = 0x55;
const BACKPLANE_PORT = 1;
const MICRO800_STATUS_WORD = 0x0034;
const ETHERNET_MODULE_IDENTITY: DeviceIdentity = {
  vendorId: 1,
  deviceType: 0x0c,
  productCode: 58,
  productName: '1756-ENBT/A',
  revision: '6.006',
  serial: '00E7B700',
};

/** A Logix chassis, a Micro800 or an adapter, according to `options.profile`. */
export class LogixDevice implements Device {
  readonly receivedWrites: ReceivedWrite[] = [];
  readonly symbolTable: SymbolTable;

  constructor(
    readonly line: BottlingLine,
    private readonly options: LogixOptions,
  ) {
    this.symbolTable = new SymbolTable(line.memory, options.profile === 'micro800');
  }

  getPortIdentity(): DeviceIdentity {
    return this.options.ethernetModuleSlot === undefined
      ? getIdentity(this.options)
      : ETHERNET_MODULE_IDENTITY;
  }

  resolveRoute([hop, ...furtherHops]: readonly RouteHop[]): RequestHandler {
    const { profile, cpuSlot, ethernetModuleSlot } = this.options;
    if (!hop)
      return profile === 'adapter' || ethernetModuleSlot !== undefined
        ? this.handlePortRequest
        : this.handleCpuRequest;
    if (profile !== 'logix' || hop.port !== BACKPLANE_PORT || furtherHops.length > 0)
      throw new StatusError(GeneralStatus.connectionFailure, ConnectionStatus.portNotAvailable);
    if (hop.link === cpuSlot) return this.handleCpuRequest;
    if (hop.link === ethernetModuleSlot) return this.handlePortRequest;
    throw new StatusError(GeneralStatus.connectionFailure, ConnectionStatus.linkAddressNotValid);
  }

  private readonly handlePortRequest: RequestHandler = (request) =>
    executeAttributeService(request, this.getPortAttributes(request));

  /** The program scans once per message, so the items of a Multiple Service Packet see one state. */
  private readonly handleCpuRequest: RequestHandler = (request) => {
    this.line.runScan();
    if (!isMultipleServicePacket(request)) return this.executeService(request);
    if (this.options.profile === 'micro800') return { status: GeneralStatus.serviceNotSupported };
    return executeMultipleServicePacket(request, this.executeService);
  };

  private readonly executeService: RequestHandler = (request) => {
    const { service, path, data } = request;
    const { symbolTable, options } = this;
    if (path.classId === SYMBOL_CLASS && service === GET_INSTANCE_ATTRIBUTE_LIST)
      return listSymbols(request, symbolTable, options);
    if (path.symbols.length > 0) {
      if (WRITE_SERVICES.includes(service))
        this.receivedWrites.push({ path: formatTagPath(path), service, data: Buffer.from(data) });
      return executeTagService(request, resolveTarget(path, symbolTable, options));
    }
    if (path.classId === TEMPLATE_CLASS && options.profile === 'logix')
      return executeTemplateService(request, symbolTable.findTemplate(path.instanceId ?? 0));
    const ownsPort = options.ethernetModuleSlot === undefined;
    return executeAttributeService(
      request,
      this.getCpuAttributes(request) ?? (ownsPort ? this.getPortAttributes(request) : undefined),
    );
  };

  private getPortAttributes({ path }: CipRequest): Attributes | undefined {
    return getStandardAttributes(path, this.getPortIdentity(), this.options.networkStatus);
  }

  private getCpuAttributes({ service, path }: CipRequest): Attributes | undefined {
    const { profile, supportsChangeDetection, isDownloading, utcOffsetMinutes } = this.options;
    const identity = getIdentity(this.options);
    const isLogix = profile === 'logix';
    switch (path.instanceId === 1 && path.classId) {
      case IDENTITY_CLASS:
        return getIdentityAttributes(identity, isLogix ? encodeStatusWord(identity) : MICRO800_STATUS_WORD);
      case PROGRAM_NAME_CLASS:
        return isLogix ? { 1: padToWord(encodeString(identity.programName ?? '')) } : undefined;
      case WALL_CLOCK_CLASS:
        // A Logix clock accepts only Get_Attribute_List, which a Micro800 clock lacks.
        if (isLogix !== (service === AttributeService.getList))
          throw new StatusError(GeneralStatus.serviceNotSupported);
        return getWallClockAttributes(this.line.getClockMs(), utcOffsetMinutes);
      case CHANGE_DETECTION_CLASS:
        if (!isLogix || !supportsChangeDetection || isDownloading) return undefined;
        return getChangeDetectionAttributes(this.symbolTable.getRevision());
      default:
        return undefined;
    }
  }
}

import { BottlingLine } from '@ferrule/mobile/src/controller/simulator/BottlingLine';
import { createTagDefinition, DINT } from '@ferrule/mobile/src/controller/simulator/dataTypes';
import type { TagMemory } from '@ferrule/mobile/src/controller/simulator/TagMemory';

import { LogixDevice } from './logix/LogixDevice';
import { DEFAULT_LOGIX_OPTIONS, type LogixOptions } from './logix/options';
import { DeviceServer } from './server/DeviceServer';
import type { ReceivedWrite } from './server/types';

export interface SimControllerOptions extends Partial<LogixOptions> {
  /** 0 selects a free port. */
  port?: number;
  /** Adds the scalar DINT tags `Tag_0`, `Tag_1` and so on, each holding its own index. */
  tagCount?: number;
  /** The clock of the simulated line and of the controller's wall clock. */
  getTimeMs?: () => number;
}

/** The simulated bottling line, served over EtherNet/IP as a ControlLogix. */
export class SimController extends DeviceServer<LogixOptions> {
  readonly line: BottlingLine;
  /** One entry per write request that arrived, refused ones included. */
  readonly receivedWrites: ReceivedWrite[];

  constructor(
    private readonly logixDevice: LogixDevice,
    options: LogixOptions,
  ) {
    super(logixDevice, options);
    this.line = logixDevice.line;
    this.receivedWrites = logixDevice.receivedWrites;
  }

  /** Gives every instance ID to another tag. Sessions, connections and the values of unchanged tags survive. */
  downloadProgram(redefineTags?: (memory: TagMemory) => void): void {
    redefineTags?.(this.line.memory);
    this.logixDevice.symbolTable.reassignInstanceIds();
  }

  /** Changes the given fields, such as `mode` or `faultBits`, and keeps the others. */
  setIdentity(changes: LogixOptions['identity']): void {
    this.setOptions({ identity: { ...this.options.identity, ...changes } });
  }

  /** `serial` is up to eight hexadecimal digits. */
  setSerial(serial: string): void {
    this.setIdentity({ serial });
  }
}

export function startSimController({
  port = 0,
  tagCount = 0,
  latencyMs = 0,
  getTimeMs = Date.now,
  ...overrides
}: SimControllerOptions = {}): Promise<SimController> {
  const line = new BottlingLine(getTimeMs);
  for (let index = 0; index < tagCount; index += 1) {
    line.memory.defineTag(createTagDefinition(`Tag_${index}`, DINT));
    line.memory.setValue(`Tag_${index}`, index);
  }
  const options = { ...DEFAULT_LOGIX_OPTIONS, latencyMs, ...overrides };
  return new SimController(new LogixDevice(line, options), options).listen(port);
}

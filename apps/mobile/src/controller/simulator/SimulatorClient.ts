import { Subject } from 'rxjs';

import type { ScalarValue, TagInfo, TagType, TypedValue } from '../../domain/tags/types';
import { isScalarValue } from '../../domain/tags/readings';
import {
  ControllerError,
  type ControllerClient,
  type ControllerEvent,
  type TagReadResult,
} from '../ControllerClient';
import { SIMULATOR_IDENTITY, SIMULATOR_NETWORK_STATUS, type BottlingLine } from './BottlingLine';

/** The round-trip times that the simulator reports, in rotation. */
const ROUND_TRIP_TIMES_MS = [6, 7, 5, 9, 6, 14, 7];

/** A ControllerClient over the in-memory bottling line. It opens no socket. */
export class SimulatorClient implements ControllerClient {
  readonly events = new Subject<ControllerEvent>();
  private requestCount = 0;

  constructor(private readonly line: BottlingLine) {}

  async connect() {}

  async disconnect() {}

  async getIdentity() {
    return SIMULATOR_IDENTITY;
  }

  async ping() {
    this.requestCount += 1;
    return ROUND_TRIP_TIMES_MS[this.requestCount % ROUND_TRIP_TIMES_MS.length] ?? 0;
  }

  async listTags(onPage?: (tags: readonly TagInfo[]) => void) {
    const tags = this.line.memory.listTags();
    onPage?.(tags);
    return tags;
  }

  async listMembers(path: string) {
    return this.line.memory.listMembers(path);
  }

  async readTag(path: string) {
    await this.beginRead();
    return this.copyValue(path);
  }

  async readTags(paths: readonly string[]) {
    await this.beginRead();
    return paths.map((path): TagReadResult => {
      try {
        return this.copyValue(path);
      } catch (error) {
        if (error instanceof ControllerError) return { error };
        throw error;
      }
    });
  }

  async writeTag(path: string, type: TagType, value: ScalarValue) {
    this.line.runScan();
    this.line.memory.writeValue(path, type, value);
  }

  async readClock() {
    return this.line.getClockMs();
  }

  async readUptimeSeconds() {
    return this.line.getUptimeSeconds();
  }

  async readNetworkStatus() {
    return SIMULATOR_NETWORK_STATUS;
  }

  private async beginRead(): Promise<void> {
    this.events.next({ type: 'readCompleted', roundTripMs: await this.ping() });
    this.line.runScan();
  }

  private copyValue(path: string): TypedValue {
    const { value, type } = this.line.memory.readValue(path);
    return { value: isScalarValue(value) ? value : structuredClone(value), type };
  }
}

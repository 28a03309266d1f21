import type { Driver, ReadResult } from './drivers/Driver';
import { selectDriver } from './drivers/selectDriver';
import { EthernetIpError, markUnsent, toRequestError } from './errors';
import { IDENTITY_REQUEST } from './objects/identity';
import { readNetworkObjects, type NetworkStatus } from './objects/network';
import type { SocketFactory } from './socket';
import { createClosedError } from './transport/Session';
import { Transport, type TransportListener } from './transport/Transport';
import type { ControllerIdentity, Endpoint, ScalarValue, TagInfo, TagType, TypedValue } from './types';

/** The Ethernet module got no reply from the CPU, which may still have executed the request. */
const ROUTER_TIMEOUT_STATUS_CODES: readonly (string | undefined)[] = ['0x01/0x0203', '0x01/0x0204'];

interface ClientOptions extends TransportListener {
  /** A download changed the tags; earlier listings are invalid. */
  onProgramChanged(): void;
  /** How long `readTags` may wait for data type definitions before it reports their paths as errors. */
  typeLookupTimeoutMs: number;
}

/** A client for one device of any supported family. Nothing that it caches outlives a connection. */
export class EthernetIpClient {
  private transport?: Transport;
  private driver?: Driver;
  private closeCompletion: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly sockets: SocketFactory,
    private readonly options: ClientOptions,
  ) {}

  /** Resolves once the device has answered a request. Ends any earlier connection first. */
  async connect(endpoint: Endpoint, slot: number): Promise<void> {
    const { onConnectionLost, onReadCompleted, onProgramChanged, typeLookupTimeoutMs } = this.options;
    const disconnection = this.disconnect();
    const transport = (this.transport = new Transport(this.sockets, endpoint, {
      onReadCompleted,
      onConnectionLost: (error) => {
        if (this.driver) onConnectionLost(error);
      },
    }));
    try {
      await disconnection;
      const device = await transport.openSession();
      const driver = await selectDriver(device)({
        transport,
        device,
        slot,
        typeLookupTimeoutMs,
        onProgramChanged,
      });
      transport.startKeepAlive();
      this.driver = driver;
    } catch (error) {
      void transport.close();
      throw error;
    }
  }

  /** Also aborts a pending `connect`. Never rejects. */
  async disconnect(): Promise<void> {
    this.closeCompletion = Promise.all([this.closeCompletion, this.transport?.close()]).then(() => undefined);
    this.transport = undefined;
    this.driver = undefined;
    await this.closeCompletion;
  }

  async getIdentity(): Promise<ControllerIdentity> {
    return this.requireConnection().driver.getIdentity();
  }

  /** Resolves with the round-trip time of one request in milliseconds. */
  async ping(): Promise<number> {
    return (await this.requireConnection().transport.sendTimed(IDENTITY_REQUEST, 'query')).roundTripMs;
  }

  /** `onPage` receives every tag exactly once, in batches as they arrive. */
  async listTags(onPage?: (tags: readonly TagInfo[]) => void): Promise<TagInfo[]> {
    const pages: (readonly TagInfo[])[] = [];
    await this.requireConnection().driver.listTags((page) => {
      pages.push(page);
      if (page.length > 0) onPage?.(page);
    });
    return pages.flat();
  }

  async listMembers(path: string): Promise<TagInfo[]> {
    return this.requireConnection().driver.listMembers(path);
  }

  /** Takes precedence over poll cycles and listings. */
  async readTag(path: string): Promise<TypedValue> {
    const [result] = (await this.requireConnection().driver.readTags([path], 'read')) as [ReadResult];
    if (result.error) throw result.error;
    return result;
  }

  /** The read plan is cached by the identity of `paths`, so the array must not be modified. */
  async readTags(paths: readonly string[]): Promise<ReadResult[]> {
    return this.requireConnection().driver.readTags(paths, 'poll');
  }

  async writeTag(path: string, type: TagType, value: ScalarValue): Promise<void> {
    if (!this.driver) throw markUnsent(createClosedError());
    try {
      await this.driver.writeTag(path, type, value);
    } catch (error) {
      const { message, details } = toRequestError(error);
      if (details.isUnsent || !ROUTER_TIMEOUT_STATUS_CODES.includes(details.statusCode)) throw error;
      throw new EthernetIpError('timeout', message);
    }
  }

  async readClock(): Promise<number | undefined> {
    return this.requireConnection().driver.readClock();
  }

  async readNetworkStatus(): Promise<NetworkStatus> {
    const { transport } = this.requireConnection();
    return readNetworkObjects((request) => transport.sendUnconnected(request, 'query'));
  }

  private requireConnection(): { transport: Transport; driver: Driver } {
    const { transport, driver } = this;
    if (!transport || !driver) throw createClosedError();
    return { transport, driver };
  }
}

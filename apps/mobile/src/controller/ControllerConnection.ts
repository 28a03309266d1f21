import { Subject, type Subscription } from 'rxjs';
import { createStore } from 'zustand/vanilla';

import type { ControllerIdentity } from '../domain/diagnostics/types';
import {
  ControllerError,
  toControllerError,
  type ControllerClient,
  type ControllerEvent,
} from './ControllerClient';

const RETRY_DELAYS_MS = [1000, 2000, 5000];
const PERSISTENT_RETRY_DELAY_MS = 10_000;
const STATUS_INTERVAL_MS = 2000;
const LATENCY_SAMPLE_COUNT = 20;

export interface ConnectionTarget {
  isSimulator: boolean;
  ip: string;
  port: number;
  slot: number;
  timeoutMs: number;
}

export interface ConnectionState {
  /** `error` follows a failed first attempt. `disconnected` with `error` set follows exhausted retries. */
  status: 'disconnected' | 'connecting' | 'connected' | 'reconnecting' | 'error';
  target?: ConnectionTarget;
  error?: ControllerError;
  /** Defined while connected, and refreshed periodically. */
  identity?: ControllerIdentity;
  connectedAtMs?: number;
  /**
   * Defined while connected to the simulator or to the controller that the project expects. Each connection
   * has a new instance, so comparing it detects a reconnect.
   */
  client?: ControllerClient;
}

export interface ConnectionDependencies {
  createClient(target: ConnectionTarget): ControllerClient;
  getExpectedSerial(): string | undefined;
  setExpectedSerial(serial: string): void;
}

export function isConnectionIdle({ status }: ConnectionState): boolean {
  return status === 'disconnected' || status === 'error';
}

export function isAwaitingControllerAcceptance({ status, client }: ConnectionState): boolean {
  return status === 'connected' && !client;
}

/** The connection state machine: connect, verify the serial number, watch the status, retry with backoff. */
export class ControllerConnection {
  readonly state = createStore<ConnectionState>(() => ({ status: 'disconnected' }));
  readonly programChanges = new Subject<void>();
  private client?: ControllerClient;
  private eventSubscription?: Subscription;
  private timer?: ReturnType<typeof setTimeout>;
  private latencySamplesMs: number[] = [];
  private persistentRetryCount = 0;

  constructor(private readonly dependencies: ConnectionDependencies) {}

  /** Resolves when the first attempt has ended; `state` holds its result. */
  connect(target: ConnectionTarget): Promise<void> {
    this.replaceState({ status: 'connecting', target });
    return this.attemptConnection(target, (error) => this.replaceState({ status: 'error', target, error }));
  }

  disconnect(): void {
    this.releaseClient();
    this.replaceState({ status: 'disconnected' });
  }

  /** Makes the controller that answered the project's own, and releases reads and writes. */
  acceptController(): void {
    const { identity } = this.state.getState();
    if (!identity || !isAwaitingControllerAcceptance(this.state.getState())) return;
    this.dependencies.setExpectedSerial(identity.serial);
    this.state.setState({ client: this.client });
  }

  /** The round-trip times of the last 20 read requests, oldest first. */
  getLatencySamples(): readonly number[] {
    return [...this.latencySamplesMs];
  }

  /** Starts the retry sequence, unless `client` has already been replaced. */
  reportTransportFailure(client: ControllerClient, error: unknown): void {
    const { target, status } = this.state.getState();
    if (client !== this.client || status !== 'connected' || !target) return;
    this.releaseClient();
    this.scheduleRetry(target, 0, toControllerError(error));
  }

  /** Keeps retrying every 10 s after the backoff is exhausted, until the returned function is called. */
  enablePersistentRetry(): () => void {
    this.persistentRetryCount += 1;
    return () => {
      this.persistentRetryCount -= 1;
    };
  }

  /** Retries a connection that was lost, as the OS may have caused that by suspending the app. */
  resumeLostConnection(): void {
    const { status, target, error } = this.state.getState();
    if (status !== 'disconnected' || !target || !error) return;
    this.releaseClient();
    this.scheduleRetry(target, 0, error);
  }

  private replaceState(state: ConnectionState): void {
    this.state.setState(state, true);
  }

  private releaseClient(): void {
    clearTimeout(this.timer);
    this.eventSubscription?.unsubscribe();
    void this.client?.disconnect();
    this.client = undefined;
    this.latencySamplesMs = [];
  }

  private async attemptConnection(
    target: ConnectionTarget,
    onFailure: (error: ControllerError) => void,
  ): Promise<void> {
    this.releaseClient();
    let client: ControllerClient | undefined;
    let identity: ControllerIdentity;
    try {
      client = this.client = this.dependencies.createClient(target);
      await client.connect(target.ip, target.port, target.slot, target.timeoutMs);
      identity = await client.getIdentity();
    } catch (error) {
      if (client !== this.client) return;
      this.releaseClient();
      return onFailure(toControllerError(error));
    }
    if (client === this.client) this.enterConnectedState(client, target, identity);
  }

  private enterConnectedState(
    client: ControllerClient,
    target: ConnectionTarget,
    identity: ControllerIdentity,
  ): void {
    const { getExpectedSerial, setExpectedSerial } = this.dependencies;
    if (!target.isSimulator && getExpectedSerial() === undefined) setExpectedSerial(identity.serial);
    const isExpected = target.isSimulator || getExpectedSerial() === identity.serial;
    this.eventSubscription = client.events.subscribe((event) => this.handleEvent(client, event));
    this.scheduleStatusRead(client);
    this.replaceState({
      status: 'connected',
      target,
      identity,
      connectedAtMs: Date.now(),
      client: isExpected ? client : undefined,
    });
  }

  private handleEvent(client: ControllerClient, event: ControllerEvent): void {
    if (event.type === 'connectionLost') this.reportTransportFailure(client, event.error);
    else if (event.type === 'programChanged') this.programChanges.next();
    else if (this.latencySamplesMs.push(event.roundTripMs) > LATENCY_SAMPLE_COUNT)
      this.latencySamplesMs.shift();
  }

  private scheduleStatusRead(client: ControllerClient): void {
    this.timer = setTimeout(() => {
      client.getIdentity().then(
        (identity) => {
          if (client !== this.client) return;
          const previousIdentity = this.state.getState().identity;
          // The socket ends at the Ethernet module, so it can outlast the exchange of the CPU behind it.
          if (identity.serial !== previousIdentity?.serial)
            return this.reportTransportFailure(
              client,
              new ControllerError('protocol', 'Another controller answered'),
            );
          this.scheduleStatusRead(client);
          if (JSON.stringify(identity) !== JSON.stringify(previousIdentity))
            this.state.setState({ identity });
        },
        (error: unknown) => this.reportTransportFailure(client, error),
      );
    }, STATUS_INTERVAL_MS);
  }

  private scheduleRetry(target: ConnectionTarget, attemptIndex: number, error: ControllerError): void {
    const backoffDelayMs = RETRY_DELAYS_MS[attemptIndex];
    const scheduleNextRetry = (nextError: ControllerError) =>
      this.scheduleRetry(target, attemptIndex + 1, nextError);
    const shouldRetry = () => backoffDelayMs !== undefined || this.persistentRetryCount > 0;
    if (shouldRetry()) {
      this.timer = setTimeout(() => {
        if (shouldRetry()) void this.attemptConnection(target, scheduleNextRetry);
      }, backoffDelayMs ?? PERSISTENT_RETRY_DELAY_MS);
    }
    this.replaceState({
      status: backoffDelayMs === undefined ? 'disconnected' : 'reconnecting',
      target,
      error,
    });
  }
}

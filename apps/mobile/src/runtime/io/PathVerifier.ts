import { createStore } from 'zustand/vanilla';

import type { ControllerConnection } from '../../controller/ControllerConnection';
import { listLivePaths } from '../../domain/io/livePath';
import type { ProjectStore } from '../../storage/ProjectStore';

const BATCH_SIZE = 100;
/** Leaves the connection and the event loop to live values between batches. */
const BATCH_DELAY_MS = 20;

/** Finds the I/O paths that the controller lacks, by reading each once per connection and program. */
export class PathVerifier {
  readonly state = createStore<{ missingPaths: ReadonlySet<string> }>(() => ({ missingPaths: new Set() }));
  private isMissingByPath = new Map<string, boolean>();
  private observerCount = 0;
  private timer?: ReturnType<typeof setTimeout>;
  /** Incremented to end the pass that is in progress. */
  private generation = 0;

  constructor(
    private readonly store: ProjectStore,
    private readonly connection: ControllerConnection,
  ) {
    connection.programChanges.subscribe(() => this.discardResults());
    connection.state.subscribe(({ client }, previousState) => {
      if (client !== previousState.client) this.discardResults();
    });
    store.state.subscribe(({ ioPoints }, previousState) => {
      if (ioPoints !== previousState.ioPoints) this.restartPass();
    });
  }

  /** Keeps `missingPaths` current until the returned function is called. */
  observePaths(): () => void {
    this.observerCount += 1;
    this.restartPass();
    return () => {
      this.observerCount -= 1;
      this.restartPass();
    };
  }

  private discardResults(): void {
    this.isMissingByPath = new Map();
    this.publishResults();
    this.restartPass();
  }

  private publishResults(): void {
    const missingPaths = new Set<string>();
    this.isMissingByPath.forEach((isMissing, path) => isMissing && missingPaths.add(path));
    // The set only grows or becomes empty, so an equal size means equal contents.
    if (missingPaths.size !== this.state.getState().missingPaths.size) this.state.setState({ missingPaths });
  }

  private restartPass(): void {
    this.generation += 1;
    clearTimeout(this.timer);
    if (this.observerCount === 0 || !this.connection.state.getState().client) return;
    this.timer = setTimeout(() => {
      const paths = listLivePaths(this.store.getState().ioPoints);
      void this.verifyPaths(paths.filter((path) => !this.isMissingByPath.has(path)));
    }, BATCH_DELAY_MS);
  }

  private async verifyPaths(paths: readonly string[]): Promise<void> {
    const { client } = this.connection.state.getState();
    if (!client || paths.length === 0) return this.publishResults();
    const { generation, isMissingByPath } = this;
    const results = await client
      .readTags(paths.slice(0, BATCH_SIZE))
      .catch((error: unknown) => this.connection.reportTransportFailure(client, error));
    results?.forEach(({ error }, index) =>
      isMissingByPath.set(paths[index] as string, error?.details.cause === 'missing'),
    );
    if (generation === this.generation)
      this.timer = setTimeout(() => void this.verifyPaths(paths.slice(BATCH_SIZE)), BATCH_DELAY_MS);
  }
}

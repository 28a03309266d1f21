import { createStore } from 'zustand/vanilla';

import { getErrorMessage } from '../domain/common/format';
import { createSortedEntries, mergeSortedEntries, type SortEntry } from '../domain/common/naturalSort';
import { findTypeInstances } from '../domain/tags/structureTypes';
import type { TagInfo } from '../domain/tags/types';
import type { ControllerConnection } from './ControllerConnection';

/** Some devices close the connection on a listing request, so retrying on every reconnect would never end. */
const MAX_AUTOMATIC_ATTEMPT_COUNT = 2;

/** Publishing a partial listing costs time for each of its tags, so it must first have grown by this factor. */
const PARTIAL_LISTING_GROWTH_FACTOR = 1.25;

/** Member requests precede polling in the client's queue, so only this many are pending at a time. */
const TYPE_BATCH_SIZE = 16;

export interface TagListing {
  /** In natural order of their paths. */
  tags: readonly TagInfo[];
  /** The members of each structure path that has been expanded, or that stands for its type in a search. */
  membersByPath: ReadonlyMap<string, readonly TagInfo[]>;
}

export interface TagCatalogState extends TagListing {
  /** `cached`: not listed on this connection; `tags` are those of an earlier one, if any. */
  status: 'cached' | 'loading' | 'ready' | 'error';
  error?: string;
}

/** The controller's tag listing. It loads only while something observes it, and again after a download. */
export class TagCatalog {
  readonly state = createStore<TagCatalogState>(() => ({
    status: 'cached',
    tags: [],
    membersByPath: new Map(),
  }));
  private observerCount = 0;
  private attemptCount = 0;
  /** Incremented to discard the results of requests that are still pending. */
  private generation = 0;
  private readonly memberRequests = new Map<string, Promise<void>>();
  private readonly unpublishedMembers = new Map<string, readonly TagInfo[]>();

  constructor(private readonly connection: ControllerConnection) {
    connection.programChanges.subscribe(() => this.reloadTags());
    connection.state.subscribe(({ client, status }, previousState) => {
      if (status === 'connecting') this.attemptCount = 0;
      if (client === previousState.client) return;
      if (this.attemptCount < MAX_AUTOMATIC_ATTEMPT_COUNT) this.invalidateListing();
    });
  }

  /** Keeps the listing current until the returned function is called. */
  observeTags(): () => void {
    this.observerCount += 1;
    void this.loadTags();
    return () => {
      this.observerCount -= 1;
    };
  }

  reloadTags(): void {
    this.attemptCount = 0;
    this.invalidateListing();
  }

  replaceListing(listing: TagListing): void {
    this.state.setState(listing);
    this.reloadTags();
  }

  /** Loads the members of `path` into `membersByPath`, once per listing. Does nothing while offline. */
  async loadMembers(path: string): Promise<void> {
    await this.requestMembers(path);
    this.publishMembers();
  }

  /** Loads the members of one instance of every structure type, nested types included. */
  async loadStructureTypes(): Promise<void> {
    const { generation } = this;
    const requestedPaths = new Set<string>();
    while (generation === this.generation) {
      const { tags, membersByPath } = this.state.getState();
      const paths = [...findTypeInstances(tags, membersByPath).values()].filter(
        (path) => !requestedPaths.has(path),
      );
      if (paths.length === 0) return;
      paths.forEach((path) => requestedPaths.add(path));
      while (paths.length > 0 && generation === this.generation) {
        // A type that the controller does not describe reports its error when a tag of that type is expanded.
        await Promise.allSettled(paths.splice(0, TYPE_BATCH_SIZE).map((path) => this.requestMembers(path)));
      }
      // Once per nesting level, because each state change runs the search again.
      this.publishMembers();
    }
  }

  private requestMembers(path: string): Promise<void> {
    const { client } = this.connection.state.getState();
    if (!client) return Promise.resolve();
    const { generation } = this;
    const request =
      this.memberRequests.get(path) ??
      client.listMembers(path).then(
        (members) => {
          if (generation === this.generation) this.unpublishedMembers.set(path, members);
        },
        (error: unknown) => {
          if (generation !== this.generation) return;
          this.memberRequests.delete(path);
          throw error;
        },
      );
    this.memberRequests.set(path, request);
    return request;
  }

  private publishMembers(): void {
    if (this.unpublishedMembers.size === 0) return;
    const membersByPath = new Map([...this.state.getState().membersByPath, ...this.unpublishedMembers]);
    this.unpublishedMembers.clear();
    this.state.setState({ membersByPath });
  }

  private invalidateListing(): void {
    this.generation += 1;
    this.memberRequests.clear();
    this.unpublishedMembers.clear();
    this.state.setState({ status: 'cached', error: undefined });
    void this.loadTags();
  }

  private async loadTags(): Promise<void> {
    const { client } = this.connection.state.getState();
    if (!client || this.observerCount === 0 || this.state.getState().status !== 'cached') return;
    const { generation } = this;
    // An earlier listing stays on screen until the new one is complete; without one, pages appear as they arrive.
    const showsPages = this.state.getState().tags.length === 0;
    this.attemptCount += 1;
    this.state.setState({ status: 'loading' });
    try {
      // Merging each page as it arrives spreads the cost of sorting over the listing.
      let entries: SortEntry<TagInfo>[] = [];
      const getSortedTags = () => entries.map(({ item }) => item);
      await client.listTags((page) => {
        entries = mergeSortedEntries(
          entries,
          createSortedEntries(page, (tag) => tag.path),
        );
        const hasGrown = entries.length >= this.state.getState().tags.length * PARTIAL_LISTING_GROWTH_FACTOR;
        if (showsPages && hasGrown && generation === this.generation)
          this.state.setState({ tags: getSortedTags() });
      });
      if (generation !== this.generation) return;
      this.attemptCount = 0;
      this.state.setState({ status: 'ready', tags: getSortedTags() });
    } catch (error) {
      if (generation === this.generation)
        this.state.setState({ status: 'error', error: getErrorMessage(error) });
    }
  }
}

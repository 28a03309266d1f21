import { createStore, entries, promisifyRequest } from 'idb-keyval';

import { MemoryFileStore } from './MemoryFileStore';

const runTransaction = createStore('ferrule', 'files');

/** The synchronous in-memory store, persisted to IndexedDB in one transaction per event loop task. */
export class BrowserFileStore extends MemoryFileStore {
  private readonly dirtyPaths = new Set<string>();
  private readonly objectUrls = new Map<string, string>();

  static async loadFiles(): Promise<BrowserFileStore> {
    const store = new BrowserFileStore();
    for (const [path, chunks] of await entries<string, Uint8Array<ArrayBuffer>[]>(runTransaction))
      store.chunksByPath.set(path, chunks);
    return store;
  }

  readBlob(path: string, type?: string): Blob {
    return new Blob(this.getChunks(path), { type });
  }

  /** Stores a blob in the temporary directory and returns its path. */
  async writeTemporaryBlob(blob: Blob): Promise<string> {
    const path = `tmp/${crypto.randomUUID()}`;
    this.writeFile(path, new Uint8Array(await blob.arrayBuffer()));
    return path;
  }

  override getUri(path: string): string {
    const url = this.objectUrls.get(path) ?? URL.createObjectURL(this.readBlob(path));
    this.objectUrls.set(path, url);
    return url;
  }

  protected override setChunks(path: string, chunks: Uint8Array<ArrayBuffer>[] | undefined): void {
    super.setChunks(path, chunks);
    this.objectUrls.delete(path);
    if (this.dirtyPaths.size === 0)
      void runTransaction('readwrite', (store) => this.persistDirtyPaths(store));
    this.dirtyPaths.add(path);
  }

  private persistDirtyPaths(store: IDBObjectStore): Promise<void> {
    for (const path of this.dirtyPaths) {
      const chunks = this.chunksByPath.get(path);
      if (chunks) store.put(chunks, path);
      else store.delete(path);
    }
    this.dirtyPaths.clear();
    store.transaction.commit();
    return promisifyRequest(store.transaction);
  }
}

import type { ControllerConnection } from '../controller/ControllerConnection';
import type { TagCatalog } from '../controller/TagCatalog';
import type { TagPoller } from '../controller/TagPoller';
import type { Project } from '../domain/project/types';
import type { FileStore } from '../storage/FileStore';
import type { ProjectStore } from '../storage/ProjectStore';
import { readTagCache, writeTagCache } from '../storage/tagCache';

interface LiveData {
  store: ProjectStore;
  connection: ControllerConnection;
  poller: TagPoller;
  catalog: TagCatalog;
}

function getSourceKey({ useSimulator, controllerIp, port, slot, controllerSerial }: Project): string {
  return useSimulator ? 'simulator' : [controllerIp, port, slot, controllerSerial].join('-');
}

/** Keeps the last tags and values per source, so that one source's values never appear as another's. */
export class TagCacheSynchronizer {
  private sourceKey: string;
  private isDirty = false;

  constructor(
    private readonly files: FileStore,
    private readonly liveData: LiveData,
  ) {
    const { store, connection } = liveData;
    this.sourceKey = getSourceKey(store.getState().project);
    this.loadCache();
    connection.state.subscribe(({ client, status }) => {
      if (client) this.isDirty = true;
      else if (status === 'disconnected') this.saveCache();
    });
    store.state.subscribe(({ project }) => {
      if (getSourceKey(project) === this.sourceKey) return;
      this.saveCache();
      this.sourceKey = getSourceKey(project);
      this.loadCache();
    });
  }

  saveCache(): void {
    if (!this.isDirty) return;
    const { store, connection, poller, catalog } = this.liveData;
    this.isDirty = connection.state.getState().client !== undefined;
    try {
      writeTagCache(this.files, store.directory, this.sourceKey, {
        ...catalog.state.getState(),
        readings: poller.getAllReadings(),
      });
    } catch {
      // The previous cache file remains, and its values are shown with their own age.
    }
  }

  private loadCache(): void {
    const { store, poller, catalog } = this.liveData;
    const { readings, ...listing } = readTagCache(this.files, store.directory, this.sourceKey);
    poller.replaceReadings(readings);
    catalog.replaceListing(listing);
  }
}

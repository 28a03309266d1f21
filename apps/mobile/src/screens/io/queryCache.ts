import { DEFAULT_IO_QUERY, type IoQuery } from '../../domain/io/pointQuery';
import type { ProjectStore } from '../../storage/ProjectStore';

const queriesByStore = new WeakMap<ProjectStore, IoQuery>();

/** The list's last search, filters and order. They are kept while the project is open. */
export function getLastQuery(store: ProjectStore): IoQuery {
  return queriesByStore.get(store) ?? DEFAULT_IO_QUERY;
}

export function setLastQuery(store: ProjectStore, query: IoQuery): void {
  queriesByStore.set(store, query);
}

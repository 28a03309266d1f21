export interface DirectoryEntry {
  name: string;
  isDirectory: boolean;
}

/**
 * The app's private files. Paths are relative and separated by `/`, because the absolute location changes
 * when iOS updates the app. Every method is synchronous and throws on failure. No method is atomic.
 */
export interface FileStore {
  exists(path: string): boolean;
  getByteSize(path: string): number;
  /** Decodes the file as UTF-8. */
  readText(path: string): string;
  /** Reads the whole file, or up to `length` bytes from `offset`. */
  readBytes(path: string, range?: { offset: number; length: number }): Uint8Array;
  /** Creates missing parent directories. Text is encoded as UTF-8. */
  writeFile(path: string, content: string | Uint8Array): void;
  /** Creates the file and its parent directories if they are missing. */
  appendFile(path: string, content: string | Uint8Array): void;
  /** Renames a file or directory. `destination` must not exist; its parents are created. */
  movePath(source: string, destination: string): void;
  /** `destination` must not exist; its parents are created. */
  copyFile(source: string, destination: string): void;
  /** Deletes a file, or a directory recursively. Does nothing if `path` is missing. */
  deletePath(path: string): void;
  /** Returns an empty array if the directory is missing. */
  listDirectory(path: string): DirectoryEntry[];
  /** A URI for an image component. It is valid for this run only and must not be stored. */
  getUri(path: string): string;
}

import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths, type FileHandle } from 'expo-file-system';

import type { FileStore } from '../storage/FileStore';
import { sanitizeFileName, TEMPORARY_DIRECTORY } from '../storage/paths';

function resolveFile(path: string): File {
  return new File(Paths.document, path);
}

function resolveDirectory(path: string): Directory {
  return new Directory(Paths.document, path);
}

function prepareDestination(path: string): File {
  const file = resolveFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function prepareWritableFile(path: string): File {
  const file = resolveFile(path);
  if (!file.exists) file.create({ intermediates: true });
  return file;
}

function accessFile<Result>(file: File, mode: FileMode, operation: (handle: FileHandle) => Result): Result {
  const handle = file.open(mode);
  try {
    return operation(handle);
  } finally {
    handle.close();
  }
}

export const fileStore: FileStore = {
  exists: (path) => resolveFile(path).exists || resolveDirectory(path).exists,
  getByteSize(path) {
    // Both platforms return null for a missing file, although the library's type is number.
    const byteSize = resolveFile(path).size as number | null;
    if (byteSize === null) throw new Error(`The file ${path} does not exist`);
    return byteSize;
  },
  readText(path) {
    const file = resolveFile(path);
    try {
      return file.textSync();
    } catch {
      // iOS rejects invalid UTF-8, which the caller must see as damaged content. An I/O error throws again.
      return new TextDecoder().decode(file.bytesSync());
    }
  },
  readBytes(path, range) {
    if (!range) return resolveFile(path).bytesSync();
    return accessFile(resolveFile(path), FileMode.ReadOnly, (handle) => {
      handle.offset = range.offset;
      return handle.readBytes(range.length);
    });
  },
  writeFile: (path, content) => prepareWritableFile(path).write(content),
  // On a full iOS disk, `write` with `append` raises an Objective-C exception. A handle throws a JavaScript error.
  appendFile: (path, content) =>
    accessFile(prepareWritableFile(path), FileMode.Append, (handle) =>
      handle.writeBytes(typeof content === 'string' ? new TextEncoder().encode(content) : content),
    ),
  movePath(source, destination) {
    const destinationFile = prepareDestination(destination);
    const sourceFile = resolveFile(source);
    if (sourceFile.exists) return sourceFile.moveSync(destinationFile);
    const destinationDirectory = resolveDirectory(destination);
    // The library would move the source into an existing directory.
    if (destinationDirectory.exists) throw new Error(`The destination ${destination} already exists`);
    resolveDirectory(source).moveSync(destinationDirectory);
  },
  copyFile: (source, destination) => resolveFile(source).copySync(prepareDestination(destination)),
  deletePath: (path) => [resolveFile(path), resolveDirectory(path)].find((entry) => entry.exists)?.delete(),
  listDirectory(path) {
    const directory = resolveDirectory(path);
    if (!directory.exists) return [];
    return directory.list().map((entry) => ({ name: entry.name, isDirectory: entry instanceof Directory }));
  },
  getUri: (path) => resolveFile(path).uri,
};

/** Moves a file that another module left in the app's cache into the FileStore, and returns its path there. */
export function adoptCacheFile(uri: string, fileName: string): string {
  const path = `${TEMPORARY_DIRECTORY}/${randomUUID()}/${sanitizeFileName(fileName)}`;
  new File(uri).moveSync(prepareDestination(path));
  return path;
}

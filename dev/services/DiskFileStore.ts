import fs from 'node:fs';
import nodePath from 'node:path';
import { pathToFileURL } from 'node:url';

import type { DirectoryEntry, FileStore } from '@ferrule/mobile/src/storage/FileStore';

/** A FileStore in a directory of the local disk, for measurements that file contents in memory would distort. */
export class DiskFileStore implements FileStore {
  constructor(private readonly rootDirectory: string) {}

  exists(path: string): boolean {
    return fs.existsSync(this.resolvePath(path));
  }

  getByteSize(path: string): number {
    return fs.statSync(this.resolvePath(path)).size;
  }

  readText(path: string): string {
    return fs.readFileSync(this.resolvePath(path), 'utf8');
  }

  readBytes(path: string, { offset, length } = { offset: 0, length: this.getByteSize(path) }): Uint8Array {
    const descriptor = fs.openSync(this.resolvePath(path), 'r');
    try {
      const bytes = new Uint8Array(length);
      return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, offset));
    } finally {
      fs.closeSync(descriptor);
    }
  }

  writeFile(path: string, content: string | Uint8Array): void {
    fs.writeFileSync(this.prepareDestination(path), content);
  }

  appendFile(path: string, content: string | Uint8Array): void {
    fs.appendFileSync(this.prepareDestination(path), content);
  }

  movePath(source: string, destination: string): void {
    fs.renameSync(this.resolvePath(source), this.prepareDestination(destination));
  }

  copyFile(source: string, destination: string): void {
    fs.copyFileSync(this.resolvePath(source), this.prepareDestination(destination));
  }

  deletePath(path: string): void {
    fs.rmSync(this.resolvePath(path), { recursive: true, force: true });
  }

  listDirectory(path: string): DirectoryEntry[] {
    if (!this.exists(path)) return [];
    return fs
      .readdirSync(this.resolvePath(path), { withFileTypes: true })
      .map((entry) => ({ name: entry.name, isDirectory: entry.isDirectory() }));
  }

  getUri(path: string): string {
    return pathToFileURL(this.resolvePath(path)).href;
  }

  private resolvePath(path: string): string {
    return nodePath.join(this.rootDirectory, path);
  }

  private prepareDestination(path: string): string {
    fs.mkdirSync(nodePath.dirname(this.resolvePath(path)), { recursive: true });
    return this.resolvePath(path);
  }
}

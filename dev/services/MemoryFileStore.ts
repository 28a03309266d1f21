import type { DirectoryEntry, FileStore } from '@ferrule/mobile/src/storage/FileStore';

function copyToBytes(content: string | Uint8Array): Uint8Array<ArrayBuffer> {
  return new Uint8Array(typeof content === 'string' ? new TextEncoder().encode(content) : content);
}

/** A FileStore in memory. A directory exists while it contains a file. */
export class MemoryFileStore implements FileStore {
  /** Appended chunks are concatenated on the next read. */
  protected readonly chunksByPath = new Map<string, Uint8Array<ArrayBuffer>[]>();

  exists(path: string): boolean {
    return this.listFilePaths(path).length > 0;
  }

  getByteSize(path: string): number {
    return this.getChunks(path).reduce((byteSize, chunk) => byteSize + chunk.length, 0);
  }

  readText(path: string): string {
    return new TextDecoder().decode(this.mergeChunks(path));
  }

  readBytes(path: string, range?: { offset: number; length: number }): Uint8Array<ArrayBuffer> {
    return this.mergeChunks(path).slice(range?.offset, range && range.offset + range.length);
  }

  writeFile(path: string, content: string | Uint8Array): void {
    this.setChunks(path, [copyToBytes(content)]);
  }

  appendFile(path: string, content: string | Uint8Array): void {
    const chunks = this.chunksByPath.get(path) ?? [];
    chunks.push(copyToBytes(content));
    this.setChunks(path, chunks);
  }

  movePath(source: string, destination: string): void {
    if (!this.exists(source)) throw new Error(`source "${source}" does not exist`);
    if (this.exists(destination)) throw new Error(`destination "${destination}" already exists`);
    for (const path of this.listFilePaths(source)) {
      this.setChunks(destination + path.slice(source.length), this.getChunks(path));
      this.setChunks(path, undefined);
    }
  }

  copyFile(source: string, destination: string): void {
    if (this.exists(destination)) throw new Error(`destination "${destination}" already exists`);
    this.writeFile(destination, this.mergeChunks(source));
  }

  deletePath(path: string): void {
    for (const filePath of this.listFilePaths(path)) this.setChunks(filePath, undefined);
  }

  listDirectory(path: string): DirectoryEntry[] {
    const entriesByName = new Map<string, DirectoryEntry>();
    for (const filePath of this.listFilePaths(path)) {
      const [name = '', childName] = filePath.slice(path.length + 1).split('/');
      entriesByName.set(name, { name, isDirectory: childName !== undefined });
    }
    return [...entriesByName.values()];
  }

  getUri(path: string): string {
    return `memory:///${path}`;
  }

  /** Lists the file at `path`, or every file below it. The empty path is the root. */
  listFilePaths(path: string): string[] {
    if (this.chunksByPath.has(path)) return [path];
    const prefix = path && `${path}/`;
    return [...this.chunksByPath.keys()].filter((filePath) => filePath.startsWith(prefix));
  }

  protected setChunks(path: string, chunks: Uint8Array<ArrayBuffer>[] | undefined): void {
    if (chunks) this.chunksByPath.set(path, chunks);
    else this.chunksByPath.delete(path);
  }

  protected getChunks(path: string): Uint8Array<ArrayBuffer>[] {
    const chunks = this.chunksByPath.get(path);
    if (!chunks) throw new Error(`File "${path}" does not exist`);
    return chunks;
  }

  private mergeChunks(path: string): Uint8Array<ArrayBuffer> {
    const chunks = this.getChunks(path);
    if (chunks.length === 1 && chunks[0]) return chunks[0];
    const bytes = new Uint8Array(this.getByteSize(path));
    let offset = 0;
    for (const chunk of chunks) {
      bytes.set(chunk, offset);
      offset += chunk.length;
    }
    this.chunksByPath.set(path, [bytes]);
    return bytes;
  }
}

import { toBase64 } from '@exodus/bytes/base64.js';

import type { EditContext } from '../domain/common/EditContext';
import type { FileStore } from './FileStore';
import { getMediaDirectory, getThumbnailDirectory } from './paths';

const MIME_TYPES: Record<string, string> = { jpg: 'image/jpeg', png: 'image/png' };

/** A project's image files. A file is immutable, and records reference it by name. */
export class MediaStore {
  constructor(
    private readonly files: FileStore,
    private readonly projectDirectory: string,
    private readonly context: EditContext,
  ) {}

  getPath(mediaFile: string): string {
    return `${getMediaDirectory(this.projectDirectory)}/${mediaFile}`;
  }

  getThumbnailPath(mediaFile: string): string {
    return `${getThumbnailDirectory(this.projectDirectory)}/${mediaFile}`;
  }

  /** Moves a JPEG or PNG file into the project and returns the name for a record to reference. */
  addImage(temporaryPath: string): string {
    if (!this.files.exists(this.projectDirectory)) throw new Error('The project has been deleted.');
    const mediaFile = `${this.context.generateId()}.${temporaryPath.endsWith('.png') ? 'png' : 'jpg'}`;
    this.files.movePath(temporaryPath, this.getPath(mediaFile));
    return mediaFile;
  }

  /** Returns undefined if the file is missing. */
  readDataUri(path: string): string | undefined {
    if (!this.files.exists(path)) return undefined;
    return `data:${MIME_TYPES[path.slice(-3)]};base64,${toBase64(this.files.readBytes(path))}`;
  }

  listStoredFiles(): string[] {
    return this.files.listDirectory(getMediaDirectory(this.projectDirectory)).map((entry) => entry.name);
  }

  deleteImage(mediaFile: string): void {
    this.files.deletePath(this.getThumbnailPath(mediaFile));
    this.files.deletePath(this.getPath(mediaFile));
  }
}

import path from 'node:path';

/** Resolves a path inside the directory that was passed to `npm run test:interop`. */
export function resolveInteropPath(...segments: string[]): string {
  const directory = process.env.INTEROP_DIRECTORY;
  if (!directory) throw new Error('INTEROP_DIRECTORY is not set; run "npm run test:interop -- DIR"');
  return path.join(directory, ...segments);
}

import { parseArgs } from 'node:util';

import type { ControllerClient } from '@ferrule/mobile/src/controller/ControllerClient';
import type { TagInfo } from '@ferrule/mobile/src/domain/tags/types';

import { CONTROLLER_OPTIONS, runControllerSession } from '../controllerSession';

interface ListedTag extends Pick<TagInfo, 'name' | 'dimensions' | 'isReadOnly'> {
  type: string;
  members?: ListedTag[];
}

function getFirstElementPath({ path, dimensions, startIndices, notation }: TagInfo): string {
  if (dimensions.length === 0) return path;
  const subscript = dimensions.map((_, axis) => startIndices?.[axis] ?? 0).join();
  return notation === 'dataFile' ? `${path}:${subscript}` : `${path}[${subscript}]`;
}

/** Requests all members concurrently, which lets the client batch their templates. */
function describeTags(
  client: ControllerClient,
  tags: TagInfo[],
  includesMembers: boolean,
): Promise<ListedTag[]> {
  return Promise.all(
    tags.map(async (tag) => {
      const { name, type, dimensions, isReadOnly } = tag;
      const members =
        includesMembers && type.kind === 'structure'
          ? await describeTags(client, await client.listMembers(getFirstElementPath(tag)), true)
          : undefined;
      return { name, type: type.name, dimensions, isReadOnly, members };
    }),
  );
}

export function runCommand(args: string[]) {
  const { values } = parseArgs({
    args,
    options: { ...CONTROLLER_OPTIONS, 'include-members': { type: 'boolean', default: false } },
  });
  const startMs = performance.now();
  return runControllerSession(values, async (client) => ({
    tags: await describeTags(client, await client.listTags(), values['include-members']),
    elapsedMs: performance.now() - startMs,
  }));
}

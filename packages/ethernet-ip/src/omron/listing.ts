import { requireReplyData } from '../cip/message';
import { createMalformedReplyError, createMissingError, toRequestError } from '../errors';
import { parseTagPath } from '../tagPath';
import type { Priority } from '../transport/RequestQueue';
import type { Transport } from '../transport/Transport';
import type { TagInfo, TagType } from '../types';
import type { DeclarationCache } from './DeclarationCache';
import { decodeNamePage, encodeNamePageRequest, type Declaration } from './variableObjects';

/** More than any model can hold. It bounds a listing that never ends. */
const MAX_VARIABLE_COUNT = 400_000;
const UNDESCRIBED_TYPE: TagType = { kind: 'raw', name: 'Unknown type' };

async function describeTag(
  declarations: DeclarationCache,
  { path, name, ...declaration }: Declaration & Pick<TagInfo, 'path' | 'name'>,
  priority: Priority,
): Promise<TagInfo> {
  const { dimensions, startIndices } = declaration;
  const type = await declarations.describeElementType(declaration, priority);
  return {
    path,
    name,
    type,
    dimensions,
    isReadOnly: false,
    ...(startIndices.some(Boolean) && { startIndices }),
  };
}

/** A variable that the controller does not describe stays in the listing, because it may still be readable. */
async function describeVariable(declarations: DeclarationCache, name: string): Promise<TagInfo> {
  try {
    const declaration = await declarations.reloadVariable(name, 'listing');
    return await describeTag(declarations, { ...declaration, path: name, name }, 'listing');
  } catch (error) {
    toRequestError(error);
    return { path: name, name, type: UNDESCRIBED_TYPE, dimensions: [], isReadOnly: false };
  }
}

/** Lists the user-defined variables. System variables are omitted, but can be read by name. */
export async function listVariables(
  transport: Transport,
  declarations: DeclarationCache,
  onPage: (tags: readonly TagInfo[]) => void,
): Promise<void> {
  const listedNames = new Set<string>();
  for (let hasMore = true; hasMore;) {
    const reply = await transport.send(encodeNamePageRequest(listedNames.size + 1), 'listing');
    const page = decodeNamePage(requireReplyData(reply));
    const { names } = page;
    const expectedCount = listedNames.size + names.length;
    for (const name of names) listedNames.add(name);
    if (
      listedNames.size < expectedCount ||
      expectedCount > MAX_VARIABLE_COUNT ||
      (page.hasMore && names.length === 0)
    )
      throw createMalformedReplyError('the variable list does not advance');
    onPage(await Promise.all(names.map((name) => describeVariable(declarations, name))));
    hasMore = page.hasMore;
  }
}

export async function listMembers(declarations: DeclarationCache, path: string): Promise<TagInfo[]> {
  const declaration = await declarations.findDeclaration(parseTagPath(path)?.segments ?? [], false);
  if (!declaration) throw createMissingError('The controller does not describe this variable');
  const members = await declarations.listMembers(declaration);
  return Promise.all(
    members.map((member) =>
      describeTag(declarations, { ...member, path: `${path}.${member.name}` }, 'query'),
    ),
  );
}

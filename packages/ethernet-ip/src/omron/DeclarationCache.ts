import { requireReplyData } from '../cip/message';
import { encodeSymbolicPath } from '../cip/segments';
import { RESOURCE_SHORTAGE_CODES } from '../cip/status';
import { createMalformedReplyError, createMissingError, requireStatusCode } from '../errors';
import type { TagPathSegment } from '../tagPath';
import type { Batcher } from '../transport/Batcher';
import type { Priority } from '../transport/RequestQueue';
import type { TagType } from '../types';
import { describeType } from './dataTypes';
import {
  createTypeInstanceQuery,
  createVariableQuery,
  decodeTypeInstance,
  decodeVariable,
  type Declaration,
  type TypeInstance,
} from './variableObjects';

export const INVALID_PATH_ERROR = createMissingError('Not a valid variable path');
export const DOWNLOAD_STATUS_CODE = '0x0C/0x8010';
const TRANSIENT_STATUS_CODES = [DOWNLOAD_STATUS_CODE, ...RESOURCE_SHORTAGE_CODES];
const MAX_MEMBER_COUNT = 2048;

export function requireSymbolicPath(segments: readonly TagPathSegment[]): number[] {
  const path = encodeSymbolicPath(segments);
  if (!path) throw INVALID_PATH_ERROR;
  return path;
}

/** The declarations of one downloaded program, loaded on demand. A failed lookup is not cached. */
export class DeclarationCache {
  /** Incremented when the declarations expire. */
  revision = 0;
  private readonly variablesByName = new Map<string, Declaration>();
  /** The keys of `variablesByName` that have not expired. The other entries serve only to detect a mismatch. */
  private readonly currentNames = new Set<string>();
  private readonly pendingVariables = new Map<string, Promise<Declaration>>();
  private readonly typeInstancesById = new Map<number, Promise<TypeInstance>>();

  /** `onMismatch` is called when a reloaded declaration differs from the cached one. */
  constructor(
    private readonly batcher: Batcher,
    private readonly onMismatch: () => void,
  ) {}

  /** Makes the next lookup of each variable and type ask the controller again. */
  expireDeclarations(): void {
    this.revision += 1;
    this.currentNames.clear();
    this.typeInstancesById.clear();
  }

  /** Reads a variable's declaration from the controller, even if it is cached. */
  reloadVariable(name: string, priority: Priority): Promise<Declaration> {
    const requestKey = `${priority} ${name}`;
    let request = this.pendingVariables.get(requestKey);
    if (!request) {
      request = this.requestVariable(name, priority).finally(() => this.pendingVariables.delete(requestKey));
      this.pendingVariables.set(requestKey, request);
    }
    return request;
  }

  /** Resolves with undefined if the controller does not describe the addressed value, which may still be readable. */
  async findDeclaration(
    segments: readonly TagPathSegment[],
    reloadsVariable: boolean,
  ): Promise<Declaration | undefined> {
    return this.resolvePath(segments, reloadsVariable).catch((error: unknown) => {
      if (TRANSIENT_STATUS_CODES.includes(requireStatusCode(error))) throw error;
      return undefined;
    });
  }

  private async resolvePath(
    segments: readonly TagPathSegment[],
    reloadsVariable: boolean,
  ): Promise<Declaration | undefined> {
    let declaration: Declaration | undefined;
    for (const { name, indices } of segments) {
      const key = name.toLowerCase();
      if (!declaration) {
        declaration =
          (reloadsVariable || !this.currentNames.has(key) ? undefined : this.variablesByName.get(key)) ??
          (await this.reloadVariable(name, 'query'));
      } else {
        const members: TypeInstance[] =
          declaration.dimensions.length === 0 ? await this.listMembers(declaration) : [];
        declaration = members.find((member) => member.name.toLowerCase() === key);
      }
      if (!declaration || (indices.length > 0 && indices.length !== declaration.dimensions.length))
        return undefined;
      if (indices.length > 0) declaration = { ...declaration, dimensions: [], startIndices: [] };
    }
    return declaration;
  }

  async describeElementType(
    { typeCode, byteSize, structureId }: Declaration,
    priority: Priority,
  ): Promise<TagType> {
    if (structureId === undefined) return describeType(typeCode, byteSize);
    return { kind: 'structure', name: (await this.loadStructure(structureId, priority)).name };
  }

  /** Empty for a type that is not a structure. */
  async listMembers({ structureId }: Declaration): Promise<TypeInstance[]> {
    if (structureId === undefined) return [];
    const { memberCount, structureId: firstMemberId = 0 } = await this.loadStructure(structureId, 'query');
    // The members form a linked list. Their IDs tend to be consecutive, so one batch usually holds them all.
    for (let index = 0; index < memberCount; index += 1)
      void this.loadTypeInstance(firstMemberId + index, 'query');
    const membersById = new Map<number, TypeInstance>();
    for (let memberId = firstMemberId; memberId !== 0;) {
      if (membersById.has(memberId) || membersById.size === MAX_MEMBER_COUNT)
        throw createMalformedReplyError(`the member list of type ${structureId} does not end`);
      const member = await this.loadTypeInstance(memberId, 'query');
      // A member that has members of its own is its own structure definition.
      membersById.set(
        memberId,
        member.memberCount > 0 && member.structureId && member.dimensions.length === 0
          ? { ...member, structureId: memberId }
          : member,
      );
      memberId = member.nextMemberId;
    }
    return [...membersById.values()];
  }

  private async requestVariable(name: string, priority: Priority): Promise<Declaration> {
    const query = createVariableQuery(requireSymbolicPath([{ name, indices: [] }]));
    const declaration = decodeVariable(requireReplyData(await this.batcher.sendQuery(query, priority)));
    const key = name.toLowerCase();
    const previous = this.variablesByName.get(key);
    this.variablesByName.set(key, declaration);
    this.currentNames.add(key);
    if (previous && JSON.stringify(previous) !== JSON.stringify(declaration)) {
      this.typeInstancesById.clear();
      this.onMismatch();
    }
    return declaration;
  }

  /** An instance without members refers to the one that defines the structure. */
  private async loadStructure(instanceId: number, priority: Priority): Promise<TypeInstance> {
    let structure = await this.loadTypeInstance(instanceId, priority);
    if (structure.memberCount === 0 && structure.structureId)
      structure = await this.loadTypeInstance(structure.structureId, priority);
    if (structure.memberCount === 0 || structure.memberCount > MAX_MEMBER_COUNT || !structure.structureId)
      throw createMalformedReplyError(`type ${instanceId} is not a structure`);
    return structure;
  }

  private loadTypeInstance(instanceId: number, priority: Priority): Promise<TypeInstance> {
    let instance = this.typeInstancesById.get(instanceId);
    if (!instance) {
      instance = this.batcher
        .sendQuery(createTypeInstanceQuery(instanceId), priority)
        .then((reply) => decodeTypeInstance(requireReplyData(reply)));
      instance.catch(() => this.typeInstancesById.delete(instanceId));
      this.typeInstancesById.set(instanceId, instance);
    }
    return instance;
  }
}

import { concatenateBytes } from '../../bytes';
import { getReplyData, REPLY_HEADER_SIZE } from '../../cip/message';
import { createStatusError, GeneralStatus, hasUsableData } from '../../cip/status';
import { createMalformedReplyError } from '../../errors';
import type { Batcher } from '../../transport/Batcher';
import type { BatchItem } from '../../transport/packRequests';
import type { Priority } from '../../transport/RequestQueue';
import type { TagType } from '../../types';
import { STRING, STRING_TEMPLATE_ID, type DataType } from '../dataTypes';
import { createReplayCheck, type DefinitionCheck } from './DefinitionCheck';
import { createStringType, createStructureType, listVisibleMembers, type Template } from './structureType';
import {
  createAttributesQuery,
  decodeTemplateAttributes,
  decodeTemplateDefinition,
  encodeReadTemplate,
} from './templateObject';

const MAX_DEFINITION_SIZE = 256 * 1024;

interface CachedTemplate extends Template {
  checks: DefinitionCheck[];
  nestedIds: number[];
  tagType: TagType;
}

/** Structure templates by ID, as handles are not unique. Concurrent loads share packets. */
export class TemplateCache {
  private readonly templates = new Map<number, CachedTemplate>();
  private readonly loads = new Map<number, Promise<void>>([[STRING_TEMPLATE_ID, Promise.resolve()]]);
  private readonly dataTypes = new Map<number, DataType>([[STRING_TEMPLATE_ID, STRING]]);

  constructor(private readonly batcher: Batcher) {}

  /** Requires only the template itself to be loaded. */
  findTagType(templateId: number): TagType | undefined {
    return this.dataTypes.get(templateId)?.type ?? this.templates.get(templateId)?.tagType;
  }

  /** Returns undefined unless the template and all nested ones are loaded, and none contains itself. */
  findDataType(templateId: number, enclosingIds: readonly number[] = []): DataType | undefined {
    const template = this.templates.get(templateId);
    if (this.dataTypes.has(templateId) || !template || enclosingIds.includes(templateId))
      return this.dataTypes.get(templateId);
    const findNestedType = (nestedId: number) => this.findDataType(nestedId, [...enclosingIds, templateId]);
    const dataType = createStringType(template) ?? createStructureType(template, findNestedType);
    if (dataType) this.dataTypes.set(templateId, dataType);
    return dataType;
  }

  /** Lists the checks of a loaded template and of all nested ones. */
  listChecks(templateId: number): DefinitionCheck[] {
    const templateIds = new Set([templateId]);
    for (const id of templateIds)
      this.templates.get(id)?.nestedIds.forEach((nestedId) => templateIds.add(nestedId));
    return [...templateIds].flatMap((id) => this.templates.get(id)?.checks ?? []);
  }

  loadTemplate(templateId: number, priority: Priority): Promise<void> {
    const load =
      this.loads.get(templateId) ??
      this.requestTemplate(templateId, priority).catch((error: unknown) => {
        this.loads.delete(templateId);
        throw error;
      });
    this.loads.set(templateId, load);
    return load;
  }

  /** Loads the template and all nested ones, one level at a time. */
  async loadNestedTemplates(templateId: number, priority: Priority): Promise<void> {
    const visitedIds = new Set([templateId]);
    for (let levelIds = [templateId]; levelIds.length > 0;) {
      await Promise.all(levelIds.map((id) => this.loadTemplate(id, priority)));
      const nestedIds = new Set(levelIds.flatMap((id) => this.templates.get(id)?.nestedIds ?? []));
      levelIds = [...nestedIds].filter((id) => !visitedIds.has(id));
      for (const id of levelIds) visitedIds.add(id);
    }
  }

  private async requestTemplate(id: number, priority: Priority): Promise<void> {
    const attributesQuery = createAttributesQuery(id);
    const attributesReply = await this.batcher.sendQuery(attributesQuery, priority);
    const attributes = decodeTemplateAttributes(attributesReply);
    const fragments = await this.requestFragments(id, attributes.definitionSize, priority);
    const definition = decodeTemplateDefinition(
      concatenateBytes(fragments.map(({ data }) => data)),
      attributes.memberCount,
    );
    const template = { id, ...attributes, ...definition };
    this.templates.set(id, {
      ...template,
      tagType: createStringType(template)?.type ?? { kind: 'structure', name: template.name },
      nestedIds: listVisibleMembers(template).flatMap(({ isStructure, typeId }) =>
        isStructure ? [typeId] : [],
      ),
      checks: [
        createReplayCheck(attributesQuery, getReplyData(attributesReply)),
        ...fragments.map(({ query, offset, data }) =>
          createReplayCheck(query, data.subarray(0, Math.max(0, definition.decodedLength - offset))),
        ),
      ],
    });
  }

  private async requestFragments(id: number, definitionSize: number, priority: Priority) {
    const fragments: { query: BatchItem; offset: number; data: Uint8Array }[] = [];
    if (definitionSize > MAX_DEFINITION_SIZE)
      throw createMalformedReplyError(`template ${id} has a definition of ${definitionSize} bytes`);
    for (let offset = 0; offset < definitionSize;) {
      const length = definitionSize - offset;
      const query = {
        request: encodeReadTemplate(id, offset, length),
        replySize: REPLY_HEADER_SIZE + length,
      };
      const reply = await this.batcher.sendQuery(query, priority);
      if (!hasUsableData(reply)) throw createStatusError(reply);
      fragments.push({ query, offset, data: getReplyData(reply) });
      if (reply.status === GeneralStatus.success || reply.dataLength === 0) break;
      offset += reply.dataLength;
    }
    return fragments;
  }
}

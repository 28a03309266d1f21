import { ByteReader, encodeUint16, encodeUint32 } from '../../bytes';
import {
  AttributeListReader,
  encodeAttributeIds,
  encodeRequest,
  Service,
  type CipReply,
} from '../../cip/message';
import { encodeWideObjectPath } from '../../cip/segments';
import type { BatchItem } from '../../transport/packRequests';
import { decodeTypeWord, type TypeWord } from './symbolObject';

const TEMPLATE_CLASS = 0x6c;
const READ_TEMPLATE = 0x4c;
/** In request order. */
const TemplateAttribute = { definitionWordCount: 4, structureSize: 5, memberCount: 2, handle: 1 } as const;
const ATTRIBUTES_REPLY_SIZE = 34;
/** The readable definition is 23 bytes shorter than its stated size; this rounds it up to whole words. */
const DEFINITION_OVERHEAD = 20;

export interface TemplateAttributes {
  definitionSize: number;
  byteSize: number;
  memberCount: number;
  handle: number;
}

export interface TemplateMember extends TypeWord {
  name: string;
  /** The element count of an array, or the bit number of a BOOL. */
  info: number;
  offset: number;
}

export interface TemplateDefinition {
  name: string;
  members: TemplateMember[];
  /** The bytes after this length are undefined. */
  decodedLength: number;
}

export function createAttributesQuery(templateId: number): BatchItem {
  const path = encodeWideObjectPath(TEMPLATE_CLASS, templateId);
  const request = encodeRequest(
    Service.getAttributeList,
    path,
    encodeAttributeIds(Object.values(TemplateAttribute)),
  );
  return { request, replySize: ATTRIBUTES_REPLY_SIZE };
}

export function decodeTemplateAttributes(reply: CipReply): TemplateAttributes {
  const attributes = new AttributeListReader(reply);
  return {
    definitionSize:
      attributes.seekAttribute(TemplateAttribute.definitionWordCount).readUint32() * 4 - DEFINITION_OVERHEAD,
    byteSize: attributes.seekAttribute(TemplateAttribute.structureSize).readUint32(),
    memberCount: attributes.seekAttribute(TemplateAttribute.memberCount).readUint16(),
    handle: attributes.seekAttribute(TemplateAttribute.handle).readUint16(),
  };
}

export function encodeReadTemplate(templateId: number, offset: number, length: number): number[] {
  const path = encodeWideObjectPath(TEMPLATE_CLASS, templateId);
  return encodeRequest(READ_TEMPLATE, path, [
    ...encodeUint32(offset),
    ...encodeUint16(Math.min(length, 0xffff)),
  ]);
}

export function decodeTemplateDefinition(data: Uint8Array, memberCount: number): TemplateDefinition {
  const reader = new ByteReader(data);
  const readName = () => {
    const text = reader.readLatin1(data.indexOf(0, reader.offset) - reader.offset);
    reader.skipBytes(1);
    return text;
  };
  const layouts = Array.from({ length: memberCount }, () => ({
    info: reader.readUint16(),
    ...decodeTypeWord(reader.readUint16()),
    offset: reader.readUint32(),
  }));
  const [name = ''] = readName().split(';');
  const members = layouts.map((layout) => ({ ...layout, name: readName() }));
  return { name, members, decodedLength: reader.offset };
}

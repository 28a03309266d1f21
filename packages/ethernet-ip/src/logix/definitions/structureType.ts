import { BOOL_CODE } from '../../cip/elementaryTypes';
import { countElements } from '../../dimensions';
import type { TagValue } from '../../types';
import {
  BOOL_ARRAY_WORD,
  decodeElements,
  defineBitType,
  defineRawType,
  defineStringStructure,
  getElementaryType,
  TypeCode,
  type DataType,
  type Member,
} from '../dataTypes';
import { STRUCTURE_FIELD_BASE } from '../../cip/tagServices';
import type { TemplateAttributes, TemplateDefinition, TemplateMember } from './templateObject';

/** Unnamed members, and the hosts of BOOL members. */
const HIDDEN_MEMBER_PATTERN = /^(ZZZZZZZZZZ|__|$)/;
const PREDEFINED_HOST_PATTERN = /^(Control|CTL)$/;
const ADD_ON_INSTRUCTION_MEMBER_PATTERN = /^(__|EnableIn$)/;

export interface Template extends TemplateAttributes, TemplateDefinition {
  id: number;
}

function isPredefined({ id }: Template): boolean {
  return id < 0x100 || id > 0xeff;
}

/** Rockwell advises against whole access to predefined, module-defined and Add-On Instruction types. */
function isUserDefined(template: Template): boolean {
  const isAddOnInstruction = template.members.some(({ name }) =>
    ADD_ON_INSTRUCTION_MEMBER_PATTERN.test(name),
  );
  return !isPredefined(template) && !template.name.includes(':') && !isAddOnInstruction;
}

export function listVisibleMembers(template: Template): TemplateMember[] {
  return template.members.filter(
    ({ name }) =>
      !HIDDEN_MEMBER_PATTERN.test(name) && !(isPredefined(template) && PREDEFINED_HOST_PATTERN.test(name)),
  );
}

/** Returns undefined unless the template consists of exactly a DINT LEN and a SINT array DATA. */
export function createStringType(template: Template): DataType | undefined {
  const findMember = (name: string, typeId: number) =>
    template.members.find(
      (member) => member.name.toUpperCase() === name && !member.isStructure && member.typeId === typeId,
    );
  if (template.members.length !== 2) return undefined;
  const length = findMember('LEN', TypeCode.dint);
  const data = findMember('DATA', TypeCode.sint);
  if (length?.dimensionCount !== 0 || !data?.info) return undefined;
  if (Math.max(length.offset + 4, data.offset + data.info) > template.byteSize) return undefined;
  return defineStringStructure(template, {
    lengthOffset: length.offset,
    dataOffset: data.offset,
    capacity: data.info,
  });
}

function createMember(template: Template, member: TemplateMember, nestedType?: DataType): Member {
  const { name, info, offset, typeId, dimensionCount } = member;
  if (!nestedType && typeId === BOOL_CODE && dimensionCount === 0)
    return { name, dataType: defineBitType(info & 7), dimensions: [], offset: offset + (info >> 3) };
  const dimensions = info > 0 ? [info] : [];
  const dataType =
    nestedType ?? (typeId === TypeCode.dword && info > 0 ? BOOL_ARRAY_WORD : getElementaryType(typeId));
  if (dataType.byteSize !== undefined) return { name, dataType, dimensions, offset };
  // A member of an unknown type extends to the next member.
  const laterOffsets = template.members.map((other) => other.offset).filter((other) => other > offset);
  const byteSize = Math.floor((Math.min(template.byteSize, ...laterOffsets) - offset) / (info || 1));
  return { name, dataType: defineRawType(typeId, Math.max(1, byteSize)), dimensions, offset };
}

/** Returns undefined if a nested type is not loaded. */
export function createStructureType(
  template: Template,
  findNestedType: (templateId: number) => DataType | undefined,
): DataType | undefined {
  const members: Member[] = [];
  for (const templateMember of listVisibleMembers(template)) {
    const nestedType = templateMember.isStructure ? findNestedType(templateMember.typeId) : undefined;
    if (templateMember.isStructure && !nestedType) return undefined;
    const member = createMember(template, templateMember, nestedType);
    const end = member.offset + (member.dataType.byteSize || 1) * (countElements(member.dimensions) || 1);
    members.push({ ...member, isOutOfBounds: end > template.byteSize });
  }
  const decodableMembers = members.filter(({ isOutOfBounds }) => !isOutOfBounds);
  return {
    typeField: STRUCTURE_FIELD_BASE + template.handle,
    type: { kind: 'structure', name: template.name },
    byteSize: template.byteSize,
    members: new Map(members.map((member) => [member.name.toLowerCase(), member])),
    allowsMerging: isUserDefined(template),
    decodeValue(view, start, end) {
      const value: Record<string, TagValue> = {};
      for (const { name, dataType, dimensions, offset } of decodableMembers)
        value[name] = decodeElements(dataType, countElements(dimensions), view, start + offset, end);
      return value;
    },
  };
}

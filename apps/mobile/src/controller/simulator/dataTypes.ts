import type { TagType, TagValue } from '../../domain/tags/types';

export interface DataType {
  type: TagType;
  /** Present for a structure. */
  members?: readonly TagDefinition[];
}

/** A top-level tag or a structure member. */
export interface TagDefinition {
  name: string;
  dataType: DataType;
  dimensions: readonly number[];
  isReadOnly: boolean;
}

export const BOOL: DataType = { type: { kind: 'boolean', name: 'BOOL' } };
export const INT: DataType = { type: { kind: 'integer', name: 'INT', byteSize: 2, isSigned: true } };
export const DINT: DataType = { type: { kind: 'integer', name: 'DINT', byteSize: 4, isSigned: true } };
export const LINT: DataType = { type: { kind: 'integer', name: 'LINT', byteSize: 8, isSigned: true } };
export const REAL: DataType = { type: { kind: 'float', name: 'REAL', byteSize: 4 } };
export const STRING: DataType = {
  type: { kind: 'string', name: 'STRING', maxByteLength: 82, encoding: 'latin1' },
};
export const TIMER = defineStructure('TIMER', { PRE: DINT, ACC: DINT, EN: BOOL, TT: BOOL, DN: BOOL });

export function createTagDefinition(
  name: string,
  dataType: DataType,
  { dimensions = [], isReadOnly = false }: Partial<Pick<TagDefinition, 'dimensions' | 'isReadOnly'>> = {},
): TagDefinition {
  return { name, dataType, dimensions, isReadOnly };
}

export function defineStructure(
  name: string,
  members: Record<string, DataType | [elementType: DataType, length: number]>,
): DataType {
  return {
    type: { kind: 'structure', name },
    members: Object.entries(members).map(([memberName, member]) =>
      Array.isArray(member)
        ? createTagDefinition(memberName, member[0], { dimensions: [member[1]] })
        : createTagDefinition(memberName, member),
    ),
  };
}

export function createDefaultValue({
  dataType,
  dimensions,
}: Pick<TagDefinition, 'dataType' | 'dimensions'>): TagValue {
  if (dimensions.length > 0) {
    const length = dimensions.reduce((product, dimension) => product * dimension);
    return Array.from({ length }, () => createDefaultValue({ dataType, dimensions: [] }));
  }
  const { type, members } = dataType;
  if (members) return Object.fromEntries(members.map((member) => [member.name, createDefaultValue(member)]));
  if (type.kind === 'boolean') return false;
  if (type.kind === 'string') return '';
  return type.kind === 'integer' && type.byteSize === 8 ? 0n : 0;
}

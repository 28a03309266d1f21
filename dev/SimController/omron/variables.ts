import {
  createTagDefinition,
  defineStructure,
  type DataType,
  type TagDefinition,
} from '@ferrule/mobile/src/controller/simulator/dataTypes';
import { TagMemory } from '@ferrule/mobile/src/controller/simulator/TagMemory';

import { DATA_TYPES } from '../dataTypes';
import { createAtomicCodec, getAtomicTypeCode } from '../server/atomicTypes';

const { BOOL, DINT, INT, LINT, LREAL, REAL, SINT, WORD } = DATA_TYPES;
const STRING_TYPE = 0xd0;
const STRUCTURE_TYPE = 0xa2;
const OMRON_TYPE_CODES: Record<string, number> = { TIME: 0x09 };

/** `declaredSize` includes the terminating NUL. */
function defineString(declaredSize: number): DataType {
  return { type: { kind: 'string', name: 'STRING', maxByteLength: declaredSize - 1, encoding: 'utf8' } };
}

const POINT = defineStructure('Point', { X: REAL, Y: REAL });
const AXIS = defineStructure('AxisData', {
  Enabled: BOOL,
  Position: LREAL,
  Label: defineString(16),
  Home: POINT,
  Limits: [INT, 2],
});

const DEFINITIONS = [
  createTagDefinition('_CurrentTime', LINT, { isReadOnly: true }),
  createTagDefinition('Alarms', BOOL, { dimensions: [20] }),
  createTagDefinition('Axes', AXIS, { dimensions: [3] }),
  createTagDefinition('Count', DINT),
  createTagDefinition('Delay', DATA_TYPES.TIME),
  createTagDefinition('Grid', INT, { dimensions: [2, 3] }),
  createTagDefinition('History', DINT, { dimensions: [2000] }),
  createTagDefinition('Messages', defineString(256), { dimensions: [20] }),
  createTagDefinition('Origin', POINT),
  createTagDefinition('Product', defineString(32)),
  createTagDefinition('Report', defineString(1986)),
  createTagDefinition('Running', BOOL),
  createTagDefinition('Status', WORD),
  createTagDefinition('Trim', SINT),
  createTagDefinition('Zones', REAL, { dimensions: [4] }),
  createTagDefinition('温度', REAL),
];

/** Keyed by the lower-case name of a variable or member. */
const START_INDICES: Record<string, number[]> = { axes: [1], grid: [1, 10], limits: [5], zones: [1] };

export function createVariableMemory(): TagMemory {
  const memory = new TagMemory();
  for (const definition of DEFINITIONS) memory.defineTag(definition);
  return memory;
}

export function getStartIndex(name: string, axis: number): number {
  return START_INDICES[name.toLowerCase()]?.[axis] ?? 0;
}

export function listStartIndices({ name, dimensions }: TagDefinition): number[] {
  return dimensions.map((_, axis) => getStartIndex(name, axis));
}

export function getTypeCode({ type }: DataType): number {
  if (type.kind === 'structure') return STRUCTURE_TYPE;
  return type.kind === 'string' ? STRING_TYPE : (OMRON_TYPE_CODES[type.name] ?? getAtomicTypeCode(type));
}

/** A structure's size excludes padding. */
export function getElementSize({ type, members }: DataType): number {
  if (members)
    return members.reduce(
      (size, member) => size + getElementSize(member.dataType) * (member.dimensions[0] ?? 1),
      0,
    );
  if (type.kind === 'boolean') return 2;
  return type.kind === 'string' ? type.maxByteLength + 1 : createAtomicCodec(type).byteSize;
}

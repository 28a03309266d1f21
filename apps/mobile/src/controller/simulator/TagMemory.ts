import { parseTagPath } from '@ferrule/ethernet-ip';

import type { ScalarValue, TagInfo, TagType, TagValue, TypedValue } from '../../domain/tags/types';
import { ControllerError } from '../ControllerClient';
import { BOOL, createDefaultValue, type TagDefinition } from './dataTypes';

type Container = Record<string | number, TagValue>;

/** The storage location of a path: `container[key]`, or one bit of it. */
export interface ValueReference {
  container: Container;
  key: string | number;
  /** `dimensions` is empty once the path has selected an element. */
  definition: TagDefinition;
  bitIndex?: number;
}

function createMissingError(): ControllerError {
  return new ControllerError('protocol', 'Tag or member not found', { statusCode: '0x04', cause: 'missing' });
}

function selectElement(reference: ValueReference, indices: readonly number[]): ValueReference {
  if (indices.length === 0) return reference;
  const { container, key, definition } = reference;
  if (indices.length !== definition.dimensions.length) throw createMissingError();
  const flatIndex = indices.reduce((offset, index, axis) => {
    const length = definition.dimensions[axis] ?? 0;
    if (index >= length) throw createMissingError();
    return offset * length + index;
  }, 0);
  return {
    container: container[key] as Container,
    key: flatIndex,
    definition: { ...definition, dimensions: [] },
  };
}

function selectMember({ container, key, definition }: ValueReference, name: string): ValueReference {
  const member = definition.dataType.members?.find(
    (candidate) => candidate.name.toLowerCase() === name.toLowerCase(),
  );
  if (!member || definition.dimensions.length > 0) throw createMissingError();
  return {
    container: container[key] as Container,
    key: member.name,
    definition: { ...member, isReadOnly: member.isReadOnly || definition.isReadOnly },
  };
}

function replaceBit(word: number | bigint, type: TagType, bitIndex: number, isSet: boolean): number | bigint {
  const mask = 1n << BigInt(bitIndex);
  const bits = isSet ? BigInt(word) | mask : BigInt(word) & ~mask;
  const result = type.kind === 'integer' && type.isSigned ? BigInt.asIntN(type.byteSize * 8, bits) : bits;
  return typeof word === 'bigint' ? result : Number(result);
}

function describeTag(path: string, { name, dataType, dimensions, isReadOnly }: TagDefinition): TagInfo {
  return { path, name, type: dataType.type, dimensions, isReadOnly };
}

/** Typed tag values addressed by case-insensitive path. Arrays are flat, with the last index varying fastest. */
export class TagMemory {
  private readonly definitionsByKey = new Map<string, TagDefinition>();
  private readonly values: Container = Object.create(null);
  private definitionRevision = 0;

  /** A program tag is named `Program:Main.Name`. Replaces an existing tag of that name. */
  defineTag(definition: TagDefinition): void {
    const key = definition.name.toLowerCase();
    this.definitionsByKey.set(key, definition);
    this.values[key] = createDefaultValue(definition);
    this.definitionRevision += 1;
  }

  deleteTag(name: string): void {
    this.definitionsByKey.delete(name.toLowerCase());
    delete this.values[name.toLowerCase()];
    this.definitionRevision += 1;
  }

  /** Increases whenever a tag is defined or deleted. */
  getDefinitionRevision(): number {
    return this.definitionRevision;
  }

  listDefinitions(): TagDefinition[] {
    return [...this.definitionsByKey.values()];
  }

  listTags(): TagInfo[] {
    return this.listDefinitions().map((definition) => describeTag(definition.name, definition));
  }

  listMembers(path: string): TagInfo[] {
    const members = this.resolvePath(path).definition.dataType.members ?? [];
    return members.map((member) => describeTag(`${path}.${member.name}`, member));
  }

  /** An array or structure is returned by reference. */
  readValue(path: string): TypedValue {
    const { container, key, definition, bitIndex } = this.resolvePath(path);
    const value = container[key] as TagValue;
    if (bitIndex === undefined) return { value, type: definition.dataType.type };
    return { value: ((BigInt(value as number) >> BigInt(bitIndex)) & 1n) === 1n, type: BOOL.type };
  }

  /** An assignment by the controller's own program, which ignores external access. */
  setValue(path: string, value: ScalarValue): void {
    const { container, key, definition, bitIndex } = this.resolvePath(path);
    const { type } = definition.dataType;
    if (bitIndex !== undefined)
      container[key] = replaceBit(container[key] as number, type, bitIndex, value === true);
    else container[key] = type.kind === 'float' && type.byteSize === 4 ? Math.fround(Number(value)) : value;
  }

  /** A write from outside, refused with the status codes of a Logix controller. */
  writeValue(path: string, type: TagType, value: ScalarValue): void {
    const { definition } = this.resolvePath(path);
    if (definition.isReadOnly) {
      throw new ControllerError('protocol', 'Read-only or access denied; check External Access', {
        statusCode: '0x0F',
      });
    }
    const current = this.readValue(path);
    if (current.type.name !== type.name || typeof current.value !== typeof value) {
      throw new ControllerError('protocol', 'Wrong data type', { statusCode: '0xFF/0x2107' });
    }
    this.setValue(path, value);
  }

  resolvePath(path: string): ValueReference {
    const { segments = [], bitIndex } = parseTagPath(path) ?? {};
    const scope = /^program:/i.test(path) ? `${segments.shift()?.name}.` : '';
    const [base, ...members] = segments;
    const key = `${scope}${base?.name}`.toLowerCase();
    const definition = this.definitionsByKey.get(key);
    if (!base || !definition) throw createMissingError();
    let reference = selectElement({ container: this.values, key, definition }, base.indices);
    for (const { name, indices } of members)
      reference = selectElement(selectMember(reference, name), indices);
    if (bitIndex === undefined) return reference;
    const { dataType, dimensions } = reference.definition;
    if (dataType.type.kind !== 'integer' || dimensions.length > 0 || bitIndex >= dataType.type.byteSize * 8) {
      throw createMissingError();
    }
    return { ...reference, bitIndex };
  }
}

import { ByteReader } from '../../bytes';
import { encodeAttributeIds, encodeRequest } from '../../cip/message';
import { encodeSymbolicPath, encodeWideObjectPath } from '../../cip/segments';
import { createMalformedReplyError } from '../../errors';
import type { TagPathSegment } from '../../tagPath';

export const SYMBOL_CLASS = 0x6b;
const GET_INSTANCE_ATTRIBUTE_LIST = 0x55;

export const SymbolAttribute = { name: 1, type: 2, dimensions: 8, externalAccess: 10 } as const;
export const ExternalAccess = { readWrite: 0, none: 3 } as const;

/** The type word of a symbol or of a template member. */
export interface TypeWord {
  isStructure: boolean;
  isSystem: boolean;
  dimensionCount: number;
  /** The template ID of a structure; otherwise the elementary type code. */
  typeId: number;
}

export interface SymbolRecord extends TypeWord {
  instanceId: number;
  name: string;
  dimensions: number[];
  externalAccess: number;
}

export function decodeTypeWord(word: number): TypeWord {
  const isStructure = (word & 0x8000) !== 0;
  return {
    isStructure,
    isSystem: (word & 0x1000) !== 0,
    dimensionCount: (word >> 13) & 3,
    typeId: word & (isStructure ? 0x0fff : 0x00ff),
  };
}

/** `scope` is a program, such as `Program:Main`, or empty for the controller scope. */
export function listScopeSegments(scope: string): TagPathSegment[] {
  return scope === '' ? [] : [{ name: scope, indices: [] }];
}

export function encodeSymbolPageRequest(
  scope: string,
  startInstanceId: number,
  attributeIds: readonly number[],
): number[] {
  const scopePath = encodeSymbolicPath(listScopeSegments(scope));
  if (!scopePath) throw createMalformedReplyError(`a program name has ${scope.length} characters`);
  const path = [...scopePath, ...encodeWideObjectPath(SYMBOL_CLASS, startInstanceId)];
  return encodeRequest(GET_INSTANCE_ATTRIBUTE_LIST, path, encodeAttributeIds(attributeIds));
}

/** `attributeIds` are those of the request, in the order of `SymbolAttribute`. They must include the type. */
export function decodeSymbolPage(data: Uint8Array, attributeIds: readonly number[]): SymbolRecord[] {
  const hasName = attributeIds.includes(SymbolAttribute.name);
  const hasDimensions = attributeIds.includes(SymbolAttribute.dimensions);
  const hasExternalAccess = attributeIds.includes(SymbolAttribute.externalAccess);
  const reader = new ByteReader(data);
  const records: SymbolRecord[] = [];
  while (reader.remainingLength > 0) {
    const instanceId = reader.readUint32();
    const name = hasName ? reader.readLatin1(reader.readUint16()) : '';
    const { isStructure, isSystem, dimensionCount, typeId } = decodeTypeWord(reader.readUint16());
    const dimensions = hasDimensions
      ? [reader.readUint32(), reader.readUint32(), reader.readUint32()].slice(0, dimensionCount)
      : [];
    const externalAccess = hasExternalAccess ? reader.readUint8() : ExternalAccess.readWrite;
    records.push({
      instanceId,
      name,
      isStructure,
      isSystem,
      dimensionCount,
      typeId,
      dimensions,
      externalAccess,
    });
  }
  return records;
}

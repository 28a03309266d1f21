import {
  createTagDefinition,
  type DataType,
  type TagDefinition,
} from '@ferrule/mobile/src/controller/simulator/dataTypes';

import { encodeShortString, encodeUint16, encodeUint32, padToWord } from '../server/bytes';
import type { CipRequest } from '../server/messages';
import { SYMBOL_CLASS } from '../server/requestPath';
import { getElementSize, getTypeCode, listStartIndices } from './variables';

const ARRAY_TYPE = 0xa3;
const SYSTEM_VARIABLE_KIND = 1;

/** The type, the element type and the dimension count. */
function listTypeBytes({ dataType, dimensions }: TagDefinition): number[] {
  const typeCode = getTypeCode(dataType);
  return dimensions.length > 0 ? [ARRAY_TYPE, typeCode, dimensions.length] : [typeCode, 0, 0];
}

/** One page of the Tag Name Server's variable names. */
export function encodeNamePage({ data, context }: CipRequest, definitions: TagDefinition[]): Buffer {
  const isSystem = data.readUInt16LE(8) === SYSTEM_VARIABLE_KIND;
  const remainingDefinitions = definitions
    .filter(({ name }) => name.startsWith('_') === isSystem)
    .slice(data.readUInt32LE(0) - 1);
  const records: Buffer[] = [];
  let pageLength = 4;
  for (const definition of remainingDefinitions.slice(0, data.readUInt32LE(4))) {
    const instanceId = encodeUint32(definitions.indexOf(definition) + 1);
    const body = padToWord(
      Buffer.concat([encodeUint16(SYMBOL_CLASS), instanceId, encodeShortString(definition.name, 'utf8')]),
    );
    pageLength += 6 + body.length;
    if (pageLength > context.maxReplyDataLength) break;
    records.push(Buffer.concat([instanceId, encodeUint16(body.length), body]));
  }
  return Buffer.concat([
    encodeUint16(records.length, Number(records.length < remainingDefinitions.length)),
    ...records,
  ]);
}

/** The attributes of variables, and the Variable Type instances that describe their structures. */
export class VariableCatalog {
  /** Instance N is at index N - 1. */
  private readonly typeInstances: Buffer[] = [];
  private readonly instanceIdsByType = new Map<DataType, number>();

  encodeVariable(definition: TagDefinition): Buffer {
    const { dataType, dimensions } = definition;
    const typeInstanceId = this.registerStructure(dataType);
    const details =
      dimensions.length > 0
        ? [...dimensions, 0, 0, 0, typeInstanceId, ...listStartIndices(definition)]
        : [typeInstanceId, 0];
    return Buffer.concat([
      encodeUint32(getElementSize(dataType)),
      Buffer.from([...listTypeBytes(definition), 0]),
      encodeUint32(...details),
    ]);
  }

  findTypeInstance(instanceId: number): Buffer | undefined {
    return this.typeInstances[instanceId - 1];
  }

  /** Returns 0 for a type that is not a structure. */
  private registerStructure(dataType: DataType): number {
    const { type, members } = dataType;
    if (!members) return 0;
    let instanceId = this.instanceIdsByType.get(dataType);
    if (instanceId === undefined) {
      const firstMemberId = members.reduceRight(
        (nextId, member) => this.addTypeInstance(member, 0, nextId, this.registerStructure(member.dataType)),
        0,
      );
      instanceId = this.addTypeInstance(
        createTagDefinition(type.name, dataType),
        members.length,
        0,
        firstMemberId,
      );
      this.instanceIdsByType.set(dataType, instanceId);
    }
    return instanceId;
  }

  private addTypeInstance(
    definition: TagDefinition,
    memberCount: number,
    nextId: number,
    nestedId: number,
  ): number {
    return this.typeInstances.push(
      Buffer.concat([
        encodeUint32(getElementSize(definition.dataType)),
        Buffer.from([0, ...listTypeBytes(definition)]),
        encodeUint32(...definition.dimensions),
        encodeUint16(memberCount, 0, 0, 0),
        padToWord(encodeShortString(definition.name, 'utf8')),
        encodeUint32(nextId, nestedId, ...listStartIndices(definition)),
      ]),
    );
  }
}

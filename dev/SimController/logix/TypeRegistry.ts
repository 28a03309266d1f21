import { createHash } from 'node:crypto';

import {
  createTagDefinition,
  type DataType,
  type TagDefinition,
} from '@ferrule/mobile/src/controller/simulator/dataTypes';

import { DATA_TYPES } from '../dataTypes';
import { ABBREVIATED_STRUCTURE_TYPE, createAtomicCodec, getAtomicTypeCode } from '../server/atomicTypes';
import { alignOffset, encodeUint16 } from '../server/bytes';
import {
  BITS_PER_WORD,
  countElements,
  createStringCodec,
  createStructureCodec,
  type Member,
  type Template,
  type TypeLayout,
  type Variable,
} from './valueCodecs';

const STRUCTURE_FLAG = 0x8000;
const SHORT_STRING_TYPE = 0xda;
const FIRST_USER_TEMPLATE_ID = 0x100;
/** A predefined type's handle equals its template ID. */
export const PREDEFINED_TEMPLATE_IDS = new Map([
  ['COUNTER', 0xf82],
  ['TIMER', 0xf83],
  ['STRING', 0xfce],
]);

/** Identifies a type by its content, since equal types can be distinct objects. */
function getSignature(dataType: DataType): Buffer {
  return createHash('sha1').update(JSON.stringify(dataType)).digest();
}

/** Lays out data types as a Logix controller does. Template IDs are assigned in order of first use. */
export class TypeRegistry {
  private readonly layoutsByType = new Map<DataType, TypeLayout>();
  private readonly layoutsBySignature = new Map<string, TypeLayout>();
  private readonly templatesById = new Map<number, Template>();

  constructor(private readonly isMicro800: boolean) {}

  findTemplate(id: number): Template | undefined {
    return this.templatesById.get(id);
  }

  createVariable({ name, dataType, dimensions, isReadOnly }: TagDefinition): Variable {
    if (dataType.type.kind !== 'boolean' || dimensions.length === 0 || this.isMicro800)
      return { name, layout: this.getLayout(dataType), dimensions, isReadOnly };
    const wordCount = Math.ceil(countElements({ dimensions }) / BITS_PER_WORD);
    return {
      name,
      layout: this.getLayout(DATA_TYPES.DWORD),
      dimensions: [wordCount],
      isReadOnly,
      isPacked: true,
    };
  }

  private getLayout(dataType: DataType): TypeLayout {
    let layout = this.layoutsByType.get(dataType);
    if (layout) return layout;
    const signature = getSignature(dataType).toString('hex');
    layout = this.layoutsBySignature.get(signature) ?? this.createLayout(dataType);
    this.layoutsBySignature.set(signature, layout);
    this.layoutsByType.set(dataType, layout);
    return layout;
  }

  private createLayout(dataType: DataType): TypeLayout {
    const { type, members } = dataType;
    if (members) return this.createStructureLayout(dataType, members);
    if (type.kind !== 'string') {
      const codec = createAtomicCodec(type);
      const typeCode = getAtomicTypeCode(type);
      return {
        ...codec,
        typeCode,
        typeField: encodeUint16(typeCode),
        alignment: codec.byteSize,
        isInteger: type.kind === 'integer',
      };
    }
    const maxTextLength = type.maxByteLength;
    if (this.isMicro800) {
      const codec = createStringCodec(1 + maxTextLength, 1, maxTextLength);
      const typeCode = SHORT_STRING_TYPE;
      return { ...codec, typeCode, typeField: encodeUint16(typeCode), alignment: 1, maxTextLength };
    }
    const layout = this.createStructureLayout(dataType, [
      createTagDefinition('LEN', DATA_TYPES.DINT),
      createTagDefinition('DATA', DATA_TYPES.SINT, { dimensions: [maxTextLength] }),
    ]);
    return { ...layout, ...createStringCodec(layout.byteSize, 4, maxTextLength), maxTextLength };
  }

  private createStructureLayout(dataType: DataType, definitions: readonly TagDefinition[]): TypeLayout {
    const { name } = dataType.type;
    const predefinedId = PREDEFINED_TEMPLATE_IDS.get(name);
    const hasControlWord = predefinedId !== undefined && dataType.type.kind === 'structure';
    const members = hasControlWord
      ? this.layOutControlMembers(definitions)
      : this.layOutMembers(name, definitions);
    const alignment = Math.max(4, ...members.map(({ layout }) => layout.alignment));
    const template: Template = {
      id: predefinedId ?? FIRST_USER_TEMPLATE_ID + this.templatesById.size,
      handle: predefinedId ?? getSignature(dataType).readUInt16LE(0),
      name,
      byteSize: alignOffset(Math.max(1, ...members.map(getEndOffset)), alignment),
      members,
    };
    this.templatesById.set(template.id, template);
    return {
      ...createStructureCodec(template),
      typeCode: STRUCTURE_FLAG | template.id,
      typeField: encodeUint16(ABBREVIATED_STRUCTURE_TYPE, template.handle),
      alignment,
      template,
    };
  }

  /** Up to eight consecutive BOOL members share one hidden SINT. */
  private layOutMembers(typeName: string, definitions: readonly TagDefinition[]): Member[] {
    const members: Member[] = [];
    for (const definition of definitions) {
      const variable = this.createVariable(definition);
      const previous = members.at(-1);
      const offset = previous ? getEndOffset(previous) : 0;
      if (!isBitMember(definition)) {
        const alignment = Math.max(variable.layout.alignment, variable.dimensions.length > 0 ? 4 : 1);
        members.push({ ...variable, offset: alignOffset(offset, alignment) });
      } else if (previous?.bitIndex !== undefined && previous.bitIndex < 7) {
        members.push({ ...variable, offset: previous.offset, bitIndex: previous.bitIndex + 1 });
      } else {
        const hostName = `ZZZZZZZZZZ${typeName.slice(0, 10)}${members.length}`;
        members.push(this.createHost(hostName, DATA_TYPES.SINT, offset), {
          ...variable,
          offset,
          bitIndex: 0,
        });
      }
    }
    return members;
  }

  /** TIMER and COUNTER: a control word whose status bits descend from bit 31, then the DINT members. */
  private layOutControlMembers(definitions: readonly TagDefinition[]): Member[] {
    let wordCount = 0;
    let bitCount = 0;
    const members = definitions.map((definition) => ({
      ...this.createVariable(definition),
      ...(isBitMember(definition) ? { offset: 3, bitIndex: 7 - bitCount++ } : { offset: 4 * ++wordCount }),
    }));
    return [this.createHost('Control', DATA_TYPES.DINT, 0), ...members];
  }

  private createHost(name: string, dataType: DataType, offset: number): Member {
    return { name, layout: this.getLayout(dataType), dimensions: [], offset, isHost: true };
  }
}

function isBitMember({ dataType, dimensions }: TagDefinition): boolean {
  return dataType.type.kind === 'boolean' && dimensions.length === 0;
}

function getEndOffset(member: Member): number {
  return member.offset + member.layout.byteSize * countElements(member);
}

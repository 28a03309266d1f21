import { executeAttributeService } from '../server/attributeServices';
import { encodeUint16, encodeUint32 } from '../server/bytes';
import type { CipReply, CipRequest } from '../server/messages';
import { GeneralStatus } from '../server/status';
import { DIMENSION_COUNT_SHIFT } from './SymbolTable';
import { PREDEFINED_TEMPLATE_IDS } from './TypeRegistry';
import { countElements, type Template } from './valueCodecs';

const READ_TEMPLATE = 0x4c;
/** Attribute 4 counts this many bytes more than the definition holds. */
const DEFINITION_OVERHEAD = 23;
/** Controllers return undefined bytes after the last member name. */
const UNDEFINED_BYTES = Buffer.from('00c0cd433e', 'hex');

function encodeDefinition({ name, members }: Template): Buffer {
  const records = members.flatMap((member) => {
    const isArray = member.dimensions.length > 0;
    const info = isArray ? countElements(member) : (member.bitIndex ?? 0);
    const type = member.layout.typeCode | (Number(isArray) << DIMENSION_COUNT_SHIFT);
    return [encodeUint16(info, type), encodeUint32(member.offset)];
  });
  const predefinedName = name === 'STRING' ? 'ASCIISTRING82' : name;
  // A user-defined type's name is followed by two flag characters per member.
  const names = [
    PREDEFINED_TEMPLATE_IDS.has(name) ? predefinedName : `${name};n${'EA'.repeat(members.length)}`,
    ...members.map((member) => member.name),
  ];
  return Buffer.concat([...records, Buffer.from(`${names.join('\0')}\0`, 'latin1')]);
}

export function executeTemplateService(request: CipRequest, template: Template | undefined): CipReply {
  if (!template) return { status: GeneralStatus.pathDestinationUnknown };
  const definition = encodeDefinition(template);
  const wordCount = Math.ceil((definition.length + DEFINITION_OVERHEAD) / 4);
  if (request.service !== READ_TEMPLATE) {
    return executeAttributeService(request, {
      1: encodeUint16(template.handle),
      2: encodeUint16(template.members.length),
      3: encodeUint16(template.byteSize & 0xffff),
      4: encodeUint32(wordCount),
      5: encodeUint32(template.byteSize),
    });
  }
  const content = Buffer.concat([
    definition,
    Buffer.alloc(wordCount * 4 - definition.length, UNDEFINED_BYTES),
  ]);
  const offset = request.data.readUInt32LE(0);
  const requestedBytes = content.subarray(offset, offset + request.data.readUInt16LE(4));
  const data = requestedBytes.subarray(0, request.context.maxReplyDataLength);
  return {
    status: data.length < requestedBytes.length ? GeneralStatus.partialTransfer : GeneralStatus.success,
    data,
  };
}

import { defineBitField, defineIntField, FILE_TYPES, type Field, type FileType } from './fileTypes';

export interface DataFile {
  fileType: FileType;
  fileNumber: number;
  /** Present if the file type is addressed by slot. */
  slot?: number;
}

export interface Address extends DataFile {
  /** The element number, or the word number within `slot`. */
  index: number;
  field: Field;
}

export const MAX_FILE_NUMBER = 255;
const MAX_INDEX = 0xffff;
const BITS_PER_WORD = 16;
/** Prefix, file number, `:element`, `.member` and `/bit`. */
const ADDRESS_PATTERN = /^([A-Z_]+)(\d{1,3})?(?::(\d{1,5})(?:\.([A-Z]+|\d{1,3}))?)?(?:\/([A-Z]+|\d{1,5}))?$/;

function isNumeric(text: string): boolean {
  return /^\d/.test(text);
}

function selectMember({ element, elementSize }: FileType, name: string | undefined): Field | undefined {
  if (name === undefined) return element;
  if (!isNumeric(name)) return element.members?.get(name);
  return element.members && Number(name) * 2 < elementSize ? defineIntField(Number(name)) : undefined;
}

/** The numbered bits of a structure are those of its control word. */
function selectBit({ type, subElement, members }: Field, name: string): Field | undefined {
  if (!isNumeric(name)) return members?.get(name)?.type.kind === 'boolean' ? members.get(name) : undefined;
  const bitCount = type.kind === 'integer' ? type.byteSize * 8 : members ? BITS_PER_WORD : 0;
  return Number(name) < bitCount ? defineBitField(subElement, Number(name)) : undefined;
}

/** Parses an address in RSLogix 500 notation, in any letter case. Returns undefined if it is invalid. */
export function parseAddress(text: string): Address | undefined {
  const [, prefix, fileText, elementText, memberText, bitText] =
    ADDRESS_PATTERN.exec(text.toUpperCase()) ?? [];
  const fileType = FILE_TYPES.find((candidate) => candidate.prefix === prefix);
  if (!fileType) return undefined;
  const { fixedFileNumber, isBySlot } = fileType;
  const fileNumber = fileText === undefined ? fixedFileNumber : Number(fileText);
  if (
    fileNumber === undefined ||
    fileNumber > MAX_FILE_NUMBER ||
    fileNumber !== (fixedFileNumber ?? fileNumber)
  )
    return undefined;
  if (elementText === undefined ? prefix !== 'B' || bitText === undefined : Number(elementText) > MAX_INDEX)
    return undefined;

  const file = { fileType, fileNumber, slot: isBySlot ? Number(elementText) : undefined };
  const indexText = isBySlot ? memberText : elementText;
  // Without a word number, as in B3/20 and I:1/20, the bit number continues through the following words.
  if (indexText === undefined && bitText !== undefined && isNumeric(bitText)) {
    const bitNumber = Number(bitText);
    return {
      ...file,
      index: Math.floor(bitNumber / BITS_PER_WORD),
      field: defineBitField(0, bitNumber % BITS_PER_WORD),
    };
  }
  if (indexText !== undefined && !isNumeric(indexText)) return undefined;
  const member = selectMember(fileType, isBySlot ? undefined : memberText);
  const field = member && bitText !== undefined ? selectBit(member, bitText) : member;
  return field && { ...file, index: Number(indexText ?? 0), field };
}

export function formatFileName({ fileType, fileNumber }: DataFile): string {
  return fileType.fixedFileNumber === undefined ? `${fileType.prefix}${fileNumber}` : fileType.prefix;
}

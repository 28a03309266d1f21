import { readBit } from '../../bytes';
import { BOOL_TYPE } from '../../cip/elementaryTypes';
import { countElements } from '../../dimensions';
import type { ReadResult } from '../../drivers/Driver';
import { createMissingError, EthernetIpError } from '../../errors';
import { BITS_PER_WORD, BOOL_ARRAY_WORD, decodeElements, type DataType } from '../dataTypes';
import { MAX_ELEMENT_COUNT, type TagData } from '../../cip/tagServices';
import type { Selection } from './mergeMembers';

const TRUE_RESULT: ReadResult = { value: true, type: BOOL_TYPE };
const FALSE_RESULT: ReadResult = { value: false, type: BOOL_TYPE };
const MISSING_BIT_RESULT: ReadResult = {
  error: createMissingError('No such bit'),
};
const OVERSIZED_ARRAY_RESULT: ReadResult = {
  error: new EthernetIpError('protocol', 'This array is too large to read whole; add an index'),
};

/** Decodes the selected path from the element at `elementOffset`, whose length has been verified. */
export function extractValue(
  { target, variable, member }: Selection,
  elementType: DataType,
  data: TagData,
  elementOffset: number,
): ReadResult {
  const dataType = member ? member.declaration.dataType : elementType;
  const offset = member ? elementOffset + member.offset : elementOffset;
  const isIndexed = target.variable.indexCount > 0;
  let elementCount = 0;
  if (!isIndexed)
    elementCount = member ? countElements(member.declaration.dimensions) : (variable.elementCount ?? 0);

  let { bitIndex } = target;
  if (bitIndex !== undefined) {
    const { type } = dataType;
    if (elementCount > 0 || type.kind !== 'integer' || bitIndex >= type.byteSize * 8)
      return MISSING_BIT_RESULT;
  } else if (isIndexed && dataType === BOOL_ARRAY_WORD) bitIndex = target.index % BITS_PER_WORD;
  if (bitIndex !== undefined) return readBit(data.view, offset, bitIndex) ? TRUE_RESULT : FALSE_RESULT;

  if (elementCount > MAX_ELEMENT_COUNT) return OVERSIZED_ARRAY_RESULT;
  return {
    value: decodeElements(dataType, elementCount, data.view, offset, data.offset + data.length),
    type: dataType.type,
  };
}

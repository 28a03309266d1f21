import fc from 'fast-check';

import { parseAddress } from '../address';

/** File type code, file number, slot, index, sub-element, bit and type name. */
function summarizeAddress(text: string) {
  const address = parseAddress(text);
  if (!address) return undefined;
  const { fileType, fileNumber, slot, index, field } = address;
  return [fileType.code, fileNumber, slot, index, field.subElement, field.bitIndex, field.type.name];
}

const NONE = undefined;

describe('parseAddress', () => {
  it.each([
    ['N7:0', [0x89, 7, NONE, 0, 0, NONE, 'INT']],
    ['n255:255/15', [0x89, 255, NONE, 255, 0, 15, 'BOOL']],
    ['B3:1/4', [0x85, 3, NONE, 1, 0, 4, 'BOOL']],
    ['B3/20', [0x85, 3, NONE, 1, 0, 4, 'BOOL']],
    ['T4:2', [0x86, 4, NONE, 2, 0, NONE, 'TIMER']],
    ['T4:0.acc', [0x86, 4, NONE, 0, 2, NONE, 'INT']],
    ['T4:0.1', [0x86, 4, NONE, 0, 1, NONE, 'INT']],
    ['T4:0.ACC/3', [0x86, 4, NONE, 0, 2, 3, 'BOOL']],
    ['T4:0/DN', [0x86, 4, NONE, 0, 0, 13, 'BOOL']],
    ['T4:0.DN', [0x86, 4, NONE, 0, 0, 13, 'BOOL']],
    ['C5:1/15', [0x87, 5, NONE, 1, 0, 15, 'BOOL']],
    ['R6:0.POS', [0x88, 6, NONE, 0, 2, NONE, 'INT']],
    ['F8:0', [0x8a, 8, NONE, 0, 0, NONE, 'REAL']],
    ['ST9:0', [0x8d, 9, NONE, 0, 0, NONE, 'STRING']],
    ['L10:0/31', [0x91, 10, NONE, 0, 0, 31, 'BOOL']],
    ['S:1/13', [0x84, 2, NONE, 1, 0, 13, 'BOOL']],
    ['S2:1', [0x84, 2, NONE, 1, 0, NONE, 'INT']],
    ['I:4', [0x8c, 1, 4, 0, 0, NONE, 'INT']],
    ['I1:1.2/03', [0x8c, 1, 1, 2, 0, 3, 'BOOL']],
    ['O:1/17', [0x8b, 0, 1, 1, 0, 1, 'BOOL']],
    ['I_IMAGE:3/1', [0x83, 1, NONE, 3, 0, 1, 'BOOL']],
  ])('parses %s', (text, expectedSummary) => {
    expect(summarizeAddress(text)).toEqual(expectedSummary);
  });

  it.each(
    'N7 N:0 N256:0 N7:65536 N7:-1 N7:0/16 N7:0.4 N7/20 B3:1/16 B3/DN F8:0/1 ST9:0/1 T4:0.3 T4:0/ACC T4:0.CU T4:0.DN/0 S3:0 I2:0 I:1.X I:1.0/16 I:1/DN X7:0 Motor[3]'.split(
      ' ',
    ),
  )('rejects %s', (text) => {
    expect(parseAddress(text)).toBeUndefined();
  });

  it('gives the same bit for both notations of a bit file', () => {
    fc.assert(
      fc.property(fc.nat(255), fc.nat(255), fc.nat(15), (fileNumber, index, bitIndex) => {
        const expectedSummary = [0x85, fileNumber, NONE, index, 0, bitIndex, 'BOOL'];
        expect(summarizeAddress(`B${fileNumber}:${index}/${bitIndex}`)).toEqual(expectedSummary);
        expect(summarizeAddress(`b${fileNumber}/${index * 16 + bitIndex}`)).toEqual(expectedSummary);
      }),
    );
  });

  it('accepts only addresses that can be encoded and lie within one element', () => {
    const operand = fc.oneof(
      fc.nat(40).map(String),
      fc.nat(99_999).map(String),
      fc.constantFrom('', 'ACC', 'DN', 'X'),
    );
    const createPart = (separator: string) =>
      fc.option(
        operand.map((text) => separator + text),
        { nil: '', freq: 2 },
      );
    const prefix = fc.constantFrom('N7', 'B3', 'T4', 'L10', 'ST9', 'I', 'O', 'S', 'N');
    fc.assert(
      fc.property(fc.tuple(prefix, createPart(':'), createPart('.'), createPart('/')), (parts) => {
        const address = parseAddress(parts.join(''));
        fc.pre(address !== undefined);
        const { index, field, fileType } = address;
        expect(index).toBeLessThanOrEqual(0xffff);
        expect(field.subElement * 16 + (field.bitIndex ?? 0)).toBeLessThan(fileType.elementSize * 8);
      }),
      { numRuns: 500 },
    );
  });
});

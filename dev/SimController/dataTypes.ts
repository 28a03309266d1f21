import {
  BOOL,
  defineStructure,
  DINT,
  INT,
  LINT,
  REAL,
  STRING,
  TIMER,
  type DataType,
} from '@ferrule/mobile/src/controller/simulator/dataTypes';

function defineInteger(name: string, byteSize: 1 | 2 | 4 | 8, isSigned: boolean): DataType {
  return { type: { kind: 'integer', name, byteSize, isSigned } };
}

export function defineString(name: string, maxByteLength: number): DataType {
  return { type: { kind: 'string', name, maxByteLength, encoding: 'latin1' } };
}

/** Every predefined type that a simulated controller can serve. */
export const DATA_TYPES = {
  BOOL,
  SINT: defineInteger('SINT', 1, true),
  INT,
  DINT,
  LINT,
  USINT: defineInteger('USINT', 1, false),
  UINT: defineInteger('UINT', 2, false),
  UDINT: defineInteger('UDINT', 4, false),
  ULINT: defineInteger('ULINT', 8, false),
  REAL,
  LREAL: { type: { kind: 'float', name: 'LREAL', byteSize: 8 } },
  BYTE: defineInteger('BYTE', 1, false),
  WORD: defineInteger('WORD', 2, false),
  DWORD: defineInteger('DWORD', 4, false),
  LWORD: defineInteger('LWORD', 8, false),
  DT: defineInteger('DT', 8, true),
  LDT: defineInteger('LDT', 8, true),
  TIME32: defineInteger('TIME32', 4, true),
  TIME: defineInteger('TIME', 8, true),
  LTIME: defineInteger('LTIME', 8, true),
  /** Four bytes under a type code that CIP does not assign. */
  UNKNOWN: defineInteger('UNKNOWN', 4, false),
  STRING,
  TIMER,
  COUNTER: defineStructure('COUNTER', {
    PRE: DINT,
    ACC: DINT,
    CU: BOOL,
    CD: BOOL,
    DN: BOOL,
    OV: BOOL,
    UN: BOOL,
  }),
} satisfies Record<string, DataType>;

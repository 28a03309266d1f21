import type { IoPoint } from '@ferrule/mobile/src/domain/io/types';

/** A deterministic digital input for tests and benchmarks. */
export function createIoPoint(index: number, fields: Partial<IoPoint> = {}): IoPoint {
  return {
    id: `point-${index}`,
    tag: `PE_${index}`,
    address: `Local:${1 + (index >> 5)}:I.Data.${index % 32}`,
    terminal: `X${1 + (index >> 5)}:${1 + (index % 32)}`,
    cable: `W${100 + index}`,
    description: `Conveyor ${1 + (index >> 3)} photo eye ${1 + (index % 8)}`,
    plantCode: `=L3+CAB${1 + (index >> 7)}`,
    kind: 'DI',
    status: 'open',
    note: '',
    updatedAt: '2027-01-04T08:00:00.000Z',
    ...fields,
  };
}

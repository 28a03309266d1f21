import type { ControllerIdentity } from '../types';

type ProcessorStatus = Pick<ControllerIdentity, 'mode' | 'keySwitch'>;

export const STATUS_WORD_ADDRESS = 'S:1';
const MODE_MASK = 0x001f;
const MAJOR_FAULT_MASK = 0x2000;
const STATUS_BY_MODE_CODE: Record<number, ProcessorStatus> = {
  1: { mode: 'program', keySwitch: 'remote' },
  6: { mode: 'run', keySwitch: 'remote' },
  7: { mode: 'test', keySwitch: 'remote' },
  8: { mode: 'test', keySwitch: 'remote' },
  17: { mode: 'program', keySwitch: 'program' },
  30: { mode: 'run', keySwitch: 'run' },
};

export function decodeProcessorStatus(statusWord: number): ProcessorStatus {
  const status = STATUS_BY_MODE_CODE[statusWord & MODE_MASK] ?? {};
  return statusWord & MAJOR_FAULT_MASK ? { ...status, mode: 'fault' } : status;
}

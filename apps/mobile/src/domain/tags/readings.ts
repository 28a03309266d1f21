import type { ScalarValue, TagReading, TagValue } from './types';

export const PENDING_READING: TagReading = { status: 'pending' };

export function isScalarValue(value: TagValue): value is ScalarValue {
  return typeof value !== 'object';
}

/** True if both readings look the same on screen. Non-scalar values compare by identity. */
export function areReadingsEquivalent(left: TagReading, right: TagReading): boolean {
  if (left.status === 'unreadable' && right.status === 'unreadable') return left.reason === right.reason;
  if (left.status !== 'live' || right.status !== 'live') return left === right;
  return Object.is(left.value, right.value) && left.type.name === right.type.name;
}

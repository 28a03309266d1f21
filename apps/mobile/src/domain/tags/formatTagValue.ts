import { toHex } from '@exodus/bytes/hex.js';

import type { TagType, TypedValue } from './types';

export type Radix = 'decimal' | 'hex' | 'binary';

/** Returns the shortest decimal number that rounds to the same 32-bit float: 0.1, not 0.10000000149. */
function shortenFloat32(value: number): number {
  const float32 = Math.fround(value);
  if (!Number.isFinite(float32)) return float32;
  // Above the subnormal range, rounding to 6 digits preserves any shorter representation.
  for (let precision = Math.abs(float32) < 2 ** -126 ? 1 : 6; precision < 9; precision += 1) {
    const candidate = Number(float32.toPrecision(precision));
    if (Math.fround(candidate) === float32) return candidate;
  }
  return Number(float32.toPrecision(9));
}

function formatIntegerValue(value: number | bigint, byteSize: number, radix: Radix): string {
  if (radix === 'decimal') return String(value);
  const bits = BigInt.asUintN(byteSize * 8, BigInt(value));
  const digits =
    radix === 'hex'
      ? bits.toString(16).padStart(byteSize * 2, '0')
      : bits.toString(2).padStart(byteSize * 8, '0');
  return (radix === 'hex' ? '16#' : '2#') + digits.toUpperCase().replace(/.{4}(?=.)/g, '$&_');
}

/** Formats a value for display. Hexadecimal and binary use the notation of Studio 5000. */
export function formatTagValue({ value, type }: TypedValue, radix: Radix = 'decimal'): string {
  if (typeof value === 'boolean') return value ? 'On' : 'Off';
  if (typeof value === 'string') return JSON.stringify(value);
  if (typeof value === 'number' || typeof value === 'bigint') {
    if (type.kind === 'integer') return formatIntegerValue(value, type.byteSize, radix);
    const text = String(convertToNumber({ value, type }));
    return /^-?\d+$/.test(text) ? `${text}.0` : text;
  }
  if (value instanceof Uint8Array)
    return toHex(value)
      .toUpperCase()
      .replace(/..(?=.)/g, '$& ');
  return Array.isArray(value) ? '[…]' : '{…}';
}

/**
 * The number that limits and charts use: a BOOL is 0 or 1, and a REAL is the decimal number that the user sees,
 * so that a displayed 80.1 reaches a limit of 80.1. Undefined for other types.
 */
export function convertToNumber({ value, type }: TypedValue): number | undefined {
  if (typeof value === 'number')
    return type.kind === 'float' && type.byteSize === 4 ? shortenFloat32(value) : value;
  return typeof value === 'boolean' || typeof value === 'bigint' ? Number(value) : undefined;
}

export function formatTagType(type: TagType, dimensions: readonly number[]): string {
  return dimensions.length === 0 ? type.name : `${type.name}[${dimensions.join(',')}]`;
}

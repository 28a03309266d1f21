import type { DeviceIdentity } from './types';

type DiagnosticTone = 'success' | 'warning' | 'error' | 'muted';

/** One labelled value, for the screen and the report alike. */
export interface DiagnosticItem {
  label: string;
  value: string;
  detail?: string;
  tone?: DiagnosticTone;
}

export interface DiagnosticSection {
  title: string;
  items: DiagnosticItem[];
}

/** A finding that is shown above the values. */
export interface DiagnosticFinding {
  tone: 'warning' | 'error';
  title: string;
  message: string;
}

/** An undefined `value` is shown as "not reported". */
export function createItem(
  label: string,
  value: string | undefined,
  options: Pick<DiagnosticItem, 'detail' | 'tone'> = {},
): DiagnosticItem {
  return value === undefined ? { label, value: 'not reported', tone: 'muted' } : { label, value, ...options };
}

export function createFailureItem(label: string, reason: string): DiagnosticItem {
  return { label, value: 'unreadable', detail: reason, tone: 'error' };
}

export function listIdentityItems({ productName, revision, serial }: DeviceIdentity): DiagnosticItem[] {
  return [
    createItem('Product name', productName || undefined),
    createItem('Revision', revision),
    createItem('Serial', serial),
  ];
}

import { createChangeEntry } from '../changes/types';
import type { EditContext } from '../common/EditContext';
import { joinDetails } from '../common/format';
import type { Transaction } from '../project/transaction';
import { describeConditions } from './describeAlarms';
import { ALARM_SEVERITY_LABELS, type AlarmDefinition } from './types';

function describeDefinition(definition: AlarmDefinition): string {
  const { text, severity, kind, deadband } = definition;
  const conditions = describeConditions(definition).replace(/\s/g, ' ');
  return `${text} (${joinDetails(ALARM_SEVERITY_LABELS[severity], conditions, kind === 'analog' && `deadband ${deadband}`)})`;
}

function createChangeEdit(context: EditContext, text: string): Transaction['changeEntries'] {
  return { put: [createChangeEntry(context, { targetType: 'faults', text })] };
}

/** Returns undefined if `definition` equals `previous`. */
export function createSaveTransaction(
  context: EditContext,
  definition: AlarmDefinition,
  previous: AlarmDefinition | undefined,
): Transaction | undefined {
  const newText = describeDefinition(definition);
  const oldText = previous && describeDefinition(previous);
  if (newText === oldText) return undefined;
  return {
    alarmDefinitions: { put: [definition] },
    changeEntries: createChangeEdit(context, oldText ? `${oldText} → ${newText}` : `Added ${newText}`),
  };
}

export function createDeleteTransaction(context: EditContext, definition: AlarmDefinition): Transaction {
  return {
    alarmDefinitions: { remove: [definition.id] },
    changeEntries: createChangeEdit(context, `Deleted ${describeDefinition(definition)}`),
  };
}

import type { ColumnDefinition, TableDefinition } from '../table/types';
import { splitTerms } from '../table/vocabulary';
import { parseAlarmKind, parsePriorityNumber, parseSeverityTerm, parseTriggerState } from './faultValues';

function startsWithNumber(text: string): boolean {
  return /^[=\s]*[-+−]?[.,]?\d/.test(text);
}

function defineNumberColumn(label: string, names: string): ColumnDefinition {
  return { label, names: splitTerms(names), isNumeric: true, matchesValue: startsWithNumber };
}

export const FAULT_TABLE = {
  label: 'Faults',
  columns: {
    tagPath: {
      label: 'Tag',
      isRequired: true,
      names: splitTerms(
        'Tag path, Trigger tag, Triggervariable, PLC tag, Alarm tag, Tag name, IO tag, Variable, Symbol',
      ),
      fallbackNames:
        splitTerms(`Input, PLC address, Address, SPS-Adresse, Adresse, Trigger, Signal, Name, BMK,
        Betriebsmittelkennzeichen`),
    },
    text: {
      label: 'Text',
      isRequired: true,
      names:
        splitTerms(`Alarm text, Fault text, Message, Message text, Alarm message, Meldetext, Störtext, Störungstext,
        Meldung, Description, Beschreibung, Msg`),
      fallbackNames: splitTerms(
        'Comment, Kommentar, Alarm, Fault, Störung, Bezeichnung, Funktion, Alarm name, Name',
      ),
    },
    severity: {
      label: 'Severity',
      names: splitTerms(
        'Alarm priority, Priority, Class, Alarm class, Priorität, Klasse, Meldeklasse, Schweregrad, Schwere',
      ),
      fallbackNames: splitTerms('Typ, Type, Alarm type, Level, Category, Kategorie, Art, Stufe'),
      matchesValue: (text) => parseSeverityTerm(text) !== undefined || Boolean(parsePriorityNumber(text)),
    },
    kind: {
      label: 'Kind',
      fallbackNames: splitTerms('Alarm type, Type, Typ, Art, Signal type, Data type'),
      matchesValue: (text) => parseAlarmKind(text) !== undefined,
    },
    trigger: {
      label: 'Trigger',
      isNumeric: true,
      names: splitTerms(
        'Trigger value, Alarm value, Triggerwert, Auslösewert, Trigger mode, Condition, Bedingung',
      ),
      fallbackNames: splitTerms('Value, Wert, Active when, Active state, Alarm state, Auslöser'),
      matchesValue: (text) => startsWithNumber(text) || parseTriggerState(text) !== undefined,
    },
    ll: defineNumberColumn('LL', 'Low low, Lo lo, SP LL, UUGW, UGW2, Min min, Tief tief'),
    l: defineNumberColumn(
      'L',
      'Low, Lo, SP L, Lower limit, UGW, Unterer Grenzwert, Untergrenze, Min limit, Min alarm, Tief',
    ),
    h: defineNumberColumn(
      'H',
      'High, Hi, SP H, Upper limit, OGW, Oberer Grenzwert, Obergrenze, Max limit, Max alarm, Hoch',
    ),
    hh: defineNumberColumn('HH', 'High high, Hi hi, SP HH, OOGW, OGW2, Max max, Hoch hoch'),
    deadband: defineNumberColumn('Deadband', 'Dead band, Hysteresis, Hysterese, Totband'),
    triggerBit: defineNumberColumn('Trigger bit', 'Bit, Bit number'),
  },
} satisfies TableDefinition;

export type FaultColumn = keyof typeof FAULT_TABLE.columns;

import type { AlarmDefinition, AlarmSeverity } from '../../domain/alarms/types';
import { createTermLookup, splitWords } from '../table/vocabulary';

const lookUpSeverity = createTermLookup<AlarmSeverity>({
  fault: `Fault, Faults, Critical, High, Highest, Very high, Urgent, Emergency, Major, Error, Errors, Alarm, Alarms, Trip,
    Störung, Störungen, Störmeldung, Fehler, Kritisch, Hoch`,
  warning: 'Warning, Warnings, Warn, Medium, Med, Minor, Warnung, Warnungen, Mittel',
  info: `Info, Information, Low, Lowest, None, Event, Message, Notice, Status, Hinweis, Meldung, Betriebsmeldung,
    Betriebsmeldungen, Niedrig, Gering`,
});

/** Also accepts a numbered term, such as "2 - High". */
export function parseSeverityTerm(text: string): AlarmSeverity | undefined {
  return (
    lookUpSeverity(text) ??
    lookUpSeverity(
      splitWords(text)
        .filter((word) => !/^p?\d+$/.test(word))
        .join(''),
    )
  );
}

/** Converts the Logix and OPC UA scale of 1 to 1000. */
export function convertLogixSeverity(value: number): AlarmSeverity {
  if (value <= 250) return 'info';
  return value <= 500 ? 'warning' : 'fault';
}

export const parseAlarmKind = createTermLookup<AlarmDefinition['kind']>({
  digital: 'Digital, Discrete, Binary, Bool, Bit, DI, DO, ALMD, Binär, Bitmeldung',
  analog: 'Analog, Analogue, Limit, Real, AI, AO, ALMA, Grenzwert, Analogmeldung',
});

export const parseTriggerState = createTermLookup({
  on: 'True, On, Yes, High, Set, Rising, Rising edge, On rising edge, Wahr, Ein, An, Ja, Bei steigender Flanke',
  off: 'False, Off, No, Low, Falling, Falling edge, On falling edge, Falsch, Aus, Nein, Bei fallender Flanke',
});

/** Parses a priority such as `2` or `P2`. */
export function parsePriorityNumber(text: string): number | undefined {
  const digits = /^p?(\d{1,4})(?:[.,]0+)?$/i.exec(text)?.[1];
  return digits === undefined ? undefined : Number(digits);
}

import type { IoKind, IoStatus } from '../../domain/io/types';
import { getModuleChannelKind } from '../logix/moduleAddress';
import { createTermLookup, splitWords } from '../table/vocabulary';

/** What a kind cell says: a kind, one half of a kind, or that the signal is not wired. */
type KindTerm = IoKind | 'input' | 'output' | 'digital' | 'analog' | 'unwired';

const lookUpKindTerm = createTermLookup<KindTerm>({
  DI: 'DI, SDI, FDI, DIN, DE, BI, BE, Digital input, Digital in, Digitaleingang, Binäreingang',
  DO: 'DO, SDO, FDO, DQ, FDQ, DOUT, DA, BO, BA, RO, Digital output, Digital out, Digitalausgang, Binärausgang, Relaisausgang',
  AI: 'AI, SAI, FAI, AIN, AE, PT, PT100, PT1000, RTD, TC, Thermocouple, Analog input, Analog in, Analogeingang',
  AO: 'AO, SAO, AQ, AOUT, AA, Analog output, Analog out, Analogausgang',
  input: 'I, E, In, Input, Inputs, Eingang, Eingänge',
  output: 'O, Q, A, Out, Output, Outputs, Ausgang, Ausgänge',
  digital:
    'Digital, Dig, Digitaler, Digitale, Discrete, Binary, Binär, Binärer, Bool, Boolean, Bit, Relay, Relais',
  analog: 'Analog, Analogue, Ana, Analoger, Analoge, Real, Float, mA, 20mA, 10V',
  unwired:
    'ETH, MSG, MB, Modbus, Ethernet, Profibus, Profinet, Serial, Soft, Virtual, Internal, Intern, Memory, Merker',
});

export function parseKindTerm(text: string): KindTerm | undefined {
  const exactTerm = lookUpKindTerm(text);
  if (exactTerm) return exactTerm;
  // A single letter counts only as the whole cell: "2 A" is a current. "DI16" includes a channel count.
  const terms = new Set(
    splitWords(text).map((word) =>
      word.length > 1 ? lookUpKindTerm(word.replace(/^\d*x?([da][ioq])\d*$/, '$1')) : undefined,
    ),
  );
  if (terms.has('unwired')) return 'unwired';
  const findOnlyTerm = <Term extends KindTerm>(...candidates: Term[]) => {
    const presentTerms = candidates.filter((term) => terms.has(term));
    return presentTerms.length === 1 ? presentTerms[0] : undefined;
  };
  const signal = findOnlyTerm('digital', 'analog');
  const direction = findOnlyTerm('input', 'output');
  return (
    findOnlyTerm('DI', 'DO', 'AI', 'AO') ??
    (signal && direction ? composeKind(signal === 'analog', direction) : (direction ?? signal))
  );
}

export function composeKind(isAnalog: boolean, direction: 'input' | 'output'): IoKind {
  return `${isAnalog ? 'A' : 'D'}${direction === 'input' ? 'I' : 'O'}`;
}

/** IEC 61131 and Siemens addresses, SLC and MicroLogix bits, and Micro800 variables. */
const ADDRESS_PATTERNS: readonly (readonly [IoKind, RegExp])[] = [
  ['DI', /^(%?[IE]X? *\d+(\.\d+)+|I\d?:[\d.]+\/\d+|_IO_\w+_DI_\d+)$/i],
  ['DO', /^(%?[QA]X? *\d+(\.\d+)+|O\d?:[\d.]+\/\d+|_IO_\w+_DO_\d+)$/i],
  ['AI', /^(%?P?[IE][WD] *\d+(\.\d+)*(:P)?|_IO_\w+_AI_\d+)$/i],
  ['AO', /^(%?P?[QA][WD] *\d+(\.\d+)*(:P)?|_IO_\w+_AO_\d+)$/i],
];

/** Terminal plans give the address in parentheses after the card's pin: `-A1:3 (E0.2)`. */
const PARENTHESIZED_PATTERN = /\(([^()]+)\)/;

export function getAddressKind(address: string): IoKind | undefined {
  const text = PARENTHESIZED_PATTERN.exec(address)?.[1] ?? address;
  return getModuleChannelKind(text) ?? ADDRESS_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];
}

const lookUpStatus = createTermLookup<IoStatus>({
  checked: `Checked, OK, Okay, Yes, Y, X, 1, True, Done, Pass, Passed, Tested, Complete, Completed, Verified, Good,
    ✓, ✔, ✔️, ✅, ☑, √, Geprüft, Ja, J, Wahr, Erledigt, Getestet, Fertig, Bestanden, i.O., In Ordnung`,
  open: `Open, No, N, 0, False, Pending, To do, TBD, Unchecked, Untested, Not checked, Not tested, Not started,
    In progress, ☐, Offen, Nein, Falsch, Ungeprüft, Nicht geprüft, Ausstehend, In Arbeit`,
  na: `N/A, Not applicable, Not used, Not required, Unused, Spare, Entfällt, Reserve, n.z., n.v., Nicht zutreffend,
    Nicht relevant, Nicht anwendbar, Nicht belegt, Nicht vorhanden`,
  problem: `Problem, Fail, Failed, Fault, Faulty, Error, Issue, Defect, Defective, Bad, NOK, Not OK, ✗, ✘, ❌,
    Fehler, Fehlerhaft, Defekt, Mangel, Störung, n.i.O., Nicht OK, Nicht in Ordnung, Nicht bestanden`,
});

/** A checklist is often signed off with the date of the check. */
const DATE_PATTERN = /^\d{1,4}([./-])(\d{1,2}|[a-z]{3})\1\d{1,4}( [\d:]+)?$/i;

export function parseStatus(text: string): IoStatus | undefined {
  return lookUpStatus(text) ?? (DATE_PATTERN.test(text) ? 'checked' : undefined);
}

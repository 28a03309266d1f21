import type { TableDefinition } from '../table/types';
import { splitTerms } from '../table/vocabulary';
import { getAddressKind, parseKindTerm, parseStatus } from './ioValues';

export const IO_TABLE = {
  label: 'I/O points',
  columns: {
    tag: {
      label: 'Tag',
      isRequired: true,
      names:
        splitTerms(`Tag name, PLC tag, IO tag, DCS tag, Tag number, Tag no, Signal tag, Device tag, Instrument tag,
        Symbol, Symbol name, Symbolic address, Symbolische Adresse, Signal name, Variable, BMK,
        Betriebsmittelkennzeichen, Betriebsmittel, Messstelle`),
      fallbackNames: splitTerms(
        'Name, Signal, Device, Instrument, Point name, Alias, Kennzeichen, Gerät, KKS, AKZ',
      ),
    },
    address: {
      label: 'Address',
      names: splitTerms(
        'PLC address, IO address, Logical address, Adresse, SPS-Adresse, EA-Adresse, Operand, Alias for',
      ),
      fallbackNames: splitTerms('IO, EA, PLC, SPS, PLC IO, IO point, Point, Channel, Kanal, PLC tag'),
      matchesValue: (text) => getAddressKind(text) !== undefined,
    },
    kind: {
      label: 'Kind',
      names: splitTerms(
        'Signal type, IO type, Signaltyp, Signalart, EA-Typ, Type, Typ, Direction, Richtung, Art, IO, EA',
      ),
      fallbackNames: splitTerms('Signal'),
      matchesValue: (text) => !['digital', 'analog', undefined].includes(parseKindTerm(text)),
    },
    description: {
      label: 'Description',
      names:
        splitTerms(`Tag description, Signal description, Service description, Beschreibung, Funktionstext, Funktion,
        Bedeutung, Benennung, Service, Function, Function text, Bezeichnung, Comment, Kommentar`),
      fallbackNames: splitTerms(
        'Comments, Text, Klartext, Designation, Signal name, Name, Signal, Meldetext',
      ),
    },
    terminal: {
      label: 'Terminal',
      names: splitTerms('Panel main TB no, TB no, Terminals, Klemme, Klemmen, Anschluss, TB, Kl'),
      fallbackNames: splitTerms('Pin'),
    },
    cable: {
      label: 'Cable',
      names: splitTerms(
        'Cable tag, Cable name, Kabel, Kabelbezeichnung, Leitung, DCS wire no, Wire no, Wire tag, Wire, Cbl',
      ),
    },
    plantCode: {
      label: 'Plant code',
      names:
        splitTerms(`Anlagenkennzeichen, AKZ, KKS, Plant, Anlage, Area, Bereich, Zone, Cabinet, Panel no, Einbauort,
        Ortskennzeichen, Schaltschrank`),
      fallbackNames: splitTerms('Panel, Location, Ort, Schrank, Standort'),
    },
    status: {
      label: 'Status',
      names: splitTerms(
        'Loop check status, Check status, Checked, Check CPU, Loop check, Prüfstatus, Geprüft, Tested',
      ),
      fallbackNames: splitTerms('Check, Result, State, OK, Ergebnis, Zustand'),
      matchesValue: (text) => parseStatus(text) !== undefined,
      requiresMatchingValue: true,
    },
    note: {
      label: 'Note',
      names: splitTerms('Notes, Remarks, Remark, Bemerkung, Bemerkungen, Notiz, Anmerkung, Hinweis'),
      fallbackNames: splitTerms('Comment, Comments, Kommentar'),
    },
    terminalStrip: {
      label: 'Terminal strip',
      names: splitTerms('Terminal block, Klemmleiste, Klemmenleiste'),
    },
    rack: { label: 'Rack', names: splitTerms('Chassis, Baugruppenträger') },
    slot: { label: 'Slot', names: splitTerms('Steckplatz') },
    channel: {
      label: 'Channel',
      names: splitTerms('Point, Kanal, Ch'),
      fallbackNames: splitTerms('Bit, Pt'),
      matchesValue: (text) => /^[a-z ]*\d+$/i.test(text),
    },
    dataType: {
      label: 'Data type',
      names: splitTerms('Datentyp'),
      fallbackNames: splitTerms('Signal type, Signalart, Type, Typ, Signal'),
    },
    checkedAt: { label: 'Check time (UTC)', isInternal: true },
    checker: { label: 'Checker name', isInternal: true },
    checkSource: { label: 'Check source', isInternal: true },
    controllerSerial: { label: 'Controller serial', isInternal: true },
    observedValues: { label: 'Values seen', isInternal: true },
    observedPath: { label: 'Path seen', isInternal: true },
  },
} satisfies TableDefinition;

export type IoColumn = keyof typeof IO_TABLE.columns;

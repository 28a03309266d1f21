import { hasCheckRecord } from '../../domain/io/pointEdits';
import { IO_KINDS, type CheckRecord, type IoKind, type IoPoint } from '../../domain/io/types';
import { quoteCell, RowError, type RowReader } from '../table/RowReader';
import { createTermLookup, isPlaceholder } from '../table/vocabulary';
import type { IoColumn } from './ioTable';
import { composeKind, getAddressKind, parseKindTerm, parseStatus } from './ioValues';

export type ImportedPoint = Omit<IoPoint, 'id' | 'updatedAt' | 'photoFile'>;

/** A field is undefined where the file does not give it. */
export type IoRow = Pick<ImportedPoint, 'tag'> & Partial<ImportedPoint>;

type IoReader = RowReader<IoColumn>;

/** "16-Point Input Module", "8-Kanal Ausgangskarte". */
const CARD_DESCRIPTION_PATTERN =
  /\b\d{1,2}[- ]?(point|pt|channel|ch|kanal|fach).{0,60}(modul|card|karte|baugruppe)/i;

const parseCheckSource = createTermLookup<CheckRecord['source']>({
  live: 'live',
  simulator: 'simulator',
  manual: 'manual',
});

/** Rack, slot and channel give documentation only. Such an address must not start like a tag path. */
function readAddress(reader: IoReader): string | undefined {
  const address = reader.getIdentifier('address');
  if (address !== undefined) return address;
  const [slot, channel] = [reader.getText('slot'), reader.getText('channel')];
  if (slot === undefined || channel === undefined || isPlaceholder(slot)) return undefined;
  const position = [reader.getText('rack'), slot, channel].filter(Boolean).join('/');
  return /^\d/.test(position) ? position : `(${position})`;
}

function readTerminal(reader: IoReader): string | undefined {
  const strip = reader.getText('terminalStrip');
  const terminal = reader.getIdentifier('terminal');
  if (strip === undefined || terminal === undefined) return terminal ?? strip;
  return terminal.includes(':') || (/\D/.test(strip) && terminal.includes(strip))
    ? terminal
    : `${strip}:${terminal}`;
}

function findKind(term: string | undefined): IoKind | undefined {
  return IO_KINDS.find((kind) => kind === term);
}

/** Returns undefined only if the table has no column that could give the kind. */
function readKind(reader: IoReader, tag: string, address: string | undefined): IoKind | undefined {
  const text = reader.getText('kind');
  const term = text === undefined ? undefined : parseKindTerm(text);
  if (term === 'unwired') throw reader.createCellError('kind', 'is not wired I/O.');
  const addressKind = address === undefined ? undefined : getAddressKind(address);
  const cellKind = findKind(term);
  if (cellKind && addressKind && cellKind !== addressKind)
    reader.warnings.push(
      `The kind is ${cellKind}, but the address ${quoteCell(address ?? '')} suggests ${addressKind}.`,
    );
  if (cellKind) return cellKind;
  if (addressKind) return addressKind;

  if (term === 'input' || term === 'output') {
    const dataType = reader.getText('dataType') ?? '';
    return composeKind(
      parseKindTerm(dataType) === 'analog' || /^(u?d?int|word|lreal)$/i.test(dataType),
      term,
    );
  }
  // A bare `E1.0` or `A1.1` in the tag column is as likely a device as an address.
  const impliedKind =
    (/[%:]/.test(tag) ? getAddressKind(tag) : undefined) ??
    (reader.hasColumn('kind') || reader.layout.sheet.delimiter
      ? undefined
      : findKind(parseKindTerm(reader.layout.sheet.name)));
  if (impliedKind || (!reader.hasColumn('kind') && !reader.hasColumn('address'))) return impliedKind;
  if (text !== undefined) throw reader.createCellError('kind', 'is not known. Use DI, DO, AI or AO.');
  throw new RowError('The kind (DI, DO, AI or AO) is missing and does not follow from an address.');
}

function readCheckRecord(reader: IoReader): CheckRecord | undefined {
  const source = reader.getTerm('checkSource', parseCheckSource, 'live, simulator or manual');
  if (source === undefined) return undefined;
  const timeText = reader.getText('checkedAt') ?? reader.rejectMissing('checkedAt');
  const timeMs = /^\d{4}-.*T.*Z$/.test(timeText) ? Date.parse(timeText) : NaN;
  if (Number.isNaN(timeMs))
    throw reader.createCellError('checkedAt', 'is not a time such as 2027-01-04T08:00:00Z.');
  return {
    at: new Date(timeMs).toISOString(),
    checker: reader.getText('checker') ?? '',
    source,
    controllerSerial: reader.getText('controllerSerial'),
    observedValues: reader.getText('observedValues') ?? '',
    observedPath: reader.getText('observedPath'),
  };
}

export function parseIoRow(reader: IoReader): IoRow {
  const tag = reader.getIdentifier('tag');
  if (tag === undefined || /^[-–—]+$/.test(tag)) return reader.rejectMissing('tag');
  const address = readAddress(reader);
  const kind = readKind(reader, tag, address);
  const status = reader.getTerm('status', parseStatus, 'Open, Checked, N/A or Problem');
  const terminal = readTerminal(reader);
  const description = reader.getText('description');
  // A device list gives a card the kind of its channels, but nothing else that a signal would have.
  if (
    reader.hasColumn('address') &&
    !(address ?? terminal ?? status) &&
    CARD_DESCRIPTION_PATTERN.test(description ?? '')
  )
    throw new RowError(
      'This is an I/O card, not one of its signals. Give it an address to import it anyway.',
    );
  return {
    tag,
    address,
    kind,
    status,
    terminal,
    cable: reader.getIdentifier('cable'),
    description,
    plantCode: reader.getIdentifier('plantCode'),
    note: reader.getText('note'),
    check: status && hasCheckRecord(status) ? readCheckRecord(reader) : undefined,
  };
}

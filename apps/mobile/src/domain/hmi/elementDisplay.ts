import { clampNumber } from '../common/clampNumber';
import { joinDetails } from '../common/format';
import { convertToNumber, formatTagValue } from '../tags/formatTagValue';
import { isScalarValue } from '../tags/readings';
import type { TagReading, TypedValue } from '../tags/types';
import { describeButtonAction } from './buttonAction';
import { LAMP_COLOURS, type HmiElement } from './types';

/** What an element shows, on the screen and on paper. */
export interface ElementDisplay {
  /** `design` is the editor's preview, which has no value. */
  status: TagReading['status'] | 'simulated' | 'design';
  text: string;
  isLit: boolean;
  /** From 0 to 1, for a value with a bar. */
  barFraction?: number;
  /** A short line below the value. */
  note?: string;
  /** Set for a stale value. */
  readAtMs?: number;
}

const UNKNOWN_TEXT = '–';
/** The advance of a monospaced glyph in em, with tolerance. */
const CHARACTER_WIDTH_EM = 0.63;
const MIN_FONT_SIZE = 10;
export const UNIT_FONT_RATIO = 0.65;

export function getElementColour({ kind, colour }: HmiElement): string {
  return LAMP_COLOURS[kind === 'lamp' ? (colour ?? 'green') : 'blue'].hex;
}

function getStateText({ onText, offText }: HmiElement, isOn: boolean): string {
  return isOn ? onText?.trim() || 'On' : offText?.trim() || 'Off';
}

function computeBarFraction(
  { barMin = 0, barMax }: HmiElement,
  value: number | undefined,
): number | undefined {
  if (barMax === undefined || barMax <= barMin || value === undefined || Number.isNaN(value))
    return undefined;
  return clampNumber((value - barMin) / (barMax - barMin), 0, 1);
}

function formatElementValue(
  { decimalCount }: HmiElement,
  typedValue: TypedValue,
  value: number | undefined,
): string {
  if (decimalCount === undefined || value === undefined || typedValue.type.kind !== 'float')
    return formatTagValue(typedValue);
  return value.toFixed(decimalCount).replace(/^-(?=[0.]+$)/, '');
}

function createUnknownDisplay(status: ElementDisplay['status'], note: string): ElementDisplay {
  return { status, text: UNKNOWN_TEXT, isLit: false, note };
}

/** Only a live value lights an element, and an unknown value is never shown as 0 or Off. */
export function createReadingDisplay(element: HmiElement, reading: TagReading): ElementDisplay {
  if (reading.status === 'pending')
    return createUnknownDisplay('pending', element.tagPath ? 'not read' : 'no tag');
  if (reading.status === 'unreadable')
    return createUnknownDisplay('unreadable', reading.isMissing ? 'no such tag' : 'unreadable');
  const isToggle = element.kind === 'button' && element.writeText === undefined;
  if (!isScalarValue(reading.value) || (isToggle && typeof reading.value !== 'boolean'))
    return createUnknownDisplay('unreadable', 'wrong type');
  const { status } = reading;
  const readAtMs = status === 'stale' ? reading.readAtMs : undefined;
  const value = convertToNumber(reading);
  if (element.kind !== 'lamp') {
    const isLit = isToggle && status === 'live' && reading.value === true;
    return {
      status,
      readAtMs,
      isLit,
      text: formatElementValue(element, reading, value),
      barFraction: computeBarFraction(element, value),
    };
  }
  if (value === undefined) return createUnknownDisplay('unreadable', 'wrong type');
  if (Number.isNaN(value)) return createUnknownDisplay('unreadable', 'NaN');
  return {
    status,
    readAtMs,
    isLit: status === 'live' && value !== 0,
    text: getStateText(element, value !== 0),
  };
}

/** A lamp test: every lamp on, every digit 8 and every bar full. */
export function createSimulatedDisplay(element: HmiElement): ElementDisplay {
  const { kind, decimalCount = 1 } = element;
  const digits = decimalCount === 0 ? '888' : `888.${'8'.repeat(decimalCount)}`;
  return {
    status: 'simulated',
    isLit: true,
    text: kind === 'value' ? digits : getStateText(element, true),
    barFraction: computeBarFraction(element, Infinity),
  };
}

export function createDesignDisplay(element: HmiElement): ElementDisplay {
  return {
    ...createUnknownDisplay('design', element.tagPath || 'no tag'),
    barFraction: computeBarFraction(element, -Infinity),
  };
}

export function isValueUnknown({ status }: ElementDisplay): boolean {
  return status === 'stale' || status === 'pending' || status === 'unreadable';
}

/** Returns the largest font size at which `text` and `unit` fit on one line, or undefined if that is illegible. */
export function fitFontSize(
  text: string,
  unit: string | undefined,
  width: number,
  maxFontSize: number,
): number | undefined {
  const characterCount = text.length + (unit ? (unit.length + 1) * UNIT_FONT_RATIO : 0);
  const fontSize = Math.floor(Math.min(maxFontSize, width / (characterCount * CHARACTER_WIDTH_EM)));
  return fontSize >= MIN_FONT_SIZE ? fontSize : undefined;
}

/** Returns the line below a button's label. It omits an action that does not fit `width`, so that no value is cut. */
export function fitButtonCaption(
  element: HmiElement,
  display: ElementDisplay,
  width: number,
  fontSize: number,
): string {
  const hasState =
    display.status !== 'design' && (element.writeText === undefined || isValueUnknown(display));
  const stateText = hasState && (display.status === 'stale' ? 'stale' : (display.note ?? display.text));
  const caption = joinDetails(stateText, describeButtonAction(element));
  if (caption.length * CHARACTER_WIDTH_EM * fontSize <= width) return caption;
  return stateText || 'Write…';
}

import { PixelRatio, StyleSheet, View } from 'react-native';

import { StaleLabel } from '../../components/live/ReadingView';
import { Text } from '../../components/Text';
import { joinDetails } from '../../domain/common/format';
import type { Point } from '../../domain/common/geometry';
import {
  fitButtonCaption,
  fitFontSize,
  getElementColour,
  isValueUnknown,
  UNIT_FONT_RATIO,
  type ElementDisplay,
} from '../../domain/hmi/elementDisplay';
import { getElementTitle } from '../../domain/hmi/elements';
import { ELEMENT_INSET } from '../../domain/hmi/layout';
import type { HmiElement } from '../../domain/hmi/types';
import { applyAlpha, radius, spacing, useStyles, type Theme } from '../../theme';
import { Lamp } from './Lamp';

const PADDING_X = 9;
const PADDING_Y = 5;
const BAR_HEIGHT = 6;
const MIN_VALUE_HEIGHT = 24;
const MAX_TILE_FONT_SCALE = 1.3;
/** Holds "stale · 59 min", which also uses the right padding. */
const NOTE_WIDTH_EM = 7.7;

interface ElementTileProps {
  element: HmiElement;
  display: ElementDisplay;
  scale: Point;
}

/** A tile has a fixed size, so it applies the system font scale itself and budgets its lines. */
function createTextProps(scale: Point, baseFontSize: number, maxFontSize = Infinity) {
  const factor = scale.y * Math.min(PixelRatio.getFontScale(), MAX_TILE_FONT_SCALE);
  const fontSize = Math.min(baseFontSize * factor, maxFontSize);
  return { allowFontScaling: false, numberOfLines: 1, style: { fontSize, lineHeight: fontSize * 1.25 } };
}

function measureContent({ w, h }: HmiElement, scale: Point) {
  return {
    width: w * scale.x - 2 * (ELEMENT_INSET + PADDING_X + 1),
    height: h * scale.y - 2 * (ELEMENT_INSET + PADDING_Y + 1),
  };
}

function ButtonContent({ element, display, scale }: ElementTileProps) {
  const styles = useStyles(createStyles);
  const labelProps = createTextProps(scale, 13);
  const noteProps = createTextProps(scale, 11);
  const { width, height } = measureContent(element, scale);
  const labelHeight = height - noteProps.style.lineHeight;
  const color = isValueUnknown(display) ? 'stale' : 'main';
  return (
    <>
      <Text
        {...labelProps}
        variant="bodyStrong"
        color={color}
        numberOfLines={Math.max(1, Math.floor(labelHeight / labelProps.style.lineHeight))}
        style={[labelProps.style, styles.centeredText]}
      >
        {getElementTitle(element)}
      </Text>
      <Text {...noteProps} color={color} style={[noteProps.style, styles.centeredText]}>
        {fitButtonCaption(element, display, width, noteProps.style.fontSize)}
      </Text>
    </>
  );
}

function IndicatorContent({ element, display, scale }: ElementTileProps) {
  const styles = useStyles(createStyles);
  const { status, text, readAtMs, barFraction } = display;
  // The editor shows the tag in the value row, so that the label wraps as it does live.
  const note = status === 'design' ? undefined : display.note;
  const { width, height } = measureContent(element, scale);
  const textProps = createTextProps(scale, 12);
  const noteProps = createTextProps(scale, 11, width / NOTE_WIDTH_EM);
  const substituteProps = createTextProps(scale, 10);
  const { lineHeight } = textProps.style;
  const valueHeight = Math.max(MIN_VALUE_HEIGHT * scale.y, Math.min(height * 0.38, width * 0.3));
  const freeHeight = height - valueHeight - (note || readAtMs !== undefined ? noteProps.style.lineHeight : 0);
  const hasBar = barFraction !== undefined && freeHeight >= lineHeight + BAR_HEIGHT;
  const lampSize = element.kind === 'lamp' ? Math.round(valueHeight - 2) : 0;
  const fontSize =
    status !== 'design' &&
    fitFontSize(
      text,
      element.unit,
      width - (lampSize && lampSize + spacing.sm),
      valueHeight * (lampSize ? 0.66 : 0.86),
    );
  const colour = getElementColour(element);
  const textColor = isValueUnknown(display) ? 'stale' : 'main';
  return (
    <>
      <Text
        {...textProps}
        color="secondary"
        numberOfLines={Math.max(1, Math.floor((freeHeight - (hasBar ? BAR_HEIGHT : 0)) / lineHeight))}
      >
        {getElementTitle(element)}
      </Text>
      <View style={styles.reading}>
        <View style={[styles.valueRow, { height: valueHeight }]}>
          {lampSize > 0 && <Lamp display={display} colour={colour} size={lampSize} />}
          {fontSize ? (
            <Text
              variant="title"
              color={textColor}
              allowFontScaling={false}
              style={{ fontSize, lineHeight: valueHeight }}
            >
              {text}
              {element.unit ? (
                <Text
                  color="muted"
                  allowFontScaling={false}
                  style={{ fontSize: fontSize * UNIT_FONT_RATIO, lineHeight: valueHeight }}
                >
                  {` ${element.unit}`}
                </Text>
              ) : null}
            </Text>
          ) : (
            <Text
              {...substituteProps}
              color={isValueUnknown(display) ? 'stale' : 'muted'}
              numberOfLines={Math.max(1, Math.round(valueHeight / substituteProps.style.lineHeight))}
              style={[substituteProps.style, styles.substituteText]}
            >
              {status === 'design' ? joinDetails(display.note, element.unit) : 'Tap to read'}
            </Text>
          )}
        </View>
        {hasBar && (
          <View style={styles.barTrack}>
            <View
              style={[
                styles.bar,
                { width: `${barFraction * 100}%` },
                status !== 'stale' && { backgroundColor: colour },
              ]}
            />
          </View>
        )}
        {readAtMs !== undefined && (
          <StaleLabel {...noteProps} readAtMs={readAtMs} style={[noteProps.style, styles.staleLabel]} />
        )}
        {note ? (
          <Text {...noteProps} color={status === 'unreadable' ? 'error' : 'stale'}>
            {note}
          </Text>
        ) : null}
      </View>
    </>
  );
}

/** The drawing of one element. It fills its parent and has no behaviour. */
export function ElementTile(props: ElementTileProps) {
  const styles = useStyles(createStyles);
  const { element, display } = props;
  const isButton = element.kind === 'button';
  const colour = getElementColour(element);
  return (
    <View
      style={[
        styles.tile,
        isButton && styles.button,
        isValueUnknown(display) && styles.unknown,
        display.isLit && { borderColor: applyAlpha(colour, 0.8) },
      ]}
    >
      {display.isLit && (
        <View
          style={[StyleSheet.absoluteFill, { backgroundColor: applyAlpha(colour, isButton ? 0.4 : 0.14) }]}
        />
      )}
      {isButton ? <ButtonContent {...props} /> : <IndicatorContent {...props} />}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    tile: {
      flex: 1,
      justifyContent: 'space-between',
      margin: ELEMENT_INSET,
      paddingHorizontal: PADDING_X,
      paddingVertical: PADDING_Y,
      borderRadius: radius.md,
      borderWidth: 1,
      borderColor: colors.hairline,
      backgroundColor: colors.card,
      overflow: 'hidden',
    },
    button: {
      justifyContent: 'center',
      paddingVertical: 0,
      borderWidth: 2,
      borderBottomWidth: 4,
      borderColor: colors.accent,
      backgroundColor: colors.input,
    },
    // iOS draws a dashed border only if all sides have the same width.
    unknown: {
      borderWidth: 1,
      borderBottomWidth: 1,
      borderStyle: 'dashed',
      borderColor: colors.staleText,
      backgroundColor: colors.screen,
    },
    staleLabel: { marginRight: -PADDING_X },
    substituteText: { flex: 1, minWidth: 0 },
    centeredText: { textAlign: 'center' },
    reading: { paddingBottom: 2 },
    valueRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    barTrack: {
      height: BAR_HEIGHT,
      borderRadius: radius.pill,
      backgroundColor: colors.hairline,
      overflow: 'hidden',
    },
    bar: { height: BAR_HEIGHT, backgroundColor: colors.inactive },
  });

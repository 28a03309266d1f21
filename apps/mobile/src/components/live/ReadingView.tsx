import { StyleSheet, View, type TextProps } from 'react-native';

import { formatAge } from '../../domain/common/format';
import { formatTagValue, type Radix } from '../../domain/tags/formatTagValue';
import type { TagReading } from '../../domain/tags/types';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useTagReading } from '../../hooks/useTagReading';
import { Pill } from '../Pill';
import { Text } from '../Text';

const MAX_LARGE_VALUE_LENGTH = 14;
const MAX_SHORT_NAME_LENGTH = 24;

/** The word "stale" with the age of the value. */
export function StaleLabel({ readAtMs, ...props }: TextProps & { readAtMs: number }) {
  const ageMs = useCurrentTime() - readAtMs;
  return (
    <Text variant="caption" color="stale" {...props}>
      stale · {formatAge(ageMs)}
    </Text>
  );
}

/** The value that a card is about. A long one gets a smaller font, so that a number stays on one line. */
export function LargeValue({ text, isLive }: { text: string; isLive: boolean }) {
  return (
    <Text
      variant={text.length > MAX_LARGE_VALUE_LENGTH ? 'header' : 'title'}
      color={isLive ? 'main' : 'stale'}
    >
      {text}
    </Text>
  );
}

function renderReading(reading: TagReading, radix?: Radix) {
  switch (reading.status) {
    case 'pending':
      return <Text color="stale">–</Text>;
    case 'unreadable':
      return (
        <Text variant="caption" color="error" style={styles.text}>
          {reading.isMissing ? 'Not in controller' : reading.reason}
        </Text>
      );
    case 'stale':
      return (
        <>
          <Text color="stale" style={styles.text}>
            {formatTagValue(reading, radix)}
          </Text>
          <StaleLabel readAtMs={reading.readAtMs} />
        </>
      );
    case 'live':
      return typeof reading.value === 'boolean' ? (
        <Pill label={formatTagValue(reading)} tone={reading.value ? 'success' : 'neutral'} />
      ) : (
        <Text variant="bodyStrong" style={styles.text}>
          {formatTagValue(reading, radix)}
        </Text>
      );
  }
}

/** A value for the end of a row that wraps: live, stale, or unreadable with the reason. It is never cut. */
export function ReadingView({ reading, radix }: { reading: TagReading; radix?: Radix }) {
  return <View style={styles.container}>{renderReading(reading, radix)}</View>;
}

/** Lays out the name that precedes a ReadingView. A long name leaves room beside it only for a short value. */
export function getNameStyle(name: string) {
  return name.length > MAX_SHORT_NAME_LENGTH ? styles.longName : styles.shortName;
}

/** Polls `path` and shows its value. A change re-renders this component only. */
export function LiveValue({ path, radix }: { path: string; radix?: Radix }) {
  return <ReadingView reading={useTagReading(path)} radix={radix} />;
}

const styles = StyleSheet.create({
  shortName: { flexGrow: 1, flexBasis: '50%' },
  longName: { flexGrow: 1, flexBasis: '75%' },
  container: { maxWidth: '100%', marginLeft: 'auto', alignItems: 'flex-end' },
  text: { maxWidth: '100%', textAlign: 'right' },
});

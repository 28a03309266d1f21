import { StyleSheet, View } from 'react-native';

import { formatDuration } from '../../domain/common/format';
import { formatTagValue, type Radix } from '../../domain/tags/formatTagValue';
import type { TagReading } from '../../domain/tags/types';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useTagReading } from '../../hooks/useTagReading';
import { Pill } from '../Pill';
import { Text } from '../Text';

/** The word "stale" with the age of the value. */
export function StaleLabel({ readAtMs }: { readAtMs: number }) {
  const ageMs = Math.max(1000, useCurrentTime() - readAtMs);
  return (
    <Text variant="caption" color="stale">
      stale · {formatDuration(ageMs)}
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

/** A value for the trailing edge of a row: live, stale, or unreadable with the reason. It wraps and is never cut. */
export function ReadingView({ reading, radix }: { reading: TagReading; radix?: Radix }) {
  return <View style={styles.container}>{renderReading(reading, radix)}</View>;
}

/** Polls `path` and shows its value. A change re-renders this component only. */
export function LiveValue({ path, radix }: { path: string; radix?: Radix }) {
  return <ReadingView reading={useTagReading(path)} radix={radix} />;
}

const styles = StyleSheet.create({
  container: { maxWidth: '50%', alignItems: 'flex-end' },
  text: { maxWidth: '100%', textAlign: 'right' },
});

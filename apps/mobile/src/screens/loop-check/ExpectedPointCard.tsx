import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IoPointSummary } from '../../components/io/IoPointSummary';
import { IoStatusPill } from '../../components/io/IoStatusIcon';
import { LargeValue, StaleLabel } from '../../components/live/ReadingView';
import { Sheet } from '../../components/overlay/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { joinDetails } from '../../domain/common/format';
import { getLivePath } from '../../domain/io/livePath';
import { describeObservation } from '../../domain/io/loop-check/checkEvidence';
import { getPointLabel } from '../../domain/io/pointLabel';
import { IO_KIND_LABELS, type IoKind, type IoPoint } from '../../domain/io/types';
import { formatTagValue } from '../../domain/tags/formatTagValue';
import { useIsLive } from '../../hooks/useConnection';
import { useSession } from '../../hooks/useSession';
import { radius, spacing, useStyles, type Theme } from '../../theme';
import { useWatcherState } from './useWatcherState';

const INSTRUCTIONS: Record<IoKind, string> = {
  DI: 'Operate now',
  AI: 'Vary the signal now',
  DO: 'Switch it and watch the device',
  AO: 'Set a value and measure it',
};

/** A higher card would push the warning about swapped wires out of view. */
const MAX_LARGE_TITLE_LENGTH = 40;

interface ExpectedPointProps {
  point: IoPoint;
}

function ExpectedValue({ point }: ExpectedPointProps) {
  const reading = useWatcherState((state) => state.expectedReading);
  const isLive = useIsLive();
  const path = getLivePath(point);
  if (!path) return <Text color="muted">No live value: this point has no controller path.</Text>;
  switch (reading.status) {
    case 'pending':
      return <Text color="muted">{isLive ? 'Reading…' : 'Connect to see the live value.'}</Text>;
    case 'unreadable':
      return (
        <Text color="error">{reading.isMissing ? `${path} is not in the controller` : reading.reason}</Text>
      );
    case 'stale':
      return (
        <>
          <LargeValue text={formatTagValue(reading)} isLive={false} />
          <StaleLabel readAtMs={reading.readAtMs} />
        </>
      );
    case 'live':
      return <LargeValue isLive text={formatTagValue(reading)} />;
  }
}

/** The point under test, with its live value and everything seen of it. It opens the point's documentation. */
export function ExpectedPointCard({ point }: ExpectedPointProps) {
  const styles = useStyles(createStyles);
  const { loopCheck } = useSession();
  const observation = useWatcherState((state) => state.watch.observation);
  const readingStatus = useWatcherState((state) => state.expectedReading.status);
  const isWatched = useIsLive() && getLivePath(point) !== undefined && readingStatus !== 'unreadable';
  const [isSummaryOpen, setIsSummaryOpen] = useState(false);
  // The change of an output bit says nothing about its wiring, so only an input is presented as a success.
  const isChangeSeen = point.kind === 'DI' && observation.trace !== undefined;
  const title = getPointLabel(point);
  const isTitleLong = title.length > MAX_LARGE_TITLE_LENGTH;
  const instruction = isWatched ? INSTRUCTIONS[point.kind] : 'Check by hand';
  return (
    <>
      <Touchable accessibilityHint="Shows the documentation and photo" onPress={() => setIsSummaryOpen(true)}>
        <Card style={[styles.card, isChangeSeen && styles.changedCard]}>
          <View style={styles.header}>
            {isChangeSeen && <Icon name="checkmark-circle" size={18} color="success" />}
            <Text variant="label" color={isChangeSeen ? 'success' : 'muted'} style={styles.instruction}>
              {isChangeSeen ? 'Change seen' : instruction}
            </Text>
            {point.status !== 'open' && <IoStatusPill status={point.status} />}
            <Icon name={point.photoFile ? 'image-outline' : 'information-circle-outline'} color="muted" />
          </View>
          <Text variant={isTitleLong ? 'bodyStrong' : 'sheetTitle'} numberOfLines={3}>
            {title}
          </Text>
          <Text color="secondary">
            {joinDetails(
              point.description ? point.tag : IO_KIND_LABELS[point.kind],
              point.terminal,
              point.cable && `cable ${point.cable}`,
            )}
          </Text>
          {point.note ? (
            <Text variant="caption" numberOfLines={isTitleLong ? 1 : 2}>
              {point.note}
            </Text>
          ) : null}
          <View style={styles.values}>
            <ExpectedValue point={point} />
            {observation.trace || observation.range ? (
              <Text
                variant="bodyStrong"
                color={isChangeSeen ? 'success' : 'secondary'}
                style={styles.observation}
              >
                {describeObservation(observation)}
              </Text>
            ) : (
              readingStatus === 'live' && <Text color="muted">no change yet</Text>
            )}
          </View>
        </Card>
      </Touchable>
      {isSummaryOpen && (
        <Sheet
          label={IO_KIND_LABELS[point.kind]}
          title={point.tag}
          onClose={() => setIsSummaryOpen(false)}
          footer={<Button label="Mark as N/A" onPress={() => loopCheck.markPoint(point.id, 'na')} />}
        >
          <IoPointSummary point={point} />
        </Sheet>
      )}
    </>
  );
}

const createStyles = ({ tones }: Theme) =>
  StyleSheet.create({
    card: { gap: spacing.xs, paddingHorizontal: spacing.lg, borderRadius: radius.lg },
    changedCard: { backgroundColor: tones.success.fill, borderColor: tones.success.solid },
    header: { minHeight: 22, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    instruction: { flex: 1 },
    values: {
      minHeight: 32,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.md,
    },
    observation: { flexShrink: 1 },
  });

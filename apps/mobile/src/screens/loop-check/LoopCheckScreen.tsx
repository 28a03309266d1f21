import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { LoadingState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ChangedOutputsNotice, showChangedOutputs } from '../../components/io/ChangedOutputs';
import { IoFilterSheet } from '../../components/io/IoFilterSheet';
import { ConnectionStrip } from '../../components/live/ConnectionStrip';
import { Sheet } from '../../components/overlay/Sheet';
import { showToast } from '../../components/overlay/Toast';
import { Screen, ScrollColumn } from '../../components/Screen';
import { SplitView, useSidebarWidth } from '../../components/SplitView';
import type { CheckSequence } from '../../domain/io/loop-check/checkSequence';
import { DEFAULT_IO_QUERY } from '../../domain/io/pointQuery';
import { IO_STATUS_LABELS } from '../../domain/io/types';
import { useDeferredMount } from '../../hooks/useDeferredMount';
import { useIsScreenFocused } from '../../hooks/useScreenVisibility';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useSession } from '../../hooks/useSession';
import { spacing } from '../../theme';
import { ExpectedPointCard } from './ExpectedPointCard';
import { SequenceEnd } from './SequenceEnd';
import { SequenceList } from './SequenceList';
import { SequenceProgress } from './SequenceProgress';
import { SignalActivities, UnexpectedChangeNotice } from './SignalActivities';
import { SignalControl } from './SignalControl';
import { VerdictButtons } from './VerdictButtons';
import { WatchGapNotice } from './WatchGapNotice';

const SCREEN_PROPS = { title: 'Loop check', backHref: '/project/io', layout: 'fill' } as const;

/**
 * Watches while the screen is focused. Every way of leaving (back button, Android back, swipe, another tab) ends
 * the focus, so the outputs left changed are listed then.
 */
function useCheckSequence(): CheckSequence | undefined {
  const session = useSession();
  const isMounted = useDeferredMount();
  const isFocused = useIsScreenFocused() && isMounted;
  const sequence = useStore(session.loopCheck.state, (state) => state.sequence);
  const needsSequence = isFocused && !sequence;
  useEffect(() => {
    if (needsSequence) session.loopCheck.startSequence(DEFAULT_IO_QUERY);
  }, [session, needsSequence]);
  useEffect(() => {
    if (!isFocused) return;
    const stopWatching = session.loopCheck.startWatching();
    return () => {
      stopWatching();
      showChangedOutputs(session);
    };
  }, [session, isFocused]);
  useEffect(() => () => session.loopCheck.endSequence(), [session]);
  return isMounted ? sequence : undefined;
}

function UndoButton() {
  const { loopCheck } = useSession();
  const undoPoint = useStore(loopCheck.state, (state) => state.undoPoint);
  const undoLastMark = () => {
    loopCheck.undoLastMark();
    if (undoPoint) showToast(`${undoPoint.tag} is ${IO_STATUS_LABELS[undoPoint.status]} again`);
  };
  return (
    <IconButton
      icon="arrow-undo-outline"
      label="Undo last result"
      disabled={!undoPoint}
      onPress={undoLastMark}
    />
  );
}

export function LoopCheckScreen() {
  const { loopCheck } = useSession();
  const isTablet = useIsTablet();
  const sidebarWidth = useSidebarWidth();
  const sequence = useCheckSequence();
  const [openSheet, setOpenSheet] = useState<'filter' | 'points'>();
  if (!sequence) {
    return (
      <Screen {...SCREEN_PROPS}>
        <LoadingState label="Preparing the list…" />
      </Screen>
    );
  }

  const point = sequence.points[sequence.index];
  const hasPoints = sequence.points.length > 0;
  const closeSheet = () => setOpenSheet(undefined);
  const selectIndex = (index: number) => {
    closeSheet();
    loopCheck.selectIndex(index);
  };
  const content = (
    <ScrollColumn key={point?.id}>
      {point && <ExpectedPointCard point={point} />}
      {point && <UnexpectedChangeNotice expectedPoint={point} />}
      {point && <WatchGapNotice />}
      <ChangedOutputsNotice />
      {point ? (
        <SignalActivities />
      ) : (
        <SequenceEnd sequence={sequence} onChangeFilter={() => setOpenSheet('filter')} />
      )}
    </ScrollColumn>
  );

  return (
    <Screen
      {...SCREEN_PROPS}
      toolbar={hasPoints && <SequenceProgress sequence={sequence} />}
      footer={
        <>
          {point && (
            <View key={point.id} style={[styles.controls, isTablet && styles.wideControls]}>
              <View style={isTablet && [styles.wideSignalControl, { width: sidebarWidth }]}>
                <SignalControl point={point} />
              </View>
              <View style={isTablet && styles.wideVerdicts}>
                <VerdictButtons point={point} />
              </View>
            </View>
          )}
          <ConnectionStrip />
        </>
      }
      actions={
        <>
          <UndoButton />
          {!isTablet && (
            <IconButton
              icon="list"
              label="Go to a point"
              disabled={!hasPoints}
              onPress={() => setOpenSheet('points')}
            />
          )}
          <IconButton icon="funnel-outline" label="Filter" onPress={() => setOpenSheet('filter')} />
        </>
      }
    >
      {isTablet && hasPoints ? (
        <SplitView sidebar={<SequenceList sequence={sequence} onSelect={selectIndex} />}>{content}</SplitView>
      ) : (
        content
      )}
      {openSheet === 'filter' && (
        <IoFilterSheet
          query={sequence.query}
          onApply={(query) => loopCheck.startSequence(query)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'points' && (
        <Sheet layout="fill" title="Go to a point" onClose={closeSheet}>
          <SequenceList sequence={sequence} onSelect={selectIndex} />
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm },
  wideControls: { flexDirection: 'row', gap: spacing.lg },
  wideSignalControl: { justifyContent: 'flex-end' },
  wideVerdicts: { flex: 1 },
});

import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { navigateBack } from '../../components/actions/navigation';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { GroupedList } from '../../components/list/GroupedList';
import { IconButton } from '../../components/IconButton';
import { showMenu } from '../../components/overlay/dialogs';
import { Pill } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import { SplitView } from '../../components/SplitView';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatCount, formatDateTime } from '../../domain/common/format';
import type { TrendSession } from '../../domain/trends/types';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useProjectState, useSession } from '../../hooks/useSession';
import { createSelectedRowStyle, spacing, useStyles, type Theme } from '../../theme';
import { describeLogSize, getLogStatus } from './logText';
import { LogViewer } from './LogViewer';
import { useLogActions } from './useLogActions';

const TRENDS_HREF = '/live/trends';

interface LogRowProps {
  log: TrendSession;
  isSelected: boolean;
  onOpen: () => void;
}

function LogRow({ log, isSelected, onOpen }: LogRowProps) {
  const styles = useStyles(createStyles);
  const { logFiles } = useSession().trends;
  const { shareLog, deleteLog } = useLogActions();
  const title = formatDateTime(log.startedAt);
  const status = getLogStatus(log);
  const showActions = () =>
    showMenu(title, [
      { label: 'Open in chart', icon: 'pulse-outline', onSelect: onOpen },
      { label: 'Share', icon: 'share-outline', onSelect: () => shareLog(log) },
      { label: 'Delete', icon: 'trash-outline', isDestructive: true, onSelect: () => deleteLog(log) },
    ]);
  return (
    <View style={[styles.row, isSelected && styles.selectedRow]}>
      <Touchable onPress={onOpen} style={styles.content}>
        <Text>{title}</Text>
        <Text variant="caption" numberOfLines={2}>
          {log.tagPaths.join(', ')}
        </Text>
        <View style={styles.details}>
          <Text variant="caption">{describeLogSize(log, logFiles.listFiles(log))}</Text>
          {status && <Pill label={status.label} tone={status.tone} />}
          {log.isSimulated && <Pill label="Simulator" />}
        </View>
      </Touchable>
      <IconButton icon="ellipsis-horizontal" label={`Actions for ${title}`} onPress={showActions} />
    </View>
  );
}

export function LogListScreen() {
  const isTablet = useIsTablet();
  const storedLogs = useProjectState((state) => state.trendSessions);
  const [selectedLogId, setSelectedLogId] = useState<string>();
  const selectedLog = storedLogs.find(({ id }) => id === selectedLogId);
  const openLog = ({ id }: TrendSession) =>
    isTablet ? setSelectedLogId(id) : router.push(`/live/logs/${id}`);

  if (storedLogs.length === 0) {
    return (
      <Screen title="Logs" backHref={TRENDS_HREF}>
        <EmptyState
          icon="document-text-outline"
          title="No logs yet"
          message="Switch on “Log to CSV” under Trends to keep every sample in a file."
        >
          <Button variant="primary" label="Go to Trends" onPress={() => navigateBack(TRENDS_HREF)} />
        </EmptyState>
      </Screen>
    );
  }
  const list = (
    <GroupedList
      data={[...storedLogs].reverse()}
      keyExtractor={({ id }) => id}
      renderRow={(log) => (
        <LogRow log={log} isSelected={isTablet && log === selectedLog} onOpen={() => openLog(log)} />
      )}
    />
  );
  return (
    <Screen
      title="Logs"
      subtitle={formatCount(storedLogs.length, 'log')}
      backHref={TRENDS_HREF}
      layout="fill"
    >
      {isTablet ? (
        <SplitView sidebar={list}>
          {selectedLog ? (
            <LogViewer key={selectedLog.id} log={selectedLog} />
          ) : (
            <EmptyState
              icon="pulse-outline"
              title="No log selected"
              message="Select a log to see its chart."
            />
          )}
        </SplitView>
      ) : (
        list
      )}
    </Screen>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
    selectedRow: createSelectedRowStyle(colors),
    content: { flex: 1, gap: 2, paddingLeft: spacing.md, paddingVertical: spacing.sm },
    details: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.sm,
      rowGap: spacing.xs,
    },
  });

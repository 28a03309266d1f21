import { router, useLocalSearchParams } from 'expo-router';

import { navigateBack } from '../../components/actions/navigation';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { formatDateTime } from '../../domain/common/format';
import { useProjectState } from '../../hooks/useSession';
import { LogViewer } from './LogViewer';
import { useLogActions } from './useLogActions';

const LIST_HREF = '/live/logs';

export function LogScreen() {
  const { logId } = useLocalSearchParams<{ logId: string }>();
  const log = useProjectState((state) => state.trendSessions.find(({ id }) => id === logId));
  const { deleteLog } = useLogActions();
  if (!log) {
    return (
      <Screen title="Log" backHref={LIST_HREF}>
        <EmptyState icon="trash-outline" title="This log has been deleted">
          <Button variant="primary" label="Show all logs" onPress={() => router.dismissTo(LIST_HREF)} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      title="Log"
      subtitle={formatDateTime(log.startedAt)}
      backHref={LIST_HREF}
      layout="fill"
      actions={
        <IconButton
          icon="trash-outline"
          label="Delete log"
          onPress={async () => (await deleteLog(log)) && navigateBack(LIST_HREF)}
        />
      }
    >
      <LogViewer key={log.id} log={log} />
    </Screen>
  );
}

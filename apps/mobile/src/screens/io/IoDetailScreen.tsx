import { router, useLocalSearchParams } from 'expo-router';

import { navigateBack } from '../../components/actions/navigation';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ConnectionStrip } from '../../components/live/ConnectionStrip';
import { Screen } from '../../components/Screen';
import { useProjectState } from '../../hooks/useSession';
import { IoDetail, StatusControl } from './IoDetail';

const LIST_HREF = '/project/io';

export function IoDetailScreen() {
  const { pointId } = useLocalSearchParams<{ pointId: string }>();
  const point = useProjectState((state) => state.ioPoints.find(({ id }) => id === pointId));
  if (!point) {
    return (
      <Screen title="I/O point" backHref={LIST_HREF}>
        <EmptyState
          icon="trash-outline"
          title="This point has been deleted"
          message="Its history is still in the Change Log."
        >
          <Button variant="primary" label="Open the I/O List" onPress={() => router.dismissTo(LIST_HREF)} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      title={point.tag}
      backHref={LIST_HREF}
      footer={
        <>
          <StatusControl point={point} />
          <ConnectionStrip />
        </>
      }
    >
      <IoDetail key={point.id} point={point} onDeleted={() => navigateBack(LIST_HREF)} />
    </Screen>
  );
}

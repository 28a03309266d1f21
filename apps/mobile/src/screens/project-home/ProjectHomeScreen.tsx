import { router } from 'expo-router';
import { useState } from 'react';

import { Button, ButtonRow } from '../../components/Button';
import { Card } from '../../components/Card';
import { HeroButton } from '../../components/HeroButton';
import { IconButton } from '../../components/IconButton';
import { IoStatusBar } from '../../components/IoStatusBar';
import { ConnectionSheet } from '../../components/live/ConnectionSheet';
import { ConnectionStrip } from '../../components/live/ConnectionStrip';
import { describeProjectTarget } from '../../components/live/connectionText';
import { showMenu } from '../../components/overlay/dialogs';
import { Screen, ScrollColumn } from '../../components/Screen';
import { SplitView } from '../../components/SplitView';
import { Text } from '../../components/Text';
import { formatCount, formatInteger, joinDetails } from '../../domain/common/format';
import { countIoStatuses } from '../../domain/io/statusCounts';
import { useConnectionState } from '../../hooks/useConnection';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useProjectState } from '../../hooks/useSession';
import { useProjectActions } from '../projects/useProjectActions';
import { SectionList } from './SectionList';

function IoProgressCard() {
  const points = useProjectState((state) => state.ioPoints);
  const counts = countIoStatuses(points);
  return (
    <Card>
      <IoStatusBar counts={counts} />
      <Text variant="caption">
        {points.length === 0
          ? 'No I/Os'
          : joinDetails(
              `${formatInteger(counts.checked)} of ${formatInteger(points.length)} checked`,
              counts.problem > 0 && formatCount(counts.problem, 'problem'),
            )}
      </Text>
      <ButtonRow>
        {points.length === 0 ? (
          <Button
            isStretched
            icon="download-outline"
            label="Import an I/O list"
            onPress={() => router.push('/project/import?type=io')}
          />
        ) : (
          <Button
            isStretched
            icon="checkmark-done"
            label="Loop check"
            onPress={() => router.push('/project/loop-check')}
          />
        )}
      </ButtonRow>
    </Card>
  );
}

export function ProjectHomeScreen() {
  const project = useProjectState((state) => state.project);
  const { client, target } = useConnectionState();
  const isTablet = useIsTablet();
  const actions = useProjectActions();
  const [isConnecting, setIsConnecting] = useState(false);
  const openLiveTags = () => router.navigate('/live');

  const overview = (
    <>
      <HeroButton
        isPrimary
        icon={client ? 'pulse' : 'flash'}
        title={client ? 'Live tags' : 'Connect'}
        subtitle={describeProjectTarget(project)}
        onPress={client ? openLiveTags : () => setIsConnecting(true)}
      />
      <IoProgressCard />
    </>
  );

  return (
    <Screen
      title={project.name}
      backHref="/"
      layout="fill"
      actions={
        <IconButton
          icon="ellipsis-horizontal"
          label="Project menu"
          onPress={() => showMenu(project.name, Object.values(actions.createMenuItems(project)))}
        />
      }
      footer={target && <ConnectionStrip />}
    >
      {isTablet ? (
        <SplitView
          sidebar={
            <ScrollColumn>
              <SectionList />
            </ScrollColumn>
          }
        >
          <ScrollColumn>{overview}</ScrollColumn>
        </SplitView>
      ) : (
        <ScrollColumn>
          {overview}
          <SectionList />
        </ScrollColumn>
      )}
      {isConnecting && <ConnectionSheet onClose={() => setIsConnecting(false)} onConnected={openLiveTags} />}
    </Screen>
  );
}

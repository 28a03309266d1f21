import { router } from 'expo-router';
import { useState } from 'react';

import { openImport } from '../../components/actions/navigation';
import { Button, ButtonRow } from '../../components/Button';
import { Card, Section } from '../../components/Card';
import { RecentChanges } from '../../components/changes/ChangeList';
import { HeroButton } from '../../components/HeroButton';
import { IconButton } from '../../components/IconButton';
import { ChangedOutputsNotice } from '../../components/io/ChangedOutputs';
import { IoStatusBar } from '../../components/io/IoStatusBar';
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
import { useBackupActions } from '../projects/backup/useBackupActions';
import { useProjectActions } from '../projects/useProjectActions';
import { QuickLinks } from './QuickLinks';
import { ReportsButton } from './ReportsButton';
import { SectionList } from './SectionList';
import { StatusBreakdown } from './StatusBreakdown';
import { useQuickLinkActions } from './useQuickLinkActions';

function IoProgressCard() {
  const points = useProjectState((state) => state.ioPoints);
  const isTablet = useIsTablet();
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
      {isTablet && points.length > 0 && <StatusBreakdown counts={counts} />}
      <ButtonRow>
        {points.length === 0 ? (
          <Button
            isStretched
            icon="download-outline"
            label="Import an I/O list"
            onPress={() => openImport('io')}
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
  const backupActions = useBackupActions();
  const { showManageMenu } = useQuickLinkActions();
  const [isConnecting, setIsConnecting] = useState(false);
  const openLiveTags = () => router.navigate('/live');
  const showProjectMenu = () => {
    const items = actions.createMenuItems(project);
    showMenu(project.name, [
      items.rename,
      { label: 'Quick links', icon: 'bookmark-outline', onSelect: showManageMenu },
      ...backupActions.createMenuItems(project),
      items.delete,
    ]);
  };

  const overview = (
    <>
      <ChangedOutputsNotice />
      <HeroButton
        isPrimary
        icon={client ? 'pulse' : 'flash'}
        title={client ? 'Live tags' : 'Connect'}
        subtitle={describeProjectTarget(project)}
        onPress={client ? openLiveTags : () => setIsConnecting(true)}
      />
      <IoProgressCard />
      <QuickLinks />
    </>
  );

  return (
    <Screen
      title={project.name}
      backHref="/"
      layout="fill"
      actions={
        <>
          <ReportsButton />
          <IconButton icon="ellipsis-horizontal" label="Project menu" onPress={showProjectMenu} />
        </>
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
          <ScrollColumn>
            {overview}
            <Section title="Latest changes">
              <RecentChanges />
            </Section>
          </ScrollColumn>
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

import { router } from 'expo-router';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { GroupedList } from '../../components/list/GroupedList';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/overlay/Sheet';
import { Row } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import { describeCoverageGap, type AlarmCoverage } from '../../domain/alarms/eventLists';
import { useIsLive } from '../../hooks/useConnection';
import { useProjectState } from '../../hooks/useSession';

interface CoverageNoticeProps {
  coverage: AlarmCoverage;
}

export function openFaultList(): void {
  router.navigate('/project/faults');
}

function UnmonitoredSheet({
  coverage: { unmonitoredReasons },
  onClose,
}: CoverageNoticeProps & { onClose: () => void }) {
  const definitions = useProjectState((state) => state.alarmDefinitions);
  const editDefinitions = () => {
    onClose();
    openFaultList();
  };
  return (
    <Sheet
      layout="fill"
      title="Not monitored"
      onClose={onClose}
      footer={<Button label="Open the Fault List" onPress={editDefinitions} />}
    >
      <GroupedList
        data={definitions.filter(({ id }) => unmonitoredReasons.has(id))}
        keyExtractor={({ id }) => id}
        renderRow={({ id, text, tagPath }) => (
          <Row title={text} subtitle={`${tagPath}\n${unmonitoredReasons.get(id)}`} />
        )}
      />
    </Sheet>
  );
}

/** Says which faults are not being evaluated. Renders nothing with full coverage. */
export function CoverageNotice({ coverage }: CoverageNoticeProps) {
  const isLive = useIsLive();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = describeCoverageGap(coverage);
  if (title === undefined) return null;
  const noticeProps = { tone: 'warning', icon: 'eye-off-outline', title } as const;
  if (coverage.definitionCount === 0) return <Notice {...noticeProps} message="The Fault List is empty." />;
  if (!isLive) return <Notice {...noticeProps} message="Connect below to see which faults are active." />;
  return (
    <>
      <Touchable onPress={() => setIsSheetOpen(true)}>
        <Notice {...noticeProps} message="Tap to see which, and why." />
      </Touchable>
      {isSheetOpen && <UnmonitoredSheet coverage={coverage} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

import { router } from 'expo-router';
import { useState } from 'react';

import { hasTarget } from '../../domain/changes/changeTargets';
import { filterChanges, type ChangeFilter } from '../../domain/changes/filterChanges';
import { CHANGE_TARGET_LABELS, type ChangeEntry } from '../../domain/changes/types';
import { formatDateTime, formatInteger, joinDetails } from '../../domain/common/format';
import { useProjectState } from '../../hooks/useSession';
import { RowGroup } from '../Card';
import { IconButton } from '../IconButton';
import { GroupedList } from '../list/GroupedList';
import { ImageViewer } from '../media/ImageViewer';
import { showToast } from '../overlay/Toast';
import { Pill } from '../Pill';
import { Row } from '../Row';
import { openTarget } from './openTarget';

const RECENT_ROW_COUNT = 5;

type ChangeScope = Omit<ChangeFilter, 'query'>;

interface ChangeRowProps {
  entry: ChangeEntry;
  /** Without it, the row is not a link. */
  onJump?: (entry: ChangeEntry) => void;
}

function SecondPhotoButton({ photoFile }: { photoFile: string }) {
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  return (
    <>
      <IconButton icon="image-outline" label="View second photo" onPress={() => setIsViewerOpen(true)} />
      {isViewerOpen && (
        <ImageViewer mediaFile={photoFile} title="Second photo" onClose={() => setIsViewerOpen(false)} />
      )}
    </>
  );
}

function ChangeRow({ entry, onJump }: ChangeRowProps) {
  const isDeleted = useProjectState((state) => !hasTarget(state, entry));
  const jumpToTarget = () => {
    if (isDeleted) showToast('This item has been deleted.');
    else onJump?.(entry);
  };
  return (
    <Row
      title={entry.text}
      subtitle={joinDetails(formatDateTime(entry.at), CHANGE_TARGET_LABELS[entry.targetType])}
      hasChevron={onJump && !isDeleted}
      trailing={isDeleted && <Pill label="Deleted" />}
      action={!isDeleted && entry.photoFile && <SecondPhotoButton photoFile={entry.photoFile} />}
      onPress={onJump && jumpToTarget}
    />
  );
}

export function openChangeLog({ targetType, targetId }: ChangeScope): void {
  router.push({
    pathname: '/project/changes',
    params: { ...(targetType && { targetType }), ...(targetId && { targetId }) },
  });
}

interface ChangeListProps {
  /** Oldest first, as stored. */
  entries: readonly ChangeEntry[];
  scrollResetKey: string;
}

/** A virtualized list of change entries with jump links, newest first. It fills its parent. */
export function ChangeList({ entries, scrollResetKey }: ChangeListProps) {
  return (
    <GroupedList
      scrollResetKey={scrollResetKey}
      data={[...entries].reverse()}
      keyExtractor={(entry) => entry.id}
      renderRow={(entry) => <ChangeRow entry={entry} onJump={openTarget} />}
    />
  );
}

/**
 * The latest entries and a link to the rest, for use inside a scrolling column. With a `targetId` the rows are
 * not links, because they are shown beside their target.
 */
export function RecentChanges({ targetType, targetId }: ChangeScope) {
  const allEntries = useProjectState((state) => state.changeEntries);
  const entries = filterChanges(allEntries, { targetType, targetId });
  return (
    <RowGroup>
      {entries.length === 0 && <Row title="No changes yet" color="muted" />}
      {entries
        .slice(-RECENT_ROW_COUNT)
        .reverse()
        .map((entry) => (
          <ChangeRow key={entry.id} entry={entry} onJump={targetId ? undefined : openTarget} />
        ))}
      {entries.length > RECENT_ROW_COUNT && (
        <Row
          hasChevron
          title={`Show all ${formatInteger(entries.length)} changes`}
          onPress={() => openChangeLog({ targetType, targetId })}
        />
      )}
    </RowGroup>
  );
}

import { useState } from 'react';

import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { TagPicker } from '../../components/tags/TagPicker';
import { useProjectState, useSession } from '../../hooks/useSession';

const COUNTER_KINDS = ['integer', 'float'] as const;

/** Chooses the seconds counter that stands in for the uptime, for which CIP defines no attribute. */
export function UptimeTagRow() {
  const { store } = useSession();
  const path = useProjectState((state) => state.project.uptimeTagPath);
  const [isPicking, setIsPicking] = useState(false);
  const setPath = (uptimeTagPath: string | undefined) => store.updateProject({ uptimeTagPath });
  return (
    <>
      <Row
        title="Uptime tag"
        accessibilityLabel="Uptime tag"
        subtitle={path ?? 'Choose a tag that counts the seconds since start-up'}
        hasChevron={path === undefined}
        action={
          path !== undefined && (
            <IconButton icon="close" label="Remove uptime tag" onPress={() => setPath(undefined)} />
          )
        }
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <TagPicker acceptedKinds={COUNTER_KINDS} onSelect={setPath} onClose={() => setIsPicking(false)} />
      )}
    </>
  );
}

import { useEffect } from 'react';

import { useSession } from '../../hooks/useSession';
import type { OutputTarget } from '../../runtime/io/ChangedOutputTracker';
import { WriteSheet } from '../live/WriteSheet';

interface OutputWriteSheetProps {
  target: OutputTarget;
  fixedText?: string;
  onClose: () => void;
}

/** A confirmed write that also maintains the list of outputs left changed. */
export function OutputWriteSheet({
  target: { path, tag, terminal },
  fixedText,
  onClose,
}: OutputWriteSheetProps) {
  const { changedOutputs } = useSession().loopCheck;
  useEffect(() => changedOutputs.trackWrites({ path, tag, terminal }), [changedOutputs, path, tag, terminal]);
  return (
    <WriteSheet
      path={path}
      fixedText={fixedText}
      onSent={(result) => changedOutputs.applyWriteResult(result)}
      onClose={onClose}
    />
  );
}

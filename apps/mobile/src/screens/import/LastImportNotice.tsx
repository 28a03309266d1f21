import { router } from 'expo-router';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { formatDateTime } from '../../domain/common/format';
import type { LastImport } from '../../import-export/lastImport';

const OPEN_LABELS = { io: 'Open I/O list', faults: 'Open fault list', schema: 'Open schema' };

interface LastImportNoticeProps {
  lastImport: LastImport;
  /** True directly after the import, when opening its result is the main action. */
  isNew: boolean;
  onUndo: () => void;
}

/** Returns to the list if the import was started there, so that the list is not in the history twice. */
function openResult({ type, schemaId, hasOnlyDescriptions }: LastImport): void {
  if (hasOnlyDescriptions) router.navigate('/live');
  else if (type === 'schema') router.navigate(`/schemas/${schemaId}`, { withAnchor: true });
  else router.dismissTo(`/project/${type}`);
}

export function LastImportNotice({ lastImport, isNew, onUndo }: LastImportNoticeProps) {
  const { type, fileName, outcome, at } = lastImport;
  return (
    <Notice
      tone={isNew ? 'success' : 'neutral'}
      title={outcome}
      message={`From ${fileName}\n${formatDateTime(at)}`}
    >
      {isNew && (
        <Button
          variant="primary"
          label={lastImport.hasOnlyDescriptions ? 'Open Tag Browser' : OPEN_LABELS[type]}
          onPress={() => openResult(lastImport)}
        />
      )}
      <Button icon="arrow-undo-outline" label="Undo import" onPress={onUndo} />
    </Notice>
  );
}

import { useState } from 'react';

import { Button, ButtonRow } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/overlay/Sheet';
import { Row } from '../../components/Row';
import { Screen, ScrollColumn } from '../../components/Screen';
import { SplitView } from '../../components/SplitView';
import { Text } from '../../components/Text';
import { formatCount, formatNameList } from '../../domain/common/format';
import { useBackButton } from '../../hooks/useBackButton';
import { useIsTablet } from '../../hooks/useIsTablet';
import { detectSettings, type ImportPreview, type ImportSettings } from '../../import-export/buildPreview';
import { TABLE_DEFINITIONS } from '../../import-export/listTypes';
import { countPlannedRows, RECORD_NOUNS } from '../../import-export/summarizePlan';
import { listUnmappedHeaders } from '../../import-export/table/detectLayout';
import type { TableLayout } from '../../import-export/table/types';
import { LayoutEditor } from './LayoutEditor';
import { ListTypeControl } from './ListTypeControl';
import { PreviewList } from './PreviewList';
import { PreviewNotices } from './PreviewNotices';
import type { ImportDraft } from './useImport';

interface PreviewScreenProps {
  draft: ImportDraft;
  onChangeSettings: (settings: ImportSettings) => void;
  onImport: () => void;
  onCancel: () => void;
}

const MAX_LISTED_NAME_COUNT = 4;

/** Returns undefined if the import would change nothing. */
function getImportLabel({ plan, tagDescriptions }: ImportPreview): string | undefined {
  const { addedCount, updatedCount } = countPlannedRows(plan);
  if (addedCount + updatedCount > 0)
    return `Import ${formatCount(addedCount + updatedCount, RECORD_NOUNS[plan.type])}`;
  return tagDescriptions.length > 0
    ? `Import ${formatCount(tagDescriptions.length, 'description')}`
    : undefined;
}

function describeNames(label: string, names: readonly string[]): string | false {
  return names.length > 0 && `${label}: ${formatNameList(names, MAX_LISTED_NAME_COUNT)}`;
}

function describeOmissions(layouts: readonly TableLayout[]): string {
  const sheetNames = layouts.filter(({ isIncluded }) => !isIncluded).map(({ sheet }) => sheet.name);
  const headers = new Set(layouts.filter(({ isIncluded }) => isIncluded).flatMap(listUnmappedHeaders));
  const lines = [
    describeNames('Sheets not read', sheetNames),
    describeNames('Columns not read', [...headers]),
  ];
  return lines.filter(Boolean).join('\n') || 'Every named column is read.';
}

export function PreviewScreen({ draft, onChangeSettings, onImport, onCancel }: PreviewScreenProps) {
  const { settings, preview, problem } = draft;
  const { fileName, content, type, layouts } = settings;
  const isTablet = useIsTablet();
  useBackButton(onCancel);
  const [isEditingLayouts, setIsEditingLayouts] = useState(false);
  const hasEditableLayouts = 'sheets' in content && layouts.length > 0;
  const importLabel = preview && getImportLabel(preview);

  const typeControl = (
    <ListTypeControl
      value={type}
      onChange={(newType) => onChangeSettings(detectSettings(fileName, content, newType))}
    />
  );
  const layoutEditors =
    hasEditableLayouts &&
    layouts.map((layout, index) => (
      <LayoutEditor
        key={index}
        layout={layout}
        definitions={TABLE_DEFINITIONS[type]}
        isOnlySheet={layouts.length === 1}
        onChange={(newLayout) =>
          onChangeSettings({
            ...settings,
            layouts: layouts.map((other) => (other === layout ? newLayout : other)),
          })
        }
      />
    ));
  const layoutSummary = isTablet ? (
    <Text variant="caption">{describeOmissions(layouts)}</Text>
  ) : (
    <RowGroup>
      <Row
        icon="options-outline"
        title="Sheet and columns"
        accessibilityLabel="Sheet and columns"
        subtitle={describeOmissions(layouts)}
        hasChevron
        onPress={() => setIsEditingLayouts(true)}
      />
    </RowGroup>
  );
  const result = preview ? (
    <PreviewList
      preview={preview}
      header={
        <>
          {hasEditableLayouts && layoutSummary}
          <PreviewNotices settings={settings} preview={preview} onChangeSettings={onChangeSettings} />
        </>
      }
    />
  ) : (
    <ScrollColumn>
      <Notice
        tone="error"
        title={problem ?? ''}
        message={hasEditableLayouts ? 'Check the list type, the header row and the columns.' : undefined}
      />
      {hasEditableLayouts && layoutSummary}
    </ScrollColumn>
  );
  const hasSidebar = isTablet && hasEditableLayouts;

  return (
    <Screen
      title="Import preview"
      subtitle={fileName}
      backHref="/project"
      layout="fill"
      toolbar={typeControl}
      footer={
        <ButtonRow>
          <Button label="Cancel" onPress={onCancel} />
          <Button
            isStretched
            variant="primary"
            label={importLabel ?? 'Nothing to import'}
            disabled={!importLabel}
            onPress={onImport}
          />
        </ButtonRow>
      }
    >
      {hasSidebar ? (
        <SplitView sidebar={<ScrollColumn>{layoutEditors}</ScrollColumn>}>{result}</SplitView>
      ) : (
        result
      )}
      {isEditingLayouts && !hasSidebar && (
        <Sheet
          title="Sheet and columns"
          onClose={() => setIsEditingLayouts(false)}
          footer={<Button variant="primary" label="Done" onPress={() => setIsEditingLayouts(false)} />}
        >
          {layoutEditors}
        </Sheet>
      )}
    </Screen>
  );
}

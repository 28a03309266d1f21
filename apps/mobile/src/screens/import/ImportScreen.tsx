import { router, useLocalSearchParams } from 'expo-router';

import { RowGroup, Section } from '../../components/Card';
import { HeroButton } from '../../components/HeroButton';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useExportList } from '../../components/actions/useExportList';
import { LIST_TYPES, type ListType } from '../../import-export/listTypes';
import { ExportSection } from './ExportSection';
import { LastImportNotice } from './LastImportNotice';
import { ListTypeControl } from './ListTypeControl';
import { PreviewScreen } from './PreviewScreen';
import { useImport } from './useImport';

const HINTS: Record<ListType, { formats: string; template: string }> = {
  io: {
    formats: 'CSV, XLSX, XLS, or a Studio 5000 tag CSV or L5X',
    template: 'Each point needs a tag and a kind or address.',
  },
  faults: {
    formats: 'CSV, XLSX, XLS, L5X, or FactoryTalk or Logix alarm XML',
    template: 'Each fault needs a tag and a text.',
  },
  schema: {
    formats: 'CSV, XLSX or XLS with blocks, links and zones',
    template: 'Block names are enough; the layout is automatic.',
  },
};

export function ImportScreen() {
  const parameters = useLocalSearchParams<{ type?: string }>();
  const selectedType = LIST_TYPES.find((candidate) => candidate === parameters.type);
  const type = selectedType ?? 'io';
  const { showTemplateMenu } = useExportList();
  const {
    draft,
    lastImport,
    isLastImportNew,
    chooseFile,
    changeSettings,
    discardDraft,
    importDraft,
    undoLastImport,
  } = useImport();

  if (draft)
    return (
      <PreviewScreen
        draft={draft}
        onChangeSettings={changeSettings}
        onImport={() => importDraft(draft)}
        onCancel={discardDraft}
      />
    );
  const lastImportSection = lastImport && (
    <Section title="Last import">
      <LastImportNotice
        lastImport={lastImport}
        isNew={isLastImportNew}
        onUndo={() => undoLastImport(lastImport)}
      />
    </Section>
  );
  return (
    <Screen title="Import / Export" backHref="/project">
      {isLastImportNew && lastImportSection}
      <Section title="Import">
        <ListTypeControl value={type} onChange={(newType) => router.setParams({ type: newType })} />
        <HeroButton
          icon="document-attach-outline"
          title="Choose file"
          subtitle={HINTS[type].formats}
          isPrimary={!isLastImportNew}
          onPress={() => chooseFile(selectedType)}
        />
        <RowGroup>
          <Row
            icon="document-outline"
            title="Empty template"
            accessibilityLabel="Empty template"
            subtitle={HINTS[type].template}
            trailing={<Icon name="share-outline" color="muted" />}
            onPress={() => showTemplateMenu(type)}
          />
        </RowGroup>
      </Section>
      {!isLastImportNew && lastImportSection}
      <ExportSection />
    </Screen>
  );
}

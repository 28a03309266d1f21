import { Button } from '../../components/Button';
import { Section } from '../../components/Card';
import { RecentChanges } from '../../components/changes/ChangeList';
import { EmptyState } from '../../components/EmptyState';
import { GroupedList } from '../../components/list/GroupedList';
import { IconButton } from '../../components/IconButton';
import { showMenu } from '../../components/overlay/dialogs';
import { Row } from '../../components/Row';
import { Screen, ScrollColumn } from '../../components/Screen';
import { SplitView } from '../../components/SplitView';
import { formatCount, joinDetails } from '../../domain/common/format';
import type { NetworkSchema } from '../../domain/schema/types';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useProjectState } from '../../hooks/useSession';
import { openSchema, openSchemaImport, useSchemaActions } from './useSchemaActions';

export function SchemaListScreen() {
  const projectName = useProjectState((state) => state.project.name);
  const schemas = useProjectState((state) => state.schemas);
  const isTablet = useIsTablet();
  const { createSchema, duplicateSchema, deleteSchema, createOutputItems, createManagementItems } =
    useSchemaActions();

  const showSchemaMenu = (schema: NetworkSchema) =>
    showMenu(schema.name, [
      ...createOutputItems(schema),
      ...createManagementItems(schema),
      { label: 'Duplicate', icon: 'copy-outline', onSelect: () => duplicateSchema(schema) },
      {
        label: 'Delete schema',
        icon: 'trash-outline',
        isDestructive: true,
        onSelect: () => deleteSchema(schema),
      },
    ]);

  const createButton = <Button variant="primary" icon="add" label="New schema" onPress={createSchema} />;
  if (schemas.length === 0) {
    return (
      <Screen title="Schemas" subtitle={projectName}>
        <EmptyState
          icon="git-network-outline"
          title="No schemas yet"
          message="Draw the plant network with its switches, PLCs and cables, or import it from a spreadsheet."
        >
          {createButton}
          <Button icon="download-outline" label="Import schema" onPress={openSchemaImport} />
        </EmptyState>
      </Screen>
    );
  }
  const list = (
    <GroupedList
      data={schemas}
      keyExtractor={({ id }) => id}
      renderRow={(schema) => (
        <Row
          icon="git-network-outline"
          title={schema.name}
          subtitle={joinDetails(
            formatCount(schema.blocks.length, 'block'),
            formatCount(schema.links.length, 'link'),
          )}
          accessibilityLabel={`Open ${schema.name}`}
          onPress={() => openSchema(schema.id)}
          action={
            <IconButton
              icon="ellipsis-horizontal"
              label={`Actions for ${schema.name}`}
              onPress={() => showSchemaMenu(schema)}
            />
          }
        />
      )}
    />
  );
  return (
    <Screen
      title="Schemas"
      subtitle={projectName}
      layout="fill"
      actions={<IconButton icon="download-outline" label="Import schema" onPress={openSchemaImport} />}
    >
      <SplitView sidebar={list} sidebarFooter={createButton} isCollapsed={!isTablet}>
        <ScrollColumn>
          <Section title="Latest changes">
            <RecentChanges targetType="schema" />
          </Section>
        </ScrollColumn>
      </SplitView>
    </Screen>
  );
}

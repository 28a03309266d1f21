import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { GroupedList } from '../../components/list/GroupedList';
import { IconButton } from '../../components/IconButton';
import { showMenu } from '../../components/overlay/dialogs';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { formatCount, joinDetails } from '../../domain/common/format';
import type { NetworkSchema } from '../../domain/schema/types';
import { useProjectState } from '../../hooks/useSession';
import { CONTENT_MAX_WIDTH, spacing } from '../../theme';
import { openSchema, openSchemaImport, useSchemaActions } from './useSchemaActions';

export function SchemaListScreen() {
  const projectName = useProjectState((state) => state.project.name);
  const schemas = useProjectState((state) => state.schemas);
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

  if (schemas.length === 0) {
    return (
      <Screen title="Schemas" subtitle={projectName}>
        <EmptyState
          icon="git-network-outline"
          title="No schemas yet"
          message="Draw the plant network with its switches, PLCs and cables, or import it from a spreadsheet."
        >
          <Button variant="primary" icon="add" label="New schema" onPress={createSchema} />
          <Button icon="download-outline" label="Import schema" onPress={openSchemaImport} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      title="Schemas"
      subtitle={projectName}
      layout="fill"
      actions={<IconButton icon="download-outline" label="Import schema" onPress={openSchemaImport} />}
    >
      <View style={styles.column}>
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
        <Button variant="primary" icon="add" label="New schema" onPress={createSchema} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: CONTENT_MAX_WIDTH,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.sm,
  },
});

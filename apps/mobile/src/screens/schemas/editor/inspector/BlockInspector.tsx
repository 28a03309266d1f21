import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Section } from '../../../../components/Card';
import { NUMERIC_KEYBOARD } from '../../../../components/form/keyboardTypes';
import { Notice } from '../../../../components/Notice';
import { SegmentedField } from '../../../../components/form/SegmentedField';
import { SwitchIndicator } from '../../../../components/form/SwitchRow';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { parseBlockName, parsePortCount } from '../../../../domain/schema/blockForm';
import { describeCheckResult } from '../../../../domain/schema/deviceCheck';
import { updateBlock, type BlockFields } from '../../../../domain/schema/edits/updateItems';
import { NETWORK_FIELD_LABELS, parseNetworkField } from '../../../../domain/schema/networkFields';
import {
  BLOCK_TYPE_LABELS,
  BLOCK_TYPES,
  NETWORK_FIELDS,
  type Block,
  type NetworkField,
} from '../../../../domain/schema/types';
import { spacing, TOUCH_TARGET } from '../../../../theme';
import { changePortCount } from '../editorActions';
import type { EditorProps } from '../SchemaEditor';
import { InspectorField } from './InspectorField';

const TYPE_OPTIONS = BLOCK_TYPES.map((value) => ({ value, label: BLOCK_TYPE_LABELS[value] }));
const ADDRESS_FIELDS: readonly NetworkField[] = ['ip', 'subnet', 'gateway'];

export function BlockInspector({ editor, block }: EditorProps & { block: Block }) {
  const checkResult = useStore(editor.state, (state) => state.checkResults.get(block.ip));
  // A new key restores the stored port count after the user declines to lose links.
  const [portFieldKey, setPortFieldKey] = useState(0);
  const saveFields = (fields: BlockFields) =>
    editor.applyEdit((schema) => updateBlock(schema, block.id, fields));
  const savePortCount = async (text: string) => {
    if (!(await changePortCount(editor, block.id, Number(text)))) setPortFieldKey((key) => key + 1);
  };
  return (
    <>
      {checkResult && (
        <Notice
          tone={checkResult.hasAnswered ? 'success' : 'warning'}
          title={describeCheckResult(checkResult)}
          message={checkResult.productName}
        />
      )}
      <View style={styles.row}>
        <InspectorField
          selectTextOnFocus
          label="Name"
          autoCapitalize="sentences"
          value={block.name}
          parseText={parseBlockName}
          onSave={(name) => saveFields({ name })}
          style={styles.nameField}
        />
        <InspectorField
          key={portFieldKey}
          selectTextOnFocus
          label="Ports"
          keyboardType="number-pad"
          value={String(block.ports)}
          parseText={parsePortCount}
          onSave={savePortCount}
          style={styles.portField}
        />
      </View>
      <Section title="Network" accessory={<Text variant="label">Show in drawing</Text>}>
        {NETWORK_FIELDS.map((field) => (
          <InspectorField
            key={field}
            isWrapping={field === 'hostname' || field === 'location'}
            label={NETWORK_FIELD_LABELS[field]}
            keyboardType={ADDRESS_FIELDS.includes(field) ? NUMERIC_KEYBOARD : 'default'}
            value={block[field]}
            parseText={(text) => parseNetworkField(field, text)}
            onSave={(value) => saveFields({ [field]: value })}
            accessory={
              <Touchable
                role="switch"
                aria-label={`Show ${NETWORK_FIELD_LABELS[field]}`}
                aria-checked={block.visible[field]}
                onPress={() => saveFields({ visible: { ...block.visible, [field]: !block.visible[field] } })}
                style={styles.visibilitySwitch}
              >
                <SwitchIndicator value={block.visible[field]} />
              </Touchable>
            }
          />
        ))}
      </Section>
      <SegmentedField
        label="Type"
        options={TYPE_OPTIONS}
        value={block.type}
        onChange={(type) => saveFields({ type })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  nameField: { flex: 1 },
  portField: { width: 76 },
  visibilitySwitch: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: spacing.sm },
});

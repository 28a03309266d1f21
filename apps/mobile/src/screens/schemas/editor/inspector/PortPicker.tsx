import { StyleSheet, View } from 'react-native';

import { Section } from '../../../../components/Card';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { listPorts } from '../../../../domain/schema/blockGeometry';
import { getBlock, listFreePorts } from '../../../../domain/schema/items';
import type { Topology } from '../../../../domain/schema/types';
import { radius, spacing, TOUCH_TARGET, useStyles, type Theme } from '../../../../theme';

interface PortPickerProps {
  topology: Topology;
  blockId: string;
  value: number;
  onChange: (port: number) => void;
}

/** Offers the free ports of a block and `value`. If none is free, it offers all. */
export function PortPicker({ topology, blockId, value, onChange }: PortPickerProps) {
  const styles = useStyles(createStyles);
  const block = getBlock(topology, blockId);
  const freePorts = listFreePorts(topology, blockId);
  const isFull = freePorts.length === 0;
  const ports = listPorts(block).filter((port) => isFull || port === value || freePorts.includes(port));
  return (
    <Section
      title={`Port of ${block.name}`}
      footnote={isFull ? 'No port is free. The one you choose will be used twice.' : undefined}
    >
      <View role="radiogroup" aria-label={`Port of ${block.name}`} style={styles.grid}>
        {ports.map((port) => (
          <Touchable
            key={port}
            role="radio"
            aria-label={`${block.name} port ${port}`}
            aria-checked={port === value}
            onPress={() => onChange(port)}
            style={[styles.port, port === value && styles.selectedPort]}
          >
            <Text variant="bodyStrong" color={port === value ? 'onAccent' : 'main'}>
              {port}
            </Text>
          </Touchable>
        ))}
      </View>
    </Section>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs / 2 },
    port: {
      width: TOUCH_TARGET,
      height: TOUCH_TARGET,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.sm,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.input,
    },
    selectedPort: { borderColor: colors.accent, backgroundColor: colors.accent },
  });

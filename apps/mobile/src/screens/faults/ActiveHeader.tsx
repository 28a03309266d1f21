import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { RowGroup, Section } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import {
  describeCoverageGap,
  describeEmptyActiveList,
  type AlarmCoverage,
} from '../../domain/alarms/eventLists';
import { formatDuration, formatInteger, joinDetails } from '../../domain/common/format';
import { useIsLive } from '../../hooks/useConnection';
import { useSession } from '../../hooks/useSession';
import { spacing } from '../../theme';

/** From this interval on, a 300 ms dropout can fall between two reads. */
const SLOW_INTERVAL_MS = 300;

interface ActiveHeaderProps {
  activeCount: number;
  unacknowledgedIds: readonly string[];
  coverage: AlarmCoverage;
}

export function ActiveHeader({ activeCount, unacknowledgedIds, coverage }: ActiveHeaderProps) {
  const { alarms } = useSession();
  const isLive = useIsLive();
  const intervalMs = useStore(alarms.state, (state) => state.achievedIntervalMs);
  const hasFullCoverage = describeCoverageGap(coverage) === undefined;
  return (
    <View style={styles.container}>
      <Section
        title={joinDetails('Active', activeCount > 0 && formatInteger(activeCount))}
        accessory={
          <Button
            variant="primary"
            label="Acknowledge all"
            disabled={unacknowledgedIds.length === 0}
            onPress={() => alarms.acknowledgeEvents(unacknowledgedIds)}
          />
        }
      >
        <Text variant="caption">
          Acknowledging stays on this device. It writes nothing to the controller.
        </Text>
        {isLive && intervalMs >= SLOW_INTERVAL_MS && (
          <Text variant="caption" color="warning">
            Read about every {formatDuration(intervalMs)}. Shorter faults can be missed.
          </Text>
        )}
        {activeCount === 0 && (
          <RowGroup>
            <Row
              title={describeEmptyActiveList(coverage)}
              leading={
                <Icon
                  name={hasFullCoverage ? 'checkmark-circle' : 'help-circle-outline'}
                  size={22}
                  color={hasFullCoverage ? 'success' : 'muted'}
                />
              }
            />
          </RowGroup>
        )}
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingBottom: spacing.sm } });

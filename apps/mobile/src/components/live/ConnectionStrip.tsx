import { BlurView } from 'expo-blur';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { isConnectionIdle } from '../../controller/ControllerConnection';
import { joinDetails } from '../../domain/common/format';
import { formatLatency, summarizeLatency } from '../../domain/diagnostics/latency';
import { MODE_LABELS, MODE_TONES } from '../../domain/diagnostics/modeLabels';
import { useConnectionState, useLatencySamples } from '../../hooks/useConnection';
import { useProjectState } from '../../hooks/useSession';
import { radius, spacing, TOUCH_TARGET, useStyles, useTheme, type Theme } from '../../theme';
import { Icon } from '../Icon';
import { Pill } from '../Pill';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { ConnectionSheet } from './ConnectionSheet';
import { describeConnectionStatus, describeProjectTarget } from './connectionText';

/** The connection state, for the footer of every screen with live values. It opens the connection sheet. */
export function ConnectionStrip() {
  const theme = useTheme();
  const styles = useStyles(createStyles);
  const state = useConnectionState();
  const project = useProjectState((projectState) => projectState.project);
  const latency = summarizeLatency(useLatencySamples());
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const status = describeConnectionStatus(state);
  const identity = state.client && state.identity;
  const title = identity ? (project.useSimulator ? 'Simulator' : identity.productName) : status.label;
  const detail = identity
    ? joinDetails(
        project.useSimulator ? 'Bottling line' : project.controllerIp,
        latency && formatLatency(latency.meanMs),
      )
    : describeProjectTarget(project);
  const isIdle = isConnectionIdle(state);

  return (
    <>
      <Touchable
        aria-label={`Connection: ${status.label}`}
        accessibilityHint={joinDetails(title, detail)}
        onPress={() => setIsSheetOpen(true)}
        style={styles.surface}
      >
        <BlurView tint={theme.colorScheme} intensity={24} style={styles.strip}>
          <View style={[styles.indicator, { backgroundColor: theme.tones[status.tone].solid }]} />
          <View style={styles.text}>
            <Text
              variant="captionStrong"
              color={status.tone === 'error' ? 'error' : 'main'}
              numberOfLines={1}
            >
              {title}
            </Text>
            <Text variant="caption">{detail}</Text>
          </View>
          {project.isReadOnly && <Icon name="lock-closed-outline" size={16} color="muted" />}
          {identity?.mode && <Pill label={MODE_LABELS[identity.mode]} tone={MODE_TONES[identity.mode]} />}
          {isIdle && <Pill label="Connect" />}
        </BlurView>
      </Touchable>
      {isSheetOpen && <ConnectionSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    surface: { borderRadius: radius.md, backgroundColor: colors.sheet },
    strip: {
      minHeight: TOUCH_TARGET,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingVertical: 2,
      borderRadius: radius.md,
      borderWidth: 1,
      borderColor: colors.hairline,
      overflow: 'hidden',
    },
    indicator: { width: 8, height: 8, borderRadius: radius.pill },
    text: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  });

import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { GroupedList } from '../../components/list/GroupedList';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { LiveScreen } from '../../components/live/LiveScreen';
import { showMenu } from '../../components/overlay/dialogs';
import { Row } from '../../components/Row';
import { SplitView } from '../../components/SplitView';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatCount } from '../../domain/common/format';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useProjectState } from '../../hooks/useSession';
import { spacing, TOUCH_TARGET } from '../../theme';
import { NoScreensState } from './CreateScreenButtons';
import { LiveCanvas } from './LiveCanvas';
import { openEditor } from './navigation';
import { useElementActions } from './useElementActions';
import { usePrintScreens } from './usePrintScreens';

function selectScreen(screenId: string): void {
  router.setParams({ screenId });
}

export function LiveHmiScreen() {
  const { screenId } = useLocalSearchParams<{ screenId?: string }>();
  const screens = useProjectState((state) => state.hmiScreens);
  const isTablet = useIsTablet();
  const printScreens = usePrintScreens();
  const [simulatedScreenId, setSimulatedScreenId] = useState<string>();
  const screen = screens.find(({ id }) => id === screenId) ?? screens[0];
  const isSimulating = simulatedScreenId === screen?.id;
  const { actions, sheets } = useElementActions(isSimulating);
  if (!screen) {
    return (
      <LiveScreen href="/live/hmi">
        <NoScreensState />
      </LiveScreen>
    );
  }

  const hasChoice = screens.length > 1;
  const showScreenMenu = () =>
    showMenu(
      'HMI Screens',
      screens.map(({ id, name }) => ({
        label: name,
        isSelected: id === screen.id,
        onSelect: () => selectScreen(id),
      })),
    );
  const title = (
    <Text variant="headline" numberOfLines={2} style={styles.name}>
      {screen.name}
    </Text>
  );
  const content = (
    <>
      <View style={styles.header}>
        {hasChoice && !isTablet ? (
          <Touchable aria-label={`Screen: ${screen.name}`} onPress={showScreenMenu} style={styles.title}>
            {title}
            <Icon name="chevron-down" size={18} color="muted" />
          </Touchable>
        ) : (
          <View style={styles.title}>{title}</View>
        )}
        <Chip
          icon="bulb-outline"
          label="Simulation"
          isSelected={isSimulating}
          onPress={() => setSimulatedScreenId(isSimulating ? undefined : screen.id)}
        />
      </View>
      {screen.elements.length > 0 ? (
        <LiveCanvas key={screen.id} elements={screen.elements} actions={actions} />
      ) : (
        <EmptyState icon="speedometer-outline" title="This screen is empty">
          <Button variant="primary" label="Add elements" onPress={() => openEditor(screen.id)} />
        </EmptyState>
      )}
    </>
  );
  const sidebar = (
    <GroupedList
      data={screens}
      keyExtractor={({ id }) => id}
      renderRow={({ id, name, elements }) => (
        <Row
          title={name}
          subtitle={formatCount(elements.length, 'element')}
          isSelected={id === screen.id}
          onPress={() => selectScreen(id)}
        />
      )}
    />
  );

  return (
    <LiveScreen
      href="/live/hmi"
      layout="fill"
      actions={
        <>
          <IconButton icon="create-outline" label="Edit screen" onPress={() => openEditor(screen.id)} />
          <IconButton
            icon="print-outline"
            label="Print screen"
            onPress={() => printScreens(screen.name, [screen], isSimulating ? 'simulation' : 'live')}
          />
        </>
      }
    >
      {hasChoice && isTablet ? <SplitView sidebar={sidebar}>{content}</SplitView> : content}
      {sheets}
    </LiveScreen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: -spacing.xs },
  title: { flex: 1, minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flexShrink: 1 },
});

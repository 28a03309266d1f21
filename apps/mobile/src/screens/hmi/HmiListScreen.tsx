import { useState } from 'react';
import { View } from 'react-native';

import { Button, ButtonRow } from '../../components/Button';
import { GroupedList } from '../../components/list/GroupedList';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SplitView } from '../../components/SplitView';
import { formatCount } from '../../domain/common/format';
import { createDesignDisplay } from '../../domain/hmi/elementDisplay';
import { resolveTagPaths } from '../../domain/hmi/elements';
import type { HmiScreen } from '../../domain/hmi/types';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useProjectState } from '../../hooks/useSession';
import { CreateScreenButtons, NoScreensState } from './CreateScreenButtons';
import { ElementTile } from './ElementTile';
import { createFrameStyle, HmiCanvas } from './HmiCanvas';
import { openEditor, openLiveView } from './navigation';
import { usePrintScreens } from './usePrintScreens';
import { useScreenMenu } from './useScreenMenu';

function ScreenPreview({ screen }: { screen: HmiScreen }) {
  const points = useProjectState((state) => state.ioPoints);
  return (
    <>
      <ButtonRow>
        <Button isStretched icon="create-outline" label="Edit" onPress={() => openEditor(screen.id)} />
        <Button isStretched icon="pulse" label="Show live" onPress={() => openLiveView(screen.id)} />
      </ButtonRow>
      <HmiCanvas
        elements={resolveTagPaths(screen.elements, points)}
        hasWatermark={false}
        renderElement={(element, scale) => (
          <View key={element.id} style={createFrameStyle(element, scale)}>
            <ElementTile element={element} display={createDesignDisplay(element)} scale={scale} />
          </View>
        )}
      />
    </>
  );
}

export function HmiListScreen() {
  const screens = useProjectState((state) => state.hmiScreens);
  const isTablet = useIsTablet();
  const showScreenMenu = useScreenMenu();
  const printScreens = usePrintScreens();
  const [selectedId, setSelectedId] = useState<string>();
  const selected = screens.find(({ id }) => id === selectedId) ?? screens[0];
  const list = (
    <GroupedList
      data={screens}
      keyExtractor={({ id }) => id}
      renderRow={(screen) => (
        <Row
          icon="speedometer-outline"
          title={screen.name}
          subtitle={formatCount(screen.elements.length, 'element')}
          isSelected={isTablet && screen === selected}
          onPress={() => (isTablet ? setSelectedId(screen.id) : openEditor(screen.id))}
          action={
            <IconButton
              icon="ellipsis-horizontal"
              label={`Actions for ${screen.name}`}
              onPress={() => showScreenMenu(screen)}
            />
          }
        />
      )}
    />
  );
  return (
    <Screen
      title="HMI Screens"
      subtitle={selected && formatCount(screens.length, 'screen')}
      backHref="/project"
      layout={selected ? 'fill' : 'scroll'}
      actions={
        <IconButton
          icon="print-outline"
          label="Print all screens"
          disabled={!selected}
          onPress={() => printScreens('All HMI screens', screens, 'design')}
        />
      }
      footer={
        selected &&
        !isTablet && (
          <ButtonRow>
            <CreateScreenButtons isStretched />
          </ButtonRow>
        )
      }
    >
      {!selected && <NoScreensState />}
      {selected && !isTablet && list}
      {selected && isTablet && (
        <SplitView sidebar={list} sidebarFooter={<CreateScreenButtons />}>
          <ScreenPreview key={selected.id} screen={selected} />
        </SplitView>
      )}
    </Screen>
  );
}

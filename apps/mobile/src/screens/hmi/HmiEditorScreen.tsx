import { router, useLocalSearchParams } from 'expo-router';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useProjectState } from '../../hooks/useSession';
import { ScreenEditor } from './editor/ScreenEditor';

export function HmiEditorScreen() {
  const { screenId } = useLocalSearchParams<{ screenId: string }>();
  const screen = useProjectState((state) => state.hmiScreens.find(({ id }) => id === screenId));
  if (screen) return <ScreenEditor key={screen.id} screen={screen} />;
  return (
    <Screen title="HMI Screen" backHref="/project/hmi">
      <EmptyState icon="trash-outline" title="This screen has been deleted">
        <Button variant="primary" label="Show all screens" onPress={() => router.replace('/project/hmi')} />
      </EmptyState>
    </Screen>
  );
}

import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { navigateBack } from '../../components/actions/navigation';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { formatDate } from '../../domain/common/format';
import { useRuntime } from '../../hooks/useRuntime';
import { ActivationForm } from './ActivationForm';

/** Covers the tab bar, so that leaving it returns to whichever screen asked for a licence. */
export function LicenceScreen() {
  const licence = useStore(useRuntime().licence.state, (state) => state.licence);
  const insets = useSafeAreaInsets();
  return (
    <Screen title="Licence" backHref="/settings">
      {licence ? (
        <EmptyState
          icon="shield-checkmark-outline"
          title="Licence active"
          message={`Activated on ${formatDate(licence.activatedAt)}. Real controllers and any number of projects are unlocked on this device.`}
        >
          <Button variant="primary" label="Done" onPress={() => navigateBack('/settings')} />
        </EmptyState>
      ) : (
        <ActivationForm />
      )}
      <View style={{ height: insets.bottom }} />
    </Screen>
  );
}

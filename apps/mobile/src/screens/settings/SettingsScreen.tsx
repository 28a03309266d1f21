import { router } from 'expo-router';
import { useStore } from 'zustand';

import { AutosaveTextField } from '../../components/form/AutosaveTextField';
import { Button } from '../../components/Button';
import { RowGroup, Section } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/form/SegmentedControl';
import { SwitchRow } from '../../components/form/SwitchRow';
import { formatDate } from '../../domain/common/format';
import { MAX_NAME_LENGTH } from '../../domain/project/types';
import { SAFETY_NOTICE } from '../../domain/settings/types';
import { useRuntime } from '../../hooks/useRuntime';
import { BrandMark } from './BrandMark';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

const FONT_OPTIONS = [
  { value: 'monospace', label: 'JetBrains Mono' },
  { value: 'system', label: 'System font' },
] as const;

export function SettingsScreen() {
  const { settings, licence, services, supportsWifiBinding } = useRuntime();
  const state = useStore(settings.state);
  const isLicensed = useStore(licence.state, (licenceState) => licenceState.licence !== undefined);
  const storageError = state.loadError ?? state.saveError;
  return (
    <Screen title="Settings">
      {storageError !== undefined && (
        <Notice tone="error" title="These settings are not saved" message={storageError}>
          <Button label="Save these settings" onPress={() => settings.saveSettings()} />
        </Notice>
      )}
      <RowGroup>
        <Row leading={<BrandMark />} title="Ferrule" subtitle={`Version ${services.system.appVersion}`} />
        <Row
          hasChevron
          icon="key-outline"
          title="Licence"
          accessibilityLabel={isLicensed ? 'Licence: active' : 'Licence: none'}
          subtitle={isLicensed ? undefined : 'One project, simulator only'}
          trailing={<Pill label={isLicensed ? 'Active' : 'None'} tone={isLicensed ? 'success' : 'warning'} />}
          onPress={() => router.push('/licence')}
        />
        <Row
          hasChevron
          icon="server-outline"
          title="Storage & Log"
          onPress={() => router.push('/settings/storage')}
        />
      </RowGroup>
      <AutosaveTextField
        label="Checker's name"
        hint="Recorded with each I/O check and printed in the report."
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
        value={state.checkerName}
        onCommit={(text) => settings.updateSettings({ checkerName: text.trim() })}
      />
      <Section title="Appearance">
        <SegmentedControl
          label="Appearance"
          options={APPEARANCE_OPTIONS}
          value={state.appearance}
          onChange={(appearance) => settings.updateSettings({ appearance })}
        />
        <SegmentedControl
          label="Font"
          options={FONT_OPTIONS}
          value={state.font}
          onChange={(font) => settings.updateSettings({ font })}
        />
      </Section>
      {supportsWifiBinding && (
        <Section
          title="Network"
          footnote="To reach a controller through a VPN or USB Ethernet while Wi-Fi is on, turn this off and restart Ferrule."
        >
          <RowGroup>
            <SwitchRow
              title="Use Wi-Fi for controllers"
              subtitle="Also when it has no internet"
              value={state.preferWifi}
              onValueChange={(preferWifi) => settings.updateSettings({ preferWifi })}
            />
          </RowGroup>
        </Section>
      )}
      <Section
        title="Safety"
        footnote={state.safetyNoticeAcceptedAt && `Accepted on ${formatDate(state.safetyNoticeAcceptedAt)}.`}
      >
        <Notice tone="warning" icon="shield-outline" title="Safety notice" message={SAFETY_NOTICE} />
      </Section>
    </Screen>
  );
}

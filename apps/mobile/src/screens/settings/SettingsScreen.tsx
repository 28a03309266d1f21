import { Section } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SAFETY_NOTICE } from '../../domain/settings/types';

export function SettingsScreen() {
  return (
    <Screen title="Settings">
      <Section title="Safety">
        <Notice tone="warning" icon="shield-outline" title="Safety notice" message={SAFETY_NOTICE} />
      </Section>
    </Screen>
  );
}

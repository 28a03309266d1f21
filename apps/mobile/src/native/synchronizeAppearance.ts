import { Appearance } from 'react-native';

import type { SettingsStore } from '../storage/SettingsStore';

/** Makes the system's pickers, share sheet and text menus follow the appearance setting. */
export function synchronizeAppearance(settings: SettingsStore): void {
  let appliedAppearance = 'system';
  const applyAppearance = () => {
    const { appearance } = settings.getSettings();
    if (appearance === appliedAppearance) return;
    appliedAppearance = appearance;
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  };
  applyAppearance();
  settings.state.subscribe(applyAppearance);
}

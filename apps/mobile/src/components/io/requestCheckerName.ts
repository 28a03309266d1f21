import type { SettingsStore } from '../../storage/SettingsStore';
import { promptForName } from '../overlay/promptForName';

let hasPrompted = false;

/** Resolves with the name for a check record. If Settings has none, it asks once per run; the name may stay empty. */
export async function requestCheckerName(settings: SettingsStore): Promise<string> {
  if (settings.getSettings().checkerName === '' && !hasPrompted) {
    hasPrompted = true;
    const checkerName = await promptForName({
      title: 'Who is checking?',
      placeholder: 'Your name, for the report',
      confirmLabel: 'Save name',
    });
    if (checkerName) settings.updateSettings({ checkerName });
  }
  return settings.getSettings().checkerName;
}

import { createStore, type StoreApi } from 'zustand/vanilla';

import { getErrorMessage } from '../domain/common/format';
import { settingsSchema, type Settings } from '../domain/settings/types';
import type { FileStore } from './FileStore';
import { SETTINGS_PATH } from './paths';
import { readVersionedFile, writeVersionedFile } from './versionedFile';

export interface SettingsState extends Settings {
  /** Set while the stored file is unreadable; it is then not overwritten until `saveSettings` is called. */
  loadError?: string;
  saveError?: string;
}

function loadSettings(files: FileStore): SettingsState {
  try {
    return readVersionedFile(files, SETTINGS_PATH, settingsSchema) ?? settingsSchema.parse({});
  } catch (error) {
    return { ...settingsSchema.parse({}), loadError: getErrorMessage(error) };
  }
}

export class SettingsStore {
  readonly state: StoreApi<SettingsState>;

  constructor(private readonly files: FileStore) {
    this.state = createStore(() => loadSettings(files));
  }

  getSettings(): Settings {
    return this.state.getState();
  }

  updateSettings(fields: Partial<Settings>): void {
    this.state.setState(fields);
    if (this.state.getState().loadError === undefined) this.saveSettings();
  }

  saveSettings(): void {
    try {
      writeVersionedFile(this.files, SETTINGS_PATH, settingsSchema.parse(this.getSettings()));
      this.state.setState({ loadError: undefined, saveError: undefined });
    } catch (error) {
      this.state.setState({ saveError: getErrorMessage(error) });
    }
  }
}

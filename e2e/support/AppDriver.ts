import { readFile } from 'node:fs/promises';

import { MemoryFileStore } from '@ferrule/dev/services/MemoryFileStore';
import {
  createTestRuntime,
  createTestServices,
  openTestProject,
} from '@ferrule/dev/testing/createTestRuntime';
import type { AppRuntime } from '@ferrule/mobile/src/runtime/AppRuntime';
import type { NewProject } from '@ferrule/mobile/src/runtime/ProjectManager';
import { expect, type Locator, type Page } from '@playwright/test';

export interface InputFile {
  name: string;
  buffer: Buffer;
  mimeType?: string;
}

/** The steps that browser tests share. Locators match only what the user can currently reach. */
export class AppDriver {
  constructor(readonly page: Page) {}

  /** Opens `route` on a device whose stored files were created by `prepareDevice` with the app's own code. */
  async openDevice(
    route: string,
    prepareDevice: (runtime: AppRuntime) => unknown,
    { isLicensed = true } = {},
  ): Promise<void> {
    const files = new MemoryFileStore();
    const services = createTestServices(files);
    const runtime = createTestRuntime(services);
    await prepareDevice(runtime);
    runtime.projects.state.getState().session?.close();
    const storedFiles = files
      .listFilePaths('')
      .map((path) => [path, Buffer.from(files.readBytes(path)).toString('base64')] as const);
    await this.page.goto('/metadata.json');
    await this.page.evaluate(
      async ({ storedFiles, licence }) => {
        if (licence) localStorage.setItem('licence', licence);
        const request = indexedDB.open('ferrule');
        request.addEventListener('upgradeneeded', () => {
          const store = request.result.createObjectStore('files');
          for (const [path, base64] of storedFiles)
            store.put([Uint8Array.from(atob(base64), (character) => character.charCodeAt(0))], path);
        });
        await new Promise((resolve) => request.addEventListener('success', resolve));
        request.result.close();
      },
      { storedFiles, licence: isLicensed ? services.secureStore.getItem('licence') : null },
    );
    await this.page.goto(route);
  }

  /** Opens `route` on a licensed device with one open project, named "Line 3" unless `fields` says otherwise. */
  openProject(
    route: string,
    {
      fields,
      collections,
    }: { fields?: Partial<NewProject['fields']>; collections?: NewProject['collections'] } = {},
  ): Promise<void> {
    return this.openDevice(route, (runtime) =>
      openTestProject({ fields: { name: 'Line 3', ...fields }, collections }, runtime),
    );
  }

  getByRole(role: Parameters<Page['getByRole']>[0], name: string | RegExp): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(name: string | RegExp): Locator {
    return this.getByRole('button', name);
  }

  getField(name: string | RegExp): Locator {
    return this.getByRole('textbox', name);
  }

  /** Excludes text on other tabs and behind a sheet. A string must match exactly. */
  getText(text: string | RegExp): Locator {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':not([aria-hidden="true"] *):visible'));
  }

  /** The topmost sheet. */
  getSheet(): Locator {
    return this.page.getByRole('dialog');
  }

  /** Presses each named button in turn. */
  async pressButtons(...names: (string | RegExp)[]): Promise<void> {
    for (const name of names) await this.getButton(name).click();
  }

  selectTab(name: 'Projects' | 'Live' | 'Schemas' | 'Settings'): Promise<void> {
    return this.page.getByRole('tab', { name }).click();
  }

  selectSegment(name: string): Promise<void> {
    return this.getByRole('radio', name).click();
  }

  /** Connects with the project's stored settings, through the connection strip. */
  async connect(): Promise<void> {
    await this.pressButtons(/^Connection: /, 'Connect');
    await expect(this.getButton('Connection: Connected')).toBeVisible();
  }

  /** Answers the file dialog that `openDialog` opens. */
  async chooseFile(
    openDialog: () => Promise<unknown>,
    { name, buffer, mimeType = 'application/octet-stream' }: InputFile,
  ): Promise<void> {
    const [fileChooser] = await Promise.all([this.page.waitForEvent('filechooser'), openDialog()]);
    await fileChooser.setFiles({ name, buffer, mimeType });
  }

  /** Returns the file that `shareFile` sends to the share sheet. */
  async captureSharedFile(shareFile: () => Promise<unknown>): Promise<InputFile> {
    const [download] = await Promise.all([this.page.waitForEvent('download'), shareFile()]);
    return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
  }

  /** Granting no permission makes Chromium deny all of them. */
  denyCamera(): Promise<void> {
    return this.page.context().grantPermissions([]);
  }

  /** Moves the app to the background or the foreground, as the OS would report it. */
  setForeground(isForeground: boolean): Promise<void> {
    return this.page.evaluate(
      (value) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      isForeground ? 'visible' : 'hidden',
    );
  }
}

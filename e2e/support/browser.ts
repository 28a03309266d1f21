import type { LaunchOptions } from '@playwright/test';
import which from 'which';

export const PHONE_VIEWPORT = { width: 360, height: 740 };
export const TABLET_VIEWPORT = { width: 1024, height: 768 };

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function getChromiumLaunchOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH, and CHROMIUM_PATH is not set`);
  return {
    executablePath,
    args: [
      // Hinting rounds glyph advances, which makes text wider than on a phone.
      '--font-render-hinting=none',
      '--disable-gpu',
      '--disable-quic',
      '--no-first-run',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
    ],
  };
}

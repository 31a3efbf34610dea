import type { LaunchOptions } from '@playwright/test';
import which from 'which';

// The headless shell comes first because it opens pages faster than the full browser.
const CHROMIUM_COMMANDS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    // Playwright's default arguments already disable background networking, updates and sync.
    args: ['--disable-gpu', '--disable-quic'],
  };
}

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  }
  return executablePath;
}

import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';

/** Runs Expo's command line on the dev entries, with nothing that needs the internet. */
export const runExpo = (args: string[], env: Record<string, string> = {}) =>
  spawn(process.execPath, [createRequire(import.meta.url).resolve('expo/bin/cli'), ...args], {
    cwd: new URL('..', import.meta.url),
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      BROWSER: 'none',
      ...env,
    },
  });

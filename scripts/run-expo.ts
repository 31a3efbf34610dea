import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { EXPO_ENVIRONMENT } from './expo-environment.ts';

/** Runs an Expo CLI command in the absolute `projectDirectory`. Throws on a nonzero exit code. */
export function runExpo(projectDirectory: string, commandArguments: string[]): void {
  const cliPath = createRequire(`${projectDirectory}/`).resolve('expo/bin/cli');
  execFileSync(process.execPath, [cliPath, ...commandArguments], {
    cwd: projectDirectory,
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    stdio: 'inherit',
  });
}

import { execFileSync } from 'node:child_process';

/** Runs Expo's command line with no network, and with unused exports left out of bundles. */
export function expo(args: string[], cwd = process.cwd()): void {
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_TREE_SHAKING: '1',
    EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1',
  };
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd,
    env,
    stdio: 'inherit',
  });
}

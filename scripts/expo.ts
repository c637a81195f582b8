import { execFileSync } from 'node:child_process';

/** Runs Expo's command line without the network. */
export function expo(args: string[], { cwd, env }: { cwd?: string; env?: object } = {}): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    stdio: 'inherit',
  });
}
